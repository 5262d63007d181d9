import { day } from '../common/fields';
import type { Bilingual } from '../common/language';
import { type Day, shiftDay } from '../common/time';
import { skip } from './refusals';

const TIME_OF_DAY = /[ T]+\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})[-/.年](\d{1,2})(?:[-/.月](\d{1,2})[日号]?|月)?$/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
/** A spreadsheet's own number for a day, as it shows once the cell has lost its format. */
const SERIAL = /^\d{5}$/;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAMED = /^(\d{1,2})?[-/.]?([a-z]{3})[a-z]*[-/.]?(\d{1,2})?,?(\d{4})$/i;

/** Where the day stands in a date such as 3/4/2027. */
type Order = 'dayFirst' | 'monthFirst';

function tidy(cell: string): string {
  return cell.normalize('NFKC').replace(TIME_OF_DAY, '').replace(/^'|\s/g, '');
}

function orderShownBy(typed: string): Order | undefined {
  const [, first, second] = YEAR_LAST.exec(typed) ?? [];
  if (Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : undefined;
}

function partsOf(typed: string, usual: Order | undefined): (string | undefined)[] {
  const [, first, second, year] = YEAR_LAST.exec(typed) ?? [];
  if (year) {
    const order = orderShownBy(typed) ?? (Number(first) === Number(second) ? 'dayFirst' : usual);
    if (!order) return [];
    return order === 'dayFirst' ? [year, second, first] : [year, first, second];
  }
  const [, before, name, after, ofYear] = MONTH_NAMED.exec(typed) ?? [];
  if (name) return [ofYear, String(MONTHS.indexOf(name.toLowerCase()) + 1), before ?? after];
  // A spreadsheet shows October, typed as 2027.10, as 2027.1.
  if (/^\d{4}\.1$/.test(typed)) return [];
  return (YEAR_FIRST.exec(typed) ?? DIGITS_ONLY.exec(typed) ?? []).slice(1);
}

/**
 * Reads days as people write them. A month alone is its first day, so that no reminder comes late.
 * 3/4/2027 is read only if `allCells`, the table's dates, show one order of day and month.
 */
export function dayReader(allCells: string[]): (cell: string, column: Bilingual) => Day | null {
  const [order, otherOrder] = new Set(allCells.flatMap((cell) => orderShownBy(tidy(cell)) ?? []));
  return (cell, column) => {
    const typed = tidy(cell);
    if (!typed) return null;
    const [year, month = '', date = '1'] = partsOf(typed, otherOrder ? undefined : order);
    const read = SERIAL.test(typed)
      ? shiftDay('1970-01-01', Number(typed) - 25_569)
      : `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
    if (day.safeParse(read).success) return read;
    throw skip(
      `${column.zh}：请按 2027-03-15 的格式填写。`,
      `${column.en}: write a date such as 2027-03-15.`,
    );
  };
}
