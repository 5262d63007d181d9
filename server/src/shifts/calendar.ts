import { dayOf, shiftDay } from '@safety/domain/common/time';
import type { CalendarView } from '@safety/domain/shifts/api';
import { missingYears } from '@safety/domain/shifts/calendar';
import { holidaysUnknown } from '@safety/domain/shifts/refusals';
import type { Calendar, CalendarEntry, DayKind } from '@safety/domain/shifts/roster';
import chineseDays from 'chinese-days/dist/chinese-days.json' with { type: 'json' };

import { changesBetween } from '../audit/changes';
import { withVersion } from '../platform/content-version';
import type { Outcome } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { rosterWrites } from './roster';

export function calendarView({ directory, now }: Caller, calendar: Calendar): CalendarView {
  const today = dayOf(now, directory.organisation.timeZone);
  return { ...withVersion(calendar), missingYears: missingYears(calendar, today) };
}

/** The library lists single days, each as `English name,Chinese name,days`. Neighbours are joined. */
function entriesOf(kind: DayKind, days: Record<string, string>, year: number): CalendarEntry[] {
  const entries: CalendarEntry[] = [];
  for (const day of Object.keys(days).sort()) {
    if (!day.startsWith(`${year}-`)) continue;
    const name = days[day]?.split(',')[1] ?? '';
    const last = entries.at(-1);
    if (last?.name === name && shiftDay(last.to, 1) === day) last.to = day;
    else entries.push({ kind, name, from: day, to: day });
  }
  return entries;
}

/** Adds only what the calendar lacks, so that it can be asked twice. */
export function withPublicHolidays(calendar: Calendar, year: number): Calendar {
  const holidays = entriesOf('holiday', chineseDays.holidays, year);
  if (holidays.length === 0) throw holidaysUnknown(year);
  const isNew = ({ kind, from, to }: CalendarEntry): boolean =>
    !calendar.entries.some((known) => known.kind === kind && known.from <= from && to <= known.to);
  const added = [...holidays, ...entriesOf('workday', chineseDays.workdays, year)].filter(isNew);
  return { ...calendar, entries: [...calendar.entries, ...added] };
}

/** The entries of one calendar that the other lacks. */
function describe({ restWeekdays, entries }: Calendar, other: Calendar): Record<string, unknown> {
  const inWords = ({ name, from, to }: CalendarEntry): string =>
    `${from === to ? from : `${from}–${to}`} ${name}`.trim();
  const only = (kind: DayKind): string[] => {
    const ofKind = (list: CalendarEntry[]): string[] =>
      list.filter((entry) => entry.kind === kind).map(inWords);
    const shared = new Set(ofKind(other.entries));
    return ofKind(entries).filter((entry) => !shared.has(entry));
  };
  return {
    restWeekdays,
    holidays: only('holiday'),
    workdays: only('workday'),
    shutdowns: only('shutdown'),
  };
}

export function saveCalendar(caller: Caller, edited: Calendar): Outcome<CalendarView> {
  const { organisation, roster } = caller.directory;
  const was = roster.calendar;
  const calendar = {
    restWeekdays: [...new Set(edited.restWeekdays)].sort(),
    entries: edited.entries.toSorted((a, b) => a.from.localeCompare(b.from)),
  };
  const detail = changesBetween(describe(was, calendar), describe(calendar, was));
  if (!detail) return { writes: [], answer: calendarView(caller, was) };
  const about = { author: caller, entityId: organisation.id, subject: organisation.name };
  return {
    writes: [
      ...rosterWrites(caller, { calendar }),
      emit('roster.set_calendar', { ...about, detail }),
    ],
    answer: calendarView(caller, calendar),
  };
}
