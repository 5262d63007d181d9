import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { freePort } from './ports';

const CAMERA_PASSWORD = 'p@ss#w0rd';
/** The top eighth of each frame is a barcode of the time, in hundredths of a second. */
export const CLOCK_BITS = 24;

const ENCODERS = {
  h264: '-c:v libx264',
  h265: '-c:v libx265 -x265-params log-level=error:pools=1:repeat-headers=1',
};

interface CameraOptions {
  codec?: keyof typeof ENCODERS;
  width?: number;
  fps?: number;
  keyframeSeconds?: number;
  /** Also serves MediaMTX's own HLS, with no password. */
  hls?: boolean;
}

export interface RtspCamera {
  url: string;
  hlsUrl: string;
  serverPid(): number | undefined;
  /** Ends MediaMTX and the picture. `start` brings them back at the same address. */
  stop(): Promise<void>;
  start(): Promise<void>;
}

function configuration(rtspPort: number, hlsPort: number, hls: boolean): object {
  const reader = { permissions: [{ action: 'read' }] };
  return {
    rtspAddress: `127.0.0.1:${rtspPort}`,
    rtspTransports: ['tcp'],
    rtspAuthMethods: ['digest'],
    hls,
    hlsAddress: `127.0.0.1:${hlsPort}`,
    hlsMuxerCloseAfter: '4s',
    rtmp: false,
    srt: false,
    webrtc: false,
    authInternalUsers: [
      { user: 'admin', pass: CAMERA_PASSWORD, ...reader },
      { user: 'source', pass: 'source', permissions: [{ action: 'publish' }] },
      ...(hls ? [{ user: 'any', ...reader }] : []),
    ],
    paths: { cam: {}, empty: {} },
  };
}

function printed(child: ChildProcess, pattern: RegExp): Promise<void> {
  let output = '';
  return new Promise((resolve, reject) => {
    child.stdout?.on('data', (text) => pattern.test((output += text)) && resolve());
    child.once('close', () => reject(new Error(`MediaMTX ended: ${output}`)));
  });
}

function film(url: string, options: CameraOptions): ChildProcess {
  const { codec = 'h264', width = 384, fps = 10, keyframeSeconds = 1 } = options;
  const height = (width * 9) / 16;
  const args = `-loglevel error -probesize 32 -f rawvideo -pix_fmt gray -s ${CLOCK_BITS}x1 -r ${fps}
    -i - -filter_complex
    testsrc2=s=${width}x${height}:r=${fps}[room];[0]scale=${width}:${height / 8}:flags=neighbor[clock];[room][clock]overlay=shortest=1
    ${ENCODERS[codec]} -preset ultrafast -tune zerolatency -g ${fps * keyframeSeconds}
    -b:v ${width * 2}k -pix_fmt yuv420p -f rtsp -rtsp_transport tcp ${url}`;
  const encoder = spawn('ffmpeg', args.split(/\s+/), { stdio: ['pipe', 'ignore', 'ignore'] });
  const startedAt = Date.now();
  let sent = 0;
  const timer = setInterval(() => {
    for (; sent < ((Date.now() - startedAt) * fps) / 1000; sent++) {
      const time = Math.floor(Date.now() / 10) % 2 ** CLOCK_BITS;
      const bars = Array.from({ length: CLOCK_BITS }, (_, bit) => ((time >> bit) & 1) * 255);
      encoder.stdin.write(Buffer.from(bars));
    }
  }, 5);
  encoder.stdin.on('error', () => undefined);
  return encoder.once('close', () => clearInterval(timer));
}

/** A real RTSP server on loopback, with digest authentication and a moving picture. */
export async function startRtspCamera(
  mediamtx: string,
  options: CameraOptions = {},
): Promise<RtspCamera> {
  const [port, hlsPort] = [await freePort(), await freePort()];
  let children: ChildProcess[] = [];

  async function start(): Promise<void> {
    const folder = mkdtempSync(join(tmpdir(), 'mediamtx-'));
    const settings = configuration(port, hlsPort, options.hls ?? false);
    writeFileSync(join(folder, 'mediamtx.yml'), JSON.stringify(settings));
    // Later versions add a MoQ listener, which earlier ones would refuse as a key in the file.
    const server = spawn(mediamtx, ['mediamtx.yml'], { cwd: folder, env: { MTX_MOQ: 'no' } });
    server.once('close', () => rmSync(folder, { recursive: true }));
    children = [server];
    await printed(server, /\[RTSP\] (listener opened|started)/);
    children.push(film(`rtsp://source:source@127.0.0.1:${port}/cam`, options));
    await printed(server, /is publishing/);
  }

  await start();
  return {
    url: `rtsp://admin:${encodeURIComponent(CAMERA_PASSWORD)}@127.0.0.1:${port}/cam`,
    hlsUrl: `http://127.0.0.1:${hlsPort}/cam/`,
    serverPid: () => children[0]?.pid,
    start,
    async stop() {
      const running = children.filter((child) => child.kill('SIGKILL'));
      children = [];
      await Promise.all(running.map((child) => once(child, 'close')));
    },
  };
}

/** Runs in a page: the time drawn in the frame on screen, or null while there is none. */
export function readClock(bits: number): number | null {
  const video = document.querySelector('video');
  if (!video || video.readyState < 2) return null;
  const canvas = new OffscreenCanvas(bits * 4, 32).getContext('2d');
  if (!canvas) return null;
  canvas.drawImage(video, 0, 0, bits * 4, 32);
  const { data } = canvas.getImageData(0, 1, bits * 4, 1);
  let time = 0;
  for (let bit = 0; bit < bits; bit++) if ((data[bit * 16 + 9] ?? 0) > 128) time += 2 ** bit;
  return time * 10;
}
