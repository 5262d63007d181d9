import { type Page, text } from '@safety/domain/common/fields';
import { readSort, type Sort } from '@safety/domain/lists/model';
import {
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';

import type { Row, TableName, Tables } from '../db/tables';
import { badCursor, pageFrom } from './paging';

/**
 * Keyset paging in any column's order. An order is a sequence of runs, each of which an index can
 * give in order: a column's values and then its nulls, or one run for each state or department.
 */

type Condition = Expression<SqlBool>;
type Rows<T extends TableName> = SelectQueryBuilder<Tables, T, object>;
type Key = [column: string, type: 'text' | 'number'];

interface Run {
  name: string | null;
  where: Condition;
  /** Without one, the run is in the list's usual order. */
  key?: Key;
}

interface Asked {
  descending: boolean;
  valuesOf(value: RawBuilder<string | null>): Promise<string[]>;
}

export type Order = (asked: Asked) => Run[] | Promise<Run[]>;

const CURSOR = z.tuple([z.string(), text(200).nullable(), z.array(z.unknown())]);
const KEY_VALUES = { text: text(200), number: z.number().int() };
const collator = new Intl.Collator('zh', { numeric: true });

/** Chinese goes by pinyin. Whatever has no name comes last, in both directions. */
export function compareNames(
  one: string | null,
  other: string | null,
  descending: boolean,
): number {
  if (!one || !other) return Number(!one) - Number(!other);
  return collator.compare(one, other) * (descending ? -1 : 1);
}

function nullsOf(value: Expression<unknown>): Run {
  return { name: null, where: sql`${value} is null` };
}

export function byColumn(...key: Key): Order {
  return () => [
    { name: 'set', where: sql`${sql.ref(key[0])} is not null`, key },
    nullsOf(sql.ref(key[0])),
  ];
}

/** Every row must meet exactly one of the conditions. */
export function byCases(conditions: Condition[]): Order {
  const runs = conditions.map((where, index) => ({ name: String(index), where }));
  return ({ descending }) => (descending ? [...runs].reverse() : runs);
}

/** For a column that always holds one of these values. */
export function byRank(column: string, values: readonly string[]): Order {
  return byCases(values.map((value) => sql`${sql.ref(column)} = ${value}`));
}

/** For a column with few distinct values, such as ids, by what each is called. */
export function byName(
  column: string | RawBuilder<string | null>,
  nameOf: (value: string) => string | null = String,
): Order {
  const value = typeof column === 'string' ? sql.ref<string | null>(column) : column;
  return async ({ descending, valuesOf }) => {
    const values = (await valuesOf(value)).sort();
    values.sort((one, other) => compareNames(nameOf(one), nameOf(other), descending));
    const runs = values.map((name): Run => ({ name, where: sql`${value} = ${name}` }));
    return [...runs, nullsOf(value)];
  };
}

function readCursor(cursor: string): z.output<typeof CURSOR> {
  try {
    return CURSOR.parse(JSON.parse(cursor));
  } catch {
    throw badCursor();
  }
}

function beyond(keys: Key[], values: unknown[], descending: boolean): Condition {
  const fits = keys.every(([, type], index) => KEY_VALUES[type].safeParse(values[index]).success);
  if (!fits || values.length !== keys.length) throw badCursor();
  const columns = sql.join(keys.map(([column]) => sql.ref(column)));
  return sql`(${columns}) ${sql.raw(descending ? '<' : '>')} (${sql.join(values)})`;
}

interface Sorting<SortKey extends string> {
  orders: Record<SortKey, Order>;
  /** The list's usual order, whose columns are unique together. It settles ties. */
  usual: { keys: Key[]; descending: boolean };
}

export async function sortedPage<T extends TableName, SortKey extends string>(
  rows: Rows<T>,
  { orders, usual }: Sorting<SortKey>,
  { sort, cursor, limit }: { sort: Sort<NoInfer<SortKey>>; cursor?: string; limit: number },
): Promise<Page<Row<T>>> {
  const { key, descending } = readSort<SortKey>(sort);
  const [lastSort, lastRun, lastValues] = cursor ? readCursor(cursor) : [sort];
  if (lastSort !== sort) throw badCursor();

  async function valuesOf(value: RawBuilder<string | null>): Promise<string[]> {
    const found = (await rows.select(value.as('value')).distinct().execute()) as {
      value: string | null;
    }[];
    // The cursor's run keeps its place even if its last row has since left it.
    const values = new Set([...found.map((row) => row.value), lastRun]);
    return [...values].filter((each) => typeof each === 'string');
  }
  const runs = await orders[key]({ descending, valuesOf });
  const first = cursor ? runs.findIndex(({ name }) => name === lastRun) : 0;
  if (first < 0) throw badCursor();

  const found: { row: Row<T>; place: unknown[] }[] = [];
  for (const run of runs.slice(first)) {
    const ties = usual.keys.filter(([column]) => column !== run.key?.[0]);
    const [keys, down] = run.key ? [[run.key, ...ties], descending] : [ties, usual.descending];
    let query = rows.where(run.where).limit(limit + 1 - found.length);
    if (lastValues && run === runs[first]) query = query.where(beyond(keys, lastValues, down));
    for (const [column] of keys) query = query.orderBy(sql.ref(column), down ? 'desc' : 'asc');
    for (const row of (await query.selectAll().execute()) as Record<string, unknown>[]) {
      const values = keys.map(([column]) => row[column]);
      found.push({ row: row as Row<T>, place: [sort, run.name, values] });
    }
    if (found.length > limit) break;
  }
  return pageFrom(
    found,
    limit,
    ({ place }) => JSON.stringify(place),
    ({ row }) => row,
  );
}
