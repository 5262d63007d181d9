import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

import { type Destination, useDestinations } from './destinations';
import { useDestination } from './use-destination';

function Tab({ destination }: { destination: Destination }): ReactNode {
  const { label, spoken, waiting, current, open } = useDestination(destination);
  const action = destination.place === 'action';
  const color = current ? 'selection' : 'muted';
  return (
    <Tappable
      testID={`nav-${destination.name}`}
      role="tab"
      aria-label={spoken}
      aria-selected={current}
      onPress={open}
      className="min-h-15 flex-1 items-center justify-center gap-0.5 py-1"
    >
      <View
        className={cn(
          'h-8 w-14 items-center justify-center rounded-full',
          action ? 'bg-primary' : null,
        )}
      >
        <Icon as={destination.icon} size={24} color={action ? 'on-solid' : color} />
        <CountBadge
          testID={`nav-${destination.name}-count`}
          count={waiting}
          className="absolute -top-0.5 left-8"
        />
      </View>
      <Text
        variant="tight"
        numberOfLines={1}
        className={current ? 'font-semibold text-selection' : 'font-medium'}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function TabBar(): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets();
  const tabs = useDestinations('tab');
  const actions = useDestinations('action');
  const middle = Math.ceil(tabs.length / 2);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline bg-card"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {[...tabs.slice(0, middle), ...actions, ...tabs.slice(middle)].map((destination) => (
        <Tab key={destination.name} destination={destination} />
      ))}
    </View>
  );
}
