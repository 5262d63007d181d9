import { dayOf } from '@safety/domain/common/time';
import { sql } from 'kysely';

import type { Schema } from '../schema-builder';

const MOST_AT_ONCE = 500;

interface Closed {
  id: string;
  deadline: string;
  closedAt: number;
  timeZone: string;
}

/** SQL cannot tell an instant's day in a time zone on both engines, so the answer is stored. */
export async function up(db: Schema): Promise<void> {
  await db.schema.alterTable('hazards').addColumn('closure', 'text').execute();
  await sql`update hazards set closure = 'onTime' where state = 'closed'`.execute(db);
  const { rows } = await sql<Closed>`select hazards.id, deadline, "closedAt", "timeZone"
    from hazards join organisations on organisations.id = hazards."orgId"
    where state = 'closed'`.execute(db);
  const late = rows
    .filter(({ deadline, closedAt, timeZone }) => dayOf(closedAt, timeZone) > deadline)
    .map(({ id }) => id);
  while (late.length > 0) {
    const ids = sql.join(late.splice(0, MOST_AT_ONCE));
    await sql`update hazards set closure = 'late' where id in (${ids})`.execute(db);
  }
}
