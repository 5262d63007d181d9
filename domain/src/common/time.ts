import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const DEFAULT_TIME_ZONE = 'Asia/Shanghai';

/** `2027-01-06`. Days in this form sort and compare as text. */
export type Day = string;

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** Formats an instant, with a date-fns pattern, as a clock in that zone shows it. */
export function formatInZone(at: number, timeZone: string, pattern = 'yyyy-MM-dd HH:mm'): string {
  return format(new TZDate(at, timeZone), pattern);
}

const MOST_REMEMBERED = 5000;
const remembered = new Map<string, unknown>();

/** Asking Intl about a zone is slow, and nearly every request asks about the same few days. */
function remember<T>(key: string, work: () => T): T {
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  if (!remembered.has(key)) remembered.set(key, work());
  return remembered.get(key) as T;
}

export function dayOf(at: number, timeZone: string): Day {
  const minute = Math.floor(at / MINUTE);
  return remember(`${timeZone} ${minute}`, () => formatInZone(at, timeZone, 'yyyy-MM-dd'));
}

export function shiftDay(from: Day, days: number): Day {
  return toIso(Date.parse(from) + days * DAY).slice(0, 10);
}

/** The instant at which the zone's clocks show that day and `HH:mm`. */
export function instantOn(on: Day, timeZone: string, time = '00:00'): number {
  return remember(`${timeZone} ${on} ${time}`, () => {
    const [year = 0, month = 1, date = 1] = on.split('-').map(Number);
    const [hours = 0, minutes = 0] = time.split(':').map(Number);
    return new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime();
  });
}

/** The first instant after the day. */
export function endOfDay(on: Day, timeZone: string): number {
  return instantOn(shiftDay(on, 1), timeZone);
}

export function toIso(at: number): string;
export function toIso(at: number | null): string | null;
export function toIso(at: number | null): string | null {
  return at === null ? null : new Date(at).toISOString();
}
