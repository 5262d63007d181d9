import { accountApi } from '@safety/domain/accounts/api';
import { DAY, MINUTE } from '@safety/domain/common/time';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import {
  addPerson,
  createOrganisation,
  nextPhone,
  PASSWORD,
  redeem,
} from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';
import { setWechat } from '../wechat';

let server, operator, admin;
beforeAll(async () => {
  server = await startServer();
  operator = await createOrganisation(server);
  admin = await createOrganisation(server);
});
afterAll(() => server.close());

const signIn = (login, password = PASSWORD) =>
  server.anonymous.call(accountApi.signIn, { body: { login, password } });
const refresh = ({ refreshToken }) =>
  server.anonymous.call(accountApi.refresh, { body: { refreshToken } });
const useCode = (code, password = PASSWORD, headers = {}) =>
  server.anonymous.call(accountApi.redeemInvite, { body: { code, password }, headers });
const me = ({ token }) =>
  server.anonymous.call(accountApi.me, { headers: { authorization: `Bearer ${token}` } });
const worker = (fields) => addPerson(server, admin, 'Wen', ['worker'], fields);
const invite = (by, phone = nextPhone()) =>
  by.call(peopleApi.invite, { body: { name: 'Wen', phone, roles: ['leader'] } });
const newCode = (by, { id }) => by.call(peopleApi.issueCode, { params: { id } });

describe('signing in', () => {
  test('takes a phone or e-mail however it is typed', async () => {
    const { id } = await worker({ phone: '139 1234 5678', email: 'Wen@Example.com' });
    for (const login of [
      '13912345678',
      ' +86 139-1234-5678 ',
      '008613912345678',
      '8613912345678',
      '１３９１２３４５６７８',
      '\u202d139 1234 5678\u202c',
      'WEN@example.COM ',
    ]) {
      expect((await me(await signIn(login))).id, login).toBe(id);
    }
  });

  test('stores an argon2id hash, and answers alike for a wrong password and no account', async () => {
    const { id, phone } = await worker();
    const account = server.db.selectFrom('users').selectAll().where('id', '=', id);
    expect((await account.executeTakeFirst()).passwordHash).toMatch(/^\$argon2id\$/);
    await refused(signIn(phone, 'wrong'), 401, 'wrong_credentials');
    await refused(signIn('nobody'), 401, 'wrong_credentials');
  });

  test('allows ten guesses a quarter of an hour, even all at once', async () => {
    const { phone } = await worker();
    const guesses = await Promise.allSettled(
      Array.from({ length: 14 }, (_, i) => signIn(phone, `guess ${i}`)),
    );
    expect(guesses.filter(({ reason }) => reason.status === 429)).toHaveLength(4);
    await refused(signIn(`+86${phone}`), 429, 'too_many_attempts');
    await signIn(admin.phone);
    server.clock.advance(15 * MINUTE);
    await signIn(phone);
  });

  test('answers in the language asked for, and Chinese by default', async () => {
    const message = async (language) => {
      const request = {
        body: { login: 'x', password: 'y' },
        headers: { 'accept-language': language },
      };
      return (await (await server.anonymous.send(accountApi.signIn, request)).json()).message;
    };
    expect(await message('en-GB,en;q=0.9')).toMatch(/password is wrong/);
    expect(await message('zh-CN')).toBe('账号或密码不正确。');
    expect(await message('*')).toBe('账号或密码不正确。');
  });
});

describe('tokens', () => {
  test('expire in a quarter of an hour, and one kind is not the other', async () => {
    const { tokens } = await worker();
    await refused(me({ token: tokens.refreshToken }), 401, 'unauthenticated');
    await refused(refresh({ refreshToken: tokens.token }), 401, 'refresh_refused');
    server.clock.advance(15 * MINUTE);
    await refused(me(tokens), 401, 'unauthenticated');
    await me(await refresh(tokens));
  });

  test('rotate, survive a lost answer, and end the session when an old one comes back', async () => {
    const { tokens: first } = await worker();
    const lost = await refresh(first);
    const second = await refresh(first);
    expect(second.refreshToken).toBe(lost.refreshToken);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    const third = await refresh(second);
    await refused(refresh(first), 401, 'refresh_refused');
    await refused(refresh(third), 401, 'refresh_refused');
    await refused(me(third), 401, 'unauthenticated');
  });

  test('stop at once on signing out', async () => {
    const person = await worker();
    await person.call(accountApi.signOut);
    await refused(me(person.tokens), 401, 'unauthenticated');
    await refused(refresh(person.tokens), 401, 'refresh_refused');
  });

  test('on other devices end with a change of password', async () => {
    const person = await worker();
    const elsewhere = await signIn(person.phone);
    const change = (currentPassword) =>
      person.call(accountApi.changePassword, { body: { currentPassword, password: 'a new one!' } });
    await refused(change('wrong'), 403, 'wrong_password');
    await change(PASSWORD);
    await me(person.tokens);
    await refused(me(elsewhere), 401, 'unauthenticated');
    await refused(signIn(person.phone), 401, 'wrong_credentials');
    await signIn(person.phone, 'a new one!');
  });
});

