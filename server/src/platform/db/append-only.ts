import { sql } from 'kysely';

import { isPostgres } from './dialect';
import type { Schema } from './schema-builder';

/**
 * Makes the database refuse to update or delete a table's rows. SQLite guards only `columns` if
 * they are given, which leaves room for a trigger of the table's own.
 */
export async function makeAppendOnly(db: Schema, name: string, columns?: string[]): Promise<void> {
  const table = sql.id(name);
  const trigger = (what: string): unknown => sql.id(`${name}_no_${what}`);
  const guarded = columns ? sql`of ${sql.join(columns.map((column) => sql.id(column)))}` : sql``;
  const refuse = sql`begin select raise(abort, ${sql.lit(`${name} is append-only`)}); end`;
  const statements = isPostgres(db)
    ? [
        sql`create or replace function refuse_change() returns trigger language plpgsql
          as $$ begin raise exception '% is append-only', tg_table_name; end $$`,
        sql`create trigger ${trigger('change')} before update or delete or truncate on ${table}
          for each statement execute function refuse_change()`,
      ]
    : [
        sql`create trigger ${trigger('update')} before update ${guarded} on ${table} ${refuse}`,
        sql`create trigger ${trigger('delete')} before delete on ${table} ${refuse}`,
      ];
  for (const statement of statements) await statement.execute(db);
}
