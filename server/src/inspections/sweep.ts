import { verbatim } from '@safety/domain/common/language';
import { dayOf, formatInZone } from '@safety/domain/common/time';
import { periodsBegun } from '@safety/domain/inspections/schedule';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { auditEvent, system } from '../audit/events';
import type { Services } from '../organisations/directories';
import { unlessOvertaken } from '../platform/db/committer';
import { insert, update, type Write } from '../platform/db/writes';
import { isSuperseded } from './queries';
import { aboutTask, newTaskRow, type TaskRow, type TemplateRow, templateView } from './views';

const ROWS_PER_BATCH = 100;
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
export function moveOn(was: TemplateRow, set: Partial<TemplateRow>): Write {
  const { id, version, nextPeriod } = was;
  return update('taskTemplates', { id, version, nextPeriod }, set);
}

/** Commits each row's writes on their own, a batch at a time, until `load` finds no more. */
async function drain<R extends { orgId: string }>(
  { commit, directoryOf }: Services,
  load: () => Promise<R[]>,
  writesFor: (directory: Directory, row: R) => Write[],
): Promise<void> {
  for (let rows = await load(); rows.length > 0; rows = await load()) {
    const changes: Write[][] = [];
    for (const orgId of new Set(rows.map((row) => row.orgId))) {
      const directory = await directoryOf(orgId);
      const own = rows.filter((row) => row.orgId === orgId);
      changes.push(...own.map((row) => writesFor(directory, row)));
    }
    await Promise.all(changes.map((writes) => unlessOvertaken(commit(writes))));
  }
}

function issueRounds(services: Services, timeZone: string, now: number): Promise<void> {
  const owing = services.db
    .selectFrom('taskTemplates')
    .innerJoin('organisations', 'organisations.id', 'taskTemplates.orgId')
    .selectAll('taskTemplates')
    .where('nextPeriod', '<=', dayOf(now, timeZone))
    .where('timeZone', '=', timeZone)
    .orderBy('nextPeriod')
    .limit(ROWS_PER_BATCH);
  return drain(
    services,
    () => owing.execute(),
    (directory, template) => {
      const { rounds, nextPeriod } = roundsOwed(directory, template, now, PERIODS_PER_BATCH);
      return [moveOn(template, { nextPeriod }), ...rounds.map((round) => insert('tasks', round))];
    },
  );
}

function overdueAlerts(directory: Directory, task: TaskRow, now: number): Write[] {
  return queueAlerts(
    directory,
    {
      event: 'round_overdue',
      subject: { kind: 'task', id: task.id, path: `/tasks/${task.id}` },
      departmentId: task.departmentId,
      urgent: false,
      level: null,
      number: null,
      place: task.area,
      title: verbatim(task.title),
      parties: { inspector: [task.assigneeId] },
    },
    now,
  );
}

function markOverdue(services: Services, now: number): Promise<void> {
  const missed = services.db
    .selectFrom('tasks')
    .selectAll()
    .select((eb) => eb.parens(isSuperseded(services.db, now)).as('superseded'))
    .where('state', '=', 'pending')
    .where('overdueAt', '<=', now)
    .orderBy('overdueAt')
    .limit(ROWS_PER_BATCH);
  return drain(
    services,
    () => missed.execute(),
    (directory, task) => {
      const { id, orgId, assigneeId, area, dueAt } = task;
      const due = formatInZone(dueAt, directory.organisation.timeZone);
      const detail = { area, assigneeId, assignee: memberName(directory, assigneeId), due };
      return [
        update('tasks', { id, assigneeId, state: 'pending' }, { state: 'overdue' }),
        auditEvent(system(orgId, now), { ...aboutTask(task), action: 'overdue', detail }),
        // After downtime, one message a template says all that there is to do.
        ...(task.superseded ? [] : overdueAlerts(directory, task, now)),
      ];
    },
  );
}

/** Issues the rounds whose period has begun, then marks those whose time is up. */
export async function sweepRounds(services: Services, now: number): Promise<void> {
  const zones = services.db.selectFrom('organisations').select('timeZone').distinct();
  for (const { timeZone } of await zones.execute()) await issueRounds(services, timeZone, now);
  await markOverdue(services, now);
}
