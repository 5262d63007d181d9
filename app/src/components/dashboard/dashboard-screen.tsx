import { dayOf } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { monthOf, type Period } from '@safety/domain/dashboard/figures';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { Pill, PillRow } from '@/components/ui/pill';
import { useApi } from '@/hooks/use-api';
import { useCan, useMembership } from '@/hooks/use-membership';
import { useWide } from '@/hooks/use-wide';
import { serverNow } from '@/lib/clock';
import { useLanguage } from '@/lib/i18n';

import { TallyCard } from './tally-card';

function RangeFields({
  range,
  onChange,
}: {
  range: Period;
  onChange: (range: Period) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {(['from', 'to'] as const).map((end) => (
        <Field key={end} label={t(`dashboard:${end}`)} className="flex-1">
          <DateInput
            mode="date"
            testID={`period-${end}`}
            label={t(`dashboard:${end}`)}
            value={range[end]}
            onChange={(day) => (day ? onChange({ ...range, [end]: day }) : undefined)}
          />
        </Field>
      ))}
    </View>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const seesAll = useCan('scope.all');
  const language = useLanguage();
  const wide = useWide();
  const [range, setRange] = useState<Period | null>(null);
  const query = useApi(dashboardApi.get, { query: range ?? {} });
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
      onRefresh={query.refetch}
      className="pt-1"
    >
      {range ? <RangeFields range={range} onChange={setRange} /> : null}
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
    </Screen>
  );
}
