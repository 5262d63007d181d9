import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

export function postgresDialect(connectionString: string, log: Logger): Dialect {
  // Instants, fen and counts all fit a double, as they do on SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. Its query, if any, fails by itself.
  const dropped = (error: Error): void => log.warn({ err: error }, 'database connection dropped');
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', dropped));
  return new PostgresDialect({ pool });
}
