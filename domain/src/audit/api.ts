import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, instant, pageOf, pageQuery, text } from '../common/fields';
import { periodFilter } from '../common/period';
import { sortBy } from '../lists/model';

export const auditEvent = z.object({
  id: z.number(),
  entity: z.string(),
  entityId: id,
  action: z.string(),
  /** Null for the server's own jobs. */
  actorId: id.nullable(),
  /** The actor and the subject, by the names that they had then. */
  actorName: z.string().nullable(),
  subject: z.string(),
  departmentId: id.nullable(),
  areaId: id.nullable(),
  at: instant,
  /** Notes and reasons, and for a change its values `before` and `after`. */
  detail: z.record(z.string(), z.unknown()),
});
export type AuditEvent = z.output<typeof auditEvent>;

export const auditFilter = periodFilter.safeExtend({
  /** Words that must all match: Chinese and digits anywhere, English from the start of a word. */
  q: text(100).optional(),
  entity: id.optional(),
  entityId: id.optional(),
  action: id.optional(),
  actorId: id.optional(),
  /** What they did, and what was done or assigned to them. */
  personId: z.guid().lowercase().optional(),
  /** Includes the departments beneath it. */
  departmentId: id.optional(),
  areaId: id.optional(),
});
export type AuditFilter = z.output<typeof auditFilter>;

export const auditListView = auditFilter.safeExtend({ sort: sortBy(['time']) });
export type AuditListView = z.output<typeof auditListView>;

export const auditApi = {
  search: endpoint({
    method: 'GET',
    path: '/audit',
    summary: "Search the audit record within the caller's scope, newest first unless sorted",
    access: 'records.read',
    query: auditListView.safeExtend(pageQuery.shape),
    response: pageOf(auditEvent),
  }),
};
