import { expect, test } from 'vitest';

import { MINUTE, SECOND } from '../../common/time';
import { nextTry } from '../delivery';

const alert = { event: 'hazard_reported', createdAt: 0, retries: 0, urgent: 0 } as const;

test.each([
  [{ retries: 0 }, 2 * SECOND, 4 * SECOND],
  [{ retries: 3 }, 16 * SECOND, 32 * SECOND],
  [{ retries: 5000 }, 2.5 * MINUTE, 5 * MINUTE],
  [{ retries: 5000, urgent: 1 as const }, 30 * SECOND, MINUTE],
])('after %o the next try is spread from %i to %i ms', (fields, least, most) => {
  const tries = [0, 1].map((chance) => nextTry({ ...alert, ...fields }, 'unavailable', 0, chance));
  expect(tries).toEqual([least, most]);
});
