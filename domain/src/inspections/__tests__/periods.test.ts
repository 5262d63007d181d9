import { expect, test } from 'vitest';

import { formatInZone } from '../../common/time';
import { missingYears } from '../../shifts/calendar';
import { EMPTY_ROSTER } from '../../shifts/roster';
import { shiftOn } from '../../shifts/rota';
import { periodsBegun } from '../schedule';
import { SCHEDULE_DEFAULTS } from '../schedule-fields';

function hours(fields, from, until, { timeZone = 'Asia/Shanghai', roster = EMPTY_ROSTER } = {}) {
  const schedule = { ...SCHEDULE_DEFAULTS, ...fields };
  const { periods } = periodsBegun(schedule, from, Date.parse(until), { timeZone, roster });
  const shown = (at) => formatInZone(at, timeZone, 'MM-dd HH:mm');
  return periods.map(({ opensAt, dueAt }) => `${shown(opensAt)} ${shown(dueAt)}`);
}
const dueDays = (...given) => hours(...given).map((span) => span.slice(12, 17));

test("a night's hours cross midnight, end short, and belong to the working day that they began on", () => {
  const night = { recurrence: 'hourly', everyHours: 3, fromTime: '22:00', untilTime: '06:00' };
  // From Friday to Sunday evening.
  expect(
    hours({ ...night, workingDaysOnly: true }, '2027-03-12T1200', '2027-03-14T15:00Z'),
  ).toEqual(['03-12 22:00 03-13 01:00', '03-13 01:00 03-13 04:00', '03-13 04:00 03-13 06:00']);
});

test('an hour that daylight saving skips gets no round', () => {
  const hourly = { recurrence: 'hourly', everyHours: 1 };
  expect(
    hours(hourly, '2027-03-14T0100', '2027-03-14T07:30Z', { timeZone: 'America/New_York' }),
  ).toEqual(['03-14 01:00 03-14 03:00', '03-14 03:00 03-14 04:00']);
});

test.each([
  [{ recurrence: 'quarterly' }, ['03-31', '06-30', '09-30']],
  [{ recurrence: 'quarterly', dueMonth: 2, dueDayOfMonth: 30 }, ['02-28', '05-30', '08-30']],
  [{ recurrence: 'half_yearly', dueMonth: 1, dueDayOfMonth: 15 }, ['01-15', '07-15']],
  [{ recurrence: 'yearly', dueMonth: 11 }, ['11-30']],
])('%o falls due on %j', (fields, days) => {
  expect(dueDays(fields, '2027-01-01', '2027-07-02')).toEqual(days);
});

test('chosen weekdays get a round each', () => {
  const fields = { recurrence: 'weekdays', weekdays: [1, 4] };
  expect(dueDays(fields, '2027-03-10', '2027-03-19')).toEqual(['03-11', '03-15', '03-18']);
});

test('a due day that is not a working day moves earlier, or else later, and a week off gets no round', () => {
  const entries = [
    { kind: 'holiday', name: '', from: '2027-03-08', to: '2027-03-10' },
    { kind: 'holiday', name: '', from: '2027-03-17', to: '2027-03-17' },
    { kind: 'shutdown', name: '', from: '2027-03-22', to: '2027-03-28' },
    { kind: 'workday', name: '', from: '2027-03-27', to: '2027-03-27' },
  ];
  const roster = { ...EMPTY_ROSTER, calendar: { restWeekdays: [6, 7], entries } };
  const fields = { recurrence: 'weekly', dueWeekday: 3, workingDaysOnly: true };
  expect(dueDays(fields, '2027-03-08', '2027-03-29', { roster })).toEqual([
    '03-11',
    '03-16',
    '03-31',
  ]);
});

test('a rota repeats before its first day as it does after', () => {
  const crews = [{ id: 'a', pattern: ['day', 'night', null], startDay: '2027-03-10' }];
  const rota = { crews, swaps: [], shifts: [{ id: 'day' }, { id: 'night' }] };
  const worked = ['07', '08', '09', '10', '14'].map(
    (day) => shiftOn(rota, 'a', `2027-03-${day}`)?.id,
  );
  expect(worked).toEqual(['day', 'night', undefined, 'day', 'night']);
});

test("next year's holidays are missed from December, whatever New Year spills into it", () => {
  const entries = [
    { kind: 'holiday', name: '', from: '2026-10-01', to: '2026-10-07' },
    { kind: 'holiday', name: '', from: '2026-12-31', to: '2027-01-02' },
  ];
  expect(missingYears({ entries }, '2026-11-30')).toEqual([]);
  expect(missingYears({ entries }, '2026-12-01')).toEqual([2027]);
});
