import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { channelApi, type ChannelHealth } from '@safety/domain/alerts/channels-api';
import { CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import { MINUTE } from '@safety/domain/common/time';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMMKVString } from 'react-native-mmkv';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { TONES } from '@/components/ui/tones';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';
import { storage } from '@/lib/storage';
import { selectScope, useSession } from '@/stores/session';

function Warning(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data } = useApi(channelApi.health, { refetchInterval: MINUTE });
  const key = `channels-known-off:${useSession(selectScope)}`;
  const [knownOff = '', setKnownOff] = useMMKVString(key, storage);

  const channelsThatAre = (status: ChannelHealth['status']): ChannelHealth['channel'][] =>
    data?.items.filter((each) => each.status === status).map(({ channel }) => channel) ?? [];
  const [failing, off] = [channelsThatAre('failing'), channelsThatAre('off')];
  const isFailing = failing.length > 0;
  if (!isFailing && off.every((channel) => knownOff.includes(channel))) return null;

  const tone = isFailing ? 'error' : 'warning';
  const channels = (isFailing ? failing : off)
    .map((channel) => CHANNEL_NAMES[channel][language])
    .join(t('common:listSeparator'));
  return (
    <View testID="channel-warning" className={cn('flex-row items-center px-1', TONES[tone].tint)}>
      <Banner
        tone={tone}
        className="flex-1"
        message={t(isFailing ? 'channels:warning.failing' : 'channels:warning.off', { channels })}
        action={{
          label: t('channels:warning.view'),
          onPress: () => router.push('/admin/channels'),
        }}
      />
      {isFailing ? null : (
        <IconButton
          testID="dismiss-channel-warning"
          icon={X}
          size={18}
          label={t('channels:warning.dismiss')}
          onPress={() => setKnownOff(off.join())}
        />
      )}
    </View>
  );
}

/** Admins can dismiss the warning that a channel is not connected, but not that it is failing. */
export function ChannelWarning(): ReactNode {
  return useCan('organisation.manage') ? <Warning /> : null;
}
