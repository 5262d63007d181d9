import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'auditEvents', {
    columns: {
      id: 'serial',
      orgId: 'text',
      entity: 'text',
      entityId: 'text',
      action: 'text',
      actorId: 'text?',
      actorName: 'text?',
      subject: 'text',
      departmentId: 'text?',
      at: 'bigint',
      detail: 'text',
      searchText: 'text',
    },
    indexes: [
      ['orgId', 'id'],
      ['entityId', 'id'],
    ],
  });
}
