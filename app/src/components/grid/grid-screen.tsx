import { gridApi, type WatchedCell } from '@safety/domain/grid/api';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import SquarePen from 'lucide-react-native/icons/square-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common/query-list';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { HazardCard } from '@/components/hazards/list/hazard-card';
import { IconButton } from '@/components/ui/button';
import { Row, Section } from '@/components/ui/section';
import { Tabs } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { useApi, useApiList } from '@/hooks/use-api';

import { MajorBadge } from './major-badge';
import { GridMap } from './map/grid-map';

const VIEWS = ['cells', 'raised'] as const;

const manageCells = (): void => router.push('/cells');

function OwnCells({ cells }: { cells: WatchedCell[] }): ReactNode {
  const { t } = useTranslation();
  if (cells.length === 0) {
    return (
      <EmptyState
        icon={MapIcon}
        title={t('grid:noCells.title')}
        message={t('grid:noCells.message')}
        action={{ label: t('grid:cells.title'), onPress: manageCells }}
      />
    );
  }
  return (
    <>
      <GridMap cells={cells} />
      <Section testID="own-cells">
        {cells.map(({ id, name, enterprises }) => (
          <Row
            key={id}
            testID={`cell-${id}`}
            label={name}
            detail={t('grid:enterpriseCount', { n: enterprises.length })}
            trailing={<MajorBadge count={enterprises.flatMap(({ hazards }) => hazards).length} />}
            onPress={() => router.push(`/grid/cells/${id}`)}
          />
        ))}
      </Section>
    </>
  );
}

function RaisedList(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryList
      testID="raised-list"
      query={useApiList(gridApi.raised)}
      keyOf={({ id }) => id}
      renderItem={(hazard) => (
        <View className="gap-1">
          <Text variant="secondary">{hazard.enterpriseName}</Text>
          <HazardCard hazard={hazard} href={`/grid/hazards/${hazard.id}`} />
        </View>
      )}
      empty={{
        icon: TriangleAlert,
        title: t('grid:noneRaised.title'),
        message: t('grid:noneRaised.message'),
      }}
    />
  );
}

export function GridScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('cells');
  const overview = useApi(gridApi.overview);
  const options = VIEWS.map((value) => ({ value, label: t(`grid:views.${value}`) }));
  return (
    <Screen
      testID="grid-screen"
      title={t('navigation:grid')}
      scroll={view === 'cells'}
      onRefresh={overview.refetch}
      actions={
        <IconButton
          testID="manage-cells"
          icon={SquarePen}
          label={t('grid:cells.title')}
          onPress={manageCells}
        />
      }
      toolbar={<Tabs testID="grid-view" options={options} value={view} onChange={setView} />}
    >
      {view === 'cells' ? (
        <QueryView query={overview}>{({ cells }) => <OwnCells cells={cells} />}</QueryView>
      ) : (
        <RaisedList />
      )}
    </Screen>
  );
}
