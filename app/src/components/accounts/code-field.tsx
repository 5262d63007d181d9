import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { BoundProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';

export function CodeField<Values extends FieldValues, Output>(
  field: BoundProps<Values, Output> & { onSubmitEditing: () => void },
): ReactNode {
  return (
    <TextField
      {...field}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      placeholder="XXXX-XXXX"
    />
  );
}
