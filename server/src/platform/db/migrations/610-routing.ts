import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  for (const column of ['departmentChains', 'routing', 'areaOwners']) {
    await db.schema.alterTable('organisations').addColumn(column, 'text').execute();
  }
  await db.schema.alterTable('memberships').addColumn('quietHours', 'text').execute();
  await db.schema.alterTable('alerts').addColumn('held', 'bigint').execute();

  await createTable(db, 'chatGrants', {
    columns: { id: 'text', networks: 'text' },
    references: { id: 'organisations' },
  });
  await createTable(db, 'groupChats', {
    columns: {
      id: 'text',
      orgId: 'text',
      name: 'text',
      departmentId: 'text?',
      language: 'text',
      events: 'text',
      sealedRequest: 'text',
      version: 'bigint',
      runAt: 'bigint',
      postedAt: 'bigint?',
      retries: 'bigint',
      fault: 'text?',
      faultCode: 'text?',
    },
    references: { orgId: 'organisations' },
    indexes: [['orgId']],
  });
  await createTable(db, 'groupPosts', {
    columns: {
      id: 'text',
      orgId: 'text',
      chatId: 'text',
      subjectId: 'text',
      event: 'text',
      urgent: 'bigint',
      text: 'text',
      path: 'text?',
      mentionedIds: 'text',
      createdAt: 'bigint',
    },
    // No foreign key to its group: a report must not fail because the group was just removed.
    indexes: [['chatId'], ['subjectId']],
  });
}
