import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { Trends } from '@safety/domain/dashboard/api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useRoom } from '@/hooks/use-room';

import { Figure } from './figure';
import { linkTo, type Within } from './links';

const TALLEST = 96;
const NUMBER_HEIGHT = 22;
const SERIES = [
  { figure: 'reported', fill: 'bg-general' },
  { figure: 'fixed', fill: 'bg-success-solid' },
] as const;

/** A bar is too thin for a thumb, so a month is chosen first, and its two figures open their rows. */
export function MonthsChart({
  months,
  within,
}: Pick<Trends, 'months'> & { within: Within }): ReactNode {
  const { t } = useTranslation();
  const room = useRoom();
  const [chosenFrom, choose] = useState<string>();
  const chosen = months.find(({ from }) => from === chosenFrom) ?? months.at(-1);
  const most = Math.max(1, ...months.flatMap(({ reported, fixed }) => [reported, fixed]));

  const legend = SERIES.map(({ figure, fill }) => (
    <View key={figure} className="flex-row items-center gap-1">
      <View className={cn('h-2.5 w-2.5 rounded-sm', fill)} />
      <Text variant="meta">{t(`dashboard:chart.${figure}`)}</Text>
    </View>
  ));
  const column = (month: Trends['months'][number]): ReactNode => (
    <Tappable
      key={month.from}
      testID={`month-${month.from.slice(0, 7)}`}
      aria-label={t('dashboard:chart.spoken', { ...month, month: month.from.slice(0, 7) })}
      aria-pressed={month === chosen}
      accessibilityState={{ selected: month === chosen }}
      onPress={() => choose(month.from)}
      className={cn(
        'min-w-12 flex-1 items-center justify-end rounded-lg py-1',
        month === chosen && 'bg-inset',
      )}
    >
      <View className="flex-row items-end" style={{ height: TALLEST + NUMBER_HEIGHT }}>
        {SERIES.map(({ figure, fill }) => (
          <View key={figure} className="min-w-5 items-center">
            <Text variant="tight" className="text-body">
              {month[figure]}
            </Text>
            <View
              className={cn('w-4 rounded-t-sm', fill)}
              style={{ height: 1 + (TALLEST * month[figure]) / most }}
            />
          </View>
        ))}
      </View>
      <Text variant="tight" className="pt-1 text-body">
        {month.from.slice(2, 7)}
      </Text>
    </Tappable>
  );

  return (
    <Card testID="months" title={t('dashboard:chart.title')} action={legend} className="gap-3">
      {/* Half a year to a line, where twelve months do not fit. */}
      <View className="flex-row flex-wrap gap-y-2">
        {[months.slice(0, 6), months.slice(6)].map((half) => (
          <View key={half[0]?.from} className="flex-row flex-wrap" style={room(288)}>
            {half.map(column)}
          </View>
        ))}
      </View>
      {chosen ? (
        <View className="flex-row flex-wrap gap-2">
          {SERIES.map(({ figure }) => (
            <Figure
              key={figure}
              testID={`month-${figure}`}
              label={`${chosen.from.slice(0, 7)} ${t(`dashboard:chart.${figure}`)}`}
              value={chosen[figure]}
              href={linkTo(figure, within, { from: chosen.from, to: chosen.to })}
            />
          ))}
        </View>
      ) : null}
    </Card>
  );
}
