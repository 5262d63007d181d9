import { verbatim } from '@safety/domain/common/language';
import { formatInZone } from '@safety/domain/common/time';
import type { PlannedAlert } from '@safety/domain/obligations/agenda';
import type { Directory } from '@safety/domain/organisations/directory';
import { personOrCrewName } from '@safety/domain/shifts/duty';

import { system } from '../audit/author';
import type { Dependency, ObligationKind } from '../obligations/kind';
import type { Services } from '../organisations/directories';
import type { Database } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { roundsWaitingOn } from './agenda';
import { roundHoldings } from './handover';
import { answerableCrewId } from './holders';
import { issueRounds } from './issue';
import { isSuperseded, roundsToWalk } from './queries';
import { aboutTask, fieldsOf, missedBy, type TaskRow } from './views';

type Round = TaskRow & { superseded?: boolean | number };

function markOverdue(directory: Directory, round: Round, now: number): Write[] {
  const { id, orgId, area, dueAt } = round;
  const author = system(orgId, now);
  const crewId = answerableCrewId(directory, round);
  const task = { ...round, crewId };
  const missedById = missedBy(task, now);
  const detail = {
    area,
    assigneeId: missedById,
    assignee: personOrCrewName(directory, missedById),
    due: formatInZone(dueAt, directory.organisation.timeZone),
  };
  return [
    update('tasks', { id, state: 'pending' }, { state: 'overdue', crewId }),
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

function plannedFor({ state, remindAt, dueAt, overdueAt }: Round, now: number): PlannedAlert[] {
  if (state !== 'pending') return [];
  const overdue: PlannedAlert = {
    at: overdueAt,
    event: 'round_overdue',
    userIds: [],
    recordedByKind: true,
  };
  if (remindAt === null || now >= dueAt) return [overdue];
  return [{ at: remindAt, event: 'round_due_soon', userIds: [] }, overdue];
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
    waitingOn: (caller) => roundsWaitingOn(db, caller),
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
      reminders: (task, { now }) => plannedFor(task, now),
      announce: (task, { event }, { directory, now }) =>
        event === 'round_overdue'
          ? markOverdue(directory, task, now)
          : [emit('task.due_soon', { author: system(task.orgId, now), directory, task })],
    },
    holdings: roundHoldings(db),
    dependencies: roundDependencies(db),
  };
}
