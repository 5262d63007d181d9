import { randomUUID } from 'node:crypto';

import type { AlarmOutcome, ClearCause } from '@safety/domain/devices/model';
import { inMaintenance } from '@safety/domain/devices/presence';
import type { Directory } from '@safety/domain/organisations/directory';

import { withdrawReminders } from '../../alerts/queue';
import { insert, type Outcome, update, type Write } from '../../platform/db/writes';
import type { Author, Caller } from '../../platform/http/caller';
import { placeOf } from '../places';
import type { AlarmRow, DeviceRow } from '../tables';
import { alarmEvent, announce } from './announce';

/** One report that something is wrong. */
export type Signal = Pick<AlarmRow, 'type' | 'source' | 'severity' | 'value' | 'unit'>;

const UNACKNOWLEDGED = {
  acknowledgedBy: null,
  acknowledgedByName: null,
  acknowledgedAt: null,
  outcome: null,
  note: '',
};

function attention(device: DeviceRow, now: number): Pick<AlarmRow, 'alertedAt' | 'waiting'> {
  return inMaintenance(device, now)
    ? { alertedAt: null, waiting: 0 }
    : { alertedAt: now, waiting: 1 };
}

export function newAlarm(
  directory: Directory,
  device: DeviceRow,
  signal: Signal,
  now: number,
): AlarmRow {
  return {
    // A phone makes a hazard's id, and may not start it like this.
    id: `alarm-${randomUUID()}`,
    orgId: device.orgId,
    deviceId: device.id,
    deviceName: device.name,
    ...placeOf(directory, device),
    ...signal,
    ...attention(device, now),
    ...UNACKNOWLEDGED,
    activeType: signal.type,
    count: 1,
    at: now,
    lastAt: now,
    outageId: null,
    escalationLevel: 0,
    escalatedAt: null,
    clearedAt: null,
    clearCause: null,
    hazardId: null,
    runAt: signal.source === 'silence' ? null : now,
  };
}

export function raiseAlarm(
  directory: Directory,
  device: DeviceRow,
  signal: Signal,
  now: number,
): Write[] {
  const alarm = newAlarm(directory, device, signal, now);
  return [insert('alarms', alarm), ...announce(directory, alarm, 'raise', now)];
}

/** A repeat only counts. One that is graver alerts again, and needs acknowledging again. */
export function repeatAlarm(
  directory: Directory,
  device: DeviceRow,
  alarm: AlarmRow,
  { severity, value, unit }: Signal,
  now: number,
): Write[] {
  const { id, count } = alarm;
  const asRead = { id, count, clearedAt: null };
  const counted = {
    count: count + 1,
    lastAt: now,
    value: value ?? alarm.value,
    unit: unit ?? alarm.unit,
  };
  if (severity !== 'critical' || alarm.severity === 'critical') {
    return [update('alarms', asRead, counted)];
  }
  const afresh = { ...UNACKNOWLEDGED, ...attention(device, now), escalatedAt: null };
  const set = { ...counted, ...afresh, severity };
  return [
    update('alarms', asRead, set),
    ...announce(directory, { ...alarm, ...set }, 'worsen', now),
  ];
}

/** A danger that has passed still waits to be acknowledged. A device that came back does not. */
export function clearAlarm(author: Author, alarm: AlarmRow, clearCause: ClearCause): Write[] {
  const { id, orgId, count, source } = alarm;
  const set = { activeType: null, clearedAt: author.now, clearCause };
  return [
    update(
      'alarms',
      { id, count, clearedAt: null },
      source === 'silence' ? { ...set, waiting: 0 } : set,
    ),
    alarmEvent(author, alarm, 'clear', { clearCause, alarmCount: count }),
    withdrawReminders(orgId, id),
  ];
}

/** Leaves it active or cleared as it was. */
export function acknowledgeAlarm(
  caller: Caller,
  alarm: AlarmRow,
  outcome: AlarmOutcome,
  note: string,
): Outcome<AlarmRow> {
  const { id, orgId, severity, acknowledgedAt } = alarm;
  const set = {
    acknowledgedBy: caller.userId,
    acknowledgedByName: caller.name,
    acknowledgedAt: caller.now,
    outcome,
    note,
    waiting: 0,
  } as const;
  return {
    writes: [
      update('alarms', { id, severity, acknowledgedAt, outcome: alarm.outcome }, set),
      withdrawReminders(orgId, id),
    ],
    answer: { ...alarm, ...set },
  };
}
