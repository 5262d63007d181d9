import { hash, verify } from '@node-rs/argon2';

// OWASP's first recommended setting for argon2id, which is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** NFKC, because a Chinese keyboard can type the same password in full-width forms. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), COST);
}

export async function isPassword(
  password: string,
  stored: string | null | undefined,
): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  // Takes as long as a real check, so that timing does not tell which accounts exist.
  await hashPassword(password);
  return false;
}
