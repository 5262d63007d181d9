import { smsSettingsApi, wechatSettingsApi } from '@safety/domain/alerts/channel-settings-api';
import { GATEWAY_CHANNELS } from '@safety/domain/alerts/delivery';
import { CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { CHANNEL_ICONS } from '../describe';

/** The operator's way to each channel's set-up. */
export function ChannelLinks(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sources = {
    sms: useApi(smsSettingsApi.get).data?.source,
    wechat: useApi(wechatSettingsApi.get).data?.source,
  };
  return (
    <Section title={t('channels:setup.links')}>
      {GATEWAY_CHANNELS.map((channel) => {
        const source = sources[channel];
        return (
          <Row
            key={channel}
            testID={`set-up-${channel}`}
            icon={CHANNEL_ICONS[channel]}
            label={CHANNEL_NAMES[channel][language]}
            value={source ? t(`channels:setup.source.${source}`) : null}
            onPress={() => router.push(`/operator/${channel}`)}
          />
        );
      })}
    </Section>
  );
}
