import { found } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';
import type { AssignedExam, Exam, ExamOutcome, ExamResult } from '@safety/domain/exams/api';
import { isWaiting, standingOf } from '@safety/domain/exams/marking';
import { isExaminee } from '@safety/domain/exams/matching';
import { nothingToRetake } from '@safety/domain/exams/refusals';
import { departmentName, statusOf } from '@safety/domain/organisations/directory';

import { contains } from '../platform/db/dialect';
import type { Database } from '../platform/db/tables';
import { type Outcome, update } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { attemptEvent, type Sitting, sittingsOf } from './attempts';
import { examView, loadExam } from './setup';

function outcomeOf(latest: Sitting | undefined): ExamOutcome {
  return {
    standing: standingOf(latest),
    attemptId: latest?.id ?? null,
    attempts: latest?.number ?? 0,
    score: latest?.score ?? null,
    submittedAt: latest?.submittedAt ? toIso(latest.submittedAt) : null,
    retakeAllowed: Boolean(latest?.retakeAllowedAt),
  };
}

/** An attempt under way stays listed, even if its exam has been archived or reassigned. */
export async function assignedExams(db: Database, caller: Caller): Promise<AssignedExam[]> {
  const { orgId, userId, directory } = caller;
  const member = found(directory.members.get(userId));
  const own = await sittingsOf(db, caller, { userId });
  const latest = new Map(own.map((sitting) => [sitting.examId, sitting]));
  const underWay = own.filter(({ score }) => score === null).map(({ examId }) => examId);
  const rows = await db
    .selectFrom('exams')
    .selectAll()
    .where('orgId', '=', orgId)
    .where((eb) =>
      eb.or([
        ...[userId, ...member.jobTypeIds].map((id) => contains('targetIds', id)),
        ...underWay.map((id) => eb('id', '=', id)),
      ]),
    )
    .orderBy('createdAt', 'desc')
    .execute();
  return rows
    .map(examView)
    .filter((exam) => underWay.includes(exam.id) || (!exam.archived && isExaminee(exam, member)))
    .map(({ id, title, count, passMark, minutes }) => ({
      ...{ id, title, count, passMark, minutes },
      ...outcomeOf(latest.get(id)),
    }))
    .sort((a, b) => Number(isWaiting(b)) - Number(isWaiting(a)));
}

/** Everyone who is to sit the exam, and everyone who has, by name. */
export async function resultsOf(db: Database, caller: Caller, exam: Exam): Promise<ExamResult[]> {
  const { directory, now } = caller;
  const sittings = await sittingsOf(db, caller, { examId: exam.id });
  const latest = new Map(sittings.map((sitting) => [sitting.userId, sitting]));
  return [...directory.members.values()]
    .map((member) => ({
      userId: member.userId,
      name: member.name,
      departmentName: departmentName(directory, member.departmentId),
      assigned: statusOf(member, now) !== 'deactivated' && isExaminee(exam, member),
      ...outcomeOf(latest.get(member.userId)),
    }))
    .filter(({ assigned, attempts }) => assigned || attempts > 0);
}

export async function allowRetake(
  db: Database,
  caller: Caller,
  examId: string,
  userId: string,
): Promise<Outcome<ExamOutcome>> {
  await loadExam(db, caller.orgId, examId);
  const latest = (await sittingsOf(db, caller, { examId, userId })).at(-1);
  if (!latest || latest.score === null) throw nothingToRetake();
  if (latest.retakeAllowedAt !== null) return { writes: [], answer: outcomeOf(latest) };
  const allowed = { retakeAllowedAt: caller.now };
  return {
    writes: [
      update('examAttempts', { id: latest.id, retakeAllowedAt: null }, allowed),
      attemptEvent(caller, caller.directory, latest, 'allow_retake'),
    ],
    answer: outcomeOf({ ...latest, ...allowed }),
  };
}
