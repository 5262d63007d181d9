import { accountApi, type Tokens } from '@safety/domain/accounts/api';
import {
  badInviteCode,
  signInToJoin,
  wrongCredentials,
  wrongPassword,
} from '@safety/domain/accounts/refusals';

import type { Database, Row } from '../platform/db/tables';
import { type Outcome, update, type Write } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import { type Call, decide, respond } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { redeemCode, voidResetCodes } from './codes';
import { accountById, accountsWith, contactsOfLogin } from './logins';
import { membershipsOf, ownEvents } from './memberships';
import { hashPassword, isPassword } from './passwords';
import {
  endOtherSessions,
  endSessions,
  openSession,
  rotateSession,
  stillSignedIn,
} from './sessions';
import { throttle } from './throttle';
import { setWechat } from './wechat';

async function setPassword({ id, passwordHash }: Row<'users'>, password: string): Promise<Write> {
  return update('users', { id, passwordHash }, { passwordHash: await hashPassword(password) });
}

async function signIn(
  platform: Platform,
  { body, now }: Call<typeof accountApi.signIn>,
): Promise<Tokens> {
  const { db, keys, commit } = platform;
  const contacts = contactsOfLogin(body.login);
  const [account] = await accountsWith(db, contacts);
  const target = account?.id ?? contacts.phone ?? contacts.email ?? body.login;
  const guesses = throttle(platform, 'password', target, now);
  // Counted first, so that guesses sent all at once gain nothing.
  await guesses.count();
  if (!(await isPassword(body.password, account?.passwordHash)) || !account)
    throw wrongCredentials();
  const { writes, answer } = openSession(keys, account.id, now);
  const events = await ownEvents(db, account.id, 'sign_in', now);
  // A password that is being replaced at this very moment must not open a session.
  const { id, passwordHash } = account;
  const stillTheirs = update('users', { id, passwordHash }, { passwordHash });
  return commit({ writes: [stillTheirs, ...writes, guesses.forgive(), ...events], answer });
}

/** Whoever held the account before may have bound their own WeChat, and would go on hearing. */
async function afterReset(
  db: Database,
  { id: userId, wechatOpenid }: Row<'users'>,
  now: number,
): Promise<Write[]> {
  const events = await ownEvents(db, userId, 'reset_password', now);
  return wechatOpenid ? [...(await setWechat(db, userId, null, now)), ...events] : events;
}

async function redeemWithPassword(
  platform: Platform,
  { body, request, language, now }: Call<typeof accountApi.redeemInvite>,
): Promise<Outcome<Tokens>> {
  const { db, keys } = platform;
  const typed = { code: body.code, address: request.ip, language };
  const { purpose, membership, writes } = await redeemCode(platform, typed, now);
  const account = await accountById(db, membership.userId);
  if (purpose === 'join' && account.passwordHash) throw signInToJoin();
  const session = openSession(keys, account.id, now);
  return {
    writes: [
      ...writes,
      await setPassword(account, body.password),
      endSessions({ userId: account.id }, now),
      throttle(platform, 'password', account.id, now).forgive(),
      ...session.writes,
      ...(purpose === 'reset' ? await afterReset(db, account, now) : []),
    ],
    answer: session.answer,
  };
}

async function changePassword(
  platform: Platform,
  { caller, body, now }: Call<typeof accountApi.changePassword>,
): Promise<Write[]> {
  const { db } = platform;
  const account = await accountById(db, caller.userId);
  const guesses = throttle(platform, 'password', account.id, now);
  await guesses.count();
  if (!(await isPassword(body.currentPassword, account.passwordHash))) throw wrongPassword();
  return [
    await setPassword(account, body.password),
    ...endOtherSessions(caller, now),
    voidResetCodes(account.id),
    guesses.forgive(),
    ...(await ownEvents(db, account.id, 'change_password', now)),
  ];
}

export function accountsFeature(platform: Platform): Feature {
  const { db } = platform;
  return {
    routes: [
      respond(accountApi.signIn, (call) => signIn(platform, call)),
      respond(accountApi.refresh, ({ body, now }) =>
        rotateSession(platform, body.refreshToken, now),
      ),
      decide(accountApi.redeemInvite, (call) => redeemWithPassword(platform, call)),
      decide(accountApi.signOut, async ({ caller, now }) => ({
        writes: [
          endSessions({ id: caller.sessionId }, now),
          ...(await ownEvents(db, caller.userId, 'sign_out', now)),
        ],
        answer: {},
      })),
      decide(accountApi.changePassword, async (call) => ({
        writes: await changePassword(platform, call),
        answer: {},
      })),
      decide(accountApi.join, async ({ caller, body, request, language, now }) => {
        const typed = { code: body.code, address: request.ip, language };
        const { purpose, membership, writes } = await redeemCode(platform, typed, now);
        if (purpose !== 'join' || membership.userId !== caller.userId) throw badInviteCode();
        // An admin who resets the password at this moment must not gain the new organisation.
        const answer = { orgId: membership.orgId };
        return { writes: [stillSignedIn(caller.sessionId), ...writes], answer };
      }),
      decide(accountApi.setLanguage, async ({ caller: { userId }, body }) => ({
        writes: (await membershipsOf(db, userId))
          .filter(({ language }) => language !== body.language)
          .map(({ orgId }) => update('memberships', { orgId, userId }, body)),
        answer: {},
      })),
    ],
  };
}
