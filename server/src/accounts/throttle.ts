import { tooManyGuesses } from '@safety/domain/accounts/refusals';
import { MINUTE } from '@safety/domain/common/time';

import { remove, type Write } from '../platform/db/writes';
import type { Platform } from '../platform/services';

const WINDOW = 15 * MINUTE;

const GUESSES = {
  /** For one account, from one address. */
  passwordFromAddress: 10,
  /** For one account, from anywhere. It is higher, so that one address cannot lock out the rest. */
  password: 25,
  /** For one sign-in, so that a stranger's guesses never keep its owner from changing the password. */
  currentPassword: 10,
  /** For one account, by someone who knows its password. */
  authenticator: 10,
  /** For one address, behind which a whole plant may be mistyping its codes. */
  code: 200,
};

/** Guesses at one secret in the current quarter of an hour, counted across processes. */
export interface Throttle {
  /** Counts a guess, and refuses one too many. */
  count(): Promise<void>;
  /** Refuses once the guesses are spent, without counting one. */
  check(): Promise<void>;
  forgive(): Write;
}

export function throttle(
  { db, keys, commit }: Platform,
  kind: keyof typeof GUESSES,
  target: string,
  now: number,
): Throttle {
  const expiresAt = (Math.floor(now / WINDOW) + 1) * WINDOW;
  const name = `guess:${keys.digest('throttle', `${kind}:${target}`)}:${expiresAt}`;

  function allow(guess: number): void {
    if (guess > GUESSES[kind]) throw tooManyGuesses(Math.ceil((expiresAt - now) / MINUTE));
  }

  return {
    async count() {
      const counter = { name, expiresAt };
      allow(await commit({ counter, withNumber: (answer) => ({ writes: [], answer }) }));
    },
    async check() {
      const counter = db.selectFrom('counters').select('value').where('name', '=', name);
      allow(((await counter.executeTakeFirst())?.value ?? 0) + 1);
    },
    forgive: () => remove('counters', { name }),
  };
}

/**
 * Limits password guesses by address and by account. An address over its limit adds nothing to the
 * account's count.
 */
export function signInThrottle(
  platform: Platform,
  { account, address }: { account: string; address: string },
  now: number,
): { count(): Promise<void>; forgive(): Write[] } {
  const limits = [
    throttle(platform, 'passwordFromAddress', `${address} ${account}`, now),
    throttle(platform, 'password', account, now),
  ];
  return {
    async count() {
      for (const limit of limits) await limit.count();
    },
    forgive: () => limits.map((limit) => limit.forgive()),
  };
}
