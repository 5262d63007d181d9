import { z } from 'zod';

import type { Bilingual, Language } from '../common/language';
import { formatInZone } from '../common/time';

/** What a list is declared with. Its table, filter sheet and export are all drawn from this. */

/** `key` ascends and `-key` descends. */
export type Sort<Key extends string> = Key | `-${Key}`;

export function sortBy<const Key extends string>(
  keys: readonly Key[],
): z.ZodOptional<z.ZodEnum<{ [Value in Sort<Key>]: Value }>> {
  return z.enum(keys.flatMap((key): Sort<Key>[] => [key, `-${key}`])).optional();
}

export function readSort<Key extends string>(sort: Sort<Key>): { key: Key; descending: boolean } {
  return { key: sort.replace(/^-/, '') as Key, descending: sort.startsWith('-') };
}

/** A list's filter and order, as its address and its route both take them. */
export type ListView = { q?: string; sort?: string } & Record<string, string | boolean | undefined>;

export interface Reader {
  language: Language;
  timeZone: string;
}

export type CellValue = string | number | null | undefined | { yuan: number };

export interface Column<Row, FilterKey = string> {
  key: string;
  name: Bilingual;
  /** In points, at the usual text size. */
  width: number;
  /** Takes up the room that is left over. */
  grows?: boolean;
  numeric?: boolean;
  sortable?: boolean;
  filters?: FilterKey[];
  value(row: Row, reader: Reader): CellValue;
}

export type FilterField<Row, View = ListView> = {
  name: Bilingual;
  hint?: Bilingual;
  /** Only a link or a shortcut sets it, so the filter sheet does not offer it. */
  byLink?: boolean;
} & (
  | { kind: 'text' | 'department' | 'area' | 'category' }
  /** `nameIn` serves a reader who may not look people up. */
  | { kind: 'person'; nameIn?(row: Row, id: string): string | null }
  | { kind: 'day'; notBefore?: string }
  /** `onPaper` replaces a name that speaks of "me". */
  | { kind: 'flag'; onPaper?: Bilingual }
  /** It is cleared when the filter that it `dependsOn` changes. */
  | { kind: 'choice'; options(view: View): Record<string, Bilingual>; dependsOn?: string }
  /** The id of one thing, whose name any matching row gives. */
  | { kind: 'subject'; nameIn(row: Row): string | null }
);

type FilterKey<View> = Exclude<keyof View, 'sort'> & string;

export interface List<Row, View> {
  schema: z.ZodType<View> & { shape: Record<string, z.ZodType> };
  /** The order when none is chosen. */
  defaultSort: string;
  /** Every part of the filter has words, so that none can go unnamed. */
  filters: Record<FilterKey<View>, FilterField<Row, View>>;
  columns: Column<Row, FilterKey<View>>[];
}

export const SEARCH = { kind: 'text', name: { zh: '搜索词', en: 'Searched for' } } as const;
export const DEPARTMENT = { kind: 'department', name: { zh: '部门', en: 'Department' } } as const;
export const AREA = { kind: 'area', name: { zh: '区域', en: 'Area' } } as const;
export const FROM = { kind: 'day', name: { zh: '起始日期', en: 'From' } } as const;
export const TO = { kind: 'day', name: { zh: '截止日期', en: 'To' }, notBefore: 'from' } as const;

export function choice(
  name: Bilingual,
  options: Record<string, Bilingual>,
): { kind: 'choice'; name: Bilingual; options: () => Record<string, Bilingual> } {
  return { kind: 'choice', name, options: () => options };
}

export function timeCell(at: string | null, { timeZone }: Reader, pattern?: string): string | null {
  return at && formatInZone(Date.parse(at), timeZone, pattern);
}
