import { channelApi, type OutgoingMessage } from '@safety/domain/alerts/channels-api';
import { isRetrying } from '@safety/domain/alerts/delivery';
import { ALERT_STATE_NAMES, CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

import { faultLine, stateTone } from './describe';

export function MessageCard({ message }: { message: OutgoingMessage }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const resend = useApiMutation(channelApi.resend);
  const { id, state, fault, retries, deliveredAt, resentAt } = message;
  const tone = stateTone(message);
  const time = (at: string): string => dateTime(at, 'MM-dd HH:mm:ss');
  const sendAgain = (): void =>
    resend.mutate(
      { params: { id } },
      {
        onSuccess: () => toast.success(t('channels:resendQueued')),
        onError: (error) => toast.error(messageOf(error)),
      },
    );

  return (
    <Card testID="outgoing-message" stripe={tone}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          tone={tone}
          label={
            isRetrying(message)
              ? t('channels:retrying', { retries })
              : ALERT_STATE_NAMES[state][language]
          }
        />
        <Text variant="meta">{time(message.createdAt)}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-48 flex-1 gap-1">
          <Text variant="strong">
            {factLine(message.recipientName, CHANNEL_NAMES[message.channel][language])}
          </Text>
          <Text variant="secondary" numberOfLines={3}>
            {`${message.title}\n${message.body}`}
          </Text>
          {fault ? (
            <Text variant="secondary" className="text-error">
              {faultLine(fault, language)}
            </Text>
          ) : null}
          {deliveredAt ? (
            <Text variant="meta">{t('channels:deliveredAt', { time: time(deliveredAt) })}</Text>
          ) : null}
          {message.outdated && state !== 'delivered' ? (
            <Text variant="meta">{t('channels:outdated')}</Text>
          ) : null}
          {resentAt ? (
            <Text variant="meta">{t('channels:resentAt', { time: time(resentAt) })}</Text>
          ) : null}
        </View>
        {message.canResend ? (
          <Button
            testID="resend"
            variant="ghost"
            icon={RotateCw}
            label={t('channels:resend')}
            loading={resend.isPending}
            onPress={sendAgain}
          />
        ) : null}
      </View>
    </Card>
  );
}
