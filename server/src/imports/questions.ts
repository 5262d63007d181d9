import {
  optionLetter,
  optionsOf,
  QUESTION_TYPE_NAMES,
  questionIdentity,
} from '@safety/domain/exams/question';
import { duplicateQuestion } from '@safety/domain/exams/refusals';
import type { ImportResult } from '@safety/domain/imports/api';
import { QUESTION_LAYOUT, questionIn } from '@safety/domain/imports/questions';
import { repeatOf } from '@safety/domain/imports/refusals';
import { tableIn } from '@safety/domain/imports/table';

import { newQuestion, questionIdentities } from '../exams/questions';
import type { Database } from '../platform/db/tables';
import type { Outcome } from '../platform/db/writes';
import { type ImportCall, importRows } from './rows';
import { readSheets } from './sheets';

export async function importQuestions(
  db: Database,
  call: ImportCall,
): Promise<Outcome<ImportResult>> {
  const { caller, language } = call;
  const table = tableIn(await readSheets(call.file.content), QUESTION_LAYOUT);
  const bank = await questionIdentities(db, caller.orgId);
  const earlier = new Map<string, number>();

  return importRows(call, table, ({ row, cells }, structure) => {
    const { fields, jobTypes } = questionIn(cells);
    const identity = questionIdentity(fields);
    if (bank.has(identity)) throw duplicateQuestion();
    const twin = earlier.get(identity);
    if (twin) throw repeatOf(twin);
    earlier.set(identity, row);

    const jobTypeIds = structure.jobTypeIds(jobTypes);
    const { writes } = newQuestion(caller, structure.directory, { ...fields, jobTypeIds });
    const options = optionsOf(fields, language).map(
      (option, at) => `${fields.answer.includes(at) ? '✓ ' : ''}${optionLetter(at)}. ${option}`,
    );
    const detail = [QUESTION_TYPE_NAMES[fields.type][language], ...options, jobTypes.join(', ')];
    return { writes, answer: { title: fields.text, detail } };
  });
}
