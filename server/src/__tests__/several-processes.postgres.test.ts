import { DAY } from '@safety/domain/common/time';
import { videoApi } from '@safety/domain/devices/video/api';
import { expect, onTestFinished, test, vi } from 'vitest';

import { programOrSkip } from '../../../testing/programs';
import { startSeaweed } from '../../../testing/seaweedfs';
import { startSmsReceiver } from '../alerts/__tests__/support/sms-receiver';
import { eventually, listen } from '../alerts/inbox/__tests__/listen';
import { apiClient } from '../client/api-client';
import { addDevice } from '../devices/__tests__/support';
import { allowLoopback } from '../devices/video/__tests__/support';
import { createTemplate } from '../inspections/__tests__/support';
import { startCamera } from '../simulator/camera';
import { command } from './support/command';
import { expectAllKept, reportTo, startReporting } from './support/load';
import { startNginx } from './support/nginx';
import { createPlant } from './support/plant';
import { createInstallation, onAnotherMachine, startServer } from './support/server';

/** A zone where it is about noon, so that no day ends while the real clock runs. */
function zoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

const PATIENTLY = { timeout: 90_000, interval: 200 };

/** Plays a stream's newest segment, and returns the name of the relay that made it. */
async function relayBehind(streamUrl) {
  const segment = (await (await fetch(streamUrl)).text()).match(/\S+\.m4s/g).at(-1);
  expect(await (await fetch(new URL(segment, streamUrl))).text()).toMatch(/moof/);
  return segment.split('-')[0];
}

test('three processes with no disk in common lose and double nothing when one is killed', async (context) => {
  programOrSkip('weed', context);
  const store = await startSeaweed();
  onTestFinished(store.close);
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  Object.assign(installation.env, store.env);
  const gateway = await startSmsReceiver();
  onTestFinished(gateway.close);
  const camera = await startCamera();
  onTestFinished(() => camera.stop());

  // All three start with the same rounds to back-fill and the same hazard to escalate.
  const observer = await startServer({ installation, now: Date.now() - 3 * DAY });
  const plant = await createPlant(observer, { timeZone: zoneAtNoon() });
  await createTemplate(plant, { dueTime: '23:59' });
  const neglected = await plant.hazard();
  await observer.sweep();
  observer.clock.set(Date.now());
  await plant.worker.photo();
  await observer.scheduler.stop();
  onTestFinished(() => observer.close());
  await allowLoopback(observer, plant);
  const { params } = await addDevice(observer, plant, { cameraUrl: camera.url });

  const processes = [1, 2, 3].map(() =>
    command(['serve'], { ...onAnotherMachine(installation).env, ...gateway.env }),
  );
  onTestFinished(() => Promise.all(processes.map((each) => each.stop())));
  const urls = await Promise.all(processes.map((each) => each.printed(/running at (\S+)/)));
  const { url } = await startNginx(context, urls);

  // The first process relays the camera, and each of the others passes its video on.
  const viewer = apiClient(urls[0], plant.officer.tokens);
  const { streamUrl } = await vi.waitFor(
    () => viewer.call(videoApi.watch, { params, body: {} }),
    PATIENTLY,
  );
  const relaySeenAt = (address) => vi.waitFor(() => relayBehind(address + streamUrl), PATIENTLY);
  const relays = await Promise.all(urls.map(relaySeenAt));
  expect(new Set(relays).size).toBe(1);
  const stream = await listen(apiClient(urls[1], plant.head.tokens));
  const elsewhere = await reportTo(urls[2], plant);
  await eventually(() => stream.text).toContain(elsewhere.number);

  const load = startReporting(url, plant);
  await load.more(30);
  await processes[0].stop('SIGKILL');
  await load.more(30);
  const acknowledged = await load.stop();
  expect(await relaySeenAt(url)).not.toBe(relays[0]);

  const { db } = observer;
  const earlier = await db
    .selectFrom('hazards')
    .innerJoin('evidence', 'evidence.ownerId', 'hazards.id')
    .select(['hazards.id', 'number', 'sha256'])
    .where('hazards.id', 'in', [neglected.id, elsewhere.id])
    .execute();
  await expectAllKept(observer, plant, [...earlier, ...acknowledged]);
  expect(await db.selectFrom('tasks').select('periodStart').execute()).toHaveLength(4);
  const climbs = db.selectFrom('auditEvents').select('entityId').where('action', '=', 'escalate');
  expect(await climbs.execute()).toEqual([{ entityId: neglected.id }]);
  // A message cut off by the kill may be sent again, but never under another id.
  const sent = [...new Map(gateway.messages.map(({ id, to, text }) => [id, to + text])).values()];
  expect(sent.length).toBeGreaterThan(0);
  expect(new Set(sent).size).toBe(sent.length);
});
