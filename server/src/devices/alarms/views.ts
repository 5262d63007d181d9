import type { AuditEvent } from '@safety/domain/audit/api';
import { type Endpoint, pathTo } from '@safety/domain/common/endpoint';
import { toIso } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import type { Alarm, AlarmDetail } from '@safety/domain/devices/views';
import type { Evidence } from '@safety/domain/evidence/api';

import { historyOf } from '../../audit/history';
import { evidenceOf, evidenceView } from '../../evidence/attach';
import { visibleHazards } from '../../hazards/access';
import type { Database } from '../../platform/db/tables';
import type { Caller } from '../../platform/http/caller';
import { cameraShowing, visibleDevices } from '../queries';
import type { AlarmRow } from '../tables';

const UPS_AND_DOWNS = ['clear', 'reopen', 'ease', 'worsen'];
const MOST_UPS_AND_DOWNS = 20;

export function alarmView(row: AlarmRow): Alarm {
  return {
    id: row.id,
    deviceId: row.deviceId,
    deviceName: row.deviceName,
    areaId: row.areaId,
    area: row.area,
    type: row.type,
    source: row.source,
    severity: row.severity,
    peakSeverity: row.peakSeverity,
    direction: row.direction,
    firstValue: row.firstValue,
    value: row.value,
    peak: row.peak,
    peakAt: toIso(row.peakAt),
    unit: row.unit,
    count: row.count,
    at: toIso(row.at),
    lastAt: toIso(row.lastAt),
    heardAt: toIso(row.heardAt),
    quietAt: toIso(row.quietAt),
    clearedAt: toIso(row.clearedAt),
    clearCause: row.clearCause,
    acknowledgedBy: row.acknowledgedBy,
    acknowledgedByName: row.acknowledgedByName,
    acknowledgedAt: toIso(row.acknowledgedAt),
    outcome: row.outcome,
    note: row.note,
    waiting: row.waiting === 1,
    silenced: row.alertedAt === null,
    inOutage: row.outageId !== null,
    escalationLevel: row.escalationLevel,
    hazardId: row.hazardId,
  };
}

/** `route` and its `id` say through what the caller reaches the file. */
export async function stillOf(
  db: Database,
  alarm: AlarmRow,
  route: Endpoint,
  id: string,
): Promise<Evidence | null> {
  const [still] = await evidenceOf(db, alarm.orgId, alarm.id);
  return still ? evidenceView(still, pathTo(route, { id, evidenceId: still.id })) : null;
}

/** Whatever a person did or was told always shows, however often the sensor has flapped. */
function timelineOf(history: AuditEvent[]): Pick<AlarmDetail, 'timeline' | 'omittedEvents'> {
  const routine = history.filter(
    ({ action, actorId, detail }) =>
      UPS_AND_DOWNS.includes(action) && !actorId && !detail.alarmTold,
  );
  const omitted = new Set(routine.slice(0, -MOST_UPS_AND_DOWNS));
  return { timeline: history.filter((event) => !omitted.has(event)), omittedEvents: omitted.size };
}

export async function alarmDetail(
  db: Database,
  caller: Caller,
  row: AlarmRow,
): Promise<AlarmDetail> {
  const camera = await cameraShowing(db, row, caller.now);
  const devices = await visibleDevices(db, caller)
    .select('id')
    .where('id', 'in', [row.deviceId, camera?.id ?? row.deviceId])
    .execute();
  const hazard = await visibleHazards(db, caller)
    .select('number')
    .where('id', '=', row.hazardId ?? '')
    .executeTakeFirst();
  return {
    ...alarmView(row),
    still: await stillOf(db, row, alarmApi.file, row.id),
    canOpenDevice: devices.some(({ id }) => id === row.deviceId),
    cameraId: devices.find(({ id }) => id === camera?.id)?.id ?? null,
    hazardNumber: hazard?.number ?? null,
    ...timelineOf(await historyOf(db, row.orgId, 'alarm', row.id)),
  };
}
