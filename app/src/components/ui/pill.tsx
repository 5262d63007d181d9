import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWide } from '@/hooks/use-wide';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface PillProps {
  label: string;
  count?: number;
  selected?: boolean;
  icon?: LucideIcon;
  onPress: () => void;
  testID?: string;
}

/** A filter. It is drawn smaller than the 48 points that take the tap. */
export function Pill({ label, count, selected, icon, ...props }: PillProps): ReactNode {
  return (
    <Tappable
      {...props}
      // A browser's button is pressed, where a phone's is selected.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className="min-h-12 min-w-12 justify-center"
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-primary bg-primary' : 'border-input bg-card',
        )}
      >
        {icon ? <Icon as={icon} size={16} color={selected ? 'on-solid' : 'body'} /> : null}
        <Text variant="label" className={selected ? 'text-on-solid' : 'text-body'}>
          {label}
        </Text>
        {count === undefined ? null : (
          <Text variant="label" className={cn('font-bold', selected ? 'text-on-solid' : null)}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

/** One line that scrolls out through the gutters. It wraps at a desk, since a mouse cannot swipe. */
export function PillRow({ children }: { children: ReactNode }): ReactNode {
  if (useWide()) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
