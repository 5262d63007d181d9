import type { templateForm } from '@safety/domain/inspections/template-form';
import type { z } from 'zod';

import type { ZodForm } from '@/hooks/use-zod-form';

export interface TemplateFormProps {
  form: ZodForm<z.input<typeof templateForm>, z.output<typeof templateForm>>;
}
