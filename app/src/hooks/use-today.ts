import { type Day, dayOf } from '@safety/domain/common/time';

import { useMembership } from './use-membership';
import { useClock } from './use-now';

/** By the server's clock and the organisation's time zone, whatever the device's. */
export function useToday(): Day {
  const { timeZone } = useMembership();
  return useClock((now) => dayOf(now, timeZone));
}
