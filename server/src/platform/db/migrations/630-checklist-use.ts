import { sql } from 'kysely';

import { isPostgres } from '../dialect';
import type { Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  const text = sql.raw(isPostgres(db) ? 'text collate "C"' : 'text');
  await db.schema.alterTable('checklists').addColumn('lastUse', text).execute();
}
