import { parseInput } from '@safety/domain/common/validation';
import {
  type AlarmMessage,
  feedApi,
  type MessageKind,
  type Reading,
} from '@safety/domain/devices/feed-api';
import { MAX_TYPES, OFFLINE_AFTER, QUIET_AFTER } from '@safety/domain/devices/model';
import { hasSensor, statusAt } from '@safety/domain/devices/presence';
import { tooManyTypes } from '@safety/domain/devices/refusals';
import { type Gauge, judgeReading, type Threshold } from '@safety/domain/devices/thresholds';

import { system } from '../../audit/events';
import type { Services } from '../../organisations/directories';
import { insert, update, updateAll, type Write } from '../../platform/db/writes';
import { clearAlarm, raiseAlarm, repeatAlarm, type Signal } from '../alarms/lifecycle';
import { activeAlarms } from '../alarms/queries';
import type { AlarmRow, DeviceRow } from '../tables';

/** A message as it arrives from a device whose key is good. */
export interface Arrival {
  services: Services;
  device: DeviceRow;
  now: number;
  /** Nothing could be heard before the server started, so that time is nobody's silence. */
  startedAt: number;
}

export function hasGoneQuiet(alarm: AlarmRow, startedAt: number, now: number): boolean {
  return alarm.source === 'device' && now - Math.max(alarm.lastAt, startedAt) >= QUIET_AFTER;
}

async function sound(
  { services, device, now }: Arrival,
  active: AlarmRow | undefined,
  signal: Signal,
): Promise<Write[]> {
  const directory = await services.directoryOf(device.orgId);
  return active
    ? repeatAlarm(directory, device, active, signal, now)
    : raiseAlarm(directory, device, signal, now);
}

/** A device's first word after a silence clears its offline alarm. */
async function welcomeBack({ services, device, now }: Arrival): Promise<Write[]> {
  const { id, orgId, sensorSeenAt, cameraSeenAt } = device;
  if (statusAt(sensorSeenAt, now) === 'online' || (sensorSeenAt ?? cameraSeenAt) === null)
    return [];
  const offline = (await activeAlarms(services.db, [id])).find(({ type }) => type === 'offline');
  if (!offline) return [];
  return [
    ...clearAlarm(system(orgId, now), offline, 'returned'),
    // Its camera gets time to come back too.
    updateAll('devices', { id }, { sensorSeenAt: now, watchedFrom: now + OFFLINE_AFTER }),
  ];
}

async function onReading(arrival: Arrival, { type, value, unit }: Reading): Promise<Write[]> {
  const { services, device, now } = arrival;
  const gauges: Gauge[] = JSON.parse(device.gauges);
  const before = gauges.find((gauge) => gauge.type === type);
  if (!before && gauges.length >= MAX_TYPES) {
    // A type that is no longer sent gives up its place.
    const stale = gauges.findIndex(({ at }) => statusAt(at, now) === 'offline');
    if (stale < 0) throw tooManyTypes();
    gauges.splice(stale, 1);
  }
  const thresholds: Threshold[] = JSON.parse(device.thresholds);
  const reading = { type, value, at: now };
  const { pastSince, verdict } = judgeReading(thresholds, before, reading);
  const tripped = verdict === 'unchanged' ? (before?.tripped ?? false) : verdict !== 'normal';
  const gauge = { ...reading, unit: unit || (before?.unit ?? null), pastSince, tripped };
  const latest = before ? gauges.with(gauges.indexOf(before), gauge) : [...gauges, gauge];
  const writes = [
    update(
      'devices',
      { id: device.id, version: device.version, gauges: device.gauges },
      {
        gauges: JSON.stringify(latest),
        sensorSeenAt: now,
        ...(device.thinnedTo === null && { thinnedTo: now }),
      },
    ),
    insert('readings', { deviceId: device.id, ...reading }),
    ...(await welcomeBack(arrival)),
  ];
  // The usual reading changes no alarm, and looks none up.
  if (verdict === 'unchanged' || (verdict === 'normal' && before?.tripped === false)) return writes;

  const active = (await activeAlarms(services.db, [device.id])).find((each) => each.type === type);
  if (verdict !== 'normal') {
    const signal = { type, value, unit: gauge.unit, severity: verdict };
    return [...writes, ...(await sound(arrival, active, { ...signal, source: 'threshold' }))];
  }
  if (active?.source !== 'threshold') return writes;
  return [...writes, ...clearAlarm(system(device.orgId, now), active, 'normal')];
}

async function onAlarm(arrival: Arrival, message: AlarmMessage): Promise<Write[]> {
  const { services, device, now, startedAt } = arrival;
  const { type, severity, cleared, value = null, unit } = message;
  const author = system(device.orgId, now);
  const alarms = await activeAlarms(services.db, [device.id]);
  let active = alarms.find((alarm) => alarm.type === type);
  // A camera that only ever reports motion is not expected to send heartbeats.
  const writes = hasSensor(device)
    ? [
        updateAll('devices', { id: device.id }, { sensorSeenAt: now }),
        ...(await welcomeBack(arrival)),
      ]
    : [];
  if (cleared) {
    if (active?.source === 'device') writes.push(...clearAlarm(author, active, 'device'));
    return writes;
  }
  if (!active && alarms.length >= MAX_TYPES) throw tooManyTypes();
  if (active && hasGoneQuiet(active, startedAt, now)) {
    writes.push(...clearAlarm(author, active, 'quiet'));
    active = undefined;
  }
  const gauges: Gauge[] = JSON.parse(device.gauges);
  const knownUnit = unit || (gauges.find((gauge) => gauge.type === type)?.unit ?? null);
  const signal: Signal = { type, severity, value, unit: knownUnit, source: 'device' };
  return [...writes, ...(await sound(arrival, active, signal))];
}

/** What a message changes. A plain heartbeat has no writes of its own: it joins a round. */
export function decideMessage(
  arrival: Arrival,
  kind: MessageKind,
  body: unknown,
): Promise<Write[]> {
  switch (kind) {
    case 'heartbeat':
      return welcomeBack(arrival);
    case 'readings':
      return onReading(arrival, parseInput(feedApi.readings.body, body));
    case 'alarms':
      return onAlarm(arrival, parseInput(feedApi.alarms.body, body));
  }
}
