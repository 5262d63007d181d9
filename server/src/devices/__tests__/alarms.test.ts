import { MINUTE, SECOND } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant, type Plant } from '../../__tests__/support/plant';
import { startServer, type TestServer } from '../../__tests__/support/server';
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
/** The admins stand in for step 1, as this plant has no chain. */
const CRITICAL = ['admin', 'head', 'officer'];
const GAS = { type: 'gas', value: 30 };

test('500 repeats give one alarm and one alert; another type, or the same once concluded and cleared, alerts', async () => {
  const device = await addDevice(server, plant);
  for (let burst = 0; burst < 10; burst++) {
    await Promise.all(Array.from({ length: 50 }, () => device.alarm(GAS)));
  }
  const [gas, ...others] = await device.alarms();
  expect(others).toEqual([]);
  expect(gas).toMatchObject({ deviceId: device.id, type: 'gas', value: 30, count: 500 });
  expect(await texted(gas)).toEqual(CRITICAL);

  await device.alarm({ type: 'smoke', value: 1 });
  await device.alarm({ type: 'gas', cleared: true });
  await acknowledge(plant.head, gas);
  await device.alarm(GAS);
  const [again, smoke, first] = await device.alarms();
  expect(first).toMatchObject({ id: gas.id, clearCause: 'device', outcome: 'resolved' });
  expect(again).toMatchObject({ type: 'gas', count: 1, clearedAt: null });
  expect([await texted(smoke), await texted(again)]).toEqual([CRITICAL, CRITICAL]);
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
  expect(await texted(alarm)).toEqual(['head', ...CRITICAL]);
  expect(await read(30, 10)).toMatchObject([{ id: alarm.id, clearCause: 'normal' }]);

  await acknowledge(plant.head, alarm);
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
  expect([await texted(gas), await texted(smoke)]).toEqual([CRITICAL, []]);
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
    { action: 'raise', detail: { alarmTold: ['Hugh Head', plant.admin.name, 'Olive Officer'] } },
    { action: 'report', actorName: 'Hugh Head' },
  ]);
});

test('a device in a place that no department owns alerts the admins', async () => {
  const device = await addDevice(server, plant, { areaId: null, area: 'North gate' });
  await device.alarm({ ...GAS, severity: 'warning' });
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
