import { MINUTE } from '@safety/domain/common/time';

/** Counts one use of `key`, and says whether it is within `most` for the clock's current minute. */
type RateLimiter = (key: string, most: number, now: number) => boolean;

/** Counts in memory, so each process has an allowance of its own. */
export function rateLimiter(): RateLimiter {
  const counts = new Map<string, number>();
  let minute = 0;
  return (key, most, now) => {
    if (minute !== Math.floor(now / MINUTE)) counts.clear();
    minute = Math.floor(now / MINUTE);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count <= most;
  };
}
