import { scopeOf } from '@safety/domain/accounts/access';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import { type Span, spanOf } from '@safety/domain/common/period';
import { dayOf } from '@safety/domain/common/time';
import type { Figure } from '@safety/domain/dashboard/figures';
import type { hazardApi } from '@safety/domain/hazards/api';
import type { HazardFilter } from '@safety/domain/hazards/filter';
import { OPEN_STATES } from '@safety/domain/hazards/model';
import { expressionBuilder, type SelectQueryBuilder } from 'kysely';

import { inBranch, inDepartments, inGroup } from '../organisations/department-groups';
import { containsWords } from '../platform/db/dialect';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { attemptsBy, type Condition, type HazardQuery, ownedBy, visibleHazards } from './access';
import { escalatedTo } from './escalated';
import { placedAt } from './former-places';
import { isRepeat } from './repeats';
import { hasWords } from './search';

const eb = expressionBuilder<Tables, 'hazards'>();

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

/** The hazards that `figuresOf` counts towards a figure. With none, all that were received. */
export function inPeriod(db: Database, caller: Caller, filter: HazardFilter): Condition[] {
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

/** The parts of a filter that a correction can change. They suit `formerPlaces` too. */
export function placeConditions(caller: Caller, filter: HazardFilter): Condition[] {
  const { departmentId, group, areaId } = filter;
  return [
    departmentId && inBranch(caller.directory, departmentId),
    group && inGroup(caller, group),
    areaId && eb('areaId', '=', areaId),
    filter.category && eb('category', '=', filter.category),
  ].flatMap((condition) => condition || []);
}

export function matching(db: Database, caller: Caller, filter: HazardFilter): Condition {
  const { state, level, mine, waiting, overdue } = filter;
  const { end } = spanOf(filter, caller.directory.organisation.timeZone);
  const isOpen = eb('closedAt', 'is', null);
  const conditions = [
    (state === 'open' || overdue || waiting) && isOpen,
    state && state !== 'open' && eb('state', '=', state),
    filter.number && containsWords(['number'], filter.number),
    level && eb('level', '=', level),
    placedAt(db, caller, end, placeConditions(caller, filter)),
    filter.repeat && isRepeat,
    filter.equipmentId && eb('equipmentId', '=', filter.equipmentId),
    filter.source && eb('source', '=', filter.source),
    filter.assigneeId && eb('assigneeId', '=', filter.assigneeId),
    filter.reporterId && eb('reporterId', '=', filter.reporterId),
    filter.deadlineFrom && eb('deadline', '>=', filter.deadlineFrom),
    filter.deadlineTo && eb('deadline', '<=', filter.deadlineTo),
    filter.withCost && eb('costFen', '>', 0),
    mine && eb.or(ownedBy(caller.userId)),
    waiting && waitingOn(db, caller),
    overdue && pastDeadline(caller),
    filter.closure && eb('closure', '=', filter.closure),
    ...inPeriod(db, caller, filter),
    filter.q && hasWords(caller.directory, filter.q, eb.and([isOpen, pastDeadline(caller)])),
  ];
  return eb.and(conditions.flatMap((condition) => condition || []));
}

export function filteredHazards(db: Database, caller: Caller, filter: HazardFilter): HazardQuery {
  return visibleHazards(db, caller).where(matching(db, caller, filter));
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
