import { taskApi } from '@safety/domain/inspections/api';
import type { Task } from '@safety/domain/inspections/views';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { PersonField } from '@/components/people/person-field';
import { IconButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

export function ReassignButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const reassign = useApiMutation(taskApi.reassign);
  const form = useZodForm(taskApi.reassign.body, { defaultValues: { assigneeId: '' } });
  const title = t('inspections:reassign.title');
  const submit = form.submit(async (body) => {
    const { assigneeName } = await reassign.mutateAsync({ params: { id: task.id }, body });
    toast.success(t('inspections:reassign.done', { name: assigneeName }));
    setOpen(false);
  });
  return (
    <>
      <IconButton
        testID="reassign-round"
        icon={UserRoundPen}
        label={title}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={title}
        onClose={() => setOpen(false)}
        footer={<FormFooter loading={reassign.isPending} onSubmit={submit} />}
      >
        <PersonField
          control={form.control}
          name="assigneeId"
          label={t('inspections:field.assigneeId')}
          hint={t(
            task.state === 'overdue'
              ? 'inspections:reassign.overdueHint'
              : 'inspections:reassign.hint',
            { name: task.missedByName ?? task.assigneeName },
          )}
          offer={({ id, assignable }) => assignable && id !== task.assigneeId}
        />
      </Sheet>
    </>
  );
}
