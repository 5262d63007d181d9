import { type Entity, phraseFor } from '@safety/domain/audit/catalogue';
import { detailLines } from '@safety/domain/audit/details';
import { LANGUAGES } from '@safety/domain/common/language';

import { toJson } from '../platform/db/json';
import { insert, type Write } from '../platform/db/writes';
import {
  type Audited,
  AUDITED_EVENTS,
  type AuditedName,
  emit,
  on,
  overseersOf,
} from '../platform/events';
import { searchable } from '../platform/search-text';
import { termsOf } from './indexing';

function partsOf(name: AuditedName): { entity: Entity; action: string } {
  const [entity, action] = name.split('.') as [Entity, string];
  return { entity, action };
}

export function auditRow(name: AuditedName, { author, ...event }: Audited): Write {
  const { entity, action } = partsOf(name);
  const detail = { ...event.detail, agency: author.agencyName ?? event.detail?.agency };
  const row = {
    orgId: author.orgId,
    entity,
    entityId: event.entityId,
    action,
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
    phraseFor(row)[language],
    ...detailLines({ entity, detail }, language).map(({ value }) => value),
  ]);
  const searchText = searchable([...new Set([event.subject, author.name, ...words])].join('\n'));
  return insert('auditEvents', { ...row, searchText, terms: termsOf(row, searchText) });
}

function refresh(name: AuditedName, { author, departmentId, seenBy = [] }: Audited): Write {
  const audiences = [...overseersOf(departmentId), ...seenBy];
  if (author.userId) audiences.push(`user:${author.userId}`);
  return emit('apps.refresh', { orgId: author.orgId, topic: partsOf(name).entity, audiences });
}

export const auditListeners = [
  on(AUDITED_EVENTS, (event, name) => [auditRow(name, event), refresh(name, event)]),
];
