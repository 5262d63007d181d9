import { hazardApi } from '@safety/domain/hazards/api';
import { deadlineAtAssignment } from '@safety/domain/hazards/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonField } from '@/components/people/person-field';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';

export function AssignSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useZodForm(hazardApi.assign.body, {
    banner: true,
    defaultValues: {
      assigneeId: '',
      deadline: deadlineAtAssignment(props.hazard, today),
      note: '',
    },
  });
  const { control } = form;
  const { mutateAsync } = useApiMutation(hazardApi.assign);
  return (
    <MoveSheet {...props} move="assign" form={form} send={mutateAsync}>
      <PersonField
        control={control}
        name="assigneeId"
        label={t('hazards:field.assignee')}
        offer={({ assignable }) => assignable}
      />
      <DateField
        control={control}
        name="deadline"
        label={t('hazards:field.deadline')}
        min={today}
      />
      <TextField
        optional
        multiline
        control={control}
        name="note"
        label={t('hazards:move.assign.note')}
      />
    </MoveSheet>
  );
}
