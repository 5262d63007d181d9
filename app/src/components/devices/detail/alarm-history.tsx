import { alarmApi } from '@safety/domain/devices/alarm-api';
import type { Device } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';

import { AlarmCard } from '../alarms/alarm-card';
import { soundingAlarm } from '../looks';
import { usePolling } from '../use-polling';

const RECENT_ALARMS = 5;

/** Leaves out the alarm that is sounding, which heads the screen. */
export function AlarmHistory({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(alarmApi.list, {
    query: { deviceId: device.id, limit: RECENT_ALARMS },
    ...usePolling(15),
  });
  const others = query.data?.items.filter(({ id }) => id !== soundingAlarm(device)?.id) ?? [];
  return (
    <>
      <Text role="heading" variant="label" className="px-1 pt-1 text-muted">
        {t('devices:alarms.history')}
      </Text>
      <QueryView query={query}>
        {({ next }) => (
          <>
            {others.map((alarm) => (
              <AlarmCard key={alarm.id} placed={false} alarm={alarm} />
            ))}
            {others.length === 0 ? (
              <Card>
                <Text variant="secondary">{t('devices:alarms.noneOnDevice')}</Text>
              </Card>
            ) : null}
            {next ? (
              <Button
                variant="ghost"
                label={t('devices:alarms.seeAll')}
                onPress={() => router.push(`/alarms?deviceId=${device.id}`)}
              />
            ) : null}
          </>
        )}
      </QueryView>
    </>
  );
}
