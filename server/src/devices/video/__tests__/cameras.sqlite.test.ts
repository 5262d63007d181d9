import { once } from 'node:events';
import { createServer } from 'node:net';

import { deviceApi } from '@safety/domain/devices/api';
import { videoApi } from '@safety/domain/devices/video/api';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { programOrSkip } from '../../../../../testing/programs';
import { startRtspCamera } from '../../../../../testing/rtsp-camera';
import { command } from '../../../__tests__/support/command';
import { refused } from '../../../__tests__/support/expectations';
import { createOrganisation } from '../../../__tests__/support/plant';
import { createInstallation, startServer } from '../../../__tests__/support/server';
import { startCamera } from '../../../simulator/camera';
import { allowLoopback, startLockedCamera } from './support';

let installation, server, admin, camera;
beforeAll(async () => {
  installation = await createInstallation();
  server = await startServer({ installation });
  admin = await createOrganisation(server);
  await allowLoopback(server, admin);
  camera = await startCamera();
});
afterAll(async () => {
  await server.close();
  await camera.stop();
  await installation.destroy();
});

const verdict = (cameraUrl) =>
  admin.call(videoApi.test, { body: { cameraUrl } }).then(
    ({ picture }) => picture.slice(0, 27),
    ({ code }) => code,
  );
const A_JPEG = 'data:image/jpeg;base64,/9j/';

async function hostOf(listener) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return `127.0.0.1:${listener.address().port}`;
}

test('Test camera tells apart what can be wrong with an RTSP address', async (context) => {
  const rtsp = await startRtspCamera(programOrSkip('mediamtx', context));
  onTestFinished(() => rtsp.stop());
  expect(await verdict(rtsp.url)).toBe(A_JPEG);
  expect(await verdict(rtsp.url.replace('w0rd', 'word'))).toBe('camera_password_wrong');
  expect(await verdict(rtsp.url.replace('/cam', '/empty'))).toBe('camera_path_wrong');
  await rtsp.stop();
  expect(await verdict(rtsp.url)).toBe('camera_unreachable');
});

test('and with an MJPEG address', async () => {
  const locked = await startLockedCamera('se/cret');
  onTestFinished(locked.stop);
  expect(await verdict(locked.urlWith('se%2Fcret'))).toBe(A_JPEG);
  expect(await verdict(locked.urlWith('wrong'))).toBe('camera_password_wrong');
  expect(await verdict(`http://${locked.host}/`)).toBe('camera_no_video');
});

test.each([
  ['rtsp', 'Location'],
  ['rtsp', 'Loca\rtion'],
  ['http', 'Location'],
  ['http', '\r\r\nLocation'],
])('a redirect over %s, written as %j, is not followed', async (scheme, header) => {
  let visits = 0;
  const elsewhere = await hostOf(createServer((socket) => (visits++, socket.destroy())));
  const version = scheme === 'rtsp' ? 'RTSP/1.0' : 'HTTP/1.1';
  const answer = `${version} 302 Found\r\nCSeq: 1\r\n${header}: ${scheme}://${elsewhere}/a\r\n\r\n`;
  const host = await hostOf(
    createServer((socket) => socket.once('data', () => socket.end(answer))),
  );
  expect(await verdict(`${scheme}://${host}/a`)).toBe('camera_redirects');
  expect(visits).toBe(0);
});

test('a server without ffmpeg says so', async () => {
  const bare = await startServer({ env: { FFMPEG_PATH: `${installation.env.DATA_DIR}/ffmpeg` } });
  onTestFinished(() => bare.close());
  const owner = await createOrganisation(bare);
  const params = { id: owner.orgId };
  expect((await owner.call(videoApi.networks, { params })).networks).toContain('192.168.0.0/16');
  await allowLoopback(bare, owner);
  await refused(
    owner.call(videoApi.test, { body: { cameraUrl: camera.url } }),
    422,
    'ffmpeg_missing',
  );
});

test('the command lists, grants and withdraws networks', async () => {
  const { orgId } = await createOrganisation(server, { name: 'Rival' });
  const run = async (...args) =>
    JSON.parse((await command(['camera-networks', ...args], installation.env).finished).stdout);
  await allowLoopback(server, { orgId });
  await run(orgId, '--remove', '127.0.0.1', '--add', '127.0.0.0/30');
  expect(await run()).toContainEqual({ orgId, name: 'Rival', networks: ['127.0.0.0/30'] });
});

test('a saved address can be tested, and its password reaches no answer or event', async () => {
  const cameraUrl = camera.url.replace('//', '//admin:hunter2@');
  const device = await admin.call(deviceApi.register, {
    body: { name: 'Gate', area: 'Gate', cameraUrl },
  });
  const { picture } = await admin.call(videoApi.test, { body: { deviceId: device.id } });
  expect(picture).toContain(A_JPEG);
  const tables = ['devices', 'auditEvents', 'storedAnswers'];
  const rows = tables.map((table) => server.db.selectFrom(table).selectAll().execute());
  expect(JSON.stringify([device, await Promise.all(rows)])).not.toContain('hunter2');
});
