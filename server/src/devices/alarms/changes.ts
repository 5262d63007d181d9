import { REVIEW_SOON } from '../../obligations/kind';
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

/** What its climb up the chain depends on. */
const TIMING = [
  'waiting',
  'alertedAt',
  'alertSeverity',
  'escalatedAt',
  'clearedAt',
  'departmentId',
] as const;

function columnsOf(alarm: AlarmRow, keys: readonly (keyof AlarmRow)[]): Partial<AlarmRow> {
  return Object.fromEntries(keys.map((key) => [key, alarm[key]]));
}

export function alarmState(alarm: AlarmRow): Partial<AlarmRow> {
  return columnsOf(alarm, STATE);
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
  const isRetimed = TIMING.some((key) => changed.includes(key));
  const set = { ...columnsOf(is, changed), ...(isRetimed && { reviewAt: REVIEW_SOON }) };
  return changed.length > 0 ? [update('alarms', asRead, set)] : [];
}

/** For an event that names the alarm's state and changes none of it. */
export function unchangedAlarm(alarm: AlarmRow): Write {
  return lock('alarms', alarmState(alarm));
}
