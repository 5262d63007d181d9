import { randomUUID } from 'node:crypto';

import type { ActionOn } from '@safety/domain/audit/catalogue';
import { formatInZone, MINUTE } from '@safety/domain/common/time';
import type { DeviceChanges } from '@safety/domain/devices/api';
import { DEFAULT_STALE_AFTER_MINUTES, type DeviceKind } from '@safety/domain/devices/model';
import { inMaintenance } from '@safety/domain/devices/presence';
import { cameraAddressNeeded, deviceRetired } from '@safety/domain/devices/refusals';

import { changesBetween } from '../audit/changes';
import type { Services } from '../organisations/directories';
import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Outcome, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { foldForSearch } from '../platform/search-text';
import { clearAlarm, followDevice } from './alarms/lifecycle';
import { alarmOnCurrentReadings } from './alarms/new-thresholds';
import { activeAlarms } from './alarms/queries';
import { placeFrom, placeOf } from './places';
import type { DeviceRow } from './tables';
import { sealCameraUrl } from './video/camera';

type Detail = Record<string, unknown>;

const NO_CAMERA = {
  sealedCameraUrl: null,
  cameraSeenAt: null,
  passwordRefusedAt: null,
  runAt: null,
};
const NO_SENSOR = { sensorSeenAt: null, gauges: toJson([]), thresholds: toJson([]) };

function deviceEvent(
  caller: Caller,
  device: DeviceRow,
  action: ActionOn<'device'>,
  detail: Detail,
): Write {
  const { departmentId, areaId } = placeOf(caller.directory, device);
  const about = { entityId: device.id, subject: device.name, departmentId, areaId };
  return emit(`device.${action}`, { author: caller, ...about, detail });
}

function factsOf(caller: Caller, device: DeviceRow): Detail {
  const { name, kind, thresholds, staleAfterMinutes } = device;
  const { area } = placeOf(caller.directory, device);
  return {
    name,
    area,
    deviceKind: kind,
    thresholds: fromJson(thresholds),
    ...(kind !== 'camera' && { staleAfterMinutes }),
  };
}

function kindAfter(was: DeviceKind, { kind, cameraUrl }: DeviceChanges): DeviceKind {
  if (cameraUrl && (kind ?? was) === 'sensor') return 'both';
  return kind ?? (cameraUrl === null ? 'sensor' : was);
}

/** The columns that an admin's input changes. */
async function settingsFrom(
  services: Services,
  caller: Caller,
  device: DeviceRow,
  input: DeviceChanges,
): Promise<Partial<DeviceRow>> {
  const { name = device.name, areaId, area, cameraUrl, thresholds, staleAfterMinutes } = input;
  const { directory, now } = caller;
  const isMoved = areaId ? areaId !== device.areaId : Boolean(area);
  const place = isMoved ? placeFrom(directory, areaId, area ?? '') : placeOf(directory, device);
  const kind = kindAfter(device.kind, input);
  if (kind !== 'sensor' && !cameraUrl && !device.sealedCameraUrl) throw cameraAddressNeeded();
  const sealedCameraUrl = cameraUrl && (await sealCameraUrl(services, caller, cameraUrl));
  return {
    name,
    kind,
    areaId: place.areaId,
    area: place.area,
    searchText: foldForSearch(`${name}\n${place.area}`),
    ...(thresholds && { thresholds: toJson(thresholds) }),
    ...(staleAfterMinutes && { staleAfterMinutes }),
    ...(sealedCameraUrl && { sealedCameraUrl, passwordRefusedAt: null, runAt: now }),
    ...(kind === 'sensor' && NO_CAMERA),
    ...(kind === 'camera' && device.kind !== kind && NO_SENSOR),
  };
}

