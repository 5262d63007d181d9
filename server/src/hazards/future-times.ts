import { CLOCK_TOLERANCE } from '@safety/domain/common/time';
import { sql } from 'kysely';

import { updateEach } from '../platform/db/writes';
import type { Platform } from '../platform/services';

/** A wait that began in the future begins now, and every hazard that is watched is looked at again. */
export async function resetHazardTimes({ db, commit }: Platform, now: number): Promise<void> {
  const watched = db.selectFrom('hazards').select('id').where('reviewAt', 'is not', null);
  const [ahead, resting] = await Promise.all([
    watched.where(sql`coalesce("escalatedAt", "createdAt")`, '>', now + CLOCK_TOLERANCE).execute(),
    watched.where('reviewAt', '>', now).execute(),
  ]);
  await commit([
    ...updateEach('hazards', ahead, { escalatedAt: now }),
    ...updateEach('hazards', resting, { reviewAt: now }),
  ]);
}
