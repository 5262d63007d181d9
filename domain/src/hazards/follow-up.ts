import type { Bilingual } from '../common/language';
import { DAY, dayOf, endOfDay, HOUR, instantOn, isInFuture, shiftDay } from '../common/time';

export const HOURS_BETWEEN_NUDGES = 4;

/** The limit is the hazard's, so that several managers cannot take turns. */
export function wasJustNudged(nudgedAt: number | null, now: number): boolean {
  if (nudgedAt === null || isInFuture(nudgedAt, now)) return false;
  return now < nudgedAt + HOURS_BETWEEN_NUDGES * HOUR;
}

/** This many hazards of one category, in one area or item and within this time, are a repeat. */
export const REPEAT = { count: 3, within: 90 * DAY };

const DAYS_UNTIL_RECHECK = 30;
const DAYS_TO_RECHECK = 7;

export const RECHECK_RESULTS = ['held', 'failed'] as const;
export type RecheckResult = (typeof RECHECK_RESULTS)[number];

export const RECHECK_RESULT_NAMES: Record<RecheckResult, Bilingual> = {
  held: { zh: '整改有效', en: 'The fix held' },
  failed: { zh: '隐患反弹', en: 'It came back' },
};

export const RECHECK_NAME: Bilingual = { zh: '复查', en: 'Re-check' };

/** The start of the day from which a closed major hazard is checked again. */
export function recheckOpensAt(closedAt: number, timeZone: string): number {
  return instantOn(shiftDay(dayOf(closedAt, timeZone), DAYS_UNTIL_RECHECK), timeZone);
}

export function recheckDueAt(opensAt: number, timeZone: string): number {
  return endOfDay(shiftDay(dayOf(opensAt, timeZone), DAYS_TO_RECHECK), timeZone);
}
