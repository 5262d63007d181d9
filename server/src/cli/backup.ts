import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { createBackup } from '../backup/backup';
import { adoptSqlite, restoreBackup } from '../backup/restore';
import { SQLITE_FILE } from '../platform/db/database';
import { isOpenElsewhere } from '../platform/db/sqlite';
import { createLogger } from '../platform/services';
import { coreSettings, readSettings, SetupError } from '../platform/settings';
import { withServices } from './task';

const EXIT_DAMAGED = 2;

export async function backup(folder: string): Promise<void> {
  const { DATA_DIR } = readSettings(coreSettings, process.env);
  if (!existsSync(join(DATA_DIR, 'keys'))) {
    throw new SetupError(`There is no installation in ${DATA_DIR}. Check DATA_DIR.`);
  }
  const { files, damaged } = await withServices((services) =>
    createBackup(services, resolve(folder)),
  );
  console.log(`Copied ${files} files to ${folder}. It holds the keys, so keep it private.`);
  for (const sha256 of damaged) {
    console.error(`The installation's evidence file ${sha256} is missing or changed.`);
    process.exitCode = EXIT_DAMAGED;
  }
}

export async function restore(folder: string): Promise<void> {
  const settings = readSettings(coreSettings, process.env);
  const files = await restoreBackup(settings, createLogger(settings), resolve(folder));
  console.log(`Restored ${files} files to ${settings.DATA_DIR}. Run verify, then serve.`);
}

export async function moveToPostgres(): Promise<void> {
  const settings = readSettings(coreSettings, process.env);
  const path = join(settings.DATA_DIR, SQLITE_FILE);
  if (!settings.DATABASE_URL) throw new SetupError('Set DATABASE_URL to an empty database.');
  if (!existsSync(path)) throw new SetupError(`There is no ${path}. Check DATA_DIR.`);
  if (isOpenElsewhere(path)) throw new SetupError('Stop the server first.');
  await adoptSqlite(settings, createLogger(settings), path);
  // Left in place, it would be served as current by a start that forgot DATABASE_URL.
  await rename(path, `${path}.moved`);
  console.log(`Moved. Serve with DATABASE_URL from now on. The old database is ${path}.moved.`);
}
