import type { Page } from '@safety/domain/common/fields';
import { invalidInput } from '@safety/domain/common/refusal';
import { type Expression, sql, type SqlBool } from 'kysely';

/** Makes a page from a query that asked for one row more than `limit`. */
export function pageFrom<Row, Item>(
  rows: readonly Row[],
  limit: number,
  cursorOf: (row: Row) => string | number,
  view: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(view), next: last ? String(cursorOf(last)) : null };
}

export function badCursor(): Error {
  const text = { zh: 'cursor: 不是上一页的 next', en: 'cursor: This is not the `next` of a page' };
  return invalidInput(text, 'cursor');
}

/** For a list that runs from high numbers to low: the bound that the page lies below. */
export function numberBelow(cursor: string | undefined): number {
  if (!cursor) return Number.MAX_SAFE_INTEGER;
  if (!/^\d{1,15}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

/** For a list that runs back in time, whose cursor is an instant, a dot and an id. */
export function olderThan(column: `${string}At`, cursor: string | undefined): Expression<SqlBool> {
  if (!cursor) return sql`1 = 1`;
  const [, instant, id] = /^(\d{1,15})\.([\w-]+)$/.exec(cursor) ?? [];
  if (!id) throw badCursor();
  return sql`(${sql.ref(column)}, id) < (${Number(instant)}, ${id})`;
}
