import { makeAppendOnly } from '../append-only';
import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'checklists', {
    columns: {
      id: 'text',
      orgId: 'text',
      title: 'text',
      pointCount: 'bigint',
      version: 'bigint',
      createdAt: 'bigint',
      updatedAt: 'bigint',
      archivedAt: 'bigint?',
    },
    indexes: [['orgId', 'createdAt', 'id']],
  });
  await createTable(db, 'checklistVersions', {
    columns: {
      checklistId: 'text',
      version: 'bigint',
      title: 'text',
      points: 'text',
      savedAt: 'bigint',
      savedByName: 'text',
    },
    primaryKey: ['checklistId', 'version'],
    references: { checklistId: 'checklists' },
  });
  await makeAppendOnly(db, 'checklistVersions');

  await db.schema.alterTable('taskTemplates').addColumn('checklistId', 'text').execute();
  await db.schema
    .createIndex('taskTemplates_checklistId')
    .on('taskTemplates')
    .column('checklistId')
    .execute();
  await db.schema.alterTable('tasks').addColumn('points', 'text').execute();
  await db.schema.alterTable('tasks').addColumn('checklistId', 'text').execute();
  await db.schema.alterTable('tasks').addColumn('checklistVersion', 'bigint').execute();
  await db.schema
    .createIndex('tasks_templateId_completedAt')
    .on('tasks')
    .columns(['templateId', 'completedAt'])
    .execute();
}
