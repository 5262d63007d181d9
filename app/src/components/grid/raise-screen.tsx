import { gridApi } from '@safety/domain/grid/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ReportScreen } from '@/components/hazards/report/report-screen';
import { useApi } from '@/hooks/use-api';

/** The ordinary report, with the enterprise's own areas and categories to choose from. */
export function RaiseScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const params = { id };
  const query = useApi(gridApi.enterprise, { params });
  // Once the form is up, a refused refresh must not take what was typed away.
  return query.data ? (
    <ReportScreen
      origin={{
        endpoint: gridApi.raise,
        params,
        href: `/grid/raise/${id}`,
        places: query.data.places,
        showAt: (hazardId) => `/grid/hazards/${hazardId}`,
      }}
    />
  ) : (
    <Screen title={t('grid:raise')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
