import { isDeepStrictEqual } from 'node:util';

import type { AuditEvent } from '@safety/domain/audit/api';
import { type ActionOn, type Entity, phraseFor } from '@safety/domain/audit/catalogue';
import { detailLines } from '@safety/domain/audit/details';
import { LANGUAGES } from '@safety/domain/common/language';
import { toIso } from '@safety/domain/common/time';

import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import { searchable } from '../platform/search-text';
import { termsOf } from './indexing';
import { EVENT_COLUMNS, type StoredEvent } from './stored-event';

type Detail = Record<string, unknown>;

export interface NewEvent<E extends Entity> {
  entity: E;
  entityId: string;
  action: ActionOn<E>;
  /** What the thing is called now, since names change and events do not. */
  subject: string;
  /** Its department, whose heads may read the event. */
  departmentId?: string | null;
  areaId?: string | null;
  /**
   * Names and words for people, beside ids and hashes for programs. Never a secret. A person's id
   * puts the event in their history, and `evidence` lists the hashes of files that it seals.
   */
  detail?: Detail;
}

/** The author of what the server does by itself. */
export function system(orgId: string, now: number): Author {
  return { orgId, now, userId: null, name: null };
}

export function auditEvent<E extends Entity>(author: Author, event: NewEvent<E>): Write {
  const detail = { ...event.detail, agency: author.agencyName ?? event.detail?.agency };
  const row = {
    orgId: author.orgId,
    entity: event.entity,
    entityId: event.entityId,
    action: event.action,
    actorId: author.userId,
    actorName: author.name,
    subject: event.subject,
    departmentId: event.departmentId ?? null,
    areaId: event.areaId ?? null,
    at: author.now,
    detail: toJson(detail),
  };
  // Whatever a reader of either language sees in the event finds it.
  const words = LANGUAGES.flatMap((language) => [
    phraseFor(event)[language],
    ...detailLines({ entity: event.entity, detail }, language).map(({ value }) => value),
  ]);
  const searchText = searchable([...new Set([event.subject, author.name, ...words])].join('\n'));
  return insert('auditEvents', { ...row, searchText, terms: termsOf(row, searchText) });
}

/** The detail of an edit: only the values that differ. Null when none do. */
export function changesBetween(was: Detail, is: Detail): { before: Detail; after: Detail } | null {
  const keys = Object.keys(is).filter(
    (key) => !isDeepStrictEqual(was[key] ?? null, is[key] ?? null),
  );
  if (keys.length === 0) return null;
  const pick = (values: Detail): Detail =>
    Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
  return { before: pick(was), after: pick(is) };
}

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
