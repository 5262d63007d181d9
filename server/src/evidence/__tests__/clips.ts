import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runFfmpeg, runFfprobe } from '../../platform/ffmpeg';

export const ffmpeg = (options: string) => runFfmpeg(process.env, options.split(/\s+/));

async function withScratchFile(use) {
  const path = join(tmpdir(), `clip-${randomUUID()}`);
  return use(path).finally(() => rm(path, { force: true }));
}

export const onDisk = (bytes, use) =>
  withScratchFile((path) => writeFile(path, bytes).then(() => use(path)));

/** What ffmpeg writes for these options. No two are the same file. */
export const made = (options: string): Promise<Buffer> =>
  withScratchFile(async (path) => {
    await ffmpeg(`${options} -metadata title=${randomUUID()} ${path}`);
    return readFile(path);
  });

/** Grey, with a red mark in the top left corner. */
export const scene = (size = '160x120', seconds = 1) =>
  `-f lavfi -i color=gray:r=2:d=${seconds},format=yuv444p,scale=${size},setsar=1,drawbox=0:0:30:30:red:fill`;

export const clip = (size?, seconds?) => made(`${scene(size, seconds)} -f mp4`);

/** As a browser writes it: streamed, so with no duration in its header. */
export const browserClip = (seconds: number) =>
  ffmpeg(`${scene('160x120', seconds)} -pix_fmt yuv420p -c:v libvpx -live 1
    -metadata title=${randomUUID()} -f webm pipe:1`);

export const probed = (bytes) =>
  onDisk(bytes, async (path) => {
    const options = ['-show_streams', '-show_format', '-of', 'json', path];
    return JSON.parse(String(await runFfprobe(process.env, options)));
  });

export const frameOf = (bytes, index = 0) =>
  onDisk(bytes, (path) =>
    ffmpeg(`-i ${path} -vf select=eq(n\\,${index}) -frames:v 1 -c:v png -f image2pipe pipe:1`),
  );
