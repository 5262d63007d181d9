import { execFile } from 'node:child_process';
import { connect } from 'node:net';
import { promisify } from 'node:util';

import { deviceApi } from '@safety/domain/devices/api';
import { topicOf } from '@safety/domain/devices/feed-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { programOrSkip } from '../../../../testing/programs';
import { createPlant, type Plant } from '../../__tests__/support/plant';
import { startServer, type TestServer } from '../../__tests__/support/server';
import { addDevice, textedAbout } from './support';

let server: TestServer;
let plant: Plant;
beforeAll(async () => {
  server = await startServer({ env: { MQTT_PORT: '0' } });
  plant = await createPlant(server);
});
afterAll(() => server.close());

function publish(context, { id, key, feed }, kind, message, options = {}) {
  const { as = id, qos = '1', repeat = '1' } = options;
  const { host, port } = feed.mqtt;
  const login = ['-h', host, '-p', String(port), '-u', id, '-P', key];
  const payload = typeof message === 'string' ? message : JSON.stringify(message);
  const args = [...login, '-q', qos, '-t', topicOf(as, kind), '-m', payload, '--repeat', repeat];
  return promisify(execFile)(programOrSkip('mosquitto_pub', context), args, { timeout: 30_000 });
}

test('mosquitto_pub sends heartbeats, readings and alarms, which count with those over HTTP', async (context) => {
  const device = await addDevice(server, plant);
  await publish(context, device, 'heartbeat', '');
  expect(await device.view()).toMatchObject({ status: 'online' });
  await publish(context, device, 'readings', { type: 'gas', value: 3, unit: '%LEL' });

  await publish(context, device, 'alarms', { type: 'gas', value: 30 });
  await device.alarm({ type: 'gas', value: 31 });
  await publish(context, device, 'alarms', { type: 'gas', value: 32 }, { qos: '0' });
  await expect.poll(device.alarms).toMatchObject([{ count: 3, value: 32, unit: '%LEL' }]);
  expect(await textedAbout(server, plant, (await device.alarms())[0].id)).toEqual([
    'admin',
    'head',
    'officer',
  ]);
});

test('a device is turned away for a wrong key, another’s topic, or a bad message', async (context) => {
  const [device, other] = [await addDevice(server, plant), await addDevice(server, plant)];
  const gas = { type: 'gas' };
  await expect(publish(context, { ...device, key: 'wrong' }, 'alarms', gas)).rejects.toThrow(
    /bad user name or password/,
  );
  const lost = /connection was lost|reset/i;
  await expect(publish(context, device, 'alarms', gas, { as: other.id })).rejects.toThrow(lost);
  await expect(publish(context, device, 'alarms', 'not json')).rejects.toThrow(lost);
  const padded = { ...gas, padding: 'x'.repeat(5000) };
  await expect(publish(context, device, 'alarms', padded)).rejects.toThrow(lost);
  expect([await device.alarms(), await other.alarms()]).toEqual([[], []]);

  await plant.admin.call(deviceApi.retire, { params: device.params, body: {} });
  await expect(publish(context, device, 'heartbeat', '')).rejects.toThrow(/bad user name/);
});

test('one connection can carry any amount, but not one packet that never ends', async (context) => {
  const device = await addDevice(server, plant);
  const wordy = { type: 'gas', padding: 'x'.repeat(4000) };
  await publish(context, device, 'alarms', wordy, { repeat: '150' });
  expect(await device.alarms()).toMatchObject([{ count: 150 }]);

  const socket = connect(device.feed.mqtt).on('error', () => undefined);
  const claimedBytes = 2 ** 28;
  socket.write(Buffer.from([0x10, 0xff, 0xff, 0xff, 0x7f]));
  while (!socket.destroyed && socket.bytesWritten < claimedBytes / 4) {
    await new Promise((written) => socket.write(Buffer.alloc(2 ** 16), written));
  }
  expect(socket.destroyed).toBe(true);
});
