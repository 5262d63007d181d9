import { HOUR, MINUTE, SECOND } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';
import { updateAll } from '../../platform/db/writes';
import { addDevice, textedAbout } from './support';

async function setUp() {
  const server = await startServer();
  onTestFinished(server.close);
  return { server, plant: await createPlant(server) };
}

/** Stands in for the still worker, which is never due, so no address is ever opened. */
function pictureFrom(server, { id }, kind = 'both') {
  const set = { kind, sealedCameraUrl: 'unused', cameraSeenAt: server.clock.now() } as const;
  return server.services.commit([updateAll('devices', { id }, set)]);
}

test('silence shows as offline with no sweep, alerts once, and clears itself', async () => {
  const { server, plant } = await setUp();
  const [device, boxed] = [await addDevice(server, plant), await addDevice(server, plant)];
  await device.beat();
  server.clock.advance(5 * MINUTE - SECOND);
  expect(await device.view()).toMatchObject({ status: 'online' });
  server.clock.advance(MINUTE);
  const { items } = await plant.head.call(deviceApi.list);
  expect(items.map(({ status }) => status)).toEqual(['offline', 'offline']);

  await server.sweep();
  await server.sweep();
  const [alarm, ...others] = await device.alarms();
  expect([alarm, others]).toMatchObject([{ type: 'offline', waiting: true }, []]);
  expect(await textedAbout(server, plant, alarm.id)).toEqual(['head']);
  expect(await boxed.alarms()).toEqual([]);

  await device.beat();
  expect(await device.view()).toMatchObject({
    status: 'online',
    latestAlarm: { id: alarm.id, clearCause: 'returned', waiting: false },
  });
});

test('a still keeps a camera online but never a sensor, and a power cut is one alarm', async () => {
  const { server, plant } = await setUp();
  const add = (name) => addDevice(server, plant, { name });
  const [camera, deaf, blind, dead] = await Promise.all(['a', 'b', 'c', 'd'].map(add));
  await pictureFrom(server, camera, 'camera');
  for (const device of [deaf, blind, dead]) await pictureFrom(server, device);
  server.clock.advance(MINUTE);
  await Promise.all([deaf.beat(), dead.beat()]);

  const activeTypes = async (device) =>
    (await device.alarms()).filter(({ clearedAt }) => !clearedAt).map(({ type }) => type);
  for (const minutes of [4.5, 1]) {
    server.clock.advance(minutes * MINUTE);
    await pictureFrom(server, camera, 'camera');
    await Promise.all([pictureFrom(server, deaf), blind.beat()]);
    await server.sweep();
  }
  expect(await Promise.all([camera, deaf, blind, dead].map(activeTypes))).toEqual([
    [],
    ['offline'],
    ['camera_offline'],
    ['offline'],
  ]);
  expect(await deaf.view()).toMatchObject({ status: 'offline', camera: { status: 'online' } });
  const { items } = await plant.admin.call(deviceApi.list, { query: { only: 'offline' } });
  expect(items.map(({ name, status }) => `${name} ${status}`)).toEqual([
    'b offline',
    'c offline',
    'd offline',
  ]);

  // The sensor starts faster than its camera.
  await Promise.all([dead.beat(), pictureFrom(server, blind)]);
  await server.sweep();
  expect([await activeTypes(dead), await activeTypes(blind)]).toEqual([[], []]);
});

test('after ten minutes down, only the device that stays away is alerted about', async () => {
  const installation = await createInstallation();
  const before = await startServer({ installation });
  const plant = await createPlant(before);
  const [returning, lost] = [await addDevice(before, plant), await addDevice(before, plant)];
  await Promise.all([returning.alarm({ type: 'gas' }), lost.beat()]);
  await before.close();

  const server = await startServer({ installation, now: before.clock.now() + 10 * MINUTE });
  onTestFinished(() => server.close().then(installation.destroy));
  const admin = apiClient(server.url, plant.admin.tokens);
  const alarms = async () => (await admin.call(alarmApi.list)).items;
  await server.sweep();
  server.clock.advance(4 * MINUTE);
  await server.sweep();
  const headers = { authorization: `Bearer ${returning.key}` };
  await server.anonymous.call(feedApi.alarms, { body: { type: 'gas' }, headers });
  const stillSounding = { deviceId: returning.id, type: 'gas', count: 2, clearedAt: null };
  expect(await alarms()).toMatchObject([stillSounding]);

  server.clock.advance(MINUTE);
  await server.sweep();
  expect(await alarms()).toMatchObject([{ deviceId: lost.id, type: 'offline' }, stillSounding]);
});

