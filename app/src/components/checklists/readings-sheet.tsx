import { valueFails } from '@safety/domain/checklists/marks';
import { describeLimits, type Point, withUnit } from '@safety/domain/checklists/point';
import { type Reading, readingApi } from '@safety/domain/checklists/readings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { ticksAround } from '@/components/common/chart-ticks';
import { QueryView } from '@/components/common/query-view';
import { Pill, PillRow } from '@/components/ui/pill';
import { Row, Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';

const SPANS = [30, 120, 400];
const LISTED = 5;
const HEIGHT = 180;
const AXIS = 44;
const MARGIN = 8;

/** The number that is charted. */
export type Charted = Pick<Point, 'id' | 'text' | 'unit' | 'min' | 'max'> & { itemId?: string };

const isOutside = (point: Charted, { value }: Reading): boolean =>
  valueFails({ ...point, kind: 'number' }, value, '');

function Chart({ point, readings }: { point: Charted; readings: Reading[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { dateTime } = useFormat();
  const [width, setWidth] = useState(0);
  const limits = [point.min, point.max].filter((limit) => limit != null);
  const values = readings.map(({ value }) => value);
  const ticks = ticksAround([...limits, ...values]);
  const times = readings.map(({ at }) => Date.parse(at));
  const [from, to] = [Math.min(...times), Math.max(...times)];
  const [bottom, top] = [Math.min(...ticks), Math.max(...ticks)];
  const along = (at: string): number => (to > from ? (Date.parse(at) - from) / (to - from) : 0.5);
  const x = (at: string): number => AXIS + MARGIN + (width - AXIS - 2 * MARGIN) * along(at);
  const y = (value: number): number =>
    MARGIN + ((HEIGHT - 2 * MARGIN) * (top - value)) / (top - bottom);
  const across = (value: number): object => ({ x1: AXIS, x2: width, y1: y(value), y2: y(value) });
  const summary = t('checklists:chart.summary', {
    number: readings.length,
    low: Math.min(...values),
    high: withUnit(Math.max(...values), point.unit),
  });
  return (
    <View testID="point-chart" role="img" aria-label={summary} className="gap-1">
      <View
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 ? (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <Line key={tick} {...across(tick)} stroke={colors.hairline} />
            ))}
            {limits.map((limit, at) => (
              <Line key={at} {...across(limit)} stroke={colors.error} strokeDasharray="6 4" />
            ))}
            <Polyline
              points={readings.map(({ at, value }) => `${x(at)},${y(value)}`).join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {readings.map((reading) => (
              <Circle
                key={reading.taskId}
                cx={x(reading.at)}
                cy={y(reading.value)}
                r={isOutside(point, reading) ? 4.5 : 2.5}
                fill={isOutside(point, reading) ? colors.error : colors.accent}
              />
            ))}
          </Svg>
        ) : null}
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="tight"
            numberOfLines={1}
            className="absolute text-right"
            style={{ top: y(tick) - 8, width: AXIS - 6 }}
          >
            {Number(tick.toPrecision(12))}
          </Text>
        ))}
      </View>
      <View className="flex-row justify-between" style={{ paddingLeft: AXIS }}>
        {[...new Set([from, to])].map((at) => (
          <Text key={at} variant="tight">
            {dateTime(at, 'MM-dd HH:mm')}
          </Text>
        ))}
      </View>
      <Text variant="secondary">{summary}</Text>
    </View>
  );
}

interface ReadingsSheetProps {
  templateId: string;
  point: Charted;
  onClose: () => void;
}

/** One number over its template's latest rounds, between its limits. */
export function ReadingsSheet({ templateId, point, onClose }: ReadingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const [rounds, setRounds] = useState(SPANS[0]);
  const query = useApi(readingApi.history, {
    params: { id: templateId, pointId: point.id },
    query: { rounds, itemId: point.itemId },
  });
  // Readings from before a change of unit would make a false step.
  const readings = query.data?.items.filter(({ unit }) => unit === (point.unit ?? null)) ?? [];
  const limits = describeLimits(point);
  return (
    <Sheet open testID="readings-sheet" title={point.text} onClose={onClose}>
      <PillRow>
        {SPANS.map((number) => (
          <Pill
            key={number}
            label={t('checklists:chart.rounds', { number })}
            selected={number === rounds}
            onPress={() => setRounds(number)}
          />
        ))}
      </PillRow>
      <QueryView query={query}>
        {() =>
          readings.length === 0 ? (
            <Text variant="secondary">{t('checklists:chart.empty')}</Text>
          ) : (
            <>
              <Chart point={point} readings={readings} />
              <Section note={limits ? t('checklists:walk.limits', { limits }) : undefined}>
                {readings
                  .slice(-LISTED)
                  .reverse()
                  .map((reading) => (
                    <Row
                      key={reading.taskId}
                      danger={isOutside(point, reading)}
                      label={withUnit(reading.value, reading.unit)}
                      value={dateTime(reading.at)}
                    />
                  ))}
              </Section>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