export async function registerDevice(
  services: Services,
  caller: Caller,
  input: DeviceChanges,
  keyHash: string,
): Promise<Outcome<DeviceRow>> {
  const blank: DeviceRow = {
    id: randomUUID(),
    orgId: caller.orgId,
    name: '',
    kind: input.cameraUrl ? 'camera' : 'sensor',
    areaId: null,
    area: '',
    keyHash,
    ...NO_CAMERA,
    ...NO_SENSOR,
    watchedFrom: caller.now,
    staleAfterMinutes: DEFAULT_STALE_AFTER_MINUTES,
    maintenanceFrom: null,
    maintenanceUntil: null,
    maintenanceReason: '',
    thinnedTo: null,
    createdAt: caller.now,
    retiredAt: null,
    version: 1,
    searchText: '',
  };
  const device = { ...blank, ...(await settingsFrom(services, caller, blank, input)) };
  const event = deviceEvent(caller, device, 'register', factsOf(caller, device));
  return { writes: [insert('devices', device), event], answer: device };
}

export function changeDevice(
  caller: Caller,
  device: DeviceRow,
  action: ActionOn<'device'>,
  set: Partial<DeviceRow>,
  detail: Detail = {},
): Outcome<DeviceRow> {
  if (device.retiredAt !== null) throw deviceRetired();
  const { id, version } = device;
  const answer = { ...device, ...set };
  return {
    writes: [
      update('devices', { id, version }, { ...set, version: version + 1 }),
      deviceEvent(caller, answer, action, detail),
    ],
    answer,
  };
}

export async function editDevice(
  services: Services,
  caller: Caller,
  device: DeviceRow,
  input: DeviceChanges,
): Promise<Outcome<DeviceRow>> {
  const set = await settingsFrom(services, caller, device, input);
  const edited = { ...device, ...set };
  const changes = changesBetween(factsOf(caller, device), factsOf(caller, edited));
  if (!changes && !input.cameraUrl && edited.areaId === device.areaId) {
    return { writes: [], answer: device };
  }
  const cameraChanged = input.cameraUrl ? true : undefined;
  const outcome = changeDevice(caller, device, 'edit', set, { ...changes, cameraChanged });
  // Nothing else could ever clear the alarm of a threshold that is gone.
  const watched = fromJson(edited.thresholds).map(({ type }) => type);
  const active = await activeAlarms(services.db, [device.id]);
  for (const alarm of active) {
    const writes =
      alarm.source === 'threshold' && !watched.includes(alarm.type)
        ? clearAlarm(caller, alarm, 'unwatched')
        : followDevice(caller, caller.directory, edited, alarm).writes;
    outcome.writes.push(...writes);
  }
  if (edited.thresholds !== device.thresholds) {
    outcome.writes.push(...alarmOnCurrentReadings(caller, edited, active));
  }
  return outcome;
}

export async function retireDevice(
  db: Database,
  caller: Caller,
  device: DeviceRow,
): Promise<Outcome<DeviceRow>> {
  const set = { retiredAt: caller.now, keyHash: null, maintenanceUntil: null, ...NO_CAMERA };
  const { writes, answer } = changeDevice(caller, device, 'retire', set);
  const alarms = await activeAlarms(db, [device.id]);
  const clearing = alarms.flatMap((alarm) => clearAlarm(caller, alarm, 'retired'));
  return { writes: [...writes, ...clearing], answer };
}

export function startMaintenance(
  caller: Caller,
  device: DeviceRow,
  { minutes, reason }: { minutes: number; reason: string },
): Outcome<DeviceRow> {
  const until = caller.now + minutes * MINUTE;
  const set = { maintenanceFrom: caller.now, maintenanceUntil: until, maintenanceReason: reason };
  const silencedUntil = formatInZone(until, caller.directory.organisation.timeZone);
  return changeDevice(caller, device, 'start_maintenance', set, { reason, silencedUntil });
}

export function endMaintenance(caller: Caller, device: DeviceRow): Outcome<DeviceRow> {
  if (!inMaintenance(device, caller.now)) return { writes: [], answer: device };
  return changeDevice(caller, device, 'end_maintenance', { maintenanceUntil: caller.now });
}
