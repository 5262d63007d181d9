import { GATEWAY_CHANNELS } from '@safety/domain/alerts/delivery';
import { type AlertEvent, ORDERS, REMINDERS } from '@safety/domain/alerts/routing';

import type { Database, Row } from '../platform/db/tables';
import { updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { withdrawPosts } from './groups/queue';
import { tellingOf } from './summary';

export const WITHDRAWN = { state: 'withdrawn', runAt: null, fault: null, faultCode: null } as const;

interface Alerts {
  orgId: string;
  subjectId: string;
  event: readonly AlertEvent[];
  channel?: readonly Row<'alerts'>['channel'][];
  userId?: string;
  standsInFor?: string;
}

/** For alerts that are no longer true: those still waiting never go out, and none can be resent. */
export function withdraw(alerts: Alerts): Write[] {
  if (alerts.event.length === 0) return [];
  return [
    updateAll('alerts', { ...alerts, outdated: null }, { outdated: 1 }),
    updateAll('alerts', { ...alerts, state: 'queued' }, WITHDRAWN),
    // What ends for one person is still true for a group.
    ...(alerts.userId || alerts.standsInFor ? [] : withdrawPosts(alerts.subjectId, alerts.event)),
    emit('apps.refresh', {
      orgId: alerts.orgId,
      topic: 'inbox',
      audiences: [`involved:${alerts.subjectId}`],
    }),
  ];
}

/** Stops the SMS and WeChat messages of outdated news. The inbox keeps its notice. */
export function withdrawTexts(alerts: Omit<Alerts, 'channel'>): Write[] {
  return withdraw({ ...alerts, channel: GATEWAY_CHANNELS });
}

/** Stops escalations and reminders once their subject is settled. */
export function withdrawReminders(orgId: string, subjectId: string): Write[] {
  return withdraw({ orgId, subjectId, event: REMINDERS });
}

/** Those who hold such an alert about the subject that still stands, stand-ins included. */
async function peopleTold(
  db: Database,
  subjectId: string,
  events: readonly AlertEvent[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('alerts')
    .select('userId')
    .distinct()
    .where('subjectId', '=', subjectId)
    .where('event', 'in', events)
    .where('outdated', 'is', null)
    .execute();
  return rows.map(({ userId }) => userId);
}

export function peopleToldToAct(db: Database, subjectId: string): Promise<string[]> {
  return peopleTold(db, subjectId, ORDERS);
}

export function peopleEscalatedTo(db: Database, subjectId: string): Promise<string[]> {
  return peopleTold(db, subjectId, REMINDERS);
}

/** Whether the alert that this one cancels was sent to the same person on the same channel. */
export async function cancelledAlertWasSent(
  db: Database,
  cancellation: Row<'alerts'>,
): Promise<boolean> {
  const { subjectId, userId, channel } = cancellation;
  const order = await tellingOf(db, subjectId)
    .select('id')
    .where((eb) => eb.and({ userId, channel }))
    .where('event', 'in', ORDERS)
    .where('state', 'in', ['sent', 'delivered', 'recorded'])
    .executeTakeFirst();
  return order !== undefined;
}
