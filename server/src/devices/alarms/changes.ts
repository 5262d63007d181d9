import { lock, update, type Write } from '../../platform/db/writes';
import type { AlarmRow } from '../tables';

/** What decisions about an alarm rest on. Its values are left out, as any reading moves them. */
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

/** Stores what differs. It loses its race if the alarm's state, or any of that, has changed. */
export function changeAlarm(was: AlarmRow, is: AlarmRow): Write[] {
  const changed = (Object.keys(is) as (keyof AlarmRow)[]).filter((key) => is[key] !== was[key]);
  // An alarm must not be called quiet or over on the strength of a stale read.
  const ends = changed.includes('quietAt') || changed.includes('clearedAt');
  const asRead = columnsOf(was, [...STATE, ...changed, ...(ends ? (['heardAt'] as const) : [])]);
  return changed.length > 0 ? [update('alarms', asRead, columnsOf(is, changed))] : [];
}

/** For an event that names the alarm's state and changes none of it. */
export function unchangedAlarm(alarm: AlarmRow): Write {
  return lock('alarms', columnsOf(alarm, STATE));
}
