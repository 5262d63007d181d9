import type { Severity } from '@safety/domain/devices/model';
import { hasThreshold, unmatchedTypes } from '@safety/domain/devices/readings';
import type { Alarm, Device } from '@safety/domain/devices/views';

import type { ColorToken } from '@/lib/theme/colors';

export const SEVERITY_LOOKS = {
  critical: {
    tone: 'error',
    colour: 'major',
    fill: 'bg-major',
    on: 'on-major',
    text: 'text-on-major',
  },
  warning: {
    tone: 'warning',
    colour: 'general',
    fill: 'bg-general',
    on: 'on-general',
    text: 'text-on-general',
  },
} as const satisfies Record<Severity, Record<string, string>>;

/** The device's current alarm. An offline alarm is left out, since the status shows that. */
export function soundingAlarm({ latestAlarm: alarm }: Device): Alarm | null {
  return alarm && !alarm.clearedAt && alarm.source !== 'silence' ? alarm : null;
}

/** The readings that have a threshold but have stopped arriving, though the sensor is online. */
export function stoppedReadings({ sensor, readings, thresholds }: Device): Device['readings'] {
  if (sensor?.status !== 'online') return [];
  return readings.filter((reading) => reading.stale && hasThreshold(thresholds, reading));
}

/** Why the readings of an online device cannot be relied on, if they cannot. */
export function readingTrouble(
  device: Device,
): 'readingsStopped' | 'thresholdUnmatched' | 'readingsOld' | null {
  const { readings } = device;
  if (stoppedReadings(device).length > 0) return 'readingsStopped';
  if (unmatchedTypes(device).length > 0) return 'thresholdUnmatched';
  return readings.length > 0 && readings.every(({ stale }) => stale) ? 'readingsOld' : null;
}

export function stripeOf(device: Device): ColorToken {
  const alarm = soundingAlarm(device);
  if (alarm) return SEVERITY_LOOKS[alarm.severity].colour;
  return device.status === 'online' && !readingTrouble(device) ? 'success-solid' : 'neutral-solid';
}
