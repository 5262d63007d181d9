export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far the clocks of one installation's machines may differ. */
export const CLOCK_TOLERANCE = 60 * SECOND;

/** True of a time that was stored before the clock was set back, which says nothing about now. */
export function isInFuture(at: number, now: number): boolean {
  return at > now + CLOCK_TOLERANCE;
}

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

const clocks = new Map<string, Intl.DateTimeFormat>();

/**
 * What the zone's clocks show, given as the instant at which UTC's show the same. Hermes, which
 * runs the phone app, can tell that but not a zone's offset, which @date-fns/tz depends on.
 */
function clockReading(at: number, timeZone: string): number {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  clocks.set(timeZone, clock);
  const fields = clock.format(at).match(/\d+/g)?.map(Number) ?? [];
  const [month = 1, date, year = 0, hours = 0, minutes, seconds] = fields;
  // Some engines call the hour after midnight 24.
  return Date.UTC(year, month - 1, date, hours % 24, minutes, seconds);
}

/**
 * An instant as a clock in that zone shows it. A pattern is made of yyyy, MM, dd, HH, mm, ss,
 * xxx (the offset, as +08:00) and 'quoted text'.
 */
export function formatInZone(at: number, timeZone: string, pattern = 'yyyy-MM-dd HH:mm'): string {
  const reading = clockReading(at, timeZone);
  const [yyyy, MM, dd, HH, mm, ss] = toIso(reading).split(/\D/);
  const offset = Math.round((reading - at) / MINUTE) * MINUTE;
  const xxx = (offset < 0 ? '-' : '+') + toIso(Math.abs(offset)).slice(11, 16);
  const fields: Record<string, string | undefined> = { yyyy, MM, dd, HH, mm, ss, xxx };
  return pattern.replace(/'([^']*)'|([a-z])\2*/gi, (token, quoted?: string) => {
    const text = quoted ?? fields[token];
    if (text === undefined) throw new RangeError(`A time's pattern cannot hold ${token}`);
    return text;
  });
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

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

/**
 * The instant at which the zone's clocks show that day and `HH:mm`. Of a time that they repeat it
 * is the first, and one that they skip moves on with them.
 */
export function instantOn(on: Day, timeZone: string, time = '00:00'): number {
  return remember(`${timeZone} ${on} ${time}`, () => {
    const [hours = 0, minutes = 0] = time.split(':').map(Number);
    const wanted = Date.parse(on) + hours * HOUR + minutes * MINUTE;
    const byOffsetAt = (at: number): number => wanted - (clockReading(at, timeZone) - at);
    const [before, after] = [byOffsetAt(wanted - DAY), byOffsetAt(wanted + DAY)];
    return [before, after].find((at) => clockReading(at, timeZone) === wanted) ?? before;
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
