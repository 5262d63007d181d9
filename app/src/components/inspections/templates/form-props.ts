import type { Schedule } from '@safety/domain/inspections/schedule-fields';
import type { templateForm } from '@safety/domain/inspections/template-form';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import type { ZodForm } from '@/hooks/use-zod-form';

export interface TemplateFormProps {
  form: ZodForm<z.input<typeof templateForm>, z.output<typeof templateForm>>;
}

export interface ScheduleProps {
  control: Control<Schedule, unknown, Schedule>;
}

/** Narrows a form to its schedule's fields, which react-hook-form's types cannot do by themselves. */
export function scheduleOf<In extends Schedule, Out>({ control }: ZodForm<In, Out>): ScheduleProps {
  return { control: control as unknown as ScheduleProps['control'] };
}
