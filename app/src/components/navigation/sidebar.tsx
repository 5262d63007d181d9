import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/common/logo';
import { CountBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

import { type Destination, useDestinations } from './destinations';
import { MemberCard } from './member-card';
import { useDestination } from './use-destination';

interface SidebarProps {
  /** Given by the drawer, which closes on a choice and leaves the tabs to the tab bar. */
  onLeave?: () => void;
}

function Entry({ destination, onLeave }: SidebarProps & { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { label, spoken, waiting, current, open } = useDestination(destination);
  const testID = `nav-${destination.name}`;
  if (destination.place === 'action') {
    return (
      <Button
        testID={testID}
        icon={destination.icon}
        label={t('navigation:reportHazard')}
        className="mb-2"
        onPress={open}
      />
    );
  }
  return (
    <Tappable
      testID={testID}
      role="link"
      aria-label={spoken}
      aria-current={current ? 'page' : undefined}
      onPress={() => {
        onLeave?.();
        open();
      }}
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-lg px-3',
        current ? 'bg-selection-tint' : 'hover:bg-inset',
      )}
    >
      <Icon as={destination.icon} color={current ? 'selection' : 'neutral'} />
      <Text className={cn('flex-1', current ? 'font-semibold text-selection' : null)}>{label}</Text>
      <CountBadge testID={`${testID}-count`} count={waiting} />
    </Tappable>
  );
}

export function Sidebar({ onLeave }: SidebarProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left } = useSafeAreaInsets();
  const daily = [...useDestinations('action'), ...useDestinations('tab')];
  const others = useDestinations('drawer');
  const entry = (destination: Destination): ReactNode => (
    <Entry key={destination.name} destination={destination} onLeave={onLeave} />
  );

  return (
    <View
      role="navigation"
      className={cn('h-full border-r border-hairline bg-card', onLeave ? 'w-75' : 'w-66')}
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <View className="min-h-14 flex-row items-center gap-3 px-4">
        <Logo size={32} />
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {t('common:appName')}
        </Text>
      </View>
      <ScrollView contentContainerClassName="gap-3 px-3 pb-3 pt-1">
        <MemberCard onLeave={onLeave} />
        {onLeave ? null : (
          <View className="gap-0.5 border-b border-hairline pb-3">{daily.map(entry)}</View>
        )}
        <View className="gap-0.5">{others.map(entry)}</View>
      </ScrollView>
    </View>
  );
}
