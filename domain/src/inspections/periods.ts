import {
  type Day,
  dayOf,
  formatInZone,
  instantOn,
  MINUTE,
  shiftDay,
  toIso,
  weekdayOf,
} from '../common/time';
import { isWorkingDay } from '../shifts/calendar';
import type { Timetable } from '../shifts/roster';
import { dutiesAt, shiftOn, spanOfShift } from '../shifts/rota';
import { MONTHS_IN, type Recurrence, type Schedule, WITHIN_A_DAY } from './schedule-fields';

/** Where a period begins on the wall clock: `2027-01-06`, or `2027-01-06T0800`. They sort as text. */
export type PeriodKey = string;

/** The stretch of time that one round stands for. */
export interface Period {
  key: PeriodKey;
  periodStart: Day;
  periodEnd: Day;
  opensAt: number;
  dueAt: number;
  /** It gets no round: it is not a working day, or its crew is off. */
  skipped: boolean;
}

export function keyAt(at: number, timeZone: string): PeriodKey {
  return formatInZone(at, timeZone, "yyyy-MM-dd'T'HHmm");
}

/** `2027-01-06`, or `2027-01-06 08:00`. */
export function describeKey(key: PeriodKey): string {
  return key.replace(/T(\d\d)/, ' $1:');
}

/**
 * The instant whose crew answers for a round. Within a day it is the middle of the round's hours,
 * which an overlap at the change of shift does not reach.
 */
export function answerableAt(recurrence: Recurrence, opensAt: number, dueAt: number): number {
  return WITHIN_A_DAY.includes(recurrence) ? (opensAt + dueAt) / 2 : dueAt - 1;
}

function openingOf({ windowMinutes }: Schedule, beginsAt: number, dueAt: number): number {
  return windowMinutes === null ? beginsAt : Math.max(beginsAt, dueAt - windowMinutes * MINUTE);
}

/** The crew whose days off get no round. */
function rotaCrewId({ assignTo, crewId }: Schedule, { roster }: Timetable): string | undefined {
  if (assignTo !== 'crew') return undefined;
  return roster.crews.find(({ id, pattern }) => id === crewId && pattern.length > 0)?.id;
}

function daysBetween(first: Day, last: Day): Day[] {
  const days = [];
  for (let day = first; day <= last; day = shiftDay(day, 1)) days.push(day);
  return days;
}

/** The day, week or months that hold `day`. Nothing is counted on from an earlier one, so none drifts. */
export function calendarPeriod(schedule: Schedule, day: Day): { first: Day; last: Day; due: Day } {
  const { recurrence, startDate, dueDate } = schedule;
  if (recurrence === 'once' && dueDate)
    return { first: startDate ?? day, last: dueDate, due: dueDate };
  if (recurrence === 'weekly') {
    const nth = (weekday: number): Day => shiftDay(day, weekday - weekdayOf(day));
    return { first: nth(1), last: nth(7), due: nth(schedule.dueWeekday) };
  }
  const months = MONTHS_IN[recurrence];
  if (!months) return { first: day, last: day, due: day };
  const date = new Date(day);
  const monthsBefore = date.getUTCMonth() - (date.getUTCMonth() % months);
  const nth = (month: number, dayOfMonth: number): Day => {
    const index = monthsBefore + Math.min(month, months) - 1;
    const year = date.getUTCFullYear();
    const at = Math.min(Date.UTC(year, index, dayOfMonth), Date.UTC(year, index + 1, 0));
    return toIso(at).slice(0, 10);
  };
  return {
    first: nth(1, 1),
    last: nth(months, 31),
    due: nth(schedule.dueMonth, schedule.dueDayOfMonth),
  };
}

/** The nearest day to `due` on which it can be walked, earlier for choice. Undefined if none can. */
function dueDayAmong(
  schedule: Schedule,
  days: Day[],
  due: Day,
  timetable: Timetable,
): Day | undefined {
  const { recurrence, weekdays, workingDaysOnly } = schedule;
  if (recurrence === 'once') return due;
  const { roster } = timetable;
  const crewId = rotaCrewId(schedule, timetable);
  const suits = (day: Day): boolean =>
    (recurrence !== 'weekdays' || weekdays.includes(weekdayOf(day))) &&
    (!workingDaysOnly || isWorkingDay(roster.calendar, day)) &&
    (!crewId || shiftOn(roster, crewId, day) !== undefined);
  return days.findLast((day) => day <= due && suits(day)) ?? days.find(suits);
}

