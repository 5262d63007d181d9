import { MINUTE, SECOND } from '@safety/domain/common/time';
import { isSilenceType, OFFLINE_AFTER, SILENCE_TYPES } from '@safety/domain/devices/model';
import { inMaintenance } from '@safety/domain/devices/presence';
import type { Directory } from '@safety/domain/organisations/directory';

import type { Database } from '../../platform/db/tables';
import { placeOf } from '../places';
import type { AlarmRow } from '../tables';

const SMALLEST_OUTAGE = 5;
/**
 * Devices report at different moments, so one power cut takes them offline up to this far apart.
 */
const SPREAD = 90 * SECOND;
/** `SPREAD`, plus time for the next sweep. */
const GATHERS_FOR = 2 * MINUTE;
const ALONE = { outageId: null, waiting: 1 } as const;

type OutageAlarm = Pick<AlarmRow, 'id' | 'outageId' | 'alertedAt'>;

/** One organisation's offline devices at one sweep. An outage is many in one department. */
export interface Outages {
  /** Its alert was held back by maintenance, or by an outage that no longer covers it. */
  needsAlert(alarm: OutageAlarm): boolean;
  /**
   * Adds an alarm that is about to be alerted to the current outage, or starts a new outage with
   * it.
   */
  gather(alarm: AlarmRow): Pick<AlarmRow, 'outageId' | 'waiting'> & { others?: number };
}

export function followsAnother({ id, outageId }: OutageAlarm): boolean {
  return outageId !== null && outageId !== id;
}

export async function surveyOutages(
  db: Database,
  directory: Directory,
  now: number,
): Promise<Outages> {
  const orgId = directory.organisation.id;
  // Those that have just cleared still count, which gives the rest time to come back too.
  const alarms = await db
    .selectFrom('alarms')
    .select(['id', 'deviceId', 'departmentId', 'outageId', 'alertedAt', 'clearedAt'])
    .where((eb) =>
      eb.or([
        eb.and({ clearedAt: null, orgId }),
        eb('clearedAt', '>', now - OFFLINE_AFTER).and('orgId', '=', orgId),
      ]),
    )
    .where('type', 'in', SILENCE_TYPES)
    .execute();
  const nearly = now - OFFLINE_AFTER + SPREAD;
  const fallingSilent = await db
    .selectFrom('devices')
    .select(['id', 'areaId', 'area', 'maintenanceUntil'])
    .where((eb) => eb.and({ orgId, retiredAt: null }))
    .where((eb) => eb('sensorSeenAt', '<=', nearly).or('cameraSeenAt', '<=', nearly))
    .execute();

  const isGathering = ({ alertedAt }: OutageAlarm): boolean =>
    now - (alertedAt ?? 0) <= GATHERS_FOR;
  const isWide = ({ id }: OutageAlarm): boolean =>
    alarms.filter(({ outageId }) => outageId === id).length >= SMALLEST_OUTAGE;
  const excused = new Set(
    fallingSilent.filter((each) => inMaintenance(each, now)).map(({ id }) => id),
  );
  const leaders = alarms
    .filter(({ id, outageId, deviceId }) => id === outageId && !excused.has(deviceId))
    .filter((leader) => isGathering(leader) || isWide(leader));
  const needsAlert = (alarm: OutageAlarm): boolean =>
    followsAnother(alarm)
      ? !leaders.some(({ id }) => id === alarm.outageId)
      : alarm.alertedAt === null;
  const underWay = new Map(
    leaders
      .filter((leader) => leader.clearedAt === null && isGathering(leader))
      .map(({ departmentId, id }) => [departmentId, id]),
  );
  const told = new Set(
    alarms
      .filter((alarm) => alarm.clearedAt === null && !needsAlert(alarm))
      .map(({ deviceId }) => deviceId),
  );
  const untold = new Map<string | null, number>();
  for (const device of fallingSilent) {
    if (told.has(device.id) || inMaintenance(device, now)) continue;
    const { departmentId } = placeOf(directory, device);
    untold.set(departmentId, (untold.get(departmentId) ?? 0) + 1);
  }

  return {
    needsAlert,
    gather({ id, type, departmentId }) {
      if (!isSilenceType(type)) return ALONE;
      const outageId = underWay.get(departmentId);
      if (outageId) return { outageId, waiting: 0 };
      const size = untold.get(departmentId) ?? 0;
      if (size < SMALLEST_OUTAGE) return ALONE;
      underWay.set(departmentId, id);
      return { outageId: id, waiting: 1, others: size - 1 };
    },
  };
}
