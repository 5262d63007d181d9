import { randomUUID } from 'node:crypto';

import { messageFor, type Occurrence, recipientsOf } from '@safety/domain/alerts/routing';
import type { Directory } from '@safety/domain/organisations/directory';
import type { SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import { insert, updateAll, type Write } from '../platform/db/writes';

/** The alerts for an occurrence, to be committed with it. Sending starts right after. */
export function queueAlerts(directory: Directory, occurrence: Occurrence, now: number): Write[] {
  const { event, subject, departmentId, urgent } = occurrence;
  return recipientsOf(directory, occurrence, now).flatMap(({ member, channels, standsInFor }) => {
    const { title, body, facts } = messageFor(occurrence, member.language);
    const addresses = { push: member.userId, sms: member.phone, wechat: member.wechatOpenid };
    const noticeId = randomUUID();
    return [...channels]
      .filter((channel) => addresses[channel])
      .map((channel) =>
        insert('alerts', {
          id: randomUUID(),
          noticeId,
          orgId: directory.organisation.id,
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
          facts: channel === 'push' ? null : JSON.stringify(facts),
          state: 'queued',
          retries: 0,
          createdAt: now,
          runAt: channel === 'push' ? null : now,
        }),
      );
  });
}

/** Stops escalations and reminders that have not gone out, once their subject is settled. */
export function withdrawReminders(orgId: string, subjectId: string): Write {
  const event = ['escalated', 'reminder', 'hazard_due_tomorrow', 'hazard_unopened'] as const;
  return updateAll(
    'alerts',
    { orgId, subjectId, event, state: 'queued' },
    { state: 'withdrawn', runAt: null },
  );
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
