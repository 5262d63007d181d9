import { useLanguage } from '@/lib/i18n';
import { serverNow } from '@/lib/time/clock';
import { formatAgo, formatInstant, type Instant } from '@/lib/time/format';

import { useMembership } from './use-membership';
import { useNow } from './use-now';

interface Formats {
  /** `2027-01-06 09:30`, or another pattern that `formatInZone` takes. */
  dateTime: (at: Instant, pattern?: string) => string;
  ago: (at: Instant) => string;
}

/** Shows instants in the organisation's time zone, whatever the device's. */
export function useFormat(): Formats {
  const { timeZone } = useMembership();
  const language = useLanguage();
  // Draws the caller again as time passes, so that `ago` moves.
  useNow();
  return {
    dateTime: (at, pattern) => formatInstant(at, timeZone, pattern),
    ago: (at) => formatAgo(at, serverNow(), timeZone, language),
  };
}
