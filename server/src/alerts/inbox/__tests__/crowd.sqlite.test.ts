import { accountApi } from '@safety/domain/accounts/api';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { isAffected } from '@safety/domain/alerts/topics';
import { emergencyApi } from '@safety/domain/emergency/api';
import { sittingApi } from '@safety/domain/exams/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../../__tests__/support/plant';
import { startServer } from '../../../__tests__/support/server';
import { listen } from './listen';

const APPS = 300;
const IN_THE_WORKSHOP = 20;

/** What every signed-in app keeps fresh, whatever its screen. */
const STANDING_QUERIES = [
  ...[accountApi.me, organisationApi.structure, emergencyApi.get, taskApi.agenda],
  ...[hazardApi.list, hazardApi.list, hazardApi.list, hazardApi.counts],
  ...[inboxApi.counts, sittingApi.assigned],
];

test('of 300 open apps, a report reaches only those who can see it, and renews only what shows it', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const plant = await createPlant(server);
  const people = Object.values(plant.people);
  for (let n = 2; people.length < APPS; n++) {
    const { id } = n < IN_THE_WORKSHOP ? plant.workshop : plant.warehouse;
    people.push(await plant.add(`Worker ${n}`, ['worker'], { departmentId: id }));
  }
  const streams = await Promise.all(people.map(listen));

  const { id } = await plant.hazard();
  const answers = await Promise.all(
    people.map((person) => person.send(hazardApi.get, { params: { id } })),
  );
  const canSee = answers.map(({ status }) => status === 200);
  expect(canSee.filter(Boolean)).toHaveLength(IN_THE_WORKSHOP + 3);
  // `changed` alone is what an app that knows no topics acts on.
  await expect
    .poll(() => streams.map((stream) => stream.changes().includes(plant.orgId)), {
      timeout: 10_000,
    })
    .toEqual(canSee);

  const requests = streams
    .filter((stream) => stream.changes().length > 0)
    .map((stream) =>
      STANDING_QUERIES.filter(({ path }) => isAffected(path, new Set(stream.topics()))),
    );
  // The head and the safety officer are alerted, and fetch everything. The rest fetch hazards.
  expect(requests.flat()).toHaveLength(2 * STANDING_QUERIES.length + (IN_THE_WORKSHOP + 1) * 4);
});
