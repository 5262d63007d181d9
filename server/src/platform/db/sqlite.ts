import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  SqliteAdapter,
  SqliteDialect,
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

/** True while any other process, such as the server, has the database open. */
export function isOpenElsewhere(path: string): boolean {
  const database = new Sqlite(path, { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return true;
    throw error;
  } finally {
    database.close();
  }
}

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction fails, without waiting, if another process writes first.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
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
  const config = {
    database: {
      prepare: (text: string) => statements.memo(text),
      close: () => database.close(),
    },
  };
  const stock = new SqliteDialect(config);
  return {
    createDriver: (): Driver => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => stock.createQueryCompiler(),
    createIntrospector: (db) => stock.createIntrospector(db),
  };
}
