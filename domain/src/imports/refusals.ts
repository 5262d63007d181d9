import type { Bilingual } from '../common/language';
import { Refusal } from '../common/refusal';
import { MOST_ROWS } from './api';

export const unreadableTable = (): Refusal =>
  new Refusal(400, 'unreadable_table', {
    zh: '无法读取此文件，它可能已损坏、设有密码或不是表格。请另存为 .xlsx 后再试。',
    en: 'This file cannot be read. It may be damaged, password-protected or not a table. Save it as .xlsx and try again.',
  });

export const tableTooLarge = (): Refusal =>
  new Refusal(413, 'table_too_large', {
    zh: `表格过大。请拆分文件，每次最多 ${MOST_ROWS} 行，并删除用不到的工作表和列。`,
    en: `This table is too large. Split it into files of at most ${MOST_ROWS} rows, without sheets and columns that are not needed.`,
  });

export interface FarRow {
  sheet: string;
  row: number;
}

export const rowTooFarDown = ({ sheet, row }: FarRow): Refusal =>
  new Refusal(413, 'row_too_far_down', {
    zh: `工作表“${sheet}”第 ${row} 行有内容，已超出可读取的范围。请删除其上方的空行，或拆分文件，每次最多 ${MOST_ROWS} 行。`,
    en: `Row ${row} of “${sheet}” is too far down to be read. Delete the blank rows above it, or split the table into files of at most ${MOST_ROWS} rows.`,
  });

export const tooManyNewNames = (most: number): Refusal =>
  new Refusal(413, 'too_many_new_names', {
    zh: `此文件将新建超过 ${most} 个部门和工种。请检查这两列，或拆分文件。`,
    en: `This file would create more than ${most} departments and job types. Check those columns, or split the file.`,
  });

export const unclosedQuote = (row: number): Refusal =>
  new Refusal(400, 'unclosed_quote', {
    zh: `第 ${row} 行的引号没有闭合，其后的内容无法读取。`,
    en: `A quotation mark in row ${row} is never closed, so the rows after it cannot be read.`,
  });

export const headerMissing = (wanted: Bilingual, seen: string): Refusal =>
  new Refusal(400, 'header_missing', {
    zh: `找不到“${wanted.zh}”列。读到的表头是：${seen || '（空）'}。请按模板修改表头；如显示为乱码，请另存为 .xlsx。`,
    en: `No column is headed “${wanted.en}”. The header reads: ${seen || '(nothing)'}. Name the columns as in the template. If this looks garbled, save the file as .xlsx.`,
  });

export const ambiguousColumns = (first: string, second: string): Refusal =>
  new Refusal(400, 'ambiguous_columns', {
    zh: `“${first}”和“${second}”两列含义相同。请删除其中一列，或改用别的列名。`,
    en: `The columns “${first}” and “${second}” mean the same. Delete or rename one of them.`,
  });

export const ambiguousSheets = (names: string[]): Refusal =>
  new Refusal(400, 'ambiguous_sheets', {
    zh: `多个工作表都有可导入的内容：${names.join('、')}。请只保留一个。`,
    en: `Several sheets hold rows to import: ${names.join(', ')}. Keep only one.`,
  });

/** Why one row is left out. Answers are stored, so a reason never quotes a phone or ID number. */
export const skip = (zh: string, en: string): Refusal =>
  new Refusal(400, 'row_skipped', { zh, en });

export const repeatOf = (row: number): Refusal =>
  skip(`与第 ${row} 行重复。`, `Repeats row ${row}.`);
