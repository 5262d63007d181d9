import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'alerts', {
    columns: {
      id: 'text',
      orgId: 'text',
      userId: 'text',
      channel: 'text',
      event: 'text',
      subjectKind: 'text',
      subjectId: 'text',
      path: 'text',
      title: 'text',
      body: 'text',
      state: 'text',
      createdAt: 'bigint',
      runAt: 'bigint?',
    },
    indexes: [['subjectId'], ['userId', 'orgId', 'subjectId'], ['runAt']],
  });
}
