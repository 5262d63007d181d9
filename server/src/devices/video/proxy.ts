import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import type { CameraFault } from '@safety/domain/devices/video/refusals';

import type { CameraTarget } from './address';

const LONGEST_SILENCE_MS = 6000;
const MOST_HANDSHAKE_CHARACTERS = 64 * 1024;
const REDIRECT = /(?<!\ncontent-)location:/i;
/** As ffmpeg reads it: a line with a second carriage return is not empty, and headers go on. */
const END_OF_HEAD = /\n\r?\n/;

export interface CameraProxy {
  /** What ffmpeg opens in place of the camera's address. */
  url: string;
  /** Aborted when the camera redirects or falls silent. */
  cut: AbortSignal;
  /** The likeliest reason for a failure, from what the camera has said so far. */
  fault(): CameraFault;
  close(): void;
}

/**
 * ffmpeg would look a name up again and follow redirects, both past the network check. So it talks
 * to this loopback port, which leads only to the checked address and lets no redirect through.
 */
export async function openCameraProxy({ url, ip, port }: CameraTarget): Promise<CameraProxy> {
  const sockets = new Set<Socket>();
  const cutter = new AbortController();
  let fault: CameraFault = 'camera_unreachable';

  /** False when what the camera has said must not reach ffmpeg. */
  function vet(handshake: string): boolean {
    const status = [...handshake.matchAll(/(?:RTSP|HTTP)\/\d\.\d (\d{3})/g)].at(-1)?.[1];
    // ffmpeg skips a carriage return anywhere in an RTSP header.
    if (REDIRECT.test(handshake.replaceAll('\r', ''))) fault = 'camera_redirects';
    else if (status === '401' || status === '403') fault = 'camera_password_wrong';
    else fault = status === '404' ? 'camera_path_wrong' : 'camera_no_video';
    return fault !== 'camera_redirects' && handshake.length < MOST_HANDSHAKE_CHARACTERS;
  }

  const server = createServer({ noDelay: true }, (reader) => {
    const camera = connect({ host: ip, port, timeout: LONGEST_SILENCE_MS, noDelay: true });
    // Null once video flows, after which ffmpeg follows no redirect.
    let handshake: string | null = '';
    for (const socket of [reader, camera]) {
      sockets.add(socket);
      socket.on('error', () => [reader, camera].forEach((each) => each.destroy()));
      socket.on('close', () => sockets.delete(socket));
    }
    reader.on('close', () => camera.destroy());
    reader.on('data', (request) => {
      if (request.toString('latin1').startsWith('PLAY ')) handshake = null;
    });
    camera.on('timeout', () => cutter.abort());
    camera.on('data', (answer) => {
      if (handshake === null) return;
      const said = handshake + answer.toString('latin1');
      const endOfHead = url.protocol === 'http:' ? said.search(END_OF_HEAD) : -1;
      handshake = endOfHead < 0 ? said : null;
      if (vet(handshake ?? said.slice(0, endOfHead))) return;
      reader.destroy();
      cutter.abort();
    });
    reader.pipe(camera).pipe(reader);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(url), { host }).href,
    cut: cutter.signal,
    fault: () => fault,
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
