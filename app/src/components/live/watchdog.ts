export type Health = 'starting' | 'live' | 'stalled' | 'lost';

const STALLED_AFTER_MS = 2000;
const LOST_AFTER_MS = 7000;
/** Short stalls add up to a picture that is no longer live. */
const MOST_LAG_MS = 4000;

/** Judges a stream by whether its position moves: players report stalls late, or not at all. */
export function createWatchdog(startedAt: number): (seconds: number, now: number) => Health {
  let last: { seconds: number; at: number } | undefined;
  let leastOffset = Infinity;

  return (seconds, now) => {
    last ??= { seconds, at: startedAt };
    if (seconds > last.seconds) {
      last = { seconds, at: now };
      const offset = now - seconds * 1000;
      leastOffset = Math.min(leastOffset, offset);
      return offset - leastOffset > MOST_LAG_MS ? 'lost' : 'live';
    }
    // A live window can move under the player, which then counts from further on.
    if (seconds < last.seconds) [last.seconds, leastOffset] = [seconds, Infinity];
    const still = now - last.at;
    if (still > LOST_AFTER_MS) return 'lost';
    if (last.at === startedAt) return 'starting';
    return still > STALLED_AFTER_MS ? 'stalled' : 'live';
  };
}
