import type { Span } from '@safety/domain/common/period';
import type { CountedHazard } from '@safety/domain/dashboard/figures';
import type { HazardFilter } from '@safety/domain/hazards/api';

import { inGroup } from '../organisations/department-groups';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { attemptsDuring, filteredHazards } from './filters';

export type PlacedHazard = CountedHazard & { id: string; departmentId: string | null };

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
  const received = filteredHazards(db, caller, place)
    .where(inGroup(caller, 'overseen'))
    .where('createdAt', '<', span.end)
    .select(['id', 'departmentId', 'createdAt', 'closedAt', 'state']);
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
  return hazards.map((hazard) => ({ ...hazard, attempts: attemptsOf.get(hazard.id) ?? [] }));
}
