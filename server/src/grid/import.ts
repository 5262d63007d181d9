import { isUtf8 } from 'node:buffer';

import type { AnswerOf, BodyOf } from '@safety/domain/common/endpoint';
import type { Bilingual } from '@safety/domain/common/language';
import { invalidInput, Refusal } from '@safety/domain/common/refusal';
import { parseInput } from '@safety/domain/common/validation';
import { cellApi } from '@safety/domain/grid/cells-api';
import { type Outline, readOutlines } from '@safety/domain/grid/geojson';
import { cellNameTaken, notGeoJson, tooManyFeatures } from '@safety/domain/grid/refusals';
import { type Datum, geometry, NOT_AN_AREA } from '@safety/domain/grid/shape';

import type { Database } from '../platform/db/tables';
import type { Outcome, Write } from '../platform/db/writes';
import type { DecidingCall } from '../platform/http/routes';
import { governmentOf, newCell } from './cells';

const MOST_FEATURES = 1000;

const NO_NAME: Bilingual = {
  zh: '缺少名称：请添加 name 或“名称”属性',
  en: 'It has no name. Give it a property called "name"',
};

function checked(
  outline: Outline,
  datum: Datum,
  taken: Set<string>,
): BodyOf<typeof cellApi.create> {
  if (!geometry.safeParse(outline.geometry).success) throw invalidInput(NOT_AN_AREA);
  if (!outline.name) throw invalidInput(NO_NAME);
  if (taken.has(outline.name)) throw cellNameTaken();
  return parseInput(cellApi.create.body, { name: outline.name, shape: outline.geometry, datum });
}

export async function importCells(
  db: Database,
  { caller, file, query, language }: DecidingCall<typeof cellApi.import>,
): Promise<Outcome<AnswerOf<typeof cellApi.import>>> {
  const existing = db
    .selectFrom('gridCells')
    .select('name')
    .where('orgId', '=', governmentOf(caller));
  const outlines = isUtf8(file.content) && readOutlines(new TextDecoder().decode(file.content));
  if (!outlines) throw notGeoJson();
  if (outlines.length > MOST_FEATURES) throw tooManyFeatures(MOST_FEATURES);

  const taken = new Set((await existing.execute()).map(({ name }) => name));
  const writes: Write[] = [];
  const names: string[] = [];
  const skipped: { row: number; reason: string }[] = [];
  for (const [index, outline] of outlines.entries()) {
    try {
      const cell = checked(outline, query.datum, taken);
      if (!query.dryRun) writes.push(...(await newCell(caller, cell)).writes);
      taken.add(cell.name);
      names.push(cell.name);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push({ row: index + 1, reason: error.text[language] });
    }
  }
  return { writes, answer: { imported: names.length, names, skipped } };
}
