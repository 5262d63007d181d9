import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { runFfmpeg } from '../ffmpeg';

const ENDLESS = '-re -f lavfi -i nullsrc=s=16x16:r=5:d=50 -f rawvideo'.split(' ');

async function listen(onConnection) {
  const listener = createServer(onConnection);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return { listener, host: `127.0.0.1:${listener.address().port}` };
}

test('it is stopped when its time is up, or on request', async () => {
  await expect(runFfmpeg({}, [...ENDLESS, '-'], { timeoutMs: 50 })).rejects.toThrow('out of time');
  const signal = AbortSignal.timeout(50);
  await expect(runFfmpeg({}, [...ENDLESS, '-'], { signal })).rejects.toSatisfy(
    (error) => error === signal.reason,
  );
});

test('its errors hold no address', async () => {
  const { host } = await listen((socket) => socket.destroy());
  const { message } = await runFfmpeg({}, ['-i', `rtsp://admin:hunter2@${host}/a`]).catch((e) => e);
  expect(message).toContain('rtsp://…');
  expect(message).not.toContain('hunter2');
});

test('it ends with the server, even one that is killed outright', async () => {
  const { listener, host } = await listen();
  // Waiting on a silent input, ffmpeg would never notice by itself.
  const script = `(await import('${new URL('../ffmpeg.ts', import.meta.url)}'))
    .runFfmpeg({}, ['-i', 'tcp://${host}'])`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
  const [socket] = await once(listener, 'connection');
  onTestFinished(() => void socket.destroy());
  parent.kill('SIGKILL');
  await expect(once(socket.resume(), 'close')).resolves.toEqual([false]);
});
