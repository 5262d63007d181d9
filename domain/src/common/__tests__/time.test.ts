import { expect, onTestFinished, test, vi } from 'vitest';

import { dayOf, endOfDay, formatInZone, HOUR, instantOn, shiftDay, toIso } from '../time';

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

test.each([
  ['skipped', '2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['repeated', '2027-10-31', '2027-10-31T00:30:00.000Z'],
])('a time that is %s in Berlin still has one instant', (_, day, instant) => {
  expect(toIso(instantOn(day, 'Europe/Berlin', '02:30'))).toBe(instant);
});

test("zones work on an engine that cannot name an offset, as the phone's cannot", () => {
  const { DateTimeFormat } = Intl;
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZoneName) throw new RangeError('Invalid timeZoneName');
    return new DateTimeFormat(locale, options);
  });
  onTestFinished(() => spy.mockRestore());
  const at = Date.parse('2027-01-05T18:20:09.900Z');
  expect(formatInZone(at, 'Asia/Kathmandu', 'yyyy-MM-dd HH:mm:ss')).toBe('2027-01-06 00:05:09');
  expect(formatInZone(at, 'America/St_Johns', 'MM-dd HH:mm')).toBe('01-05 14:50');
  expect(toIso(instantOn('2027-01-06', 'Asia/Kathmandu'))).toBe('2027-01-05T18:15:00.000Z');
});

test('a pattern can show the offset, and one that is not understood is refused', () => {
  const at = Date.parse('2027-01-05T18:20:09.900Z');
  const zones = ['Asia/Shanghai', 'America/St_Johns', 'UTC'];
  expect(zones.map((zone) => formatInZone(at, zone, "HH:mm 'UTC'xxx"))).toEqual([
    '02:20 UTC+08:00',
    '14:50 UTC-03:30',
    '18:20 UTC+00:00',
  ]);
  expect(() => formatInZone(at, 'UTC', 'EEEE')).toThrow('cannot hold EEEE');
});
