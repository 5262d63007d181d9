import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY } from '@safety/domain/common/time';

import type { Database } from '../platform/db/tables';
import { touchedAt } from '../platform/files/shelves';
import type { Worker } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';

const UNUSED_UPLOAD_LIFETIME = 7 * DAY;
const LEFTOVER_LIFETIME = DAY;

// A file's times are the system's, so its age is measured by the system's clock too.
const isOlderThan = (age: number, time: number): boolean => time < Date.now() - age;

async function namedOn(db: Database, shelf: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('evidence')
    .select('sha256')
    .where('sha256', '>', shelf)
    .where('sha256', '<', `${shelf}g`)
    .execute();
  return new Set(rows.map(({ sha256 }) => sha256));
}

/** Clears uploads that never became evidence. A phone that still wants one sends it again. */
export function uploadCleaner({ db, files }: Platform, stopping: AbortSignal): Worker {
  return {
    name: 'unused uploads',
    everyMs: DAY,
    async run() {
      for (const name of await readdir(files.incoming)) {
        const path = join(files.incoming, name);
        if (isOlderThan(LEFTOVER_LIFETIME, await touchedAt(path))) {
          await rm(path, { recursive: true, force: true });
        }
      }
      const first = await db
        .selectFrom('auditEvents')
        .select('at')
        .orderBy('id')
        .limit(1)
        .executeTakeFirst();
      if (!first) return;
      await files.clear({
        namedOn: (shelf) => namedOn(db, shelf),
        // Files older than this database may be another's evidence, as after a wrong DATABASE_URL.
        isStale: (touched) => touched > first.at && isOlderThan(UNUSED_UPLOAD_LIFETIME, touched),
        signal: stopping,
      });
    },
  };
}
