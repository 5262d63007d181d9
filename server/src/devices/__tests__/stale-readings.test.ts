import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import { deviceApi } from '@safety/domain/devices/api';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { addDevice, textedAbout } from './support';

const thresholds = ['gas', 'co'].map((type) => ({ type, raiseAt: 25, clearAt: 10 }));

/** A detector that has sent gas and temperature once. */
async function setUp(fields = {}, now = START) {
  const server = await startServer({ now });
  onTestFinished(server.close);
  const plant = await createPlant(server);
  const device = await addDevice(server, plant, { thresholds, ...fields });
  for (const type of ['gas', 'temperature']) await device.read({ type, value: 0 });
  async function beatAfter(ms: number) {
    server.clock.advance(ms);
    await device.beat();
    await server.sweep();
  }
  return { server, plant, device, beatAfter };
}

test('a type with a threshold that stops arriving is a fault, until it comes again', async () => {
  const { server, plant, device, beatAfter } = await setUp();
  await beatAfter(9 * MINUTE);
  expect(await device.alarms()).toEqual([]);
  await beatAfter(MINUTE);
  await beatAfter(MINUTE);
  const [alarm, ...others] = await device.alarms();
  expect([alarm, others]).toMatchObject([{ type: 'stale:gas', waiting: true }, []]);
  expect(await textedAbout(server, plant, alarm.id)).toEqual(['head']);
  const sms = server.db.selectFrom('alerts').select('body').where('channel', '=', 'sms');
  expect(await sms.execute()).toEqual([
    { body: 'Sensor fault: Gas readings stopped (Gas detector)' },
  ]);

  await (await addDevice(server, plant, { name: 'A healthy one' })).beat();
  expect((await plant.head.call(deviceApi.list)).items[0]).toMatchObject({
    id: device.id,
    status: 'online',
    readings: [{ stale: true }, { stale: true }],
  });
  await beatAfter(5 * HOUR);
  expect(await device.alarms()).toMatchObject([{ clearedAt: null, escalationLevel: 1 }]);

  await device.read({ type: 'gas', value: 0 });
  await server.sweep();
  expect(await device.view()).toMatchObject({
    readings: [{ stale: false }, { stale: true }],
    latestAlarm: { clearCause: 'resumed', waiting: false },
  });
});

test('a device that dies whole is only offline, and has time to send readings on its return', async () => {
  const { server, device, beatAfter } = await setUp();
  server.clock.advance(HOUR);
  await server.sweep();
  await beatAfter(0);
  expect(await device.alarms()).toMatchObject([{ type: 'offline' }]);
  await beatAfter(4 * MINUTE);
  await beatAfter(MINUTE);
  expect(await device.alarms()).toMatchObject([{ type: 'stale:gas' }, { type: 'offline' }]);
});

test('a longer gap and maintenance put the fault off, and removing the threshold ends it', async () => {
  const { server, plant, device, beatAfter } = await setUp({ staleAfterMinutes: 60 });
  const { params } = device;
  await beatAfter(59 * MINUTE);
  const body = { minutes: 30, reason: 'Changing the probe' };
  await plant.admin.call(deviceApi.startMaintenance, { params, body });
  await beatAfter(29 * MINUTE);
  expect(await device.alarms()).toEqual([]);
  await beatAfter(MINUTE);
  expect(await device.alarms()).toMatchObject([{ type: 'stale:gas', waiting: true }]);

  await plant.admin.call(deviceApi.edit, { params, body: { thresholds: [] } });
  await server.sweep();
  expect(await device.alarms()).toMatchObject([{ clearCause: 'unwatched' }]);
});

test('allowing a longer gap ends the fault without claiming that readings came', async () => {
  const { server, plant, device, beatAfter } = await setUp();
  await beatAfter(10 * MINUTE);
  await plant.admin.call(deviceApi.edit, {
    params: device.params,
    body: { staleAfterMinutes: 60 },
  });
  await server.sweep();
  expect(await device.alarms()).toMatchObject([{ type: 'stale:gas', clearCause: 'gap_allowed' }]);
});

test('other types cannot crowd out a stopped one, and no device can send its fault', async () => {
  const { server, device, beatAfter } = await setUp();
  server.clock.advance(HOUR);
  for (let count = 0; count < 19; count++) await device.read({ type: `t${count}`, value: 1 });
  await beatAfter(0);
  expect(await device.alarms()).toMatchObject([{ type: 'stale:gas' }]);
  await expect(device.alarm({ type: 'stale:gas', cleared: true })).rejects.toThrow('reserved');
});

test('a server that started under a fast clock still watches once it is set right', async () => {
  const { server, plant, device, beatAfter } = await setUp({}, START + DAY);
  const dead = await addDevice(server, plant);
  await dead.beat();
  await beatAfter(-DAY);
  await beatAfter(10 * MINUTE);
  expect(await device.alarms()).toMatchObject([{ type: 'stale:gas' }]);
  expect(await dead.alarms()).toMatchObject([{ type: 'offline' }]);
});
