import { sql } from 'kysely';

import type { Schema } from '../schema-builder';

const NINETY_DAYS = 90 * 24 * 60 * 60 * 1000;

export async function up(db: Schema): Promise<void> {
  await db.schema
    .alterTable('hazards')
    .addColumn('foundAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update hazards set "foundAt" = coalesce(
    (select min("takenAt") from evidence
      where "ownerId" = hazards.id and "attemptId" is null and "originalId" is null
      and "takenAt" between hazards."createdAt" - ${sql.lit(NINETY_DAYS)} and hazards."createdAt"),
    "createdAt")`.execute(db);
  await sql`update rectifications set verdict = 'void' where verdict = 'pending'
    and "hazardId" in (select id from hazards where state = 'dismissed')`.execute(db);
}
