import { join } from 'node:path';

import { type Logger, pino } from 'pino';

import type { Clock } from './clock';
import { type Committer, createCommitter } from './db/committer';
import { openDatabase } from './db/database';
import type { Database } from './db/tables';
import { openFolderStore } from './files/folder';
import type { FileStore } from './files/store';
import { type Keyring, openKeyring } from './keyring';
import { coreSettings, type Environment, readSettings, type Settings } from './settings';

/** What every feature is built on. A function takes only the parts that it uses. */
export interface Platform extends Committer {
  env: Environment;
  settings: Settings;
  clock: Clock;
  log: Logger;
  /** For reading. Changes go through `commit`. */
  db: Database;
  keys: Keyring;
  files: FileStore;
  /** The address that people and gateways reach this server by. */
  publicUrl(): string;
}

export interface PlatformOptions {
  env: Environment;
  clock?: Clock;
  /** `:memory:` gives a database that ends with the process. */
  sqlitePath?: string;
}

export function createLogger(settings: Settings): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      base: undefined,
      // PostgreSQL quotes the offending row, which can hold a phone number.
      redact: ['err.detail', 'err.where'],
    },
    pino.destination(2),
  );
}

export async function openPlatform(
  options: PlatformOptions,
  listeningUrl: () => string = () => '',
): Promise<Platform> {
  const { env, clock = Date.now, sqlitePath } = options;
  const settings = readSettings(coreSettings, env);
  const log = createLogger(settings);
  const db = await openDatabase(settings, log, sqlitePath);
  const keys = await openKeyring(settings.DATA_DIR);
  const files = await openFolderStore(join(settings.DATA_DIR, 'evidence'));
  const publicUrl = (): string => settings.PUBLIC_URL ?? listeningUrl();
  return { env, settings, clock, log, db, keys, files, publicUrl, ...createCommitter(db, log) };
}
