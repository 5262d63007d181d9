import type { AnswerOf } from '@safety/domain/common/endpoint';
import { assignmentFields, hazardApi } from '@safety/domain/hazards/api';
import { deadlineNeedsReason } from '@safety/domain/hazards/model';
import type { Hazard } from '@safety/domain/hazards/views';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SendingFooter } from '@/components/common/sending-footer';
import { PersonField } from '@/components/people/person-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';

type Result = AnswerOf<typeof hazardApi.assignMany>;

// A date that is cleared in the form is null.
const FORM = assignmentFields.extend({ deadline: assignmentFields.shape.deadline.nullable() });

interface AssignManyProps {
  /** As they were when the sheet opened, so that one that has changed since is refused. */
  hazards: Hazard[];
  onClose: () => void;
}

function Failures({ hazards, result, onClose }: AssignManyProps & { result: Result }): ReactNode {
  const { t } = useTranslation();
  const counts = { assigned: result.assigned.length, failed: result.failed.length };
  return (
    <Sheet
      open
      testID="assign-failures"
      title={t('lists:assign.someFailed')}
      onClose={onClose}
      footer={<Button testID="failures-done" label={t('common:done')} onPress={onClose} />}
    >
      <Banner tone="warning" message={t('lists:assign.counts', counts)} />
      {result.failed.map(({ id, message }) => {
        const hazard = hazards.find((each) => each.id === id);
        return (
          <View key={id} testID="assign-failure" className="gap-0.5">
            <Text variant="strong">
              {hazard?.number} {hazard?.title}
            </Text>
            <Text variant="secondary">{message}</Text>
          </View>
        );
      })}
    </Sheet>
  );
}

export function AssignManySheet({ hazards, onClose }: AssignManyProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { mutateAsync } = useApiMutation(hazardApi.assignMany);
  const [result, setResult] = useState<Result>();
  const form = useZodForm(FORM, {
    banner: true,
    defaultValues: { assigneeId: '', deadline: null, reason: '', note: '' },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [deadline, reason] = useWatch({ control, name: ['deadline', 'reason'] });
  const needsReason =
    deadline && hazards.some((each) => deadlineNeedsReason(each, deadline, today));
  const departments = new Set(hazards.map(({ departmentId }) => departmentId));
  const title = t('lists:assign.title', { count: hazards.length });

  const submit = form.submit(async (values) => {
    const seen = hazards.map(({ id, version }) => ({ id, version }));
    const body = { ...values, deadline: values.deadline ?? undefined, hazards: seen };
    const answer = await mutateAsync({ body });
    if (answer.failed.length > 0) return setResult(answer);
    toast.success(t('lists:assign.done', { count: answer.assigned.length }));
    onClose();
  });

  if (result) return <Failures {...{ hazards, result, onClose }} />;
  return (
    <Sheet
      open
      testID="assign-many-sheet"
      {...{ title, onClose }}
      dirty={isDirty}
      footer={<SendingFooter form={form} submitLabel={title} onSubmit={submit} />}
    >
      <PersonField
        control={control}
        name="assigneeId"
        label={t('hazards:field.assignee')}
        departmentId={departments.size === 1 ? hazards[0]?.departmentId : null}
        offer={({ assignable }) => assignable}
      />
      <DateField
        optional
        control={control}
        name="deadline"
        label={t('hazards:field.deadline')}
        hint={t('lists:assign.deadlineHint')}
        min={today}
      />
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
    </Sheet>
  );
}
