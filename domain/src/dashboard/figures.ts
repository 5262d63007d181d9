import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '../common/time';
import type { Tally } from './api';

export interface Period {
  from: Day;
  to: Day;
}

export function monthOf(day: Day): Period {
  const month = day.slice(0, 7);
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(day))}` };
}

/** Null with no rounds. Rounded down, so that 100 means that every round is done. */
export function completionPercent({ done, pending, overdue }: Tally): number | null {
  const all = done + pending + overdue;
  return all === 0 ? null : Math.floor((100 * done) / all);
}
