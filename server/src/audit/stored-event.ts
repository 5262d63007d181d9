import type { Row } from '../platform/db/tables';

/** What an event is, as opposed to what is derived from it for searching. Seals cover these. */
export const EVENT_COLUMNS = [
  'id',
  'orgId',
  'entity',
  'entityId',
  'action',
  'actorId',
  'actorName',
  'subject',
  'departmentId',
  'areaId',
  'at',
  'detail',
] as const;

export type StoredEvent = Pick<Row<'auditEvents'>, (typeof EVENT_COLUMNS)[number]>;
