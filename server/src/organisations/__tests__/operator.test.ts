import { accountApi } from '@safety/domain/accounts/api';
import { operatorApi as api } from '@safety/domain/organisations/operator-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { addPerson, createOrganisation, nextPhone, redeem } from '../../__tests__/support/plant';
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
