import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MINUTE, SECOND } from '@safety/domain/common/time';
import { MAX_VIDEO_SECONDS } from '@safety/domain/evidence/api';
import {
  unreadableVideo,
  videoTooLong,
  videoUnavailable,
  wrongVideoSize,
} from '@safety/domain/evidence/refusals';

import { FfmpegFailed, FfmpegMissing, runFfmpeg, runFfprobe } from '../platform/ffmpeg';
import type { Platform } from '../platform/services';
import type { Environment } from '../platform/settings';
import { decodeImage } from './images';
import { watermarkBand } from './watermark';

export const COPY_TYPE = 'video/mp4';
export const LONGEST_BURN = 9 * MINUTE;

// A recorder stops a little after it is told to.
const MOST_SECONDS = MAX_VIDEO_SECONDS + 2;
// More than 30 s holds at 240 frames a second, with sound.
const MOST_PACKETS = 20_000;
const LEAST_SIDE = 120;
const MOST_SIDE = 4096;
// Small clips are enlarged too, which keeps the text legible.
const COPY_SIDE = 1280;
const LONGEST_LOOK = 30 * SECOND;
const SQUARE_PIXELS = `scale='min(iw*sar,${MOST_SIDE})':ih,setsar=1`;

const words = (options: string): string[] => options.split(' ');

/** An upload is read as a plain video file, never as a playlist that names other files. */
function input(path: string): string[] {
  const formats = '-protocol_whitelist file -format_whitelist mov,matroska';
  return [...words(`${formats} -max_pixels ${MOST_SIDE ** 2} -i`), `file:${path}`];
}

function fitInto(width: number, height: number): string {
  const fit = 'force_original_aspect_ratio=decrease:force_divisible_by=2';
  return `${SQUARE_PIXELS},scale=${width}:${height}:${fit}`;
}

/** A JPEG, upright and of the size that the copy has. */
export async function firstFrame(env: Environment, path: string): Promise<Buffer> {
  const filter = fitInto(COPY_SIDE, COPY_SIDE);
  const output = words(`-map 0:V:0 -frames:v 1 -vf ${filter} -q:v 3 -f mjpeg pipe:1`);
  const frame = await runFfmpeg(env, [...input(path), ...output], { timeoutMs: LONGEST_LOOK });
  if (frame.length === 0) throw new FfmpegFailed('The video has no frame');
  return frame;
}

interface Probe {
  streams?: { codec_type?: string; width?: number; height?: number }[];
  packets?: { pts_time?: string; duration_time?: string }[];
}

async function probe(env: Environment, path: string): Promise<Probe> {
  const entries = 'stream=codec_type,width,height:packet=pts_time,duration_time';
  const wanted = words(`-show_entries ${entries} -read_intervals %+#${MOST_PACKETS} -of json`);
  const output = await runFfprobe(env, [...wanted, ...input(path)], { timeoutMs: LONGEST_LOOK });
  return JSON.parse(output.toString());
}

/** From the packets themselves: a browser's file states no duration, and a header can be wrong. */
function secondsIn(packets: NonNullable<Probe['packets']>): number {
  const timed = packets.filter(({ pts_time }) => pts_time !== undefined);
  const starts = timed.map(({ pts_time }) => Number(pts_time));
  const ends = timed.map((packet) => Number(packet.pts_time) + Number(packet.duration_time ?? 0));
  return Math.max(...ends) - Math.min(...starts);
}

/** Refuses a video that is too long, or that no copy could be made of. */
export async function checkVideo({ env, log }: Platform, path: string): Promise<void> {
  try {
    const { streams = [], packets = [] } = await probe(env, path);
    const { width, height } = streams.find(({ codec_type }) => codec_type === 'video') ?? {};
    if (!width || !height) throw unreadableVideo();
    if (Math.min(width, height) < LEAST_SIDE || Math.max(width, height) > MOST_SIDE) {
      throw wrongVideoSize(LEAST_SIDE, MOST_SIDE);
    }
    if (packets.length >= MOST_PACKETS || secondsIn(packets) > MOST_SECONDS) throw videoTooLong();
    await firstFrame(env, path);
  } catch (error) {
    if (error instanceof FfmpegMissing) {
      log.error({ err: error }, 'a video was refused');
      throw videoUnavailable();
    }
    throw error instanceof FfmpegFailed ? unreadableVideo() : error;
  }
}

interface Original {
  path: string;
  sha256: string;
  text: string;
}

/** Writes an H.264 copy with the text on every frame into `folder`, and gives its path. */
export async function burnCopy(
  env: Environment,
  { path, sha256, text }: Original,
  folder: string,
  signal: AbortSignal,
): Promise<string> {
  const [band, copy] = [join(folder, 'band.png'), join(folder, 'copy.mp4')];
  const { width, height } = await decodeImage(await firstFrame(env, path), (image) =>
    image.metadata(),
  );
  // The text goes in as a picture, because ffmpeg's own drawtext reads % and quotes as commands.
  await writeFile(band, await watermarkBand(text, width, height));
  const graph = [
    // Padded, since a browser's recording changes shape when the phone is turned.
    `[0:V:0]${fitInto(width, height)},pad=${width}:${height}:-1:-1,setsar=1[scene]`,
    `[1]scale=iw:'min(ih,${height})'[band]`,
    '[scene][band]overlay=0:H-h,format=yuv420p[marked]',
  ].join(';');
  const output = [
    `-filter_complex ${graph} -map [marked] -map 0:a:0? -t ${MOST_SECONDS}`,
    // Browser WebM claims 1000 frames a second, which a constant rate would fill in.
    '-fps_mode vfr -c:v libx264 -preset veryfast -crf 24 -maxrate 4M -bufsize 8M -threads 2',
    '-c:a aac -b:a 64k -ac 1 -ar 48000 -movflags +faststart',
    `-map_metadata -1 -map_chapters -1 -metadata comment=original-sha256:${sha256}`,
  ].flatMap(words);
  await runFfmpeg(env, [...input(path), '-i', `file:${band}`, ...output, `file:${copy}`], {
    lowPriority: true,
    timeoutMs: LONGEST_BURN,
    signal,
  });
  return copy;
}
