import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'promisedFiles', {
    columns: {
      id: 'text',
      orgId: 'text',
      ownerId: 'text',
      attemptId: 'text?',
      position: 'bigint',
      kind: 'text',
      sha256: 'text',
      authorId: 'text?',
      takenAt: 'bigint',
      deviceTime: 'bigint?',
      watermarkText: 'text?',
      promisedAt: 'bigint',
    },
    unique: [['sha256', 'orgId']],
    indexes: [['ownerId']],
  });
}
