import type { Period } from '@safety/domain/common/period';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { categoryName } from '@safety/domain/organisations/categories';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { factLine } from '@/components/people/describe';
import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';
import { useRoom } from '@/hooks/use-room';
import { useLanguage } from '@/lib/i18n';

import { hazardsLink, type Within } from './links';
import { MonthsChart } from './months-chart';

const TOPS = ['categories', 'areas', 'repeats'] as const;

interface Ranked {
  count: number;
  category?: string;
  areaId?: string;
  areaName?: string;
}

export function TrendCards({ period, within }: { period: Period; within: Within }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const room = useRoom();
  const query = useApi(dashboardApi.trends, { query: { ...period, ...within } });

  function top(name: (typeof TOPS)[number], ranked: Ranked[]): ReactNode {
    const repeat = name === 'repeats' ? { repeat: 'true' } : null;
    return ranked.length > 0 ? (
      <View key={name} style={room(220)}>
        <Section testID={`top-${name}`} title={t(`dashboard:top.${name}`)}>
          {ranked.map(({ count, areaName, ...filter }) => (
            <Row
              key={`${filter.areaId} ${filter.category}`}
              className="min-h-12 py-1"
              label={factLine(areaName, filter.category && categoryName(filter.category)[language])}
              value={String(count)}
              onPress={() => router.push(hazardsLink(within, { ...period, ...filter, ...repeat }))}
            />
          ))}
        </Section>
      </View>
    ) : null;
  }

  return (
    <QueryView query={query}>
      {(trends) => (
        <>
          <MonthsChart months={trends.months} within={within} />
          <View className="flex-row flex-wrap gap-3">
            {TOPS.map((name) => top(name, trends[name]))}
          </View>
        </>
      )}
    </QueryView>
  );
}
