import { accountApi } from '@safety/domain/accounts/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { operatorApi as api } from '@safety/domain/organisations/operator-api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import {
  addPerson,
  createOrganisation,
  nextPhone,
  PASSWORD,
  redeem,
} from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { hireInspector } from './agency-support';

let server, operator;
beforeAll(async () => {
  server = await startServer();
  operator = await createOrganisation(server);
});
afterAll(() => server.close());

test('the operator founds an organisation, and replaces the code that its admin lost', async () => {
  server.clock.advance(1000);
  const body = { name: 'Township', type: 'government', adminName: 'Gao', adminPhone: nextPhone() };
  const lost = await operator.call(api.create, { body });
  const first = await operator.call(api.list, { query: { limit: 1 } });
  expect(first.items).toMatchObject([{ name: 'Township', admins: [{ status: 'invited' }] }]);
  expect(await operator.call(api.list, { query: { cursor: first.next } })).toMatchObject({
    items: [{ id: operator.orgId }],
    next: null,
  });

  const codeFor = (userId) => operator.call(api.adminCode, { params: { id: lost.orgId, userId } });
  const fresh = await codeFor(first.items[0].admins[0].id);
  await refused(redeem(server, lost.inviteCode, body.adminPhone), 400, 'bad_invite_code');
  const admin = await redeem(server, fresh.inviteCode, body.adminPhone);
  expect(await admin.call(accountApi.me)).toMatchObject({
    isOperator: false,
    memberships: [{ orgType: 'government', roles: ['admin'] }],
  });
  await refused(codeFor((await addPerson(server, admin, 'Wu', ['worker'])).id), 404, 'not_found');
});

test('the operator resets any account but their own', async () => {
  const reset = (login) => operator.call(api.resetCode, { body: { login } });
  const { id, phone } = await hireInspector(server, await createOrganisation(server));
  expect((await redeem(server, (await reset(phone)).inviteCode, phone)).id).toBe(id);
  await refused(reset(operator.phone), 403, 'own_reset_code');
  const params = { id: operator.orgId, userId: operator.id };
  await refused(operator.call(api.adminCode, { params }), 403, 'own_reset_code');
  await refused(reset(nextPhone()), 404, 'no_such_account');
});

const leave = (admin, { id }) => admin.call(handoverApi.deactivate, { params: { id }, body: {} });
const handOver = (by, login, currentPassword = PASSWORD) =>
  by.call(api.handOver, { body: { login, currentPassword } });

test('another organisation can let the operator go', async () => {
  const admin = await createOrganisation(server);
  const body = { name: 'Guest', phone: operator.phone, roles: ['worker' as const] };
  const { inviteCode: code } = await admin.call(peopleApi.invite, { body });
  await operator.call(accountApi.join, { body: { code } });
  await leave(admin, operator);
  await operator.call(api.list);
});

test('the operator cannot be deactivated until the role is handed over, and then keeps nothing', async () => {
  const heir = await addPerson(server, operator, 'Heir', ['admin']);
  const worker = await addPerson(server, operator, 'Wen', ['worker']);
  const holdings = await heir.call(handoverApi.holdings, { params: { id: operator.id } });
  expect(holdings.operator).toBe(true);
  await refused(leave(heir, operator), 409, 'still_the_operator');

  const body = { name: 'Not yet joined', phone: nextPhone(), roles: ['admin' as const] };
  await heir.call(peopleApi.invite, { body });
  for (const login of [body.phone, operator.phone, nextPhone()]) {
    await refused(handOver(operator, login), 400, 'unfit_operator');
  }
  await refused(handOver(operator, heir.phone, 'not the password'), 403, 'wrong_password');
  const reset = () => operator.call(api.resetCode, { body: { login: worker.phone } });
  const { inviteCode: kept } = await reset();

  expect(await handOver(operator, heir.phone)).toEqual({ name: 'Heir' });
  await leave(heir, operator);
  await refused(reset(), 403, 'forbidden');
  await refused(redeem(server, kept, worker.phone), 400, 'bad_invite_code');
  operator = heir;
  await operator.call(api.list);
});

test('the role never passes to someone who is being deactivated', async () => {
  const admin = await createOrganisation(server);
  const person = await addPerson(server, admin, 'Wu', ['worker']);
  const both = await Promise.allSettled([handOver(operator, person.phone), leave(admin, person)]);
  expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
