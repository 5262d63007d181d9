import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { alarmTitle, STATE_UNKNOWN } from '@safety/domain/devices/alarm-words';
import { formatValue, OUTCOME_NAMES, SEVERITY_NAMES } from '@safety/domain/devices/model';
import type { Alarm } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

import { SEVERITY_LOOKS } from '../looks';

interface AlarmCardProps {
  alarm: Alarm;
  /** False leaves out the device and area, where the screen already names them. */
  placed?: boolean;
  /** False where the card heads its own screen. */
  opens?: boolean;
}

function StateBadge({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (alarm.quietAt) return <Badge tone="warning" label={STATE_UNKNOWN[language]} />;
  if (alarm.clearedAt) return <Badge tone="success" label={t('devices:alarms.cleared')} />;
  return <Badge tone={SEVERITY_LOOKS[alarm.severity].tone} label={t('devices:alarms.active')} />;
}

function AlarmBadges({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { waiting, silenced, outcome, escalationLevel: level, count } = alarm;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      <StateBadge alarm={alarm} />
      {waiting ? <Badge tone="error" label={t('devices:alarms.waiting')} /> : null}
      {outcome ? <Badge tone="info" label={OUTCOME_NAMES[outcome][language]} /> : null}
      {silenced ? <Badge label={t('devices:alarms.silenced')} /> : null}
      {alarm.inOutage ? <Badge label={t('devices:alarms.inOutage')} /> : null}
      {level > 0 && waiting ? <Badge label={t('devices:alarms.escalated', { level })} /> : null}
      {count > 1 ? <Badge label={t('devices:alarms.times', { times: count })} /> : null}
    </View>
  );
}

/** Filled with its severity's colour while it sounds, like an open hazard. */
export function AlarmCard({ alarm, placed = true, opens = true }: AlarmCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ago } = useFormat();
  const { value, peak, unit } = alarm;
  const look = SEVERITY_LOOKS[alarm.severity];
  const loud = !alarm.clearedAt;
  const ink = loud ? look.text : null;
  const stripe = alarm.waiting ? look.colour : 'neutral-solid';
  return (
    <Card
      testID="alarm-card"
      stripe={loud ? undefined : stripe}
      className={cn('gap-1', loud ? ['border-0', look.fill] : null)}
      onPress={opens ? () => router.push(`/alarms/${alarm.id}`) : undefined}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon
          as={alarm.source === 'silence' ? WifiOff : Siren}
          size={16}
          color={loud ? look.on : look.tone}
        />
        <Text variant="label" className={cn('flex-1', ink)}>
          {SEVERITY_NAMES[alarm.severity][language]}
        </Text>
        <Text variant="meta" className={cn(ink)}>
          {ago(alarm.at)}
        </Text>
        {opens ? <Icon as={ChevronRight} size={16} color={loud ? look.on : 'muted'} /> : null}
      </View>
      <Text variant={loud ? 'title' : 'strong'} className={cn(ink)}>
        {alarmTitle(alarm)[language]}
      </Text>
      {value === null || value === peak ? null : (
        <Text variant="secondary" className={cn(ink)}>
          {t('devices:alarm.latestAt', {
            value: formatValue(value, unit),
            time: ago(alarm.heardAt),
          })}
        </Text>
      )}
      {placed ? (
        <Text variant="secondary" className={cn(ink)}>
          {`${alarm.area} · ${alarm.deviceName}`}
        </Text>
      ) : null}
      <AlarmBadges alarm={alarm} />
    </Card>
  );
}
