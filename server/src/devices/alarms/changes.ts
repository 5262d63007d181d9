import { lock, update, type Write } from '../../platform/db/writes';
import type { AlarmRow } from '../tables';

/** The columns that decisions depend on. Values are left out, since every reading changes them. */
const STATE = [
  'id',
  'severity',
  'alertedAt',
  'escalatedAt',
  'acknowledgedAt',
  'outcome',
  'quietAt',
  'clearedAt',
  'departmentId',
  'areaId',
] as const;

function columnsOf(alarm: AlarmRow, keys: readonly (keyof AlarmRow)[]): Partial<AlarmRow> {
  return Object.fromEntries(keys.map((key) => [key, alarm[key]]));
}

/**
 * Stores the changed columns. Fails as a lost race if they or the alarm's state have changed since
 * the read.
 */
export function changeAlarm(was: AlarmRow, is: AlarmRow): Write[] {
  const changed = (Object.keys(is) as (keyof AlarmRow)[]).filter((key) => is[key] !== was[key]);
  // A signal that arrived since the read must stop the alarm from being marked quiet or cleared.
  const ends = changed.includes('quietAt') || changed.includes('clearedAt');
  const asRead = columnsOf(was, [...STATE, ...changed, ...(ends ? (['heardAt'] as const) : [])]);
  return changed.length > 0 ? [update('alarms', asRead, columnsOf(is, changed))] : [];
}

/** For an event that names the alarm's state and changes none of it. */
export function unchangedAlarm(alarm: AlarmRow): Write {
  return lock('alarms', columnsOf(alarm, STATE));
}
