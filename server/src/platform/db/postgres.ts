import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Logger } from 'pino';

import { SAME_PLAN } from './dialect';

const USES_BEFORE_PREPARING = 20;
/** Each costs memory in every connection, for as long as that lasts. */
const MOST_PREPARED = 50;

/** Gives a name, under which it is prepared, to a statement that allows it and has proved common. */
function statementNamer(): (text: string) => string | undefined {
  const uses = new LRUCache<string, number>({ max: 200 });
  const names = new Map<string, string>();
  return (text) => {
    if (!text.endsWith(SAME_PLAN)) return undefined;
    if (!names.has(text) && names.size < MOST_PREPARED) {
      const count = (uses.get(text) ?? 0) + 1;
      uses.set(text, count);
      if (count >= USES_BEFORE_PREPARING) names.set(text, `s${names.size}`);
    }
    return names.get(text);
  };
}

export function postgresDialect(connectionString: string, log: Logger): Dialect {
  // Instants, fen and counts all fit a double, as they do on SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Without a listener, a dropped connection would crash the process. Its query, if any, fails by
  // itself.
  const dropped = (error: Error): void => log.warn({ err: error }, 'database connection dropped');
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', dropped));

  const nameOf = statementNamer();
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ text, values, name: nameOf(text) });
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
