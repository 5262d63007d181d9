import { DAY, dayOf, HOUR } from '../common/time';
import type { Timetable } from '../shifts/roster';
import { isListedFor } from './holders';
import { isOutstanding, stateAt, TASK_STATES } from './model';
import { roundOf } from './round';
import { periodsBegun } from './schedule';
import { WITHIN_A_DAY } from './schedule-fields';
import type { Agenda, Task, TaskTemplate } from './views';

/** How long a finished hourly or shift round stays listed: to the end of the longest shift. */
export const SHIFT_LENGTH = 12 * HOUR;

/**
 * Of a template's overdue rounds only the newest is offered: one walk cannot stand for several.
 * An hourly or shift round gives way once the next one's time is up, missed or not.
 */
function isSuperseded(task: Task, all: readonly Task[], now: number): boolean {
  const isBrief = WITHIN_A_DAY.includes(task.recurrence);
  return all.some(
    ({ templateId, overdueAt, state, late }) =>
      templateId === task.templateId &&
      overdueAt > task.overdueAt &&
      (isBrief ? Date.parse(overdueAt) <= now : state === 'overdue' || late),
  );
}

function roundsBegun(template: TaskTemplate, now: number, timetable: Timetable): Task[] {
  const { nextPeriod, recurrence, graceHours } = template;
  if (!nextPeriod) return [];
  // Weeks offline would otherwise mean hundreds of hourly rounds, all long superseded.
  const recent = dayOf(now - graceHours * HOUR - 2 * DAY, timetable.timeZone);
  const from = WITHIN_A_DAY.includes(recurrence) && recent > nextPeriod ? recent : nextPeriod;
  const { periods } = periodsBegun(template, from, now, timetable);
  return periods.map((period) => roundOf(template, period, timetable));
}

/** Every round that an agenda implies by `now`, however long ago it was fetched. */
export function roundsAt(agenda: Agenda, now: number, timetable: Timetable): Task[] {
  const begun = agenda.templates.flatMap((template) => roundsBegun(template, now, timetable));
  // What the server said comes last, so it wins.
  const all = [...begun, ...agenda.crewRounds, ...agenda.items];
  return [...new Map(all.map((task) => [task.id, task])).values()].map((task) =>
    isOutstanding(task) ? { ...task, state: stateAt(Date.parse(task.overdueAt), now) } : task,
  );
}

function isJustDone(
  { completedAt, recurrence, periodEnd }: Task,
  now: number,
  timeZone: string,
): boolean {
  if (!completedAt) return false;
  if (WITHIN_A_DAY.includes(recurrence)) return Date.parse(completedAt) > now - SHIFT_LENGTH;
  const today = dayOf(now, timeZone);
  return periodEnd >= today || dayOf(Date.parse(completedAt), timeZone) === today;
}

/** A person's task list: what is overdue, what is due, and what was done for the current period. */
export function offeredAt(
  rounds: readonly Task[],
  userId: string,
  now: number,
  timetable: Timetable,
): Task[] {
  const rank = ({ state }: Task): number => (state === 'overdue' ? -1 : TASK_STATES.indexOf(state));
  const isCurrent = (task: Task): boolean =>
    task.state === 'overdue'
      ? !isSuperseded(task, rounds, now)
      : task.state === 'pending' || isJustDone(task, now, timetable.timeZone);
  return rounds
    .filter(isCurrent)
    .filter((task) => task.run?.byId === userId || isListedFor(userId, task, now, timetable))
    .sort(
      (a, b) =>
        rank(a) - rank(b) || Date.parse(a.dueAt) - Date.parse(b.dueAt) || (a.id < b.id ? -1 : 1),
    );
}
