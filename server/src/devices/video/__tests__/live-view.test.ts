import { readdirSync } from 'node:fs';

import { accountApi } from '@safety/domain/accounts/api';
import { MINUTE } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { videoApi } from '@safety/domain/devices/video/api';
import { organisationApi } from '@safety/domain/organisations/api';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';

import { refused } from '../../../__tests__/support/expectations';
import { createOrganisation, createPlant } from '../../../__tests__/support/plant';
import { createInstallation, startServer } from '../../../__tests__/support/server';
import { apiClient } from '../../../client/api-client';
import { startCamera } from '../../../simulator/camera';
import { addDevice } from '../../__tests__/support';
import { allowLoopback } from './support';

const env = { LIVE_MAX_CAMERAS: '1', LIVE_IDLE_SECONDS: '2' };
const PATIENTLY = { timeout: 30_000, interval: 200 };

let installation, server, plant, camera, devices;
beforeAll(async () => {
  installation = await createInstallation();
  server = await startServer({ installation, env });
  plant = await createPlant(server);
  await allowLoopback(server, plant);
  camera = await startCamera();
  devices = [];
});
afterEach(async () => {
  for (const { params } of devices.splice(0)) {
    await plant.admin.call(deviceApi.retire, { params, body: {} });
  }
  await expect.poll(runs, PATIENTLY).toEqual([]);
});
afterAll(async () => {
  await server.close();
  await camera.stop();
  await installation.destroy();
});

async function add(fields) {
  devices.push(await addDevice(server, plant, fields));
  await server.sweep();
  return devices.at(-1);
}
const addCamera = (cameraUrl = camera.url) => add({ name: 'Pump room camera', cameraUrl });
const show = ({ params }, person = plant.officer) => person.call(deviceApi.get, { params });
const watch = async ({ params }, person = plant.officer) =>
  (await person.call(videoApi.watch, { params, body: {} })).streamUrl;
const statusOf = async (path) => (await fetch(server.url + path)).status;
const bytesOf = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const runs = () =>
  readdirSync(installation.env.DATA_DIR, { recursive: true }).filter((path) =>
    /^live\/[^/]+$/.test(String(path)),
  );

test('two processes share one relay, which stops when nobody watches', async () => {
  const second = await startServer({ installation, env, now: server.clock.now() });
  onTestFinished(() => second.close());
  const streamUrl = await watch(await addCamera());
  const segmentsAt = async ({ url }) => String(await bytesOf(url + streamUrl)).match(/\S+\.m4s/g);

  // Only the other process is asked, for longer than the relay would otherwise idle.
  const [first] = await segmentsAt(second);
  await expect.poll(() => segmentsAt(second), PATIENTLY).not.toContain(first);
  const newest = (await segmentsAt(second)).at(-1);
  expect(newest.split('-')[0]).toBe(first.split('-')[0]);
  expect(runs()).toHaveLength(1);
  expect((await bytesOf(new URL(newest, second.url + streamUrl))).includes('moof')).toBe(true);
  expect(await statusOf(streamUrl.replace('live.m3u8', '..%2F..%2Fkeys%2Fsecret.key'))).toBe(404);
  const relay = await server.db.selectFrom('relays').select(['id', 'run']).executeTakeFirst();
  const asPeer = (purpose, file) =>
    statusOf(`/api/relays/${server.services.keys.sign(purpose, relay)}/${file}`);
  expect(await asPeer('stream-link', 'index.m3u8')).toBe(404);
  expect(await asPeer('relay-pass', '..%2F..%2Fkeys%2Fsecret.key')).toBe(404);
  await expect.poll(runs, PATIENTLY).toEqual([]);
});

test('past the cap another camera is refused, until the first is left', async () => {
  const [one, two] = [await addCamera(), await addCamera()];
  await watch(one);
  await refused(watch(two), 429, 'too_many_cameras');
  await expect.poll(() => watch(two), PATIENTLY).toMatch(/live\.m3u8$/);
});

test('a link runs out unless its own holder renews it', async () => {
  const device = await addCamera();
  const { stillUrl, streamUrl } = await show(device);
  const unrenewed = (await show(device, plant.leader)).streamUrl;
  const renew = (person) => person.call(videoApi.renew, { body: { streamUrl } });

  server.clock.advance(3 * MINUTE);
  await refused(renew(plant.leader), 403, 'link_refused');
  await renew(plant.officer);
  server.clock.advance(3 * MINUTE);
  expect([await statusOf(stillUrl), await statusOf(unrenewed)]).toEqual([200, 403]);
  server.clock.advance(2 * MINUTE);
  expect([await statusOf(stillUrl), await statusOf(streamUrl)]).toEqual([403, 403]);
  await refused(renew(plant.officer), 403, 'link_refused');
});

