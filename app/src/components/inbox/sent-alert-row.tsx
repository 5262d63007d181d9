import { stateName } from '@safety/domain/alerts/delivery';
import type { SentAlert } from '@safety/domain/alerts/inbox-api';
import { CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { stateTone } from '@/components/channels/describe';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

/** One person: whether they opened it, and what became of each channel. */
export function SentAlertRow({ sentAlert }: { sentAlert: SentAlert }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const { name, standsInForName, createdAt, openedAt, channels } = sentAlert;
  const sameDay = (at: string): boolean =>
    dateTime(at, 'yyyy-MM-dd') === dateTime(createdAt, 'yyyy-MM-dd');
  const time = (at: string): string => dateTime(at, sameDay(at) ? 'HH:mm' : 'MM-dd HH:mm');

  function outcome({
    channel,
    state,
    fault,
    at,
    heldUntil,
  }: SentAlert['channels'][number]): string {
    const label = CHANNEL_NAMES[channel][language];
    if (heldUntil) return `${label} · ${t('inbox:quietHours.held', { time: time(heldUntil) })}`;
    // A push is not in a queue that the server works through: it waits for the person's app.
    const waitsForApp = channel === 'push' && state === 'queued';
    const words = waitsForApp ? t('inbox:told.notReceived') : stateName({ state, fault })[language];
    const left = at && (state === 'sent' || state === 'delivered');
    return `${label} · ${words}${left ? ` ${time(at)}` : ''}`;
  }

  return (
    <View testID="sent-alert" className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Text className="flex-1">{name}</Text>
        <Icon as={openedAt ? Eye : EyeOff} size={16} color={openedAt ? 'success' : 'muted'} />
        <Text variant="secondary" className={openedAt ? 'text-success' : 'text-muted'}>
          {openedAt ? t('inbox:told.opened', { time: time(openedAt) }) : t('inbox:told.unopened')}
        </Text>
      </View>
      {standsInForName ? (
        <Text variant="meta">{t('inbox:standingInFor', { name: standsInForName })}</Text>
      ) : null}
      <View className="flex-row flex-wrap gap-1.5">
        {channels.map((each) => (
          <Badge key={each.channel} tone={stateTone(each)} label={outcome(each)} />
        ))}
      </View>
    </View>
  );
}
