import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui/toast';
import type { ZodForm } from '@/hooks/use-zod-form';

import { FormFooter } from './form-footer';
import { QueryView } from './query-view';
import { goBack, Screen } from './screen';
import { useLeaveGuard } from './use-leave-guard';

interface EditorScreenProps<In extends FieldValues, Out, Answer> {
  title: string;
  form: ZodForm<In, Out>;
  save: (values: Out) => Promise<Answer>;
  /** What to say in place of "Saved", where that alone would mislead. */
  caveat?: (answer: Answer) => string | null;
  /** Loads what is edited. Until it has, there is nothing to save. */
  query: Parameters<typeof QueryView>[0]['query'];
  children: ReactNode;
}

/** A form that changes one thing, then goes back. */
export function EditorScreen<In extends FieldValues, Out, Answer>({
  title,
  form,
  save,
  caveat,
  query,
  children,
}: EditorScreenProps<In, Out, Answer>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const markSaved = useLeaveGuard(isDirty);
  const submit = form.submit(async (values) => {
    const answer = await save(values);
    const warning = caveat?.(answer);
    if (warning) toast.info(warning);
    else toast.success(t('common:saved'));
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
