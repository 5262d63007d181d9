import { scopeOf } from '@safety/domain/accounts/access';
import type { Page } from '@safety/domain/common/fields';
import { found } from '@safety/domain/common/refusal';
import { endOfDay, instantOn } from '@safety/domain/common/time';
import type { TaskFilter } from '@safety/domain/inspections/api';
import type { TaskState } from '@safety/domain/inspections/model';
import { WITHIN_A_DAY } from '@safety/domain/inspections/schedule-fields';
import type { Task } from '@safety/domain/inspections/views';
import { crewsCovering } from '@safety/domain/shifts/duty';
import { crewIdsOf } from '@safety/domain/shifts/rota';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import { subjectsAlertedTo } from '../alerts/queue';
import { inBranch, inGroup } from '../organisations/department-groups';
import { alsoInOrganisation, rowsOfEach } from '../platform/db/branches';
import { containsWords } from '../platform/db/dialect';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { olderThan, pageFrom } from '../platform/http/paging';
import { teamsOf } from './teams/queries';
import { taskView, type TemplateRow } from './views';

type Condition = Expression<SqlBool>;
type TaskQuery = SelectQueryBuilder<Tables, 'tasks', object>;

const eb = expressionBuilder<Tables, 'tasks'>();

export async function loadTemplate(db: Database, orgId: string, id: string): Promise<TemplateRow> {
  const template = db.selectFrom('taskTemplates').selectAll();
  return found(await template.where((where) => where.and({ id, orgId })).executeTakeFirst());
}

export function templatesInUse(db: Database, orgId: string): Promise<TemplateRow[]> {
  const templates = db.selectFrom('taskTemplates').selectAll();
  return templates.where((where) => where.and({ orgId, archivedAt: null })).execute();
}

/** Neither done nor waived. */
export const outstanding = eb.and({ completedAt: null, waivedAt: null });

const wasMissed = eb('completedAt', 'is', null).or('completedAt', '>=', eb.ref('overdueAt'));

// The first half is the condition of the index of such rounds.
const walkedLate = eb.and([
  eb('completedAt', 'is', null).or('completedAt', '>', eb.ref('overdueAt')),
  eb('completedAt', 'is not', null),
]);

/** Rounds that the person walked or missed, and that somebody else holds. */
function heldByAnother(userId: string): Condition[] {
  return [
    eb('completedById', '=', userId).and(
      eb('assigneeId', 'is', null).or('completedById', '<>', eb.ref('assigneeId')),
    ),
    eb('missedById', '=', userId).and(wasMissed),
  ];
}

/** Any one of these lists a round under a person or a crew: they walked it, missed it or have yet to walk it. */
function inspectedBy({ directory }: Caller, userId: string): Condition[] {
  if (directory.roster.crews.some(({ id }) => id === userId)) {
    return [eb('crewId', '=', userId), eb('missedById', '=', userId).and(wasMissed)];
  }
  const notPassedOn = eb('missedById', 'is', null).and(wasMissed);
  return [
    eb('assigneeId', '=', userId).and(eb('completedById', '=', userId).or(notPassedOn)),
    ...heldByAnother(userId),
  ];
}

/** Any one of these lets the caller see a round. Null if they see them all. */
function claimsOf(caller: Caller): Condition[] | null {
  const { userId } = caller;
  const scope = scopeOf(caller);
  if (scope === 'all') return null;
  const crewIds = crewIdsOf(caller.directory.roster, userId);
  return [
    ...(scope.length > 0 ? [inGroup(caller, 'overseen')] : []),
    ...(crewIds.length > 0 ? [eb('crewId', 'in', crewIds)] : []),
    eb('assigneeId', '=', userId),
    ...heldByAnother(userId),
  ];
}

/** The rounds that the caller may see. */
export function visibleTasks(db: Database, caller: Caller): TaskQuery {
  const tasks = db.selectFrom('tasks').where('orgId', '=', caller.orgId);
  const claims = claimsOf(caller);
  return claims ? tasks.where(eb.or(claims)) : tasks;
}

/** Rounds that go to a crew of the caller's, or to whoever is on duty where one of those works. */
export function goesToCrewsOf({ directory, userId }: Caller): Condition | null {
  const crewIds = crewIdsOf(directory.roster, userId);
  if (crewIds.length === 0) return null;
  const covered = [...directory.departments.keys()].filter((departmentId) =>
    crewsCovering(directory, departmentId).some((id) => crewIds.includes(id)),
  );
  const onDuty =
    covered.length > 0 ? [eb('assignTo', '=', 'duty').and('departmentId', 'in', covered)] : [];
  return eb('assigneeId', 'is', null).and(eb.or([eb('crewId', 'in', crewIds), ...onDuty]));
}

/** The visible rounds, another shift's, and any that the caller was alerted about, such as a stand-in's. */
export function openableTasks(db: Database, caller: Caller): TaskQuery {
  const claims = claimsOf(caller);
  if (!claims) return visibleTasks(db, caller);
  const alerted = eb('id', 'in', subjectsAlertedTo(db, caller));
  const ofOwnTeam = eb('teamId', 'in', teamsOf(db, caller.orgId, caller.userId).select('id'));
  return db
    .selectFrom('tasks')
    .where('orgId', '=', caller.orgId)
    .where(eb.or([...claims, alerted, ofOwnTeam, goesToCrewsOf(caller) ?? []].flat()));
}

