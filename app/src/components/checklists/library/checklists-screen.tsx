import { checklistApi, type ChecklistSummary } from '@safety/domain/checklists/api';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Pill, PillRow } from '@/components/ui/pill';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';

function ChecklistCard({ checklist }: { checklist: ChecklistSummary }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { id, title, version, pointCount, templateCount, archived } = checklist;
  return (
    <Card
      testID="checklist"
      stripe={templateCount > 0 && !archived ? 'success-solid' : 'neutral-solid'}
      onPress={() => router.push(`/checklists/${id}`)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={t('checklists:version', { version })} />
        <Text variant="meta">{dateTime(checklist.updatedAt)}</Text>
      </View>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="secondary">
        {factLine(
          t('inspections:points', { number: pointCount }),
          templateCount > 0
            ? t('checklists:library.usedBy', { number: templateCount })
            : t('checklists:library.unused'),
        )}
      </Text>
    </Card>
  );
}

export function ChecklistsScreen(): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [archived, setArchived] = useState(false);
  const list = useApiList(checklistApi.list, { query: { archived, q } });
  const create = {
    label: t('checklists:library.create'),
    onPress: () => router.push('/checklists/new'),
  };
  return (
    <Screen
      testID="checklists-screen"
      title={t('checklists:library.title')}
      scroll={false}
      actions={<AddButton {...create} />}
      toolbar={
        <>
          <SearchField onSearch={setQ} placeholder={t('checklists:library.search')} />
          <PillRow>
            <Pill
              testID="import-checklists"
              icon={FileUp}
              label={t('imports:checklists.title')}
              onPress={() => router.push('/import/checklists')}
            />
            <Pill
              testID="show-archived"
              label={t('inspections:templates.archived')}
              selected={archived}
              onPress={() => setArchived(!archived)}
            />
          </PillRow>
        </>
      }
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(checklist) => <ChecklistCard checklist={checklist} />}
        empty={
          archived || q
            ? { icon: ClipboardList, title: t('checklists:library.noMatch') }
            : {
                icon: ClipboardList,
                title: t('checklists:library.empty'),
                message: t('checklists:library.emptyHint'),
                action: create,
              }
        }
      />
    </Screen>
  );
}
