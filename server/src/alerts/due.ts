import type { GatewayChannel } from '@safety/domain/alerts/delivery';
import { MINUTE } from '@safety/domain/common/time';
import { sql } from 'kysely';

import type { Database, Row } from '../platform/db/tables';
import { leaseDue } from '../platform/jobs/lease';
import type { Backlog } from './turns';

/** Outlasts the slowest send, which is WeChat's with two fetches of its token. */
export const LEASE = MINUTE;

export function backlogsOf(db: Database, channel: GatewayChannel, now: number): Promise<Backlog[]> {
  return db
    .selectFrom('alerts')
    .select(({ fn }) => [
      'orgId',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('urgent', '=', 1).as('urgent'),
    ])
    .where('channel', '=', channel)
    .where('runAt', '<=', now)
    .groupBy('orgId')
    .execute();
}

/** Takes each organisation's share of what is due, urgent messages first. */
export async function leaseShares(
  db: Database,
  channel: GatewayChannel,
  shares: ReadonlyMap<string, number>,
  now: number,
): Promise<Row<'alerts'>[]> {
  const leases = [...shares].map(([orgId, limit]) =>
    leaseDue(db, 'alerts', {
      now,
      forMs: LEASE,
      limit,
      where: sql`channel = ${channel} and "orgId" = ${orgId}`,
      orderBy: sql`urgent desc, "runAt"`,
    }),
  );
  return (await Promise.all(leases)).flat();
}
