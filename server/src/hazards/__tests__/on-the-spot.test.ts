import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate, roundsOf } from '../../inspections/__tests__/support';
import { verifyRecord } from '../../records/verify/record';
import {
  accept,
  alertsAbout,
  detail,
  move,
  photosToFollow,
  promising,
  rectify,
  sendFile,
} from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const fixedBy = async (person, more = {}) =>
  plant.reportBody(person, { fix: { media: [await person.photo()] }, ...more });

async function textsAbout(hazard) {
  const nameOf = (userId) => Object.keys(plant.people).find((key) => plant[key].id === userId);
  return (await alertsAbout(server, hazard))
    .filter(({ channel }) => channel === 'sms')
    .map(({ userId, event }) => `${nameOf(userId)} ${event}`)
    .sort();
}

test('it awaits acceptance at once, with every step on record and one text to the head', async () => {
  const fix = { note: 'Hose coiled', costYuan: 12.5, media: [await plant.worker.photo()] };
  const body = await plant.reportBody(plant.worker, { id: 'hose', fix });
  const hazard = await plant.worker.call(hazardApi.report, { body });
  expect(await plant.worker.call(hazardApi.report, { body })).toEqual(hazard);
  const byId = plant.worker.id;
  expect(hazard).toMatchObject({ state: 'awaiting_acceptance', assigneeId: byId, costYuan: 12.5 });
  expect(await textsAbout(hazard)).toEqual(['head hazard_fixed_on_the_spot']);

  await accept(plant.head, hazard, { version: hazard.version });
  const { timeline, ...closed } = await detail(plant.head, hazard);
  expect(closed).toMatchObject({
    state: 'closed',
    fixedOnTheSpot: true,
    rectifications: [{ byId, note: 'Hose coiled', verdict: 'passed', media: [{ kind: 'photo' }] }],
  });
  const steps = timeline.map(({ action, actorId }) => [action, actorId]);
  expect(steps).toEqual([
    ...['report', 'assign', 'start', 'rectify'].map((action) => [action, byId]),
    ['accept', plant.head.id],
  ]);
  await server.sweep();
  expect(await verifyRecord(server.services, plant.orgId)).toMatchObject({ finding: null });
});

test('a head cannot accept their own fix, and a safety officer is asked to', async () => {
  const hazard = await plant.head.call(hazardApi.report, { body: await fixedBy(plant.head) });
  expect((await detail(plant.head, hazard)).moves).not.toContain('accept');
  await refused(accept(plant.head, hazard), 403, 'own_work');
  expect(await textsAbout(hazard)).toContain('officer hazard_fixed_on_the_spot');
});

test('a fix found on a round, once rejected, goes on as any other', async () => {
  const [{ id }] = await roundsOf(plant, await createTemplate(plant));
  const body = await fixedBy(plant.worker);
  const hazard = await plant.worker.call(taskApi.report, { params: { id }, body });
  await move(plant.head, 'reject', hazard, { reason: 'Still in the way' });
  await rectify(plant.worker, hazard);
  expect(await textsAbout(hazard)).toEqual([
    'head hazard_fixed_on_the_spot',
    'head hazard_rectified',
    'worker hazard_rejected',
  ]);
});

test('nobody signs for work before a photo of it has arrived', async () => {
  const [before, after] = await photosToFollow(2);
  const hazard = await plant.hazard('reported', {
    ...promising([before]),
    fix: promising([after]),
  });
  await sendFile(plant.worker, hazard, before);
  const { moves, missingFiles, rectifications } = await detail(plant.head, hazard);
  expect(missingFiles).toMatchObject([{ attemptId: rectifications[0].id }]);
  expect([moves.includes('accept'), moves.includes('reject')]).toEqual([false, true]);
  await refused(accept(plant.head, hazard), 409, 'evidence_pending');

  await sendFile(plant.worker, hazard, after);
  expect(await accept(plant.head, hazard)).toMatchObject({ state: 'closed' });
});

test('a major hazard, a fix with no photo, and one that nobody could accept are refused', async () => {
  const report = async (by, more) => by.call(hazardApi.report, { body: await fixedBy(by, more) });
  await refused(report(plant.worker, { level: 'major' }), 400, 'not_fixable_on_the_spot');
  await refused(report(plant.worker, { fix: { note: 'Done' } }), 400, 'invalid_input');
  const alone = await createOrganisation(server, { name: 'One-man firm' });
  await refused(report(alone, { areaId: null, area: 'Yard' }), 409, 'nobody_left_to_accept');
});
