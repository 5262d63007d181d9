import { randomUUID } from 'node:crypto';

import { type Occurrence, recipientsOf } from '@safety/domain/alerts/routing';
import type { ActionOn } from '@safety/domain/audit/catalogue';
import {
  type AlarmOutcome,
  alarmTitle,
  type ClearCause,
  formatValue,
  SEVERITY_NAMES,
} from '@safety/domain/devices/model';
import { inMaintenance } from '@safety/domain/devices/presence';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts, withdrawReminders } from '../../alerts/queue';
import { auditEvent, system } from '../../audit/events';
import { insert, type Outcome, update, type Write } from '../../platform/db/writes';
import type { Author, Caller } from '../../platform/http/caller';
import { placeOf } from '../places';
import type { AlarmRow, DeviceRow } from '../tables';

/** One report that something is wrong. */
export type Signal = Pick<AlarmRow, 'type' | 'source' | 'severity' | 'value' | 'unit'>;

const UNACKNOWLEDGED = {
  acknowledgedBy: null,
  acknowledgedByName: null,
  acknowledgedAt: null,
  outcome: null,
  note: '',
};

export function alarmEvent(
  author: Author,
  alarm: AlarmRow,
  action: ActionOn<'alarm'>,
  detail: Record<string, unknown> = {},
): Write {
  return auditEvent(author, {
    entity: 'alarm',
    entityId: alarm.id,
    action,
    subject: alarm.deviceName,
    departmentId: alarm.departmentId,
    areaId: alarm.areaId,
    detail: { alarmType: alarm.type, deviceId: alarm.deviceId, ...detail },
  });
}

/** An event with the alerts that it causes, or with none while the alarm is silenced. */
export function announce(
  directory: Directory,
  alarm: AlarmRow,
  action: ActionOn<'alarm'>,
  now: number,
  upTheChain?: Pick<Occurrence, 'event' | 'parties'>,
): Write[] {
  const { id, severity, value, unit, deviceName, area } = alarm;
  const author = system(alarm.orgId, now);
  const facts = { severity, area, reading: value === null ? null : formatValue(value, unit) };
  if (alarm.alertedAt === null) {
    return [alarmEvent(author, alarm, action, { ...facts, silenced: true })];
  }
  const title = alarmTitle(alarm);
  const { zh, en } =
    alarm.clearedAt === null
      ? title
      : { zh: `${title.zh}，已解除`, en: `${title.en}, since cleared` };
  const occurrence: Occurrence = {
    event: alarm.source === 'silence' ? 'device_offline' : 'device_alarm',
    subject: { kind: 'alarm', id, path: `/alarms/${id}` },
    departmentId: alarm.departmentId,
    urgent: severity === 'critical',
    level: SEVERITY_NAMES[severity],
    number: null,
    place: area,
    // The headline of an offline alert already says what is wrong.
    title:
      alarm.type === 'offline' && !upTheChain
        ? { zh: deviceName, en: deviceName }
        : { zh: `${zh}（${deviceName}）`, en: `${en} (${deviceName})` },
    ...upTheChain,
  };
  const alarmTold = recipientsOf(directory, occurrence, now).map(({ member }) => member.name);
  return [
    alarmEvent(author, alarm, action, {
      ...facts,
      alarmTold,
      escalationLevel: upTheChain && alarm.escalationLevel,
    }),
    ...queueAlerts(directory, occurrence, now),
  ];
}

function attention(device: DeviceRow, now: number): Pick<AlarmRow, 'alertedAt' | 'waiting'> {
  return inMaintenance(device, now)
    ? { alertedAt: null, waiting: 0 }
    : { alertedAt: now, waiting: 1 };
}

export function raiseAlarm(
  directory: Directory,
  device: DeviceRow,
  signal: Signal,
  now: number,
): Write[] {
  const alarm: AlarmRow = {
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
    escalationLevel: 0,
    escalatedAt: null,
    clearedAt: null,
    clearCause: null,
    hazardId: null,
    runAt: signal.source === 'silence' ? null : now,
  };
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
