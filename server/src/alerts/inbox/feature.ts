import { HEARTBEAT, inboxApi } from '@safety/domain/alerts/inbox-api';

import type { Services } from '../../organisations/directories';
import type { Feature } from '../../platform/feature';
import { respond } from '../../platform/http/routes';
import { markDelivered, markOpened, markRead } from './marks';
import { countUnread, listInbox, pendingNotices } from './queries';
import { watchSignals } from './signals';
import { createStreams } from './streams';

export function inboxFeature(services: Services): Feature {
  const { db } = services;
  const streams = createStreams(services);
  let stopWatching: (() => Promise<void>) | undefined;
  return {
    routes: [
      respond(inboxApi.list, ({ caller, query }) => listInbox(db, caller, query)),
      respond(inboxApi.counts, ({ caller }) => countUnread(db, caller)),
      respond(inboxApi.read, async ({ caller, body }) => {
        await markRead(services, caller, body);
        return {};
      }),
      respond(inboxApi.opened, async ({ caller, body }) => ({
        opened: await markOpened(services, caller, body.subjectId),
      })),
      respond(inboxApi.pending, async ({ caller, now }) => ({
        items: await pendingNotices(services, caller.userId, now),
        next: null,
      })),
      respond(inboxApi.delivered, async ({ caller, body, now }) => {
        await markDelivered(services, caller.userId, body.ids, now);
        return {};
      }),
      respond(inboxApi.stream, ({ caller, reply }) => streams.open(caller, reply)),
    ],
    workers: [{ name: 'event-streams', everyMs: HEARTBEAT, run: streams.beat }],
    async start() {
      stopWatching = watchSignals(services, streams.hear);
    },
    async stop() {
      await Promise.all([streams.stop(), stopWatching?.()]);
    },
  };
}
