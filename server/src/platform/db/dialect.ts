import {
  type Expression,
  type Kysely,
  PostgresAdapter,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

/** Where SQLite and PostgreSQL differ. Queries elsewhere are written once. */

export function isPostgres<T>(db: Kysely<T>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/**
 * Ends a statement whose best plan is the same whatever its values, so that PostgreSQL may keep
 * one. A plan kept for a list could suit a small organisation and cripple a large one.
 */
export const SAME_PLAN = '/* same plan */';

/** Locks the rows until the transaction ends. On SQLite, a transaction already holds them all. */
export function lockingRows<T, Table extends keyof T, Row>(
  db: Kysely<T>,
  query: SelectQueryBuilder<T, Table, Row>,
): SelectQueryBuilder<T, Table, Row> {
  return isPostgres(db) ? query.forNoKeyUpdate() : query;
}

function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code);
}

export function isDuplicateRow(error: unknown): boolean {
  return /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(codeOf(error));
}

export function isDeadlock(error: unknown): boolean {
  return codeOf(error) === '40P01';
}

/** Such an error at commit proves a rollback; any other leaves the outcome unknown. */
export function isBrokenConstraint(error: unknown): boolean {
  return /^(23|SQLITE_CONSTRAINT)/.test(codeOf(error));
}

/** A substring match in which `%` and `_` are plain text. Fold the case of both sides first. */
export function contains(column: string | Expression<string>, text: string): Expression<SqlBool> {
  const pattern = `%${text.replace(/[!%_]/g, '!$&')}%`;
  return sql`${typeof column === 'string' ? sql.ref(column) : column} like ${pattern} escape '!'`;
}

/** Every word is in one of the columns, which are never null. Only ASCII letters match in either case. */
export function containsWords(columns: string[], words: string): Expression<SqlBool> {
  const text = sql<string>`lower(${sql.join(columns.map(sql.ref), sql` || ' ' || `)})`;
  const wanted = words.replace(/[A-Z]/g, (letter) => letter.toLowerCase()).split(/\s+/);
  return sql`(${sql.join(
    wanted.map((word) => contains(text, word)),
    sql` and `,
  )})`;
}

export async function databaseBytes<T>(db: Kysely<T>): Promise<number> {
  const query = isPostgres(db)
    ? sql<{ bytes: number }>`select pg_database_size(current_database()) as bytes`
    : sql<{
        bytes: number;
      }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  return (await query.execute(db)).rows[0]?.bytes ?? 0;
}
