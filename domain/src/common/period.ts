import { z } from 'zod';

import { day } from './fields';
import type { Bilingual } from './language';
import { type Day, endOfDay, instantOn } from './time';
import { withMessage } from './validation';

/** Both days count. */
export interface Period {
  from: Day;
  to: Day;
}

/** From the instant `start` up to, and without, `end`. */
export interface Span {
  start: number;
  end: number;
}

export const REVERSED_PERIOD: Bilingual = {
  zh: '不能早于开始日期',
  en: 'This cannot be before the first day',
};

export function isReversed({ from, to }: Partial<Period>): boolean {
  return Boolean(from && to && to < from);
}

/** What every filter by dates extends. Either end may be left open. */
export const periodFilter = z
  .object({ from: day.optional(), to: day.optional() })
  .refine((period) => !isReversed(period), withMessage(REVERSED_PERIOD, ['to']));

export function spanOf({ from, to }: Partial<Period>, timeZone: string): Span {
  return {
    start: from ? instantOn(from, timeZone) : 0,
    end: to ? endOfDay(to, timeZone) : Number.MAX_SAFE_INTEGER,
  };
}
