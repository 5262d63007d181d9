import { paperApi } from '@safety/domain/audit/paper-api';
import { MINUTE } from '@safety/domain/common/time';
import { deviceApi } from '@safety/domain/devices/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { eventually, listen } from '../alerts/inbox/__tests__/listen';
import { addDevice } from '../devices/__tests__/support';
import { allowLoopback } from '../devices/video/__tests__/support';
import { hireInspector } from '../organisations/__tests__/agency-support';
import { startCamera } from '../simulator/camera';
import { createPlant } from './support/plant';
import { startServer } from './support/server';

let server, plant, camera, device, hazard;
beforeAll(async () => {
  // Two minutes before an agency's last day ends, so that no link or token runs out by itself.
  server = await startServer({ now: Date.parse('2027-03-12T23:58:00+08:00') });
  plant = await createPlant(server);
  hazard = await plant.worker.call(hazardApi.get, { params: { id: (await plant.hazard()).id } });
  await allowLoopback(server, plant);
  camera = await startCamera();
  device = await addDevice(server, plant, { cameraUrl: camera.url });
});
afterAll(async () => {
  await server.close();
  await camera.stop();
});

/** Opens all that outlives a request, and gives a check that none of it works any longer. */
async function openEverything(person) {
  const { id } = await person.call(paperApi.start, { body: { kind: 'ledger' } });
  await server.sweep();
  const { stillUrl, streamUrl } = await person.call(deviceApi.get, { params: device.params });
  const follow = async (link) => (await fetch(server.url + link)).status;
  const photo = { id: hazard.id, evidenceId: hazard.media[0].id };
  const statuses = async () => [
    (await person.send(hazardApi.file, { params: photo })).status,
    (await person.send(paperApi.file, { params: { id } })).status,
    await follow(stillUrl),
  ];
  const stream = await listen(person);
  expect(await statuses()).toEqual([200, 200, 200]);
  expect(stream.ended).toBe(false);
  return {
    stream,
    async expectLinksCut() {
      expect([...(await statuses()), await follow(streamUrl)]).toEqual([403, 403, 403, 403]);
    },
  };
}

test('deactivation cuts evidence, exports, live view and the event stream', async () => {
  const officer = await plant.add('Leaving Officer', ['safety_officer']);
  const { stream, expectLinksCut } = await openEverything(officer);
  await plant.admin.call(handoverApi.deactivate, { params: { id: officer.id }, body: {} });
  await expectLinksCut();
  await eventually(() => stream.ended).toBe(true);
});

test("an agency's end date does too, and for links it waits for no job", async () => {
  const inspector = await hireInspector(server, plant.admin, { lastDay: '2027-03-12' });
  const { stream, expectLinksCut } = await openEverything(inspector);
  server.clock.advance(2 * MINUTE);
  await expectLinksCut();
  await server.sweep();
  await eventually(() => stream.ended).toBe(true);
});
