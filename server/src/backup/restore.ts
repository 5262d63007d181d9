import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { Readable } from 'node:stream';

import type { Logger } from 'pino';

import { needsSetup } from '../organisations/founding';
import { LOCK_FILE, lockDataFolder, RESTORE_FILE } from '../platform/data-folder';
import { openDatabase, SQLITE_FILE } from '../platform/db/database';
import { readIfThere, syncFolder, unlessAbsent } from '../platform/durable';
import { bucketOf } from '../platform/files/open';
import { evidenceName, isFileName } from '../platform/files/store';
import { type Settings, SetupError } from '../platform/settings';
import { requireVacant, syncFoldersOf } from './backup';
import { copyDatabase, databaseInUse } from './copy-database';
import { DEFAULT_BACKUP_FOLDER } from './daily';
import { MARK_FILE } from './installation';
import { copyAndHash, type Manifest, readManifest, SEVERAL_AT_ONCE } from './manifest';

const STAGING = 'restoring';
/** All that a restore puts in the data folder, besides its lock and `RESTORE_FILE`. */
const RESTORED = [STAGING, SQLITE_FILE, 'keys', 'evidence'];

export interface Restored {
  files: number;
  evidence: Manifest['evidence'];
  /** Shared evidence that has changed since it was backed up. */
  damaged: string[];
}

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

async function isPostgresInUse(settings: Settings, log: Logger): Promise<boolean> {
  if (!settings.DATABASE_URL) return false;
  const db = await openDatabase(settings, log);
  return !(await needsSetup(db).finally(() => db.destroy()));
}

async function checkBucket(settings: Settings, log: Logger, manifest: Manifest): Promise<void> {
  const bucket = await bucketOf(settings, log);
  if (manifest.evidence === 'bucket') {
    if (await bucket?.has(MARK_FILE)) return;
    throw new SetupError("This backup's evidence stayed in its bucket. Set S3_BUCKET_URL to that.");
  }
  for await (const { key } of bucket?.list('evidence/') ?? []) {
    throw new SetupError(`The bucket at S3_BUCKET_URL is in use (${key}). Give an empty one.`);
  }
}

async function copyChecked(folder: string, { files }: Manifest, staging: string): Promise<void> {
  for (const path of new Set([SQLITE_FILE, ...Object.keys(files)])) {
    const source = await readIfThere(join(folder, path));
    const hash = source && (await copyAndHash(source, join(staging, path)));
    if (hash !== files[path]) {
      throw new SetupError(`The backup is damaged: ${path} is ${hash ? 'changed' : 'missing'}.`);
    }
  }
  await syncFoldersOf(staging, Object.keys(files));
}

/** Every daily backup shares these files, so one that has changed is named and stops nothing. */
async function copySharedEvidence(
  root: string,
  staging: string,
): Promise<Omit<Restored, 'evidence'>> {
  if (!existsSync(join(root, MARK_FILE))) {
    throw new SetupError(`A daily backup needs the evidence folder beside it, in ${root}.`);
  }
  const found = await readdir(join(root, 'evidence'), { recursive: true });
  const hashes = found.map((path) => basename(path)).filter(isFileName);
  const damaged: string[] = [];
  await Readable.from(hashes).forEach(async (sha256: string) => {
    const source = await readIfThere(join(root, evidenceName(sha256)));
    const hash = source && (await copyAndHash(source, join(staging, evidenceName(sha256))));
    if (hash !== sha256) damaged.push(sha256);
  }, SEVERAL_AT_ONCE);
  await syncFoldersOf(staging, hashes.map(evidenceName));
  return { files: hashes.length, damaged };
}

async function removeAll(folder: string, names: string[]): Promise<void> {
  for (const name of names) await rm(join(folder, name), { recursive: true, force: true });
}

async function restoreInto(
  settings: Settings,
  log: Logger,
  folder: string,
  manifest: Manifest,
): Promise<Restored> {
  const { DATA_DIR, DATABASE_URL } = settings;
  const { evidence } = manifest;
  const [staging, marker] = [join(DATA_DIR, STAGING), join(DATA_DIR, RESTORE_FILE)];
  const job = createHash('sha256')
    .update(`${manifest.files[SQLITE_FILE]} ${DATABASE_URL}`)
    .digest('hex');
  // This same restore found the database empty before it was cut short, so the rows are its own.
  const isLoaded = await isPostgresInUse(settings, log);
  if (isLoaded && (await unlessAbsent(readFile(marker, 'utf8'))) !== job) throw databaseInUse();
  if (!isLoaded) await writeFile(marker, job, { flush: true });
  await syncFolder(DATA_DIR);
  await removeAll(DATA_DIR, RESTORED);

  let shared: Omit<Restored, 'evidence'> = { files: 0, damaged: [] };
  try {
    await copyChecked(folder, manifest, staging);
    if (evidence === 'beside') shared = await copySharedEvidence(dirname(folder), staging);
    if (!isLoaded) await adoptSqlite(settings, log, join(staging, SQLITE_FILE));
  } catch (error) {
    await removeAll(DATA_DIR, isLoaded ? [STAGING] : [STAGING, RESTORE_FILE]);
    throw error;
  }
  if (DATABASE_URL) await removeAll(staging, [SQLITE_FILE]);
  if (evidence === 'bucket') await removeAll(staging, ['evidence']);
  for (const name of await readdir(staging))
    await rename(join(staging, name), join(DATA_DIR, name));
  await syncFolder(DATA_DIR);
  await removeAll(DATA_DIR, [STAGING, RESTORE_FILE]);
  await syncFolder(DATA_DIR);
  return { ...shared, evidence, files: shared.files + Object.keys(manifest.files).length };
}

/**
 * Everything is checked aside first, so a damaged backup leaves the data folder empty. A restore
 * that is cut short can be run again, and until then nothing else opens the folder.
 */
export async function restoreBackup(
  settings: Settings,
  log: Logger,
  folder: string,
): Promise<Restored> {
  const { DATA_DIR } = settings;
  const manifest = await readManifest(folder);
  const leftovers = existsSync(join(DATA_DIR, RESTORE_FILE)) ? RESTORED : [STAGING];
  await requireVacant(DATA_DIR, [DEFAULT_BACKUP_FOLDER, LOCK_FILE, RESTORE_FILE, ...leftovers]);
  await checkBucket(settings, log, manifest);
  const unlock = lockDataFolder(settings);
  try {
    return await restoreInto(settings, log, folder, manifest);
  } finally {
    unlock();
    await removeAll(DATA_DIR, [LOCK_FILE]);
  }
}