/** The first can start in mid-week or mid-month, after a change of recurrence. */
function* periodsOfDays(schedule: Schedule, from: Day, timetable: Timetable): Generator<Period> {
  const { timeZone } = timetable;
  for (let day = from; ;) {
    const { first, last, due } = calendarPeriod(schedule, day);
    if (last < day) return;
    const periodStart = first > day ? first : day;
    day = shiftDay(last, 1);
    if (due < periodStart) continue;
    const dueDay = dueDayAmong(schedule, daysBetween(periodStart, last), due, timetable);
    const dueAt = instantOn(dueDay ?? due, timeZone, schedule.dueTime);
    const opensAt = openingOf(schedule, instantOn(periodStart, timeZone), dueAt);
    yield { key: periodStart, periodStart, periodEnd: last, opensAt, dueAt, skipped: !dueDay };
  }
}

const MINUTES_A_DAY = 24 * 60;
const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = (minutes: number): string => toIso(minutes * MINUTE).slice(11, 16);

/** A working day's hours, in order. Those of a night run on into the next calendar day. */
function hoursOf(
  schedule: Schedule,
  { roster }: Timetable,
): { from: string; to: string; daysLater: number }[] {
  const { recurrence, shiftIds, everyHours } = schedule;
  if (recurrence === 'shift') {
    const shifts = roster.shifts.filter(({ id }) => shiftIds.length === 0 || shiftIds.includes(id));
    // Shifts that begin together share a round.
    return shifts
      .filter((shift) => shifts.find(({ from }) => from === shift.from) === shift)
      .map(({ from, to }) => ({ from, to, daysLater: 0 }))
      .sort((a, b) => minutesOf(a.from) - minutesOf(b.from));
  }
  const [start, until] = [minutesOf(schedule.fromTime), minutesOf(schedule.untilTime)];
  const end = until > start ? until : until + MINUTES_A_DAY;
  const hours = [];
  for (let at = start; at < end; at += everyHours * 60) {
    const to = timeOf(Math.min(at + everyHours * 60, end));
    hours.push({ from: timeOf(at), to, daysLater: Math.floor(at / MINUTES_A_DAY) });
  }
  return hours;
}

function* periodsOfHours(
  schedule: Schedule,
  from: PeriodKey,
  timetable: Timetable,
): Generator<Period> {
  const { timeZone, roster } = timetable;
  const hours = hoursOf(schedule, timetable);
  const crewId = rotaCrewId(schedule, timetable);
  if (hours.length === 0) return;
  for (let day = shiftDay(from.slice(0, 10), -1); ; day = shiftDay(day, 1)) {
    const isRestDay = schedule.workingDaysOnly && !isWorkingDay(roster.calendar, day);
    for (const each of hours) {
      const periodStart = shiftDay(day, each.daysLater);
      const key = `${periodStart}T${each.from.replace(':', '')}`;
      if (key < from) continue;
      const { from: beginsAt, to: dueAt } = spanOfShift(each, periodStart, timeZone);
      const opensAt = openingOf(schedule, beginsAt, dueAt);
      const middle = answerableAt(schedule.recurrence, opensAt, dueAt);
      const isCrewOff = !!crewId && dutiesAt(timetable, [crewId], middle).length === 0;
      // Daylight saving can skip the whole of an hour's round.
      const skipped = isRestDay || isCrewOff || dueAt <= beginsAt;
      yield { key, periodStart, periodEnd: dayOf(dueAt - 1, timeZone), opensAt, dueAt, skipped };
    }
  }
}

/** Every period from that key on, in order. Only a single round's schedule comes to an end. */
export function periodsFrom(
  schedule: Schedule,
  from: PeriodKey,
  timetable: Timetable,
): Generator<Period> {
  return WITHIN_A_DAY.includes(schedule.recurrence)
    ? periodsOfHours(schedule, from, timetable)
    : periodsOfDays(schedule, from.slice(0, 10), timetable);
}
