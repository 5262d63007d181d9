import type { Period } from '@safety/domain/common/period';
import type { Figure } from '@safety/domain/dashboard/figures';
import type { HazardFilter } from '@safety/domain/hazards/filter';
import type { Href } from 'expo-router';

/** The filter that narrows a list to what one tally counts. */
export type Within = Pick<HazardFilter, 'departmentId' | 'group'>;

/** The hazards open above the dashboard and not in their own tab, so that Back returns to it. */
export function hazardsLink(within: Within, params: object): Href {
  return { pathname: '/dashboard/hazards', params: { ...within, ...params } };
}

export function roundsLink(within: Within, params: object): Href {
  return { pathname: '/tasks/all', params: { ...within, ...params } };
}

const OPEN = {
  open: { state: 'open' },
  openMajor: { state: 'open', level: 'major' },
  openOverdue: { overdue: 'true' },
};
const CLOSED = { fixedOnTime: 'onTime', fixedLate: 'late' };

export type Counted =
  keyof typeof OPEN | keyof typeof CLOSED | Figure | 'done' | 'pending' | 'overdue' | 'late';

/** The list behind one figure of a tally. */
export function linkTo(name: Counted, within: Within, period: Period): Href {
  switch (name) {
    case 'done':
    case 'pending':
    case 'overdue':
      return roundsLink(within, { ...period, state: name });
    case 'late':
      return roundsLink(within, { ...period, late: 'true' });
    case 'open':
    case 'openMajor':
    case 'openOverdue':
      return hazardsLink(within, OPEN[name]);
    case 'fixedOnTime':
    case 'fixedLate':
      return hazardsLink(within, { ...period, figure: 'fixed', closure: CLOSED[name] });
    default:
      return hazardsLink(within, { ...period, figure: name });
  }
}
