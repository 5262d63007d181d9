import { hazardApi } from '@safety/domain/hazards/api';
import { HOURS_BETWEEN_NUDGES } from '@safety/domain/hazards/follow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';

export function NudgeSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(hazardApi.nudge.body, { banner: true, defaultValues: { note: '' } });
  const { mutateAsync } = useApiMutation(hazardApi.nudge);
  return (
    <MoveSheet {...props} move="nudge" form={form} send={mutateAsync}>
      <TextField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('hazards:move.nudge.note')}
        hint={t('hazards:move.nudge.hint', {
          name: props.hazard.assigneeName,
          hours: HOURS_BETWEEN_NUDGES,
        })}
      />
    </MoveSheet>
  );
}
