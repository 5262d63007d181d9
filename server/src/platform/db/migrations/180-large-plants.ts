import { sql, type SqlBool } from 'kysely';

import { isPostgres } from '../dialect';
import type { Schema } from '../schema-builder';

const REPLACED = [
  'rectifications_byId',
  'tasks_orgId_completedAt_dueAt',
  'tasks_departmentId_dueAt',
  'tasks_completedById_completedAt',
  'alerts_unread',
];

/** A name starts with its table's. Trailing columns let a query filter or count without the rows. */
const INDEXES: Record<string, [columns: string, where?: string]> = {
  hazards_inArea: ['orgId areaId ordinal'],
  hazards_byDate: ['orgId createdAt closedAt ordinal departmentId areaId costFen'],
  rectifications_byPerson: ['byId hazardId'],
  tasks_inDepartment: ['departmentId dueAt id'],
  tasks_assigned: ['assigneeId dueAt id'],
  tasks_walkedForAnother: ['completedById dueAt id', '"completedById" <> "assigneeId"'],
  tasks_notDoneInTime: [
    'orgId dueAt id overdueAt completedAt departmentId areaId assigneeId completedById',
    '"completedAt" is null or "completedAt" > "overdueAt"',
  ],
  alerts_unread: ['userId orgId createdAt id state', `channel = 'push' and "readAt" is null`],
};

export async function up(db: Schema): Promise<void> {
  for (const name of REPLACED) await db.schema.dropIndex(name).execute();
  // SQLite prefers the index with more columns to match. PostgreSQL could not page by that one.
  const open = isPostgres(db) ? 'orgId ordinal' : 'orgId closedAt ordinal';
  const indexes: typeof INDEXES = { ...INDEXES, hazards_open: [open, '"closedAt" is null'] };
  for (const [name, [columns, where]] of Object.entries(indexes)) {
    const [table = ''] = name.split('_');
    const index = db.schema.createIndex(name).on(table).columns(columns.split(' '));
    await (where ? index.where(sql.raw<SqlBool>(where)) : index).execute();
  }
}
