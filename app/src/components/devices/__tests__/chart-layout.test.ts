import { breachesOf, layOutChart, tracedExtremes } from '../detail/chart-layout';

const at = (minute: number) => new Date(minute * 60_000).toISOString();
const PLOT = { left: 0, top: 0, width: 60, height: 100 };

function layOut(readings: [number, number][], limits: number[] = []) {
  const points = readings.map(([minute, value]) => ({
    at: at(minute),
    value,
    low: value,
    high: value,
  }));
  return layOutChart({ from: at(0), to: at(60), stepSeconds: 30, points }, limits, PLOT);
}

test('the scale takes in the thresholds, and the line breaks where the sensor was silent', () => {
  const { ticks, runs, x, y } = layOut(
    [
      [0, -22],
      [4, -20],
      [30, -21],
    ],
    [-15],
  );
  expect(ticks).toEqual([-22, -20, -18, -16, -14]);
  expect(runs.map((run) => run.length)).toEqual([2, 1]);
  expect([x(at(30)), y(-22), y(-14)]).toEqual([30, 100, 0]);
});

test('a reading that never changes still has a scale', () => {
  expect(layOut([[1, 0]]).y(0)).toBe(100);
});

test('a spike or a dip is traced and marked against its threshold, however calm the mean', () => {
  const points = [
    { at: at(0), value: 21, low: 20, high: 22 },
    { at: at(30), value: 21, low: 12, high: 90 },
  ];
  const series = { from: at(0), to: at(60), stepSeconds: 1800, points };
  const limit = { type: 'oxygen', clearAt: 21, forSeconds: 0 };
  const high = { ...limit, direction: 'above', raiseAt: 23.5, severity: 'critical' } as const;
  const low = { ...limit, direction: 'below', raiseAt: 19.5, severity: 'warning' } as const;
  expect([[high], [low], []].map(tracedExtremes)).toEqual([['high'], ['low'], ['high', 'low']]);
  expect(breachesOf(series, [high, low])).toEqual([
    { at: at(30), value: 12, severity: 'warning' },
    { at: at(30), value: 90, severity: 'critical' },
  ]);
});
