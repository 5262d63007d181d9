import { readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY } from '@safety/domain/common/time';

import type { Worker } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';
import { incomingFolder, storeFolder } from './folders';

const UNUSED_UPLOAD_LIFETIME = 7 * DAY;
const LEFTOVER_LIFETIME = DAY;

// A file's times are the system's, so its age is measured by the system's clock too.
const isOlderThan = (age: number, time: number): boolean => time < Date.now() - age;

/** A file that has just gone counts as new, and is left alone. */
function touchedAt(path: string): Promise<number> {
  return stat(path).then(({ mtimeMs }) => mtimeMs, Date.now);
}

/** Moved aside first: a report that held it a moment ago then shows, and a later one is refused. */
async function removeUnlessHeld(platform: Platform, sha256: string): Promise<void> {
  const [path, aside] = [platform.files.pathOf(sha256), join(incomingFolder(platform), sha256)];
  await rename(path, aside);
  if (isOlderThan(UNUSED_UPLOAD_LIFETIME, await touchedAt(aside))) await rm(aside);
  else await rename(aside, path);
}

async function clearShelf(platform: Platform, shelf: string, recordBegan: number): Promise<void> {
  const stored = await readdir(join(storeFolder(platform), shelf));
  const rows = await platform.db
    .selectFrom('evidence')
    .select('sha256')
    .where('sha256', '>', shelf)
    .where('sha256', '<', `${shelf}g`)
    .execute();
  const named = new Set(rows.map(({ sha256 }) => sha256));
  for (const sha256 of stored.filter((name) => /^[\da-f]{64}$/.test(name) && !named.has(name))) {
    const touched = await touchedAt(platform.files.pathOf(sha256));
    if (touched > recordBegan && isOlderThan(UNUSED_UPLOAD_LIFETIME, touched)) {
      await removeUnlessHeld(platform, sha256);
    }
  }
}

/** Clears uploads that never became evidence. A phone that still wants one sends it again. */
export function uploadCleaner(platform: Platform, stopping: AbortSignal): Worker {
  return {
    name: 'unused uploads',
    everyMs: DAY,
    async run() {
      for (const name of await readdir(incomingFolder(platform))) {
        const path = join(incomingFolder(platform), name);
        if (isOlderThan(LEFTOVER_LIFETIME, await touchedAt(path))) {
          await rm(path, { recursive: true, force: true });
        }
      }
      // Files older than this database may be another's evidence, as after a wrong DATABASE_URL.
      const first = await platform.db
        .selectFrom('auditEvents')
        .select('at')
        .orderBy('id')
        .limit(1)
        .executeTakeFirst();
      for (const shelf of await readdir(storeFolder(platform))) {
        if (!first || stopping.aborted) return;
        if (/^[\da-f]{2}$/.test(shelf)) await clearShelf(platform, shelf, first.at);
      }
    },
  };
}
