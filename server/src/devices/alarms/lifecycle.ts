import { randomUUID } from 'node:crypto';

import { hasGoneQuiet, type Sample, withSample } from '@safety/domain/devices/alarm-rules';
import {
  type AlarmOutcome,
  type ClearCause,
  type Direction,
  isUndecided,
} from '@safety/domain/devices/model';
import { inMaintenance } from '@safety/domain/devices/presence';
import type { Directory } from '@safety/domain/organisations/directory';

import { insert, type Outcome, type Write } from '../../platform/db/writes';
import type { Author, Caller } from '../../platform/http/caller';
import { placeOf } from '../places';
import type { AlarmRow, DeviceRow } from '../tables';
import { alarmEvent, announce } from './announce';
import { changeAlarm } from './changes';

/** One report that something is wrong. */
export interface Signal extends Pick<AlarmRow, 'type' | 'source' | 'severity' | 'value' | 'unit'> {
  direction?: Direction;
  /** The worst reading while a threshold waited out its duration. */
  leadUp?: Sample;
}

const UNANSWERED = {
  acknowledgedBy: null,
  acknowledgedByName: null,
  acknowledgedAt: null,
  outcome: null,
  note: '',
  bestValue: null,
  escalationLevel: 0,
  escalatedAt: null,
};

export function withSignal(alarm: AlarmRow, signal: Signal, now: number): AlarmRow {
  const { value, unit, leadUp } = signal;
  if (value === null) return { ...alarm, unit: unit ?? alarm.unit };
  const latest = withSample(alarm, { value, at: now });
  const { peak, peakAt } = leadUp ? withSample(latest, leadUp) : latest;
  return { ...latest, peak, peakAt, unit: unit ?? alarm.unit };
}

/**
 * Resets the acknowledgement and the escalation. The earlier acknowledgement stays in the audit
 * record.
 */
export function alertedAfresh(device: DeviceRow, alarm: AlarmRow, now: number): AlarmRow {
  const afresh = { ...alarm, ...UNANSWERED, alertSeverity: alarm.severity };
  return inMaintenance(device, now)
    ? { ...afresh, alertedAt: null }
    : { ...afresh, alertedAt: now, waiting: 1 };
}

export function newAlarm(
  directory: Directory,
  device: DeviceRow,
  signal: Signal,
  now: number,
): AlarmRow {
  const { type, source, severity, direction = 'above' } = signal;
  const blank: AlarmRow = {
    // Phones make hazard ids and may not use this prefix, so the two never collide.
    id: `alarm-${randomUUID()}`,
    orgId: device.orgId,
    deviceId: device.id,
    deviceName: device.name,
    ...placeOf(directory, device),
    ...UNANSWERED,
    type,
    activeType: type,
    source,
    direction,
    severity,
    peakSeverity: severity,
    alertSeverity: severity,
    firstValue: null,
    value: null,
    peak: null,
    peakAt: null,
    unit: null,
    count: 1,
    at: now,
    lastAt: now,
    heardAt: now,
    quietAt: null,
    alertedAt: null,
    waiting: 0,
    outageId: null,
    clearedAt: null,
    clearCause: null,
    hazardId: null,
    reviewAt: now,
    runAt: source === 'silence' ? null : now,
  };
  return alertedAfresh(device, withSignal(blank, signal, now), now);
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

/** Its device is in another place, or its area in another department, than when it was last placed. */
export function hasMoved(directory: Directory, device: DeviceRow, alarm: AlarmRow): boolean {
  const { areaId, area, departmentId } = placeOf(directory, device);
  const isSamePlace = areaId === alarm.areaId && (areaId !== null || area === alarm.area);
  return !isSamePlace || departmentId !== alarm.departmentId;
}

/** Moves an alarm to its device's current place, and alerts the new department's head. */
export function followDevice(
  author: Author,
  directory: Directory,
  device: DeviceRow,
  was: AlarmRow,
): Outcome<AlarmRow> {
  if (!hasMoved(directory, device, was)) return { writes: [], answer: was };
  const is = { ...was, ...placeOf(directory, device) };
  const told =
    is.departmentId !== was.departmentId && isUndecided(is)
      ? announce(directory, is, 'move', author.now, { author })
      : [alarmEvent(author, is, 'move', { area: is.area })];
  return { writes: [...changeAlarm(was, is), ...told], answer: is };
}

/** An alarm that is no longer reported stays active, and escalates until it is acknowledged. */
export function markIfQuiet(author: Author, was: AlarmRow): Outcome<AlarmRow> {
  if (was.quietAt !== null || !hasGoneQuiet(was, author.now)) return { writes: [], answer: was };
  const is = { ...was, quietAt: author.now };
  return { writes: [...changeAlarm(was, is), alarmEvent(author, is, 'quiet')], answer: is };
}

export function cleared(alarm: AlarmRow, clearCause: ClearCause, now: number): AlarmRow {
  // Nothing watches the danger any more, which is no sign that it is over.
  const isUnknown = alarm.source !== 'silence' && ['unwatched', 'retired'].includes(clearCause);
  return {
    ...alarm,
    // A cleared alarm shows the highest severity that it reached.
    severity: alarm.peakSeverity,
    waiting: alarm.source === 'silence' ? 0 : alarm.waiting,
    // One that was already waiting when maintenance silenced it goes on climbing.
    alertedAt: alarm.alertedAt ?? (alarm.waiting ? now : null),
    activeType: null,
    quietAt: isUnknown ? (alarm.quietAt ?? now) : null,
    clearedAt: now,
    clearCause,
  };
}

/** A cleared alarm still needs acknowledging, unless it was an offline alarm. */
export function clearAlarm(author: Author, was: AlarmRow, clearCause: ClearCause): Write[] {
  const is = cleared(was, clearCause, author.now);
  return [
    ...changeAlarm(was, is),
    alarmEvent(author, is, 'clear', { clearCause, alarmCount: is.count }),
  ];
}

/** Leaves it active or cleared as it was. */
export function acknowledgeAlarm(
  caller: Caller,
  was: AlarmRow,
  outcome: AlarmOutcome,
  note: string,
): Outcome<AlarmRow> {
  const is: AlarmRow = {
    ...was,
    acknowledgedBy: caller.userId,
    acknowledgedByName: caller.name,
    acknowledgedAt: caller.now,
    outcome,
    note,
    bestValue: outcome === 'checking' ? was.peak : null,
    waiting: 0,
  };
  return { writes: changeAlarm(was, is), answer: is };
}
