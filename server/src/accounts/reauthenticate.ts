import { wrongPassword } from '@safety/domain/accounts/refusals';

import type { Row } from '../platform/db/tables';
import type { Outcome } from '../platform/db/writes';
import type { Account } from '../platform/http/caller';
import type { Platform } from '../platform/services';
import { accountById } from './logins';
import { isPassword } from './passwords';
import { throttle } from './throttle';

/**
 * Asks for the password again, so that an unlocked phone is not enough to change security settings.
 */
export async function reauthenticate(
  platform: Platform,
  { caller, body, now }: { caller: Account; body: { currentPassword: string }; now: number },
): Promise<Outcome<Row<'users'>>> {
  const account = await accountById(platform.db, caller.userId);
  const guesses = throttle(platform, 'currentPassword', caller.sessionId, now);
  await guesses.count();
  if (!(await isPassword(platform, body.currentPassword, account.passwordHash)))
    throw wrongPassword();
  return { writes: [guesses.forgive()], answer: account };
}
