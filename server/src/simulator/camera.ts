import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { formatInZone } from '@safety/domain/common/time';

import { loadSharp } from '../evidence/images';
import { watermarkBand } from '../evidence/watermark';
import { pumpRoom, SCENE } from './pump-room';

const FRAME_MS = 100;
const PATH = '/video.mjpg';

interface CameraOptions {
  port?: number;
  label?: string;
  timeZone?: string;
  /** While this is true, the beacon in the room flashes. */
  alarming?: () => boolean;
}

export interface SimulatedCamera {
  url: string;
  stop(): Promise<void>;
}

/** An HTTP MJPEG camera on loopback, showing a pump room and a clock. It draws only when watched. */
export async function startCamera(options: CameraOptions = {}): Promise<SimulatedCamera> {
  const { port = 0, label = 'CAM 01', timeZone = 'Asia/Shanghai', alarming } = options;
  const viewers = new Set<ServerResponse>();
  let filming: Promise<void> | undefined;
  let caption: { text: string; band: Buffer } | undefined;

  async function frame(now: number): Promise<Buffer> {
    const text = `${formatInZone(now, timeZone, 'yyyy-MM-dd HH:mm:ss')}  ${label}`;
    if (caption?.text !== text) {
      caption = { text, band: await watermarkBand(text, SCENE.width, SCENE.height) };
    }
    const sharp = await loadSharp();
    return sharp(Buffer.from(pumpRoom(now, alarming?.() ?? false)))
      .composite([{ input: caption.band, gravity: 'south' }])
      .jpeg({ quality: 80 })
      .toBuffer();
  }

  async function film(): Promise<void> {
    while (viewers.size > 0) {
      const [jpeg] = await Promise.all([frame(Date.now()), sleep(FRAME_MS)]);
      const head = `--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${jpeg.length}\r\n\r\n`;
      const part = Buffer.concat([Buffer.from(head), jpeg, Buffer.from('\r\n')]);
      for (const viewer of viewers) if (!viewer.writableNeedDrain) viewer.write(part);
    }
    filming = undefined;
  }

  const server = createServer((request, response) => {
    if (request.url !== PATH) return void response.writeHead(404).end();
    response.writeHead(200, { 'content-type': 'multipart/x-mixed-replace; boundary=frame' });
    viewers.add(response.on('close', () => viewers.delete(response)));
    filming ??= film();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${PATH}`,
    async stop() {
      server.close().closeAllConnections();
      await filming;
    },
  };
}
