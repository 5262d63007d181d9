import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { deviceApi } from '@safety/domain/devices/api';
import { formatValue, SEVERITY_NAMES, typeName } from '@safety/domain/devices/model';
import type { Threshold } from '@safety/domain/devices/thresholds';
import type { Device } from '@safety/domain/devices/views';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Card } from '@/components/ui/card';
import { Pill, PillRow } from '@/components/ui/pill';
import { Tabs } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

import { SEVERITY_LOOKS, soundingAlarm, stoppedReadings } from '../looks';
import { usePolling } from '../use-polling';
import { ReadingsChart } from './readings-chart';

const HOURS = { hour: 1, day: 24, week: 168, month: 720 };
type Span = keyof typeof HOURS;
type Reading = Device['readings'][number];

function Legend({ threshold, unit }: { threshold: Threshold; unit: string | null }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { severity, direction, raiseAt, clearAt, forSeconds } = threshold;
  const { tone } = SEVERITY_LOOKS[severity];
  const parts = [
    t(`devices:readings.${direction}`, { value: formatValue(raiseAt, unit) }),
    forSeconds > 0 ? t('devices:readings.lasting', { seconds: forSeconds }) : null,
    t('devices:readings.clears', { value: formatValue(clearAt, null) }),
  ];
  return (
    <Text variant="secondary">
      <Text variant="label" className={cn('font-bold', TONES[tone].text)}>
        {`- - ${SEVERITY_NAMES[severity][language]}  `}
      </Text>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

function History({ device, reading }: { device: Device; reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const [span, setSpan] = useState<Span>('hour');
  const { type, unit } = reading;
  const query = useApi(deviceApi.readings, {
    params: { id: device.id },
    query: { type, hours: HOURS[span] },
    ...usePolling(span === 'hour' ? 5 : 60),
  });
  const thresholds = device.thresholds.filter((each) => each.type === type);
  const spans = (Object.keys(HOURS) as Span[]).map((value) => ({
    value,
    label: t(`devices:readings.${value}`),
  }));
  return (
    <>
      <Tabs testID="span" options={spans} value={span} onChange={setSpan} />
      <View className="min-h-56 justify-center gap-2">
        <QueryView query={query}>
          {(series) => {
            if (series.points.length === 0) {
              return <Text className="text-center text-muted">{t('devices:readings.gap')}</Text>;
            }
            const range = t('devices:readings.range', {
              low: formatValue(Math.min(...series.points.map(({ low }) => low)), null),
              high: formatValue(Math.max(...series.points.map(({ high }) => high)), unit),
            });
            return (
              <>
                <Text variant="meta">{range}</Text>
                <ReadingsChart series={series} thresholds={thresholds} label={range} />
              </>
            );
          }}
        </QueryView>
      </View>
      {thresholds.length > 0 ? (
        <View className="gap-1">
          {thresholds.map((threshold, index) => (
            <Legend key={index} threshold={threshold} unit={unit} />
          ))}
        </View>
      ) : null}
    </>
  );
}

export function ReadingsCard({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ago } = useFormat();
  const alarm = soundingAlarm(device);
  const [picked, setPicked] = useState<string>();
  const { readings, sensor } = device;
  const reading =
    readings.find(
      ({ type }) => type === (picked ?? alarm?.type ?? stoppedReadings(device)[0]?.type),
    ) ?? readings[0];
  if (!reading) {
    return sensor && !device.retiredAt ? (
      <Card title={t('devices:readings.title')}>
        <Text variant="secondary">{t('devices:readings.none')}</Text>
      </Card>
    ) : null;
  }
  const alarming = alarm?.type === reading.type && TONES[SEVERITY_LOOKS[alarm.severity].tone].text;
  return (
    <Card testID="readings" className="gap-3">
      {readings.length > 1 ? (
        <PillRow>
          {readings.map(({ type }) => (
            <Pill
              key={type}
              label={typeName(type)[language]}
              selected={type === reading.type}
              onPress={() => setPicked(type)}
            />
          ))}
        </PillRow>
      ) : null}
      <View>
        <Text variant="secondary" className="text-muted">
          {`${typeName(reading.type)[language]} · ${ago(reading.at)}`}
        </Text>
        <Text
          testID="latest-reading"
          className={cn(
            'text-3xl font-bold',
            sensor?.status === 'online' && !reading.stale ? alarming : 'text-muted',
          )}
        >
          {formatValue(reading.value, reading.unit)}
        </Text>
      </View>
      <History device={device} reading={reading} />
    </Card>
  );
}
