import type { ChannelHealth } from '@safety/domain/alerts/channels-api';
import {
  addressOf,
  type GatewayChannel,
  PERSONAL_FAULTS,
  RETRY_SPAN,
} from '@safety/domain/alerts/delivery';
import { DAY } from '@safety/domain/common/time';
import { statusOf } from '@safety/domain/organisations/directory';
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

/** Failing while anything is being retried, or if the gateway's last word was a refusal. */
export async function healthOf(
  db: Database,
  { orgId, directory, now }: Caller,
  channel: GatewayChannel,
  connected: boolean,
): Promise<ChannelHealth> {
  const since = (span: number): ReturnType<typeof outgoing> =>
    outgoing(db, orgId)
      .where('channel', '=', channel)
      .where('createdAt', '>', now - span);
  const newest = (
    query: ReturnType<typeof outgoing>,
  ): Promise<Pick<Row<'alerts'>, 'fault' | 'faultCode'> | undefined> =>
    query.select(['fault', 'faultCode']).orderBy('createdAt', 'desc').limit(1).executeTakeFirst();
  const [counts, retrying, settled] = await Promise.all([
    since(DAY)
      .select((eb) => ['state', eb.fn.countAll<number>().as('count')])
      .groupBy('state')
      .execute(),
    newest(
      since(RETRY_SPAN + DAY)
        .where('fault', 'is not', null)
        .where('state', '=', 'queued'),
    ),
    newest(
      since(DAY)
        .where('state', 'in', ['sent', 'delivered', 'failed'])
        .where((eb) => eb('fault', 'is', null).or('fault', 'not in', PERSONAL_FAULTS)),
    ),
  ]);
  const fault = connected ? faultView(retrying ?? settled ?? {}) : null;
  const whenConnected = fault ? 'failing' : settled ? 'working' : 'idle';
  const people = [...directory.members.values()].filter(
    (member) => statusOf(member, now) !== 'deactivated',
  );
  return {
    channel,
    status: connected ? whenConnected : 'off',
    fault,
    counts: Object.fromEntries(counts.map(({ state, count }) => [state, count])),
    reachable: people.filter((member) => addressOf(member, channel)).length,
    people: people.length,
  };
}
