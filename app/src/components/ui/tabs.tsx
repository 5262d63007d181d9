import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from './option';
import { Tappable } from './tappable';
import { Text } from './text';

interface TabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each tab gets this, a dash and its value. */
  testID?: string;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
  testID = 'tabs',
}: TabsProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            testID={`${testID}-${option.value}`}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-12 min-w-12 grow items-center justify-center border-b-2 px-2',
              selected ? 'border-accent' : 'border-hairline',
            )}
          >
            <Text
              variant="label"
              className={cn(
                'text-center',
                selected ? 'font-semibold text-selection' : 'text-muted',
              )}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
