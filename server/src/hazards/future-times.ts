import { CLOCK_TOLERANCE } from '@safety/domain/common/time';
import { sql } from 'kysely';

import type { Database } from '../platform/db/tables';

/** A wait that began in the future begins now, and every hazard that is watched is looked at again. */
export async function resetHazardTimes(db: Database, now: number): Promise<void> {
  const watched = db.updateTable('hazards').where('reviewAt', 'is not', null);
  await watched
    .set({ escalatedAt: now })
    .where(sql`coalesce("escalatedAt", "createdAt")`, '>', now + CLOCK_TOLERANCE)
    .execute();
  await watched.set({ reviewAt: now }).where('reviewAt', '>', now).execute();
}
