import { verbatim } from '@safety/domain/common/language';
import { formatInZone } from '@safety/domain/common/time';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { system } from '../audit/author';
import type { Dependency, ObligationKind } from '../obligations/kind';
import type { Services } from '../organisations/directories';
import type { Database } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { roundHoldings } from './handover';
import { issueRounds } from './issue';
import { isSuperseded, roundsToWalk } from './queries';
import { aboutTask, fieldsOf, missedBy, type TaskRow } from './views';

type Round = TaskRow & { superseded?: boolean | number };

function markOverdue(directory: Directory, task: Round, now: number): Write[] {
  const { id, orgId, area, dueAt } = task;
  const author = system(orgId, now);
  const missedById = missedBy(task, now);
  const detail = {
    area,
    assigneeId: missedById,
    assignee: memberName(directory, missedById),
    due: formatInZone(dueAt, directory.organisation.timeZone),
  };
  return [
    update('tasks', { id, state: 'pending' }, { state: 'overdue' }),
    emit('task.overdue', {
      author,
      ...aboutTask(task),
      detail,
      directory,
      task,
      superseded: Boolean(task.superseded),
    }),
  ];
}

function roundDependencies(db: Database): Dependency[] {
  return [
    {
      label: { zh: '启用中的巡检模板', en: 'Active inspection templates' },
      async list({ organisation }) {
        const running = await db
          .selectFrom('taskTemplates')
          .select('definition')
          .where('orgId', '=', organisation.id)
          .where('nextPeriod', 'is not', null)
          .execute();
        return running.map(fieldsOf).map(({ title, assigneeId, departmentId, areaId }) => ({
          name: title,
          assigneeId,
          uses: [departmentId, areaId],
        }));
      },
    },
    {
      label: { zh: '未完成的巡检', en: 'Unfinished rounds' },
      // A round is a copy, so it can still be walked once its place is archived.
      async list({ organisation }, now) {
        const rounds = await roundsToWalk(db, organisation.id, now).selectAll().execute();
        return rounds.map((task) => ({
          name: aboutTask(task).subject,
          assigneeId: task.assigneeId,
        }));
      },
    },
  ];
}

export function roundObligations(services: Services): ObligationKind<Round> {
  const { db } = services;
  return {
    name: 'round',
    describe: (task) => ({
      id: task.id,
      path: `/tasks/${task.id}`,
      number: null,
      title: verbatim(task.title),
      place: task.area,
      departmentId: task.departmentId,
      assigneeId: task.assigneeId,
      action: { name: 'walk', label: { zh: '去巡检', en: 'Inspect' } },
      urgency: 'normal',
      dueAt: task.overdueAt,
      escalation: null,
    }),
    waitingOn: ({ orgId, userId, now }) =>
      roundsToWalk(db, orgId, now).where('assigneeId', '=', userId).selectAll().execute(),
    schedule: {
      table: 'tasks',
      open: { state: 'pending' },
      prepare: (now) => issueRounds(services, now),
      load: (ids, now) =>
        db
          .selectFrom('tasks')
          .selectAll()
          .select((eb) => eb.parens(isSuperseded(db, now)).as('superseded'))
          .where('id', 'in', ids)
          .execute(),
      asRead: ({ state, assigneeId }) => ({ state, assigneeId }),
      reminders: ({ state, overdueAt }) =>
        state === 'pending'
          ? [{ at: overdueAt, event: 'round_overdue', userIds: [], recordedByKind: true }]
          : [],
      announce: (task, _, { directory, now }) => markOverdue(directory, task, now),
    },
    holdings: roundHoldings(db),
    dependencies: roundDependencies(db),
  };
}
