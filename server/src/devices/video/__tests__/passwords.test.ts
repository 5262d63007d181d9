import { MINUTE } from '@safety/domain/common/time';
import { deviceApi } from '@safety/domain/devices/api';
import { videoApi } from '@safety/domain/devices/video/api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../../__tests__/support/expectations';
import { createPlant } from '../../../__tests__/support/plant';
import { startServer } from '../../../__tests__/support/server';
import { addDevice } from '../../__tests__/support';
import { allowLoopback, startLockedCamera } from './support';

test('a camera that refuses its password is tried seldom, until either end is mended', async () => {
  const camera = await startLockedCamera('new');
  onTestFinished(camera.stop);
  const server = await startServer();
  onTestFinished(server.close);
  const plant = await createPlant(server);
  await allowLoopback(server, plant);
  const device = await addDevice(server, plant, { cameraUrl: camera.urlWith('old') });
  const { params } = device;
  async function cameraAfter(minutes) {
    server.clock.advance(minutes * MINUTE);
    await server.sweep();
    return (await device.view()).camera;
  }

  expect(await cameraAfter(0)).toMatchObject({ passwordRefused: true });
  const eachTry = camera.wrongPasswords;
  await refused(
    plant.head.call(videoApi.watch, { params, body: {} }),
    422,
    'camera_password_wrong',
  );
  await device.alarm({ type: 'motion' });
  const tries = [];
  for (const minutes of [0, 1, 9, 1, 59, 1]) {
    await cameraAfter(minutes);
    tries.push(camera.wrongPasswords / eachTry);
  }
  expect(tries).toEqual([1, 2, 2, 3, 3, 4]);

  await plant.admin.call(deviceApi.edit, { params, body: { cameraUrl: camera.urlWith('new') } });
  expect(await cameraAfter(0)).toMatchObject({ status: 'online', passwordRefused: false });

  camera.password = 'newer';
  expect(await cameraAfter(1)).toMatchObject({ passwordRefused: true });
  camera.password = 'new';
  await plant.admin.call(videoApi.test, { body: { deviceId: device.id } });
  expect(await cameraAfter(0)).toMatchObject({ passwordRefused: false });
});
