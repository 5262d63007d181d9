import type { ReactNode } from 'react';

import type { DateInputProps } from './date-input-props';
import { inputFrame } from './input';

export function DateInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  testID,
}: DateInputProps): ReactNode {
  return (
    <input
      type={mode}
      data-testid={testID}
      aria-label={label}
      aria-invalid={invalid}
      min={min}
      max={max}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      className={`${inputFrame(invalid)} box-border min-h-12.5 w-full px-3 font-[system-ui] text-base text-heading focus:border-accent`}
    />
  );
}
