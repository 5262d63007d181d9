import { setImmediate as nextTurn } from 'node:timers/promises';

import { type RawBuilder, sql } from 'kysely';

import type { Term } from '../search-text';
import { isPostgres } from './dialect';
import type { Schema } from './schema-builder';
import type { Database, TableName } from './tables';

/** The full-text part of the dialect: FTS5 on SQLite, and GIN on PostgreSQL. */

export interface TermQuery {
  all: Term[];
  /** One of each group. No group may be empty. */
  anyOf: Term[][];
}

// GIN cannot return rows in order, so each row is also indexed under its wide and narrow band of
// ids. Asking band by band, newest first, bounds the work however common the terms are.
const WIDE = 2 ** 16;
const NARROW = 2 ** 12;
const BANDS = sql.raw(`(array[id / ${WIDE}, -1 - id / ${NARROW}])`);
const CROWDED = 1000;
const SQLITE_BATCH = 400;

/** The value of a `terms` column. PostgreSQL reads it as an array, and FTS5 as words. */
export function termList(terms: readonly Term[]): string {
  return `{${terms.join(',')}}`;
}

/** Adds an indexed `terms` column to a table whose rows have a serial `id` and never change. */
export async function addTermIndex(db: Schema, name: string): Promise<void> {
  const [table, index] = [sql.id(name), sql.id(`${name}_terms`)];
  const statements = isPostgres(db)
    ? [
        sql`alter table ${table} add column terms integer[]`,
        // Queries hide their terms from the planner, so statistics on them would go unused.
        sql`alter table ${table} alter column terms set statistics 0`,
        // Every search reads the whole pending list, so it is kept short.
        sql`create index ${index} on ${table} using gin (terms, ${BANDS})
          with (gin_pending_list_limit = 256)`,
      ]
    : [
        sql`alter table ${table} add column terms text`,
        sql`create virtual table ${index} using fts5
          (terms, content = '', detail = none, columnsize = 0, tokenize = ascii)`,
        // FTS5 needs no copy of what it has indexed, and the copy would double the table.
        sql`create trigger ${sql.id(`${name}_indexed`)} after insert on ${table} begin
          insert into ${index} (rowid, terms) values (new.id, new.terms);
          update ${table} set terms = null where id = new.id;
        end`,
      ];
  for (const statement of statements) await statement.execute(db);
}

async function idsFrom(db: Database, query: RawBuilder<{ id: number }>): Promise<number[]> {
  return (await query.execute(db)).rows.map(({ id }) => id);
}

async function* fromFts5(
  db: Database,
  table: TableName,
  { all, anyOf }: TermQuery,
  [first, last]: [number, number],
): AsyncGenerator<number[]> {
  const index = sql.id(`${table}_terms`);
  const match = [...all, ...anyOf.map((group) => `(${group.join(' OR ')})`)].join(' AND ');
  for (let upTo = last; upTo >= first;) {
    // FTS5 seeks only to a bound that is an integer, and JavaScript's numbers arrive as reals.
    const ids = await idsFrom(
      db,
      sql`select rowid as id from ${index} where ${index} match ${match}
        and rowid <= cast(${upTo} as integer) order by rowid desc limit ${SQLITE_BATCH}`,
    );
    yield ids;
    upTo = (ids[SQLITE_BATCH - 1] ?? first) - 1;
    await nextTurn();
  }
}

async function* fromGin(
  db: Database,
  table: TableName,
  { all, anyOf }: TermQuery,
  [first, last]: [number, number],
): AsyncGenerator<number[]> {
  // As subqueries, the terms cannot tempt the planner into scanning the table for a common one.
  const hidden = (terms: Term[]): RawBuilder<unknown> =>
    sql`(select ${termList(terms)}::integer[])`;
  const conditions = [
    ...(all.length > 0 ? [sql`terms @> ${hidden(all)}`] : []),
    ...anyOf.map((group) => sql`terms && ${hidden(group)}`),
  ];
  const inBand = (band: number, limit: number): Promise<number[]> =>
    idsFrom(
      db,
      sql`select id from ${sql.table(table)} where ${BANDS} @> (select array[${band}::bigint])
        and ${sql.join(conditions, sql` and `)} limit ${limit}`,
    );
  const newestFirst = (ids: number[]): number[] =>
    ids.filter((id) => id <= last).sort((a, b) => b - a);

  for (let wide = Math.floor(last / WIDE); (wide + 1) * WIDE > first; wide--) {
    const ids = await inBand(wide, CROWDED);
    if (ids.length < CROWDED) {
      yield newestFirst(ids);
      continue;
    }
    const top = Math.min(last, (wide + 1) * WIDE - 1);
    for (let narrow = Math.floor(top / NARROW); narrow * NARROW >= wide * WIDE; narrow--) {
      yield newestFirst(await inBand(-1 - narrow, NARROW));
    }
  }
}

/** Ids of the rows with these terms, highest first and a batch at a time, from `last` to `first`. */
export function idsWithTerms(
  db: Database,
  table: TableName,
  query: TermQuery,
  range: [first: number, last: number],
): AsyncGenerator<number[]> {
  return (isPostgres(db) ? fromGin : fromFts5)(db, table, query, range);
}
