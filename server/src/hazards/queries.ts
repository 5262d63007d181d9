import { scopeOf } from '@safety/domain/accounts/access';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';
import { dayOf, endOfDay, instantOn } from '@safety/domain/common/time';
import type { hazardApi, HazardFilter } from '@safety/domain/hazards/api';
import { OPEN_STATES } from '@safety/domain/hazards/model';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import { subjectsAlertedTo } from '../alerts/queue';
import { candidateIds, mentioning } from '../audit/search';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import type { HazardRow } from './views';

type Condition = Expression<SqlBool>;
type HazardQuery = SelectQueryBuilder<Tables, 'hazards', object>;

const MOST_CANDIDATES = 4000;

const eb = expressionBuilder<Tables, 'hazards'>();

function inDepartments(departmentIds: readonly string[]): Condition {
  return departmentIds.length > 0 ? eb('departmentId', 'in', departmentIds) : sql`1 = 0`;
}

function attemptedBy(db: Database, userId: string): Condition {
  return eb(
    'id',
    'in',
    db.selectFrom('rectifications').select('hazardId').where('byId', '=', userId),
  );
}

/** The hazards that the caller may see. Every read of a hazard starts here. */
export function visibleHazards(db: Database, caller: Caller): HazardQuery {
  const { orgId, userId, departmentId } = caller;
  const hazards = db.selectFrom('hazards').where('orgId', '=', orgId);
  const scope = scopeOf(caller);
  if (scope === 'all') return hazards;
  return hazards.where(
    eb.or([
      inDepartments(departmentId ? [departmentId, ...scope] : scope),
      eb('reporterId', '=', userId),
      eb('assigneeId', '=', userId),
      attemptedBy(db, userId),
      eb('id', 'in', subjectsAlertedTo(db, caller)),
    ]),
  );
}

export async function loadHazard(db: Database, caller: Caller, id: string): Promise<HazardRow> {
  return found(
    await visibleHazards(db, caller).selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

/** The caller can assign it, has to rectify it, or can accept it. */
function waitingOn(db: Database, caller: Caller): Condition {
  const { userId } = caller;
  const scope = scopeOf(caller);
  const toRectify = eb('assigneeId', '=', userId).and('state', 'in', ['assigned', 'rectifying']);
  const toAccept = eb.and([
    eb('state', '=', 'awaiting_acceptance'),
    eb('assigneeId', '!=', userId),
    eb.not(attemptedBy(db, userId)),
  ]);
  const toManage = eb.or([eb('state', '=', 'reported'), toAccept]);
  return eb.or([toRectify, scope === 'all' ? toManage : eb.and([inDepartments(scope), toManage])]);
}

function pastDeadline({ directory, now }: Caller): Condition {
  return eb('deadline', '<', dayOf(now, directory.organisation.timeZone));
}

/** A hazard is found by any one step of its history, each of which carries its number and title. */
function historyMentions(db: Database, q: string): Condition {
  const step = db
    .selectFrom('auditEvents as step')
    .select('step.id')
    .where(sql<SqlBool>`step."entityId" = hazards.id and step.entity = 'hazard'`)
    .where(mentioning(q))
    .limit(1);
  // Written with `exists`, PostgreSQL may choose to read every event.
  return sql`${step} is not null`;
}

export function filteredHazards(db: Database, caller: Caller, filter: HazardFilter): HazardQuery {
  const { state, level, departmentId, areaId, mine, waiting, overdue, from, to } = filter;
  const { userId, directory } = caller;
  const { timeZone } = directory.organisation;
  const conditions = [
    (state === 'open' || overdue || waiting) && eb('state', 'in', OPEN_STATES),
    state && state !== 'open' && eb('state', '=', state),
    level && eb('level', '=', level),
    departmentId && eb('departmentId', '=', departmentId),
    areaId && eb('areaId', '=', areaId),
    mine && eb.or({ reporterId: userId, assigneeId: userId }),
    waiting && waitingOn(db, caller),
    overdue && pastDeadline(caller),
    from && eb('createdAt', '>=', instantOn(from, timeZone)),
    to && eb('createdAt', '<', endOfDay(to, timeZone)),
    filter.q && historyMentions(db, filter.q),
  ];
  return conditions.reduce<HazardQuery>(
    (query, condition) => (condition ? query.where(condition) : query),
    visibleHazards(db, caller),
  );
}

/** The matching hazards whose ordinal is below `below`, newest first. */
export async function newestHazards(
  db: Database,
  caller: Caller,
  filter: HazardFilter,
  { below, limit }: { below: number; limit: number },
): Promise<HazardRow[]> {
  let hazards = filteredHazards(db, caller, filter);
  // The index names the few hazards that a rare word is in. A common word soon fills a page.
  const steps = filter.q
    ? await candidateIds(db, caller.orgId, { q: filter.q, entity: 'hazard' }, MOST_CANDIDATES)
    : null;
  if (steps?.length === 0) return [];
  if (steps) {
    const owners = await db
      .selectFrom('auditEvents')
      .select('entityId')
      .distinct()
      .where('id', 'in', steps)
      .execute();
    hazards = hazards.where(
      'id',
      'in',
      owners.map(({ entityId }) => entityId),
    );
  }
  return hazards
    .selectAll()
    .where('ordinal', '<', below)
    .orderBy('ordinal', 'desc')
    .limit(limit)
    .execute();
}

export function countHazards(
  db: Database,
  caller: Caller,
): Promise<AnswerOf<typeof hazardApi.counts>> {
  const count = eb.fn.countAll<number>();
  return filteredHazards(db, caller, { state: 'open' })
    .select(OPEN_STATES.map((state) => count.filterWhere('state', '=', state).as(state)))
    .select([
      count.as('open'),
      count.filterWhere('level', '=', 'major').as('major'),
      count.filterWhere(pastDeadline(caller)).as('overdue'),
      count.filterWhere(waitingOn(db, caller)).as('waiting'),
    ])
    .executeTakeFirstOrThrow();
}
