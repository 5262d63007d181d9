import { toYuan } from '@safety/domain/common/money';
import { spanOf } from '@safety/domain/common/period';
import type { HazardFilter } from '@safety/domain/hazards/filter';
import type { Hazard } from '@safety/domain/hazards/views';

import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { attemptsDuring } from './filters';

/** In the list behind a period's money, each hazard says its part of that sum. */
export async function withSpending<View extends Hazard>(
  db: Database,
  caller: Caller,
  filter: HazardFilter,
  hazards: View[],
): Promise<View[]> {
  if (filter.figure !== 'cost' || hazards.length === 0) return hazards;
  const ids = hazards.map(({ id }) => id);
  const span = spanOf(filter, caller.directory.organisation.timeZone);
  const attempts = await attemptsDuring(db, caller, span)
    .select(['hazardId', 'costFen'])
    .where('hazardId', 'in', ids)
    .execute();
  return hazards.map((hazard) => {
    const own = attempts.filter(({ hazardId }) => hazardId === hazard.id);
    return { ...hazard, spentYuan: toYuan(own.reduce((sum, { costFen }) => sum + costFen, 0)) };
  });
}
