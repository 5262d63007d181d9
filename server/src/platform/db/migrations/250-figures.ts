import { sql, type SqlBool } from 'kysely';

import { isPostgres } from '../dialect';
import type { Schema } from '../schema-builder';

/** A name starts with its table's. Trailing columns let a query filter or count without the rows. */
const INDEXES: Record<string, [columns: string, where?: string]> = {
  tasks_missed: ['missedById dueAt id', '"missedById" is not null'],
  tasks_notDoneInTime: [
    'orgId dueAt id overdueAt completedAt departmentId areaId assigneeId completedById missedById',
    '"completedAt" is null or "completedAt" > "overdueAt"',
  ],
  hazards_ended: ['orgId closedAt createdAt departmentId state id', '"closedAt" is not null'],
  rectifications_byDate: ['orgId submittedAt hazardId costFen'],
};

/** A round's first reassignment after it fell overdue names who held it then. */
async function fillMissedBy(db: Schema): Promise<void> {
  const formerAssigneeId = isPostgres(db)
    ? sql`event.detail::json ->> 'formerAssigneeId'`
    : sql`event.detail ->> 'formerAssigneeId'`;
  await sql`update tasks set "missedById" = (
      select ${formerAssigneeId} from "auditEvents" as event
      where event."entityId" = tasks.id and event.entity = 'task' and event.action = 'reassign'
        and event.at >= tasks."overdueAt"
      order by event.id limit 1)
    where "formerAssigneeIds" <> '[]'`.execute(db);
}

export async function up(db: Schema): Promise<void> {
  const text = sql.raw(isPostgres(db) ? 'text collate "C"' : 'text');
  await db.schema.alterTable('tasks').addColumn('missedById', text).execute();
  await fillMissedBy(db);

  await db.schema.dropIndex('tasks_notDoneInTime').execute();
  for (const [name, [columns, where]] of Object.entries(INDEXES)) {
    const [table = ''] = name.split('_');
    const index = db.schema.createIndex(name).on(table).columns(columns.split(' '));
    await (where ? index.where(sql.raw<SqlBool>(where)) : index).execute();
  }
}
