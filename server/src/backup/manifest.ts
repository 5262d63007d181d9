import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { z } from 'zod';

import { SetupError } from '../platform/settings';

export const MANIFEST = 'backup.json';
/** Copying a small file is mostly waiting, for a flush or for the store. */
export const SEVERAL_AT_ONCE = { concurrency: 8 };

const manifest = z.object({
  format: z.literal(1),
  version: z.string(),
  createdAt: z.string(),
  /** The SHA-256 of each file, by its path in the backup. */
  files: z.record(z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/), z.hash('sha256')),
  /** Among `files`, in a folder beside the backup that others share, or left in its bucket. */
  evidence: z.enum(['inside', 'beside', 'bucket']).default('inside'),
  /** How many files that the record names were already missing or changed. */
  damaged: z.number().default(0),
});
export type Manifest = z.output<typeof manifest>;

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new SetupError(`${folder} is not a finished backup: ${MANIFEST} is missing or damaged.`);
  }
}

/** Copies a file durably, and returns the SHA-256 of what was copied. */
export async function copyAndHash(from: Readable, to: string): Promise<string> {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  const hash = createHash('sha256');
  const reading = from.on('data', (chunk) => hash.update(chunk));
  await pipeline(reading, createWriteStream(to, { mode: 0o600, flush: true }));
  return hash.digest('hex');
}

/** The same for a file that is already in its place. */
export async function flushAndHash(path: string): Promise<string> {
  const file = await open(path, 'r+');
  await file.sync();
  const hash = createHash('sha256');
  await pipeline(file.createReadStream(), hash);
  return hash.digest('hex');
}
