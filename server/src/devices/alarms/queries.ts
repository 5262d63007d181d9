import { scopeOf } from '@safety/domain/accounts/access';
import { found } from '@safety/domain/common/refusal';
import type { AlarmFilter } from '@safety/domain/devices/alarm-api';
import type { SelectQueryBuilder } from 'kysely';

import { subjectsAlertedTo } from '../../alerts/queue';
import { inBranch } from '../../organisations/department-groups';
import type { Database, Tables } from '../../platform/db/tables';
import type { Caller } from '../../platform/http/caller';
import type { AlarmRow } from '../tables';

type AlarmQuery = SelectQueryBuilder<Tables, 'alarms', object>;

/** Those of the departments that the caller oversees, and any that they were alerted about. */
export function visibleAlarms(db: Database, caller: Caller, filter: AlarmFilter = {}): AlarmQuery {
  const { departmentId, deviceId, active, waiting } = filter;
  let alarms = db.selectFrom('alarms').where('orgId', '=', caller.orgId);
  if (departmentId) alarms = alarms.where(inBranch(caller.directory, departmentId));
  if (deviceId) alarms = alarms.where('deviceId', '=', deviceId);
  if (active !== undefined) alarms = alarms.where('clearedAt', active ? 'is' : 'is not', null);
  if (waiting !== undefined) alarms = alarms.where('waiting', '=', waiting ? 1 : 0);
  const scope = scopeOf(caller);
  if (scope === 'all') return alarms;
  return alarms.where((eb) => {
    const alerted = eb('id', 'in', subjectsAlertedTo(db, caller));
    return scope.length > 0 ? alerted.or('departmentId', 'in', scope) : alerted;
  });
}

export function findAlarm(db: Database, caller: Caller, id: string): Promise<AlarmRow | undefined> {
  return visibleAlarms(db, caller).selectAll().where('id', '=', id).executeTakeFirst();
}

export async function loadAlarm(db: Database, caller: Caller, id: string): Promise<AlarmRow> {
  return found(await findAlarm(db, caller, id));
}

export function activeAlarms(db: Database, deviceIds: readonly string[]): Promise<AlarmRow[]> {
  return db
    .selectFrom('alarms')
    .selectAll()
    .where('deviceId', 'in', deviceIds)
    .where('activeType', 'is not', null)
    .execute();
}

export function lastAlarmOf(
  db: Database,
  deviceId: string,
  { type, direction }: Pick<AlarmRow, 'type' | 'direction'>,
): Promise<AlarmRow | undefined> {
  return db
    .selectFrom('alarms')
    .selectAll()
    .where((eb) => eb.and({ deviceId, type, direction }))
    .orderBy('ordinal', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** For each device, its most severe active alarm, or else its last. */
export async function latestAlarms(
  db: Database,
  deviceIds: readonly string[],
): Promise<Map<string, AlarmRow>> {
  if (deviceIds.length === 0) return new Map();
  const ordinals = db
    .selectFrom('devices')
    .where('devices.id', 'in', deviceIds)
    .select((eb) =>
      eb
        .selectFrom('alarms as own')
        .select((own) => own.fn.max('own.ordinal').as('ordinal'))
        .whereRef('own.deviceId', '=', 'devices.id')
        .as('ordinal'),
    );
  const last = await db.selectFrom('alarms').selectAll().where('ordinal', 'in', ordinals).execute();
  const weight = ({ severity, source, quietAt, waiting }: AlarmRow): number =>
    // An acknowledged alarm that is no longer reported must not hide one that is sounding.
    Number(source !== 'silence') *
    (quietAt !== null && !waiting ? 1 : 2 + Number(severity === 'critical'));
  const active = await activeAlarms(db, deviceIds);
  active.sort((a, b) => weight(a) - weight(b) || a.at - b.at);
  return new Map([...last, ...active].map((alarm) => [alarm.deviceId, alarm]));
}
