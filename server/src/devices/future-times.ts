import { CLOCK_TOLERANCE, isInFuture } from '@safety/domain/common/time';
import { OFFLINE_AFTER } from '@safety/domain/devices/model';
import { sql } from 'kysely';

import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { updateEach } from '../platform/db/writes';
import type { Platform } from '../platform/services';

/** A reading from the future counts as taken now, so it grows old like any other. */
async function resetReadings(db: Database, now: number): Promise<void> {
  await db
    .updateTable('readings')
    .set({ at: now })
    .where('deviceId', 'in', db.selectFrom('devices').select('id'))
    .where('at', '>', now + CLOCK_TOLERANCE)
    .execute();
  const devices = db
    .selectFrom('devices')
    .select(['id', 'gauges'])
    .where('gauges', '!=', toJson([]));
  for (const { id, gauges } of await devices.execute()) {
    const stored = fromJson(gauges);
    if (!stored.some(({ at }) => isInFuture(at, now))) continue;
    const reset = stored.map((gauge) =>
      isInFuture(gauge.at, now) ? { ...gauge, at: now, pastSince: {} } : gauge,
    );
    await db
      .updateTable('devices')
      .set({ gauges: toJson(reset) })
      .where((eb) => eb.and({ id, gauges }))
      .execute();
  }
}

export async function resetDeviceTimes({ db, commit }: Platform, now: number): Promise<void> {
  const future = now + CLOCK_TOLERANCE;
  const devices = db.updateTable('devices');
  // A last-seen time in the future is discarded. The device then gets the same grace as after a
  // server start.
  const watchedFrom = now + OFFLINE_AFTER;
  for (const seenAt of ['sensorSeenAt', 'cameraSeenAt'] as const) {
    const unseen = { [seenAt]: now - OFFLINE_AFTER, watchedFrom };
    await devices.set(unseen).where(seenAt, '>', future).execute();
  }
  await devices.set({ watchedFrom }).where('watchedFrom', '>', watchedFrom).execute();
  await devices.set({ thinnedTo: now }).where('thinnedTo', '>', now).execute();
  // Maintenance keeps the length that was asked for.
  await devices
    .set({
      maintenanceFrom: now,
      maintenanceUntil: sql`"maintenanceUntil" - "maintenanceFrom" + ${now}`,
    })
    .where('maintenanceFrom', '>', future)
    .execute();
  for (const time of ['lastAt', 'heardAt', 'alertedAt'] as const) {
    const ahead = await db.selectFrom('alarms').select('id').where(time, '>', future).execute();
    await commit(updateEach('alarms', ahead, { [time]: now }));
  }
  await resetReadings(db, now);
}
