import { type Day, dayOf } from '@safety/domain/common/time';

import { serverNow } from '@/lib/time/clock';

import { useMembership } from './use-membership';

/** By the server's clock and the organisation's time zone, whatever the device's. */
export function useToday(): Day {
  return dayOf(serverNow(), useMembership().timeZone);
}
