import type { Period } from '@safety/domain/dashboard/figures';
import { TASK_STATES, type TaskState } from '@safety/domain/inspections/model';
import { sql } from 'kysely';

import { filteredHazards, pastDeadline } from '../hazards/queries';
import type { HazardRow } from '../hazards/views';
import { filteredTasks, taskIsIn } from '../inspections/queries';
import { inGroup } from '../organisations/department-groups';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';

/** Each count is built on the query of the list that it drills down to. */

const PRESSING_SHOWN = 3;

type ByDepartment<Counts extends string> = { departmentId: string | null } & Record<Counts, number>;

export function roundCounts(
  db: Database,
  caller: Caller,
  period: Period,
): Promise<(ByDepartment<TaskState> & { assigneeId: string })[]> {
  const count = db.fn.countAll<number>();
  return filteredTasks(db, caller, period)
    .where(inGroup(caller, 'overseen'))
    .select(['departmentId', 'assigneeId'])
    .select(TASK_STATES.map((state) => count.filterWhere(taskIsIn(state, caller.now)).as(state)))
    .groupBy(['departmentId', 'assigneeId'])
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

export function reportedCounts(
  db: Database,
  caller: Caller,
  period: Period,
): Promise<ByDepartment<'reported' | 'costFen'>[]> {
  return filteredHazards(db, caller, period)
    .where(inGroup(caller, 'overseen'))
    .select(({ fn }) => [
      'departmentId',
      fn.countAll<number>().as('reported'),
      fn.sum<number>('costFen').as('costFen'),
    ])
    .groupBy('departmentId')
    .execute();
}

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
    .orderBy('place')
    .execute();
}
