import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';

/** Always a form's last field, so Enter submits. */
export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...field
}: Omit<BoundProps<Values, Output>, 'label'> & { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      kind="password"
      autoComplete="new-password"
      enterKeyHint="go"
      label={t('accounts:newPassword')}
      hint={t('accounts:passwordHint')}
      onSubmitEditing={onSubmit}
    />
  );
}
