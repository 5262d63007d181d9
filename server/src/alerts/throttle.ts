import { tooManyTries } from '@safety/domain/alerts/channel-refusals';
import { HOUR } from '@safety/domain/common/time';

import type { NumberedOutcome, Outcome } from '../platform/db/writes';

/** For what one person can spend of the operator's messages and quota at the press of a button. */
export function atMostHourly<Answer>(
  most: number,
  name: string,
  now: number,
  outcome: Outcome<Answer>,
): NumberedOutcome<Answer> {
  return {
    counter: { name: `${name}:${Math.floor(now / HOUR)}`, expiresAt: now + HOUR },
    withNumber(count) {
      if (count > most) throw tooManyTries();
      return outcome;
    },
  };
}
