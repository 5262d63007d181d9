import { isDeepStrictEqual } from 'node:util';

import { checklistFields, type PastedPoints } from '@safety/domain/checklists/api';
import { describePoint, MAX_POINTS, type Point } from '@safety/domain/checklists/point';
import type { Language } from '@safety/domain/common/language';
import type { ImportResult } from '@safety/domain/imports/api';
import {
  checklistsIn,
  pastedChecklist,
  type ReadChecklist,
} from '@safety/domain/imports/checklists';
import { skip } from '@safety/domain/imports/refusals';
import { parseCell } from '@safety/domain/imports/table';

import { newChecklist } from '../checklists/save';
import { fromJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import type { Outcome } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { type ImportCall, importRows } from './rows';
import { readSheets } from './sheets';

const UNTITLED = { zh: '导入的检查表', en: 'Imported checklist' };
const TITLE = { zh: '标题', en: 'Title' };

/** The title block's, with the sheet's name where several sheets share it. */
function titleOf(read: ReadChecklist, all: ReadChecklist[], language: Language): string {
  const name = /^(sheet|工作表)\s*\d*$/i.test(read.sheet) ? '' : read.sheet.trim();
  const isShared = all.some((other) => other !== read && other.title === read.title);
  const parts = [read.title, isShared || !read.title ? name : ''].filter(Boolean);
  return parts.join(' · ') || UNTITLED[language];
}

/** Every point as it was understood, a line each, under its section. */
function outline(points: Point[], language: Language): string {
  return points
    .flatMap((point, at) => {
      const asks = describePoint(point, language);
      const line = `${at + 1}. ${point.text}${asks ? ` (${asks})` : ''}`;
      const opens = point.section && point.section !== points[at - 1]?.section;
      return opens ? [`[${point.section}]`, line] : line;
    })
    .join('\n');
}

export async function importChecklists(
  db: Database,
  call: ImportCall,
): Promise<Outcome<ImportResult>> {
  const { caller, language } = call;
  const sheets = await readSheets(call.file.content);
  const all = checklistsIn(sheets, caller.directory.organisation.categories);
  const stored = await db
    .selectFrom('checklists')
    .innerJoin('checklistVersions as saved', (join) =>
      join.onRef('saved.checklistId', '=', 'id').onRef('saved.version', '=', 'checklists.version'),
    )
    .select(['saved.title', 'saved.points'])
    .where('orgId', '=', caller.orgId)
    .where('archivedAt', 'is', null)
    .execute();
  const library = new Map(stored.map(({ title, points }) => [title, fromJson(points)]));
  const filled = all.filter(({ points }) => points.length > 0);

  // Each checklist is one row to the importer.
  const table = {
    rows: filled.map(({ row }, at) => ({ row, cells: { at: String(at) } })),
    ignoredColumns: [...new Set(all.flatMap(({ ignoredColumns }) => ignoredColumns))],
  };
  const { writes, answer } = await importRows(call, table, ({ cells }) => {
    const read = filled[Number(cells.at)] as ReadChecklist;
    const { points } = read;
    const wanted = titleOf(read, filled, language);
    if (points.length > MAX_POINTS) {
      throw skip(
        `“${wanted}”有 ${points.length} 项，超过 ${MAX_POINTS} 项，请拆成几张工作表。`,
        `“${wanted}” has ${points.length} points. Split it into sheets of at most ${MAX_POINTS}.`,
      );
    }
    let title = wanted;
    for (let copy = 2; library.has(title); copy++) {
      if (isDeepStrictEqual(library.get(title), points)) {
        throw skip(`“${title}”已在检查表库中。`, `“${title}” is already in the library.`);
      }
      title = `${wanted} (${copy})`;
    }
    parseCell(checklistFields.shape.title, title, TITLE);
    library.set(title, points);
    const detail = [outline(points, language)];
    return { writes: newChecklist(caller, { title, points }).writes, answer: { title, detail } };
  });
  const skipped = all.flatMap((read) =>
    read.skipped.map(({ row, reason }) => ({
      row,
      reason: all.length > 1 ? `${read.sheet}: ${reason[language]}` : reason[language],
    })),
  );
  return { writes, answer: { ...answer, skipped: [...answer.skipped, ...skipped] } };
}

/** A spreadsheet copies its cells with tabs between them. Text without any is a point a line. */
export async function readPasted(
  { directory }: Caller,
  text: string,
  language: Language,
): Promise<PastedPoints> {
  const [sheet = { name: '', rows: [] }] = text.includes('\t')
    ? await readSheets(Buffer.from(`\ufeffsep=\t\n${text}`))
    : [{ name: '', rows: text.split(/\r\n?|\n/).map((line) => [line]) }];
  const { title, points, skipped } = pastedChecklist(sheet, directory.organisation.categories);
  return {
    title,
    points,
    skipped: skipped.map(({ row, reason }) => ({ row, reason: reason[language] })),
  };
}
