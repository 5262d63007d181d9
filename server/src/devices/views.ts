import { toIso } from '@safety/domain/common/time';
import type { DeviceChanges } from '@safety/domain/devices/api';
import { hasSensor, inMaintenance, lastSeenOf, statusAt } from '@safety/domain/devices/presence';
import { isStale } from '@safety/domain/devices/readings';
import type { Device } from '@safety/domain/devices/views';
import { departmentName } from '@safety/domain/organisations/directory';

import type { Services } from '../organisations/directories';
import { contentVersion } from '../platform/content-version';
import { fromJson } from '../platform/db/json';
import type { Caller } from '../platform/http/caller';
import { latestAlarms } from './alarms/queries';
import { alarmView } from './alarms/views';
import { placeOf } from './places';
import type { AlarmRow, DeviceRow } from './tables';
import { cameraLinks } from './video/camera';

/** Of its settings alone: the row's own counter also moves with what the device reports. */
export function settingsVersion(row: DeviceRow): number {
  const { name, kind, areaId, area, thresholds, staleAfterMinutes, sealedCameraUrl } = row;
  const settings = {
    name,
    kind,
    areaId,
    area,
    thresholds,
    staleAfterMinutes,
    cameraUrl: sealedCameraUrl,
  };
  return contentVersion(
    settings satisfies Record<Exclude<keyof DeviceChanges, 'version'>, unknown>,
  );
}

function deviceView(
  services: Services,
  caller: Caller,
  row: DeviceRow,
  latestAlarm: AlarmRow | undefined,
): Device {
  const { directory, now } = caller;
  const { areaId, area, departmentId } = placeOf(directory, row);
  const part = (seenAt: number | null): Pick<Device, 'status' | 'lastSeen'> => ({
    status: statusAt(seenAt, now),
    lastSeen: toIso(seenAt),
  });
  const gauges = fromJson(row.gauges);
  const until = inMaintenance(row, now) ? toIso(row.maintenanceUntil) : null;
  return {
    id: row.id,
    name: row.name,
    kind: row.kind,
    areaId,
    area,
    departmentName: departmentName(directory, departmentId),
    ...part(lastSeenOf(row)),
    sensor: hasSensor(row) ? part(row.sensorSeenAt) : null,
    camera: row.sealedCameraUrl
      ? { ...part(row.cameraSeenAt), passwordRefused: row.passwordRefusedAt !== null }
      : null,
    ...cameraLinks(services, caller, row),
    readings: gauges.map(({ type, value, unit, at }) => ({
      type,
      value,
      unit,
      at: toIso(at),
      stale: isStale(at, row.staleAfterMinutes, now),
    })),
    staleAfterMinutes: row.staleAfterMinutes,
    thresholds: fromJson(row.thresholds),
    latestAlarm: latestAlarm ? alarmView(latestAlarm) : null,
    maintenance: until ? { until, reason: row.maintenanceReason } : null,
    retiredAt: toIso(row.retiredAt),
    version: settingsVersion(row),
  };
}

/** Loads the alarms that these devices' views need. */
export async function deviceViewer(
  services: Services,
  caller: Caller,
  rows: readonly DeviceRow[],
): Promise<(row: DeviceRow) => Device> {
  const ids = rows.map(({ id }) => id);
  const alarms = await latestAlarms(services.db, ids);
  return (row) => deviceView(services, caller, row, alarms.get(row.id));
}
