import { alarmApi } from '@safety/domain/devices/alarm-api';
import { router, useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Pill, PillRow } from '@/components/ui/pill';
import { useApiList } from '@/hooks/use-api';

import { usePolling } from '../use-polling';
import { useWaitingAlarms } from '../use-waiting-alarms';
import { AlarmCard } from './alarm-card';

const VIEWS = ['all', 'waiting', 'active'] as const;

export function AlarmsScreen(): ReactNode {
  const { t } = useTranslation();
  const { show, deviceId } = useLocalSearchParams<{ show?: string; deviceId?: string }>();
  const view = VIEWS.find((each) => each === show) ?? 'all';
  const waiting = useWaitingAlarms();
  const alarms = useApiList(alarmApi.list, {
    query: { deviceId, ...(view === 'all' ? null : { [view]: true }) },
    ...usePolling(15),
  });
  const toolbar = (
    <PillRow>
      {VIEWS.map((each) => (
        <Pill
          key={each}
          testID={`show-${each}`}
          label={each === 'all' ? t('common:all') : t(`devices:alarms.${each}`)}
          count={each === 'waiting' && !deviceId ? waiting : undefined}
          selected={each === view}
          onPress={() => router.setParams({ show: each })}
        />
      ))}
    </PillRow>
  );
  return (
    <Screen
      testID="alarms-screen"
      title={t('devices:alarms.title')}
      scroll={false}
      toolbar={toolbar}
    >
      <QueryList
        query={alarms}
        keyOf={({ id }) => id}
        renderItem={(alarm) => <AlarmCard alarm={alarm} />}
        empty={{
          icon: ShieldCheck,
          title: t(`devices:alarms.empty.${view}`),
          message: t('devices:alarms.empty.hint'),
        }}
      />
    </Screen>
  );
}
