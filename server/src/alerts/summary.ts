import { type Occurrence, recipientsOf } from '@safety/domain/alerts/routing';
import type { Directory } from '@safety/domain/organisations/directory';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import type { Write } from '../platform/db/writes';
import { queuePosts } from './groups/queue';
import { insertAlerts, noticeRows, queueAlerts } from './queue';

/**
 * One message a person for several occurrences with the same recipients. Each occurrence still gets
 * a row, outside the inbox, so that its subject knows who was told and whom to call off.
 */
export function queueSummary(
  directory: Directory,
  occurrences: Occurrence[],
  subject: Occurrence['subject'],
  now: number,
): Write[] {
  const lead = occurrences.find(({ urgent }) => urgent) ?? occurrences[0];
  if (!lead) return [];
  const { length } = occurrences;
  if (length === 1) return queueAlerts(directory, lead, now);

  const orgId = directory.organisation.id;
  // The count comes first, since a gateway's template may cut the text short.
  const title = {
    zh: `共 ${length} 项，${lead.title.zh}等`,
    en: `${length} in all, including ${lead.title.en}`,
  };
  const alerts = insertAlerts(
    recipientsOf(directory, lead, now).flatMap((recipient) => {
      const summary = noticeRows(orgId, { ...lead, subject, title }, recipient, now);
      const noticeId = summary[0]?.noticeId ?? '';
      const inApp = { ...recipient, channels: new Set(['push'] as const) };
      const parts = occurrences.flatMap((occurrence) => noticeRows(orgId, occurrence, inApp, now));
      return [...summary, ...parts.map((row) => ({ ...row, noticeId, summaryId: subject.id }))];
    }),
  );
  return [...alerts, ...occurrences.flatMap((each) => queuePosts(directory, each, now))];
}

/** Alerts about the subject, and the summaries that told of it. */
export function tellingOf(
  db: Database,
  subjectId: string,
): SelectQueryBuilder<Tables, 'alerts', object> {
  const summaries = db
    .selectFrom('alerts')
    .select('summaryId as id')
    .where('subjectId', '=', subjectId)
    .unionAll(db.selectNoFrom(sql<string | null>`cast(${subjectId} as text)`.as('id')));
  return db.selectFrom('alerts').where('subjectId', 'in', summaries);
}
