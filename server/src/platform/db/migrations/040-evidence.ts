import { makeAppendOnly } from '../append-only';
import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'evidence', {
    columns: {
      id: 'text',
      orgId: 'text',
      ownerId: 'text',
      originalId: 'text?',
      attemptId: 'text?',
      position: 'bigint',
      kind: 'text',
      mediaType: 'text',
      sha256: 'text',
      bytes: 'bigint',
      authorId: 'text?',
      takenAt: 'bigint',
      deviceTime: 'bigint?',
      receivedAt: 'bigint',
      watermarkText: 'text?',
    },
    unique: [['sha256', 'orgId']],
    indexes: [['ownerId']],
  });
  await makeAppendOnly(db, 'evidence');
  await createTable(db, 'videoBurns', {
    columns: { id: 'text', runAt: 'bigint?', failures: 'bigint' },
    indexes: [['runAt']],
  });
}
