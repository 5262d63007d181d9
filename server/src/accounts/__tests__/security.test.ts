import { accountApi } from '@safety/domain/accounts/api';
import { authenticatorApi, signInsApi } from '@safety/domain/accounts/security-api';
import { auditApi } from '@safety/domain/audit/api';
import { DAY, MINUTE, SECOND } from '@safety/domain/common/time';
import { organisationApi } from '@safety/domain/organisations/api';
import { operatorApi } from '@safety/domain/organisations/operator-api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { addPerson, createOrganisation, nextPhone, PASSWORD } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';
import { authenticatorCode } from './support';

let server, operator, admin;
beforeAll(async () => {
  server = await startServer({ env: { TRUST_PROXY: '127.0.0.1' } });
  operator = await createOrganisation(server);
  admin = await createOrganisation(server);
});
afterAll(() => server.close());

const worker = (fields = {}) => addPerson(server, admin, 'Wen', ['worker'], fields);
const invite = (by, phone = nextPhone()) =>
  by.call(peopleApi.invite, { body: { name: 'Wen', phone, roles: ['worker'] } });
const enter = async (endpoint, body, headers = {}) =>
  apiClient(server.url, await server.anonymous.call(endpoint, { body, headers }));
const signIn = ({ phone }, more = {}, headers = {}) =>
  enter(accountApi.signIn, { login: phone, password: PASSWORD, ...more }, headers);
const useCode = ({ inviteCode: code }, more = {}) =>
  enter(accountApi.redeemInvite, { code, password: PASSWORD, ...more });
const signedOut = (client) => refused(client.call(accountApi.me), 401, 'unauthenticated');
const actionsOn = async ({ id }) =>
  (await admin.call(auditApi.search, { query: { limit: 200 } })).items
    .filter(({ entityId }) => entityId === id)
    .map(({ action }) => action);

describe('a new password', () => {
  test("is refused if it is common, a pattern, a word of this product or the person's own login", async () => {
    const person = await worker({ phone: '13957204816', email: 'wen.lanzhou@example.com' });
    const change = (password) =>
      person.call(accountApi.changePassword, { body: { currentPassword: PASSWORD, password } });
    for (const password of [
      ...['Password123', 'ｑｗｅｒｔｙ１２３', '88888888', '520520520', '23456789', 'woaini1314'],
      ...['Safety@2027', 'anquan123', '13957204816', 'w57204816', 'Wen.Lanzhou'],
    ]) {
      await refused(change(password), 400, 'guessable_password');
    }
    const long = '车间里的一句话，没有数字'.padEnd(128, '。');
    await change(long);
    await refused(signIn(person, { password: long.slice(0, -1) }), 401, 'wrong_credentials');
    await signIn(person, { password: long });
  });

  test('is screened with a code whoever sends it, and the code survives the refusal', async () => {
    const person = await invite(admin);
    await refused(useCode(person, { password: 'password123' }), 400, 'guessable_password');
    await useCode(person);
  });

  test("is screened for the operator's own account", async () => {
    const empty = await startServer();
    onTestFinished(() => empty.close());
    const token = new URL(await empty.setupLink()).searchParams.get('token');
    const body = {
      name: 'W',
      adminName: 'A',
      adminPhone: nextPhone(),
      token,
      password: 'admin123',
    };
    await refused(empty.anonymous.call(organisationApi.setUp, { body }), 400, 'guessable_password');
  });
});

