import { createHash } from 'node:crypto';

import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import { found } from '@safety/domain/common/refusal';
import type { Question, questionApi } from '@safety/domain/exams/api';
import { type QuestionFields, questionIdentity } from '@safety/domain/exams/question';
import { duplicateQuestion } from '@safety/domain/exams/refusals';
import type { Directory } from '@safety/domain/organisations/directory';

import { changesBetween } from '../audit/changes';
import { chosen } from '../organisations/choices';
import { contains } from '../platform/db/dialect';
import { fromJson, toJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import { insert, type Outcome, update } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import { pageFrom } from '../platform/http/paging';
import { searchable, searchPatterns } from '../platform/search-text';
import { archivableFilter, newArchivable, revise, type Revision } from './archivable';
import type { Archivable } from './tables';

type QuestionRow = Row<'questions'>;

export function questionView(row: QuestionRow): Question {
  const { id, type, text, version } = row;
  return {
    ...{ id, type, text, version },
    options: fromJson(row.options),
    answer: fromJson(row.answer),
    jobTypeIds: fromJson(row.jobTypeIds),
    archived: row.archivedAt !== null,
  };
}

function columnsOf(fields: QuestionFields): Omit<QuestionRow, keyof Archivable> {
  return {
    type: fields.type,
    text: fields.text,
    options: toJson(fields.options),
    answer: toJson(fields.answer),
    jobTypeIds: toJson(fields.jobTypeIds),
    searchText: searchable([fields.text, ...fields.options].join('\n')),
    fingerprint: createHash('sha256').update(questionIdentity(fields)).digest('hex'),
  };
}

type JobTypes = Pick<Directory, 'jobTypes'>;

function describe({ jobTypes }: JobTypes, fields: QuestionFields): Record<string, unknown> {
  return {
    questionType: fields.type,
    jobTypes: fields.jobTypeIds.flatMap((id) => jobTypes.get(id)?.name ?? []),
  };
}

export async function loadQuestion(db: Database, orgId: string, id: string): Promise<QuestionRow> {
  const query = db.selectFrom('questions').selectAll();
  return found(await query.where((eb) => eb.and({ id, orgId })).executeTakeFirst());
}

export async function listQuestions(
  db: Database,
  orgId: string,
  query: QueryOf<typeof questionApi.list>,
): Promise<Page<Question>> {
  const wanted = searchPatterns(query.q).map((pattern) => contains('searchText', pattern));
  if (query.jobTypeId) wanted.push(contains('jobTypeIds', toJson(query.jobTypeId)));
  const rows = await db
    .selectFrom('questions')
    .selectAll()
    .where((eb) => eb.and([archivableFilter('questions', orgId, query), ...wanted]))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return pageFrom(rows, query.limit, ({ id }) => id, questionView);
}

/** The questions in use, with only what matching needs. */
export async function bankOf(
  db: Database,
  orgId: string,
): Promise<Pick<Question, 'id' | 'jobTypeIds'>[]> {
  const query = db.selectFrom('questions').select(['id', 'jobTypeIds']);
  const rows = await query.where(archivableFilter('questions', orgId, {})).execute();
  return rows.map(({ id, jobTypeIds }) => ({ id, jobTypeIds: fromJson(jobTypeIds) }));
}

/** The `questionIdentity` of every question of an organisation, archived ones too. */
export async function questionIdentities(db: Database, orgId: string): Promise<Set<string>> {
  const rows = await db.selectFrom('questions').selectAll().where('orgId', '=', orgId).execute();
  return new Set(rows.map((row) => questionIdentity(questionView(row))));
}

/** A new question and its event. The caller has checked that it is new, and its job types. */
export function newQuestion(
  author: Author,
  directory: JobTypes,
  fields: QuestionFields,
): Outcome<Question> {
  const row = { ...newArchivable(author), ...columnsOf(fields) };
  return {
    writes: [
      insert('questions', row),
      emit('question.create', {
        author,
        entityId: row.id,
        subject: row.text,
        detail: describe(directory, fields),
        seenBy: ['can:question.manage'],
      }),
    ],
    answer: questionView(row),
  };
}

export async function checkQuestion(
  db: Database,
  { orgId, directory }: Caller,
  fields: QuestionFields,
  was?: Question,
): Promise<void> {
  for (const id of fields.jobTypeIds) {
    if (!was?.jobTypeIds.includes(id)) chosen(directory.jobTypes, id, 'jobTypeIds');
  }
  const twin = await db
    .selectFrom('questions')
    .select('id')
    .where((eb) => eb.and({ orgId, fingerprint: columnsOf(fields).fingerprint }))
    .executeTakeFirst();
  if (twin && twin.id !== was?.id) throw duplicateQuestion();
}

export async function editQuestion(
  db: Database,
  caller: Caller,
  id: string,
  revision: Revision<QuestionFields>,
): Promise<Outcome<Question>> {
  const row = await loadQuestion(db, caller.orgId, id);
  const was = questionView(row);
  const { action, ...revised } = revise(row, revision, caller.now);
  const fields = revision.fields ?? was;
  await checkQuestion(db, caller, fields, was);
  const next = { ...columnsOf(fields), ...revised };
  const open = (of: QuestionFields): Record<string, unknown> => ({
    question: of.text,
    ...describe(caller.directory, of),
  });
  const changes = changesBetween(open(was), open(fields));
  const keyChanged = next.options !== row.options || next.answer !== row.answer || undefined;
  if (action === 'update' && !changes && !keyChanged) return { writes: [], answer: was };
  const detail = { ...changes, keyChanged };
  return {
    writes: [
      update('questions', { id, version: row.version }, next),
      emit(`question.${action}`, {
        author: caller,
        entityId: id,
        subject: next.text,
        detail,
        seenBy: ['can:question.manage'],
      }),
    ],
    answer: questionView({ ...row, ...next }),
  };
}
