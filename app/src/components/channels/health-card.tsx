import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { channelApi, type ChannelHealth } from '@safety/domain/alerts/channels-api';
import { ALERT_STATE_NAMES, ALERT_STATES, CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { CHANNEL_ICONS, faultLine } from './describe';

const STATUS_TONES = {
  off: 'warning',
  idle: 'info',
  working: 'success',
  failing: 'error',
} as const;

export function HealthCard({
  health,
  className,
}: {
  health: ChannelHealth;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isOperator } = useMe();
  const test = useApiMutation(channelApi.sendTest);
  const { channel, status, fault, counts, reachable, people } = health;
  const tally = factLine(
    ...ALERT_STATES.map((state) =>
      counts[state] ? `${ALERT_STATE_NAMES[state][language]} ${counts[state]}` : null,
    ),
  );
  const sendTest = (): void =>
    test.mutate(
      { body: { channel } },
      {
        onSuccess: () => toast.success(t('channels:testQueued')),
        onError: (error) => toast.error(messageOf(error)),
      },
    );

  return (
    <Card testID={`channel-${channel}`} className={cn('gap-3', className)}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon as={CHANNEL_ICONS[channel]} color="neutral" />
        <Text role="heading" variant="strong" className="grow">
          {CHANNEL_NAMES[channel][language]}
        </Text>
        <Badge
          testID="channel-status"
          tone={STATUS_TONES[status]}
          label={t(`channels:status.${status}`)}
        />
      </View>
      {fault ? <Banner tone="error" message={faultLine(fault, language)} /> : null}
      <View className="grow gap-1">
        <Text variant="secondary">
          {status === 'off'
            ? t(`channels:off.${channel}`)
            : t(`channels:reach.${channel}`, { reachable, people })}
        </Text>
        <Text variant="meta">
          {tally ? t('channels:lastDay', { tally }) : t('channels:quietDay')}
        </Text>
      </View>
      {status === 'off' ? null : (
        <Button
          testID="send-test"
          variant="outline"
          icon={Send}
          label={t('channels:sendTest')}
          loading={test.isPending}
          onPress={sendTest}
        />
      )}
      {isOperator ? (
        <Button
          testID="open-setup"
          variant="ghost"
          label={t('channels:setup.open')}
          onPress={() => router.push(`/operator/${channel}`)}
        />
      ) : null}
    </Card>
  );
}
