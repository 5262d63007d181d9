import { expect, test } from 'vitest';

import { MINUTE, SECOND } from '../../common/time';
import { alarmTitle } from '../alarm-words';
import { judgeReading, threshold } from '../thresholds';

function verdicts(limits, readings) {
  const thresholds = limits.map((limit) => threshold.parse({ type: 'oxygen', ...limit }));
  let gauge;
  return readings.map(([at, value]) => {
    const reading = { type: 'oxygen', value, at };
    const { pastSince, verdict } = judgeReading(thresholds, gauge, reading);
    gauge = { ...reading, pastSince };
    return verdict;
  });
}

test('a band alarms at either end, and is normal only inside both clear values', () => {
  const band = [
    { direction: 'below', raiseAt: 19.5, clearAt: 20 },
    { direction: 'above', raiseAt: 23.5, clearAt: 23, severity: 'warning' },
  ];
  const readings = [20.9, 19.8, 19.5, 20, 23.2, 24].map((value, at) => [at, value]);
  expect(verdicts(band, readings)).toEqual([
    'normal',
    'unchanged',
    'critical',
    'normal',
    'unchanged',
    'warning',
  ]);
});

test('time spent offline does not count towards a duration', () => {
  const limits = [{ raiseAt: 23.5, clearAt: 23, forSeconds: 60 }];
  const readings = [0, 6 * MINUTE, 7 * MINUTE - SECOND, 7 * MINUTE].map((at) => [at, 24]);
  expect(verdicts(limits, readings)).toEqual(['unchanged', 'unchanged', 'unchanged', 'critical']);
});

test('an unknown type keeps its own name, and a small value its digits', () => {
  const values = { firstValue: 0.00123, value: 0.00123, peak: 0.00123 };
  expect(alarmTitle({ type: 'constructor', ...values, direction: 'above', unit: 'ppm' }).zh).toBe(
    'constructor 0.00123 ppm',
  );
});
