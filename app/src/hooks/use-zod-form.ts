import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@safety/domain/common/refusal';
import { validationMessages } from '@safety/domain/common/validation';
import { useRef, useState } from 'react';
import {
  type FieldValues,
  type Path,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { showMessage } from 'react-native-flash-message';
import type { z } from 'zod';

import { ApiError, messageOf, reasonOf } from '@/api/errors';
import { useLanguage } from '@/lib/i18n';

export type ZodForm<In extends FieldValues, Out> = UseFormReturn<In, unknown, Out> & {
  /** Validates, then runs `save`. What it throws is shown, and the draft stays. */
  submit: (save: (values: Out) => unknown) => () => Promise<void>;
  /** The last refusal that belongs to no field. */
  failure: string | null;
};

export interface ZodFormOptions<In extends FieldValues, Out> extends UseFormProps<
  In,
  unknown,
  Out
> {
  /** The screen shows `failure` itself, so no toast is raised. */
  banner?: boolean;
  /** Fields that the server refuses under another name: its name, then the form's. */
  refusedAs?: Record<string, Path<In>>;
}

/** Give every field a default value: a refusal goes beside a field only if the form has it. */
export function useZodForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  { banner, refusedAs, ...options }: Omit<ZodFormOptions<NoInfer<In>, NoInfer<Out>>, 'values'> = {},
): ZodForm<In, Out> {
  const error = validationMessages(useLanguage());
  const form = useForm<In, unknown, Out>({
    ...options,
    resolver: zodResolver(schema, { error }),
  });
  const [failure, setFailure] = useState<string | null>(null);
  const saving = useRef(false);

  function show(refusal: unknown): void {
    const named = refusal instanceof ApiError || refusal instanceof Refusal;
    const refused = named ? refusal.field?.split('.')[0] : undefined;
    const field = refused && (refusedAs?.[refused] ?? refused);
    if (field && field in form.getValues()) {
      form.setError(field as Path<In>, { message: reasonOf(refusal) }, { shouldFocus: true });
      return;
    }
    const message = messageOf(refusal);
    setFailure(message);
    if (!banner) showMessage({ message, type: 'danger' });
  }

  const submit: ZodForm<In, Out>['submit'] = (save) => async () => {
    if (saving.current) return;
    saving.current = true;
    setFailure(null);
    await form
      .handleSubmit((values) => save(values))()
      .catch(show);
    saving.current = false;
  };

  return { ...form, submit, failure };
}
