import type { Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await db.schema.alterTable('memberships').addColumn('lastEntrusted', 'text').execute();
}
