import { gridApi, type WatchedCell } from '@safety/domain/grid/api';
import { router } from 'expo-router';
import Factory from 'lucide-react-native/icons/factory';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { HazardCard } from '@/components/hazards/list/hazard-card';
import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';

import { MajorBadge } from './major-badge';
import { GridMap } from './map/grid-map';

function Enterprises({ cell }: { cell: WatchedCell }): ReactNode {
  const { t } = useTranslation();
  if (cell.enterprises.length === 0) {
    return (
      <EmptyState
        icon={Factory}
        title={t('grid:noEnterprises.title')}
        message={t('grid:noEnterprises.message')}
      />
    );
  }
  return cell.enterprises.map(({ id, name, hazards }) => (
    <View key={id} testID={`enterprise-${id}`} className="gap-2">
      <Section>
        <Row
          icon={Factory}
          label={name}
          trailing={<MajorBadge count={hazards.length} />}
          onPress={() => router.push(`/grid/enterprises/${id}`)}
        />
      </Section>
      {hazards.map((hazard) => (
        <View key={hazard.id} className="pl-4">
          <HazardCard hazard={hazard} href={`/grid/hazards/${hazard.id}`} />
        </View>
      ))}
    </View>
  ));
}

export function CellScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const overview = useApi(gridApi.overview);
  const cell = overview.data?.cells.find((each) => each.id === id);
  return (
    <Screen
      testID="cell-screen"
      title={cell?.name ?? t('navigation:grid')}
      onRefresh={overview.refetch}
    >
      <QueryView query={overview}>
        {() =>
          cell ? (
            <>
              <GridMap cells={[cell]} />
              <Enterprises cell={cell} />
            </>
          ) : (
            <EmptyState
              icon={MapIcon}
              title={t('grid:notYours')}
              message={t('grid:noCells.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
