import { randomUUID } from 'node:crypto';

import { noAddress, notConnected, notResendable } from '@safety/domain/alerts/channel-refusals';
import { channelApi as api, type OutgoingMessage } from '@safety/domain/alerts/channels-api';
import {
  addressOf,
  canResend,
  GATEWAY_CHANNELS,
  type GatewayChannel,
} from '@safety/domain/alerts/delivery';
import type { Occurrence } from '@safety/domain/alerts/routing';
import { found } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';
import {
  alertableMember,
  type Directory,
  type Member,
  memberName,
} from '@safety/domain/organisations/directory';

import type { Services } from '../organisations/directories';
import type { NewRow } from '../platform/db/tables';
import { update } from '../platform/db/writes';
import { olderThan, pageFrom } from '../platform/http/paging';
import { decide, respond, type Route } from '../platform/http/routes';
import type { Connections } from './connections';
import { TEST_SUMMARY } from './gateway';
import { faultView, healthOf, outgoing } from './health';
import { insertAlerts, noticeRows } from './queue';
import { alertEvent } from './record';
import { atMostHourly } from './throttle';

const TESTS_AN_HOUR = 20;
const RESENDS_AN_HOUR = 200;

const UNSENT = {
  state: 'queued',
  retries: 0,
  fault: null,
  faultCode: null,
  gatewayId: null,
  triedAt: null,
  sentAt: null,
} as const;

function testOf({ organisation }: Directory, channel: GatewayChannel): Occurrence {
  return {
    event: 'test',
    subject: { kind: 'channel', id: channel, path: '/admin/channels' },
    departmentId: null,
    urgent: true,
    level: null,
    number: null,
    place: organisation.name,
    title: TEST_SUMMARY,
  };
}

export function adminRoutes({ db }: Services, connections: Connections): Route[] {
  async function isConnected(channel: GatewayChannel): Promise<boolean> {
    return (await connections[channel].gateway()) !== null;
  }

  function view(directory: Directory, alert: NewRow<'alerts'>, connected = true): OutgoingMessage {
    const { id, title, body, state, event, retries, resentAt = null, outdated = null } = alert;
    const channel = alert.channel as GatewayChannel;
    return {
      id,
      channel,
      recipientName: memberName(directory, alert.userId),
      title,
      body,
      state,
      fault: faultView(alert),
      retries,
      createdAt: toIso(alert.createdAt),
      sentAt: toIso(alert.sentAt ?? null),
      deliveredAt: toIso(alert.deliveredAt ?? null),
      resentAt: toIso(resentAt),
      outdated: outdated !== null,
      canResend: connected && canResend({ state, event, resentAt, outdated }),
    };
  }

  async function checkReachable(member: Member, channel: GatewayChannel): Promise<void> {
    if (!(await isConnected(channel))) throw notConnected(channel);
    if (!addressOf(member, channel)) throw noAddress(channel, member.name);
  }

  return [
    respond(api.health, async ({ caller }) => ({
      items: await Promise.all(
        GATEWAY_CHANNELS.map(async (channel) =>
          healthOf(db, caller, channel, await isConnected(channel)),
        ),
      ),
      next: null,
    })),

    respond(api.messages, async ({ caller, query: { cursor, limit, failing } }) => {
      let messages = outgoing(db, caller.orgId).where(olderThan('createdAt', cursor));
      if (failing) messages = messages.where('fault', 'is not', null).where('resentAt', 'is', null);
      const rows = await messages
        .selectAll()
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1)
        .execute();
      const connected = { sms: await isConnected('sms'), wechat: await isConnected('wechat') };
      return pageFrom(
        rows,
        limit,
        ({ createdAt, id }) => `${createdAt}.${id}`,
        (row) => view(caller.directory, row, connected[row.channel as GatewayChannel]),
      );
    }),

    decide(api.resend, async ({ caller, params: { id }, now }) => {
      const { orgId, directory } = caller;
      const original = found(
        await outgoing(db, orgId).selectAll().where('id', '=', id).executeTakeFirst(),
      );
      const member = alertableMember(directory, original.userId, now);
      if (!member || !canResend(original)) throw notResendable();
      await checkReachable(member, original.channel as GatewayChannel);
      // A gateway drops an id that it has seen, so the copy needs its own.
      const copy = { ...original, ...UNSENT, id: randomUUID(), createdAt: now, runAt: now };
      return atMostHourly(RESENDS_AN_HOUR, `resend:${orgId}`, now, {
        writes: [
          update(
            'alerts',
            { id, state: original.state, resentAt: null, outdated: null },
            { resentAt: now },
          ),
          ...insertAlerts([copy]),
          alertEvent(caller, directory, copy, 'resend', { originalId: id }),
        ],
        answer: view(directory, copy),
      });
    }),

    decide(api.sendTest, async ({ caller, body: { channel }, now }) => {
      const { orgId, directory } = caller;
      const member = found(directory.members.get(caller.userId));
      await checkReachable(member, channel);
      const recipient = { member, channels: new Set([channel]), standsInFor: null };
      const test = found(noticeRows(orgId, testOf(directory, channel), recipient, now)[0]);
      return atMostHourly(TESTS_AN_HOUR, `test-message:${orgId}`, now, {
        writes: [...insertAlerts([test]), alertEvent(caller, directory, test, 'test')],
        answer: view(directory, test),
      });
    }),
  ];
}
