import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { QueryView } from '@/components/common/query-view';
import { goBack, Screen } from '@/components/common/screen';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { toast } from '@/components/ui/toast';
import type { ZodForm } from '@/hooks/use-zod-form';

interface EditorScreenProps<In extends FieldValues, Out> {
  title: string;
  form: ZodForm<In, Out>;
  save: (values: Out) => Promise<unknown>;
  /** Loads what is edited. Until it has, there is nothing to save. */
  query: Parameters<typeof QueryView>[0]['query'];
  children: ReactNode;
}

/** A form that changes one thing, then goes back. */
export function EditorScreen<In extends FieldValues, Out>({
  title,
  form,
  save,
  query,
  children,
}: EditorScreenProps<In, Out>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const markSaved = useLeaveGuard(isDirty);
  const submit = form.submit(async (values) => {
    await save(values);
    toast.success(t('common:saved'));
    markSaved();
    goBack();
  });
  return (
    <Screen
      title={title}
      width="form"
      footer={
        query.data ? (
          <FormFooter
            notice={form.formState.errors.root?.message}
            loading={isSubmitting}
            onSubmit={submit}
          />
        ) : null
      }
    >
      <QueryView query={query}>{() => children}</QueryView>
    </Screen>
  );
}
