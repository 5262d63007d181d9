import { isReversed, type Period } from '@safety/domain/common/period';
import { dayOf } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { monthOf } from '@safety/domain/dashboard/figures';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodFields } from '@/components/common/period-fields';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Pill, PillRow } from '@/components/ui/pill';
import { useApi } from '@/hooks/use-api';
import { useCan, useMembership } from '@/hooks/use-membership';
import { useWide } from '@/hooks/use-wide';
import { useLanguage } from '@/lib/i18n';
import { serverNow } from '@/lib/time/clock';

import { TallyCard } from './tally-card';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const seesAll = useCan('scope.all');
  const language = useLanguage();
  const wide = useWide();
  const [range, setRange] = useState<Period | null>(null);
  const reversed = isReversed(range ?? {});
  const query = useApi(dashboardApi.get, { query: range ?? {}, enabled: !reversed });
  const chooseRange = (): void => setRange(range ?? monthOf(dayOf(serverNow(), timeZone)));

  const toolbar = (
    <PillRow>
      <Pill
        testID="this-month"
        label={t('dashboard:thisMonth')}
        selected={!range}
        onPress={() => setRange(null)}
      />
      <Pill
        testID="custom-range"
        label={t('dashboard:custom')}
        selected={!!range}
        onPress={chooseRange}
      />
    </PillRow>
  );
  return (
    <Screen
      testID="dashboard-screen"
      title={t('navigation:dashboard')}
      toolbar={toolbar}
      onRefresh={reversed ? undefined : query.refetch}
      className="pt-1"
    >
      {range ? (
        <View className="flex-row gap-3">
          <PeriodFields
            className="flex-1"
            period={range}
            labels={{ from: t('dashboard:from'), to: t('dashboard:to') }}
            onChange={(end, day) => setRange({ ...range, [end]: day || range[end] })}
          />
        </View>
      ) : null}
      {reversed ? null : (
        <QueryView query={query}>
          {({ from, to, total, departments }) =>
            departments.length === 0 ? (
              <EmptyState
                icon={ChartColumn}
                title={t('dashboard:empty')}
                message={t('dashboard:emptyHint')}
              />
            ) : (
              <>
                {departments.length > 1 ? (
                  <TallyCard
                    title={t('dashboard:total')}
                    tally={total}
                    period={{ from, to }}
                    within={seesAll ? {} : { group: 'overseen' }}
                  />
                ) : null}
                <View className={wide ? '-m-1.5 flex-row flex-wrap' : 'gap-3'}>
                  {departments.map((tally) => (
                    <View key={tally.id} className={wide ? 'w-1/2 p-1.5' : undefined}>
                      <TallyCard
                        title={tally.name ?? DEPARTMENT_GROUP_NAMES.none[language]}
                        tally={tally}
                        parentName={departments.find(({ id }) => id && id === tally.parentId)?.name}
                        hasChildren={departments.some(
                          ({ parentId }) => parentId && parentId === tally.id,
                        )}
                        period={{ from, to }}
                        within={tally.id ? { departmentId: tally.id } : { group: 'none' }}
                      />
                    </View>
                  ))}
                </View>
              </>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
