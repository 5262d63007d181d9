import { dayOf } from '../common/time';
import { stateAt, TASK_STATES } from './model';
import { roundOf } from './round';
import { periodsBegun } from './schedule';
import type { Agenda, Task } from './views';

/**
 * Only a template's newest overdue round is offered, since one inspection cannot complete several.
 */
function isSuperseded(task: Task, all: readonly Task[]): boolean {
  return all.some(
    ({ templateId, periodStart, state, late }) =>
      templateId === task.templateId &&
      periodStart > task.periodStart &&
      (state === 'overdue' || late),
  );
}

/** Every round that an agenda implies by `now`, however long ago it was fetched. */
export function roundsAt(agenda: Agenda, now: number, timeZone: string): Task[] {
  const begun = agenda.templates.flatMap((template) =>
    template.nextPeriod
      ? periodsBegun(template, template.nextPeriod, now, timeZone).periods.map((period) =>
          roundOf(template, period),
        )
      : [],
  );
  // The server's rounds come last, so they replace those worked out here.
  const byId = new Map([...begun, ...agenda.items].map((task) => [task.id, task]));
  return [...byId.values()].map((task) => ({
    ...task,
    state: stateAt({ done: task.state === 'done', overdueAt: Date.parse(task.overdueAt) }, now),
  }));
}

/** The task list: what is overdue, what is due, and what was done for the current period or today. */
export function offeredAt(rounds: readonly Task[], now: number, timeZone: string): Task[] {
  const today = dayOf(now, timeZone);
  const rank = ({ state }: Task): number => (state === 'overdue' ? -1 : TASK_STATES.indexOf(state));
  return rounds
    .filter((task) =>
      task.completedAt
        ? task.periodEnd >= today || dayOf(Date.parse(task.completedAt), timeZone) === today
        : task.state === 'pending' || !isSuperseded(task, rounds),
    )
    .sort(
      (a, b) =>
        rank(a) - rank(b) || Date.parse(a.dueAt) - Date.parse(b.dueAt) || (a.id < b.id ? -1 : 1),
    );
}
