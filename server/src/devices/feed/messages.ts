import { parseInput } from '@safety/domain/common/validation';
import { directionOf, hasGoneQuiet, type Sample } from '@safety/domain/devices/alarm-rules';
import {
  type AlarmMessage,
  feedApi,
  type MessageKind,
  type Reading,
} from '@safety/domain/devices/feed-api';
import { type Direction, MAX_TYPES, OFFLINE_AFTER } from '@safety/domain/devices/model';
import { hasSensor, statusAt } from '@safety/domain/devices/presence';
import { hasThreshold, isStale } from '@safety/domain/devices/readings';
import { tooManyTypes } from '@safety/domain/devices/refusals';
import { type Gauge, judgeReading } from '@safety/domain/devices/thresholds';

import { system } from '../../audit/author';
import type { Services } from '../../organisations/directories';
import { fromJson, toJson } from '../../platform/db/json';
import { insert, update, updateAll, type Write } from '../../platform/db/writes';
import { changeAlarm } from '../alarms/changes';
import { clearAlarm, type Signal } from '../alarms/lifecycle';
import { activeAlarms } from '../alarms/queries';
import { takeCalmReading, takeSignal } from '../alarms/signals';
import type { AlarmRow, DeviceRow } from '../tables';

/** A message as it arrives from a device whose key is good. */
export interface Arrival {
  services: Services;
  device: DeviceRow;
  now: number;
}

/** The worst stored reading of a type since a time. */
function worstReading(
  { services, device }: Arrival,
  type: string,
  direction: Direction,
  since: number,
): Promise<Sample | undefined> {
  return services.db
    .selectFrom('readings')
    .select(['value', 'at'])
    .where((eb) => eb.and({ deviceId: device.id, type }))
    .where('at', '>=', since)
    .orderBy('value', direction === 'above' ? 'desc' : 'asc')
    .orderBy('at')
    .limit(1)
    .executeTakeFirst();
}

/** `pastSince` is when readings first passed the threshold that has only now tripped. */
async function triggerAlarm(
  arrival: Arrival,
  active: AlarmRow | undefined,
  signal: Signal,
  pastSince = arrival.now,
): Promise<Write[]> {
  const { services, device, now } = arrival;
  const { type, value } = signal;
  const directory = await services.directoryOf(device.orgId);
  const direction = directionOf(fromJson(device.thresholds), type, value);
  const hasWaited = !active && pastSince < now;
  const leadUp = hasWaited ? await worstReading(arrival, type, direction, pastSince) : undefined;
  const scene = { directory, device, now };
  return takeSignal(services.db, scene, active, { ...signal, direction, leadUp });
}

/** A device's first message after being offline clears its offline alarm. */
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
  const gauges = fromJson(device.gauges);
  const thresholds = fromJson(device.thresholds);
  const before = gauges.find((gauge) => gauge.type === type);
  if (!before && gauges.length >= MAX_TYPES) {
    // Makes room by dropping a type that is no longer sent and has no threshold.
    // One that has a threshold always gets a place.
    const isWatched = hasThreshold(thresholds, { type });
    const spare = gauges.findIndex(
      (gauge) =>
        !hasThreshold(thresholds, gauge) && (isWatched || statusAt(gauge.at, now) === 'offline'),
    );
    if (spare < 0) throw tooManyTypes();
    gauges.splice(spare, 1);
  }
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
        gauges: toJson(latest),
        sensorSeenAt: now,
        ...(device.thinnedTo === null && { thinnedTo: now }),
      },
    ),
    insert('readings', { deviceId: device.id, ...reading }),
    ...(await welcomeBack(arrival)),
  ];
  // The usual reading changes no alarm, and looks none up.
  if (!tripped && before?.tripped === false) return writes;

  const active = (await activeAlarms(services.db, [device.id])).find((each) => each.type === type);
  if (verdict !== 'normal' && verdict !== 'unchanged') {
    const signal: Signal = {
      type,
      value,
      unit: gauge.unit,
      severity: verdict,
      source: 'threshold',
    };
    const since = Math.min(...Object.values(pastSince));
    return [...writes, ...(await triggerAlarm(arrival, active, signal, since))];
  }
  if (active?.source !== 'threshold') return writes;
  return [...writes, ...takeCalmReading(device, active, reading, verdict === 'normal')];
}

function stillTrips(device: DeviceRow, gauge: Gauge | undefined, now: number): boolean {
  if (!gauge?.tripped || isStale(gauge.at, device.staleAfterMinutes, now)) return false;
  return hasThreshold(fromJson(device.thresholds), gauge);
}

async function onAlarm(arrival: Arrival, message: AlarmMessage): Promise<Write[]> {
  const { services, device, now } = arrival;
  const { type, severity, cleared, value = null, unit } = message;
  const author = system(device.orgId, now);
  const alarms = await activeAlarms(services.db, [device.id]);
  const active = alarms.find((alarm) => alarm.type === type);
  // A camera that only ever reports motion is not expected to send heartbeats.
  const writes = hasSensor(device)
    ? [
        updateAll('devices', { id: device.id }, { sensorSeenAt: now }),
        ...(await welcomeBack(arrival)),
      ]
    : [];
  const gauges = fromJson(device.gauges);
  const gauge = gauges.find((each) => each.type === type);
  if (cleared) {
    if (active?.source !== 'device') return writes;
    // Readings that are still past a threshold outrank the all clear, and will clear it in turn.
    const ending = stillTrips(device, gauge, now)
      ? changeAlarm(active, { ...active, source: 'threshold' })
      : clearAlarm(author, active, 'device');
    return [...writes, ...ending];
  }
  // Alarms that are no longer reported must never shut out a new one.
  const sounding = alarms.filter((alarm) => !hasGoneQuiet(alarm, now));
  if (!active && sounding.length >= MAX_TYPES) throw tooManyTypes();
  const knownUnit = unit || (gauge?.unit ?? null);
  const signal: Signal = { type, severity, value, unit: knownUnit, source: 'device' };
  return [...writes, ...(await triggerAlarm(arrival, active, signal))];
}

/** The writes for a message. A plain heartbeat has none, since the write batcher stores it. */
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
