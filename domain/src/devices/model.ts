import type { Bilingual } from '../common/language';
import { DAY, MINUTE } from '../common/time';

export const OFFLINE_AFTER = 5 * MINUTE;
/**
 * After this long without a signal, an alarm's state is unknown and the next signal alerts again.
 */
export const QUIET_AFTER = 10 * MINUTE;
export const DEFAULT_STALE_AFTER_MINUTES = 10;
export const RAW_READINGS_KEPT = 2 * DAY;
export const THINNED_READINGS_KEPT = 400 * DAY;

export const MAX_MESSAGE_BYTES = 4096;
/** Of each kind, so that a flood of readings cannot shut out an alarm. */
export const MAX_MESSAGES_A_MINUTE = 1200;
/** Types of reading, and of active alarm, on one device. */
export const MAX_TYPES = 20;

export const DEVICE_KINDS = ['sensor', 'camera', 'both'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];
export const KIND_NAMES: Record<DeviceKind, Bilingual> = {
  sensor: { zh: '传感器', en: 'Sensor' },
  camera: { zh: '摄像头', en: 'Camera' },
  both: { zh: '摄像头和传感器', en: 'Camera and sensor' },
};

export const DEVICE_STATUSES = ['online', 'offline'] as const;
export type DeviceStatus = (typeof DEVICE_STATUSES)[number];

export const SEVERITIES = ['warning', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];
export const SEVERITY_NAMES: Record<Severity, Bilingual> = {
  warning: { zh: '警告', en: 'Warning' },
  critical: { zh: '紧急', en: 'Critical' },
};

/** The side of a threshold on which the danger lies. */
export const DIRECTIONS = ['above', 'below'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Who raised it: the device, a threshold on its readings, or its silence. */
export const ALARM_SOURCES = ['device', 'threshold', 'silence'] as const;
export type AlarmSource = (typeof ALARM_SOURCES)[number];

/** Alarm types that only the server raises. */
export const SILENCE_TYPES = ['offline', 'camera_offline'] as const;
export type SilenceType = (typeof SILENCE_TYPES)[number];

const STALE = 'stale:';

/** `stale:gas` is the alarm that gas readings have stopped. */
export function staleAlarmType(readingType: string): string {
  return STALE + readingType;
}

/** The type of reading whose stopping an alarm is about, if it is about one. */
export function staleTypeOf(alarmType: string): string | null {
  return alarmType.startsWith(STALE) ? alarmType.slice(STALE.length) : null;
}

export const CLEAR_CAUSES = [
  'device',
  'normal',
  'reversed',
  'person',
  // Only on alarms that release 0.1.0 stored.
  'quiet',
  'returned',
  'resumed',
  'gap_allowed',
  'unwatched',
  'retired',
] as const;
export type ClearCause = (typeof CLEAR_CAUSES)[number];
export const CLEAR_CAUSE_NAMES: Record<ClearCause, Bilingual> = {
  device: { zh: '设备报告已恢复', en: 'The device said so' },
  normal: { zh: '读数恢复正常', en: 'Readings returned to normal' },
  reversed: { zh: '读数越过了另一侧的阈值', en: 'Readings crossed the opposite threshold' },
  person: { zh: '人工确认险情已排除', en: 'A person confirmed that it is over' },
  quiet: { zh: '10 分钟未再报警', en: 'Ten quiet minutes' },
  returned: { zh: '设备重新上线', en: 'It came back online' },
  resumed: { zh: '读数恢复上报', en: 'Readings came again' },
  gap_allowed: { zh: '已放宽读数的最长间隔', en: 'A longer gap in readings was allowed' },
  unwatched: { zh: '阈值已删除', en: 'Its threshold was removed' },
  retired: { zh: '设备已停用', en: 'The device was retired' },
};

export const OUTCOMES = ['checking', 'resolved', 'false_alarm', 'test', 'hazard'] as const;
export type AlarmOutcome = (typeof OUTCOMES)[number];
export const OUTCOME_NAMES: Record<AlarmOutcome, Bilingual> = {
  checking: { zh: '已安排现场核查', en: 'Someone is checking' },
  resolved: { zh: '已现场处置', en: 'Dealt with on site' },
  false_alarm: { zh: '误报', en: 'False alarm' },
  test: { zh: '测试或检修', en: 'Test or maintenance' },
  hazard: { zh: '已上报隐患', en: 'Reported as a hazard' },
};

/** "Someone is checking" is the one outcome that a later one may replace. */
export function isUndecided({ outcome }: { outcome: AlarmOutcome | null }): boolean {
  return outcome === null || outcome === 'checking';
}

export const TYPE_NAMES = new Map<string, Bilingual>([
  ['offline', { zh: '设备离线', en: 'Device offline' }],
  ['camera_offline', { zh: '摄像头离线', en: 'Camera offline' }],
  ['gas', { zh: '可燃气体', en: 'Gas' }],
  ['smoke', { zh: '烟雾', en: 'Smoke' }],
  ['fire', { zh: '火焰', en: 'Fire' }],
  ['co', { zh: '一氧化碳', en: 'Carbon monoxide' }],
  ['h2s', { zh: '硫化氢', en: 'Hydrogen sulphide' }],
  ['oxygen', { zh: '氧含量', en: 'Oxygen' }],
  ['dust', { zh: '粉尘', en: 'Dust' }],
  ['temperature', { zh: '温度', en: 'Temperature' }],
  ['humidity', { zh: '湿度', en: 'Humidity' }],
  ['pressure', { zh: '压力', en: 'Pressure' }],
  ['water', { zh: '水位', en: 'Water level' }],
  ['motion', { zh: '人员闯入', en: 'Motion' }],
  ['test', { zh: '测试报警', en: 'Test alarm' }],
]);

export function isSilenceType(type: string): type is SilenceType {
  return (SILENCE_TYPES as readonly string[]).includes(type);
}

const DEVICE_TYPES = [...TYPE_NAMES.keys()].filter((type) => !isSilenceType(type));

/** The known types that have a value to put a threshold on. */
export const READING_TYPES = DEVICE_TYPES.filter((type) => !['motion', 'test'].includes(type));

const TYPES_BY_NAME = new Map(
  DEVICE_TYPES.flatMap((type) =>
    Object.values(typeName(type)).map((name) => [name.toLowerCase(), type]),
  ),
);

/** The type that a text stands for: `可燃气体` and `Gas` are both `gas`. */
export function typeNamed(text: string): string {
  const name = text.toLowerCase();
  return TYPES_BY_NAME.get(name) ?? name;
}

/** A device may use any type. The common ones are translated. */
export function typeName(type: string): Bilingual {
  const stale = staleTypeOf(type);
  if (stale !== null) {
    const { zh, en } = typeName(stale);
    return { zh: `${zh}读数中断`, en: `${en} readings stopped` };
  }
  return TYPE_NAMES.get(type) ?? { zh: type, en: type };
}

export function formatValue(value: number, unit: string | null): string {
  const digits = Math.abs(value) < 1 ? value.toPrecision(3) : value.toFixed(2);
  return [String(Number(digits)), unit].filter(Boolean).join(' ');
}
