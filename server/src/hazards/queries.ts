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
import { candidateIds, findEvents, mentioning } from '../audit/search';
import { inGroup } from '../organisations/department-groups';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import type { HazardRow } from './views';

type Condition = Expression<SqlBool>;
type HazardQuery = SelectQueryBuilder<Tables, 'hazards', object>;

const STEPS_A_ROUND = 500;
const MOST_STEPS = 6000;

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

export function pastDeadline({ directory, now }: Caller): Condition {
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
    filter.group && inGroup(caller, filter.group),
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

async function ordinalsOf(db: Database, eventIds: number[]): Promise<number[]> {
  const owners = db.selectFrom('auditEvents').select('entityId').where('id', 'in', eventIds);
  const rows = await db.selectFrom('hazards').select('ordinal').where('id', 'in', owners).execute();
  return rows.map(({ ordinal }) => ordinal);
}

/** The ordinal of the last hazard to be reported before that event, or 0. */
async function lastReportedBefore(db: Database, orgId: string, eventId: number): Promise<number> {
  const reports = { entity: 'hazard', action: 'report' };
  const [report] = await findEvents(db, orgId, reports, { below: eventId, limit: 1 });
  return (report && (await ordinalsOf(db, [report.id]))[0]) ?? 0;
}

/** The matching hazards whose ordinal is below `below`, newest first. */
export async function newestHazards(
  db: Database,
  caller: Caller,
  filter: HazardFilter,
  { below, limit }: { below: number; limit: number },
): Promise<HazardRow[]> {
  const { orgId } = caller;
  const newest = filteredHazards(db, caller, filter)
    .selectAll()
    .orderBy('ordinal', 'desc')
    .limit(limit);
  if (!filter.q) return newest.where('ordinal', '<', below).execute();

  let page: HazardRow[] = [];
  async function add(rows: Promise<HazardRow[]>): Promise<void> {
    const byId = new Map([...page, ...(await rows)].map((row) => [row.id, row]));
    page = [...byId.values()].sort((a, b) => b.ordinal - a.ordinal).slice(0, limit);
  }
  // The index gives matching steps, newest first. A hazard that it has not yet named was reported
  // before the oldest of them, so the page is settled once it is full of later ones.
  const criteria = { q: filter.q, entity: 'hazard' };
  let seen = 0;
  for await (const steps of candidateIds(db, orgId, criteria, STEPS_A_ROUND)) {
    const ordinals = (await ordinalsOf(db, steps)).filter((ordinal) => ordinal < below);
    if (ordinals.length > 0) await add(newest.where('ordinal', 'in', ordinals).execute());
    const unseen = await lastReportedBefore(db, orgId, Math.min(...steps));
    if ((page[limit - 1]?.ordinal ?? 0) > unseen) break;
    seen += steps.length;
    if (seen < MOST_STEPS) continue;
    // The words are so common that trying each remaining hazard is quicker.
    await add(newest.where('ordinal', '<', Math.min(unseen + 1, below)).execute());
    break;
  }
  return page;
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
