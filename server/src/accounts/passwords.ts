import { hash, verify } from '@node-rs/argon2';

import type { Platform } from '../platform/services';

type Hashing = Pick<Platform, 'passwordCost'>;

/** NFKC, because a Chinese keyboard can type the same password in full-width forms. */
export function hashPassword({ passwordCost }: Hashing, password: string): Promise<string> {
  return hash(password.normalize('NFKC'), passwordCost);
}

export async function isPassword(
  platform: Hashing,
  password: string,
  stored: string | null | undefined,
): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  // Takes as long as a real check, so that timing does not tell which accounts exist.
  await hashPassword(platform, password);
  return false;
}
