import type { ActionOn } from '@safety/domain/audit/catalogue';
import { found } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';
import type { ExamAttempt } from '@safety/domain/exams/api';
import { scoreOf, standingOf } from '@safety/domain/exams/marking';
import type { Directory } from '@safety/domain/organisations/directory';

import { fromJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import type { Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';

export type AttemptRow = Row<'examAttempts'>;
/** An attempt without its bulky copy of the questions. */
export type Sitting = Omit<AttemptRow, 'questions'>;

const SITTING_COLUMNS = [
  ...(['id', 'orgId', 'examId', 'userId', 'number', 'title', 'passMark', 'key'] as const),
  ...(['answers', 'score', 'startedAt', 'expiresAt', 'submittedAt', 'retakeAllowedAt'] as const),
];

export function marked<A extends Sitting>(attempt: A, submittedAt: number): A {
  const score = scoreOf(fromJson(attempt.key), fromJson(attempt.answers));
  return { ...attempt, score, submittedAt };
}

/** An attempt whose time is up reads as marked, whether or not the worker has come to it. */
export function asOf<A extends Sitting>(attempt: A, now: number): A {
  const expired = attempt.submittedAt === null && attempt.expiresAt <= now;
  return expired ? marked(attempt, attempt.expiresAt) : attempt;
}

/** Earlier attempts first, so that a map made from them holds each latest one. */
export async function sittingsOf(
  db: Database,
  { orgId, now }: Caller,
  of: { examId: string; userId?: string } | { userId: string },
): Promise<Sitting[]> {
  const rows = await db
    .selectFrom('examAttempts')
    .select(SITTING_COLUMNS)
    .where((eb) => eb.and({ orgId, ...of }))
    .orderBy('number')
    .execute();
  return rows.map((row) => asOf(row, now));
}

export async function loadOwnAttempt(
  db: Database,
  caller: Caller,
  id: string,
): Promise<AttemptRow> {
  const { orgId, userId } = caller;
  const query = db.selectFrom('examAttempts').selectAll();
  return found(await query.where((eb) => eb.and({ id, orgId, userId })).executeTakeFirst());
}

/** Papers share questions, so someone who is sitting one is shown no key at all. */
export async function isSitting(db: Database, caller: Caller, besides?: string): Promise<boolean> {
  const own = await sittingsOf(db, caller, { userId: caller.userId });
  return own.some(({ id, submittedAt }) => submittedAt === null && id !== besides);
}

export async function attemptView(
  db: Database,
  caller: Caller,
  row: AttemptRow,
): Promise<ExamAttempt> {
  const attempt = asOf(row, caller.now);
  const { id, examId, userId, title, passMark, score, submittedAt } = attempt;
  const over = submittedAt !== null;
  return {
    ...{ id, examId, userId, title, passMark, score },
    questions: fromJson(attempt.questions),
    answers: fromJson(attempt.answers),
    key: over && !(await isSitting(db, caller, id)) ? fromJson(attempt.key) : null,
    passed: over ? standingOf(attempt) === 'passed' : null,
    startedAt: toIso(attempt.startedAt),
    expiresAt: toIso(attempt.expiresAt),
    submittedAt: over ? toIso(submittedAt) : null,
  };
}

export function attemptEvent(
  author: Author,
  directory: Directory,
  attempt: Sitting,
  action: ActionOn<'exam'>,
): Write {
  const { id, userId, score, passMark } = attempt;
  const examinee = directory.members.get(userId);
  const mark = score === null ? {} : { score, passMark, passed: standingOf(attempt) === 'passed' };
  return emit(`exam.${action}`, {
    author,
    entityId: attempt.examId,
    subject: attempt.title,
    departmentId: examinee?.departmentId,
    detail: { attemptId: id, examineeId: userId, examinee: examinee?.name, ...mark },
    seenBy: [`user:${userId}`],
  });
}
