import type { Span } from '@safety/domain/common/period';
import type { CountedHazard } from '@safety/domain/dashboard/figures';
import type { HazardFilter } from '@safety/domain/hazards/filter';

import { inGroup } from '../organisations/department-groups';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { visibleHazards } from './access';
import { attemptsDuring, placeConditions } from './filters';
import { formerPlacesAt, placedAt } from './former-places';
import type { HazardRow } from './views';

/** With its place and category as they stood when the span ended. */
export type PlacedHazard = CountedHazard &
  Pick<HazardRow, 'id' | 'departmentId' | 'areaId' | 'category' | 'closure'>;

/**
 * All that was open at some time in the span, and so all that its figures can count, in the
 * departments that the caller oversees. A head's stray hazards elsewhere would mislead.
 */
export async function hazardsDuring(
  db: Database,
  caller: Caller,
  span: Span,
  place: Pick<HazardFilter, 'departmentId' | 'group' | 'areaId'> = {},
): Promise<PlacedHazard[]> {
  const wanted = [...placeConditions(caller, place), inGroup(caller, 'overseen')];
  const received = visibleHazards(db, caller)
    .where(placedAt(db, caller, span.end, wanted))
    .where('createdAt', '<', span.end)
    .select([
      'id',
      'departmentId',
      'areaId',
      'category',
      'createdAt',
      'closedAt',
      'closure',
      'state',
    ]);
  // Each half has an index of its own.
  const hazards = await received
    .where('closedAt', 'is', null)
    .unionAll(received.where('closedAt', '>=', span.start))
    .execute();
  const attempts = await attemptsDuring(db, caller, span)
    .select(['hazardId', 'submittedAt', 'costFen'])
    .execute();
  const attemptsOf = new Map(hazards.map(({ id }): [string, typeof attempts] => [id, []]));
  for (const attempt of attempts) attemptsOf.get(attempt.hazardId)?.push(attempt);
  const former = await formerPlacesAt(db, caller.orgId, span.end)
    .select(['hazardId as id', 'departmentId', 'areaId', 'category'])
    .execute();
  const placeOf = new Map(former.map((row) => [row.id, row]));
  return hazards.map((hazard) => ({
    ...hazard,
    ...placeOf.get(hazard.id),
    attempts: attemptsOf.get(hazard.id) ?? [],
  }));
}