test('a link ends with its sign-in or its access, and opens no other camera', async () => {
  const [device, other] = [await addCamera(), await addCamera()];
  const { phone: login, password } = plant.officer;
  const tokens = await server.anonymous.call(accountApi.signIn, { body: { login, password } });
  const visitor = apiClient(server.url, tokens);
  const links = [await show(device, visitor), await show(device, plant.head), await show(device)];
  const statuses = () => Promise.all(links.map(({ stillUrl }) => statusOf(stillUrl)));
  expect(await statuses()).toEqual([200, 200, 200]);

  const [, claims] = /streams\/([^.]+)/.exec(links[2].streamUrl);
  const swapped = String(Buffer.from(claims, 'base64url')).replace(device.id, other.id);
  const foreign = links[2].streamUrl.replace(claims, Buffer.from(swapped).toString('base64url'));
  expect(await statusOf(foreign)).toBe(403);

  await visitor.call(accountApi.signOut, { body: tokens });
  expect(await statuses()).toEqual([403, 200, 200]);
  await plant.admin.call(organisationApi.updateDepartment, {
    params: { id: plant.workshop.id },
    body: { headUserId: plant.worker.id },
  });
  expect(await statuses()).toEqual([403, 403, 200]);
});

test("a still is a camera's heartbeat, and never a sensor's", async () => {
  const own = await startCamera();
  onTestFinished(() => own.stop());
  const plain = await addCamera(own.url);
  const both = await add({ kind: 'both', cameraUrl: camera.url });
  await both.beat();
  const seen = await show(plain);
  expect(seen.status).toBe('online');
  expect(await sharp(await bytesOf(server.url + seen.stillUrl)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
  });
  expect(JSON.stringify(seen)).not.toContain(new URL(own.url).host);

  await own.stop();
  server.clock.advance(6 * MINUTE);
  await server.sweep();
  expect(await show(plain)).toMatchObject({ status: 'offline', lastSeen: seen.lastSeen });
  expect(await show(both)).toMatchObject({ status: 'offline', camera: { status: 'online' } });
});

test("an alarm keeps a picture from its area's camera, or the last one if that has died", async () => {
  const own = await startCamera();
  onTestFinished(() => own.stop());
  await addCamera(own.url);
  const lastStillAt = new Date(server.clock.now()).toISOString();
  const sensor = await add({});
  async function stillOf(type) {
    server.clock.advance(10_000);
    await sensor.alarm({ type, value: 32 });
    await server.sweep();
    const { items } = await plant.officer.call(alarmApi.list);
    const { id } = items.find((alarm) => alarm.type === type);
    return (await plant.officer.call(alarmApi.get, { params: { id } })).still;
  }

  const fresh = await stillOf('gas');
  expect(fresh.takenAt).toBe(new Date(server.clock.now()).toISOString());
  expect(fresh.watermarkText).toMatch(/^2027-03-10 .*\nPump room camera.*\nGas detector.*Gas 32/);
  await own.stop();
  const kept = await stillOf('fire');
  expect(kept.takenAt).toBe(lastStillAt);
  const burned = await sharp(await server.services.files.localPath(kept.sha256)).stats();
  const plain = await sharp(await bytesOf(server.url + (await show(devices[0])).stillUrl)).stats();
  expect(burned.channels[0].mean).toBeLessThan(plain.channels[0].mean - 5);
});

test('only the operator grants networks, and a withdrawn grant ends access', async () => {
  server.clock.advance(MINUTE);
  const rival = await createOrganisation(server, { name: 'Rival' });
  const params = { id: rival.orgId };
  const grant = (networks) =>
    plant.admin.call(videoApi.setNetworks, { params, body: { networks } });
  const body = { name: 'Gate', area: 'Gate', cameraUrl: camera.url };
  await expect(rival.call(deviceApi.register, { body })).rejects.toMatchObject({
    code: 'camera_not_allowed',
    field: 'cameraUrl',
  });
  await refused(grant(['127.0.0.1/33']), 400, 'invalid_input');

  await grant(['127.0.0.1']);
  const { id } = await rival.call(deviceApi.register, { body });
  await grant([]);
  await refused(watch({ params: { id } }, rival), 422, 'camera_not_allowed');
});
