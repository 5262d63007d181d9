import { equipmentApi } from '@safety/domain/equipment/api';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { HistoryLink } from '@/components/audit/history-link';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { useRounds } from '@/components/inspections/use-rounds';
import { Button } from '@/components/ui/button';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

import { ChecksDue, ItemOfRound } from './item-checks';
import { ItemActions, ItemFacts } from './item-facts';
import { ItemHistory } from './item-history';
import { OpenHazardRows } from './open-hazard-rows';

interface ItemScreenProps {
  id: string;
  /** It was opened by its label. */
  scanned?: boolean;
}

export function ItemScreen({ id, scanned }: ItemScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useApi(equipmentApi.get, { params: { id } });
  const reports = useCan('hazard.report');
  const rounds = useRounds().due.filter(({ items }) => items?.some((item) => item.id === id));
  const [round] = rounds;
  const listed = round?.items?.find((item) => item.id === id);
  const checks = <ChecksDue {...{ id, rounds, scanned }} />;
  const title = t('equipment:about');

  if (scanned && query.error instanceof ApiError && query.error.status === 404) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={ScanLine}
          title={t('equipment:unknownTitle')}
          message={t('equipment:unknown')}
          action={{ label: t('navigation:home'), onPress: () => router.replace('/') }}
        />
      </Screen>
    );
  }
  const params = { equipmentId: id, areaId: query.data?.areaId };
  const footer = (
    <Button
      testID="report-item"
      variant="outline"
      icon={Camera}
      label={t('equipment:report')}
      onPress={() => router.push({ pathname: '/report', params })}
    />
  );
  return (
    <Screen
      testID="item-screen"
      title={title}
      width="form"
      footer={reports ? footer : null}
      onRefresh={query.refetch}
    >
      {!query.data && round && listed ? (
        <ItemOfRound item={listed} round={round} offline={!query.isFetching}>
          {checks}
        </ItemOfRound>
      ) : (
        <QueryView query={query}>
          {(item) => (
            <>
              <ItemFacts item={item} />
              {checks}
              <OpenHazardRows hazards={item.openHazards} />
              <ItemActions item={item} />
              <ItemHistory id={id} />
              <HistoryLink entityId={id} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
