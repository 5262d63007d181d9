import { dayOf, formatInZone } from '@safety/domain/common/time';
import { periodsBegun } from '@safety/domain/inspections/schedule';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import { insert, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { drainRows, eachRow, oncePerKey } from '../platform/jobs/each-row';
import { isSuperseded } from './queries';
import {
  aboutTask,
  missedBy,
  newTaskRow,
  type TaskRow,
  type TemplateRow,
  templateView,
} from './views';

const PERIODS_PER_BATCH = 31;

/** The rounds that have begun since a template last issued one, and its `nextPeriod` after them. */
export function roundsOwed(
  directory: Directory,
  row: TemplateRow,
  now: number,
  most?: number,
): { rounds: TaskRow[]; nextPeriod: string | null } {
  if (!row.nextPeriod) return { rounds: [], nextPeriod: null };
  const template = templateView(directory, row);
  const { timeZone } = directory.organisation;
  const { periods, nextPeriod } = periodsBegun(template, row.nextPeriod, now, timeZone, most);
  return { rounds: periods.map((period) => newTaskRow(row.orgId, template, period)), nextPeriod };
}

/** Loses its race to an edit or to another sweep, which is what issues each round exactly once. */
export function advanceTemplate(was: TemplateRow, set: Partial<TemplateRow>): Write {
  const { id, version, nextPeriod } = was;
  return update('taskTemplates', { id, version, nextPeriod }, set);
}

/** Commits each row's writes on their own, a batch at a time, until `load` finds no more. */
function drain<R extends { id: string; orgId: string }>(
  services: Services,
  load: (limit: number) => Promise<R[]>,
  writesFor: (directory: Directory, row: R) => Write[],
): Promise<void> {
  let directoryOf = services.directoryOf;
  return drainRows(
    (limit) => {
      // Each batch reads the directories afresh, so that a row that lost a race is decided anew.
      directoryOf = oncePerKey(services.directoryOf);
      return load(limit);
    },
    async (row) => services.commit(writesFor(await directoryOf(row.orgId), row)),
  );
}

function issueRounds(services: Services, timeZone: string, now: number): Promise<void> {
  const owing = services.db
    .selectFrom('taskTemplates')
    .innerJoin('organisations', 'organisations.id', 'taskTemplates.orgId')
    .selectAll('taskTemplates')
    .where('nextPeriod', '<=', dayOf(now, timeZone))
    .where('timeZone', '=', timeZone)
    .orderBy('nextPeriod');
  return drain(
    services,
    (limit) => owing.limit(limit).execute(),
    (directory, template) => {
      const { rounds, nextPeriod } = roundsOwed(directory, template, now, PERIODS_PER_BATCH);
      return [
        advanceTemplate(template, { nextPeriod }),
        ...rounds.map((round) => insert('tasks', round)),
      ];
    },
  );
}

function markOverdue(services: Services, now: number): Promise<void> {
  const missed = services.db
    .selectFrom('tasks')
    .selectAll()
    .select((eb) => eb.parens(isSuperseded(services.db, now)).as('superseded'))
    .where('state', '=', 'pending')
    .where('overdueAt', '<=', now)
    .orderBy('overdueAt');
  return drain(
    services,
    (limit) => missed.limit(limit).execute(),
    (directory, task) => {
      const { id, orgId, assigneeId, area, dueAt } = task;
      const due = formatInZone(dueAt, directory.organisation.timeZone);
      const missedById = missedBy(task, now);
      const detail = {
        area,
        assigneeId: missedById,
        assignee: memberName(directory, missedById),
        due,
      };
      return [
        update('tasks', { id, assigneeId, state: 'pending' }, { state: 'overdue' }),
        emit('task.overdue', {
          author: system(orgId, now),
          ...aboutTask(task),
          detail,
          directory,
          task,
          superseded: Boolean(task.superseded),
        }),
      ];
    },
  );
}

/** Issues the rounds whose period has begun, then marks those whose time is up. */
export async function sweepRounds(services: Services, now: number): Promise<void> {
  const zones = services.db.selectFrom('organisations').select('timeZone').distinct();
  const steps = [
    ...(await zones.execute()).map(({ timeZone }) => ({
      id: timeZone,
      run: () => issueRounds(services, timeZone, now),
    })),
    { id: 'overdue', run: () => markOverdue(services, now) },
  ];
  await eachRow(steps, ({ run }) => run(), 1);
}
