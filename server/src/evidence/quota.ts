import { dayOf } from '@safety/domain/common/time';
import { uploadQuotaUsed } from '@safety/domain/evidence/refusals';

import type { Caller } from '../platform/http/caller';
import { MEGABYTE } from '../platform/settings';

/** Runs an upload of up to `bytes`, if the person's allowance for the day has room for it. */
type UploadQuota = <T extends { bytes: number }>(
  caller: Caller,
  bytes: number,
  upload: () => Promise<T>,
) => Promise<T>;

/** Counted in memory, by each process, so that an upload still writes no row. */
export function uploadQuota(megabytesADay: number): UploadQuota {
  const tallies = new Map<string, { day: string; bytes: number }>();
  return async ({ orgId, userId, directory, now }, bytes, upload) => {
    const day = dayOf(now, directory.organisation.timeZone);
    const known = tallies.get(`${orgId} ${userId}`);
    const tally = known?.day === day ? known : { day, bytes: 0 };
    tallies.set(`${orgId} ${userId}`, tally);
    if (tally.bytes + bytes > megabytesADay * MEGABYTE) throw uploadQuotaUsed(megabytesADay);
    // Counted in advance, so that uploads side by side cannot pass the quota together.
    tally.bytes += bytes;
    try {
      const stored = await upload();
      tally.bytes += stored.bytes;
      return stored;
    } finally {
      tally.bytes -= bytes;
    }
  };
}
