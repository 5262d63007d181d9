import { CLOCK_TOLERANCE, SECOND } from '@safety/domain/common/time';
import { examApi, questionApi, sittingApi } from '@safety/domain/exams/api';
import { shortfallsOf } from '@safety/domain/exams/matching';
import { bankClosed } from '@safety/domain/exams/refusals';
import { sql } from 'kysely';

import type { Services } from '../organisations/directories';
import type { Database } from '../platform/db/tables';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { numberBelow, pageFrom } from '../platform/http/paging';
import { decide, respond, type Route } from '../platform/http/routes';
import { archivableFilter } from './archivable';
import { attemptView, isSitting, loadOwnAttempt } from './attempts';
import {
  bankOf,
  checkQuestion,
  editQuestion,
  listQuestions,
  loadQuestion,
  newQuestion,
  questionView,
} from './questions';
import { allowRetake, assignedExams, resultsOf } from './results';
import { createExam, editExam, examView, loadExam } from './setup';
import { markExpired, saveAnswers, startAttempt, submitAttempt } from './sitting';

function questionRoutes(db: Database): Route[] {
  /** Admins and authors sit exams too, and the bank holds the key. */
  async function admit(caller: Caller): Promise<void> {
    if (await isSitting(db, caller)) throw bankClosed();
  }
  return [
    respond(questionApi.list, async ({ caller, query }) => {
      await admit(caller);
      return listQuestions(db, caller.orgId, query);
    }),
    respond(questionApi.get, async ({ caller, params }) => {
      await admit(caller);
      return questionView(await loadQuestion(db, caller.orgId, params.id));
    }),
    decide(questionApi.create, async ({ caller, body }) => {
      await checkQuestion(db, caller, body);
      return newQuestion(caller, caller.directory, body);
    }),
    decide(questionApi.update, async ({ caller, params, body: { version, ...fields } }) => {
      await admit(caller);
      return editQuestion(db, caller, params.id, { fields, version });
    }),
    decide(questionApi.setArchived, async ({ caller, params, body }) => {
      await admit(caller);
      return editQuestion(db, caller, params.id, body);
    }),
  ];
}

function examRoutes(db: Database): Route[] {
  return [
    respond(examApi.list, async ({ caller, query }) => {
      const exams = db
        .selectFrom('exams')
        .selectAll()
        .where(archivableFilter('exams', caller.orgId, query));
      const newestFirst = exams.orderBy('createdAt', 'desc').orderBy('id', 'desc');
      const rows = await newestFirst.limit(query.limit + 1).execute();
      return pageFrom(rows, query.limit, ({ id }) => id, examView);
    }),
    respond(examApi.get, async ({ caller, params, now }) => {
      const exam = examView(await loadExam(db, caller.orgId, params.id));
      const standings = { not_sat: 0, sitting: 0, passed: 0, failed: 0 };
      for (const { standing } of await resultsOf(db, caller, exam)) standings[standing] += 1;
      const shortfalls = shortfallsOf(exam, caller.directory, await bankOf(db, caller.orgId), now);
      return { ...exam, standings, shortfalls };
    }),
    respond(examApi.results, async ({ caller, params, query: { standing, cursor, limit } }) => {
      const exam = examView(await loadExam(db, caller.orgId, params.id));
      const everyone = await resultsOf(db, caller, exam);
      const results = everyone.filter((result) => !standing || result.standing === standing);
      const from = cursor ? numberBelow(cursor) : 0;
      const to = from + limit;
      return { items: results.slice(from, to), next: to < results.length ? String(to) : null };
    }),
    decide(examApi.create, ({ caller, body }) => createExam(db, caller, body)),
    decide(examApi.update, ({ caller, params, body: { version, ...fields } }) =>
      editExam(db, caller, params.id, { fields, version }),
    ),
    decide(examApi.setArchived, ({ caller, params, body }) =>
      editExam(db, caller, params.id, body),
    ),
    decide(examApi.allowRetake, ({ caller, params, body }) =>
      allowRetake(db, caller, params.id, body.userId),
    ),
  ];
}

function sittingRoutes(db: Database): Route[] {
  return [
    respond(sittingApi.assigned, async ({ caller }) => ({
      items: await assignedExams(db, caller),
    })),
    respond(sittingApi.get, async ({ caller, params }) =>
      attemptView(db, caller, await loadOwnAttempt(db, caller, params.id)),
    ),
    decide(sittingApi.start, ({ caller, params }) => startAttempt(db, caller, params.id)),
    decide(sittingApi.answer, async ({ caller, params, body }) => ({
      writes: [await saveAnswers(db, caller, params.id, body.answers)],
      answer: {},
    })),
    decide(sittingApi.submit, ({ caller, params, body }) =>
      submitAttempt(db, caller, params.id, body.answers),
    ),
  ];
}

export function examsFeature(services: Services): Feature {
  const { db } = services;
  return {
    routes: [...questionRoutes(db), ...examRoutes(db), ...sittingRoutes(db)],
    workers: [{ name: 'exams', everyMs: 30 * SECOND, run: (now) => markExpired(services, now) }],
    resetFutureTimes: (now) =>
      db
        .updateTable('examAttempts')
        .set({ startedAt: now, expiresAt: sql`"expiresAt" - "startedAt" + ${now}` })
        .where('submittedAt', 'is', null)
        .where('startedAt', '>', now + CLOCK_TOLERANCE)
        .execute(),
  };
}
