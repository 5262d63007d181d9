import { type Day, dayOf } from '../common/time';
import { WITHIN_A_DAY } from './schedule-fields';
import type { Task } from './views';

/** A round's column on a month's sheet. One of several days stands where it was walked, or due if sooner. */
export function sheetDay(task: Task, timeZone: string): Day {
  if (WITHIN_A_DAY.includes(task.recurrence)) return task.periodStart;
  const dueAt = Date.parse(task.dueAt);
  const day = dayOf(Math.min(Date.parse(task.completedAt ?? task.dueAt), dueAt), timeZone);
  // A phone's clock can put a run a few minutes before its period.
  return day < task.periodStart ? task.periodStart : day;
}
