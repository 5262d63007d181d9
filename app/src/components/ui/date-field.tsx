import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateInput } from './date-input';
import type { DateInputProps } from './date-input-props';
import { type BoundProps, Field, fieldTestID } from './field';

/** Holds `2027-01-06`, or `08:30` with `mode="time"`, and null when empty. */
export function DateField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Partial<Pick<DateInputProps, 'mode' | 'min' | 'max'>>,
): ReactNode {
  const { control, name, label, hint, optional, className, mode = 'date', min, max } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...{ label, hint, optional, className }} error={fieldState.error?.message}>
      <DateInput
        {...{ mode, label, min, max, optional }}
        testID={fieldTestID(props)}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
