import { scopeOf } from '@safety/domain/accounts/access';
import type { HazardFilter } from '@safety/domain/hazards/api';
import { expressionBuilder, sql } from 'kysely';

import { candidateIds, findEvents } from '../audit/search';
import { inGroup } from '../organisations/department-groups';
import { alsoInOrganisation, rowsOfEach } from '../platform/db/branches';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { claimsOf, type Condition, type HazardQuery, ownedBy, visibleHazards } from './access';
import { filteredHazards, inPeriod, matching } from './filters';
import type { HazardRow } from './views';

const STEPS_A_BATCH = 500;
/** The index ranges over every hazard, so it is sooner given up for someone who sees few. */
const MOST_STEPS = { seeingAll: 6000, seeingSome: 1000 };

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
async function newestByIndex(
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
  if (!filter.q) return newestByIndex(db, caller, filter, { below, limit });
  const { orgId } = caller;
  const newest = filteredHazards(db, caller, filter)
    .selectAll()
    .orderBy('ordinal', 'desc')
    .limit(limit);

  let page: HazardRow[] = [];
  async function add(rows: Promise<HazardRow[]>): Promise<void> {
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
