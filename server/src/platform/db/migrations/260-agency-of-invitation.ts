import { sql } from 'kysely';

import type { Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await db.schema.alterTable('memberships').addColumn('agencyId', 'text').execute();
  // Only the agency's name was kept, and it may have been changed since.
  const employer = sql`
    from memberships as e join organisations as o on o.id = e."orgId"
    where e."userId" = memberships."userId" and o.type = 'agency' and e."joinedAt" is not null`;
  await sql`
    update memberships set "agencyId" = coalesce(
      (select min(o.id) ${employer} and o.name = memberships."agencyName"),
      (select o.id ${employer} order by e."deactivatedAt" is not null, e."joinedAt" limit 1))
    where "agencyName" is not null`.execute(db);
  // Ends the invitations of those already dismissed. The sweep then hands over what they held.
  const dismissedAt = sql`(select e."deactivatedAt" ${employer} and o.id = memberships."agencyId")`;
  await sql`
    update memberships set "endsAt" = ${dismissedAt}
    where "deactivatedAt" is null and "endsAt" > ${dismissedAt}`.execute(db);
}
