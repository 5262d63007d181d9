import { setImmediate } from 'node:timers/promises';

import type { Language } from '@safety/domain/common/language';
import { Refusal } from '@safety/domain/common/refusal';
import { type ImportResult, MOST_PREVIEWED } from '@safety/domain/imports/api';
import { checkLegible, type Table, type TableRow } from '@safety/domain/imports/table';

import { guardDirectory } from '../organisations/directories';
import type { Outcome, Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { type GrowingStructure, growingStructure } from './growing-structure';

const ROWS_AT_A_STRETCH = 200;

export interface ImportCall {
  caller: Caller;
  language: Language;
  query: { dryRun: boolean };
  file: { content: Buffer };
}

type Added = Outcome<{ title: string; detail: (string | null)[] }>;

/** Decides every row. `add` skips its row by throwing a refusal, before it grows the structure. */
export async function importRows<Key extends string>(
  { caller, language, query }: ImportCall,
  { rows, ignoredColumns }: Table<Key>,
  add: (row: TableRow<Key>, structure: GrowingStructure) => Added,
): Promise<Outcome<ImportResult>> {
  const structure = growingStructure(caller);
  const writes: Write[] = [];
  const skipped: ImportResult['skipped'] = [];
  const preview: ImportResult['preview'] = [];
  for (const [at, { row, cells }] of rows.entries()) {
    // An alert must not wait for a long import.
    if (at % ROWS_AT_A_STRETCH === 0) await setImmediate();
    try {
      checkLegible(cells);
      const added = add({ row, cells }, structure);
      const { title, detail } = added.answer;
      writes.push(...added.writes);
      if (preview.length < MOST_PREVIEWED) {
        preview.push({ row, title, detail: detail.filter(Boolean).join(' · ') });
      }
    } catch (error) {
      if (!(error instanceof Refusal) || error.status === 413) throw error;
      skipped.push({ row, reason: error.text[language] });
    }
  }
  const { newDepartments, newJobTypes } = structure;
  const imported = rows.length - skipped.length;
  const commits = !query.dryRun && imported > 0;
  return {
    writes: commits ? [guardDirectory(caller.directory), ...structure.writes, ...writes] : [],
    answer: { imported, skipped, preview, newDepartments, newJobTypes, ignoredColumns },
  };
}
