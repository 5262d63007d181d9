import { accountApi } from '@safety/domain/accounts/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, createPlant, nextPhone } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const invite = (phone) =>
  plant.admin.call(peopleApi.invite, { body: { name: 'Nia New', phone, roles: ['worker'] } });

test('someone who has not redeemed their code is already alerted by SMS', async () => {
  const { id } = await invite(nextPhone());
  const params = { id: (await plant.hazard()).id };
  await plant.officer.call(hazardApi.assign, { params, body: { assigneeId: id } });
  const alerts = server.db.selectFrom('alerts').select(['channel', 'event']);
  expect(await alerts.where('userId', '=', id).execute()).toContainEqual({
    channel: 'sms',
    event: 'hazard_assigned',
  });
});

test('an admin of one organisation is only a worker in another', async () => {
  const person = await createOrganisation(server);
  const { inviteCode: code } = await invite(person.phone);
  await person.call(accountApi.join, { body: { code } });
  const listIn = (orgId) => person.call(peopleApi.list, { headers: { 'x-org-id': orgId } });
  expect((await listIn(person.orgId)).items).toHaveLength(1);
  await refused(listIn(plant.orgId), 403, 'forbidden');
});
