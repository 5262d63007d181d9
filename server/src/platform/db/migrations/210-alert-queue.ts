import { sql, type SqlBool } from 'kysely';

import type { Schema } from '../schema-builder';

/** Alerts that their subject has since made untrue, which the last release did not mark. */
const OUTDATED = sql`
  event in ('escalated', 'reminder') and "subjectKind" = 'alarm' and not exists (
    select 1 from alarms a where a.id = alerts."subjectId" and a.waiting = 1)
  or event in ('escalated', 'reminder', 'hazard_unopened') and "subjectKind" = 'hazard'
    and not exists (select 1 from hazards h where h.id = alerts."subjectId" and (
      h.state = 'reported' or h."closedAt" is null and h.deadline <= cast(current_date as text)))
  or event in ('hazard_assigned', 'hazard_rejected', 'hazard_due_tomorrow') and not exists (
    select 1 from hazards h where h.id = alerts."subjectId" and h.state in ('assigned', 'rectifying')
      and h."assigneeId" in (alerts."userId", alerts."standsInFor"))
  or event = 'hazard_rectified' and not exists (
    select 1 from hazards h where h.id = alerts."subjectId" and h.state = 'awaiting_acceptance')
  or event in ('hazard_reported', 'major_hazard_reported', 'hazard_upgraded') and channel <> 'push'
    and exists (select 1 from hazards h where h.id = alerts."subjectId" and h."closedAt" is not null)
  or event = 'round_overdue' and exists (
    select 1 from tasks t where t.id = alerts."subjectId" and t."completedAt" is not null)`;

export async function up(db: Schema): Promise<void> {
  await db.schema.alterTable('alerts').addColumn('outdated', 'bigint').execute();
  await db.schema.alterTable('alerts').addColumn('triedAt', 'bigint').execute();
  await db.schema.alterTable('memberships').addColumn('invitationExpiredAt', 'bigint').execute();
  await sql`update alerts set outdated = 1 where ${OUTDATED}`.execute(db);
  await sql`update alerts set state = 'withdrawn', "runAt" = null, fault = null, "faultCode" = null
    where outdated = 1 and state = 'queued' and channel <> 'push'`.execute(db);
  await sql`update alerts set "triedAt" = coalesce("sentAt", "createdAt")
    where "sentAt" is not null or fault is not null`.execute(db);

  await db.schema.dropIndex('alerts_due').execute();
  await db.schema
    .createIndex('alerts_due')
    .on('alerts')
    .columns(['channel', 'orgId', 'urgent', 'runAt'])
    .where(sql.raw<SqlBool>('"runAt" is not null'))
    .execute();
}
