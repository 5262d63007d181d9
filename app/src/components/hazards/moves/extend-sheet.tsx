import { shiftDay } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';
import { PastTheOrder } from './past-the-order';

/** A manager's extension starts from the assignee's request, if one is waiting. */
function LaterDeadlineSheet(props: MoveProps & { move: 'extend' | 'ask_time' }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { move, hazard } = props;
  const { deadline, timeRequest } = hazard;
  const earliest = deadline < today ? today : shiftDay(deadline, 1);
  const form = useZodForm(hazardApi[move].body, {
    banner: true,
    defaultValues: {
      deadline: timeRequest && timeRequest.deadline > earliest ? timeRequest.deadline : earliest,
      reason: timeRequest?.reason ?? '',
    },
  });
  const chosen = useWatch({ control: form.control, name: 'deadline' });
  const { mutateAsync } = useApiMutation(hazardApi[move]);
  return (
    <MoveSheet {...props} form={form} send={mutateAsync}>
      <DateField
        control={form.control}
        name="deadline"
        label={t('hazards:move.extend.deadline')}
        hint={t(`hazards:move.${move}.hint`, { day: deadline })}
        min={earliest}
      />
      <PastTheOrder hazard={hazard} deadline={chosen} />
      <TextField multiline control={form.control} name="reason" label={t('hazards:field.reason')} />
    </MoveSheet>
  );
}

export function ExtendSheet(props: MoveProps): ReactNode {
  return <LaterDeadlineSheet {...props} move="extend" />;
}

export function AskTimeSheet(props: MoveProps): ReactNode {
  return <LaterDeadlineSheet {...props} move="ask_time" />;
}
