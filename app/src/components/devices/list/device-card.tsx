import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { alarmTitle, STATE_UNKNOWN } from '@safety/domain/devices/alarm-words';
import { formatValue, KIND_NAMES, typeName } from '@safety/domain/devices/model';
import type { Alarm, Device } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Play from 'lucide-react-native/icons/play';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraStill } from '@/components/live/camera-still';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { useFormat } from '@/hooks/use-format';
import { useWide } from '@/hooks/use-wide';
import { useLanguage } from '@/lib/i18n';

import { DeviceStatus } from '../device-status';
import { SEVERITY_LOOKS, soundingAlarm, stoppedReadings, stripeOf } from '../looks';

const READINGS_SHOWN = 3;

function AlarmLine({ alarm }: { alarm: Alarm }): ReactNode {
  const language = useLanguage();
  const { ago } = useFormat();
  const { tone } = SEVERITY_LOOKS[alarm.severity];
  return (
    <View
      testID="device-alarm"
      className={cn('flex-row items-center gap-2 rounded-lg px-3 py-2', TONES[tone].tint)}
    >
      <Icon as={Siren} size={16} color={tone} />
      <Text variant="label" className={cn('flex-1 font-bold', TONES[tone].text)}>
        {alarmTitle(alarm)[language]}
        {alarm.quietAt ? ` · ${STATE_UNKNOWN[language]}` : null}
      </Text>
      <Text variant="meta" className="text-body">
        {ago(alarm.at)}
      </Text>
    </View>
  );
}

function Summary({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ago } = useFormat();
  const { status, lastSeen, readings, latestAlarm, kind, sensor } = device;
  const silence = lastSeen
    ? t('devices:lastSeen', { time: ago(lastSeen) })
    : t('devices:neverSeen');
  const stopped = stoppedReadings(device);
  // Hidden while the sensor is offline, since an old reading would look current.
  const values = (sensor?.status === 'online' ? readings : [])
    .sort((a, b) => Number(stopped.includes(b)) - Number(stopped.includes(a)))
    .slice(0, READINGS_SHOWN)
    .map(({ type, value, unit, at, stale }) => {
      const reading = `${typeName(type)[language]} ${formatValue(value, unit)}`;
      return stale ? t('devices:readings.aged', { reading, time: ago(at) }) : reading;
    });
  return (
    <>
      <Text variant="secondary" numberOfLines={2}>
        {[status === 'offline' ? silence : null, ...values].filter(Boolean).join(' · ') ||
          KIND_NAMES[kind][language]}
      </Text>
      {latestAlarm?.clearedAt ? (
        <Text variant="meta" numberOfLines={2}>
          {t('devices:list.lastAlarm', {
            title: alarmTitle(latestAlarm)[language],
            time: ago(latestAlarm.at),
          })}
        </Text>
      ) : null}
    </>
  );
}

/** The whole card opens the device, so this only looks like a button. */
function WatchLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2 rounded bg-selection-solid px-6">
      <Icon as={Play} size={16} color="on-solid" />
      <Text variant="label" className="font-semibold text-on-solid">
        {t('devices:list.watch')}
      </Text>
    </View>
  );
}

export function DeviceCard({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const alarm = soundingAlarm(device);
  const watch = device.camera?.status === 'online' ? <WatchLabel /> : null;
  return (
    <Card
      testID="device-card"
      stripe={stripeOf(device)}
      className="gap-3"
      onPress={() => router.push(`/devices/${device.id}`)}
    >
      <View className="flex-row items-center gap-3">
        <View className="h-18 w-24 items-center justify-center self-start overflow-hidden rounded-lg bg-inset">
          {device.camera ? (
            <CameraStill device={device} className="h-full w-full" />
          ) : (
            <Icon as={Gauge} size={32} strokeWidth={1.5} color="muted" />
          )}
        </View>
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="strong" numberOfLines={2} className="shrink">
              {device.name}
            </Text>
            <DeviceStatus device={device} />
            {device.maintenance ? (
              <Badge tone="info" icon={Wrench} label={t('devices:status.maintenance')} />
            ) : null}
          </View>
          <Summary device={device} />
        </View>
        {wide ? watch : null}
      </View>
      {alarm ? <AlarmLine alarm={alarm} /> : null}
      {wide ? null : watch}
    </Card>
  );
}
