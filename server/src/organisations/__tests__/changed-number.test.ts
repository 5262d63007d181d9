import { accountApi } from '@safety/domain/accounts/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { addPerson, createOrganisation, nextPhone, PASSWORD } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

test('a new number for someone in two organisations signs in only once they confirm it', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const [admin, other] = [await createOrganisation(server), await createOrganisation(server)];
  const person = await addPerson(server, admin, 'Wen', ['worker']);
  const params = { id: person.id };
  const change = (phone) => admin.call(peopleApi.update, { params, body: { phone } });
  const signIn = (login) =>
    server.anonymous.call(accountApi.signIn, { body: { login, password: PASSWORD } });
  const confirm = (currentPassword = PASSWORD) =>
    person.call(peopleApi.adoptContacts, {
      body: { currentPassword },
      headers: { 'x-org-id': admin.orgId },
    });

  const [second, third] = [nextPhone(), nextPhone()];
  expect((await change(second)).signInDiffers).toBe(false);
  const body = { name: 'Wen', phone: second, roles: ['worker' as const] };
  const { inviteCode: code } = await other.call(peopleApi.invite, { body });
  await person.call(accountApi.join, { body: { code } });

  await change(other.phone);
  await refused(confirm(), 409, 'login_taken');

  expect((await change(third)).signInDiffers).toBe(true);
  await refused(signIn(third), 401, 'wrong_credentials');
  const { memberships } = await person.call(accountApi.me);
  expect(memberships.find(({ orgId }) => orgId === admin.orgId).newLogin).toBe(`+86${third}`);
  await refused(confirm('not the password'), 403, 'wrong_password');
  await confirm();
  await signIn(third);
  await refused(signIn(second), 401, 'wrong_credentials');
  expect((await admin.call(peopleApi.get, { params })).signInDiffers).toBe(false);
});
