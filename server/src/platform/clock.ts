/** Epoch milliseconds. Passed in, so that tests and the demo can set the time. */
export type Clock = () => number;

export interface WatchedClock {
  clock: Clock;
  /** The highest time that the clock has shown since this was last called. */
  takeHighestTime(): number;
}

export function watchedClock(source: Clock): WatchedClock {
  let highest = 0;
  return {
    clock() {
      const now = source();
      highest = Math.max(highest, now);
      return now;
    },
    takeHighestTime() {
      const taken = highest;
      highest = 0;
      return taken;
    },
  };
}
