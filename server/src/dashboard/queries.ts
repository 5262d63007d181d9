import { oversees } from '@safety/domain/accounts/access';
import { type Period, spanOf } from '@safety/domain/common/period';
import {
  type Figure,
  type Figures,
  figuresOf,
  sumOfFigures,
} from '@safety/domain/dashboard/figures';
import { sql } from 'kysely';

import { hazardsDuring } from '../hazards/figures';
import { filteredHazards, pastDeadline } from '../hazards/filters';
import type { HazardRow } from '../hazards/views';
import { taskIsIn, tasksMatching, visibleTasks } from '../inspections/queries';
import { inGroup } from '../organisations/department-groups';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';

/** Each count is built on the conditions of the list that it drills down to. */

export const PRESSING_SHOWN = 3;
const UNFINISHED = ['pending', 'overdue', 'waived'] as const;

type ByDepartment<Counts extends string> = { departmentId: string | null } & Record<Counts, number>;

/**
 * All of each department's rounds, and each person's or crew's unwalked ones: the rest are done. Each has
 * an index to be counted in, and as one statement they see the same moment.
 */
export function roundCounts(
  db: Database,
  caller: Caller,
  period: Period,
): Promise<(ByDepartment<'rounds' | (typeof UNFINISHED)[number]> & { assigneeId: string })[]> {
  const overseen = [...caller.directory.departments.keys()].filter((id) => oversees(caller, id));
  if (overseen.length === 0) return Promise.resolve([]);
  const [count, none] = [db.fn.countAll<number>(), sql.lit<number>(0)];
  const answerable = sql<string>`coalesce("missedById", "assigneeId", "crewId", '')`;
  const all = db
    .selectFrom('tasks')
    .where('departmentId', 'in', overseen)
    .where(tasksMatching(caller, period))
    .select(['departmentId', sql.lit<string>('').as('assigneeId'), count.as('rounds')])
    .select(UNFINISHED.map((state) => none.as(state)))
    .groupBy('departmentId');
  return visibleTasks(db, caller)
    .where('completedAt', 'is', null)
    .where(tasksMatching(caller, { ...period, group: 'overseen' }))
    .select(['departmentId', answerable.as('assigneeId'), none.as('rounds')])
    .select(UNFINISHED.map((state) => count.filterWhere(taskIsIn(state, caller.now)).as(state)))
    .groupBy(['departmentId', answerable])
    .unionAll(all)
    .execute();
}

export function lateCounts(
  db: Database,
  caller: Caller,
  period: Period,
): Promise<ByDepartment<'late'>[]> {
  return visibleTasks(db, caller)
    .where(tasksMatching(caller, { ...period, group: 'overseen', late: true }))
    .select(({ fn }) => ['departmentId', fn.countAll<number>().as('late')])
    .groupBy('departmentId')
    .execute();
}

export function openCounts(
  db: Database,
  caller: Caller,
): Promise<ByDepartment<'open' | 'openMajor' | 'openOverdue'>[]> {
  return filteredHazards(db, caller, { state: 'open' })
    .where(inGroup(caller, 'overseen'))
    .select(({ fn }) => [
      'departmentId',
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere('level', '=', 'major').as('openMajor'),
      fn.countAll<number>().filterWhere(pastDeadline(caller)).as('openOverdue'),
    ])
    .groupBy('departmentId')
    .execute();
}

export async function periodFigures(
  db: Database,
  caller: Caller,
  period: Period,
): Promise<ByDepartment<Figure | 'fixedOnTime'>[]> {
  const span = spanOf(period, caller.directory.organisation.timeZone);
  const byDepartment = new Map<string | null, (Figures & { isOnTime: boolean })[]>();
  for (const hazard of await hazardsDuring(db, caller, span)) {
    const parts = byDepartment.get(hazard.departmentId) ?? [];
    parts.push({ ...figuresOf(hazard, span), isOnTime: hazard.closure === 'onTime' });
    byDepartment.set(hazard.departmentId, parts);
  }
  return [...byDepartment].map(([departmentId, parts]) => ({
    departmentId,
    ...sumOfFigures(parts),
    fixedOnTime: parts.filter(({ fixed, isOnTime }) => fixed && isOnTime).length,
  }));
}

/** Each department's own most pressing hazards, nearest deadline first. */
export function pressingHazards(db: Database, caller: Caller): Promise<HazardRow[]> {
  const place = sql<number>`row_number() over (partition by "departmentId" order by deadline, ordinal)`;
  const ranked = filteredHazards(db, caller, { state: 'open' })
    .where(inGroup(caller, 'overseen'))
    .select(['id', place.as('place')]);
  return db
    .selectFrom(ranked.as('ranked'))
    .innerJoin('hazards', 'hazards.id', 'ranked.id')
    .selectAll('hazards')
    .where('place', '<=', PRESSING_SHOWN)
    .orderBy('deadline')
    .orderBy('ordinal')
    .execute();
}
