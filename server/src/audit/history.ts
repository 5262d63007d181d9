import type { AuditEvent } from '@safety/domain/audit/api';
import type { Entity } from '@safety/domain/audit/catalogue';
import { toIso } from '@safety/domain/common/time';

import { fromJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { EVENT_COLUMNS, type StoredEvent } from './stored-event';

function outline(row: StoredEvent): Omit<AuditEvent, 'detail'> {
  return {
    id: row.id,
    entity: row.entity,
    entityId: row.entityId,
    action: row.action,
    actorId: row.actorId,
    actorName: row.actorName,
    subject: row.subject,
    departmentId: row.departmentId,
    areaId: row.areaId,
    at: toIso(row.at),
  };
}

export function eventView(row: StoredEvent): AuditEvent {
  return { ...outline(row), detail: fromJson(row.detail) };
}

/** The same as JSON. The detail is stored as that, and is the larger part of a page's cost. */
export function eventJson(row: StoredEvent): string {
  return `${JSON.stringify(outline(row)).slice(0, -1)},"detail":${row.detail}}`;
}

/** One thing's events, oldest first. The caller has checked who may see it. */
export async function historyOf(
  db: Database,
  orgId: string,
  entity: Entity,
  entityId: string,
): Promise<AuditEvent[]> {
  return (await historiesOf(db, orgId, entity, [entityId])).get(entityId) ?? [];
}

/** The same for many things of one kind, optionally only as far as an instant. */
export async function historiesOf(
  db: Database,
  orgId: string,
  entity: Entity,
  entityIds: readonly string[],
  until = Infinity,
): Promise<Map<string, AuditEvent[]>> {
  const histories = new Map(entityIds.map((id): [string, AuditEvent[]] => [id, []]));
  if (entityIds.length === 0) return histories;
  // Asked for the organisation and the order too, SQLite would read all of its events.
  const rows = await db
    .selectFrom('auditEvents')
    .select(EVENT_COLUMNS)
    .where('entityId', 'in', entityIds)
    .execute();
  for (const row of rows.sort((a, b) => a.id - b.id)) {
    if (row.orgId !== orgId || row.entity !== entity || row.at >= until) continue;
    histories.get(row.entityId)?.push(eventView(row));
  }
  return histories;
}
