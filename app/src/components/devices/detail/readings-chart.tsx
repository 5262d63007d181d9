import { DAY } from '@safety/domain/common/time';
import { formatValue } from '@safety/domain/devices/model';
import type { Threshold } from '@safety/domain/devices/thresholds';
import type { Series } from '@safety/domain/devices/views';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';

import { SEVERITY_LOOKS } from '../looks';
import { breachesOf, layOutChart, tracedExtremes } from './chart-layout';

const HEIGHT = 180;
const AXIS = 44;
const MARGIN = 8;

interface ReadingsChartProps {
  series: Series;
  thresholds: Threshold[];
  /** What a screen reader says. */
  label: string;
}

/** Each step's worst reading as a line, with a dot wherever it reached a dashed threshold. */
export function ReadingsChart({ series, thresholds, label }: ReadingsChartProps): ReactNode {
  const colors = useColors();
  const { dateTime } = useFormat();
  const [width, setWidth] = useState(0);
  const plot = {
    left: AXIS,
    top: MARGIN,
    width: width - AXIS - MARGIN,
    height: HEIGHT - 2 * MARGIN,
  };
  const limits = thresholds.map(({ raiseAt }) => raiseAt);
  const { x, y, ticks, runs } = layOutChart(series, limits, plot);
  const across = (value: number): object => ({ x1: AXIS, x2: width, y1: y(value), y2: y(value) });
  const path = (run: Series['points'], part: 'low' | 'high'): string =>
    run.map((point) => `${x(point.at)},${y(point[part])}`).join(' ');
  const [from, to] = [Date.parse(series.from), Date.parse(series.to)];
  const pattern = to - from < DAY ? 'HH:mm' : 'MM-dd HH:mm';

  return (
    <View testID="readings-chart" role="img" aria-label={label}>
      <View
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 ? (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <Line key={tick} {...across(tick)} stroke={colors.hairline} />
            ))}
            {thresholds.map(({ raiseAt, severity }, index) => (
              <Line
                key={index}
                {...across(raiseAt)}
                stroke={colors[SEVERITY_LOOKS[severity].tone]}
                strokeWidth={1.5}
                strokeDasharray="6 4"
              />
            ))}
            {runs.map((run, index) => (
              <G key={index} fill={colors.accent}>
                <Polygon
                  points={`${path(run, 'high')} ${path([...run].reverse(), 'low')}`}
                  stroke={colors.accent}
                  opacity={0.25}
                />
                {tracedExtremes(thresholds).map((extreme) => (
                  <G key={extreme}>
                    <Polyline
                      points={path(run, extreme)}
                      fill="none"
                      stroke={colors.accent}
                      strokeWidth={2}
                      strokeLinejoin="round"
                    />
                    {run.slice(-1).map((last) => (
                      <Circle key={last.at} cx={x(last.at)} cy={y(last[extreme])} r={3.5} />
                    ))}
                  </G>
                ))}
              </G>
            ))}
            {breachesOf(series, thresholds).map(({ at, value, severity }, index) => (
              <Circle
                key={index}
                testID="chart-breach"
                cx={x(at)}
                cy={y(value)}
                r={4}
                fill={colors[SEVERITY_LOOKS[severity].tone]}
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
            {formatValue(tick, null)}
          </Text>
        ))}
      </View>
      <View className="flex-row justify-between" style={{ paddingLeft: AXIS }}>
        {[from, (from + to) / 2, to].map((at) => (
          <Text key={at} variant="tight">
            {dateTime(at, pattern)}
          </Text>
        ))}
      </View>
    </View>
  );
}
