import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import type { Language } from '@safety/domain/common/language';
import type { hazardApi } from '@safety/domain/hazards/api';
import type { HazardFilter } from '@safety/domain/hazards/filter';
import { HAZARD_LEVELS, HAZARD_SOURCES, HAZARD_STATES } from '@safety/domain/hazards/model';
import type { Hazard } from '@safety/domain/hazards/views';
import { categoryName } from '@safety/domain/organisations/categories';
import { departmentName, memberName } from '@safety/domain/organisations/directory';
import { expressionBuilder, sql } from 'kysely';

import { inGroup } from '../organisations/department-groups';
import { alsoInOrganisation, rowsOfEach } from '../platform/db/branches';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { numberBelow, pageFrom } from '../platform/http/paging';
import { byColumn, byName, byRank, sortedPage } from '../platform/http/sorting';
import { claimsOf, type Condition, type HazardQuery, ownedBy, visibleHazards } from './access';
import { filteredHazards, inPeriod, matching } from './filters';
import { withRepeats } from './repeats';
import { withSpending } from './spending';
import { type HazardRow, hazardViewer } from './views';

const eb = expressionBuilder<Tables, 'hazards'>();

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
async function newestHazards(
  db: Database,
  caller: Caller,
  filter: HazardFilter,
  { below, limit }: { below: number; limit: number },
): Promise<HazardRow[]> {
  const { state = 'closed', waiting, overdue, mine, areaId, group, from, to } = filter;
  const bounds = from || to ? [await numberedIn(db, caller, filter)] : [];
  const wanted = eb.and([...bounds, eb('ordinal', '<', below), matching(db, caller, filter)]);
  const newest = (query: HazardQuery): HazardQuery => query.orderBy('ordinal', 'desc').limit(limit);

  const unplaced = group === 'none' ? [inGroup(caller, group)] : null;
  const claims = mine ? ownedBy(caller.userId) : (claimsOf(db, caller) ?? unplaced);
  // Nearly all of a long history is closed, so any other state leaves few, as one area does.
  if (!claims || state !== 'closed' || waiting || overdue || areaId) {
    return newest(visibleHazards(db, caller).where(wanted)).selectAll().execute();
  }
  const hazards = db.selectFrom('hazards');
  const branches = claims.map((claim) =>
    newest(hazards.where(eb.and([alsoInOrganisation(caller.orgId), claim, wanted]))).select('id'),
  );
  return newest(hazards.where('id', 'in', rowsOfEach(branches)))
    .selectAll()
    .execute();
}

async function pageOfRows(
  db: Database,
  caller: Caller,
  { sort, cursor, limit, ...filter }: QueryOf<typeof hazardApi.list>,
  language: Language,
): Promise<Page<HazardRow>> {
  if (!sort) {
    const page = { below: numberBelow(cursor), limit: limit + 1 };
    const rows = await newestHazards(db, caller, filter, page);
    return pageFrom(
      rows,
      limit,
      ({ ordinal }) => ordinal,
      (row) => row,
    );
  }
  const { directory } = caller;
  const orders = {
    number: byColumn('ordinal', 'number'),
    reported: byColumn('ordinal', 'number'),
    title: byColumn('title', 'text'),
    deadline: byColumn('deadline', 'text'),
    cost: byColumn('costFen', 'number'),
    level: byRank('level', HAZARD_LEVELS),
    state: byRank('state', HAZARD_STATES),
    source: byRank('source', HAZARD_SOURCES),
    area: byName('area'),
    category: byName('category', (category) => categoryName(category)[language]),
    department: byName('departmentId', (id) => departmentName(directory, id)),
    assignee: byName('assigneeId', (id) => memberName(directory, id)),
    reporter: byName('reporterId', (id) => memberName(directory, id)),
  };
  return sortedPage(
    filteredHazards(db, caller, filter),
    { orders, usual: { keys: [['ordinal', 'number']], descending: true } },
    { sort, cursor, limit },
  );
}

export async function listHazards(
  db: Database,
  caller: Caller,
  query: QueryOf<typeof hazardApi.list>,
  language: Language,
): Promise<Page<Hazard>> {
  const { items, next } = await pageOfRows(db, caller, query, language);
  const hazards = await withRepeats(db, items.map(hazardViewer(caller.directory, caller.now)));
  return { items: await withSpending(db, caller, query, hazards), next };
}
