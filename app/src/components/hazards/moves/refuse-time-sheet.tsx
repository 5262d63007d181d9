import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';

export function RefuseTimeSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(hazardApi.refuse_time.body, {
    banner: true,
    defaultValues: { reason: '' },
  });
  const { mutateAsync } = useApiMutation(hazardApi.refuse_time);
  return (
    <MoveSheet {...props} move="refuse_time" variant="danger" form={form} send={mutateAsync}>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('hazards:field.reason')}
        hint={t('hazards:move.regrade.deadlineStays', { day: props.hazard.deadline })}
      />
    </MoveSheet>
  );
}
