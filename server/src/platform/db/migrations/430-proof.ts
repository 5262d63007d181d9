import { createTable, type Schema } from '../schema-builder';

const ROUND_COLUMNS = {
  requires: 'text',
  flaggedAt: 'bigint',
  countersignDueAt: 'bigint',
  countersignature: 'text',
  teamId: 'text',
} as const;

export async function up(db: Schema): Promise<void> {
  for (const [name, type] of Object.entries(ROUND_COLUMNS)) {
    await db.schema.alterTable('tasks').addColumn(name, type).execute();
  }
  for (const name of ['flaggedAt', 'countersignDueAt']) {
    await db.schema
      .createIndex(`tasks_orgId_${name}`)
      .on('tasks')
      .columns(['orgId', name])
      .where(name, 'is not', null)
      .execute();
  }
  await db.schema
    .createIndex('hazards_ofSource')
    .on('hazards')
    .column('sourceId')
    .where('sourceId', 'is not', null)
    .execute();
  await createTable(db, 'teamInspections', {
    columns: {
      id: 'text',
      orgId: 'text',
      title: 'text',
      leaderId: 'text',
      memberIds: 'text',
      taskIds: 'text',
      startDate: 'text',
      dueDate: 'text',
      createdAt: 'bigint',
      conclusion: 'text?',
      hazardIds: 'text?',
      signatures: 'text',
      cancelReason: 'text?',
      reviewAt: 'bigint?',
      version: 'bigint',
    },
    indexes: [['orgId', 'createdAt', 'id'], ['reviewAt']],
  });
}
