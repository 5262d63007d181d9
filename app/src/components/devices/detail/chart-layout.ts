import { SECOND } from '@safety/domain/common/time';
import { OFFLINE_AFTER, SEVERITIES } from '@safety/domain/devices/model';
import type { Threshold } from '@safety/domain/devices/thresholds';
import type { Series } from '@safety/domain/devices/views';

import { ticksAround } from '@/components/common/chart-ticks';

export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ChartLayout {
  x: (at: string) => number;
  y: (value: number) => number;
  /** Round values that span the readings and the thresholds. */
  ticks: number[];
  /** The line's unbroken stretches: a gap in the readings starts a new one. */
  runs: Series['points'][];
}

export function layOutChart(series: Series, limits: number[], plot: Plot): ChartLayout {
  const { points, stepSeconds } = series;
  const ticks = ticksAround([...limits, ...points.flatMap(({ low, high }) => [low, high])]);
  const [bottom, top] = [Math.min(...ticks), Math.max(...ticks)];
  const [from, to] = [Date.parse(series.from), Date.parse(series.to)];
  const longestPause = Math.max(OFFLINE_AFTER, 2 * stepSeconds * SECOND);
  const runs: ChartLayout['runs'] = [];
  let previous = -Infinity;
  for (const point of points) {
    if (Date.parse(point.at) - previous > longestPause) runs.push([]);
    runs.at(-1)?.push(point);
    previous = Date.parse(point.at);
  }
  return {
    x: (at) => plot.left + (plot.width * (Date.parse(at) - from)) / (to - from),
    y: (value) => plot.top + (plot.height * (top - value)) / (top - bottom),
    ticks,
    runs,
  };
}

function extremeOf({ direction }: Threshold): 'high' | 'low' {
  return direction === 'above' ? 'high' : 'low';
}

/** Which extremes are drawn as lines: those that a threshold guards. A mean would hide a spike. */
export function tracedExtremes(thresholds: readonly Threshold[]): ('high' | 'low')[] {
  const guarded = new Set(thresholds.map(extremeOf));
  return guarded.size > 0 ? [...guarded] : ['high', 'low'];
}

interface Breach {
  at: string;
  value: number;
  severity: Threshold['severity'];
}

/** Every point that reached a threshold. Critical ones come last, to be drawn on top. */
export function breachesOf({ points }: Series, thresholds: readonly Threshold[]): Breach[] {
  return SEVERITIES.flatMap((severity) =>
    thresholds
      .filter((threshold) => threshold.severity === severity)
      .flatMap((threshold) =>
        points
          .map((point) => ({ at: point.at, value: point[extremeOf(threshold)], severity }))
          .filter(({ value }) =>
            threshold.direction === 'above'
              ? value >= threshold.raiseAt
              : value <= threshold.raiseAt,
          ),
      ),
  );
}
