import { sql } from 'kysely';

import { makeAppendOnly } from '../append-only';
import { isPostgres } from '../dialect';
import { createTable, type Schema } from '../schema-builder';
import { addTermIndex } from '../term-index';

const EVENT_COLUMNS = {
  id: 'serial',
  orgId: 'text',
  entity: 'text',
  entityId: 'text',
  action: 'text',
  actorId: 'text?',
  actorName: 'text?',
  subject: 'text',
  departmentId: 'text?',
  areaId: 'text?',
  at: 'bigint',
  detail: 'text',
  searchText: 'text',
} as const;

/** An event joins the queue in its own transaction, so none is skipped whenever it commits. */
async function queueEventsForSealing(db: Schema): Promise<void> {
  const enqueue = sql`insert into "unsealedEvents" ("orgId", "eventId")`;
  const statements = isPostgres(db)
    ? [
        sql`create function queue_for_sealing() returns trigger language plpgsql
          as $$ begin ${enqueue} select "orgId", id from added; return null; end $$`,
        sql`create trigger "auditEvents_queued" after insert on "auditEvents"
          referencing new table as added for each statement execute function queue_for_sealing()`,
      ]
    : [
        sql`create trigger "auditEvents_queued" after insert on "auditEvents"
          begin ${enqueue} values (new."orgId", new.id); end`,
      ];
  for (const statement of statements) await statement.execute(db);
}

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'auditEvents', {
    columns: EVENT_COLUMNS,
    indexes: [
      ['orgId', 'id'],
      ['entityId', 'id'],
    ],
  });
  await addTermIndex(db, 'auditEvents');
  await makeAppendOnly(db, 'auditEvents', Object.keys(EVENT_COLUMNS));

  await createTable(db, 'unsealedEvents', {
    columns: { orgId: 'text', eventId: 'bigint' },
    primaryKey: ['orgId', 'eventId'],
  });
  await queueEventsForSealing(db);

  await createTable(db, 'auditSeals', {
    columns: {
      orgId: 'text',
      number: 'bigint',
      events: 'bigint',
      sealedAt: 'bigint',
      entries: 'text',
      lastEventId: 'bigint',
      hash: 'text',
      signature: 'text',
    },
    primaryKey: ['orgId', 'number'],
    indexes: [['orgId', 'lastEventId']],
  });
  await makeAppendOnly(db, 'auditSeals');

  await createTable(db, 'verifications', {
    columns: {
      id: 'text',
      orgId: 'text',
      askerId: 'text',
      askerName: 'text',
      checkpoint: 'text?',
      startedAt: 'bigint',
      runAt: 'bigint?',
      progress: 'double precision',
      finishedAt: 'bigint?',
      report: 'text?',
    },
    unique: [['orgId']],
  });
}
