import { scopeOf } from '@safety/domain/accounts/access';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import { type Span, spanOf } from '@safety/domain/common/period';
import { found } from '@safety/domain/common/refusal';
import { dayOf } from '@safety/domain/common/time';
import type { Figure } from '@safety/domain/dashboard/figures';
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
import { inBranch, inDepartments, inGroup } from '../organisations/department-groups';
import { alsoInOrganisation, rowsOfEach } from '../platform/db/branches';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { escalatedTo } from './escalated';
import { type HazardRow, SHOWN_COLUMNS, type ShownRow } from './views';

type Condition = Expression<SqlBool>;
type HazardQuery = SelectQueryBuilder<Tables, 'hazards', object>;

const STEPS_A_BATCH = 500;
/** The index ranges over every hazard, so it is sooner given up for someone who sees few. */
const MOST_STEPS = { seeingAll: 6000, seeingSome: 1000 };

const eb = expressionBuilder<Tables, 'hazards'>();

function ownedBy(userId: string): Condition[] {
  return [eb('reporterId', '=', userId), eb('assigneeId', '=', userId)];
}

function attemptsBy(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'rectifications', { subjectId: string }> {
  return db.selectFrom('rectifications').select('hazardId as subjectId').where('byId', '=', userId);
}

export function attemptsDuring(
  db: Database,
  { orgId }: Caller,
  { start, end }: Span,
): SelectQueryBuilder<Tables, 'rectifications', object> {
  return db
    .selectFrom('rectifications')
    .where('orgId', '=', orgId)
    .where('submittedAt', '>=', start)
    .where('submittedAt', '<', end);
}

/** Any one of these lets the caller see a hazard. Null if they see them all. */
function claimsOf(db: Database, caller: Caller): Condition[] | null {
  const { userId, departmentId } = caller;
  const scope = scopeOf(caller);
  if (scope === 'all') return null;
  return [
    inDepartments(departmentId ? [departmentId, ...scope] : scope),
    ...ownedBy(userId),
    eb('id', 'in', attemptsBy(db, userId).unionAll(subjectsAlertedTo(db, caller))),
  ];
}

/** The hazards that the caller may see. */
export function visibleHazards(db: Database, caller: Caller): HazardQuery {
  const hazards = db.selectFrom('hazards').where('orgId', '=', caller.orgId);
  const claims = claimsOf(db, caller);
  return claims ? hazards.where(eb.or(claims)) : hazards;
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
    eb('id', 'not in', attemptsBy(db, userId)),
  ]);
  const toManage = eb.or([eb('state', '=', 'reported'), toAccept]);
  if (scope === 'all') return eb.or([toRectify, toManage]);
  const managed = eb.or([inDepartments(scope), eb('id', 'in', escalatedTo(db, caller))]);
  return eb.or([toRectify, eb.and([managed, toManage])]);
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

/** The hazards that `figuresOf` counts towards a figure. With none, all that were received. */
function inPeriod(db: Database, caller: Caller, filter: HazardFilter): Condition[] {
  const { from, to, figure } = filter;
  if (!from && !to && !figure) return [];
  const { start, end } = spanOf(filter, caller.directory.organisation.timeZone);
  const during = (column: 'createdAt' | 'closedAt'): Condition =>
    eb(column, '>=', start).and(column, '<', end);
  const endsAfter = (at: number): Condition => eb('closedAt', 'is', null).or('closedAt', '>=', at);
  const lists: Record<Figure, Condition[]> = {
    carriedIn: [eb('createdAt', '<', start), endsAfter(start)],
    reported: [during('createdAt')],
    fixed: [during('closedAt'), eb('state', '=', 'closed')],
    carriedOut: [eb('createdAt', '<', end), endsAfter(end)],
    dismissed: [during('closedAt'), eb('state', '=', 'dismissed')],
    cost: [
      eb(
        'id',
        'in',
        attemptsDuring(db, caller, { start, end }).select('hazardId').where('costFen', '>', 0),
      ),
    ],
  };
  return lists[figure ?? 'reported'];
}

