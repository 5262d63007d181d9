import { type Occurrence, recipientsOf } from '@safety/domain/alerts/routing';
import type { ActionOn } from '@safety/domain/audit/catalogue';
import { type Bilingual, verbatim } from '@safety/domain/common/language';
import { alarmTitle, formatValue, SEVERITY_NAMES } from '@safety/domain/devices/model';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../../alerts/queue';
import { auditEvent, system } from '../../audit/events';
import type { Write } from '../../platform/db/writes';
import type { Author } from '../../platform/http/caller';
import type { AlarmRow } from '../tables';
import { followsAnother } from './outages';

interface Circumstances {
  upTheChain?: Pick<Occurrence, 'event' | 'parties'>;
  /** How many devices are silent with this one, or nearly so. */
  others?: number;
}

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

function devicesNamed({ deviceName, outageId }: AlarmRow, others?: number): Bilingual {
  if (outageId === null) return verbatim(deviceName);
  return others
    ? {
        zh: `${deviceName}等至多 ${others + 1} 台设备`,
        en: `${deviceName} and up to ${others} other devices`,
      }
    : { zh: `${deviceName}等多台设备`, en: `${deviceName} and other devices` };
}

function summaryOf(alarm: AlarmRow, { upTheChain, others }: Circumstances): Bilingual {
  const devices = devicesNamed(alarm, others);
  // The headline of an offline alert already says what is wrong.
  if (alarm.type === 'offline' && !upTheChain) return devices;
  const title = alarmTitle(alarm);
  const { zh, en } =
    alarm.clearedAt === null
      ? title
      : { zh: `${title.zh}，已解除`, en: `${title.en}, since cleared` };
  return { zh: `${zh}（${devices.zh}）`, en: `${en} (${devices.en})` };
}

/** An event with the alerts that it causes: none while it is silenced, or another speaks for it. */
export function announce(
  directory: Directory,
  alarm: AlarmRow,
  action: ActionOn<'alarm'>,
  now: number,
  circumstances: Circumstances = {},
): Write[] {
  const { id, severity, value, unit, area } = alarm;
  const { upTheChain, others } = circumstances;
  const facts = { severity, area, reading: value === null ? null : formatValue(value, unit) };
  const record = (detail: object): Write =>
    alarmEvent(system(alarm.orgId, now), alarm, action, { ...facts, ...detail });
  if (alarm.alertedAt === null) return [record({ silenced: true })];
  if (followsAnother(alarm)) return [record({ toldWithOthers: true, outageId: alarm.outageId })];
  const occurrence: Occurrence = {
    event: alarm.source === 'silence' ? 'device_offline' : 'device_alarm',
    subject: { kind: 'alarm', id, path: `/alarms/${id}` },
    departmentId: alarm.departmentId,
    urgent: severity === 'critical',
    level: SEVERITY_NAMES[severity],
    number: null,
    place: area,
    title: summaryOf(alarm, circumstances),
    ...upTheChain,
  };
  const alarmTold = recipientsOf(directory, occurrence, now).map(({ member }) => member.name);
  return [
    record({
      alarmTold,
      othersSilent: others,
      escalationLevel: upTheChain && alarm.escalationLevel,
    }),
    ...queueAlerts(directory, occurrence, now),
  ];
}
