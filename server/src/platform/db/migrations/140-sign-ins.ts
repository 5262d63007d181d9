import { sql } from 'kysely';

import type { Schema } from '../schema-builder';

const IDLE_LIFETIME_THEN = 90 * 86_400_000;

export async function up(db: Schema): Promise<void> {
  const sessions = db.schema.alterTable('sessions');
  for (const name of ['startedAt', 'renewedAt']) {
    await sessions.addColumn(name, 'bigint', (column) => column.notNull().defaultTo(0)).execute();
  }
  await sessions.addColumn('device', 'text').execute();
  const renewedAt = sql`"expiresAt" - ${sql.lit(IDLE_LIFETIME_THEN)}`;
  await sql`update sessions set "startedAt" = ${renewedAt}, "renewedAt" = ${renewedAt}`.execute(db);

  const users = db.schema.alterTable('users');
  await users.addColumn('authenticatorKey', 'text').execute();
  await users.addColumn('authenticatorStep', 'bigint').execute();
}