describe("a stranger's guesses", () => {
  const from = (host) => ({ 'x-forwarded-for': `192.0.2.${host}` });
  const checkedGuesses = async (person, host) => {
    const guess = () => signIn(person, { password: 'wrong' }, from(host)).catch(({ code }) => code);
    const codes = await Promise.all(Array.from({ length: 30 }, guess));
    return codes.filter((code) => code === 'wrong_credentials').length;
  };

  test('from one address keep nobody out at another', async () => {
    const person = await worker();
    expect(await checkedGuesses(person, 1)).toBe(10);
    await signIn(person, {}, from(2));
    await refused(signIn(person, {}, from(1)), 429, 'too_many_attempts');
  });

  test('from many addresses stop at 25, and never block a change of password or a reset', async () => {
    const person = await worker();
    const checked = [];
    for (const host of [1, 2, 3]) checked.push(await checkedGuesses(person, host));
    expect(checked).toEqual([10, 10, 5]);
    await refused(signIn(person), 429, 'too_many_attempts');
    const body = { currentPassword: PASSWORD, password: 'a new one!' };
    await person.call(accountApi.changePassword, { body });
    await useCode(await admin.call(peopleApi.issueCode, { params: { id: person.id } }));
    await signIn(person);
  });

  test('on a phone left signed in stop at ten', async () => {
    const person = await worker();
    const end = (currentPassword) => person.call(signInsApi.end, { body: { currentPassword } });
    for (let guess = 0; guess < 10; guess++) await refused(end('wrong'), 403, 'wrong_password');
    await refused(end(PASSWORD), 429, 'too_many_attempts');
  });
});

describe('sign-ins', () => {
  const list = (by, query = {}) => by.call(signInsApi.list, { query });
  const end = (by, more = {}) =>
    by.call(signInsApi.end, { body: { currentPassword: PASSWORD, ...more } });

  test('are listed by device, and their owner ends one or all with the password', async () => {
    const person = await worker();
    const from = (agent) => {
      server.clock.advance(SECOND);
      return signIn(person, {}, { 'user-agent': agent });
    };
    const phone = await from('okhttp/4.12.0');
    const desk = await from('Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0');
    const first = await list(person, { limit: 2 });
    expect(first.items).toMatchObject([
      { device: 'Edge · Windows', current: false },
      { device: 'Android', current: false },
    ]);
    expect(await list(person, { cursor: first.next })).toMatchObject({
      items: [{ device: null, current: true }],
      next: null,
    });

    const signInId = first.items[1].id;
    await refused(end(person, { signInId, currentPassword: 'wrong' }), 403, 'wrong_password');
    await end(admin, { signInId });
    await phone.call(accountApi.me);
    await end(person, { signInId });
    await signedOut(phone);
    await desk.call(accountApi.me);
    await end(person);
    await signedOut(desk);
    expect((await list(person)).items).toMatchObject([{ current: true }]);
    expect(await actionsOn(person)).toContain('end_sign_ins');
  });

  test("are ended by the person's admin, but not by one who has only invited them", async () => {
    const person = await worker();
    const params = { id: (await invite(operator, person.phone)).id };
    await refused(operator.call(peopleApi.signOut, { params }), 404, 'not_found');
    await person.call(accountApi.me);
    await admin.call(peopleApi.signOut, { params });
    await signedOut(person);
    expect(await actionsOn(person)).toContain('force_sign_out');
    await signIn(person);
  });

  test('last 90 days unused and a year in all, and are then cleared', async () => {
    const own = await startServer();
    onTestFinished(() => own.close());
    const busy = await createOrganisation(own);
    const idle = await addPerson(own, busy, 'Wen', ['worker']);
    for (let turn = 1; turn <= 7; turn++) {
      own.clock.advance(52 * DAY);
      await busy.call(accountApi.me);
      if (turn === 2) await signedOut(idle);
    }
    own.clock.advance(DAY - MINUTE);
    await busy.call(accountApi.me);
    own.clock.advance(MINUTE);
    await signedOut(busy);
    await own.sweep();
    expect(await own.db.selectFrom('sessions').select('id').execute()).toEqual([]);
  });
});

