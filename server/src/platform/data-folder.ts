import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from './db/sqlite';
import { type Settings, SetupError } from './settings';

export const LOCK_FILE = 'server.lock';
/** There from before a restore's first file until after its last. */
export const RESTORE_FILE = 'restore-unfinished';

export function requireNoRestore({ DATA_DIR }: Settings): void {
  if (!existsSync(join(DATA_DIR, RESTORE_FILE))) return;
  throw new SetupError(`A restore into ${DATA_DIR} has not finished. Run restore again.`);
}

/** Takes the folder for this process, until it ends or calls the function that is returned. */
export function lockDataFolder({ DATA_DIR }: Settings): () => void {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const unlock = tryLock(join(DATA_DIR, LOCK_FILE));
  if (unlock) return unlock;
  throw new SetupError(
    `Another server or a restore is using ${DATA_DIR}. Stop it, or set another DATA_DIR. ` +
      'Several servers need PostgreSQL.',
  );
}
