import { recipientsOf } from '@safety/domain/alerts/recipients';
import type { AlertEvent, Occurrence } from '@safety/domain/alerts/routing';
import type { ActionOn } from '@safety/domain/audit/catalogue';
import { type Bilingual, verbatim } from '@safety/domain/common/language';
import { formatInZone } from '@safety/domain/common/time';
import { alarmCourse, STATE_UNKNOWN } from '@safety/domain/devices/alarm-words';
import { formatValue, SEVERITY_NAMES, staleTypeOf } from '@safety/domain/devices/model';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../../alerts/queue';
import { withdrawReminders, withdrawTexts } from '../../alerts/withdrawal';
import { system } from '../../audit/author';
import type { Write } from '../../platform/db/writes';
import { type AuditedName, emit, eventsOf, on } from '../../platform/events';
import type { Author } from '../../platform/http/caller';
import type { AlarmRow } from '../tables';
import { followsAnother } from './outages';

interface Circumstances {
  upTheChain?: Pick<Occurrence, 'event' | 'parties'>;
  /** How many devices are silent with this one, or nearly so. */
  others?: number;
  /** The person who caused it, if one did. */
  author?: Author;
}

interface AlarmChanged {
  alarm: AlarmRow;
  /** What people are to be alerted about. The event's detail names who they are. */
  news?: { directory: Directory; occurrence: Occurrence };
}

declare module '../../platform/events' {
  interface Events extends Record<AuditedName<'alarm'>, AlarmChanged> {}
}

function stateShown(alarm: AlarmRow): Record<string, unknown> {
  const { severity, value, peak, unit } = alarm;
  return {
    severity,
    reading: value === null ? null : formatValue(value, unit),
    peakReading: peak === null || peak === value ? undefined : formatValue(peak, unit),
  };
}

export function alarmEvent(
  author: Author,
  alarm: AlarmRow,
  action: ActionOn<'alarm'>,
  detail: Record<string, unknown> = {},
  news?: AlarmChanged['news'],
): Write {
  // A still is taken from a read that is seconds old, and changes nothing in the alarm.
  const state = action === 'still' ? null : stateShown(alarm);
  return emit(`alarm.${action}`, {
    author,
    entityId: alarm.id,
    subject: alarm.deviceName,
    departmentId: alarm.departmentId,
    areaId: alarm.areaId,
    detail: { alarmType: alarm.type, deviceId: alarm.deviceId, ...state, ...detail },
    seenBy: [`involved:${alarm.id}`],
    alarm,
    news,
  });
}

function devicesNamed({ deviceName, outageId }: AlarmRow, others?: number): Bilingual {
  if (outageId === null) return verbatim(deviceName);
  return others
    ? {
        zh: `${deviceName}等至多 ${others + 1} 台设备`,
        en: `${deviceName} and up to ${others} other devices`,
      }
    : { zh: `${deviceName}等多台设备`, en: `${deviceName} and other devices` };
}

function stateOf({ quietAt, clearedAt }: AlarmRow): Bilingual {
  if (quietAt !== null) {
    return { zh: `，${STATE_UNKNOWN.zh}`, en: `, ${STATE_UNKNOWN.en.toLowerCase()}` };
  }
  return clearedAt === null ? verbatim('') : { zh: '，已解除', en: ', since cleared' };
}

function summaryOf(
  { organisation }: Directory,
  alarm: AlarmRow,
  { upTheChain, others }: Circumstances,
): Bilingual {
  const devices = devicesNamed(alarm, others);
  // The headline of an offline alert already says what is wrong.
  if (alarm.type === 'offline' && !upTheChain) return devices;
  const peakTime = formatInZone(alarm.peakAt ?? alarm.at, organisation.timeZone, 'MM-dd HH:mm');
  const [course, state] = [alarmCourse(alarm, peakTime), stateOf(alarm)];
  return {
    zh: `${course.zh}${state.zh}（${devices.zh}）`,
    en: `${course.en}${state.en} (${devices.en})`,
  };
}

function eventOf(alarm: AlarmRow, action: ActionOn<'alarm'>): AlertEvent {
  if (staleTypeOf(alarm.type) !== null) return 'sensor_fault';
  if (alarm.source === 'silence') return 'device_offline';
  // A move is alerted only to the department head who is now responsible.
  return alarm.alertSeverity === 'critical' && action !== 'move'
    ? 'critical_alarm'
    : 'device_alarm';
}

/**
 * An event with its alerts. There are none in maintenance, or when an outage's alert covers the
 * alarm.
 */
export function announce(
  directory: Directory,
  alarm: AlarmRow,
  action: ActionOn<'alarm'>,
  now: number,
  circumstances: Circumstances = {},
): Write[] {
  const { id, alertSeverity, area } = alarm;
  const { upTheChain, others, author = system(alarm.orgId, now) } = circumstances;
  const record = (detail: object, news?: AlarmChanged['news']): Write =>
    alarmEvent(author, alarm, action, { area, ...detail }, news);
  if (alarm.alertedAt === null) return [record({ silenced: true })];
  if (followsAnother(alarm)) return [record({ toldWithOthers: true, outageId: alarm.outageId })];
  const occurrence: Occurrence = {
    event: eventOf(alarm, action),
    subject: { kind: 'alarm', id, path: `/alarms/${id}` },
    departmentId: alarm.departmentId,
    areaId: alarm.areaId,
    urgent: alertSeverity === 'critical',
    level: SEVERITY_NAMES[alertSeverity],
    number: null,
    place: area,
    title: summaryOf(directory, alarm, circumstances),
    ...upTheChain,
  };
  const alarmTold = recipientsOf(directory, occurrence, now).map(({ member }) => member.name);
  const escalationLevel = upTheChain && alarm.escalationLevel;
  return [record({ alarmTold, othersSilent: others, escalationLevel }, { directory, occurrence })];
}

/** Withdraws reminders once the alarm is acknowledged, and unsent texts once it has also cleared. */
function withdrawOutdated({ orgId, id, waiting, clearedAt }: AlarmRow): Write[] {
  if (waiting) return [];
  const news = ['device_alarm', 'critical_alarm', 'device_offline', 'sensor_fault'] as const;
  return [
    ...withdrawReminders(orgId, id),
    ...(clearedAt === null ? [] : withdrawTexts({ orgId, subjectId: id, event: news })),
  ];
}

export const alarmListeners = [
  on(['alarm.acknowledge', 'alarm.report', 'alarm.clear'], ({ alarm }) => withdrawOutdated(alarm)),
  on(eventsOf('alarm'), ({ author, news }) =>
    news ? queueAlerts(news.directory, news.occurrence, author.now) : [],
  ),
];
