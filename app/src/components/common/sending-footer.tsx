import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { ButtonVariant } from '@/components/ui/button';
import type { ZodForm } from '@/hooks/use-zod-form';

import { FormFooter } from './form-footer';

interface SendingFooterProps<In extends FieldValues, Out> {
  form: ZodForm<In, Out>;
  submitLabel: string;
  onSubmit: () => unknown;
  variant?: ButtonVariant;
  /** How much of the form's files has gone up, from 0 to 1. */
  progress?: number;
}

/** A refusal stays beside the button until the next try, however far the form is scrolled. */
export function SendingFooter<In extends FieldValues, Out>({
  form,
  progress = 0,
  submitLabel,
  ...button
}: SendingFooterProps<In, Out>): ReactNode {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  const uploading = isSubmitting && progress > 0 && progress < 1;
  const percent = Math.round(progress * 100);
  return (
    <>
      {form.failure ? <Banner testID="form-failure" tone="error" message={form.failure} /> : null}
      <FormFooter
        notice={form.formState.errors.root?.message}
        {...button}
        loading={isSubmitting}
        submitLabel={uploading ? t('hazards:sending', { percent }) : submitLabel}
      />
    </>
  );
}
