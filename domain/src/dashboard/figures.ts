import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import type { Bilingual } from '../common/language';
import type { Period, Span } from '../common/period';
import { type Day, shiftDay } from '../common/time';
import type { HazardLevel, HazardState } from '../hazards/model';

export function monthOf(day: Day): Period {
  const month = day.slice(0, 7);
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(day))}` };
}

/** The day's month and the eleven before it, oldest first. */
export function twelveMonthsTo(day: Day): Period[] {
  const months = [monthOf(day)];
  while (months.length < 12) months.unshift(monthOf(shiftDay(months[0]?.from ?? day, -1)));
  return months;
}

/** Rounded down, so that 100 means all. Null when there is nothing to take a share of. */
function percentOf(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.floor((100 * part) / whole);
}

export function onTimePercent({
  fixed,
  fixedOnTime,
}: Record<'fixed' | 'fixedOnTime', number>): number | null {
  return percentOf(fixedOnTime, fixed);
}

export function completionPercent({
  done,
  pending,
  overdue,
}: Record<'done' | 'pending' | 'overdue', number>): number | null {
  return percentOf(done, done + pending + overdue);
}

/** Carried in + reported − dismissed − fixed = carried out. */
export const BALANCE = ['carriedIn', 'reported', 'dismissed', 'fixed', 'carriedOut'] as const;
export const FIGURES = [...BALANCE, 'cost'] as const;
export type Figure = (typeof FIGURES)[number];

export const FIGURE_NAMES: Record<Figure, Bilingual> = {
  carriedIn: { zh: '上期结转', en: 'Carried in' },
  reported: { zh: '本期排查', en: 'Found' },
  fixed: { zh: '本期整改', en: 'Fixed' },
  carriedOut: { zh: '结转下期', en: 'Carried out' },
  dismissed: { zh: '本期撤销', en: 'Dismissed' },
  cost: { zh: '整改费用', en: 'Money spent' },
};

/** A period's figures, with `cost` in fen. */
export type Figures = Record<Figure, number>;

/** Every time here is the server's, so nothing that arrives later can fall in a period that is over. */
export interface CountedHazard {
  createdAt: number;
  closedAt: number | null;
  state: HazardState;
  attempts: readonly { submittedAt: number; costFen: number }[];
}

/** The level that figures are wanted for, and the hazard's own as the period began and ended. */
interface Levels {
  wanted: HazardLevel;
  atStart: HazardLevel;
  atEnd: HazardLevel;
}

/**
 * What one hazard adds to a period's figures, for all levels or for one. It enters a period at the
 * level that it had first, and leaves at the level that it had last.
 */
export function figuresOf(hazard: CountedHazard, { start, end }: Span, levels?: Levels): Figures {
  const { createdAt, closedAt, state, attempts } = hazard;
  const isOpenAt = (at: number): boolean => createdAt < at && (closedAt ?? Infinity) >= at;
  const isDuring = (at: number | null): boolean => at !== null && start <= at && at < end;
  const countsAtStart = levels?.atStart === levels?.wanted;
  const countsAtEnd = levels?.atEnd === levels?.wanted;

  const paid = attempts.filter(({ submittedAt }) => countsAtEnd && isDuring(submittedAt));
  return {
    carriedIn: Number(countsAtStart && isOpenAt(start)),
    reported: Number(countsAtStart && isDuring(createdAt)),
    fixed: Number(countsAtEnd && state === 'closed' && isDuring(closedAt)),
    carriedOut: Number(countsAtEnd && isOpenAt(end)),
    dismissed: Number(countsAtEnd && state === 'dismissed' && isDuring(closedAt)),
    cost: paid.reduce((sum, { costFen }) => sum + costFen, 0),
  };
}

export function sumOfFigures(parts: readonly Figures[]): Figures {
  const sum = (figure: Figure): number => parts.reduce((total, part) => total + part[figure], 0);
  return Object.fromEntries(FIGURES.map((figure) => [figure, sum(figure)])) as Figures;
}

/** The share that was fixed of what there was to fix. Null if there was nothing. */
export function fixedShare({ fixed, carriedOut }: Figures): number | null {
  return fixed + carriedOut > 0 ? fixed / (fixed + carriedOut) : null;
}