describe('invite codes', () => {
  test('forgive typing, work once, and survive a lost answer', async () => {
    const { id, inviteCode } = await invite(admin);
    const typed = ` ${inviteCode.toLowerCase().replace('-', ' ').replaceAll('0', 'o')}`;
    const key = { 'idempotency-key': 'first try' };
    const tokens = await useCode(typed, PASSWORD, key);
    expect((await me(tokens)).id).toBe(id);
    expect(await useCode(typed, PASSWORD, key)).toEqual(tokens);
    await refused(useCode(inviteCode), 400, 'bad_invite_code');
  });

  test('let only one of two people in at once', async () => {
    const { inviteCode } = await invite(admin);
    const results = await Promise.allSettled([
      useCode(inviteCode, 'password 1'),
      useCode(inviteCode, 'password 2'),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expire in seven days, or when replaced', async () => {
    const person = await invite(admin);
    const second = await newCode(admin, person);
    await refused(useCode(person.inviteCode), 400, 'bad_invite_code');
    server.clock.advance(7 * DAY);
    await refused(useCode(second.inviteCode), 400, 'bad_invite_code');
  });

  test("never set an existing account's password, and grant nothing until redeemed", async () => {
    const person = await worker();
    const { id, inviteCode: code } = await invite(operator, person.phone);
    expect(id).toBe(person.id);
    await refused(useCode(code, 'taken over'), 409, 'sign_in_to_join');
    const there = { headers: { 'x-org-id': operator.orgId } };
    await refused(person.call(organisationApi.structure, there), 403, 'not_a_member');
    await refused(admin.call(accountApi.join, { body: { code } }), 400, 'bad_invite_code');

    await person.call(accountApi.join, { body: { code } });
    await person.call(peopleApi.list, there);
    await refused(person.call(peopleApi.list), 403, 'forbidden');
    const unnamed = apiClient(server.url, person.tokens).call(organisationApi.structure);
    await refused(unnamed, 400, 'organisation_needed');
  });

  test("that went to a stranger's account by a typing slip are not corrected into place", async () => {
    const { id } = await invite(operator, (await worker()).phone);
    const edit = (body) => operator.call(peopleApi.update, { params: { id }, body });
    await refused(edit({ phone: nextPhone() }), 409, 'invite_afresh');
    await edit({ email: 'same.person@example.com' });
  });

  test('cannot be guessed for long', async () => {
    const { inviteCode } = await invite(admin);
    await Promise.allSettled(Array.from({ length: 200 }, (_, i) => useCode(`WRONG${i}`)));
    await refused(useCode(inviteCode), 429, 'too_many_attempts');
    server.clock.advance(15 * MINUTE);
    await useCode(inviteCode);
  });
});

describe('resetting a password', () => {
  test('takes a code from the admin, and ends earlier sign-ins', async () => {
    const person = await worker();
    await useCode((await newCode(admin, person)).inviteCode, 'a new one!');
    await refused(me(person.tokens), 401, 'unauthenticated');
    await signIn(person.phone, 'a new one!');
  });

  test('unbinds whichever WeChat was hearing its alerts', async () => {
    const person = await worker();
    const { commit, directoryOf, db } = server.services;
    const bound = async () => (await directoryOf(admin.orgId)).members.get(person.id).wechatOpenid;
    await commit(await setWechat(db, person.id, 'someone-else', server.clock.now()));
    expect(await bound()).toBe('someone-else');
    await useCode((await newCode(admin, person)).inviteCode);
    expect(await bound()).toBeNull();
  });

  test('passes to the operator once the account joins another organisation', async () => {
    const person = await worker();
    const earlier = await newCode(admin, person);
    const { inviteCode: code } = await invite(operator, person.phone);
    await person.call(accountApi.join, { body: { code } });
    await refused(useCode(earlier.inviteCode), 400, 'bad_invite_code');
    await refused(newCode(admin, person), 403, 'only_operator_resets');
    await redeem(server, (await newCode(operator, person)).inviteCode, person.phone);
  });

  test("is never another admin's to do for the operator", async () => {
    const colleague = await addPerson(server, operator, 'Second Admin', ['admin']);
    await refused(newCode(colleague, operator), 403, 'only_operator_resets');
    const body = { phone: nextPhone() };
    await colleague.call(peopleApi.update, { params: { id: operator.id }, body });
    expect((await me(await signIn(operator.phone))).isOperator).toBe(true);
  });
});

describe('at the same moment', () => {
  /** Lets `interrupt` happen after the next write to `table` is decided, and before it is stored. */
  function before(table, interrupt) {
    const { commit } = server.services;
    const spy = vi.spyOn(server.services, 'commit').mockImplementation(async (decision) => {
      if (decision.writes?.some((write) => write.table === table)) {
        spy.mockRestore();
        await interrupt();
      }
      return commit(decision);
    });
  }

  test('a sign-in with the old password does not outlive the change', async () => {
    const person = await worker();
    let intruder;
    before('users', async () => (intruder = await signIn(person.phone)));
    const body = { currentPassword: PASSWORD, password: 'a new one!' };
    await person.call(accountApi.changePassword, { body });
    await refused(me(intruder), 401, 'unauthenticated');
    await me(person.tokens);
  });

  test('a reset gains no organisation that the person was joining', async () => {
    const person = await worker();
    const { inviteCode: code } = await invite(operator, person.phone);
    const reset = await newCode(admin, person);
    let intruder;
    before('memberships', async () => (intruder = await useCode(reset.inviteCode, 'taken over')));
    await expect(person.call(accountApi.join, { body: { code } })).rejects.toMatchObject({
      status: 401,
    });
    expect((await me(intruder)).memberships.map(({ orgId }) => orgId)).toEqual([admin.orgId]);
  });

  test('no reset code is issued for someone who is joining another organisation', async () => {
    const person = await worker();
    const { inviteCode: code } = await invite(operator, person.phone);
    before('inviteCodes', () => person.call(accountApi.join, { body: { code } }));
    await refused(newCode(admin, person), 403, 'only_operator_resets');
  });
});
