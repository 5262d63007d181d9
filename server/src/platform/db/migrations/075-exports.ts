import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'exports', {
    columns: {
      id: 'text',
      orgId: 'text',
      askerId: 'text',
      request: 'text',
      language: 'text',
      name: 'text',
      runAt: 'bigint?',
      tries: 'bigint',
      progress: 'double precision?',
      failure: 'text?',
      expiresAt: 'bigint?',
    },
    indexes: [['runAt'], ['askerId']],
  });
}
