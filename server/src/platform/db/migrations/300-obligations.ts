import { sql } from 'kysely';

import type { Schema } from '../schema-builder';

const OPEN = { tasks: `state = 'pending'`, alarms: 'waiting = 1' };

/** Levels stay where they are. The first sweep works out from them when each open row is due. */
export async function up(db: Schema): Promise<void> {
  for (const [table, isOpen] of Object.entries(OPEN)) {
    await db.schema.alterTable(table).addColumn('reviewAt', 'bigint').execute();
    await sql`update ${sql.table(table)} set "reviewAt" = 0 where ${sql.raw(isOpen)}`.execute(db);
    await db.schema
      .createIndex(`${table}_reviewAt`)
      .on(table)
      .column('reviewAt')
      .where('reviewAt', 'is not', null)
      .execute();
  }
}