const outage = 'Device offline: Gas detector and up to 6 other devices';

async function sevenFallSilent() {
  const { server, plant } = await setUp();
  const devices = [];
  for (let count = 0; count < 7; count++) {
    devices.push(await addDevice(server, plant));
    await devices[count].beat();
    server.clock.advance(10 * SECOND);
  }
  const elsewhere = await addDevice(server, plant, {
    name: 'Dock',
    areaId: null,
    area: 'Warehouse',
  });
  await elsewhere.beat();
  const texts = async ({ id }) => {
    const sms = server.db.selectFrom('alerts').select('body').orderBy('createdAt');
    const rows = await sms.where((eb) => eb.and({ userId: id, channel: 'sms' })).execute();
    return rows.map(({ body }) => body);
  };
  const waiting = async () =>
    (await plant.head.call(alarmApi.list, { query: { waiting: true } })).items;

  server.clock.advance(3.5 * MINUTE);
  for (let sweeps = 0; sweeps < 4; sweeps++) {
    server.clock.advance(25 * SECOND);
    await server.sweep();
  }
  return { server, plant, devices, elsewhere, texts, waiting };
}

test('devices that fall silent together alert once, and again for any that stay away', async () => {
  const { server, plant, devices, elsewhere, texts, waiting } = await sevenFallSilent();
  expect(await texts(plant.head)).toEqual([outage]);
  expect(await texts(plant.otherHead)).toEqual(['Device offline: Dock']);
  for (const device of devices) expect(await device.alarms()).toMatchObject([{ inOutage: true }]);
  const [leading, ...more] = await waiting();
  expect(more).toEqual([]);

  server.clock.advance(4 * HOUR);
  await elsewhere.beat();
  await server.sweep();
  expect(await texts(plant.admin)).toEqual([
    'Escalated to you: Device offline (Gas detector and other devices)',
  ]);

  const broken = devices.find(({ id }) => id !== leading.deviceId);
  for (const expected of [[outage], [outage], [outage, 'Device offline: Gas detector']]) {
    await Promise.all(devices.filter((each) => each !== broken).map((each) => each.beat()));
    await server.sweep();
    expect(await texts(plant.head)).toEqual(expected);
    server.clock.advance(3 * MINUTE);
  }
  expect(await waiting()).toMatchObject([{ deviceId: broken.id, inOutage: false }]);
});

test('when most of an outage ends, a device that stays away beside the first alerts by itself', async () => {
  const { server, devices, waiting } = await sevenFallSilent();
  const [leading] = await waiting();
  const [broken, ...back] = devices.filter(({ id }) => id !== leading.deviceId);
  for (let sweeps = 0; sweeps < 3; sweeps++) {
    await Promise.all(back.map((each) => each.beat()));
    await server.sweep();
    server.clock.advance(3 * MINUTE);
  }
  const unacknowledged = (await waiting()).map(({ deviceId }) => deviceId);
  expect(unacknowledged.sort()).toEqual([leading.deviceId, broken.id].sort());
});

test('maintenance on the device that an outage is named after silences no other', async () => {
  const { server, plant, texts, waiting } = await sevenFallSilent();
  const [{ deviceId: id }] = await waiting();
  const body = { minutes: 1440, reason: 'Looking into it' };
  await plant.admin.call(deviceApi.startMaintenance, { params: { id }, body });
  await server.sweep();
  expect(await texts(plant.head)).toContain(outage.replace('6', '5'));
  expect((await waiting()).filter(({ deviceId }) => deviceId !== id)).toHaveLength(1);
});
