import { accountApi, type Tokens } from '@safety/domain/accounts/api';
import { badInviteCode, signInToJoin, wrongCredentials } from '@safety/domain/accounts/refusals';

import type { Row } from '../platform/db/tables';
import { lock, type Outcome, raiseRevision, update, type Write } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import { type Call, decide, respond } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { authenticatorRoutes, removeAuthenticator, secondFactor } from './authenticator';
import { redeemCode, voidResetCodes } from './codes';
import { refuseGuessable } from './guessable';
import { accountById, accountsWith, contactsOfLogin } from './logins';
import { membershipsOf, ownEvents } from './memberships';
import { hashPassword, isPassword } from './passwords';
import { reauthenticate } from './reauthenticate';
import {
  endOtherSessions,
  endSessions,
  openSession,
  rotateSession,
  sessionCleaner,
  stillSignedIn,
} from './sessions';
import { signInsRoutes } from './sign-ins';
import { signInThrottle } from './throttle';
import { setWechat } from './wechat';

async function setPassword(
  platform: Platform,
  { id, passwordHash }: Row<'users'>,
  password: string,
): Promise<Write> {
  return update(
    'users',
    { id, passwordHash },
    { passwordHash: await hashPassword(platform, password) },
  );
}

async function signIn(
  platform: Platform,
  { body, request, now }: Call<typeof accountApi.signIn>,
): Promise<Tokens> {
  const { db, keys, commit } = platform;
  const contacts = contactsOfLogin(body.login);
  const [account] = await accountsWith(db, contacts);
  const target = account?.id ?? contacts.phone ?? contacts.email ?? body.login;
  const guesses = signInThrottle(platform, { account: target, address: request.ip }, now);
  // Counted first, so that guesses sent all at once gain nothing.
  await guesses.count();
  if (!(await isPassword(platform, body.password, account?.passwordHash)) || !account)
    throw wrongCredentials();
  const spent = await secondFactor(platform, account, body.code, now);
  const { writes, answer } = openSession(keys, account.id, { request, now });
  const events = await ownEvents(db, account.id, 'sign_in', now);
  // The write fails if the password changes meanwhile, so an old password opens no session.
  const { id, passwordHash } = account;
  const stillTheirs = lock('users', { id, passwordHash });
  return commit({
    writes: [stillTheirs, ...spent, ...writes, ...guesses.forgive(), ...events],
    answer,
  });
}

/** Removes the WeChat link and authenticator, which whoever had the account before may have set. */
async function afterReset(
  platform: Platform,
  { id: userId, wechatOpenid, authenticatorKey }: Row<'users'>,
  now: number,
): Promise<Write[]> {
  const { db } = platform;
  return [
    ...(wechatOpenid ? await setWechat(db, userId, null, now) : []),
    ...(authenticatorKey ? await removeAuthenticator(platform, userId, now) : []),
    ...(await ownEvents(db, userId, 'reset_password', now)),
  ];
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
  await refuseGuessable(body.password, account);
  const session = openSession(keys, account.id, { request, now });
  return {
    writes: [
      ...writes,
      await setPassword(platform, account, body.password),
      ...endSessions({ userId: account.id }, now),
      ...signInThrottle(platform, { account: account.id, address: request.ip }, now).forgive(),
      ...session.writes,
      ...(purpose === 'reset' ? await afterReset(platform, account, now) : []),
    ],
    answer: session.answer,
  };
}

async function changePassword(
  platform: Platform,
  call: Call<typeof accountApi.changePassword>,
): Promise<Write[]> {
  const { db } = platform;
  const { caller, body, now } = call;
  // First, so that looking for a good password uses up no guesses at the current one.
  await refuseGuessable(body.password, await accountById(db, caller.userId));
  const { writes, answer: account } = await reauthenticate(platform, call);
  return [
    await setPassword(platform, account, body.password),
    ...endOtherSessions(caller, now),
    voidResetCodes(account.id),
    ...writes,
    ...(await ownEvents(db, account.id, 'change_password', now)),
  ];
}

export function accountsFeature(platform: Platform): Feature {
  const { db } = platform;
  return {
    workers: [sessionCleaner(db)],
    routes: [
      ...signInsRoutes(platform),
      ...authenticatorRoutes(platform),
      respond(accountApi.signIn, (call) => signIn(platform, call)),
      respond(accountApi.refresh, ({ body, now }) =>
        rotateSession(platform, body.refreshToken, now),
      ),
      decide(accountApi.redeemInvite, (call) => redeemWithPassword(platform, call)),
      decide(accountApi.signOut, async ({ caller, now }) => ({
        writes: [
          ...endSessions({ id: caller.sessionId }, now),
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
          .flatMap(({ orgId }) => [
            update('memberships', { orgId, userId }, body),
            raiseRevision(orgId),
          ]),
        answer: {},
      })),
    ],
  };
}
