import { link, mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';

import { toIso } from '@safety/domain/common/time';

import { databaseBytes } from '../platform/db/dialect';
import { tryLock } from '../platform/db/sqlite';
import { createOnce, syncFolder, unlessAbsent } from '../platform/durable';
import { freeBytesIn } from '../platform/files/disk';
import { openFolderStore, removeOlder } from '../platform/files/folder';
import { evidenceName, type FileStore, storedHash } from '../platform/files/store';
import type { Platform } from '../platform/services';
import { MEGABYTE, type Settings, SetupError } from '../platform/settings';
import {
  type BackupResult,
  finishBackup,
  namedEvidence,
  saveDatabaseAndKeys,
  syncFoldersOf,
} from './backup';
import { MARK_FILE, markOf } from './installation';
import { SEVERAL_AT_ONCE } from './manifest';
import { lostUpTo } from './progress';

export const DEFAULT_BACKUP_FOLDER = 'backups';
const DATED = /^\d{4}-\d\d-\d\dT\d{6}Z$/;

export class BackupUnderWay extends SetupError {}
class ChangedFile extends Error {}

export function backupRoot({ BACKUP_DIR, DATA_DIR }: Settings): string {
  return BACKUP_DIR ?? join(DATA_DIR, DEFAULT_BACKUP_FOLDER);
}

/** The folders of the finished daily backups, newest first. */
export async function dailyBackups(settings: Settings): Promise<string[]> {
  const root = backupRoot(settings);
  const names = (await unlessAbsent(readdir(root))) ?? [];
  const dated = names.filter((name) => DATED.test(name)).sort();
  return dated.reverse().map((name) => join(root, name));
}

/** Two installations in one folder would each rotate the other's backups away. */
async function requireOwnFolder(platform: Platform, root: string): Promise<void> {
  const [path, mark] = [join(root, MARK_FILE), await markOf(platform)];
  await createOnce(path, () => mark);
  if ((await readFile(path, 'utf8')) === mark) return;
  throw new SetupError(`${root} holds the backups of an installation with other keys.`);
}

async function requireRoom({ DISK_FLOOR_MB }: Settings, root: string, bytes = 0): Promise<void> {
  if ((await freeBytesIn(root)) - bytes > DISK_FLOOR_MB * MEGABYTE) return;
  throw new SetupError(`A backup would leave less than ${DISK_FLOOR_MB} MB free in ${root}.`);
}

/** Adds what `shared` lacks, and returns all that it then holds. A changed file is left out. */
async function addNewEvidence(platform: Platform, shared: FileStore): Promise<Set<string>> {
  const { files, settings } = platform;
  const root = backupRoot(settings);
  const held = new Set<string>(await Readable.from(shared.list()).toArray());
  const linked: string[] = [];

  async function copy(sha256: string): Promise<void> {
    await requireRoom(settings, root);
    const content = await files.read(sha256);
    if (!content) return;
    await shared.put(content, (file) => {
      if (file.sha256 !== sha256) throw new ChangedFile();
    });
    held.add(sha256);
  }

  // Inside the data folder a second copy would halve the disk, and be lost with the first.
  async function addLink(sha256: string): Promise<void> {
    if ((await storedHash(files, sha256)) !== sha256) return;
    const path = await shared.localPath(sha256);
    await mkdir(dirname(path), { recursive: true });
    await link(await files.localPath(sha256), path);
    linked.push(evidenceName(sha256));
    held.add(sha256);
  }

  async function add(sha256: string): Promise<void> {
    if (settings.BACKUP_DIR) return copy(sha256);
    await addLink(sha256).catch((error: NodeJS.ErrnoException) =>
      // The evidence folder is a mount of its own.
      error.code === 'EXDEV' ? copy(sha256) : Promise.reject(error),
    );
  }

  await Readable.from(files.list()).forEach(async (sha256: string) => {
    if (held.has(sha256)) return;
    await add(sha256).catch((error) => error instanceof ChangedFile || Promise.reject(error));
  }, SEVERAL_AT_ONCE);
  await syncFoldersOf(root, linked);
  return held;
}

/** Returns the evidence that the record names and the backup lacks. */
async function saveEvidence(platform: Platform, root: string): Promise<string[]> {
  const shared = await openFolderStore(join(root, 'evidence'));
  await removeOlder(shared.incoming, Infinity);
  const named = await namedEvidence(platform.db);
  const held = await addNewEvidence(platform, shared);
  return named.filter((sha256) => !held.has(sha256));
}

async function takeBackup(platform: Platform, root: string): Promise<BackupResult> {
  const { settings, db, clock } = platform;
  const takenAt = clock();
  const draft = join(root, 'unfinished');
  const folder = join(root, toIso(takenAt).replace(/:|\.\d+/g, ''));
  // A bucket may well be larger than the server's own disk.
  const evidence = settings.S3_BUCKET_URL && !settings.BACKUP_DIR ? 'bucket' : 'beside';
  await rm(draft, { recursive: true, force: true });
  try {
    await requireRoom(settings, root, await databaseBytes(db));
    const files = await saveDatabaseAndKeys(platform, draft);
    const damaged = evidence === 'beside' ? await saveEvidence(platform, root) : [];
    await finishBackup(draft, takenAt, { files, evidence, damaged: damaged.length });
    await rm(folder, { recursive: true, force: true });
    await rename(draft, folder);
    await syncFolder(root);
    return { folder, files: Object.keys(files).length, damaged };
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** A dated folder for the database and keys, beside one evidence folder that all of them share. */
export async function createDailyBackup(platform: Platform): Promise<BackupResult> {
  const { settings, db } = platform;
  const root = backupRoot(settings);
  await requireOwnFolder(platform, root);
  const unlock = tryLock(join(root, 'backup.lock'));
  if (!unlock) throw new BackupUnderWay(`Another backup to ${root} is under way.`);
  try {
    const result = await takeBackup(platform, root);
    // While the database lacks records, an earlier backup may hold the only copy of them.
    if (settings.BACKUPS_KEPT === 0 || (await lostUpTo(db))) return result;
    const earlier = (await dailyBackups(settings)).filter((folder) => folder !== result.folder);
    for (const folder of earlier.slice(settings.BACKUPS_KEPT - 1)) {
      await rm(folder, { recursive: true });
    }
    return result;
  } finally {
    unlock();
  }
}
