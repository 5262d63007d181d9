import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonField } from '@/components/people/person-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';

export function ReassignSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const { instructions } = props.hazard;
  const form = useZodForm(hazardApi.reassign.body, {
    banner: true,
    defaultValues: { assigneeId: '', reason: '', note: instructions?.text ?? '' },
  });
  const { mutateAsync } = useApiMutation(hazardApi.reassign);
  return (
    <MoveSheet {...props} move="reassign" form={form} send={mutateAsync}>
      <PersonField
        control={form.control}
        name="assigneeId"
        hazardId={props.hazard.id}
        label={t('hazards:move.reassign.assignee')}
        offer={({ id, assignable }) => assignable && id !== props.hazard.assigneeId}
      />
      <TextField multiline control={form.control} name="reason" label={t('hazards:field.reason')} />
      <TextField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('hazards:move.assign.note')}
        hint={
          instructions
            ? t('hazards:move.reassign.noteHint', { name: instructions.byName })
            : undefined
        }
      />
    </MoveSheet>
  );
}
