import { found } from '@safety/domain/common/refusal';
import type { Exam, ExamSettings } from '@safety/domain/exams/api';
import { shortfallsOf } from '@safety/domain/exams/matching';
import { tooFewQuestions } from '@safety/domain/exams/refusals';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { changesBetween } from '../audit/changes';
import { chosen, chosenMember } from '../organisations/choices';
import { fromJson, toJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import { insert, type Outcome, update } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { newArchivable, revise, type Revision } from './archivable';
import { bankOf } from './questions';

export function examView(row: Row<'exams'>): Exam {
  const { id, title, mode, count, passMark, minutes, version } = row;
  const [targetIds, archived] = [fromJson(row.targetIds), row.archivedAt !== null];
  return { id, title, mode, targetIds, count, passMark, minutes, archived, version };
}

export async function loadExam(db: Database, orgId: string, id: string): Promise<Row<'exams'>> {
  const query = db.selectFrom('exams').selectAll();
  return found(await query.where((eb) => eb.and({ id, orgId })).executeTakeFirst());
}

function describe(directory: Directory, exam: ExamSettings): Record<string, unknown> {
  const { mode, targetIds } = exam;
  return {
    name: exam.title,
    examinees: mode === 'person' ? targetIds.map((id) => memberName(directory, id)) : null,
    jobTypes: mode === 'jobType' ? targetIds.map((id) => directory.jobTypes.get(id)?.name) : null,
    questionCount: exam.count,
    passMark: exam.passMark,
    timeLimit: exam.minutes,
  };
}

/** Only new targets must be present, so an exam can still be edited after someone has left. */
async function checkSettings(
  db: Database,
  { orgId, directory, now }: Caller,
  exam: ExamSettings,
  was?: Exam,
): Promise<void> {
  const known = new Set(was?.mode === exam.mode ? was.targetIds : []);
  for (const id of exam.targetIds.filter((target) => !known.has(target))) {
    if (exam.mode === 'person') chosenMember(directory, id, 'targetIds', now);
    else chosen(directory.jobTypes, id, 'targetIds');
  }
  const shortfalls = shortfallsOf(exam, directory, await bankOf(db, orgId), now);
  if (shortfalls.length > 0) throw tooFewQuestions(exam.count, shortfalls);
}

export async function createExam(
  db: Database,
  caller: Caller,
  exam: ExamSettings,
): Promise<Outcome<Exam>> {
  await checkSettings(db, caller, exam);
  const row = { ...newArchivable(caller), ...exam, targetIds: toJson(exam.targetIds) };
  return {
    writes: [
      insert('exams', row),
      emit('exam.create', {
        author: caller,
        entityId: row.id,
        subject: row.title,
        detail: describe(caller.directory, exam),
        seenBy: ['can:member'],
      }),
    ],
    answer: examView(row),
  };
}

export async function editExam(
  db: Database,
  caller: Caller,
  id: string,
  revision: Revision<ExamSettings>,
): Promise<Outcome<Exam>> {
  const { orgId, directory, now } = caller;
  const row = await loadExam(db, orgId, id);
  const was = examView(row);
  const { action, ...revised } = revise(row, revision, now);
  const exam = { ...was, ...revision.fields };
  const next = {
    ...row,
    ...revision.fields,
    ...revised,
    targetIds: toJson(exam.targetIds),
  };
  if (next.archivedAt === null || revision.fields) await checkSettings(db, caller, exam, was);
  const detail = { ...changesBetween(describe(directory, was), describe(directory, exam)) };
  if (action === 'update' && !detail.after && next.targetIds === row.targetIds) {
    return { writes: [], answer: was };
  }
  return {
    writes: [
      update('exams', { id, version: row.version }, next),
      emit(`exam.${action}`, {
        author: caller,
        entityId: id,
        subject: next.title,
        detail,
        seenBy: ['can:member'],
      }),
    ],
    answer: examView(next),
  };
}
