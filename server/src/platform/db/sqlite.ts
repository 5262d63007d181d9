import { statSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
} from 'kysely';
import { LRUCache } from 'lru-cache';

function open(path: string): Sqlite.Database {
  const database = new Sqlite(path, { timeout: 15_000 });
  database.pragma('journal_mode = WAL');
  // The library's default can lose acknowledged writes in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // In KiB. It fills only as pages are read, and holds a large plant's open work.
  database.pragma('cache_size = -131072');
  return database;
}

/** Null when someone else is using the file. The lock lasts until the database is closed. */
function openExclusively(path: string, setUp = ''): Sqlite.Database | null {
  const database = new Sqlite(path, { timeout: 0 });
  try {
    return database.exec(`${setUp} pragma locking_mode = exclusive; begin exclusive; commit`);
  } catch (error) {
    database.close();
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return null;
    throw error;
  }
}

/** True while any other process, such as the server, has the database open. */
export function isOpenElsewhere(path: string): boolean {
  return !openExclusively(path)?.close();
}

/**
 * Locks a file that is kept for that alone, and returns what unlocks it, or null if it is taken.
 * The system frees it when the process dies. Keep the result: collecting it frees the lock too.
 */
export function tryLock(path: string): (() => void) | null {
  const database = openExclusively(path, 'pragma journal_mode = memory;');
  return database && ((): void => void database.close());
}

/**
 * SQLite goes on writing to a file that has been deleted or replaced, and all of it is lost at the
 * next start. The check that this returns throws instead, having saved what the file held.
 */
function watchFile(database: Sqlite.Database, path: string): () => void {
  if (database.memory) return () => undefined;
  const fileId = (): unknown => statSync(path, { bigint: true, throwIfNoEntry: false })?.ino;
  const opened = fileId();
  let outcome = '';

  function rescue(): string {
    const copy = `${path}.rescued-${Date.now()}`;
    try {
      // Whatever stays in the log would be replayed over the next file of this name, and ruin it.
      database.pragma('wal_checkpoint(TRUNCATE)');
      database.prepare('vacuum into ?').run(copy);
      database.pragma('query_only = ON');
      return `What it held is saved as ${copy}. Stop the server, and rename that to ${path}.`;
    } catch (error) {
      return `What it held could not be saved (${(error as Error).message}). Restore a backup.`;
    }
  }

  return () => {
    if (fileId() === opened) {
      if (outcome) database.pragma('query_only = OFF');
      outcome = '';
      return;
    }
    outcome ||= rescue();
    throw new Sqlite.SqliteError(
      `${path} was deleted or replaced. ${outcome}`,
      'SQLITE_READONLY_DBMOVED',
    );
  };
}

class ImmediateDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly checkFile: () => void,
  ) {
    super(config);
  }

  // A deferred transaction fails, without waiting, if another process writes first.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    this.checkFile();
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk, and a second rollback would hide that error.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await super.rollbackTransaction(connection).catch(() => undefined);
  }
}

class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const database = open(path);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => database.prepare(text),
  });
  const checkFile = watchFile(database, path);
  function close(): void {
    try {
      checkFile();
    } catch {
      // The file has gone, and the check has rescued what it held.
    }
    database.close();
  }
  const config = {
    database: {
      prepare: (text: string) => statements.memo(text),
      close,
    },
  };
  const stock = new SqliteDialect(config);
  return {
    createDriver: (): Driver => new ImmediateDriver(config, checkFile),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => stock.createQueryCompiler(),
    createIntrospector: (db) => stock.createIntrospector(db),
  };
}
