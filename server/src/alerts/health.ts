import type { ChannelHealth } from '@safety/domain/alerts/channels-api';
import {
  addressOf,
  type GatewayChannel,
  PERSONAL_FAULTS,
  RETRY_SPAN,
} from '@safety/domain/alerts/delivery';
import { CLOCK_TOLERANCE, DAY, MINUTE } from '@safety/domain/common/time';
import { alertableMember } from '@safety/domain/organisations/directory';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Row, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';

/** An organisation's SMS and WeChat messages. The literal lets both engines use their index. */
export function outgoing(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'alerts', object> {
  return db.selectFrom('alerts').where('orgId', '=', orgId).where('channel', '<>', sql.lit('push'));
}

export function faultView({
  fault,
  faultCode,
}: Partial<Pick<Row<'alerts'>, 'fault' | 'faultCode'>>): ChannelHealth['fault'] {
  return fault ? { kind: fault, code: faultCode ?? null } : null;
}

/** A channel is failing when most of this many latest messages did not arrive. */
const MESSAGES_JUDGED = 5;
/** With no receipt by then, the gateway may be one that reports only failures. */
const RECEIPT_WAIT = 10 * MINUTE;
/** How long a final failure marks the gateway as failing, unless it was a set-up fault. */
const FAILURE_MEMORY = 15 * MINUTE;

type Messages = ReturnType<typeof outgoing>;
type Verdict = Pick<ChannelHealth, 'status' | 'fault'>;

/** By the gateway's latest answer, whichever message that was about. */
async function gatewayVerdict(messages: Messages, now: number): Promise<Verdict> {
  const last = await messages
    .select(['state', 'fault', 'faultCode', 'triedAt'])
    .where('triedAt', '>', now - DAY)
    // Ignores tries dated in the future by a clock that has since been set back.
    .where('triedAt', '<=', now + CLOCK_TOLERANCE)
    .where((eb) => eb('fault', 'is', null).or('fault', 'not in', PERSONAL_FAULTS))
    .orderBy('triedAt', 'desc')
    .orderBy(sql`fault is null`)
    .limit(1)
    .executeTakeFirst();
  if (last?.state === 'sent' || last?.state === 'delivered') {
    return { status: 'working', fault: null };
  }
  const isOver =
    last?.state === 'failed' &&
    last.fault !== 'setup' &&
    now - (last.triedAt ?? 0) >= FAILURE_MEMORY;
  const fault = last && !isOver ? faultView(last) : null;
  return { status: fault ? 'failing' : 'idle', fault };
}

/** Judges by delivery receipts, since a gateway can accept every message and deliver none. */
async function receiptVerdict(messages: Messages, now: number): Promise<Verdict | null> {
  const latest = await messages
    .select(['fault', 'faultCode'])
    .where('triedAt', '>', now - DAY)
    .where('triedAt', '<=', now + CLOCK_TOLERANCE)
    .where((eb) =>
      eb.or([
        eb('state', '=', 'delivered'),
        eb('state', '=', 'failed').and('sentAt', 'is not', null),
        eb('state', '=', 'sent').and('sentAt', '<=', now - RECEIPT_WAIT),
      ]),
    )
    .orderBy('triedAt', 'desc')
    .limit(MESSAGES_JUDGED)
    .execute();
  const lost = latest.flatMap((message) => faultView(message) ?? []);
  return lost.length > MESSAGES_JUDGED / 2 ? { status: 'failing', fault: lost[0] ?? null } : null;
}

export async function healthOf(
  db: Database,
  { orgId, directory, now }: Caller,
  channel: GatewayChannel,
  connected: boolean,
): Promise<ChannelHealth> {
  const since = (span: number): Messages =>
    outgoing(db, orgId)
      .where('channel', '=', channel)
      .where('createdAt', '>', now - span);
  const [counts, gateway, receipts] = await Promise.all([
    since(DAY)
      .select((eb) => ['state', eb.fn.countAll<number>().as('count')])
      .groupBy('state')
      .execute(),
    gatewayVerdict(since(RETRY_SPAN + DAY), now),
    receiptVerdict(since(RETRY_SPAN + DAY), now),
  ]);
  const verdict = gateway.status === 'failing' ? gateway : (receipts ?? gateway);
  const people = [...directory.members.values()].filter(({ userId }) =>
    alertableMember(directory, userId, now),
  );
  return {
    channel,
    ...(connected ? verdict : { status: 'off', fault: null }),
    counts: Object.fromEntries(counts.map(({ state, count }) => [state, count])),
    reachable: people.filter((member) => addressOf(member, channel)).length,
    people: people.length,
  };
}
