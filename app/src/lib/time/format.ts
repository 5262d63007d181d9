import type { Language } from '@safety/domain/common/language';
import { DAY, formatInZone, HOUR, MINUTE } from '@safety/domain/common/time';

/** Epoch milliseconds, or ISO 8601 as the API sends it. */
export type Instant = number | string;

export function formatInstant(at: Instant, timeZone: string, pattern?: string): string {
  return formatInZone(new Date(at).getTime(), timeZone, pattern);
}

/** "3 h ago", and the date itself once a month has passed. */
export function formatAgo(at: Instant, now: number, timeZone: string, language: Language): string {
  const age = now - new Date(at).getTime();
  const whole = (unit: number): number => Math.floor(age / unit);
  if (age < MINUTE) return { zh: '刚刚', en: 'just now' }[language];
  if (age < HOUR)
    return { zh: `${whole(MINUTE)} 分钟前`, en: `${whole(MINUTE)} min ago` }[language];
  if (age < DAY) return { zh: `${whole(HOUR)} 小时前`, en: `${whole(HOUR)} h ago` }[language];
  if (age < 30 * DAY) return { zh: `${whole(DAY)} 天前`, en: `${whole(DAY)} d ago` }[language];
  return formatInstant(at, timeZone, 'yyyy-MM-dd');
}
