import { DAY, HOUR, MINUTE, SECOND } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant, type Plant } from '../../__tests__/support/plant';
import { startServer, type TestServer } from '../../__tests__/support/server';
import { insert } from '../../platform/db/writes';
import { addDevice, textedAbout } from './support';

let server: TestServer;
let plant: Plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const texted = ({ id }) => textedAbout(server, plant, id);
const acknowledge = (who, { id }, outcome = 'resolved') =>
  who.call(alarmApi.acknowledge, { params: { id }, body: { outcome } });
const GAS = { type: 'gas', value: 30 };

test('500 repeats give one alarm and one alert; another type, or the same once cleared, alerts', async () => {
  const device = await addDevice(server, plant);
  for (let burst = 0; burst < 10; burst++) {
    await Promise.all(Array.from({ length: 50 }, () => device.alarm(GAS)));
  }
  const [gas, ...others] = await device.alarms();
  expect(others).toEqual([]);
  expect(gas).toMatchObject({ deviceId: device.id, type: 'gas', value: 30, count: 500 });
  expect(await texted(gas)).toEqual(['head']);

  await device.alarm({ type: 'smoke', value: 1 });
  await device.alarm({ type: 'gas', cleared: true });
  await device.alarm(GAS);
  const [again, smoke, first] = await device.alarms();
  expect(first).toMatchObject({ id: gas.id, clearCause: 'device', waiting: true });
  expect(again).toMatchObject({ type: 'gas', count: 1, clearedAt: null });
  expect([await texted(smoke), await texted(again)]).toEqual([['head'], ['head']]);
});

test('ten quiet minutes end an alarm, whether the sweep or the next report comes first', async () => {
  const [swept, unswept] = [await addDevice(server, plant), await addDevice(server, plant)];
  await Promise.all([swept.alarm(GAS), unswept.alarm(GAS)]);
  server.clock.advance(10 * MINUTE - SECOND);
  await Promise.all([swept.beat(), unswept.beat()]);
  await server.sweep();
  expect(await swept.alarms()).toMatchObject([{ clearedAt: null }]);

  server.clock.advance(SECOND);
  await unswept.alarm(GAS);
  await server.sweep();
  expect(await swept.alarms()).toMatchObject([{ clearCause: 'quiet' }]);
  expect(await unswept.alarms()).toMatchObject([{ clearedAt: null }, { clearCause: 'quiet' }]);
});

test('thresholds wait out their duration, hold between their two values, and alert again when graver', async () => {
  const thresholds = [
    { type: 'gas', raiseAt: 20, clearAt: 10, forSeconds: 30, severity: 'warning' },
    { type: 'gas', raiseAt: 50, clearAt: 40 },
  ];
  const device = await addDevice(server, plant, { thresholds });
  async function read(...values) {
    for (const value of values) {
      server.clock.advance(15 * SECOND);
      await device.read({ type: 'gas', value, unit: '%LEL' });
    }
    return device.alarms();
  }

  expect(await read(25, 25, 5, 25, 25)).toEqual([]);
  const [alarm] = await read(26);
  expect(alarm).toMatchObject({ source: 'threshold', severity: 'warning', unit: '%LEL' });
  await acknowledge(plant.head, alarm, 'checking');
  await device.alarm({ type: 'gas', cleared: true });
  expect(await read(15, 11)).toMatchObject([{ clearedAt: null, waiting: false }]);

  expect(await read(55)).toMatchObject([{ severity: 'critical', waiting: true, outcome: null }]);
  expect(await texted(alarm)).toEqual(['head', 'head']);
  expect(await read(30, 10)).toMatchObject([{ id: alarm.id, clearCause: 'normal' }]);

  await read(60);
  await plant.admin.call(deviceApi.edit, { params: device.params, body: { thresholds: [] } });
  expect(await read(60)).toMatchObject([{ clearCause: 'unwatched' }, { id: alarm.id }]);
});

test('acknowledging is independent of clearing, and the second person is told who was first', async () => {
  const device = await addDevice(server, plant);
  await device.alarm(GAS);
  await device.alarm({ type: 'gas', cleared: true });
  const [alarm] = await device.alarms();

  await acknowledge(plant.head, alarm, 'checking');
  const race = await Promise.allSettled([
    acknowledge(plant.officer, alarm, 'false_alarm'),
    acknowledge(plant.leader, alarm, 'resolved'),
  ]);
  const [now] = await device.alarms();
  expect(now).toMatchObject({ clearedAt: alarm.clearedAt, waiting: false });
  expect(race.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, message: expect.stringContaining(now.acknowledgedByName) } },
  ]);
});

