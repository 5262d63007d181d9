import { taskApi } from '@safety/domain/inspections/api';
import { isOutstanding } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/common/form-sheet';
import { IconButton } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';

import { ReassignButton } from './reassign-button';

function WaiveSheet({ task: { id }, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const waive = useApiMutation(taskApi.waive);
  const form = useZodForm(taskApi.waive.body, { defaultValues: { reason: '' } });
  return (
    <FormSheet
      testID="waive-sheet"
      title={t('inspections:waive.title')}
      done={t('inspections:waive.done')}
      save={(body) => waive.mutateAsync({ params: { id }, body })}
      {...{ form, onClose }}
    >
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('inspections:waive.reason')}
        hint={t('inspections:waive.hint')}
      />
    </FormSheet>
  );
}

/** What a manager can do with an unfinished round. One that can no longer be walked can only be waived. */
export function ManageRound({
  task,
  offered = true,
}: {
  task: Task;
  offered?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [waiving, setWaiving] = useState(false);
  if (!useCan('template.manage') || !isOutstanding(task)) return null;
  return (
    <>
      {offered ? <ReassignButton task={task} /> : null}
      <IconButton
        testID="waive-round"
        icon={CalendarX}
        label={t('inspections:waive.title')}
        onPress={() => setWaiving(true)}
      />
      {waiving ? <WaiveSheet task={task} onClose={() => setWaiving(false)} /> : null}
    </>
  );
}
