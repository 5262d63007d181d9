import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DAY, dayOf, formatInZone, HOUR, instantOn, shiftDay } from '../../common/time';
import { EMPTY_ROSTER } from '../../shifts/roster';
import { openingPeriod, periodsBegun } from '../schedule';
import { type Schedule, SCHEDULE_DEFAULTS } from '../schedule-fields';

const SHANGHAI = 'Asia/Shanghai';
const inZone = (timeZone) => ({ timeZone, roster: EMPTY_ROSTER });
const every = (recurrence, more = {}): Schedule => ({ ...SCHEDULE_DEFAULTS, recurrence, ...more });
const dueTimes = (schedule, from, until, zone = SHANGHAI) =>
  periodsBegun(schedule, from, Date.parse(until), inZone(zone)).periods.map(({ dueAt }) =>
    formatInZone(dueAt, zone),
  );

describe('periods', () => {
  test.each([
    ['daily', '2027-03-10', '2027-03-10 23:59'],
    ['weekly', '2027-03-08', '2027-03-14 23:59'],
    ['monthly', '2027-03-01', '2027-03-31 23:59'],
  ])('a %s round begins on %s and is due at its end by default', (recurrence, start, due) => {
    const now = '2027-03-10T01:00Z';
    expect(openingPeriod(every(recurrence), [], Date.parse(now), inZone(SHANGHAI))).toBe(start);
    expect(dueTimes(every(recurrence), start, now)).toEqual([due]);
  });

  test.each([
    [2027, 28],
    [2028, 29],
  ])('in %i the 31st falls on %i February, then on 31 March', (year, february) => {
    const schedule = every('monthly', { dueTime: '17:00' });
    expect(dueTimes(schedule, `${year}-01-01`, `${year}-04-02`)).toEqual(
      ['01-31', `02-${february}`, '03-31', '04-30'].map((day) => `${year}-${day} 17:00`),
    );
  });

  test("a period begins at midnight in the organisation's zone, and not before", () => {
    expect(dueTimes(every('monthly'), '2027-04-01', '2027-03-31T15:59:59.999Z')).toEqual([]);
    expect(dueTimes(every('monthly'), '2027-04-01', '2027-03-31T16:00Z')).toHaveLength(1);
  });

  test('daylight saving keeps the time on the wall, and a skipped hour is due just after', () => {
    const zone = 'America/New_York';
    const at = (dueTime) =>
      dueTimes(every('daily', { dueTime }), '2027-03-13', '2027-03-15T12:00Z', zone).map((due) =>
        due.slice(11),
      );
    expect(at('09:00')).toEqual(['09:00', '09:00', '09:00']);
    expect(at('02:30')).toEqual(['02:30', '03:30', '02:30']);
  });
});

describe('saving on Wednesday 10 March at 09:00', () => {
  const opens = (schedule, ...issued) =>
    openingPeriod(
      schedule,
      issued.map(([recurrence, start, end]) => ({
        recurrence,
        periodStart: `2027-03-${start}`,
        periodEnd: `2027-03-${end}`,
      })),
      Date.parse('2027-03-10T01:00Z'),
      inZone(SHANGHAI),
    ).slice(5);

  test('skips a period whose due time has passed', () => {
    expect(opens(every('daily', { dueTime: '09:00' }))).toBe('03-11');
    expect(opens(every('daily', { dueTime: '09:01' }))).toBe('03-10');
    expect(opens(every('weekly', { dueWeekday: 2 }))).toBe('03-15');
    expect(opens(every('monthly', { dueDayOfMonth: 9 }))).toBe('04-01');
  });

  test('a new recurrence takes over tomorrow', () => {
    expect(opens(every('weekly'), ['daily', '10', '10'])).toBe('03-11');
    expect(opens(every('daily'), ['monthly', '01', '31'])).toBe('03-11');
    expect(opens(every('weekly', { dueWeekday: 3 }), ['daily', '10', '10'])).toBe('03-15');
  });

  test('changing there and back does not issue the week again', () => {
    expect(opens(every('weekly'), ['weekly', '08', '14'], ['daily', '10', '10'])).toBe('03-15');
  });
});

