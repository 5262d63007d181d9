import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Logger } from 'pino';

import { openDatabase, SQLITE_FILE } from '../platform/db/database';
import { syncFolder } from '../platform/durable';
import { bucketOf } from '../platform/files/open';
import { readIfThere } from '../platform/files/shelves';
import { type Settings, SetupError } from '../platform/settings';
import { requireVacant, syncFoldersOf } from './backup';
import { copyDatabase } from './copy-database';
import { copyAndHash, readManifest } from './manifest';

/** Brings the SQLite file up to date and, if DATABASE_URL is set, copies it there. */
export async function adoptSqlite(settings: Settings, log: Logger, path: string): Promise<void> {
  const sqlite = await openDatabase({ ...settings, DATABASE_URL: undefined }, log, path);
  try {
    if (!settings.DATABASE_URL) return;
    const postgres = await openDatabase(settings, log);
    await copyDatabase(sqlite, postgres).finally(() => postgres.destroy());
  } finally {
    await sqlite.destroy();
  }
}

/** In the original's bucket, a restored copy would clear all newer evidence as unused. */
async function requireVacantBucket(settings: Settings, log: Logger): Promise<void> {
  for await (const { key } of (await bucketOf(settings, log))?.list('evidence/') ?? []) {
    throw new SetupError(`The bucket at S3_BUCKET_URL is in use (${key}). Give an empty one.`);
  }
}

/** Everything is checked aside first, so a damaged backup leaves the data folder empty. */
export async function restoreBackup(
  settings: Settings,
  log: Logger,
  folder: string,
): Promise<number> {
  const { DATA_DIR, DATABASE_URL } = settings;
  const { files } = await readManifest(folder);
  await requireVacant(DATA_DIR);
  await requireVacantBucket(settings, log);
  const staging = join(DATA_DIR, 'restoring');
  try {
    for (const path of new Set([SQLITE_FILE, ...Object.keys(files)])) {
      const source = await readIfThere(join(folder, path));
      const hash = source && (await copyAndHash(source, join(staging, path)));
      if (hash !== files[path]) {
        throw new SetupError(`The backup is damaged: ${path} is ${hash ? 'changed' : 'missing'}.`);
      }
    }
    await syncFoldersOf(staging, Object.keys(files));
    await adoptSqlite(settings, log, join(staging, SQLITE_FILE));
    for (const name of await readdir(staging)) {
      if (DATABASE_URL && name.startsWith(SQLITE_FILE)) continue;
      await rename(join(staging, name), join(DATA_DIR, name));
    }
    await syncFolder(DATA_DIR);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
  return Object.keys(files).length;
}
