import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Switch as NativeSwitch, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { DRAWING_ONLY } from './drawing-only';
import { type BoundProps, fieldTestID } from './field';
import { OptionText } from './option';
import { Tappable } from './tappable';

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

/** The whole row takes the tap, since the switch alone is too small for a glove. */
export function Switch({
  label,
  hint,
  value,
  onChange,
  className,
  ...props
}: SwitchProps): ReactNode {
  const colors = useColors();
  // react-native-web colours the thumb of a switch that is on with a prop of its own.
  const thumb = { thumbColor: colors.paper, activeThumbColor: colors.paper };
  return (
    <Tappable
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={cn('min-h-12 flex-row items-center gap-3', className)}
    >
      <OptionText option={{ value: label, label, detail: hint }} />
      <View {...DRAWING_ONLY} style={{ pointerEvents: 'none' }}>
        <NativeSwitch
          {...thumb}
          value={value}
          trackColor={{ false: colors.input, true: colors.accent }}
        />
      </View>
    </Tappable>
  );
}

export function SwitchField<Values extends FieldValues, Output>(
  props: Omit<BoundProps<Values, Output>, 'optional'> & { disabled?: boolean },
): ReactNode {
  const { control, name, ...row } = props;
  const { field } = useController({ control, name });
  return (
    <Switch
      {...row}
      testID={fieldTestID(props)}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
