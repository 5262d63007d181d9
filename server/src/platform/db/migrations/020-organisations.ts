import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'organisations', {
    columns: {
      id: 'text',
      name: 'text',
      type: 'text',
      timeZone: 'text',
      categories: 'text',
      revision: 'bigint',
      createdAt: 'bigint',
    },
  });
  await createTable(db, 'users', {
    columns: {
      id: 'text',
      phone: 'text?',
      email: 'text?',
      passwordHash: 'text?',
      operator: 'bigint?',
      wechatOpenid: 'text?',
      createdAt: 'bigint',
    },
    unique: [['phone'], ['email'], ['operator'], ['wechatOpenid']],
  });
  const named = { id: 'text', orgId: 'text', name: 'text', archivedAt: 'bigint?' } as const;
  await createTable(db, 'departments', {
    columns: { ...named, parentId: 'text?', headUserId: 'text?' },
    references: { orgId: 'organisations' },
    indexes: [['orgId']],
  });
  await createTable(db, 'areas', {
    columns: { ...named, departmentId: 'text' },
    references: { orgId: 'organisations' },
    indexes: [['orgId']],
  });
  await createTable(db, 'jobTypes', {
    columns: named,
    references: { orgId: 'organisations' },
    indexes: [['orgId']],
  });
  await createTable(db, 'escalationSteps', {
    columns: { orgId: 'text', position: 'bigint', userId: 'text', afterHours: 'bigint' },
    primaryKey: ['orgId', 'position'],
    references: { orgId: 'organisations' },
  });
  await createTable(db, 'memberships', {
    columns: {
      orgId: 'text',
      userId: 'text',
      name: 'text',
      phone: 'text?',
      email: 'text?',
      language: 'text',
      roles: 'text',
      departmentId: 'text?',
      jobTypeIds: 'text',
      agencyName: 'text?',
      createdAt: 'bigint',
      joinedAt: 'bigint?',
      deactivatedAt: 'bigint?',
      endsAt: 'bigint?',
      standIn: 'text?',
    },
    primaryKey: ['orgId', 'userId'],
    references: { orgId: 'organisations', userId: 'users' },
    indexes: [['userId']],
  });
  await createTable(db, 'inviteCodes', {
    columns: {
      hash: 'text',
      orgId: 'text',
      userId: 'text',
      purpose: 'text',
      expiresAt: 'bigint',
      usedAt: 'bigint?',
    },
    primaryKey: ['hash'],
    references: { userId: 'users' },
    indexes: [['userId']],
  });
  await createTable(db, 'sessions', {
    columns: {
      id: 'text',
      userId: 'text',
      generation: 'bigint',
      expiresAt: 'bigint',
      endedAt: 'bigint?',
    },
    references: { userId: 'users' },
    indexes: [['userId']],
  });
}
