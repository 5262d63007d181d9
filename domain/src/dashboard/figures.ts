import { type Day, shiftDay } from '../common/time';
import type { Tally } from './api';

export interface Period {
  from: Day;
  to: Day;
}

export function monthOf(day: Day): Period {
  const firstOf = (within: Day): Day => `${within.slice(0, 8)}01`;
  return { from: firstOf(day), to: shiftDay(firstOf(shiftDay(firstOf(day), 31)), -1) };
}

/** Null with no rounds. Rounded down, so that 100 means that every round is done. */
export function completionPercent({ done, pending, overdue }: Tally): number | null {
  const all = done + pending + overdue;
  return all === 0 ? null : Math.floor((100 * done) / all);
}
