import type { Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await db.schema.alterTable('devices').addColumn('passwordRefusedAt', 'bigint').execute();
}
