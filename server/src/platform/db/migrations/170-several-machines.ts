import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'installation', { columns: { id: 'text', mark: 'text' } });
  await db.schema.alterTable('relays').addColumn('holderUrl', 'text').execute();
}
