import {
  BODY_FORMATS,
  REQUEST_METHODS,
  type RequestTemplate,
} from '@safety/domain/alerts/request-template';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/choices';
import { TextField } from '@/components/ui/text-field';
import type { ZodForm } from '@/hooks/use-zod-form';

export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

interface RequestFieldsProps<In extends FieldValues, Out> {
  /** Holds a request template's fields at its top level. */
  form: ZodForm<In, Out>;
  placeholders: readonly string[];
}

/** Every field of a request template but its address. */
export function RequestFields<In extends FieldValues, Out>({
  form,
  placeholders,
}: RequestFieldsProps<In, Out>): ReactNode {
  const { t } = useTranslation();
  const control = form.control as unknown as Control<RequestTemplate>;
  const names = placeholders.map((name) => `{{${name}}}`).join(' ');
  return (
    <>
      <ChoiceField
        inline
        control={control}
        name="method"
        label={t('channels:request.method')}
        options={REQUEST_METHODS.map((value) => ({ value, label: value }))}
      />
      <TextField
        {...VERBATIM}
        optional
        multiline
        control={control}
        name="headers"
        label={t('channels:request.headers')}
        hint={t('channels:request.headersHint')}
      />
      <ChoiceField
        inline
        control={control}
        name="format"
        label={t('channels:request.format')}
        options={BODY_FORMATS.map((value) => ({
          value,
          label: t(`channels:request.formats.${value}`),
        }))}
      />
      <TextField
        {...VERBATIM}
        multiline
        control={control}
        name="body"
        label={t('channels:request.body')}
        hint={`${t('channels:request.bodyHint')} ${names}`}
      />
      <TextField
        {...VERBATIM}
        optional
        control={control}
        name="successField"
        label={t('channels:request.successField')}
        hint={t('channels:request.successFieldHint')}
      />
      <TextField
        {...VERBATIM}
        control={control}
        name="successValue"
        label={t('channels:request.successValue')}
        hint={t('channels:request.successValueHint')}
      />
    </>
  );
}
