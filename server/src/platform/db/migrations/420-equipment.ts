import { sql } from 'kysely';

import { isPostgres } from '../dialect';
import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'equipment', {
    columns: {
      id: 'text',
      orgId: 'text',
      code: 'text',
      codeKey: 'text',
      type: 'text',
      model: 'text',
      areaId: 'text',
      place: 'text',
      keeperId: 'text?',
      nextInspectionDate: 'text?',
      scrapDate: 'text?',
      status: 'text',
      reminded: 'text',
      reviewAt: 'bigint?',
      createdAt: 'bigint',
      version: 'bigint',
    },
    unique: [['orgId', 'codeKey']],
    indexes: [['keeperId'], ['reviewAt']],
  });
  await createTable(db, 'equipmentChecks', {
    columns: { equipmentId: 'text', completedAt: 'bigint', id: 'text' },
    primaryKey: ['equipmentId', 'completedAt', 'id'],
    references: { equipmentId: 'equipment' },
  });

  const text = sql.raw(isPostgres(db) ? 'text collate "C"' : 'text');
  await db.schema.alterTable('tasks').addColumn('equipmentType', text).execute();
  await db.schema.alterTable('hazards').addColumn('equipmentId', text).execute();
  await db.schema
    .createIndex('hazards_equipment')
    .on('hazards')
    .columns(['equipmentId', 'ordinal'])
    .where('equipmentId', 'is not', null)
    .execute();
}
