import { accountApi, type Tokens } from '@safety/domain/accounts/api';

import { i18n } from '@/lib/i18n';
import { newId } from '@/lib/runtime/ids';
import { vault } from '@/lib/storage/vault';

import { ApiError } from './errors';
import { exchange } from './transport';

/** The tokens rotate; the id lasts until sign-out, and tells one sign-in from the next. */
interface SignIn extends Tokens {
  id: string;
}

export async function readSignIn(): Promise<SignIn | null> {
  const secret = await vault.read();
  return secret ? (JSON.parse(secret) as SignIn) : null;
}

export function keepSignIn(signIn: SignIn | null): Promise<void> {
  return vault.write(signIn && JSON.stringify(signIn));
}

/** Refuses once that sign-in is over, so that nothing is sent in the next person's name. */
export async function tokensOf(signInId: string | null): Promise<SignIn> {
  const signIn = await readSignIn();
  if (signIn?.id === signInId) return signIn;
  throw new ApiError(0, 'sign_in_changed', i18n.t('errors:signInChanged'));
}

async function rotate(server: string, expired: SignIn): Promise<SignIn> {
  const latest = await tokensOf(expired.id);
  // Another request or browser tab has already refreshed the token.
  if (latest.refreshToken !== expired.refreshToken || latest.token !== expired.token) return latest;
  const { data } = await exchange(server, {
    method: accountApi.refresh.method,
    path: accountApi.refresh.path,
    body: { refreshToken: latest.refreshToken },
    headers: { 'Idempotency-Key': newId() },
  });
  const renewed = { ...(await tokensOf(expired.id)), ...(data as Tokens) };
  await keepSignIn(renewed);
  return renewed;
}

const renewals = new Map<string, Promise<SignIn>>();

/** Requests that failed on the same expired token share one refresh. */
export function renew(server: string, expired: SignIn): Promise<SignIn> {
  const renewal =
    renewals.get(expired.token) ??
    vault.exclusively(() => rotate(server, expired)).finally(() => renewals.delete(expired.token));
  renewals.set(expired.token, renewal);
  return renewal;
}
