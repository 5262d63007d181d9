import type { OrganisationStructure } from '@safety/domain/organisations/api';
import type { Named } from '@safety/domain/organisations/directory';
import type { LucideIcon } from 'lucide-react-native';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/add-button';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { SEARCH_FROM } from '@/components/ui/option';
import { SearchField } from '@/components/ui/search-field';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useStructure } from '@/hooks/use-structure';

import type { EditorProps, StructureKind } from './structure-sheet';

const ROWS_AT_A_TIME = 100;

interface StructureListProps<Item extends Named> {
  kind: StructureKind;
  icon: LucideIcon;
  itemsOf: (structure: OrganisationStructure) => Item[];
  detailOf?: (item: Item) => string | undefined;
  Editor: ComponentType<EditorProps<Item>>;
}

/** Departments, areas or job types: those in use, then the archived, each opening its editor. */
export function StructureList<Item extends Named>({
  kind,
  icon,
  itemsOf,
  detailOf,
  Editor,
}: StructureListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const structure = useStructure();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const add = { label: t(`admin:${kind}.add`), onPress: () => setEditing({}) };

  const items = structure.data ? itemsOf(structure.data) : [];
  const found = items
    .filter((item) =>
      `${item.name} ${detailOf?.(item) ?? ''}`.toLowerCase().includes(search.toLowerCase()),
    )
    .sort((a, b) => Number(a.archived) - Number(b.archived));

  function section(archived: boolean): ReactNode {
    const rows = found.slice(0, limit).filter((item) => item.archived === archived);
    return rows.length > 0 ? (
      <Section title={archived ? t('admin:archived') : undefined}>
        {rows.map((item) => (
          <Row
            key={item.id}
            label={item.name}
            detail={detailOf?.(item)}
            onPress={() => setEditing({ id: item.id })}
          />
        ))}
      </Section>
    ) : null;
  }

  return (
    <Screen
      width="form"
      title={t(`admin:${kind}.title`)}
      actions={<AddButton {...add} />}
      onRefresh={structure.refetch}
      toolbar={
        items.length >= SEARCH_FROM ? (
          <SearchField placeholder={t('admin:search')} onSearch={setSearch} />
        ) : null
      }
    >
      <QueryView query={structure}>
        {() =>
          items.length === 0 ? (
            <EmptyState
              icon={icon}
              title={t(`admin:${kind}.empty`)}
              message={t(`admin:${kind}.emptyHint`)}
              action={add}
            />
          ) : (
            <>
              {section(false)}
              {section(true)}
              {found.length === 0 ? (
                <Text className="text-muted">{t('common:noMatches')}</Text>
              ) : null}
              {found.length > limit ? (
                <Button
                  variant="ghost"
                  label={t('common:loadMore')}
                  onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
                />
              ) : null}
            </>
          )
        }
      </QueryView>
      {editing ? (
        <Editor item={items.find(({ id }) => id === editing.id)} onClose={() => setEditing(null)} />
      ) : null}
    </Screen>
  );
}
