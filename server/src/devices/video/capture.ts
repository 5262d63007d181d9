import { CameraRefusal } from '@safety/domain/devices/video/refusals';

import { grantedTo } from '../../organisations/grants';
import { FfmpegFailed, FfmpegMissing, runFfmpeg, type RunOptions } from '../../platform/ffmpeg';
import type { Platform } from '../../platform/services';
import { checkCameraAddress } from './address';
import { openCameraProxy } from './proxy';

/** Long enough for a camera that sends a keyframe every ten seconds. */
export const LONGEST_WAIT_MS = 12_000;

/** H.265 decodes as grey until its first keyframe. */
export const FROM_FIRST_KEYFRAME = 'select=key+selected_n';

export interface Camera {
  orgId: string;
  url: string;
}

/** Splits options into arguments. Only for text written here, never for a user's input. */
export function splitOptions(options: string): string[] {
  return options.trim().split(/\s+/);
}

/** A filter that shrinks a larger picture to fit, with the even sides that H.264 needs. */
export function fitWithin(width: number, height: number): string {
  const box = `'min(${width},iw)':'min(${height},ih)'`;
  return `scale=${box}:force_original_aspect_ratio=decrease:force_divisible_by=2:flags=bilinear`;
}

function inputOptions({ protocol, host }: URL): string[] {
  const quickStart = splitOptions('-probesize 32768 -analyzeduration 0 -fpsprobesize 0 -threads 1');
  if (protocol === 'rtsp:') {
    const rtsp = '-f rtsp -rtsp_transport tcp -allowed_media_types video';
    return [...splitOptions(`${rtsp} -protocol_whitelist rtsp,tcp`), ...quickStart];
  }
  const mjpeg = splitOptions(
    '-f mpjpeg -use_wallclock_as_timestamps 1 -protocol_whitelist http,tcp',
  );
  // Named, so that an `http_proxy` in the server's environment is not used.
  return [...mjpeg, '-http_proxy', '', '-headers', `Host: ${host}\r\n`, ...quickStart];
}

/** The only way to a camera: checks its address against today's grants, then runs ffmpeg on it. */
export async function readCamera(
  { db, env, log }: Platform,
  camera: Camera,
  output: string[],
  { signal, ...options }: RunOptions & { signal: AbortSignal },
): Promise<Buffer> {
  const target = await checkCameraAddress(
    camera.url,
    await grantedTo(db, camera.orgId, 'cameraNetworks'),
  );
  const proxy = await openCameraProxy(target);
  const args = [...inputOptions(target.url), '-i', proxy.url, '-filter_threads', '1', ...output];
  // Not AbortSignal.any, which on Node 20 leaks a little into a long-lived signal at each call.
  const stopper = new AbortController();
  const stop = (): void => stopper.abort();
  proxy.cut.addEventListener('abort', stop);
  signal.addEventListener('abort', stop);
  try {
    signal.throwIfAborted();
    return await runFfmpeg(env, args, { ...options, signal: stopper.signal });
  } catch (error) {
    if (error instanceof FfmpegMissing) throw new CameraRefusal('ffmpeg_missing');
    if (error instanceof FfmpegFailed) log.debug({ err: error }, 'camera gave no video');
    else if (!proxy.cut.aborted) throw error;
    throw new CameraRefusal(proxy.fault());
  } finally {
    signal.removeEventListener('abort', stop);
    proxy.close();
  }
}

/** One JPEG, at most `side` pixels either way. */
export async function takePicture(
  platform: Platform,
  camera: Camera,
  { side, ...options }: { side: number; signal: AbortSignal },
): Promise<Buffer> {
  const output = splitOptions(`
    -vf ${FROM_FIRST_KEYFRAME},${fitWithin(side, side)} -frames:v 1
    -c:v mjpeg -pix_fmt yuvj420p -q:v 4 -threads 1 -f image2pipe pipe:1`);
  const timeoutMs = LONGEST_WAIT_MS;
  const picture = await readCamera(platform, camera, output, { ...options, timeoutMs });
  if (picture.length === 0) throw new CameraRefusal('camera_no_video');
  return picture;
}
