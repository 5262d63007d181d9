import { accountApi } from '@safety/domain/accounts/api';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { emergencyApi } from '@safety/domain/emergency/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant } from '../../../__tests__/support/plant';
import { startServer } from '../../../__tests__/support/server';
import { eventually, listen } from './listen';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

/** Opens everyone's stream. The function that it gives reads the topics of those who heard any. */
async function listenToAll(people = plant.people) {
  const streams = await Promise.all(
    Object.entries(people).map(async ([name, person]) => [name, await listen(person)] as const),
  );
  return () =>
    Object.fromEntries(
      streams
        .map(([name, stream]) => [name, stream.topics()])
        .filter(([, topics]) => topics.length),
    );
}

const told = expect.arrayContaining(['hazard']);

test('a move reaches a reporter and an assignee from other departments, and none of their colleagues', async () => {
  const body = await plant.reportBody(plant.bystander);
  const params = { id: (await plant.bystander.call(hazardApi.report, { body })).id };
  await plant.officer.call(hazardApi.assign, { params, body: { assigneeId: plant.rectifier.id } });
  const heard = await listenToAll();
  await plant.rectifier.call(hazardApi.start, { params, body: {} });
  await eventually(heard).toEqual({
    ...{ admin: told, leader: told, officer: told, head: told, worker: told },
    ...{ bystander: told, rectifier: told },
  });
});

test('the reporter hears when an alert is opened, and only its reader that their inbox changed', async () => {
  const { id } = await plant.hazard();
  await server.sweep();
  const heard = await listenToAll({ worker: plant.worker, head: plant.head });
  await plant.head.call(inboxApi.read, {
    body: { id: (await plant.head.call(inboxApi.list)).items[0].id },
  });
  await eventually(heard).toEqual({ worker: ['alert'], head: ['alert', 'inbox'] });
  const later = await listenToAll({ worker: plant.worker });
  await plant.officer.call(inboxApi.opened, { body: { subjectId: id } });
  await eventually(later).toEqual({ worker: expect.arrayContaining(['alert']) });
});

test("a sign-in is no news to colleagues, and a change of role renews its holder's whole app", async () => {
  const { worker, bystander, admin } = plant;
  const heard = await listenToAll({ worker, bystander, admin });
  const body = { login: worker.phone, password: worker.password };
  await server.anonymous.call(accountApi.signIn, { body });
  await eventually(heard).toEqual({ worker: ['user'], admin: ['user'] });

  const roles = ['worker', 'question_author'];
  await admin.call(peopleApi.update, { params: { id: worker.id }, body: { roles } });
  await eventually(heard).toEqual({
    worker: ['everything', 'user'],
    admin: ['everything', 'user'],
  });
});

test('everyone hears of the emergency page and of a new job type', async () => {
  const heard = await listenToAll({ bystander: plant.bystander });
  await plant.admin.call(emergencyApi.set, { body: { contacts: [], plan: 'Leave by gate 2' } });
  await eventually(heard).toEqual({ bystander: ['emergency'] });
  await plant.admin.call(organisationApi.createJobType, { body: { name: 'Welder' } });
  await eventually(heard).toEqual({ bystander: ['emergency', 'everything'] });
});
