import { phraseFor } from '@safety/domain/audit/catalogue';
import { SYSTEM_NAME } from '@safety/domain/audit/wording';
import { ALARM_STEP_NAMES } from '@safety/domain/devices/events';
import { formatValue, SEVERITY_NAMES, staleTypeOf } from '@safety/domain/devices/model';
import type { AlarmDetail } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import Cctv from 'lucide-react-native/icons/cctv';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventDetails } from '@/components/audit/event-details';
import { Card } from '@/components/ui/card';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TimelineEntry } from '@/components/ui/timeline-entry';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

const SHOWN_ABOVE = ['alarmType'];
const TO_THE_SECOND = 'yyyy-MM-dd HH:mm:ss';

function Values({ alarm }: { alarm: AlarmDetail }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const rows = [
    ['first', alarm.firstValue, alarm.at],
    [alarm.direction === 'above' ? 'peak' : 'lowest', alarm.peak, alarm.peakAt],
    ['latest', alarm.value, alarm.heardAt],
  ] as const;
  return (
    <Section testID="alarm-values">
      {rows.map(([name, value, at]) =>
        value === null || at === null ? null : (
          <Row
            key={name}
            label={t(`devices:alarm.values.${name}`)}
            detail={dateTime(at, TO_THE_SECOND)}
            value={formatValue(value, alarm.unit)}
          />
        ),
      )}
    </Section>
  );
}

export function AlarmRecord({ alarm }: { alarm: AlarmDetail }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const { deviceId, canOpenDevice, hazardId, hazardNumber } = alarm;
  const hasMoved = alarm.timeline.some(({ action }) => action === 'move');
  return (
    <>
      {alarm.value !== null && alarm.heardAt !== alarm.at ? <Values alarm={alarm} /> : null}
      <Section>
        <Row
          testID="alarm-device"
          icon={Cctv}
          label={alarm.deviceName}
          detail={t(`devices:alarm.source.${staleTypeOf(alarm.type) ? 'stale' : alarm.source}`)}
          onPress={canOpenDevice ? () => router.push(`/devices/${deviceId}`) : undefined}
        />
        {hazardNumber ? (
          <Row
            testID="alarm-hazard"
            icon={TriangleAlert}
            label={hazardNumber}
            detail={t('devices:alarm.linkedHazard')}
            onPress={() => router.push(`/hazards/${hazardId}`)}
          />
        ) : null}
        {alarm.peakSeverity === alarm.severity ? null : (
          <Row
            label={t('devices:alarm.peakSeverity')}
            value={SEVERITY_NAMES[alarm.peakSeverity][language]}
          />
        )}
        {alarm.count > 1 ? (
          <Row label={t('devices:alarm.lastAt')} value={dateTime(alarm.lastAt, TO_THE_SECOND)} />
        ) : null}
      </Section>
      <Card testID="alarm-timeline" title={t('devices:alarm.timeline')}>
        {alarm.timeline.map((event) => (
          <TimelineEntry
            key={event.id}
            title={(ALARM_STEP_NAMES[event.action] ?? phraseFor(event))[language]}
            actor={event.actorName ?? SYSTEM_NAME[language]}
            time={dateTime(event.at, TO_THE_SECOND)}
          >
            <EventDetails event={event} omit={hasMoved ? SHOWN_ABOVE : [...SHOWN_ABOVE, 'area']} />
          </TimelineEntry>
        ))}
        {alarm.omittedEvents > 0 ? (
          <Text variant="meta">{t('devices:alarm.omitted', { events: alarm.omittedEvents })}</Text>
        ) : null}
      </Card>
    </>
  );
}
