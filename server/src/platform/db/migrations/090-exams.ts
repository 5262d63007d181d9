import { createTable, type Schema } from '../schema-builder';

const SHELVED = {
  id: 'text',
  orgId: 'text',
  createdAt: 'bigint',
  archivedAt: 'bigint?',
  version: 'bigint',
} as const;

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'questions', {
    columns: {
      ...SHELVED,
      type: 'text',
      text: 'text',
      options: 'text',
      answer: 'text',
      jobTypeIds: 'text',
      searchText: 'text',
      fingerprint: 'text',
    },
    unique: [['orgId', 'fingerprint']],
    indexes: [['orgId', 'createdAt', 'id']],
  });
  await createTable(db, 'exams', {
    columns: {
      ...SHELVED,
      title: 'text',
      mode: 'text',
      targetIds: 'text',
      count: 'bigint',
      passMark: 'bigint',
      minutes: 'bigint',
    },
    indexes: [['orgId', 'createdAt', 'id']],
  });
  await createTable(db, 'examAttempts', {
    columns: {
      id: 'text',
      orgId: 'text',
      examId: 'text',
      userId: 'text',
      number: 'bigint',
      title: 'text',
      passMark: 'bigint',
      questions: 'text',
      key: 'text',
      answers: 'text',
      score: 'bigint?',
      startedAt: 'bigint',
      expiresAt: 'bigint',
      submittedAt: 'bigint?',
      retakeAllowedAt: 'bigint?',
    },
    references: { examId: 'exams' },
    unique: [['examId', 'userId', 'number']],
    indexes: [
      ['userId', 'orgId'],
      ['submittedAt', 'expiresAt'],
    ],
  });
}
