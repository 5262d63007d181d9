import { shiftDay } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';

export function ExtendSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { deadline } = props.hazard;
  const earliest = deadline < today ? today : shiftDay(deadline, 1);
  const form = useZodForm(hazardApi.extend.body, {
    banner: true,
    defaultValues: { deadline: earliest, reason: '' },
  });
  const { mutateAsync } = useApiMutation(hazardApi.extend);
  return (
    <MoveSheet {...props} move="extend" form={form} send={mutateAsync}>
      <DateField
        control={form.control}
        name="deadline"
        label={t('hazards:move.extend.deadline')}
        hint={t('hazards:move.extend.hint', { day: deadline })}
        min={earliest}
      />
      <TextField multiline control={form.control} name="reason" label={t('hazards:field.reason')} />
    </MoveSheet>
  );
}
