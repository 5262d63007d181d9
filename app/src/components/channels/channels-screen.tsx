import { channelApi } from '@safety/domain/alerts/channels-api';
import { SECOND } from '@safety/domain/common/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Tabs } from '@/components/ui/tabs';
import { useApi, useApiList } from '@/hooks/use-api';
import { useWide } from '@/hooks/use-wide';

import { HealthCard } from './health-card';
import { MessageCard } from './message-card';

const VIEWS = ['recent', 'failing'] as const;
const EMPTY_ICONS = { recent: MessageSquareText, failing: CircleCheck };

/** Receipts come from outside, so the screen keeps looking while it is open. */
const refetchInterval = 3 * SECOND;

export function ChannelsScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const [view, setView] = useState<(typeof VIEWS)[number]>('recent');
  const health = useApi(channelApi.health, { refetchInterval });
  const messages = useApiList(channelApi.messages, {
    query: { failing: view === 'failing' },
    refetchInterval,
  });

  return (
    <Screen testID="channels-screen" scroll={false} title={t('admin:links.channels')}>
      <QueryList
        query={messages}
        keyOf={({ id }) => id}
        renderItem={(message) => <MessageCard message={message} />}
        empty={{
          icon: EMPTY_ICONS[view],
          title: t(`channels:${view}.empty`),
          message: t(`channels:${view}.hint`),
        }}
        header={
          <>
            <View className={wide ? 'flex-row gap-3' : 'gap-3'}>
              {health.data?.items.map((each) => (
                <HealthCard
                  key={each.channel}
                  health={each}
                  className={wide ? 'flex-1' : undefined}
                />
              ))}
            </View>
            <Tabs
              testID="messages"
              options={VIEWS.map((value) => ({ value, label: t(`channels:${value}.title`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
      />
    </Screen>
  );
}
