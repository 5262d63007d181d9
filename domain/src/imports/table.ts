import type { z } from 'zod';

import type { Bilingual, Language } from '../common/language';
import { validationMessages } from '../common/validation';
import { MOST_ROWS } from './api';
import { ambiguousColumns, ambiguousSheets, headerMissing, skip, tableTooLarge } from './refusals';

export interface Sheet {
  name: string;
  /** From the spreadsheet's row 1, blank rows included. */
  rows: string[][];
}

export interface Column {
  title: Bilingual;
  /** Other headers that mean the same, separated by `|`. */
  aliases: string;
  /** Headers that mean nearly the same, and are read only if the table has none of the above. */
  fallbacks?: string;
}

export interface Layout<Key extends string> {
  columns: Record<Key, Column>;
  /** A header has at least one column of each group. */
  needs: [Key, ...Key[]][];
  /** Whether a column is about something else, though its header is a known one. */
  isForeign?: (header: string, before: string[]) => boolean;
}

export interface TableRow<Key extends string> {
  row: number;
  cells: Record<Key, string>;
}

export interface Table<Key extends string> {
  rows: TableRow<Key>[];
  ignoredColumns: string[];
}

export interface FoundTable<Key extends string> extends Table<Key> {
  /** The rows above its header: a title block, if it has one. */
  above: string[][];
}

const ROWS_BEFORE_HEADER = 50;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const SPREADSHEET_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL)!|NAME\?|##+)$/;

/** A word as it is compared: without case, width, spaces, punctuation or a note in brackets. */
function plainWord(word: string): string {
  const bare = word.slice(0, 200).normalize('NFKC').toLowerCase();
  return bare.replace(/(?<=.)[([【].*/s, '').replace(/[^\p{L}\p{N}]/gu, '');
}

/** Looks up what a word means. Each meaning's spellings are separated by `|`. */
export function vocabulary<T>(meanings: [T, string][]): (word: string) => T | undefined {
  const known = new Map(
    meanings.flatMap(([meaning, words]) =>
      words.split('|').map((word) => [plainWord(word), meaning] as const),
    ),
  );
  known.delete('');
  return (word) => known.get(plainWord(word));
}

function tidy(cell: string): string {
  const text = cell.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').trim();
  // Exports write ="…" to stop a spreadsheet from rounding a long number.
  return text.replace(/^="([^"]*)"$/, '$1');
}

function shown(headers: string[]): string[] {
  return headers.filter(Boolean).map((header) => [...header].slice(0, 40).join(''));
}

/** People write a dash or "none" in a cell that has nothing to say. */
export function unlessNone(cell: string): string {
  return /^([-—–/]+|无|n\/a|none)$/i.test(cell) ? '' : cell;
}

export function listIn(cell: string): string[] {
  const items = cell.split(/[,，、;；/／|\n]/).map((item) => item.trim());
  return [...new Set(items.filter(Boolean))];
}

/** Tells which column each header of a row is, if any. */
function headerReader<Key extends string>(
  layout: Layout<Key>,
): (headers: string[]) => (Key | undefined)[] {
  const columns = Object.entries(layout.columns) as [Key, Column][];
  const keyOf = vocabulary(
    columns.map(([key, { title, aliases }]) => [key, `${title.zh}|${title.en}|${aliases}`]),
  );
  const fallbackOf = vocabulary(columns.map(([key, { fallbacks = '' }]) => [key, fallbacks]));
  return (headers) => {
    const own = headers.map((header, at) =>
      (keyOf(header) ?? fallbackOf(header)) && !layout.isForeign?.(header, headers.slice(0, at))
        ? header
        : '',
    );
    const keys = own.map(keyOf);
    return own.map((header, at) => {
      const fallback = fallbackOf(header);
      return keys[at] ?? (keys.includes(fallback) ? undefined : fallback);
    });
  };
}

/** Finds the one sheet with this layout, and reads the rows beneath its header. */
export function tableIn<Key extends string>(sheets: Sheet[], layout: Layout<Key>): FoundTable<Key> {
  const columns = Object.entries(layout.columns) as [Key, Column][];
  const keysOf = headerReader(layout);
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, ROWS_BEFORE_HEADER).map((cells, at) => {
      const headers = cells.map(tidy);
      const keys = keysOf(headers);
      const missing = layout.needs.filter((group) => !group.some((key) => keys.includes(key)));
      return { sheet, at, headers, keys, missing, width: shown(headers).length };
    }),
  );

  function readBelow({ sheet, at, headers, keys }: (typeof candidates)[number]): FoundTable<Key> {
    keys.forEach((key, position) => {
      const first = keys.indexOf(key);
      if (!key || first === position) return;
      const [one = '', other = ''] = shown([headers[first] ?? '', headers[position] ?? '']);
      throw ambiguousColumns(one, other);
    });
    const positions = columns.map(([key]) => [key, keys.indexOf(key)] as const);
    const rows = sheet.rows.flatMap((line, index) => {
      const cells = positions.map(([key, column]) => [key, tidy(line[column] ?? '')] as const);
      // A blank row, or the header again at the top of a printed page.
      if (index <= at || cells.every(([key, cell]) => !cell || keysOf([cell])[0] === key))
        return [];
      return { row: index + 1, cells: Object.fromEntries(cells) as Record<Key, string> };
    });
    if (rows.length > MOST_ROWS) throw tableTooLarge();
    const above = sheet.rows.slice(0, at).map((line) => line.map(tidy));
    return { rows, above, ignoredColumns: shown(headers.filter((_, position) => !keys[position])) };
  }

  const tables = sheets.flatMap((sheet) => {
    const header = candidates.find((each) => each.sheet === sheet && each.missing.length === 0);
    return header ? { name: sheet.name, table: readBelow(header) } : [];
  });
  const filled = tables.filter(({ table }) => table.rows.length > 0);
  if (filled.length > 1) throw ambiguousSheets(filled.map(({ name }) => name));
  const chosen = filled[0] ?? tables[0];
  if (chosen) return chosen.table;

  const [nearest] = candidates.sort(
    (a, b) => a.missing.length - b.missing.length || Math.min(b.width, 2) - Math.min(a.width, 2),
  );
  const [wanted] = (nearest?.missing[0] ?? layout.needs[0]) as [Key];
  const seen = shown(nearest?.headers ?? []).slice(0, 12);
  throw headerMissing(layout.columns[wanted].title, seen.join(' | '));
}

export function checkLegible(cells: Record<string, string>): void {
  const values = Object.values(cells);
  if (values.some((cell) => cell.length > 5000)) {
    throw skip('单元格内容过长。', 'A cell is too long.');
  }
  if (values.some((cell) => cell.includes('\ufffd'))) {
    throw skip('含有乱码，请重新输入。', 'Some characters are garbled. Type them again.');
  }
  if (values.some((cell) => SPREADSHEET_ERROR.test(cell))) {
    throw skip('单元格中是公式错误，而不是内容。', 'A cell holds a formula error, not a value.');
  }
}

/** Applies a form's own rules to a cell, and names the column when they are broken. */
export function parseCell<S extends z.ZodType>(
  schema: S,
  value: unknown,
  title: Bilingual,
): z.output<S> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const why = (language: Language): string | undefined =>
    schema.safeParse(value, { error: validationMessages(language) }).error?.issues[0]?.message;
  throw skip(`${title.zh}：${why('zh')}。`, `${title.en}: ${why('en')}.`);
}
