import { deviceApi } from '@safety/domain/devices/api';
import { expect, onTestFinished, test } from 'vitest';

import { programOrSkip } from '../../../../testing/programs';
import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { allowLoopback } from '../video/__tests__/support';
import { addDevice } from './support';

test('the simulate command brings a sensor and its camera online, and names a wrong key', async (context) => {
  programOrSkip('ffmpeg', context);
  const server = await startServer();
  onTestFinished(server.close);
  const plant = await createPlant(server);
  const { key, params, view } = await addDevice(server, plant);
  const simulate = (withKey) =>
    command(['simulate', '--server', server.url, '--camera-port', '0', '--key', withKey], {});

  expect(await simulate('wrong').finished).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('This device key is wrong'),
  });

  const simulator = simulate(key);
  onTestFinished(async () => void (await simulator.stop()));
  const cameraUrl = await simulator.printed(/address is (\S+)/);
  await allowLoopback(server, plant);
  await plant.admin.call(deviceApi.edit, { params, body: { cameraUrl } });
  await server.sweep();
  await expect.poll(view).toMatchObject({
    kind: 'both',
    sensor: { status: 'online' },
    camera: { status: 'online' },
    readings: [{ type: 'gas' }, { type: 'temperature' }],
  });
});
