import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';

import { toIso } from '@safety/domain/common/time';
import { sql } from 'kysely';

import { openDatabase, SQLITE_FILE } from '../platform/db/database';
import { isPostgres } from '../platform/db/dialect';
import { syncFolder } from '../platform/durable';
import type { Platform } from '../platform/services';
import { SetupError } from '../platform/settings';
import { VERSION } from '../platform/version';
import { copyDatabase } from './copy-database';
import { copyAndHash, MANIFEST, type Manifest } from './manifest';

export async function requireVacant(folder: string): Promise<void> {
  const entries = existsSync(folder) ? await readdir(folder) : [];
  if (entries.some((name) => name !== 'lost+found')) {
    throw new SetupError(`${folder} is in use. Give a new or empty folder.`);
  }
}

export async function syncFoldersOf(root: string, paths: string[]): Promise<void> {
  const folders = paths.flatMap((path) => [dirname(path), dirname(dirname(path))]);
  for (const folder of new Set(folders)) await syncFolder(join(root, folder));
}

/** Always a SQLite file, so that a backup restores to either engine with no other tool. */
async function snapshot({ db, settings, log }: Platform, path: string): Promise<void> {
  if (!isPostgres(db)) return void (await sql`vacuum into ${path}`.execute(db));
  const copy = await openDatabase({ ...settings, DATABASE_URL: undefined }, log, path);
  await copyDatabase(db, copy).finally(() => copy.destroy());
}

async function storedFiles(dataDir: string): Promise<string[]> {
  const paths = [];
  for (const folder of ['keys', 'evidence']) {
    const entries = await readdir(join(dataDir, folder), { recursive: true, withFileTypes: true });
    for (const entry of entries) {
      const path = relative(dataDir, join(entry.parentPath, entry.name)).replaceAll('\\', '/');
      if (entry.isFile() && !path.startsWith('evidence/incoming/')) paths.push(path);
    }
  }
  return paths;
}

export interface BackupResult {
  files: number;
  /** Evidence that the record names, but that is missing or changed in the installation itself. */
  damaged: string[];
}

/** The database is copied first: a file is stored before any row names it, and then stays. */
export async function createBackup(platform: Platform, folder: string): Promise<BackupResult> {
  const { settings, db, clock } = platform;
  await requireVacant(folder);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const named = await db.selectFrom('evidence').select('sha256').distinct().execute();
  const draft = join(folder, 'snapshot');
  await snapshot(platform, draft);
  const files: Manifest['files'] = {
    [SQLITE_FILE]: await copyAndHash(draft, join(folder, SQLITE_FILE)),
  };
  await rm(draft);

  for (const path of await storedFiles(settings.DATA_DIR)) {
    const source = join(settings.DATA_DIR, path);
    // An upload that never became evidence can be cleared away meanwhile.
    if (existsSync(source)) files[path] = await copyAndHash(source, join(folder, path));
  }
  await syncFoldersOf(folder, Object.keys(files));
  const manifest: Manifest = { format: 1, version: VERSION, createdAt: toIso(clock()), files };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 1), { flush: true });
  await syncFolder(folder);

  const sound = new Set(
    Object.keys(files)
      .filter((path) => files[path] === basename(path))
      .map((path) => basename(path)),
  );
  const damaged = named.map(({ sha256 }) => sha256).filter((sha256) => !sound.has(sha256));
  return { files: Object.keys(files).length, damaged };
}
