import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';

import { toIso } from '@safety/domain/common/time';
import { sql } from 'kysely';

import { openDatabase, SQLITE_FILE } from '../platform/db/database';
import { isPostgres } from '../platform/db/dialect';
import { syncFolder } from '../platform/durable';
import { readIfThere } from '../platform/files/shelves';
import { evidenceName } from '../platform/files/store';
import type { Platform } from '../platform/services';
import { SetupError } from '../platform/settings';
import { VERSION } from '../platform/version';
import { copyDatabase } from './copy-database';
import { MARK_FILE } from './installation';
import { copyAndHash, MANIFEST, type Manifest, SEVERAL_AT_ONCE } from './manifest';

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
  const files: Manifest['files'] = {};
  async function add(path: string, content: Readable | null): Promise<void> {
    // An upload that never became evidence can be cleared away meanwhile.
    if (content) files[path] = await copyAndHash(content, join(folder, path));
  }

  const draft = join(folder, 'snapshot');
  await snapshot(platform, draft);
  await add(SQLITE_FILE, await readIfThere(draft));
  await rm(draft);
  for (const name of await readdir(join(settings.DATA_DIR, 'keys'))) {
    await add(`keys/${name}`, await readIfThere(join(settings.DATA_DIR, 'keys', name)));
  }
  await add(MARK_FILE, (await platform.namedFiles.read(MARK_FILE))?.content ?? null);

  const rows = await db.selectFrom('evidence').select('sha256').distinct().execute();
  const named = rows.map(({ sha256 }) => sha256);
  const stored = new Set(named);
  for await (const sha256 of platform.files.list()) stored.add(sha256);
  await Readable.from(stored).forEach(
    async (sha256: string) => add(evidenceName(sha256), await platform.files.read(sha256)),
    SEVERAL_AT_ONCE,
  );

  await syncFoldersOf(folder, Object.keys(files));
  const manifest: Manifest = { format: 1, version: VERSION, createdAt: toIso(clock()), files };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 1), { flush: true });
  await syncFolder(folder);

  const damaged = named.filter((sha256) => files[evidenceName(sha256)] !== sha256);
  return { files: Object.keys(files).length, damaged };
}