test('an alarm climbs the chain until someone on it acknowledges', async () => {
  const own = await createPlant(server);
  const steps = [own.officer, own.bystander, own.leader].map(({ id: userId }, position) =>
    insert('escalationSteps', { orgId: own.orgId, position, userId, afterHours: 1 }),
  );
  await server.services.commit(steps);
  const device = await addDevice(server, own, {
    thresholds: [{ type: 'gas', raiseAt: 20, clearAt: 10 }],
  });
  async function after(time) {
    server.clock.advance(time);
    await device.read(GAS);
    await server.sweep();
    const [alarm] = await device.alarms();
    return { ...alarm, texted: await textedAbout(server, own, alarm.id) };
  }

  const { id } = await after(0);
  expect(await after(HOUR - MINUTE)).toMatchObject({ escalationLevel: 0, texted: ['head'] });
  await expect(own.bystander.call(alarmApi.get, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
  const climbed = { escalationLevel: 1, texted: ['head', 'bystander', 'officer'] };
  expect(await after(MINUTE)).toMatchObject(climbed);
  expect(await after(MINUTE)).toMatchObject(climbed);

  const seen = await own.bystander.call(alarmApi.get, { params: { id } });
  expect(seen).toMatchObject({ canOpenDevice: false, cameraId: null });
  await acknowledge(own.bystander, seen, 'checking');
  expect(await after(2 * HOUR)).toMatchObject(climbed);
});

test('an alarm that went quiet with nobody acknowledging it still climbs, once to each step', async () => {
  const own = await createPlant(server);
  const steps = [own.officer, own.leader].map(({ id: userId }, position) =>
    insert('escalationSteps', { orgId: own.orgId, position, userId, afterHours: 1 }),
  );
  await server.services.commit(steps);
  const device = await addDevice(server, own);
  await device.alarm({ type: 'smoke' });
  await acknowledge(own.head, (await device.alarms())[0]);
  await device.alarm(GAS);
  async function after(time) {
    server.clock.advance(time);
    await device.beat();
    await server.sweep();
    const alarms = await device.alarms();
    return Promise.all(alarms.map(async ({ id }) => (await textedAbout(server, own, id)).sort()));
  }

  expect(await after(11 * MINUTE)).toEqual([['head'], ['head']]);
  expect(await device.alarms()).toMatchObject([{ clearCause: 'quiet' }, { clearCause: 'quiet' }]);
  const climbed = [['head', 'leader', 'officer'], ['head']];
  expect(await after(HOUR)).toEqual(climbed);
  expect(await after(2 * DAY)).toEqual(climbed);

  await own.admin.call(deviceApi.retire, { params: device.params, body: {} });
  server.clock.advance(HOUR);
  await server.sweep();
  expect(await device.alarms()).toHaveLength(2);
});

test('maintenance records alarms without alerting, and alerts for what is still wrong at its end', async () => {
  const device = await addDevice(server, plant);
  const { params } = device;
  const body = { minutes: 8, reason: 'Calibration' };
  await plant.head.call(deviceApi.startMaintenance, { params, body });
  await device.alarm({ type: 'smoke' });
  await device.alarm({ type: 'smoke', cleared: true });
  await device.alarm(GAS);
  server.clock.advance(7 * MINUTE);
  await server.sweep();
  const [gas, smoke, ...others] = await device.alarms();
  expect([gas, others]).toMatchObject([{ silenced: true, waiting: false }, []]);
  expect(await texted(gas)).toEqual([]);

  server.clock.advance(MINUTE);
  await device.beat();
  await server.sweep();
  await server.sweep();
  expect([await texted(gas), await texted(smoke)]).toEqual([['head'], []]);
  expect((await device.view()).maintenance).toBeNull();
});

test('a hazard reported from an alarm is linked both ways, and acknowledges it', async () => {
  const device = await addDevice(server, plant);
  await device.alarm(GAS);
  const [{ id }] = await device.alarms();
  const body = await plant.reportBody(plant.head, { id: 'made-on-the-phone' });
  const hazard = await plant.head.call(alarmApi.reportHazard, { params: { id }, body });
  expect(await plant.head.call(alarmApi.reportHazard, { params: { id }, body })).toEqual(hazard);

  const params = { id: hazard.id };
  expect(await plant.worker.call(hazardApi.get, { params })).toMatchObject({
    source: 'alarm',
    sourceId: id,
  });
  expect(await plant.worker.call(alarmApi.ofHazard, { params })).toMatchObject({
    id,
    canOpen: false,
  });
  const alarm = await plant.head.call(alarmApi.get, { params: { id } });
  expect(alarm).toMatchObject({ outcome: 'hazard', waiting: false, hazardNumber: hazard.number });
  expect(alarm.timeline).toMatchObject([
    { action: 'raise', detail: { alarmTold: ['Hugh Head', 'Olive Officer'] } },
    { action: 'report', actorName: 'Hugh Head' },
  ]);
});

test('a device in a place that no department owns alerts the admins', async () => {
  const device = await addDevice(server, plant, { areaId: null, area: 'North gate' });
  await device.alarm(GAS);
  expect(await texted((await device.alarms())[0])).toEqual(['admin']);
});

test("a report cannot take an alarm's id, and so pass its photo off as the camera's", async () => {
  const device = await addDevice(server, plant);
  await device.alarm(GAS);
  const [{ id }] = await device.alarms();
  const body = await plant.reportBody(plant.worker, { id });
  await refused(plant.worker.call(hazardApi.report, { body }), 400, 'invalid_input');
  expect((await plant.admin.call(alarmApi.get, { params: { id } })).still).toBeNull();
});
