import { expect, test } from 'vitest';

import { dayOf, endOfDay, HOUR, instantOn, shiftDay, toIso } from '../time';

test("days are the organisation's, whatever the machine's zone", () => {
  expect(dayOf(Date.parse('2027-01-31T16:30:00Z'), 'Asia/Shanghai')).toBe('2027-02-01');
  expect(toIso(instantOn('2027-02-01', 'Asia/Shanghai', '00:30'))).toBe('2027-01-31T16:30:00.000Z');
  expect([shiftDay('2028-02-28', 1), shiftDay('2027-01-01', -1)]).toEqual([
    '2028-02-29',
    '2026-12-31',
  ]);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s lasts %d hours in Berlin', (day, hours) => {
  expect(endOfDay(day, 'Europe/Berlin') - instantOn(day, 'Europe/Berlin')).toBe(hours * HOUR);
});
