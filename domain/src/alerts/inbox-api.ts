import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { flag, id, instant, nothing, pageOf, pageQuery } from '../common/fields';
import { SECOND } from '../common/time';
import { FAULTS } from './delivery';
import { ALERT_STATES, CHANNELS } from './notifier';

export const HEARTBEAT = 20 * SECOND;
export const MOST_PENDING = 50;

const notice = z.object({
  id,
  orgId: id,
  userId: id,
  event: z.string(),
  subjectKind: z.enum(['hazard', 'task', 'alarm', 'channel', 'server', 'person', 'equipment']),
  /** The app's screen for its subject. */
  path: z.string(),
  urgent: z.boolean(),
  title: z.string(),
  body: z.string(),
  /** The person on leave for whom the caller is told. */
  standsInForName: z.string().nullable(),
  createdAt: instant,
  read: z.boolean(),
});
export type Notice = z.output<typeof notice>;

const sentAlert = z.object({
  id,
  userId: id,
  name: z.string(),
  standsInForName: z.string().nullable(),
  event: z.string(),
  createdAt: instant,
  openedAt: instant.nullable(),
  /** `at` is when it was delivered, or else when it was sent. */
  channels: z.array(
    z.object({
      channel: z.enum(CHANNELS),
      state: z.enum(ALERT_STATES),
      /** Why it failed or, while it is queued, why it is being retried. */
      fault: z.enum(FAULTS).nullable(),
      at: instant.nullable(),
      /** While it waits for the end of its recipient's quiet hours. */
      heldUntil: instant.optional(),
    }),
  ),
});
export type SentAlert = z.output<typeof sentAlert>;

const hazardAlerts = z.object({
  escalationLevel: z.number(),
  /** Who hears next, and when, if nobody acts. */
  next: z
    .object({ at: instant, level: z.number(), isReminder: z.boolean(), names: z.array(z.string()) })
    .nullable(),
  /** One for each person and occasion, newest first. */
  told: z.array(sentAlert),
});
export type HazardAlerts = z.output<typeof hazardAlerts>;

const KEPT_ON_THE_ALERT = 'The alert itself keeps the time';

export const inboxApi = {
  list: endpoint({
    method: 'GET',
    path: '/inbox',
    summary: "The caller's alerts in this organisation, newest first",
    access: 'member',
    query: pageQuery.extend({ unread: flag.optional() }),
    response: pageOf(notice),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/inbox/counts',
    summary: "How many of the caller's alerts in this organisation are unread",
    access: 'member',
    response: z.object({ unread: z.number() }),
  }),
  read: endpoint({
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark one alert as read, or all up to and including it. This is not opening it',
    access: 'member',
    body: z.object({ id, andEarlier: z.boolean().default(false) }),
    response: nothing,
    unaudited: KEPT_ON_THE_ALERT,
  }),
  opened: endpoint({
    method: 'POST',
    path: '/inbox/opened',
    summary: 'The caller has the hazard, round or alarm on screen. Safe to repeat',
    access: 'member',
    body: z.object({ subjectId: id }),
    response: z.object({ opened: z.number() }),
    unaudited: KEPT_ON_THE_ALERT,
  }),
  pending: endpoint({
    method: 'GET',
    path: '/inbox/pending',
    summary: `The newest ${MOST_PENDING} unread alerts of the past week, from all of the caller's organisations`,
    access: 'account',
    response: pageOf(notice),
  }),
  delivered: endpoint({
    method: 'POST',
    path: '/inbox/delivered',
    summary: 'An app has received these alerts. Safe to repeat',
    access: 'account',
    body: z.object({ ids: z.array(id).min(1).max(MOST_PENDING) }),
    response: nothing,
    unaudited: KEPT_ON_THE_ALERT,
  }),
  stream: endpoint({
    method: 'GET',
    path: '/inbox/stream',
    summary:
      'Server-sent events: `notices` holds pending alerts not yet sent on this stream, `changed` the id of an organisation in which something that the caller can see has changed, and `topics`, just before it, what kinds of thing',
    access: 'account',
    produces: 'text/event-stream',
  }),
  ofHazard: endpoint({
    method: 'GET',
    path: '/hazards/:id/alerts',
    summary: 'Who was alerted about a hazard, whether it reached them, and who is next',
    access: 'member',
    response: hazardAlerts,
  }),
};
