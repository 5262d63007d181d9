import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';

import { toIso } from '@safety/domain/common/time';
import { sql } from 'kysely';

import { openDatabase, SQLITE_FILE } from '../platform/db/database';
import { isPostgres } from '../platform/db/dialect';
import type { Database } from '../platform/db/tables';
import { readIfThere, syncFolder } from '../platform/durable';
import { evidenceName } from '../platform/files/store';
import type { Platform } from '../platform/services';
import { SetupError } from '../platform/settings';
import { VERSION } from '../platform/version';
import { copyDatabase } from './copy-database';
import { MARK_FILE } from './installation';
import { copyAndHash, flushAndHash, MANIFEST, type Manifest, SEVERAL_AT_ONCE } from './manifest';

export async function requireVacant(folder: string, allowed: string[] = []): Promise<void> {
  const entries = existsSync(folder) ? await readdir(folder) : [];
  if (entries.some((name) => !['lost+found', ...allowed].includes(name))) {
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

/** This comes before the evidence: a file is stored before any row names it, and then stays. */
export async function saveDatabaseAndKeys(
  platform: Platform,
  folder: string,
): Promise<Manifest['files']> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const database = join(folder, SQLITE_FILE);
  await snapshot(platform, database);
  await chmod(database, 0o600);
  const files: Manifest['files'] = { [SQLITE_FILE]: await flushAndHash(database) };
  async function add(path: string, content: Readable | null | undefined): Promise<void> {
    if (content) files[path] = await copyAndHash(content, join(folder, path));
  }
  const keys = join(platform.settings.DATA_DIR, 'keys');
  for (const name of await readdir(keys)) {
    await add(`keys/${name}`, await readIfThere(join(keys, name)));
  }
  await add(MARK_FILE, (await platform.namedFiles.read(MARK_FILE))?.content);
  return files;
}

export async function namedEvidence(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('evidence').select('sha256').distinct().execute();
  return rows.map(({ sha256 }) => sha256);
}

/** The manifest is written last, so a backup that has one is whole. */
export async function finishBackup(
  folder: string,
  takenAt: number,
  content: Pick<Manifest, 'files' | 'evidence' | 'damaged'>,
): Promise<void> {
  await syncFoldersOf(folder, Object.keys(content.files));
  const manifest: Manifest = { format: 1, version: VERSION, createdAt: toIso(takenAt), ...content };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 1), { flush: true });
  await syncFolder(folder);
}

export interface BackupResult {
  folder: string;
  files: number;
  /** Evidence that the record names, but that is missing or changed in the installation itself. */
  damaged: string[];
}

/** A backup that holds everything in one folder. */
export async function createBackup(platform: Platform, folder: string): Promise<BackupResult> {
  const takenAt = platform.clock();
  await requireVacant(folder);
  const files = await saveDatabaseAndKeys(platform, folder);
  const named = await namedEvidence(platform.db);
  await Readable.from(platform.files.list()).forEach(async (sha256: string) => {
    const [path, content] = [evidenceName(sha256), await platform.files.read(sha256)];
    if (content) files[path] = await copyAndHash(content, join(folder, path));
  }, SEVERAL_AT_ONCE);
  const damaged = named.filter((sha256) => files[evidenceName(sha256)] !== sha256);
  await finishBackup(folder, takenAt, { files, evidence: 'inside', damaged: damaged.length });
  return { folder, files: Object.keys(files).length, damaged };
}
