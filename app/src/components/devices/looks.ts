import type { Severity } from '@safety/domain/devices/model';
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

/** The danger that a device is reporting now. Its silence shows as its status instead. */
export function soundingAlarm({ latestAlarm: alarm }: Device): Alarm | null {
  return alarm && !alarm.clearedAt && alarm.source !== 'silence' ? alarm : null;
}

export function stripeOf(device: Device): ColorToken {
  const alarm = soundingAlarm(device);
  if (alarm) return SEVERITY_LOOKS[alarm.severity].colour;
  return device.status === 'online' ? 'success-solid' : 'neutral-solid';
}
