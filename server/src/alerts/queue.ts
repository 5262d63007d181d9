import { randomUUID } from 'node:crypto';

import { messageFor, type Occurrence, recipientsOf } from '@safety/domain/alerts/routing';
import type { Directory } from '@safety/domain/organisations/directory';
import type { SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import { insert, updateAll, type Write } from '../platform/db/writes';

/** The alerts for an occurrence, to be committed with it. Sending starts right after. */
export function queueAlerts(directory: Directory, occurrence: Occurrence, now: number): Write[] {
  const { event, subject } = occurrence;
  return [...recipientsOf(directory, occurrence, now)].flatMap(([member, channels]) =>
    [...channels]
      .filter((channel) => channel === 'push' || (channel === 'sms' && member.phone))
      .map((channel) =>
        insert('alerts', {
          id: randomUUID(),
          orgId: directory.organisation.id,
          userId: member.userId,
          channel,
          event,
          subjectKind: subject.kind,
          subjectId: subject.id,
          path: subject.path,
          ...messageFor(occurrence, member.language),
          state: 'queued',
          createdAt: now,
          runAt: now,
        }),
      ),
  );
}

/** Stops escalations and reminders that have not gone out, once their subject is settled. */
export function withdrawReminders(orgId: string, subjectId: string): Write {
  const event = ['escalated', 'reminder', 'hazard_due_tomorrow'] as const;
  return updateAll('alerts', { orgId, subjectId, event, state: 'queued' }, { runAt: null });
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
