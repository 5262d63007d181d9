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

function partsOf(typed: string): (string | undefined)[] {
  const [, first = '', second = '', year] = YEAR_LAST.exec(typed) ?? [];
  if (year) {
    const [month, date] = [first, second].sort((a, b) => Number(a) - Number(b));
    // 3/4/2027 is in March or in April.
    return Number(date) > 12 || Number(date) === Number(month) ? [year, month, date] : [];
  }
  // A spreadsheet shows October, typed as 2027.10, as 2027.1.
  if (/^\d{4}\.1$/.test(typed)) return [];
  return (YEAR_FIRST.exec(typed) ?? DIGITS_ONLY.exec(typed) ?? []).slice(1);
}

/** A day as people write it. A month alone is its first day, so that no reminder comes late. */
export function dayIn(cell: string, column: Bilingual): Day | null {
  const typed = cell.normalize('NFKC').replace(TIME_OF_DAY, '').replace(/^'|\s/g, '');
  if (!typed) return null;
  const [year, month = '', date = '1'] = partsOf(typed);
  const read = SERIAL.test(typed)
    ? shiftDay('1970-01-01', Number(typed) - 25_569)
    : `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  if (day.safeParse(read).success) return read;
  throw skip(
    `${column.zh}：请按 2027-03-15 的格式填写。`,
    `${column.en}: write a date such as 2027-03-15.`,
  );
}
