import { deviceApi, type DeviceFilter } from '@safety/domain/devices/api';
import type { Device } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import Cctv from 'lucide-react-native/icons/cctv';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import type { EmptyStateProps } from '@/components/common/states';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pill, PillRow } from '@/components/ui/pill';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useApi, useApiList } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

import { usePolling } from '../use-polling';
import { useWaitingAlarms } from '../use-waiting-alarms';
import { DeviceCard } from './device-card';

function AreaHeading({ device: { area, departmentName } }: { device: Device }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 px-1 pb-2 pt-1">
      <Icon as={MapPin} size={16} color="muted" />
      <Text role="heading" variant="label" numberOfLines={1} className="shrink font-bold">
        {area}
      </Text>
      {departmentName && departmentName !== area ? (
        <Text variant="meta" numberOfLines={1} className="shrink">
          {departmentName}
        </Text>
      ) : null}
    </View>
  );
}

function WaitingBanner(): ReactNode {
  const { t } = useTranslation();
  const waiting = useWaitingAlarms();
  return waiting ? (
    <Banner
      testID="waiting-alarms"
      tone="error"
      icon={Siren}
      message={t('devices:list.waiting', { waiting })}
      action={{
        label: t('devices:list.review'),
        onPress: () => router.push('/alarms?waiting=true'),
      }}
    />
  ) : null;
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [only, setOnly] = useState<DeviceFilter['only']>();
  const polling = usePolling(10);
  const devices = useApiList(deviceApi.list, { query: { q: q || undefined, only }, ...polling });
  const counts = useApi(deviceApi.counts, polling).data;
  const manager = useCan('device.manage');
  const add = { label: t('devices:form.add'), onPress: () => router.push('/devices/new') };

  const empty: EmptyStateProps =
    q || only
      ? { icon: SearchX, title: t('common:noMatches'), message: t('devices:list.noMatchHint') }
      : {
          icon: Cctv,
          title: t('devices:list.empty'),
          message: t(manager ? 'devices:list.emptyHint' : 'devices:list.askAdmin'),
          action: manager ? add : undefined,
        };

  const pill = (value: DeviceFilter['only'], count?: number): ReactNode => (
    <Pill
      testID={`only-${value ?? 'all'}`}
      label={value ? t(`devices:status.${value}`) : t('common:all')}
      count={count}
      selected={only === value}
      onPress={() => setOnly(value)}
    />
  );
  const toolbar = (
    <>
      <View className="flex-row gap-2">
        <SearchField className="flex-1" placeholder={t('devices:list.search')} onSearch={setQ} />
        <Button
          testID="open-alarms"
          variant="outline"
          icon={Siren}
          className="rounded-lg px-3"
          label={t('devices:alarms.title')}
          onPress={() => router.push('/alarms')}
        />
      </View>
      <PillRow>
        {pill(undefined, counts?.total)}
        {pill('alarming', counts?.alarming)}
        {pill('offline', counts?.offline)}
        {pill('retired')}
      </PillRow>
    </>
  );
  return (
    <Screen
      testID="devices-screen"
      title={t('navigation:devices')}
      scroll={false}
      toolbar={toolbar}
      actions={manager ? <AddButton {...add} /> : null}
    >
      <QueryList
        query={devices}
        keyOf={({ id }) => id}
        empty={empty}
        header={<WaitingBanner />}
        renderItem={(device, index) => {
          const above = devices.items[index - 1];
          const sameArea = above?.areaId === device.areaId && above.area === device.area;
          return (
            <>
              {sameArea ? null : <AreaHeading device={device} />}
              <DeviceCard device={device} />
            </>
          );
        }}
      />
    </Screen>
  );
}
