import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { MAX_MESSAGES_A_MINUTE, MAX_TYPES } from '@safety/domain/devices/model';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant, type Plant } from '../../__tests__/support/plant';
import { startServer, type TestServer } from '../../__tests__/support/server';
import { addDevice } from './support';

let server: TestServer;
let plant: Plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const refused = (promise, status, more = {}) =>
  expect(promise).rejects.toMatchObject({ status, ...more });

test('a name and a place are enough, and the name of an area finds that area', async () => {
  const register = (body) => plant.admin.call(deviceApi.register, { body });
  expect(await register({ name: 'Probe', area: 'workshop' })).toMatchObject({
    kind: 'sensor',
    areaId: plant.area.id,
    departmentName: 'Workshop',
    feed: { url: `${server.url}/api`, mqtt: null },
  });
  expect(await register({ name: 'Probe', area: 'Roof' })).toMatchObject({ areaId: null });
  await refused(register({ name: 'Probe' }), 400, { field: 'area' });
  await refused(register({ name: 'Eye', area: 'Roof', kind: 'camera' }), 400, {
    field: 'cameraUrl',
  });
  const thresholds = [{ type: 'oxygen', direction: 'below', raiseAt: 19.5, clearAt: 19 }];
  await refused(register({ name: 'Probe', area: 'Roof', thresholds }), 400, {
    field: 'thresholds.0.clearAt',
  });
});

test('a key is stored nowhere, and stops working when replaced or retired', async () => {
  const body = { name: 'Probe', areaId: plant.area.id };
  const headers = { 'idempotency-key': 'register-once' };
  const { key } = await plant.admin.call(deviceApi.register, { body, headers });
  for (const table of ['devices', 'auditEvents', 'storedAnswers'] as const) {
    expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toContain(
      key,
    );
  }

  const device = await addDevice(server, plant);
  const request = { params: device.params, body: {} };
  await device.alarm({ type: 'gas' });
  const replaced = await plant.admin.call(deviceApi.replaceKey, request);
  const newKey = { authorization: `Bearer ${replaced.key}` };
  await refused(device.beat(), 401, { code: 'bad_device_key' });
  await device.beat({}, newKey);

  await plant.admin.call(deviceApi.retire, request);
  await refused(device.beat({}, newKey), 401);
  await refused(plant.admin.call(deviceApi.replaceKey, request), 409);
  await refused(plant.admin.call(feedApi.heartbeat, { body: {} }), 401);
  expect(await device.alarms()).toMatchObject([{ clearCause: 'retired' }]);
  const retired = await plant.admin.call(deviceApi.list, { query: { only: 'retired' } });
  expect(retired.items.map(({ id }) => id)).toEqual([device.id]);
});

test('an edit keeps what it leaves out, and the record shows what changed', async () => {
  const thresholds = [{ type: 'gas', raiseAt: 25, clearAt: 10 }];
  const { params, id } = await addDevice(server, plant, { thresholds });
  const edited = await plant.admin.call(deviceApi.edit, { params, body: { area: 'Warehouse' } });
  expect(edited).toMatchObject({ name: 'Gas detector', departmentName: 'Warehouse', thresholds });
  await refused(plant.head.call(deviceApi.get, { params }), 404);

  const { detail } = await server.db
    .selectFrom('auditEvents')
    .select('detail')
    .where((eb) => eb.and({ entityId: id, action: 'edit' }))
    .executeTakeFirstOrThrow();
  expect(JSON.parse(detail)).toEqual({
    before: { area: 'Workshop' },
    after: { area: 'Warehouse' },
  });
});

