import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'counters', {
    columns: { name: 'text', value: 'bigint', expiresAt: 'bigint?' },
    primaryKey: ['name'],
  });
  await createTable(db, 'storedAnswers', {
    columns: {
      owner: 'text',
      key: 'text',
      madeId: 'text?',
      fingerprint: 'text',
      answer: 'text',
      at: 'bigint',
    },
    primaryKey: ['owner', 'key'],
    unique: [['madeId', 'owner']],
  });
}
