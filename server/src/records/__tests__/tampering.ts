import { sql } from 'kysely';

import { isPostgres } from '../../platform/db/dialect';
import { verifyRecord } from '../verify/record';

/** As the database's owner could. */
export async function dropGuards(db) {
  for (const table of ['auditEvents', 'auditSeals', 'evidence', 'journal']) {
    const guards = isPostgres(db) ? ['change'] : ['update', 'delete'];
    const on = isPostgres(db) ? sql`on ${sql.id(table)}` : sql``;
    for (const guard of guards) {
      await sql`drop trigger if exists ${sql.id(`${table}_no_${guard}`)} ${on}`.execute(db);
    }
  }
}

/** What verification finds once the guards are dropped and rows are changed. Then undoes it. */
export async function findingAfter(server, orgId, tamper, checkpoint?) {
  const db = await server.db.startTransaction().execute();
  try {
    await dropGuards(db);
    await tamper(db);
    return (await verifyRecord({ ...server.services, db }, orgId, { checkpoint })).finding;
  } finally {
    await db.rollback().execute();
  }
}

export const edit = (table, id, values) => (db) =>
  db.updateTable(table).set(values).where('id', '=', id).execute();

export const erase = (table, id) => (db) => db.deleteFrom(table).where('id', '=', id).execute();
