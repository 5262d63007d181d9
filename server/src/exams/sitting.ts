import { randomInt, randomUUID } from 'node:crypto';

import { found, notFound } from '@safety/domain/common/refusal';
import { MINUTE } from '@safety/domain/common/time';
import type { ExamAttempt, GivenAnswers, Question } from '@safety/domain/exams/api';
import { draw, isExaminee, poolFor } from '@safety/domain/exams/matching';
import { isPossibleAnswer } from '@safety/domain/exams/question';
import {
  alreadySat,
  answerMisfits,
  attemptOver,
  paperUnavailable,
} from '@safety/domain/exams/refusals';

import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Outcome, update, type Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { drainRows } from '../platform/jobs/each-row';
import {
  asOf,
  attemptEvent,
  type AttemptRow,
  attemptView,
  loadOwnAttempt,
  marked,
  sittingsOf,
} from './attempts';
import { bankOf, questionView } from './questions';
import { examView, loadExam } from './setup';

async function questionsInOrder(db: Database, ids: string[]): Promise<Question[]> {
  const rows = await db.selectFrom('questions').selectAll().where('id', 'in', ids).execute();
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(questionView);
}

export async function startAttempt(
  db: Database,
  caller: Caller,
  examId: string,
): Promise<Outcome<ExamAttempt>> {
  const { orgId, userId, directory, now } = caller;
  const latest = (await sittingsOf(db, caller, { examId, userId })).at(-1);
  if (latest?.submittedAt === null) {
    const underWay = await loadOwnAttempt(db, caller, latest.id);
    return { writes: [], answer: await attemptView(db, caller, underWay) };
  }
  const exam = examView(await loadExam(db, orgId, examId));
  const member = found(directory.members.get(userId));
  if (exam.archived || !isExaminee(exam, member)) throw notFound();
  if (latest?.retakeAllowedAt === null) throw alreadySat();
  const pool = poolFor(exam, member, await bankOf(db, orgId)).map(({ id }) => id);
  if (pool.length < exam.count) throw paperUnavailable();
  const paper = await questionsInOrder(db, draw(pool, exam.count, randomInt));
  const row = {
    ...{ id: randomUUID(), orgId, examId, userId },
    number: (latest?.number ?? 0) + 1,
    title: exam.title,
    passMark: exam.passMark,
    questions: toJson(paper.map(({ id, type, text, options }) => ({ id, type, text, options }))),
    key: toJson(paper.map(({ answer }) => answer)),
    answers: toJson(paper.map(() => [])),
    score: null,
    startedAt: now,
    expiresAt: now + exam.minutes * MINUTE,
    submittedAt: null,
    retakeAllowedAt: null,
  };
  return {
    writes: [insert('examAttempts', row), attemptEvent(caller, directory, row, 'start')],
    answer: await attemptView(db, caller, row),
  };
}

function withAnswers(attempt: AttemptRow, given: GivenAnswers): AttemptRow {
  const questions = fromJson(attempt.questions);
  const answers = fromJson(attempt.answers);
  for (const { index, choices } of given) {
    const question = questions[index];
    if (!question || !isPossibleAnswer(question, choices)) throw answerMisfits();
    answers[index] = choices;
  }
  return { ...attempt, answers: toJson(answers) };
}

/**
 * Fails as a lost race if another answer or the marking came first, so a score always fits its
 * answers.
 */
function advance(was: AttemptRow, { answers, score, submittedAt }: AttemptRow): Write {
  const unchanged = { id: was.id, answers: was.answers, submittedAt: null };
  return update('examAttempts', unchanged, { answers, score, submittedAt });
}

export async function saveAnswers(
  db: Database,
  caller: Caller,
  id: string,
  given: GivenAnswers,
): Promise<Write> {
  const was = await loadOwnAttempt(db, caller, id);
  if (asOf(was, caller.now).submittedAt !== null) throw attemptOver();
  return advance(was, withAnswers(was, given));
}

export async function submitAttempt(
  db: Database,
  caller: Caller,
  id: string,
  given: GivenAnswers,
): Promise<Outcome<ExamAttempt>> {
  const was = await loadOwnAttempt(db, caller, id);
  if (asOf(was, caller.now).submittedAt !== null) {
    return { writes: [], answer: await attemptView(db, caller, was) };
  }
  const is = marked(withAnswers(was, given), caller.now);
  return {
    writes: [advance(was, is), attemptEvent(caller, caller.directory, is, 'submit')],
    answer: await attemptView(db, caller, is),
  };
}

/** Marks every attempt whose time is up, on the answers that were saved. */
export async function markExpired(services: Services, now: number): Promise<void> {
  const expired = services.db
    .selectFrom('examAttempts')
    .selectAll()
    .where('submittedAt', 'is', null)
    .where('expiresAt', '<=', now);
  const mark = async (was: AttemptRow): Promise<void> => {
    const [is, directory] = [asOf(was, now), await services.directoryOf(was.orgId)];
    const event = attemptEvent(system(was.orgId, now), directory, is, 'expire');
    await services.commit([advance(was, is), event]);
  };
  await drainRows((limit) => expired.limit(limit).execute(), mark);
}
