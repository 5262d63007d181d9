import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'channelSettings', {
    columns: { id: 'text', sealed: 'text?', version: 'bigint' },
  });
}