function matching(db: Database, caller: Caller, filter: HazardFilter): Condition {
  const { state, level, departmentId, areaId, mine, waiting, overdue } = filter;
  const conditions = [
    (state === 'open' || overdue || waiting) && eb('closedAt', 'is', null),
    state && state !== 'open' && eb('state', '=', state),
    level && eb('level', '=', level),
    departmentId && inBranch(caller.directory, departmentId),
    filter.group && inGroup(caller, filter.group),
    areaId && eb('areaId', '=', areaId),
    mine && eb.or(ownedBy(caller.userId)),
    waiting && waitingOn(db, caller),
    overdue && pastDeadline(caller),
    ...inPeriod(db, caller, filter),
    filter.q && historyMentions(db, filter.q),
  ];
  return eb.and(conditions.flatMap((condition) => condition || []));
}

export function filteredHazards(db: Database, caller: Caller, filter: HazardFilter): HazardQuery {
  return visibleHazards(db, caller).where(matching(db, caller, filter));
}

/** Spares a page the walk through every hazard that came before or after its period. */
async function numberedIn(db: Database, caller: Caller, period: HazardFilter): Promise<Condition> {
  // Asked for the plain column's extremes, PostgreSQL would itself make that walk.
  const { first, last } = await db
    .selectFrom('hazards')
    .where(eb.and([eb('orgId', '=', caller.orgId), ...inPeriod(db, caller, period)]))
    .select([sql<number>`min(ordinal + 0)`.as('first'), sql<number>`max(ordinal + 0)`.as('last')])
    .executeTakeFirstOrThrow();
  return eb.between('ordinal', first, last);
}

/** Reads no more than it must to fill a page, however much of the history is hidden from the caller. */
async function newestByIndex(
  db: Database,
  caller: Caller,
  filter: HazardFilter,
  { below, limit }: { below: number; limit: number },
): Promise<ShownRow[]> {
  const { state = 'closed', waiting, overdue, mine, areaId, group, from, to } = filter;
  const bounds = from || to ? [await numberedIn(db, caller, filter)] : [];
  const wanted = eb.and([...bounds, eb('ordinal', '<', below), matching(db, caller, filter)]);
  const newest = (query: HazardQuery): HazardQuery => query.orderBy('ordinal', 'desc').limit(limit);

  const unplaced = group === 'none' ? [inGroup(caller, group)] : null;
  const claims = mine ? ownedBy(caller.userId) : (claimsOf(db, caller) ?? unplaced);
  // Nearly all of a long history is closed, so any other state leaves few, as one area does.
  if (!claims || state !== 'closed' || waiting || overdue || areaId) {
    return newest(visibleHazards(db, caller).where(wanted)).select(SHOWN_COLUMNS).execute();
  }
  const hazards = db.selectFrom('hazards');
  const branches = claims.map((claim) =>
    newest(hazards.where(eb.and([alsoInOrganisation(caller.orgId), claim, wanted]))).select('id'),
  );
  return newest(hazards.where('id', 'in', rowsOfEach(branches)))
    .select(SHOWN_COLUMNS)
    .execute();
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
): Promise<ShownRow[]> {
  if (!filter.q) return newestByIndex(db, caller, filter, { below, limit });
  const { orgId } = caller;
  const newest = filteredHazards(db, caller, filter)
    .select(SHOWN_COLUMNS)
    .orderBy('ordinal', 'desc')
    .limit(limit);

  let page: ShownRow[] = [];
  async function add(rows: Promise<ShownRow[]>): Promise<void> {
    const byId = new Map([...page, ...(await rows)].map((row) => [row.id, row]));
    page = [...byId.values()].sort((a, b) => b.ordinal - a.ordinal).slice(0, limit);
  }
  // The index gives matching steps, newest first. A hazard that it has not yet named was reported
  // before the oldest of them, so the page is settled once it is full of later ones.
  const criteria = { q: filter.q, entity: 'hazard' };
  const mostSteps = MOST_STEPS[scopeOf(caller) === 'all' ? 'seeingAll' : 'seeingSome'];
  let seen = 0;
  for await (const steps of candidateIds(db, orgId, criteria, STEPS_A_BATCH)) {
    const ordinals = (await ordinalsOf(db, steps)).filter((ordinal) => ordinal < below);
    if (ordinals.length > 0) await add(newest.where('ordinal', 'in', ordinals).execute());
    const unseen = await lastReportedBefore(db, orgId, Math.min(...steps));
    if ((page[limit - 1]?.ordinal ?? 0) > unseen) break;
    seen += steps.length;
    if (seen < mostSteps) continue;
    // The words are so common that trying each remaining hazard is quicker.
    await add(newestByIndex(db, caller, filter, { below: Math.min(unseen + 1, below), limit }));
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
