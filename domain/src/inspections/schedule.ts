import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { type Day, dayOf, instantOn, shiftDay } from '../common/time';

export const RECURRENCES = ['daily', 'weekly', 'monthly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export interface Schedule {
  recurrence: Recurrence;
  /** `HH:mm` in the organisation's zone. */
  dueTime: string;
  /** For weekly rounds: 1 is Monday and 7 is Sunday. */
  dueWeekday: number;
  /** For monthly rounds. A month that is too short for it uses its last day. */
  dueDayOfMonth: number;
}

/** The period's last minute, so that a round is always due inside its own period. */
export const PERIOD_END = { dueTime: '23:59', dueWeekday: 7, dueDayOfMonth: 31 };

/** The days that one round stands for, both included. */
export interface Period {
  periodStart: Day;
  periodEnd: Day;
}

/** The day, week or month that holds `day`. Nothing is counted on from an earlier one, so none drifts. */
function calendarPeriod(schedule: Schedule, day: Day): Period & { dueDay: Day } {
  if (schedule.recurrence === 'daily') return { periodStart: day, periodEnd: day, dueDay: day };
  const date = parseISO(day);
  const [position, length, due] =
    schedule.recurrence === 'weekly'
      ? [getISODay(date), 7, schedule.dueWeekday]
      : [date.getDate(), getDaysInMonth(date), schedule.dueDayOfMonth];
  const nth = (place: number): Day => shiftDay(day, Math.min(place, length) - position);
  return { periodStart: nth(1), periodEnd: nth(length), dueDay: nth(due) };
}

export interface DuePeriod extends Period {
  dueAt: number;
}

/**
 * The first period from `from` on. It starts in mid-week or mid-month after a change of
 * recurrence, unless its due day is already behind it.
 */
export function periodFrom(schedule: Schedule, from: Day, timeZone: string): DuePeriod {
  const { periodEnd, dueDay } = calendarPeriod(schedule, from);
  if (dueDay < from) return periodFrom(schedule, shiftDay(periodEnd, 1), timeZone);
  return { periodStart: from, periodEnd, dueAt: instantOn(dueDay, timeZone, schedule.dueTime) };
}

/** The periods from `nextPeriod` on that have begun by `now`, and where to go on from after them. */
export function periodsBegun(
  schedule: Schedule,
  nextPeriod: Day,
  now: number,
  timeZone: string,
  most = Infinity,
): { periods: DuePeriod[]; nextPeriod: Day } {
  const today = dayOf(now, timeZone);
  const periods: DuePeriod[] = [];
  let next = periodFrom(schedule, nextPeriod, timeZone);
  while (next.periodStart <= today && periods.length < most) {
    periods.push(next);
    next = periodFrom(schedule, shiftDay(next.periodEnd, 1), timeZone);
  }
  return { periods, nextPeriod: next.periodStart };
}

/** Whether a schedule that opened on `first` has a period that starts on `day`. */
export function beginsOn(schedule: Schedule, first: Day, day: Day): boolean {
  return day === first || (day > first && calendarPeriod(schedule, day).periodStart === day);
}

export interface IssuedPeriod extends Period {
  recurrence: Recurrence;
}

/**
 * Where a schedule that is saved now begins: with the current period, unless that has its round
 * already or its due time has passed. A new recurrence takes over from the old one tomorrow.
 * `issued` is oldest first, and needs to reach back only to the start of the current month or week.
 */
export function openingPeriod(
  schedule: Schedule,
  issued: readonly IssuedPeriod[],
  now: number,
  timeZone: string,
): Day {
  const today = dayOf(now, timeZone);
  const current = calendarPeriod(schedule, today);
  const latest = issued.at(-1);
  const served = issued.find(
    ({ recurrence, periodEnd }) => recurrence === schedule.recurrence && periodEnd >= today,
  );
  let from = current.periodStart;
  if (served) from = shiftDay(served.periodEnd, 1);
  else if (latest && latest.periodEnd >= from) {
    from = shiftDay(latest.periodEnd < today ? latest.periodEnd : today, 1);
  }
  // After a move to a zone further west, the latest round can have begun "tomorrow".
  if (latest && from <= latest.periodStart) from = shiftDay(latest.periodStart, 1);
  const first = periodFrom(schedule, from, timeZone);
  if (first.dueAt > now) return first.periodStart;
  return periodFrom(schedule, shiftDay(first.periodEnd, 1), timeZone).periodStart;
}
