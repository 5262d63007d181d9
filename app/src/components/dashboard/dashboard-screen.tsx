import type { AnswerOf } from '@safety/domain/common/endpoint';
import { isReversed, type Period, periodFilter } from '@safety/domain/common/period';
import { dashboardApi, type DepartmentTally } from '@safety/domain/dashboard/api';
import { monthOf, twelveMonthsTo } from '@safety/domain/dashboard/figures';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { PeriodFields } from '@/components/common/period-fields';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Pill, PillRow } from '@/components/ui/pill';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useToday } from '@/hooks/use-today';
import { useWide } from '@/hooks/use-wide';
import { useLanguage } from '@/lib/i18n';
import { queryClient } from '@/stores/query-cache';

import { DepartmentTable } from './department-table';
import type { Within } from './links';
import { childrenOf, keyOf, overdueByAll, withinOf } from './tallies';
import { TallyCard } from './tally-card';
import { TrendCards } from './trend-cards';

/** It is kept in the address, so that Back and a reload return to the same view. */
const dashboardView = z.object({
  ...periodFilter.shape,
  range: z.enum(['year', 'custom']).optional(),
  sort: z.string().optional(),
  /** The row of the table whose details are shown. */
  open: z.string().optional(),
});
type DashboardView = z.output<typeof dashboardView>;

interface FiguresProps {
  figures: AnswerOf<typeof dashboardApi.get>;
  view: DashboardView;
  onView: (view: DashboardView) => void;
}

function Figures({
  figures: { from, to, total, departments },
  view,
  onView,
}: FiguresProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const wide = useWide();
  const period = { from, to };
  const everywhere: Within = useCan('scope.all') ? {} : { group: 'overseen' };
  const only = departments.length === 1 ? departments[0] : undefined;

  const card = (tally: DepartmentTally): ReactNode => (
    <TallyCard
      key={keyOf(tally)}
      title={tally.name ?? DEPARTMENT_GROUP_NAMES.none[language]}
      tally={tally}
      parentName={departments.find(({ id }) => id && id === tally.parentId)?.name}
      hasChildren={childrenOf(departments, tally).length > 0}
      period={period}
      within={withinOf(tally)}
    />
  );
  const totalCard = (
    <TallyCard
      title={t('dashboard:total')}
      tally={{ ...total, overdueBy: overdueByAll(departments) }}
      period={period}
      within={everywhere}
    />
  );

  if (!wide) {
    return (
      <>
        {only ? card(only) : totalCard}
        <TrendCards period={period} within={everywhere} />
        {only ? null : departments.map(card)}
      </>
    );
  }
  const open = only ?? departments.find((tally) => keyOf(tally) === view.open);
  return (
    <>
      <DepartmentTable
        departments={departments}
        period={period}
        sort={view.sort}
        onSort={(sort) => onView({ ...view, sort })}
        openKey={open ? keyOf(open) : undefined}
        onOpen={(key) => onView({ ...view, open: key === view.open ? undefined : key })}
      />
      <View className="flex-row items-start gap-3">
        <View className="flex-1">{open ? card(open) : totalCard}</View>
        <View className="flex-2 gap-3">
          <TrendCards period={period} within={open ? withinOf(open) : everywhere} />
        </View>
      </View>
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useAddressFilter(dashboardView);
  const month = monthOf(today);
  const periods: Record<NonNullable<DashboardView['range']> | 'month', Period> = {
    month,
    year: { from: twelveMonthsTo(today)[0]?.from ?? month.from, to: month.to },
    custom: { from: view.from ?? month.from, to: view.to ?? month.to },
  };
  const period = periods[view.range ?? 'month'];
  const reversed = isReversed(period);
  const query = useApi(dashboardApi.get, { query: period, enabled: !reversed });

  const pill = (testID: string, label: string, range: DashboardView['range']): ReactNode => (
    <Pill
      testID={testID}
      label={label}
      selected={view.range === range}
      onPress={() =>
        setView({
          ...view,
          range,
          from: undefined,
          to: undefined,
          ...(range === 'custom' && period),
        })
      }
    />
  );
  const toolbar = (
    <PillRow>
      {pill('this-month', t('dashboard:thisMonth'), undefined)}
      {pill('twelve-months', t('dashboard:twelveMonths'), 'year')}
      {pill('custom-range', t('dashboard:custom'), 'custom')}
      {view.open ? (
        <Pill
          testID="all-departments"
          label={t('dashboard:showTotal')}
          onPress={() => setView({ ...view, open: undefined })}
        />
      ) : null}
    </PillRow>
  );
  return (
    <Screen
      testID="dashboard-screen"
      title={t('navigation:dashboard')}
      width="full"
      toolbar={toolbar}
      onRefresh={reversed ? undefined : () => queryClient.refetchQueries({ type: 'active' })}
      className="pt-1"
    >
      {view.range === 'custom' ? (
        <View className="max-w-form flex-row gap-3">
          <PeriodFields
            className="flex-1"
            period={period}
            labels={{ from: t('dashboard:from'), to: t('dashboard:to') }}
            onChange={(end, day) => setView({ ...view, [end]: day || period[end] })}
          />
        </View>
      ) : null}
      {reversed ? null : (
        <QueryView query={query}>
          {(figures) =>
            figures.departments.length === 0 ? (
              <EmptyState
                icon={ChartColumn}
                title={t('dashboard:empty')}
                message={t('dashboard:emptyHint')}
              />
            ) : (
              <Figures figures={figures} view={view} onView={setView} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
