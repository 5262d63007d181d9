import { sql } from 'kysely';

import { makeAppendOnly } from '../append-only';
import { isPostgres } from '../dialect';
import { createTable, type Schema } from '../schema-builder';

async function queueEntriesForSealing(db: Schema): Promise<void> {
  const enqueue = sql`insert into "unsealedJournal" ("orgId", "entryId")`;
  const statements = isPostgres(db)
    ? [
        sql`create function queue_journal_for_sealing() returns trigger language plpgsql
          as $$ begin ${enqueue} select "orgId", id from added; return null; end $$`,
        sql`create trigger journal_queued after insert on journal referencing new table as added
          for each statement execute function queue_journal_for_sealing()`,
      ]
    : [
        sql`create trigger journal_queued after insert on journal
          begin ${enqueue} values (new."orgId", new.id); end`,
      ];
  for (const statement of statements) await statement.execute(db);
}

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'journal', {
    columns: { id: 'serial', orgId: 'text', subjectId: 'text', content: 'text', mac: 'text' },
    indexes: [['orgId', 'subjectId']],
  });
  await makeAppendOnly(db, 'journal');
  await createTable(db, 'unsealedJournal', {
    columns: { orgId: 'text', entryId: 'bigint' },
    primaryKey: ['orgId', 'entryId'],
  });
  await queueEntriesForSealing(db);
  await db.schema
    .alterTable('auditSeals')
    .addColumn('journalEntries', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
}
