import { sql } from 'kysely';

import { termsOf } from '../audit/indexing';
import { needsSetup } from '../organisations/founding';
import { isPostgres } from '../platform/db/dialect';
import { insertRows } from '../platform/db/inserts';
import type { Database, Row } from '../platform/db/tables';
import { SetupError } from '../platform/settings';

const ROWS_AT_ONCE = 2000;
const SEALING_QUEUES = ['unsealedEvents', 'unsealedJournal'];

type AnyRow = Record<string, unknown>;

async function* rowsOf(db: Database, table: string): AsyncGenerator<AnyRow[]> {
  const name = sql.table(table);
  if (isPostgres(db)) {
    await sql`declare ${name} cursor for select * from ${name}`.execute(db);
    const fetch = sql<AnyRow>`fetch ${sql.lit(ROWS_AT_ONCE)} from ${name}`;
    for (let page; (page = (await fetch.execute(db)).rows).length > 0;) yield page;
    return;
  }
  for (let after: unknown = 0; ;) {
    const { rows } = await sql<AnyRow>`select rowid as "_position", * from ${name}
      where rowid > ${after} order by rowid limit ${ROWS_AT_ONCE}`.execute(db);
    if (rows.length === 0) return;
    after = rows.at(-1)?._position;
    yield rows.map((row) => ({ ...row, _position: undefined }));
  }
}

/** Each engine keeps its own search index, so an event is indexed afresh. */
function reindexed(row: AnyRow): AnyRow {
  const event = row as Row<'auditEvents'>;
  return { ...row, terms: termsOf(event, event.searchText) };
}

async function copyTables(from: Database, to: Database): Promise<void> {
  // PostgreSQL's list, since SQLite's includes the tables of its search index.
  const tables = await (isPostgres(from) ? from : to).introspection.getTables();
  const names = tables.map(({ name }) => name).filter((name) => !SEALING_QUEUES.includes(name));
  // A server that was started on the empty database has already written these rows.
  await to.deleteFrom('installation').execute();
  for (const table of [...names, ...SEALING_QUEUES]) {
    // Inserting events and journal entries queued them all for sealing. Keep only those that were
    // queued in the source.
    if (SEALING_QUEUES.includes(table)) await sql`delete from ${sql.table(table)}`.execute(to);
    for await (const rows of rowsOf(from, table)) {
      await insertRows(to, [[table, table === 'auditEvents' ? rows.map(reindexed) : rows]]);
    }
  }
  if (!isPostgres(to)) return;
  // PostgreSQL's own numbering takes no notice of rows that came with their numbers.
  for (const { name: table, columns } of tables) {
    for (const { name } of columns.filter(({ isAutoIncrementing }) => isAutoIncrementing)) {
      await sql`select setval(pg_get_serial_sequence(${`"${table}"`}, ${name}), max(${sql.ref(name)}))
        from ${sql.table(table)}`.execute(to);
    }
  }
  await sql`analyze`.execute(to);
}

export const databaseInUse = (): SetupError =>
  new SetupError('The database at DATABASE_URL is in use. Give an empty one.');

/** Copies one moment of a database to an empty one of the other engine: all of it or nothing. */
export async function copyDatabase(from: Database, to: Database): Promise<void> {
  if (!(await needsSetup(to))) throw databaseInUse();
  const snapshot = from.transaction().setIsolationLevel('repeatable read');
  await snapshot.execute((source) =>
    to.transaction().execute((target) => copyTables(source, target)),
  );
}
