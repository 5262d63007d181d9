import { randomUUID } from 'node:crypto';

import { messageFor } from '@safety/domain/alerts/message';
import { recipientsOf } from '@safety/domain/alerts/recipients';
import { type Occurrence, ORDERS } from '@safety/domain/alerts/routing';
import { type Bilingual, verbatim } from '@safety/domain/common/language';
import type { Directory, Member } from '@safety/domain/organisations/directory';
import { type SelectQueryBuilder, sql } from 'kysely';

import { toJson } from '../platform/db/json';
import type { Database, Row, Tables } from '../platform/db/tables';
import { lock, type Write } from '../platform/db/writes';
import { queuePosts } from './groups/queue';
import { insertAlerts, noticeRows, queueAlerts } from './queue';
import { factsOf } from './record';

/** The count comes first, since a gateway's template may cut the text short. */
function titleOf(count: number, lead: Bilingual): Bilingual {
  if (count === 1) return lead;
  return { zh: `共 ${count} 项，${lead.zh}等`, en: `${count} in all, including ${lead.en}` };
}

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
  const title = titleOf(length, lead.title);
  const alerts = insertAlerts(
    recipientsOf(directory, lead, now).flatMap((recipient) => {
      const summary = noticeRows(orgId, { ...lead, subject, title }, recipient, now);
      const noticeId = summary[0]?.noticeId ?? '';
      const inApp = { ...recipient, channels: new Set(['push'] as const) };
      const parts = occurrences.flatMap((occurrence) => {
        const facts = toJson(messageFor(occurrence, recipient.member.language).facts);
        return noticeRows(orgId, occurrence, inApp, now).map((row) => ({ ...row, facts }));
      });
      return [...summary, ...parts.map((row) => ({ ...row, noticeId, summaryId: subject.id }))];
    }),
  );
  return [...alerts, ...occurrences.flatMap((each) => queuePosts(directory, each, now))];
}

/**
 * What goes out in place of a summary that is no longer wholly true: a new one of the orders that
 * still stand, if any do. Null for any other alert.
 */
export async function replacementFor(
  db: Database,
  alert: Row<'alerts'>,
  member: Member,
  now: number,
): Promise<Write[] | null> {
  const { orgId, userId, event, channel, standsInFor } = alert;
  if (!ORDERS.includes(event)) return null;
  const parts = await db
    .selectFrom('alerts')
    .selectAll()
    .where((eb) => eb.and({ userId, orgId, summaryId: alert.subjectId }))
    // A partial index is chosen only for a value that is written out.
    .where('channel', '=', sql.lit('push' as const))
    .orderBy('urgent', 'desc')
    .orderBy('title')
    .execute();
  const standing = parts.filter(({ outdated, state }) => !outdated && state !== 'withdrawn');
  if (standing.length === parts.length) return null;
  const [lead] = standing;
  if (!lead) return [];

  const summaryId = randomUUID();
  const { level, number, place, summary } = factsOf(lead);
  const occurrence = {
    event,
    subject: {
      kind: alert.subjectKind,
      id: summaryId,
      path: standing.length === 1 ? lead.path : alert.path,
    },
    departmentId: lead.departmentId,
    urgent: lead.urgent === 1,
    level: level ? verbatim(level) : null,
    number,
    place,
    title: titleOf(standing.length, verbatim(summary)),
  };
  const recipient = { member, channels: new Set([channel]), standsInFor };
  const rows = noticeRows(orgId, occurrence, recipient, now);
  const noticeId = rows[0]?.noticeId;
  // With no address left, the send fails and says so.
  if (!noticeId) return null;
  return [
    ...standing.map(({ id }) => lock('alerts', { id, outdated: null })),
    ...insertAlerts([
      ...rows,
      ...standing.map((part) => ({
        ...part,
        id: randomUUID(),
        noticeId,
        summaryId,
        createdAt: now,
      })),
    ]),
  ];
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
