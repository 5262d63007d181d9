import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { unlessAbsent } from '../../platform/durable';
import type { Platform } from '../../platform/services';
import { fitWithin, FROM_FIRST_KEYFRAME, splitOptions } from './capture';

export const INDEX = 'index.m3u8';

const FRAMES_A_SECOND = 20;
const SEGMENT_SECONDS = 0.5;
const SEGMENT_NAME = /^([0-9a-f]{16})-(init\.mp4|\d+\.m4s)$/;

export interface Run {
  /** The device's. */
  id: string;
  run: string;
}

function liveFolder({ settings }: Platform): string {
  return join(settings.DATA_DIR, 'live');
}

export function folderOf(platform: Platform, { id, run }: Run): string {
  return join(liveFolder(platform), `${id}.${run}`);
}

/** Always transcoded: it plays everywhere, and segments need not wait for the camera's keyframes. */
export function hlsOutput(folder: string, run: string): string[] {
  // Numbered by the clock, so that a new run's playlist carries on past the last one's.
  const firstNumber = Math.floor((Date.now() / 1000 / SEGMENT_SECONDS) % 2 ** 30);
  const options = splitOptions(`
    -vf ${FROM_FIRST_KEYFRAME},fps=${FRAMES_A_SECOND},${fitWithin(1280, 720)}:out_range=tv
    -c:v libx264 -preset ultrafast -tune zerolatency -pix_fmt yuv420p -threads 1
    -crf 25 -maxrate 2M -bufsize 1M -g ${FRAMES_A_SECOND * SEGMENT_SECONDS} -map_metadata -1
    -f hls -hls_time ${SEGMENT_SECONDS} -hls_list_size 10 -hls_delete_threshold 10
    -hls_segment_type fmp4 -hls_fmp4_init_filename ${run}-init.mp4 -start_number ${firstNumber}
    -hls_flags delete_segments+independent_segments+omit_endlist+temp_file`);
  const segments = join(folder.replaceAll('%', '%%'), `${run}-%d.m4s`);
  return [...options, '-hls_segment_filename', segments, join(folder, INDEX)];
}

/** Null until it lists that many segments: a player given fewer stalls at once. */
export function playable(index: Buffer | null, segments: number): string | null {
  const playlist = String(index ?? '');
  if (playlist.split('#EXTINF').length <= segments) return null;
  // ffmpeg rounds half a second down to a target of 0, which players refuse.
  return playlist.replace('#EXT-X-TARGETDURATION:0', '#EXT-X-TARGETDURATION:1');
}

export const runOfSegment = (name: string): string | undefined => SEGMENT_NAME.exec(name)?.[1];

export async function readRunFile(
  platform: Platform,
  run: Run,
  name: string,
): Promise<Buffer | null> {
  if (name !== INDEX && !runOfSegment(name)) return null;
  return unlessAbsent(readFile(join(folderOf(platform, run), name)));
}

/** Removes what a process that was killed has left behind. */
export async function removeAbandonedRuns(platform: Platform): Promise<void> {
  // Listed first: a run that starts meanwhile has its row before its folder.
  const names = await readdir(liveFolder(platform)).catch(() => []);
  if (names.length === 0) return;
  const held = await platform.db
    .selectFrom('relays')
    .select(['id', 'run'])
    .where('heldUntil', '>', Date.now())
    .execute();
  const inUse = new Set(held.map((run) => folderOf(platform, run)));
  for (const folder of names.map((name) => join(liveFolder(platform), name))) {
    if (!inUse.has(folder)) await rm(folder, { recursive: true, force: true });
  }
}
