import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';

export function CurrentPasswordField<Values extends FieldValues, Output>(
  field: Omit<BoundProps<Values, Output>, 'label'> & { onSubmitEditing?: () => void },
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      kind="password"
      autoComplete="current-password"
      label={t('settings:password.current')}
    />
  );
}