test('the list puts alarming and then offline devices first, across pages', async () => {
  const own = await createPlant(server);
  const add = (name, area) => addDevice(server, own, { name, areaId: null, area });
  for (const name of ['b', 'a']) await (await add(name, 'Workshop')).beat();
  await (await add('c', 'Warehouse')).beat();
  await add('silent', 'Workshop');
  await (await add('loud', 'Yard')).alarm({ type: 'gas' });

  const names = [];
  let cursor;
  do {
    const page = await own.admin.call(deviceApi.list, { query: { limit: 2, cursor } });
    names.push(...page.items.map(({ name }) => name));
    cursor = page.next;
  } while (cursor);
  expect(names).toEqual(['loud', 'silent', 'c', 'a', 'b']);
  expect(await own.admin.call(deviceApi.counts)).toEqual({ total: 5, alarming: 1, offline: 1 });
  expect(await own.head.call(deviceApi.counts)).toEqual({ total: 3, alarming: 0, offline: 1 });
  const found = await own.admin.call(deviceApi.list, { query: { q: 'WARE' } });
  expect(found.items).toMatchObject([{ name: 'c' }]);
  await refused(own.admin.call(deviceApi.list, { query: { cursor: 'x' } }), 400);
});

test('the feed refuses bad, oversized and ever-new messages, and takes a keyed repeat once', async () => {
  const device = await addDevice(server, plant);
  await refused(device.read({ type: 'gas', value: 'high' }), 400, { field: 'value' });
  await refused(device.alarm({ type: 'Offline' }), 400, { field: 'type' });
  await refused(device.beat({ padding: 'x'.repeat(5000) }), 413);

  const once = { 'idempotency-key': 'event-1' };
  await Promise.all([device.alarm({ type: 'gas' }, once), device.alarm({ type: 'gas' }, once)]);
  expect(await device.alarms()).toMatchObject([{ count: 1, value: null }]);

  for (let n = 1; n < MAX_TYPES; n++) await device.alarm({ type: `fault ${n}` });
  await refused(device.alarm({ type: 'one more' }), 422);
  await device.alarm({ type: 'gas' });

  // A repeat gets its first answer, even when the message would now be refused.
  await device.alarm({ type: 'gas', cleared: true });
  await device.alarm({ type: 'one more' });
  await refused(device.alarm({ type: 'gas' }), 422);
  expect(await device.alarm({ type: 'gas' }, once)).toEqual({});
});

test('a flood of one kind of message is cut off for the minute, and shuts out no other', async () => {
  const device = await addDevice(server, plant);
  const clear = () => device.alarm({ type: 'gas', cleared: true });
  // Idle clearances are the cheapest message to flood with.
  await server.db
    .updateTable('devices')
    .set({ kind: 'camera' })
    .where('id', '=', device.id)
    .execute();
  for (let sent = 0; sent < MAX_MESSAGES_A_MINUTE; sent += 50) {
    await Promise.all(Array.from({ length: 50 }, clear));
  }
  await refused(clear(), 429);
  await device.beat();
  server.clock.advance(MINUTE);
  await clear();
});

test('old readings are thinned to each hour, keeping their extremes', async () => {
  const device = await addDevice(server, plant);
  server.clock.advance(HOUR - (server.clock.now() % HOUR));
  for (const value of [1, 8, 3]) await device.read({ type: 'gas', value });
  await device.read({ type: 'temperature', value: 20 });
  const points = async (hours) => {
    const query = { type: 'gas', hours };
    return (await plant.head.call(deviceApi.readings, { params: device.params, query })).points;
  };
  expect(await points(1)).toMatchObject([{ value: 4, low: 1, high: 8 }]);

  server.clock.advance(2 * DAY + HOUR);
  await device.read({ type: 'gas', value: 2 });
  await server.sweep();
  await server.sweep();
  const raw = server.db.selectFrom('readings').select('value').where('deviceId', '=', device.id);
  expect(await raw.execute()).toEqual([{ value: 2 }]);
  expect(await points(7 * 24)).toMatchObject([{ value: 4, low: 1, high: 8 }, { value: 2 }]);
  expect(await points(1)).toMatchObject([{ value: 2 }]);
});
