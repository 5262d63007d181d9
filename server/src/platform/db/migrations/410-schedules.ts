import { sql } from 'kysely';

import { isPostgres } from '../dialect';
import type { Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  const text = sql.raw(isPostgres(db) ? 'text collate "C"' : 'text');
  await db.schema.alterTable('organisations').addColumn('roster', text).execute();

  for (const table of ['taskTemplates', 'taskTemplateVersions', 'tasks']) {
    await db.schema
      .alterTable(table)
      .alterColumn('assigneeId', (column) => column.dropNotNull())
      .execute();
  }
  for (const column of ['assignTo', 'crewId', 'waiver']) {
    await db.schema.alterTable('tasks').addColumn(column, text).execute();
  }
  for (const column of ['opensAt', 'remindAt', 'waivedAt']) {
    await db.schema.alterTable('tasks').addColumn(column, 'bigint').execute();
  }

  // A template can now have several rounds a day. Their ids keep them unique.
  await db.schema.dropIndex('tasks_templateId_periodStart').execute();
  const index = (name: string, columns: string[]): ReturnType<typeof db.schema.createIndex> =>
    db.schema.createIndex(name).on('tasks').columns(columns);
  await index('tasks_templateId_overdueAt', ['templateId', 'overdueAt']).execute();
  await index('tasks_ofCrew', ['crewId', 'dueAt', 'id'])
    .where(sql.ref('crewId'), 'is not', null)
    .execute();
}
