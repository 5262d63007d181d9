import { randomUUID } from 'node:crypto';

import { addressOf } from '@safety/domain/alerts/delivery';
import {
  messageFor,
  type Occurrence,
  type Recipient,
  recipientsOf,
} from '@safety/domain/alerts/routing';
import type { Directory } from '@safety/domain/organisations/directory';
import type { SelectQueryBuilder } from 'kysely';

import { toJson } from '../platform/db/json';
import type { Database, NewRow, Tables } from '../platform/db/tables';
import { insert, type Write } from '../platform/db/writes';

/** The rows that tell one person of an occurrence, on each channel where they have an address. */
export function noticeRows(
  orgId: string,
  occurrence: Occurrence,
  { member, channels, standsInFor }: Recipient,
  now: number,
): NewRow<'alerts'>[] {
  const { event, subject, departmentId, urgent } = occurrence;
  const { title, body, facts } = messageFor(occurrence, member.language);
  const noticeId = randomUUID();
  return [...channels]
    .filter((channel) => addressOf(member, channel))
    .map((channel) => ({
      id: randomUUID(),
      noticeId,
      orgId,
      userId: member.userId,
      standsInFor,
      channel,
      event,
      subjectKind: subject.kind,
      subjectId: subject.id,
      departmentId,
      path: subject.path,
      urgent: urgent ? 1 : 0,
      title,
      body,
      facts: channel === 'push' ? null : toJson(facts),
      state: 'queued',
      retries: 0,
      createdAt: now,
      runAt: channel === 'push' ? null : now,
    }));
}

/** The alerts for an occurrence, to be committed with it. Sending starts right after. */
export function queueAlerts(directory: Directory, occurrence: Occurrence, now: number): Write[] {
  return recipientsOf(directory, occurrence, now)
    .flatMap((recipient) => noticeRows(directory.organisation.id, occurrence, recipient, now))
    .map((row) => insert('alerts', row));
}

/** The ids of whatever this person has been alerted about, as a subquery. */
export function subjectsAlertedTo(
  db: Database,
  { orgId, userId }: { orgId: string; userId: string },
): SelectQueryBuilder<Tables, 'alerts', { subjectId: string }> {
  return db
    .selectFrom('alerts')
    .select('subjectId')
    .where((eb) => eb.and({ userId, orgId }));
}
