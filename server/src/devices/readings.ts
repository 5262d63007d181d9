import { HOUR, MINUTE, SECOND, toIso } from '@safety/domain/common/time';
import { RAW_READINGS_KEPT, THINNED_READINGS_KEPT } from '@safety/domain/devices/model';
import type { Series } from '@safety/domain/devices/views';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../platform/db/tables';
import { eachRow } from '../platform/jobs/each-row';
import type { Worker } from '../platform/jobs/workers';

const POINTS = 120;
const DEVICES_A_RUN = 500;

function startOfStep(step: number): RawBuilder<number> {
  return sql`at - at % ${sql.lit(step)}`;
}

/** Each point keeps its extremes, so no averaging hides a spike. */
export async function seriesOf(
  db: Database,
  deviceId: string,
  { type, hours }: { type: string; hours: number },
  now: number,
): Promise<Series> {
  const from = now - hours * HOUR;
  const step = (hours * HOUR) / POINTS;
  const wanted = sql`"deviceId" = ${deviceId} and at >= ${from} and type = ${type}`;
  const { rows } = await sql<{ at: number; value: number; low: number; high: number }>`
    select max(at) as at, avg(value) as value, min(low) as low, max(high) as high from (
      select at, value, value as low, value as high from readings where ${wanted}
      union all select at, value, low, high from "hourlyReadings" where ${wanted}
    ) as kept group by ${startOfStep(step)} order by 1`.execute(db);
  return {
    from: toIso(from),
    to: toIso(now),
    stepSeconds: step / SECOND,
    points: rows.map((point) => ({ ...point, at: toIso(point.at) })),
  };
}

async function thin(db: Database, id: string, before: number): Promise<void> {
  const claim = await db
    .updateTable('devices')
    .set({ thinnedTo: before })
    .where('id', '=', id)
    .where('thinnedTo', '<', before)
    .executeTakeFirst();
  if (claim.numUpdatedRows === 0n) return;
  const old = sql`readings where "deviceId" = ${id} and at < ${before}`;
  // A fast clock may have thinned part of an hour already.
  await sql`
    insert into "hourlyReadings" as kept ("deviceId", at, type, value, low, high)
    select "deviceId", ${startOfStep(HOUR)}, type, avg(value), min(value), max(value)
    from ${old} group by 1, 2, 3
    on conflict ("deviceId", at, type) do update set
      low = case when excluded.low < kept.low then excluded.low else kept.low end,
      high = case when excluded.high > kept.high then excluded.high else kept.high end`.execute(db);
  await sql`delete from ${old}`.execute(db);
  await db
    .deleteFrom('hourlyReadings')
    .where('deviceId', '=', id)
    .where('at', '<', before + RAW_READINGS_KEPT - THINNED_READINGS_KEPT)
    .execute();
}

/** Replaces old readings with each hour's mean and extremes, a device at a time. */
export function readingsThinner(db: Database): Worker {
  return {
    name: 'reading-thinning',
    everyMs: MINUTE,
    async run(now) {
      const before = now - RAW_READINGS_KEPT - (now % HOUR);
      const due = await db
        .selectFrom('devices')
        .select('id')
        .where('thinnedTo', '<', before)
        .orderBy('thinnedTo')
        .limit(DEVICES_A_RUN)
        .execute();
      await eachRow(
        due,
        ({ id }) => db.transaction().execute((transaction) => thin(transaction, id, before)),
        1,
      );
    },
  };
}
