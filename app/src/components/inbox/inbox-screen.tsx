import { inboxApi, type Notice } from '@safety/domain/alerts/inbox-api';
import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import Cctv from 'lucide-react-native/icons/cctv';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tabs } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApi, useApiList, useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';

const KIND_ICONS = {
  hazard: TriangleAlert,
  task: ClipboardCheck,
  alarm: Cctv,
  channel: BellIcon,
  server: Server,
  person: UserX,
  equipment: FireExtinguisher,
};

function NoticeCard({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { ago } = useFormat();
  const { read, urgent, subjectKind, standsInForName } = notice;
  const unreadStripe = urgent ? 'major' : 'accent';
  return (
    <Card testID="notice" stripe={read ? 'hairline' : unreadStripe} onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <Badge
          icon={KIND_ICONS[subjectKind]}
          tone={urgent ? 'error' : 'neutral'}
          label={t(`inbox:kinds.${subjectKind}`)}
        />
        {read ? null : <Badge testID="unread" tone="selection" label={t('inbox:new')} />}
        <Text variant="meta" className="flex-1 text-right">
          {ago(notice.createdAt)}
        </Text>
      </View>
      <Text variant={read ? 'body' : 'strong'}>{notice.title}</Text>
      <Text variant="secondary" numberOfLines={2}>
        {notice.body}
      </Text>
      {standsInForName ? (
        <Text variant="meta">{t('inbox:standingInFor', { name: standsInForName })}</Text>
      ) : null}
    </Card>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<'all' | 'unread'>('all');
  const list = useApiList(inboxApi.list, { query: { unread: shown === 'unread', limit: 30 } });
  const unread = useApi(inboxApi.counts).data?.unread ?? 0;
  const read = useApiMutation(inboxApi.read);
  const [newest] = list.items;

  function readAll(id: string): void {
    read.mutate(
      { body: { id, andEarlier: true } },
      { onError: (error) => toast.error(messageOf(error)) },
    );
  }

  function open(notice: Notice): void {
    if (!notice.read) read.mutate({ body: { id: notice.id } });
    router.push(notice.path);
  }

  return (
    <Screen
      testID="inbox-screen"
      title={t('inbox:title')}
      width="form"
      scroll={false}
      actions={
        newest && unread > 0 ? (
          <Button
            testID="read-all"
            variant="ghost"
            icon={CheckCheck}
            label={t('inbox:readAll')}
            loading={read.isPending}
            onPress={() => readAll(newest.id)}
          />
        ) : null
      }
      toolbar={
        <Tabs
          testID="inbox"
          value={shown}
          onChange={setShown}
          options={[
            { value: 'all', label: t('common:all') },
            { value: 'unread', label: t('inbox:unread', { unread }) },
          ]}
        />
      }
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(notice) => <NoticeCard notice={notice} onPress={() => open(notice)} />}
        empty={{
          icon: BellIcon,
          title: t(`inbox:empty.${shown}`),
          message: t('inbox:empty.message'),
        }}
      />
    </Screen>
  );
}
