import { dayOf, formatInZone, HOUR, instantOn, shiftDay } from '../common/time';
import type { Directory, Member, QuietHours } from '../organisations/directory';
import { onDutyAt } from '../shifts/duty';
import type { AlertEvent, Occurrence } from './routing';

export const DEFAULT_QUIET_HOURS: QuietHours = { from: '22:00', to: '07:00' };
export const LONGEST_QUIET_HOURS = 12;

/** What a person has, after a held message arrives, before the matter may escalate. */
const TIME_TO_ACT = HOUR;

const NEVER_HELD: readonly AlertEvent[] = [
  'hazard_reported',
  'hazard_fixed_on_the_spot',
  'hazard_moved',
  'escalated',
  'reminder',
  // It would be too late by the morning.
  'round_due_soon',
];

export function lengthInHours({ from, to }: QuietHours): number {
  const hours = (time: string): number => Number(time.slice(0, 2)) + Number(time.slice(3)) / 60;
  return (hours(to) - hours(from) + 24) % 24;
}

/** Null outside them. */
function endOfQuietHours({ from, to }: QuietHours, timeZone: string, now: number): number | null {
  const time = formatInZone(now, timeZone, 'HH:mm');
  const isQuiet = from < to ? from <= time && time < to : from <= time || time < to;
  if (!isQuiet) return null;
  return instantOn(shiftDay(dayOf(now, timeZone), time < to ? 0 : 1), timeZone, to);
}

/** When this person's SMS and WeChat messages about it go out, or null for at once. */
export function heldUntil(
  directory: Directory,
  { event, subject, urgent, escalatesAt = Infinity }: Occurrence,
  member: Member,
  now: number,
): number | null {
  // Even a warning escalates within the hour.
  if (urgent || subject.kind === 'alarm' || NEVER_HELD.includes(event)) return null;
  if (!member.quietHours) return null;
  const end = endOfQuietHours(member.quietHours, directory.organisation.timeZone, now);
  if (end === null || escalatesAt < end + TIME_TO_ACT) return null;
  return onDutyAt(directory, now).includes(member) ? null : end;
}
