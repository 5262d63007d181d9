import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'serverProblems', {
    columns: { id: 'text', seenAt: 'bigint', alertedAt: 'bigint' },
  });
}
