import { authenticatorNeeded, wrongAuthenticatorCode } from '@safety/domain/accounts/refusals';
import { authenticatorApi as api } from '@safety/domain/accounts/security-api';
import { changedMeanwhile } from '@safety/domain/common/refusal';

import type { Row } from '../platform/db/tables';
import { lock, update, type Write } from '../platform/db/writes';
import { type Call, decide, respond, type Route } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { voidResetCodes } from './codes';
import { accountById } from './logins';
import { ownEvents } from './memberships';
import { reauthenticate } from './reauthenticate';
import { endOtherSessions } from './sessions';
import { throttle } from './throttle';

const PURPOSE = 'authenticator';

/** The step that this code belongs to. A phone's clock may be one step out. */
async function stepOf(key: string, typed: string, now: number): Promise<number> {
  const { TOTP } = await import('otpauth');
  const totp = new TOTP({ secret: key });
  const token = typed.normalize('NFKC').replace(/\D/g, '');
  const drift = totp.validate({ token, timestamp: now, window: 1 });
  if (drift === null) throw wrongAuthenticatorCode();
  return totp.counter({ timestamp: now }) + drift;
}

/**
 * Uses up an authenticator code if the account needs one. The write fails if its two-step setting
 * changes meanwhile.
 */
export async function secondFactor(
  platform: Platform,
  { id, authenticatorKey, authenticatorStep }: Row<'users'>,
  code: string | undefined,
  now: number,
): Promise<Write[]> {
  const asRead = { id, authenticatorKey, authenticatorStep };
  if (authenticatorKey === null) return [lock('users', asRead)];
  if (!code) throw authenticatorNeeded();
  const guesses = throttle(platform, 'authenticator', id, now);
  await guesses.count();
  const step = await stepOf(platform.keys.unseal(PURPOSE, authenticatorKey), code, now);
  if (step <= (authenticatorStep ?? 0)) throw wrongAuthenticatorCode();
  return [update('users', asRead, { authenticatorStep: step }), guesses.forgive()];
}

export async function removeAuthenticator(
  { db }: Platform,
  id: string,
  now: number,
): Promise<Write[]> {
  return [
    update('users', { id }, { authenticatorKey: null, authenticatorStep: null }),
    ...(await ownEvents(db, id, 'authenticator_off', now)),
  ];
}

async function turnOn(platform: Platform, call: Call<typeof api.turnOn>): Promise<Write[]> {
  const { caller, body, now } = call;
  const { writes, answer: account } = await reauthenticate(platform, call);
  if (account.authenticatorKey !== null) throw changedMeanwhile();
  const authenticatorStep = await stepOf(body.key, body.code, now);
  const authenticatorKey = platform.keys.seal(PURPOSE, body.key);
  const { id } = account;
  return [
    update('users', { id, authenticatorKey: null }, { authenticatorKey, authenticatorStep }),
    ...writes,
    ...endOtherSessions(caller, now),
    // Voids admins' reset codes: from now on only the operator may reset this account.
    voidResetCodes(id),
    ...(await ownEvents(platform.db, id, 'authenticator_on', now)),
  ];
}

async function turnOff(platform: Platform, call: Call<typeof api.turnOff>): Promise<Write[]> {
  const { caller, body, now } = call;
  const { writes, answer: account } = await reauthenticate(platform, call);
  if (account.authenticatorKey === null) throw changedMeanwhile();
  return [
    ...(await secondFactor(platform, account, body.code, now)),
    ...(await removeAuthenticator(platform, account.id, now)),
    ...writes,
    ...endOtherSessions(caller, now),
  ];
}

export function authenticatorRoutes(platform: Platform): Route[] {
  const { db } = platform;
  return [
    respond(api.status, async ({ caller }) => ({
      on: (await accountById(db, caller.userId)).authenticatorKey !== null,
    })),
    respond(api.newKey, async ({ caller }) => {
      const { TOTP } = await import('otpauth');
      const { phone, email } = await accountById(db, caller.userId);
      const totp = new TOTP({ issuer: 'Workplace Safety', label: phone ?? email ?? undefined });
      return { key: totp.secret.base32, uri: totp.toString() };
    }),
    decide(api.turnOn, async (call) => ({ writes: await turnOn(platform, call), answer: {} })),
    decide(api.turnOff, async (call) => ({ writes: await turnOff(platform, call), answer: {} })),
  ];
}
