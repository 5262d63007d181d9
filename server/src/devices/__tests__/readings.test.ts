import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import { deviceApi } from '@safety/domain/devices/api';
import { typeName } from '@safety/domain/devices/model';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { up } from '../../platform/db/migrations/205-sensors';
import { addDevice } from './support';

const GAS = { type: 'gas', raiseAt: 25, clearAt: 10 };

async function setUp(fields = {}) {
  const server = await startServer();
  onTestFinished(server.close);
  const plant = await createPlant(server);
  const device = await addDevice(server, plant, fields);
  const highest = async (hours, type = 'gas') => {
    const query = { type, hours };
    const { points } = await plant.admin.call(deviceApi.readings, { params: device.params, query });
    return Math.max(...points.map(({ high }) => high));
  };
  return { server, plant, device, highest };
}

test('the name shown for a type, in either language, means that type', async () => {
  const thresholds = ['可燃气体', 'Carbon Monoxide', '氨气'].map((type) => ({ ...GAS, type }));
  const { device, highest } = await setUp({ thresholds });
  expect(device.thresholds.map(({ type }) => type)).toEqual(['gas', 'co', '氨气']);
  for (const type of ['gas', typeName('co').zh, '氨气']) await device.read({ type, value: 80 });
  expect((await device.alarms()).map(({ type }) => type)).toEqual(['氨气', 'co', 'gas']);
  expect(await highest(1, '可燃气体')).toBe(80);
});

test('the upgrade renames what was stored under a shown name', async () => {
  const thresholds = ['dead', 'old'].map((type) => ({ ...GAS, type }));
  const { server, device, highest } = await setUp({ thresholds });
  const { db } = server;
  await device.read({ type: 'old', value: 30 });
  const asReleased = (json) => json.replace('"dead"', '"可燃气体"').replace('"old"', '"温度"');
  const row = await db.selectFrom('devices').selectAll().executeTakeFirstOrThrow();
  const stored = { thresholds: asReleased(row.thresholds), gauges: asReleased(row.gauges) };
  await db.updateTable('devices').set(stored).execute();
  await db.updateTable('readings').set({ type: '温度' }).execute();
  await db.updateTable('alarms').set({ type: '温度', activeType: '温度' }).execute();
  const hour = { deviceId: device.id, at: START - 3 * DAY, value: 5, low: 1 };
  const hours = [
    { ...hour, type: '温度', high: 99 },
    { ...hour, type: 'temperature', high: 9 },
  ];
  await db.insertInto('hourlyReadings').values(hours).execute();
  for (const column of ['maintenanceFrom', 'staleAfterMinutes']) {
    await db.schema.alterTable('devices').dropColumn(column).execute();
  }

  await up(db as never);
  expect([await highest(1, 'temperature'), await highest(168, 'temperature')]).toEqual([30, 99]);
  await device.read({ type: 'gas', value: 80 });
  await device.read({ type: '温度', value: 0 });
  expect(await device.alarms()).toMatchObject([
    { type: 'gas', clearedAt: null },
    { type: 'temperature', clearCause: 'normal' },
  ]);
});

test('a spike outlasts thinning, even in an hour that a fast clock had thinned already', async () => {
  const { server, device, highest } = await setUp();
  await device.read({ type: 'gas', value: 1 });
  server.clock.advance(3 * DAY);
  await server.sweep();
  server.clock.set(START + MINUTE);
  await server.sweep();
  for (const value of [2, 90, 2]) await device.read({ type: 'gas', value });
  expect([await highest(1), await highest(24)]).toEqual([90, 90]);

  server.clock.advance(3 * DAY + HOUR);
  await server.sweep();
  expect(await server.db.selectFrom('readings').select('id').execute()).toEqual([]);
  expect([await highest(168), await highest(720), await highest(9600)]).toEqual([90, 90, 90]);
});