describe('an authenticator app', () => {
  // Fixed, so that no two of the codes below can happen to be the same.
  const key = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  const codeIn = (steps) => authenticatorCode(key, server.clock.now() + steps * 30 * SECOND);
  const turn = (person, endpoint, more = {}) =>
    person.call(endpoint, { body: { currentPassword: PASSWORD, code: codeIn(0), key, ...more } });
  const wrongCode = (call) => refused(call, 403, 'wrong_authenticator_code');
  async function guarded(person) {
    await turn(person, authenticatorApi.turnOn);
    server.clock.advance(MINUTE);
    return person;
  }

  test('is offered a fresh key, and turned on with the password and a code from it', async () => {
    expect(authenticatorCode(key, 59 * SECOND), "the RFC's own example").toBe('287082');
    const person = await worker();
    const elsewhere = await signIn(person);
    const offer = await person.call(authenticatorApi.newKey);
    expect(new URL(offer.uri).searchParams.get('secret')).toBe(offer.key);
    expect((await person.call(authenticatorApi.newKey)).key).not.toBe(offer.key);

    const { turnOn } = authenticatorApi;
    await refused(turn(person, turnOn, { currentPassword: 'wrong' }), 403, 'wrong_password');
    await wrongCode(turn(person, turnOn, { code: codeIn(5) }));
    await turn(person, turnOn);
    await refused(turn(person, turnOn), 409, 'conflict');
    expect(await person.call(authenticatorApi.status)).toEqual({ on: true });
    await signedOut(elsewhere);
    expect(JSON.stringify(await server.db.selectFrom('users').selectAll().execute())).not.toContain(
      key,
    );
  });

  test('is asked for after the password, and each code works once and briefly', async () => {
    const person = await guarded(await worker());
    await refused(signIn(person, { password: 'wrong' }), 401, 'wrong_credentials');
    await refused(signIn(person), 401, 'authenticator_needed');
    for (const code of [codeIn(-2), codeIn(2), '验证码六个字'])
      await wrongCode(signIn(person, { code }));
    const code = codeIn(0).replace(/^.../, '$& ');
    const race = await Promise.allSettled([signIn(person, { code }), signIn(person, { code })]);
    expect(race.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await wrongCode(signIn(person, { code }));
    await signIn(person, { code: codeIn(1) });
  });

  test('cannot be guessed for long, even by someone signed in with the password', async () => {
    const person = await guarded(await worker());
    for (let guess = 0; guess < 10; guess++) {
      await wrongCode(turn(person, authenticatorApi.turnOff, { code: codeIn(5) }));
      await person.call(signInsApi.end, { body: { currentPassword: PASSWORD } });
    }
    await refused(turn(person, authenticatorApi.turnOff), 429, 'too_many_attempts');
    server.clock.advance(15 * MINUTE);
    await turn(person, authenticatorApi.turnOff);
    await signIn(person);
  });

  test("is got past by no admin's reset code, and removed by the operator's", async () => {
    const person = await worker();
    const issue = () => admin.call(peopleApi.issueCode, { params: { id: person.id } });
    const earlier = await issue();
    await guarded(person);
    await refused(useCode(earlier), 400, 'bad_invite_code');
    await refused(issue(), 403, 'only_operator_resets');
    await useCode(await operator.call(operatorApi.resetCode, { body: { login: person.phone } }));
    await signIn(person);
    expect(await actionsOn(person)).toEqual(
      expect.arrayContaining(['authenticator_on', 'authenticator_off']),
    );
  });
});

test("an admin who claims a stranger's number first gains nothing, and the operator frees it", async () => {
  const rival = await createOrganisation(server);
  const claimed = await addPerson(server, rival, 'Not Wen', ['worker']);
  const invitation = await invite(admin, claimed.phone);
  const there = { headers: { 'x-org-id': admin.orgId } };
  await refused(claimed.call(organisationApi.structure, there), 403, 'not_a_member');
  await refused(useCode(invitation), 409, 'sign_in_to_join');

  const reset = await operator.call(operatorApi.resetCode, { body: { login: claimed.phone } });
  const owner = await useCode(reset, { password: 'a new one!' });
  await owner.call(accountApi.join, { body: { code: invitation.inviteCode } });
  await owner.call(organisationApi.structure, there);
  await signedOut(claimed);
  const params = { id: claimed.id };
  await refused(rival.call(peopleApi.issueCode, { params }), 403, 'only_operator_resets');
});
