import { expect, test, vi } from 'vitest';

import { checkCameraAddress } from '../address';

// Nothing here opens a socket or asks a name server.
const PRIVATE = ['10.0.0.0/8', '192.168.0.0/16'];
const EVERYTHING = ['0.0.0.0/0', '::/0'];
const NAMES = { 'cam.test': ['10.1.2.3'], 'home.test': ['127.0.0.1'], '0x7f.1': ['127.0.0.1'] };
const resolver = async (name) => NAMES[name] ?? Promise.reject(new Error('ENOTFOUND'));

const verdict = (address, networks) =>
  checkCameraAddress(address, networks, resolver).then(
    ({ ip, port }) => `${ip} ${port}`,
    ({ code }) => code,
  );

test.each([
  ['rtsp://admin:p%40ss@192.168.1.64/Streaming/Channels/101', PRIVATE, '192.168.1.64 554'],
  ['rtsp://admin:p@ss@10.0.0.9:8554/live?channel=1', PRIVATE, '10.0.0.9 8554'],
  ['http://cam.test/video.mjpg', PRIVATE, '10.1.2.3 80'],
  ['rtsp://[fd12::5]/a', ['fd12::/16'], 'fd12::5 554'],
  ['rtsp://127.0.0.1/a', ['127.0.0.1'], '127.0.0.1 554'],
  ['rtsp://169.254.7.7/a', ['169.254.7.0/24'], '169.254.7.7 554'],
  ['rtsp://203.0.113.5/a', EVERYTHING, '203.0.113.5 554'],
  ['rtsp://203.0.113.5/a', PRIVATE, 'camera_not_allowed'],
  ['rtsp://10.0.0.9/a', [], 'camera_not_allowed'],
  ['rtsp://10.0.0.9@203.0.113.5/a', PRIVATE, 'camera_not_allowed'],
  ['rtsp://nowhere.test/a', PRIVATE, 'camera_name_unknown'],
  ['file:///video.mp4', EVERYTHING, 'camera_address_invalid'],
  ['rtmp://10.0.0.9/a', EVERYTHING, 'camera_address_invalid'],
  ['10.0.0.9', EVERYTHING, 'camera_address_invalid'],
  ['rtsp:///a', EVERYTHING, 'camera_address_invalid'],
  ['rtsp://admin:12#34@10.0.0.9/a', EVERYTHING, 'camera_address_invalid'],
])('%s within %j gives %s', async (address, networks, expected) => {
  expect(await verdict(address, networks)).toBe(expected);
});

test.each([
  'rtsp://127.0.0.1/a',
  'rtsp://home.test/a',
  'rtsp://0x7f.1/a',
  'http://2130706433/a',
  'rtsp://0.0.0.0/a',
  'rtsp://[::1]/a',
  'rtsp://[::ffff:127.0.0.1]/a',
  'rtsp://[fe80::1]/a',
  'http://169.254.7.7/a',
])('even the widest grant leaves out %s', async (address) => {
  expect(await verdict(address, EVERYTHING)).toBe('camera_not_allowed');
});

test('a name is looked up once, and only an address within the grant is used', async () => {
  const resolve = vi.fn(async () => ['127.0.0.1', '10.0.0.9']);
  expect(await checkCameraAddress('rtsp://two.test/a', PRIVATE, resolve)).toMatchObject({
    ip: '10.0.0.9',
  });
  expect(resolve).toHaveBeenCalledOnce();
});
