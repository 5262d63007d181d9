import { DAY } from '@safety/domain/common/time';
import { alarmTitle } from '@safety/domain/devices/alarm-words';
import { inMaintenance } from '@safety/domain/devices/presence';
import type { EscalationState } from '@safety/domain/obligations/model';
import type { SelectQueryBuilder } from 'kysely';

import type { ObligationKind } from '../../obligations/kind';
import type { Services } from '../../organisations/directories';
import type { Tables } from '../../platform/db/tables';
import type { AlarmRow, DeviceRow } from '../tables';
import { announce } from './announce';
import { alarmState } from './changes';
import { visibleAlarms } from './queries';
import { startTime, watchDevices } from './watch';

const CLIMBS_AFTER_CLEARING = 7 * DAY;

type WaitingAlarm = AlarmRow & Pick<DeviceRow, 'maintenanceUntil'>;

function withDevices(
  alarms: SelectQueryBuilder<Tables, 'alarms', object>,
): Promise<WaitingAlarm[]> {
  return alarms
    .selectAll()
    .select((eb) => {
      const device = eb.selectFrom('devices').whereRef('devices.id', '=', 'alarms.deviceId');
      return [device.select('maintenanceUntil').as('maintenanceUntil')];
    })
    .execute();
}

/** An alarm climbs until it is acknowledged, or has been over for a week. */
function escalationOf(alarm: WaitingAlarm, now: number): EscalationState {
  const { waiting, clearedAt } = alarm;
  const climbs = waiting && (clearedAt ?? now) > now - CLIMBS_AFTER_CLEARING;
  return {
    level: alarm.escalationLevel,
    escalatedAt: alarm.escalatedAt,
    waitingSince: climbs ? alarm.alertedAt : null,
    overdueFrom: null,
    withoutReminders: clearedAt !== null,
  };
}

export function alarmObligations(services: Services): ObligationKind<WaitingAlarm> {
  const { db } = services;
  const startedAt = startTime(services);
  return {
    name: 'alarm',
    describe(alarm, _, now) {
      const { zh, en } = alarmTitle(alarm);
      return {
        id: alarm.id,
        path: `/alarms/${alarm.id}`,
        number: null,
        title: { zh: `${zh}（${alarm.deviceName}）`, en: `${en} (${alarm.deviceName})` },
        place: alarm.area,
        departmentId: alarm.departmentId,
        assigneeId: null,
        action: { name: 'acknowledge', label: { zh: '确认报警', en: 'Acknowledge' } },
        urgency: alarm.alertSeverity,
        dueAt: alarm.alertedAt,
        escalation: escalationOf(alarm, now),
      };
    },
    waitingOn: (caller) => withDevices(visibleAlarms(db, caller, { waiting: true })),
    schedule: {
      table: 'alarms',
      open: { waiting: 1 },
      prepare: (now) => watchDevices(services, startedAt(), now),
      load: (ids) => withDevices(db.selectFrom('alarms').where('id', 'in', ids)),
      asRead: alarmState,
      isPaused: inMaintenance,
      announce: (alarm, { event, userIds }, { directory, now }) =>
        announce(directory, alarm, event === 'reminder' ? 'remind' : 'escalate', now, {
          upTheChain: { event, parties: { chain: userIds } },
        }),
    },
    dependencies: [
      {
        label: { zh: '待确认的报警', en: 'Unacknowledged alarms' },
        async list({ organisation }) {
          const alarms = await db
            .selectFrom('alarms')
            .select(['deviceName', 'departmentId'])
            .where((eb) => eb.and({ orgId: organisation.id, waiting: 1 }))
            .execute();
          return alarms.map((alarm) => ({ name: alarm.deviceName, uses: [alarm.departmentId] }));
        },
      },
      {
        label: { zh: '设备', en: 'Devices' },
        async list({ organisation }) {
          const devices = await db
            .selectFrom('devices')
            .select(['name', 'areaId'])
            .where((eb) => eb.and({ orgId: organisation.id, retiredAt: null }))
            .execute();
          return devices.map(({ name, areaId }) => ({ name, uses: [areaId] }));
        },
      },
    ],
  };
}
