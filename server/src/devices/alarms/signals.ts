import { DAY } from '@safety/domain/common/time';
import {
  isMoreSevere,
  mostSevere,
  reasonToAlert,
  type Sample,
  severityHeld,
  thresholdsOf,
  withSample,
} from '@safety/domain/devices/alarm-rules';
import { type Direction, isUndecided, type Severity } from '@safety/domain/devices/model';
import { inMaintenance } from '@safety/domain/devices/presence';
import type { Threshold } from '@safety/domain/devices/thresholds';
import type { Directory } from '@safety/domain/organisations/directory';

import { peopleEscalatedTo, withdrawReminders } from '../../alerts/withdrawal';
import { system } from '../../audit/author';
import { fromJson } from '../../platform/db/json';
import type { Database } from '../../platform/db/tables';
import type { Write } from '../../platform/db/writes';
import type { AlarmRow, DeviceRow } from '../tables';
import { alarmEvent, announce } from './announce';
import { changeAlarm } from './changes';
import {
  alertedAfresh,
  clearAlarm,
  followDevice,
  hasMoved,
  raiseAlarm,
  type Signal,
  withSignal,
} from './lifecycle';
import { lastAlarmOf } from './queries';

/** After this, the same trouble is another incident with a record of its own. */
const REOPENS_WITHIN = DAY;

interface Scene {
  directory: Directory;
  device: DeviceRow;
  now: number;
}

function ownThresholds(device: DeviceRow, alarm: AlarmRow): Threshold[] {
  return thresholdsOf(fromJson(device.thresholds), alarm);
}

/** Only the source that raised an alarm can lower its severity. */
function severityAfter(device: DeviceRow, alarm: AlarmRow, signal: Signal): Severity {
  const { source, severity, value } = signal;
  if (source !== alarm.source) return mostSevere(severity, alarm.severity);
  if (source !== 'threshold' || value === null) return severity;
  return mostSevere(severity, severityHeld(ownThresholds(device, alarm), alarm.severity, value));
}

function counted({ device, now }: Scene, was: AlarmRow, signal: Signal): AlarmRow {
  const isOver = was.clearedAt !== null;
  const severity = isOver ? signal.severity : severityAfter(device, was, signal);
  return {
    ...withSignal(was, signal, now),
    ...(isOver && {
      source: signal.source,
      activeType: was.type,
      clearedAt: null,
      clearCause: null,
    }),
    severity,
    peakSeverity: mostSevere(severity, was.peakSeverity),
    count: was.count + 1,
    lastAt: now,
    heardAt: now,
    quietAt: null,
  };
}

/** The event for a change that alerts nobody, if it is more than a count or a value. */
function noteChange(was: AlarmRow, is: AlarmRow, now: number): Write[] {
  const author = system(is.orgId, now);
  if (was.clearedAt !== null) return [alarmEvent(author, is, 'reopen')];
  if (isMoreSevere(is.severity, was.severity)) return [alarmEvent(author, is, 'worsen')];
  if (isMoreSevere(was.severity, is.severity)) return [alarmEvent(author, is, 'ease')];
  return was.quietAt === null ? [] : [alarmEvent(author, is, 'resume')];
}

/** `misled` are those whose last word of the alarm is that it has cleared. */
function repeatAlarm(scene: Scene, was: AlarmRow, signal: Signal, misled: string[]): Write[] {
  const { directory, device, now } = scene;
  const is = counted(scene, was, signal);
  const upTheChain = { event: 'escalated', parties: { chain: misled } } as const;
  const correct = (alarm: AlarmRow): Write[] =>
    misled.length > 0
      ? [
          ...withdrawReminders(alarm.orgId, alarm.id),
          ...announce(directory, alarm, 'reopen', now, { upTheChain }),
        ]
      : [];
  const reason = reasonToAlert(was, ownThresholds(device, was), signal, now);
  // Keeps the escalation level, or a device that reports rarely would never reach the top of the
  // chain.
  const climbsOn = reason === 'renewed' && was.waiting === 1 && was.alertedAt !== null;
  if (!reason || (climbsOn && inMaintenance(device, now))) {
    const noted = misled.length > 0 ? correct(is) : noteChange(was, is, now);
    return [...changeAlarm(was, is), ...noted];
  }
  const alerted = climbsOn ? is : alertedAfresh(device, is, now);
  const action = ({ graver: 'worsen', risen: 'rise', renewed: 'renew' } as const)[reason];
  return [
    ...changeAlarm(was, alerted),
    ...correct(is),
    ...announce(directory, alerted, action, now),
  ];
}

function climbedSinceClearing({ clearedAt, escalatedAt }: AlarmRow): boolean {
  return clearedAt !== null && escalatedAt !== null && escalatedAt > clearedAt;
}

/** Calibration gas and a real leak, or leaks in two places, never share a record. */
function canReopen({ directory, device, now }: Scene, alarm: AlarmRow): boolean {
  return (
    isUndecided(alarm) &&
    alarm.clearedAt !== null &&
    now - alarm.clearedAt < REOPENS_WITHIN &&
    !hasMoved(directory, device, alarm) &&
    (alarm.alertedAt === null) === inMaintenance(device, now)
  );
}

/** Counts a signal towards its active alarm, reopens one that is unconcluded, or raises one. */
export async function takeSignal(
  db: Database,
  scene: Scene,
  active: AlarmRow | undefined,
  signal: Signal & { direction: Direction },
): Promise<Write[]> {
  const { directory, device, now } = scene;
  const author = system(device.orgId, now);
  const byReadings = active?.source === 'threshold' && signal.source === 'threshold';
  if (byReadings && active.direction !== signal.direction) {
    const opposite = await takeSignal(db, scene, undefined, signal);
    return [...clearAlarm(author, active, 'reversed'), ...opposite];
  }
  const last = active ?? (await lastAlarmOf(db, device.id, signal));
  if (!last || (!active && !canReopen(scene, last))) {
    return raiseAlarm(directory, device, signal, now);
  }
  const { writes, answer: alarm } = followDevice(author, directory, device, last);
  const misled = climbedSinceClearing(alarm) ? await peopleEscalatedTo(db, alarm.id) : [];
  return [...writes, ...repeatAlarm(scene, alarm, signal, misled)];
}

/** A reading that crosses no threshold, while an alarm that readings raised is active. */
export function takeCalmReading(
  device: DeviceRow,
  was: AlarmRow,
  sample: Sample,
  isNormal: boolean,
): Write[] {
  const { value, at: now } = sample;
  const heard = { ...withSample(was, sample), heardAt: now, quietAt: null };
  if (isNormal) {
    return [...changeAlarm(was, heard), ...clearAlarm(system(was.orgId, now), heard, 'normal')];
  }
  const is = { ...heard, severity: severityHeld(ownThresholds(device, was), was.severity, value) };
  return [...changeAlarm(was, is), ...noteChange(was, is, now)];
}
