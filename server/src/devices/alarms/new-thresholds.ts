import { directionOf } from '@safety/domain/devices/alarm-rules';
import { isStale } from '@safety/domain/devices/readings';
import { judgeReading } from '@safety/domain/devices/thresholds';

import { fromJson, toJson } from '../../platform/db/json';
import { update, type Write } from '../../platform/db/writes';
import type { Caller } from '../../platform/http/caller';
import type { AlarmRow, DeviceRow } from '../tables';
import { raiseAlarm } from './lifecycle';

/** A sensor that reports only on change may not repeat a reading that a new threshold is past. */
export function alarmOnCurrentReadings(
  { directory, now }: Caller,
  device: DeviceRow,
  active: AlarmRow[],
): Write[] {
  const thresholds = fromJson(device.thresholds);
  const gauges = fromJson(device.gauges);
  const writes: Write[] = [];
  for (const gauge of gauges) {
    const { type, value, unit, at } = gauge;
    const { verdict: severity } = judgeReading(thresholds, gauge, gauge);
    if (severity === 'normal' || severity === 'unchanged') continue;
    if (isStale(at, device.staleAfterMinutes, now)) continue;
    if (active.some((alarm) => alarm.type === type)) continue;
    gauge.tripped = true;
    const direction = directionOf(thresholds, type, value);
    const signal = { type, value, unit, severity, direction, source: 'threshold' } as const;
    writes.push(...raiseAlarm(directory, device, signal, now));
  }
  if (writes.length === 0) return [];
  const asRead = { id: device.id, gauges: device.gauges };
  return [update('devices', asRead, { gauges: toJson(gauges) }), ...writes];
}
