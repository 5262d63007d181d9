import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';

interface AuthenticatorCodeFieldProps<Values extends FieldValues, Output> extends Omit<
  BoundProps<Values, Output>,
  'label'
> {
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** Always a form's last field, since a code is good only briefly. */
export function AuthenticatorCodeField<Values extends FieldValues, Output>(
  field: AuthenticatorCodeFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      inputMode="numeric"
      autoComplete="one-time-code"
      enterKeyHint="go"
      label={t('accounts:authenticator.code')}
    />
  );
}
