import { CLOCK_TOLERANCE } from '@safety/domain/common/time';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { isPostgres } from '../db/dialect';
import type { Database, Row, TableName } from '../db/tables';

/** A table is a queue when its rows have a `runAt`, which is null once they are done. */
type QueueTable = {
  [T in TableName]: Row<T> extends { id: string; runAt: number | null } ? T : never;
}[TableName];

const QUEUES = Object.keys({
  alarms: true,
  alerts: true,
  devices: true,
  exports: true,
  groupChats: true,
  verifications: true,
  videoBurns: true,
  wechatReceipts: true,
} satisfies Record<QueueTable, true>);

interface Lease {
  now: number;
  /** A row that is not finished by then is handed out again. */
  forMs: number;
  limit: number;
  where?: RawBuilder<SqlBool>;
  orderBy?: RawBuilder<unknown>;
}

/** Takes rows that are due. One statement moves `runAt` on, so no two workers get the same. */
export async function leaseDue<T extends QueueTable>(
  db: Database,
  table: T,
  { now, forMs, limit, where = sql`1 = 1`, orderBy = sql`"runAt"` }: Lease,
): Promise<Row<T>[]> {
  const { rows } = await sql<Row<T>>`
    with due as materialized (
      select id from ${sql.table(table)} where "runAt" <= ${now} and ${where}
      order by ${orderBy} limit ${limit} ${sql.raw(isPostgres(db) ? 'for update skip locked' : '')}
    )
    update ${sql.table(table)} set "runAt" = ${now + forMs}
    where id in (select id from due) returning *`.execute(db);
  return rows;
}

/**
 * Makes all queued work due now. Used after the clock is set back, when the stored times are wrong.
 */
export async function releaseQueues(db: Database, now: number): Promise<void> {
  for (const table of QUEUES) {
    await sql`
      update ${sql.table(table)} set "runAt" = ${now}
      where "runAt" > ${now + CLOCK_TOLERANCE}`.execute(db);
  }
}
