import { type Logger, pino } from 'pino';

import { type Clock, type WatchedClock, watchedClock } from './clock';
import { requireNoRestore } from './data-folder';
import { type Committer, createCommitter } from './db/committer';
import { openDatabase } from './db/database';
import type { Database } from './db/tables';
import type { Listener } from './events';
import { type Disk, watchDisk } from './files/disk';
import { openStores, type Stores } from './files/open';
import { type Keyring, openKeyring } from './keyring';
import { loggableError } from './loggable-error';
import { coreSettings, type Environment, readSettings, type Settings } from './settings';

// OWASP's first recommended setting for argon2id, which is the library's default variant.
const PASSWORD_COST = { memoryCost: 19 * 1024, timeCost: 2 };

/** What every feature is built on. A function takes only the parts that it uses. */
export interface Platform extends Committer, Stores, WatchedClock {
  env: Environment;
  settings: Settings;
  log: Logger;
  /** For reading. Changes go through `commit`. */
  db: Database;
  keys: Keyring;
  disk: Disk;
  passwordCost: typeof PASSWORD_COST;
  /** The address that people and gateways reach this server by. */
  publicUrl(): string;
  /** The address that the other processes reach this one by. */
  peerUrl(): string;
}

export interface PlatformOptions {
  env: Environment;
  listeners: readonly Listener[];
  clock?: Clock;
  /** `:memory:` gives a database that ends with the process. */
  sqlitePath?: string;
  /** Lower for tests, which make thousands of accounts. No setting reaches it. */
  passwordCost?: Platform['passwordCost'];
}

export function createLogger(settings: Settings): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      base: undefined,
      serializers: { err: loggableError },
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
  requireNoRestore(settings);
  const db = await openDatabase(settings, log, sqlitePath);
  const keys = await openKeyring(settings.DATA_DIR);
  const stores = await openStores(settings, log);
  const publicUrl = (): string => settings.PUBLIC_URL ?? listeningUrl();
  const peerUrl = (): string => settings.PEER_URL ?? listeningUrl();
  return {
    env,
    settings,
    ...watchedClock(clock),
    log,
    db,
    keys,
    disk: watchDisk(settings, [settings.DATA_DIR, stores.files.incoming]),
    passwordCost: options.passwordCost ?? PASSWORD_COST,
    publicUrl,
    peerUrl,
    ...stores,
    ...createCommitter(db, keys, log, options.listeners),
  };
}
