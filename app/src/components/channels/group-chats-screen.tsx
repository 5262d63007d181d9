import { FAULT_NAMES } from '@safety/domain/alerts/delivery';
import { groupChatApi, type GroupChatView } from '@safety/domain/alerts/group-api';
import { eventName } from '@safety/domain/alerts/rules';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

import { GroupChatSheet } from './group-chat-sheet';

const SHOW_FAILURE = { onError: (error: Error) => toast.error(messageOf(error)) };

function GroupChatCard({ chat, onEdit }: { chat: GroupChatView; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const test = useApiMutation(groupChatApi.test);
  const remove = useApiMutation(groupChatApi.remove);
  const { id, name, departmentId, host, events, postedAt, waiting, fault } = chat;
  const department = useStructure().data?.departments.find((each) => each.id === departmentId);
  const params = { id };

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('channels:groups.removeTitle', { name }),
      message: t('channels:groups.removeMessage'),
      confirmLabel: t('channels:groups.remove'),
      danger: true,
    });
    if (agreed) remove.mutate({ params }, SHOW_FAILURE);
  }

  return (
    <Card testID="group-chat" title={name} className="gap-2">
      <Text variant="secondary">
        {factLine(departmentId ? department?.name : t('channels:groups.everywhere'), host)}
      </Text>
      <Text variant="secondary">
        {events.map((event) => eventName(event)[language]).join(t('common:listSeparator'))}
      </Text>
      <Text variant="meta">
        {factLine(
          postedAt
            ? t('channels:groups.posted', { time: dateTime(postedAt) })
            : t('channels:groups.never'),
          waiting > 0 ? t('channels:groups.waiting', { number: waiting }) : null,
        )}
      </Text>
      {fault ? (
        <Banner tone="error" message={factLine(FAULT_NAMES[fault.kind][language], fault.code)} />
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          testID="test-post"
          variant="outline"
          label={t('channels:groups.test')}
          loading={test.isPending}
          onPress={() => test.mutate({ params }, SHOW_FAILURE)}
        />
        <Button variant="ghost" label={t('channels:groups.change')} onPress={onEdit} />
        <Button variant="ghost" label={t('channels:groups.remove')} onPress={askToRemove} />
      </View>
    </Card>
  );
}

export function GroupChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const chats = useApi(groupChatApi.list);
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const { items = [], hosts = [] } = chats.data ?? {};
  return (
    <Screen title={t('admin:links.groupChats')} width="form">
      <QueryView query={chats}>
        {() => (
          <>
            <Text variant="secondary">{t('channels:groups.intro')}</Text>
            {items.map((chat) => (
              <GroupChatCard key={chat.id} chat={chat} onEdit={() => setEditing({ id: chat.id })} />
            ))}
            {hosts.length > 0 ? (
              <Button
                testID="add"
                icon={Plus}
                label={t('channels:groups.add')}
                onPress={() => setEditing({})}
              />
            ) : (
              <Banner tone="warning" message={t('channels:groups.noHosts')} />
            )}
          </>
        )}
      </QueryView>
      {editing ? (
        <GroupChatSheet
          chat={items.find(({ id }) => id === editing.id)}
          hosts={hosts}
          onClose={() => setEditing(null)}
        />
      ) : null}
    </Screen>
  );
}
