import { DAY, type Day, dayOf, shiftDay } from '../common/time';
import type { Timetable } from '../shifts/roster';
import { calendarPeriod, keyAt, type Period, type PeriodKey, periodsFrom } from './periods';
import { type Recurrence, type Schedule, WITHIN_A_DAY } from './schedule-fields';

export function firstPeriod(
  schedule: Schedule,
  from: PeriodKey,
  timetable: Timetable,
  wanted: (period: Period) => boolean = () => true,
): Period | undefined {
  for (const period of periodsFrom(schedule, from, timetable)) if (wanted(period)) return period;
  return undefined;
}

/**
 * The periods from `from` on that have begun by `now` and get a round, and where to go on from.
 * That may be a holiday, since the calendar can change before it comes. It is null at the end.
 */
export function periodsBegun(
  schedule: Schedule,
  from: PeriodKey,
  now: number,
  timetable: Timetable,
  most = Infinity,
): { periods: Period[]; nextPeriod: PeriodKey | null } {
  const current = keyAt(now, timetable.timeZone);
  const periods: Period[] = [];
  for (const period of periodsFrom(schedule, from, timetable)) {
    if (period.key > current || periods.length >= most) return { periods, nextPeriod: period.key };
    if (!period.skipped) periods.push(period);
  }
  return { periods, nextPeriod: null };
}

/** The next period that will get a round, looking a year ahead. */
export function nextRound(
  schedule: Schedule,
  from: PeriodKey,
  timetable: Timetable,
): Period | undefined {
  const horizon = shiftDay(from.slice(0, 10), 366);
  const next = firstPeriod(
    schedule,
    from,
    timetable,
    ({ skipped, key }) => !skipped || key > horizon,
  );
  return next?.skipped ? undefined : next;
}

/** The period of that key, if a schedule that opened at `first` has one, whatever the calendar says. */
export function periodOfKey(
  schedule: Schedule,
  first: PeriodKey,
  key: PeriodKey,
  timetable: Timetable,
): Period | undefined {
  if (key < first) return undefined;
  const isWhole = WITHIN_A_DAY.includes(schedule.recurrence) || key === first;
  const from = isWhole ? key : calendarPeriod(schedule, key.slice(0, 10)).first;
  const period = firstPeriod(schedule, schedule.recurrence === 'once' ? first : from, timetable);
  return period?.key === key ? period : undefined;
}

export interface IssuedPeriod {
  recurrence: Recurrence;
  key: PeriodKey;
  periodStart: Day;
  periodEnd: Day;
  dueAt: number;
}

/** A new recurrence takes over from the old one tomorrow. */
function openingDay(schedule: Schedule, issued: readonly IssuedPeriod[], today: Day): Day {
  const latest = issued.at(-1);
  const served = issued.find(
    ({ recurrence, periodEnd }) => recurrence === schedule.recurrence && periodEnd >= today,
  );
  let from = calendarPeriod(schedule, today).first;
  if (served) from = shiftDay(served.periodEnd, 1);
  else if (latest && latest.periodEnd >= from) {
    from = shiftDay(latest.periodEnd < today ? latest.periodEnd : today, 1);
  }
  // After a move to a zone further west, the latest round can have begun "tomorrow".
  return latest && from <= latest.periodStart ? shiftDay(latest.periodStart, 1) : from;
}

/**
 * Where a schedule that is saved now begins: with the current period, unless that has its round
 * already or its due time has passed. `issued` is oldest first, and needs to hold only the latest
 * round and those whose period has not ended.
 */
export function openingPeriod(
  schedule: Schedule,
  issued: readonly IssuedPeriod[],
  now: number,
  timetable: Timetable,
): PeriodKey | null {
  const { timeZone } = timetable;
  const isAhead = ({ dueAt }: Period): boolean => dueAt > now;
  if (!WITHIN_A_DAY.includes(schedule.recurrence)) {
    const from = openingDay(schedule, issued, dayOf(now, timeZone));
    return firstPeriod(schedule, from, timetable, isAhead)?.key ?? null;
  }
  const served = issued.findLast(({ recurrence }) => WITHIN_A_DAY.includes(recurrence));
  // Shifts may overlap, so a later one is wanted even if it begins before the served one is due.
  const isNew = ({ key, dueAt }: Period): boolean =>
    !served || (key > served.key && dueAt > served.dueAt);
  const yesterday = dayOf(now - DAY, timeZone);
  return (
    firstPeriod(schedule, yesterday, timetable, (each) => isAhead(each) && isNew(each))?.key ?? null
  );
}
