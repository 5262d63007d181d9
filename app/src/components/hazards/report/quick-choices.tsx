import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '@/components/ui/option';
import { Pill } from '@/components/ui/pill';

interface QuickChoicesProps {
  options: Option<string>[];
  chosen?: string;
  onChoose: (value: string) => void;
  className?: string;
  /** Each choice gets this, a dash and its value. */
  testID: string;
}

/** The likeliest answers, one tap each, for a hand in a glove. */
export function QuickChoices(props: QuickChoicesProps): ReactNode {
  const { options, chosen, onChoose, className, testID } = props;
  return options.length > 0 ? (
    <View className={cn('flex-row flex-wrap gap-x-2', className)}>
      {options.map(({ value, label }) => (
        <View key={value} className="max-w-full">
          <Pill
            testID={`${testID}-${value}`}
            label={label}
            selected={value === chosen}
            onPress={() => onChoose(value)}
          />
        </View>
      ))}
    </View>
  ) : null;
}
