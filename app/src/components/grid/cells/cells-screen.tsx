import { type Cell, cellApi } from '@safety/domain/grid/cells-api';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Row, Section } from '@/components/ui/section';
import { useApiList } from '@/hooks/use-api';

import { CellSheet } from './cell-sheet';

const openImport = (): void => router.push('/cells/import');

export function CellsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiList(cellApi.list);
  const [editing, setEditing] = useState<{ cell?: Cell } | null>(null);
  const importLabel = t('grid:import.title');
  return (
    <Screen
      testID="cells-screen"
      width="form"
      scroll={false}
      title={t('grid:cells.title')}
      actions={
        <>
          <IconButton
            testID="import-cells"
            icon={FileUp}
            label={importLabel}
            onPress={openImport}
          />
          <AddButton label={t('grid:cells.add')} onPress={() => setEditing({})} />
        </>
      }
    >
      <QueryList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(cell) => (
          <Section>
            <Row
              testID={`edit-cell-${cell.name}`}
              label={cell.name}
              detail={
                cell.officers.map(({ name }) => name).join(t('common:listSeparator')) ||
                t('grid:cells.noOfficers')
              }
              trailing={cell.archived ? <Badge label={t('grid:cells.archived')} /> : null}
              onPress={() => setEditing({ cell })}
            />
          </Section>
        )}
        empty={{
          icon: MapIcon,
          title: t('grid:cells.empty'),
          message: t('grid:cells.emptyHint'),
          action: { label: importLabel, onPress: openImport },
        }}
      />
      {editing ? (
        <CellSheet
          cell={query.items.find(({ id }) => id === editing.cell?.id) ?? editing.cell}
          onClose={() => setEditing(null)}
        />
      ) : null}
    </Screen>
  );
}
