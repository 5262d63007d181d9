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

// GIN cannot return rows in order, so it is asked for one band of ids at a time, newest first.
// Each band has terms of its own, which bounds the work however common they are. A band that is
// crowded with matches is asked again by slices, for which each row has one more term.
const BAND = 2 ** 16;
const SLICE = 2 ** 12;
const TERMS_A_BAND = 2 ** 32;
const CROWDED = 1000;
const FIRST_BATCH = 64;
const LARGEST_BATCH = 1024;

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
        sql.raw(`create or replace function banded(terms integer[], id bigint) returns bigint[]
          language plpgsql immutable parallel safe as $$ begin
            return array(select unnest(terms) + id / ${BAND} * ${TERMS_A_BAND}) || -1 - id / ${SLICE};
          end $$`),
        sql`create index ${index} on ${table} using gin (banded(terms, id))`,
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

/**
 * GIN takes new rows into a pending list, which every search reads whole, and which the insert
 * that fills it must merge. Merging it now and then in the background spares both.
 */
export async function tidyTermIndex(db: Database, table: TableName): Promise<void> {
  if (!isPostgres(db)) return;
  await sql`select gin_clean_pending_list(${`"${table}_terms"`}::regclass)`.execute(db);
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
  let [upTo, size] = [last, FIRST_BATCH];
  while (upTo >= first) {
    // FTS5 seeks only to a bound that is an integer, and JavaScript's numbers arrive as reals.
    const ids = await idsFrom(
      db,
      sql`select rowid as id from ${index} where ${index} match ${match}
        and rowid <= cast(${upTo} as integer) order by rowid desc limit ${size}`,
    );
    yield ids;
    upTo = (ids[size - 1] ?? first) - 1;
    size = Math.min(2 * size, LARGEST_BATCH);
    await nextTurn();
  }
}

async function* fromGin(
  db: Database,
  table: TableName,
  { all, anyOf }: TermQuery,
  [first, last]: [number, number],
): AsyncGenerator<number[]> {
  async function inBand(band: number, limit: number, slice?: number): Promise<number[]> {
    const ofBand = (terms: Term[]): number[] => terms.map((term) => term + band * TERMS_A_BAND);
    const required = [...ofBand(all), ...(slice === undefined ? [] : [-1 - slice])];
    // As subqueries, the terms cannot tempt the planner into scanning the table for a common one.
    const hidden = (terms: number[]): unknown => sql`(select ${termList(terms)}::bigint[])`;
    const conditions = [
      ...(required.length > 0 ? [sql`banded(terms, id) @> ${hidden(required)}`] : []),
      ...anyOf.map((group) => sql`banded(terms, id) && ${hidden(ofBand(group))}`),
    ];
    const where = sql.join(conditions, sql` and `);
    return idsFrom(db, sql`select id from ${sql.table(table)} where ${where} limit ${limit}`);
  }
  const newestFirst = (ids: number[]): number[] =>
    ids.filter((id) => id <= last).sort((a, b) => b - a);

  for (let band = Math.floor(last / BAND); (band + 1) * BAND > first; band--) {
    const ids = await inBand(band, CROWDED);
    if (ids.length < CROWDED) {
      yield newestFirst(ids);
      continue;
    }
    const top = Math.min(last, (band + 1) * BAND - 1);
    for (let slice = Math.floor(top / SLICE); slice * SLICE >= band * BAND; slice--) {
      yield newestFirst(await inBand(band, SLICE, slice));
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
