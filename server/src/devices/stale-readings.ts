import { MINUTE, SECOND } from '@safety/domain/common/time';
import { OFFLINE_AFTER, staleAlarmType, staleTypeOf } from '@safety/domain/devices/model';
import { inMaintenance, statusAt } from '@safety/domain/devices/presence';
import { hasThreshold, isStale } from '@safety/domain/devices/readings';
import type { Gauge } from '@safety/domain/devices/thresholds';

import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { lock, type Write } from '../platform/db/writes';
import { eachRow, inBatches, oncePerKey } from '../platform/jobs/each-row';
import type { Worker } from '../platform/jobs/workers';
import { clearAlarm, raiseAlarm } from './alarms/lifecycle';
import { activeAlarms } from './alarms/queries';
import type { AlarmRow, DeviceRow } from './tables';

const FAULT = { source: 'silence', severity: 'warning', value: null, unit: null } as const;

function watchedGauges(device: DeviceRow): Gauge[] {
  const thresholds = fromJson(device.thresholds);
  const gauges = fromJson(device.gauges);
  return gauges.filter((gauge) => hasThreshold(thresholds, gauge));
}

/**
 * Measured from the sensor's last message, so that a device that is wholly offline gets only an
 * offline alarm.
 */
function stoppedTypes(device: DeviceRow, now: number): string[] {
  const { sensorSeenAt, staleAfterMinutes, watchedFrom } = device;
  if (sensorSeenAt === null || statusAt(sensorSeenAt, now) === 'offline') return [];
  if (now < watchedFrom || inMaintenance(device, now)) return [];
  return watchedGauges(device)
    .filter(({ at }) => sensorSeenAt - at >= staleAfterMinutes * MINUTE)
    .map(({ type }) => type);
}

function clearIfOver(device: DeviceRow, alarm: AlarmRow, now: number): Write[] {
  const type = staleTypeOf(alarm.type);
  if (type === null) return [];
  const gauge = watchedGauges(device).find((each) => each.type === type);
  if (gauge && isStale(gauge.at, device.staleAfterMinutes, now)) return [];
  const author = system(device.orgId, now);
  if (!gauge) return clearAlarm(author, alarm, 'unwatched');
  return clearAlarm(author, alarm, gauge.at < alarm.lastAt ? 'gap_allowed' : 'resumed');
}

/** Devices with a threshold, and those whose alarm may have outlived its threshold. */
async function devicesToCheck(db: Database): Promise<string[]> {
  const silent = db
    .selectFrom('alarms')
    .select('deviceId as id')
    .where((eb) => eb.and({ clearedAt: null, source: 'silence' }));
  const rows = await db
    .selectFrom('devices')
    .select('id')
    .where('retiredAt', 'is', null)
    .where('thresholds', '!=', toJson([]))
    .union(silent)
    .execute();
  return rows.map(({ id }) => id);
}

/** Alarms when a type that has a threshold stops arriving from a device that is still online. */
export function staleReadingWatch(services: Services, startedAt: () => number): Worker {
  const { db, commit } = services;

  async function check(ids: string[], now: number): Promise<void> {
    const alarms = await activeAlarms(db, ids);
    const devices = await db.selectFrom('devices').selectAll().where('id', 'in', ids).execute();
    const directoryOf = oncePerKey(services.directoryOf);
    // Nothing could be heard while the server was down.
    const mayRaise = now >= startedAt() + OFFLINE_AFTER;

    await eachRow(devices, async (device) => {
      const { id, orgId, version } = device;
      const own = alarms.filter(({ deviceId }) => deviceId === id);
      const writes = own.flatMap((alarm) => clearIfOver(device, alarm, now));
      for (const type of mayRaise ? stoppedTypes(device, now).map(staleAlarmType) : []) {
        if (own.some((alarm) => alarm.type === type)) continue;
        writes.push(...raiseAlarm(await directoryOf(orgId), device, { ...FAULT, type }, now));
      }
      // Fails as a lost race if the device was edited, retired or put in maintenance meanwhile.
      if (writes.length > 0) await commit([lock('devices', { id, version }), ...writes]);
    });
  }

  return {
    name: 'stale-readings',
    everyMs: 30 * SECOND,
    async run(now) {
      await eachRow(inBatches(await devicesToCheck(db)), (ids) => check(ids, now), 1);
    },
  };
}
