import { tooManyTries } from '@safety/domain/alerts/channel-refusals';
import { HOUR } from '@safety/domain/common/time';

import type { NumberedOutcome, Outcome } from '../platform/db/writes';

/** Limits actions that let one person use up the operator's SMS or WeChat quota. */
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
