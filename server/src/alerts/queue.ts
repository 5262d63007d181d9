import { randomUUID } from 'node:crypto';

import { addressOf } from '@safety/domain/alerts/delivery';
import { messageFor } from '@safety/domain/alerts/message';
import { heldUntil } from '@safety/domain/alerts/quiet-hours';
import { type Recipient, recipientsOf } from '@safety/domain/alerts/recipients';
import type { Occurrence } from '@safety/domain/alerts/routing';
import type { Directory } from '@safety/domain/organisations/directory';
import type { SelectQueryBuilder } from 'kysely';

import { toJson } from '../platform/db/json';
import type { Database, NewRow, Tables } from '../platform/db/tables';
import { insert, updateAll, type Write } from '../platform/db/writes';
import { type Audience, emit, on, overseersOf } from '../platform/events';
import { queuePosts } from './groups/queue';

declare module '../platform/events' {
  interface Events {
    'alerts.queue': { alerts: NewRow<'alerts'>[] };
  }
}

/** The rows that tell one person of an occurrence, on each channel where they have an address. */
export function noticeRows(
  orgId: string,
  occurrence: Occurrence,
  { member, channels, standsInFor }: Recipient,
  now: number,
  sendAt: number | null = null,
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
      runAt: channel === 'push' ? null : (sendAt ?? now),
      held: channel !== 'push' && sendAt !== null ? 1 : null,
    }));
}

/** Sending starts right after the commit. */
export function insertAlerts(alerts: NewRow<'alerts'>[]): Write[] {
  if (alerts.length === 0) return [];
  return [...alerts.map((row) => insert('alerts', row)), emit('alerts.queue', { alerts })];
}

/** Sends now what was waiting for the end of somebody's quiet hours. */
export function releaseHeld(
  of: { orgId: string; subjectId?: string; userId?: string },
  now: number,
): Write {
  return updateAll('alerts', { ...of, held: 1, state: 'queued' }, { held: null, runAt: now });
}

/** The alerts for an occurrence, to be committed with it. */
export function queueAlerts(directory: Directory, occurrence: Occurrence, now: number): Write[] {
  const orgId = directory.organisation.id;
  const { event, subject, urgent } = occurrence;
  const alerts = recipientsOf(directory, occurrence, now).flatMap((recipient) => {
    const sendAt = heldUntil(directory, occurrence, recipient.member, now);
    return noticeRows(orgId, occurrence, recipient, now, sendAt);
  });
  return [
    // A held matter can become major, or escalate early after an edit of the chain.
    ...(urgent || ['escalated', 'reminder'].includes(event)
      ? [releaseHeld({ orgId, subjectId: subject.id }, now)]
      : []),
    ...insertAlerts(alerts),
    ...queuePosts(directory, occurrence, now),
  ];
}

export type AlertSubject = Pick<
  NewRow<'alerts'>,
  'orgId' | 'subjectKind' | 'subjectId' | 'departmentId'
>;

/** Who sees how an alert fares: whoever sees its subject. */
export function viewersOf({ subjectKind, subjectId, departmentId }: AlertSubject): Audience[] {
  const viewers: Audience[] = [...overseersOf(departmentId), `involved:${subjectId}`];
  if (subjectKind === 'hazard' && departmentId) viewers.push(`department:${departmentId}`);
  return viewers;
}

export function refreshViewers(alert: AlertSubject): Write {
  return emit('apps.refresh', { orgId: alert.orgId, topic: 'alert', audiences: viewersOf(alert) });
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

export const alertListeners = [
  on(['alerts.queue'], ({ alerts }) =>
    alerts
      .filter(({ channel }) => channel === 'push')
      .flatMap((alert) => [
        refreshViewers(alert),
        // An alert can give its recipient sight of something new, in any part of the app.
        emit('apps.refresh', {
          orgId: alert.orgId,
          topic: 'everything',
          audiences: [`user:${alert.userId}`],
        }),
      ]),
  ),
];
