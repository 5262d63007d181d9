import { hazardApi } from '@safety/domain/hazards/api';
import { deadlineAtAssignment, deadlineNeedsReason } from '@safety/domain/hazards/model';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonField } from '@/components/people/person-field';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { useSession } from '@/stores/session';

import { type MoveProps, MoveSheet } from './move-sheet';
import { PastTheOrder } from './past-the-order';

export function AssignSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const byDefault = deadlineAtAssignment(props.hazard, today);
  const form = useZodForm(hazardApi.assign.body, {
    banner: true,
    defaultValues: {
      assigneeId: '',
      deadline: byDefault,
      reason: '',
      note: '',
    },
  });
  const { control } = form;
  const [assigneeId, deadline, reason] = useWatch({
    control,
    name: ['assigneeId', 'deadline', 'reason'],
  });
  const isOwn = assigneeId === useSession(({ me }) => me?.id);
  const needsReason = !isOwn && deadlineNeedsReason(props.hazard, deadline ?? byDefault, today);
  const { mutateAsync } = useApiMutation(hazardApi.assign);
  return (
    <MoveSheet {...props} move="assign" form={form} send={mutateAsync}>
      <PersonField
        control={control}
        name="assigneeId"
        hazardId={props.hazard.id}
        label={t('hazards:field.assignee')}
        offer={({ assignable }) => assignable}
      />
      <DateField
        control={control}
        name="deadline"
        label={t('hazards:field.deadline')}
        hint={t(isOwn ? 'hazards:move.assign.ownLimit' : 'hazards:move.assign.byDefault', {
          day: byDefault,
        })}
        min={today}
        max={isOwn ? byDefault : undefined}
      />
      <PastTheOrder hazard={props.hazard} deadline={deadline} />
      {needsReason || reason ? (
        <TextField
          multiline
          control={control}
          name="reason"
          label={t('hazards:move.assign.reason')}
        />
      ) : null}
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
