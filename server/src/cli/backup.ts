import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { createBackup } from '../backup/backup';
import { BackupUnderWay, createDailyBackup } from '../backup/daily';
import { adoptAsFound } from '../backup/installation';
import { moveFilesToBucket } from '../backup/move-files';
import { adoptSqlite, restoreBackup } from '../backup/restore';
import { EXIT_DAMAGED, EXIT_UNDER_WAY } from '../backup/schedule';
import { requireNoRestore } from '../platform/data-folder';
import { awaitsUpgrade, SQLITE_FILE } from '../platform/db/database';
import { isOpenElsewhere } from '../platform/db/sqlite';
import { createLogger } from '../platform/services';
import { coreSettings, readSettings, type Settings, SetupError } from '../platform/settings';
import { withPlatform, withServices } from './task';

const MOST_NAMED = 1000;

function requireStopped({ DATA_DIR }: Settings): void {
  const path = join(DATA_DIR, SQLITE_FILE);
  if (existsSync(path) && isOpenElsewhere(path)) throw new SetupError('Stop the server first.');
}

function requireInstallation({ DATA_DIR }: Settings): void {
  if (!existsSync(join(DATA_DIR, 'keys'))) {
    throw new SetupError(`There is no installation in ${DATA_DIR}. Check DATA_DIR.`);
  }
}

function requireSqliteFile(settings: Settings): string {
  const path = join(settings.DATA_DIR, SQLITE_FILE);
  requireNoRestore(settings);
  if (!existsSync(path)) throw new SetupError(`There is no ${path}. Check DATA_DIR.`);
  return path;
}

function reportDamage(whose: string, damaged: string[]): void {
  for (const sha256 of damaged.slice(0, MOST_NAMED)) {
    console.error(`The ${whose}'s evidence file ${sha256} is missing or changed.`);
    process.exitCode = EXIT_DAMAGED;
  }
  if (damaged.length > MOST_NAMED) console.error(`So are ${damaged.length - MOST_NAMED} more.`);
}

/** Without a folder, it adds one to the daily backups. */
export async function backup(folder?: string): Promise<void> {
  const settings = readSettings(coreSettings, process.env);
  requireInstallation(settings);
  if (!settings.DATABASE_URL) requireSqliteFile(settings);
  if (await awaitsUpgrade(settings, createLogger(settings))) {
    throw new SetupError(
      'An earlier version wrote this database. Back it up with that version, or upgrade it with serve.',
    );
  }
  try {
    const made = await withServices((services) =>
      folder === undefined ? createDailyBackup(services) : createBackup(services, resolve(folder)),
    );
    console.log(
      `Copied ${made.files} files to ${folder ?? made.folder}. It holds the keys, so keep it private.`,
    );
    reportDamage('installation', made.damaged);
  } catch (error) {
    if (!(error instanceof BackupUnderWay)) throw error;
    console.error(error.message);
    process.exitCode = EXIT_UNDER_WAY;
  }
}

export async function restore(folder: string): Promise<void> {
  const settings = readSettings(coreSettings, process.env);
  const { files, evidence, damaged } = await restoreBackup(
    settings,
    createLogger(settings),
    resolve(folder),
  );
  reportDamage('backup', damaged);
  if (settings.S3_BUCKET_URL && evidence !== 'bucket') {
    console.log(
      'Sending the evidence to the bucket. If this is cut short, move-to-s3 finishes it.',
    );
    await rm(await withPlatform(process.env, moveFilesToBucket), { recursive: true });
  }
  console.log(`Restored ${files} files to ${settings.DATA_DIR}. Run verify, then serve.`);
}

export async function moveToPostgres(): Promise<void> {
  const settings = readSettings(coreSettings, process.env);
  if (!settings.DATABASE_URL) throw new SetupError('Set DATABASE_URL to an empty database.');
  const path = requireSqliteFile(settings);
  requireStopped(settings);
  await adoptSqlite(settings, createLogger(settings), path);
  // Left in place, it would be served as current by a start that forgot DATABASE_URL.
  await rename(path, `${path}.moved`);
  console.log(`Moved. Serve with DATABASE_URL from now on. The old database is ${path}.moved.`);
}

export async function moveToS3(): Promise<void> {
  const settings = readSettings(coreSettings, process.env);
  if (!settings.S3_BUCKET_URL) throw new SetupError('Set S3_BUCKET_URL to an empty bucket.');
  requireInstallation(settings);
  requireStopped(settings);
  const aside = await withPlatform(process.env, moveFilesToBucket);
  console.log(`Moved. Serve with S3_BUCKET_URL from now on. Once verify passes, delete ${aside}.`);
}

export async function adopt(): Promise<void> {
  await withPlatform(process.env, adoptAsFound);
  console.log(
    "This database, keys and files are now the installation's. Give every process the same.",
  );
}
