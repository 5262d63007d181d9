import { useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { hasCode } from '@/api/errors';
import { changedFields, mergeEdits } from '@/lib/forms/merge-edits';

import { useZodForm, type ZodForm, type ZodFormOptions } from './use-zod-form';

export type EditForm<In extends FieldValues, Out> = ZodForm<In, Out> & {
  /** Adds to a request's body the version that the form's values came from. */
  versioned: <Body extends object>(body: Body) => Body & { version: number | undefined };
};

interface Options<In extends FieldValues, Out> extends ZodFormOptions<In, Out> {
  /** Of the stored thing that `values` were taken from. Undefined while it loads, or for a new one. */
  version: number | undefined;
  /** Fields that are lists of ticks, such as roles. */
  sets?: Path<In>[];
}

/**
 * A form that edits a stored thing. Once something is typed it keeps the version that it read, so
 * the server refuses a save that would undo someone else's. It then takes in their changes, keeps
 * what was typed, and says so in `formState.errors.root`. Saving again goes through.
 */
export function useEditForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  { values, version, sets = [], ...options }: Options<NoInfer<In>, NoInfer<Out>>,
): EditForm<In, Out> {
  const { t } = useTranslation();
  const defaultValues = (values as DefaultValues<In> | undefined) ?? options.defaultValues;
  const form = useZodForm(schema, { ...options, defaultValues });
  const { isDirty, errors } = form.formState;
  const read = useRef({ values, version });
  const [refused, setRefused] = useState<{ version?: number } | null>(null);

  useEffect(() => {
    const was = read.current;
    if (!values || (was.values && version === was.version)) return;
    if (!was.values || !isDirty) {
      read.current = { values, version };
      form.reset(values);
      return;
    }
    const fields = Object.keys(options.defaultValues ?? values);
    const overtaken = changedFields(fields, was.values, values).length > 0;
    const wasRefused = refused !== null && refused.version === was.version;
    if (overtaken && !wasRefused) return;
    read.current = { values, version };
    const edits = { read: was.values, typed: form.getValues(), stored: values };
    const { merged, clashes } = mergeEdits(edits, sets);
    form.reset(values);
    form.reset(merged, { keepDefaultValues: true });
    if (!wasRefused) return;
    const message = t(clashes.length > 0 ? 'common:overtaken.clash' : 'common:overtaken.merged');
    form.setError('root', { message });
    for (const field of clashes) {
      form.setError(field as Path<In>, { message: t('common:overtaken.field') });
    }
  });

  const submit: ZodForm<In, Out>['submit'] = (save) =>
    form.submit(async (output) => {
      const sent = read.current.version;
      try {
        await save(output);
      } catch (error) {
        if (hasCode(error, 'conflict')) setRefused({ version: sent });
        throw error;
      }
    });

  return {
    ...form,
    submit,
    failure: errors.root ? null : form.failure,
    versioned: (body) => ({ ...body, version: read.current.version }),
  };
}
