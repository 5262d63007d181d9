import { sql, type SqlBool } from 'kysely';

import { createTable, type Schema } from '../schema-builder';

/** Each covers only the rows that its query reads, which keeps queueing an alert cheap. */
const PARTIAL_INDEXES: Record<string, [columns: string[], where: string]> = {
  inbox: [['userId', 'orgId', 'createdAt', 'id'], `channel = 'push'`],
  unread: [['userId', 'orgId', 'createdAt'], `channel = 'push' and "readAt" is null`],
  due: [['channel', 'urgent', 'runAt'], `"runAt" is not null`],
  outgoing: [['orgId', 'createdAt', 'id'], `channel <> 'push'`],
  faulty: [['orgId', 'createdAt', 'id'], 'fault is not null'],
  receipts: [['gatewayId'], `"gatewayId" is not null`],
};

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'alerts', {
    columns: {
      id: 'text',
      noticeId: 'text',
      orgId: 'text',
      userId: 'text',
      standsInFor: 'text?',
      channel: 'text',
      event: 'text',
      subjectKind: 'text',
      subjectId: 'text',
      departmentId: 'text?',
      path: 'text',
      urgent: 'bigint',
      title: 'text',
      body: 'text',
      facts: 'text?',
      state: 'text',
      retries: 'bigint',
      fault: 'text?',
      faultCode: 'text?',
      gatewayId: 'text?',
      createdAt: 'bigint',
      runAt: 'bigint?',
      sentAt: 'bigint?',
      deliveredAt: 'bigint?',
      readAt: 'bigint?',
      openedAt: 'bigint?',
      resentAt: 'bigint?',
    },
    indexes: [['subjectId'], ['userId', 'orgId', 'subjectId']],
  });
  await createTable(db, 'wechatCodes', {
    columns: { id: 'text', sceneHash: 'text', expiresAt: 'bigint' },
    references: { id: 'users' },
    unique: [['sceneHash']],
  });
  await createTable(db, 'wechatReceipts', {
    columns: { id: 'text', fault: 'text?', at: 'bigint', runAt: 'bigint?' },
  });
  for (const [name, [columns, where]] of Object.entries(PARTIAL_INDEXES)) {
    await db.schema
      .createIndex(`alerts_${name}`)
      .on('alerts')
      .columns(columns)
      .where(sql.raw<SqlBool>(where))
      .execute();
  }
}
