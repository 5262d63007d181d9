import { type Day, weekdayOf } from '../common/time';
import type { Calendar, DayKind } from './roster';

/** A shutdown outranks a make-up working day, which outranks a holiday. */
export function isWorkingDay({ entries, restWeekdays }: Calendar, day: Day): boolean {
  const is = (kind: DayKind): boolean =>
    entries.some((entry) => entry.kind === kind && entry.from <= day && day <= entry.to);
  if (is('shutdown')) return false;
  return is('workday') || !(is('holiday') || restWeekdays.includes(weekdayOf(day)));
}

/** The New Year holiday can spill into January from the year before, so its first days do not count. */
export function hasHolidaysFor({ entries }: Calendar, year: number): boolean {
  return entries.some(
    ({ kind, from, to }) => kind === 'holiday' && to >= `${year}-01-04` && from <= `${year}-12-29`,
  );
}

/** This year, and from December the next, if the calendar lacks their holidays. */
export function missingYears(calendar: Calendar, today: Day): number[] {
  const year = Number(today.slice(0, 4));
  const needed = today >= `${year}-12-01` ? [year, year + 1] : [year];
  return needed.filter((each) => !hasHolidaysFor(calendar, each));
}
