import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'taskTemplates', {
    columns: {
      id: 'text',
      orgId: 'text',
      assigneeId: 'text',
      definition: 'text',
      nextPeriod: 'text?',
      createdAt: 'bigint',
      archivedAt: 'bigint?',
      version: 'bigint',
    },
    indexes: [['orgId', 'createdAt', 'id'], ['assigneeId'], ['nextPeriod']],
  });
  await createTable(db, 'taskTemplateVersions', {
    columns: {
      templateId: 'text',
      version: 'bigint',
      assigneeId: 'text',
      definition: 'text',
      firstPeriod: 'text?',
    },
    primaryKey: ['templateId', 'version'],
    references: { templateId: 'taskTemplates' },
  });
  await createTable(db, 'tasks', {
    columns: {
      id: 'text',
      orgId: 'text',
      templateId: 'text',
      templateVersion: 'bigint',
      title: 'text',
      departmentId: 'text',
      areaId: 'text?',
      area: 'text',
      checkPoints: 'text',
      assigneeId: 'text',
      formerAssigneeIds: 'text',
      recurrence: 'text',
      periodStart: 'text',
      periodEnd: 'text',
      dueAt: 'bigint',
      overdueAt: 'bigint',
      state: 'text',
      completedAt: 'bigint?',
      completedById: 'text?',
      results: 'text',
      run: 'text?',
    },
    references: { templateId: 'taskTemplates' },
    unique: [['templateId', 'periodStart']],
    indexes: [
      ['orgId', 'dueAt', 'id'],
      ['orgId', 'completedAt', 'dueAt'],
      ['departmentId', 'dueAt'],
      ['assigneeId', 'completedAt'],
      ['completedById', 'completedAt'],
      ['state', 'overdueAt'],
    ],
  });
}