describe('under random schedules, zones, edits, pauses and downtime', () => {
  const SEEDED = { seed: 20270310, numRuns: 100 };
  const zone = fc.constantFrom(
    SHANGHAI,
    'UTC',
    'America/New_York',
    // Its clocks change at midnight, Lord Howe's by half an hour, and Kiritimati is at UTC+14.
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  const schedule = fc
    .record({
      recurrence: fc.constantFrom(
        'daily',
        'weekly',
        'monthly',
        'quarterly',
        'half_yearly',
        'yearly',
      ),
      dueTime: fc.constantFrom('00:00', '00:30', '02:30', '12:00', '23:59'),
      dueWeekday: fc.integer({ min: 1, max: 7 }),
      dueDayOfMonth: fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 })),
      dueMonth: fc.integer({ min: 1, max: 12 }),
    })
    .map((fields) => ({ ...SCHEDULE_DEFAULTS, ...fields }));
  const start = fc
    .noBias(fc.integer({ min: 0, max: 3 * 365 * 24 }))
    .map((hours) => Date.parse('2027-01-01') + hours * HOUR);
  const wait = fc.oneof(fc.nat(30), fc.nat(24 * 20)).map((hours) => hours * HOUR);

  test('one schedule tiles the calendar, however the sweeps fall', () => {
    const waits = fc.array(wait, { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(schedule, zone, start, waits, (rule, timeZone, saved, gaps) => {
        const first = openingPeriod(rule, [], saved, inZone(timeZone));
        let [now, next] = [saved, first];
        const issued = gaps.flatMap((gap) => {
          now += gap;
          const { periods, nextPeriod } = periodsBegun(rule, next, now, inZone(timeZone));
          next = nextPeriod;
          for (const { periodStart } of periods) {
            expect(instantOn(periodStart, timeZone)).toBeLessThanOrEqual(now);
          }
          return periods;
        });
        expect(issued).toEqual(periodsBegun(rule, first, now, inZone(timeZone)).periods);
        expect(next > dayOf(now, timeZone)).toBe(true);
        issued.forEach(({ periodStart, periodEnd, dueAt }, index) => {
          expect(issued[index + 1]?.periodStart ?? next).toBe(shiftDay(periodEnd, 1));
          expect(dueAt).toBeGreaterThan(saved);
          const dueDay = dayOf(dueAt, timeZone);
          expect(periodStart <= dueDay && dueDay <= periodEnd).toBe(true);
          const [begins, due] = [new Date(periodStart), new Date(dueDay)];
          if (rule.recurrence === 'weekly') {
            expect([begins.getUTCDay(), due.getUTCDay()]).toEqual([1, rule.dueWeekday % 7]);
          }
          if (rule.recurrence === 'monthly') {
            const last = Number(periodEnd.slice(8));
            expect([begins.getUTCDate(), due.getUTCDate()]).toEqual([
              1,
              Math.min(rule.dueDayOfMonth, last),
            ]);
          }
        });
      }),
      SEEDED,
    );
  });

  test('no save doubles a period, revives a paused one, or leaves a due one out', () => {
    const saves = fc.array(fc.tuple(fc.option(schedule, { freq: 4 }), wait), { maxLength: 8 });
    fc.assert(
      fc.property(zone, start, saves, (timeZone, saved, steps) => {
        const issued = [];
        let now = saved;
        for (const [rule, gap] of steps) {
          const savedAt = now;
          now += gap;
          if (!rule) continue;
          const first = openingPeriod(rule, issued, savedAt, inZone(timeZone));
          for (const period of periodsBegun(rule, first, now, inZone(timeZone)).periods) {
            expect(period.dueAt).toBeGreaterThan(savedAt);
            expect(period.periodStart > (issued.at(-1)?.periodStart ?? '')).toBe(true);
            const same = issued.findLast(({ recurrence }) => recurrence === rule.recurrence);
            expect(period.periodStart > (same?.periodEnd ?? '')).toBe(true);
            issued.push({ ...period, recurrence: rule.recurrence });
          }
          // Each period of this schedule that falls due on a later day has a round.
          const fresh = openingPeriod(rule, [], savedAt, inZone(timeZone));
          for (const { periodEnd, dueAt } of periodsBegun(rule, fresh, now, inZone(timeZone))
            .periods) {
            if (dueAt < savedAt + DAY + HOUR || dueAt > now) continue;
            const { recurrence } = rule;
            expect(issued).toContainEqual(expect.objectContaining({ recurrence, periodEnd }));
          }
        }
      }),
      SEEDED,
    );
  });
});
