import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** The border shared by everything that is typed or picked into. */
export function inputFrame(invalid = false, focused = false): string {
  const resting = focused ? 'border-accent' : 'border-input';
  return cn(
    'min-h-12 flex-row items-center rounded border bg-card',
    invalid ? 'border-error' : resting,
  );
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({ invalid, leading, trailing, className, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={cn(inputFrame(invalid, focused), props.readOnly ? 'bg-inset' : null, className)}
    >
      {leading}
      <TextInput
        {...props}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        // No line height: iOS would push a single line off centre.
        className={cn(
          'min-w-0 flex-1 px-3 text-[16px] text-heading web:text-[1rem]',
          props.multiline ? 'min-h-24 py-3' : 'min-h-12 py-2',
        )}
      />
      {trailing}
    </View>
  );
}