/** True to the instant, whenever the sweep last ran. */
export function taskIsIn(state: TaskState, now: number): Condition {
  if (state === 'done') return eb('completedAt', 'is not', null);
  if (state === 'waived') return eb('completedAt', 'is', null).and('waivedAt', 'is not', null);
  return outstanding.and('overdueAt', state === 'overdue' ? '<=' : '>', now);
}

/** Narrows to the rounds that were overdue at that instant, whether or not they were done or waived later. */
export function overdueAtInstant(tasks: TaskQuery, instant: number): TaskQuery {
  const notDoneBy = (time: number | Expression<number>): Condition =>
    eb('completedAt', 'is', null).or('completedAt', '>', time);
  // The last condition follows from the others, and leads to the index of such rounds.
  return tasks
    .where('overdueAt', '<=', instant)
    .where(eb('waivedAt', 'is', null).or('waivedAt', '>', instant))
    .where(notDoneBy(instant))
    .where(notDoneBy(eb.ref('overdueAt')));
}

/**
 * A later round of the same template has fallen overdue, whether or not it was then done. An hourly
 * or shift round gives way as soon as a later one's time is up.
 */
export function isSuperseded(db: Database, now: number): Condition {
  return eb.exists(
    db
      .selectFrom('tasks as later')
      .select('later.id')
      .where('later.templateId', '=', sql.ref<string>('tasks.templateId'))
      .where('later.overdueAt', '>', sql.ref<number>('tasks.overdueAt'))
      .where('later.overdueAt', '<=', now)
      .where((later) =>
        later(sql.ref<string>('tasks.recurrence'), 'in', WITHIN_A_DAY).or(
          'later.overdueAt',
          '<=',
          later.fn.coalesce('later.completedAt', 'later.waivedAt', sql.val(now)),
        ),
      ),
  );
}

/** The unfinished rounds that are still offered to their inspectors. */
export function roundsToWalk(db: Database, orgId: string, now: number): TaskQuery {
  return db
    .selectFrom('tasks')
    .where('orgId', '=', orgId)
    .where(outstanding)
    .where(eb('overdueAt', '>', now).or(eb.not(isSuperseded(db, now))));
}

export function tasksMatching(caller: Caller, filter: TaskFilter): Condition {
  const { state, departmentId, templateId, assigneeId, from, to } = filter;
  const { timeZone } = caller.directory.organisation;
  const conditions = [
    state && taskIsIn(state, caller.now),
    filter.late && walkedLate,
    filter.flagged && eb('flaggedAt', 'is not', null),
    filter.toCountersign && eb('countersignDueAt', 'is not', null),
    departmentId && inBranch(caller.directory, departmentId),
    filter.group && inGroup(caller, filter.group),
    filter.areaId && eb('areaId', '=', filter.areaId),
    filter.recurrence && eb('recurrence', '=', filter.recurrence),
    filter.q && containsWords(['title', 'area'], filter.q),
    templateId && eb('templateId', '=', templateId),
    assigneeId && eb.or(inspectedBy(caller, assigneeId)),
    from && eb('dueAt', '>=', instantOn(from, timeZone)),
    to && eb('dueAt', '<', endOfDay(to, timeZone)),
    filter.completedFrom && eb('completedAt', '>=', instantOn(filter.completedFrom, timeZone)),
    filter.completedTo && eb('completedAt', '<', endOfDay(filter.completedTo, timeZone)),
  ];
  return eb.and(conditions.flatMap((condition) => condition || []));
}

/** The matching rounds that the caller may see, in parts that each have an index to be paged by. */
export function filteredTasks(db: Database, caller: Caller, filter: TaskFilter): TaskQuery[] {
  const { state = 'done', departmentId, templateId, assigneeId } = filter;
  const wanted = tasksMatching(caller, filter);
  const claims = claimsOf(caller);
  const isNarrowed = claims || departmentId || templateId || assigneeId;
  // Nearly every round gets done, and the rest have an index of their own.
  if (state !== 'done' || !isNarrowed) return [visibleTasks(db, caller).where(wanted)];
  const tasks = db.selectFrom('tasks').where(alsoInOrganisation(caller.orgId)).where(wanted);
  if (!assigneeId) return claims?.map((claim) => tasks.where(claim)) ?? [tasks];
  const visible = claims ? tasks.where(eb.or(claims)) : tasks;
  return inspectedBy(caller, assigneeId).map((part) => visible.where(part));
}

/** Latest due first. */
export async function pageOfTasks(
  db: Database,
  parts: TaskQuery[],
  { directory, now }: Caller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Task>> {
  const latest = (tasks: TaskQuery): TaskQuery =>
    tasks
      .orderBy('dueAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1);
  const ids = parts.map((part) => latest(part.where(olderThan('dueAt', cursor))).select('id'));
  const rows = await latest(db.selectFrom('tasks').where('id', 'in', rowsOfEach(ids)))
    .selectAll()
    .execute();
  return pageFrom(
    rows,
    limit,
    ({ dueAt, id }) => `${dueAt}.${id}`,
    (row) => taskView(directory, row, now),
  );
}
