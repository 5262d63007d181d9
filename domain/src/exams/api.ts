import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import {
  flag,
  id,
  instant,
  nothing,
  pageOf,
  pageQuery,
  requiredText,
  text,
} from '../common/fields';
import { versioned, versionRead } from '../common/version';
import { STANDINGS } from './marking';
import { EXAM_MODES } from './matching';
import { choices, questionFields, questionParts } from './question';

const MOST_QUESTIONS = 200;

export const examSettings = z.object({
  title: requiredText(100),
  mode: z.enum(EXAM_MODES),
  targetIds: z
    .array(id)
    .min(1)
    .max(5000)
    .overwrite((ids) => [...new Set(ids)]),
  count: z.number().int().min(1).max(MOST_QUESTIONS),
  passMark: z.number().int().min(1).max(100),
  minutes: z.number().int().min(1).max(480),
});
export type ExamSettings = z.output<typeof examSettings>;

const kept = { id: z.string(), archived: z.boolean(), ...versioned };
const archiving = z.object({ archived: z.boolean() });
const listQuery = pageQuery.extend({ archived: flag.optional() });

const question = questionParts.extend(kept);
export type Question = z.output<typeof question>;

const exam = examSettings.extend(kept);
export type Exam = z.output<typeof exam>;

/** By the person's latest attempt. */
const outcome = z.object({
  standing: z.enum(STANDINGS),
  attemptId: z.string().nullable(),
  attempts: z.number(),
  score: z.number().nullable(),
  submittedAt: instant.nullable(),
  retakeAllowed: z.boolean(),
});
export type ExamOutcome = z.output<typeof outcome>;

const assignedExam = exam
  .pick({ id: true, title: true, count: true, passMark: true, minutes: true })
  .extend(outcome.shape);
export type AssignedExam = z.output<typeof assignedExam>;

const result = outcome.extend({
  userId: z.string(),
  name: z.string(),
  departmentName: z.string().nullable(),
  /** False for someone who sat it and has since left, or been taken off it. */
  assigned: z.boolean(),
});
export type ExamResult = z.output<typeof result>;

const attempt = z.object({
  id: z.string(),
  examId: z.string(),
  userId: z.string(),
  title: z.string(),
  passMark: z.number(),
  questions: z.array(question.pick({ id: true, type: true, text: true, options: true })),
  answers: z.array(choices),
  /** Null until it is submitted, and whenever the examinee is sitting any exam. */
  key: z.array(choices).nullable(),
  score: z.number().nullable(),
  passed: z.boolean().nullable(),
  startedAt: instant,
  expiresAt: instant,
  submittedAt: instant.nullable(),
});
export type ExamAttempt = z.output<typeof attempt>;

/** `index` is the question's place on the paper, from 0. No choices takes an answer back. */
const givenAnswers = z
  .array(z.object({ index: z.number().int().min(0), choices }))
  .max(MOST_QUESTIONS);
export type GivenAnswers = z.output<typeof givenAnswers>;

export const questionApi = {
  list: endpoint({
    method: 'GET',
    path: '/questions',
    summary: 'The question bank, newest first',
    access: 'question.manage',
    query: listQuery.extend({ q: text(100).optional(), jobTypeId: id.optional() }),
    response: pageOf(question),
  }),
  get: endpoint({
    method: 'GET',
    path: '/questions/:id',
    summary: 'One question, with its key',
    access: 'question.manage',
    response: question,
  }),
  create: endpoint({
    method: 'POST',
    path: '/questions',
    summary: 'Add a question',
    access: 'question.manage',
    body: questionFields,
    response: question,
    creates: true,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/questions/:id',
    summary: 'Edit a question. Papers already drawn keep their copy',
    access: 'question.manage',
    body: questionFields.safeExtend(versionRead),
    response: question,
  }),
  setArchived: endpoint({
    method: 'PATCH',
    path: '/questions/:id',
    summary: 'Archive or restore a question',
    access: 'question.manage',
    body: archiving,
    response: question,
  }),
};

export const examApi = {
  list: endpoint({
    method: 'GET',
    path: '/exams',
    summary: "The organisation's exams, newest first",
    access: 'exam.manage',
    query: listQuery,
    response: pageOf(exam),
  }),
  get: endpoint({
    method: 'GET',
    path: '/exams/:id',
    summary: 'One exam, how its examinees stand, and for whom the bank has run short',
    access: 'exam.manage',
    response: exam.extend({
      standings: z.record(z.enum(STANDINGS), z.number()),
      shortfalls: z.array(z.object({ name: z.string(), missing: z.number() })),
    }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/exams',
    summary: 'Set up an exam. Refused if questions are too few',
    access: 'exam.manage',
    body: examSettings,
    response: exam,
    creates: true,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/exams/:id',
    summary: 'Edit an exam. Attempts already begun keep their terms',
    access: 'exam.manage',
    body: examSettings.extend(versionRead),
    response: exam,
  }),
  setArchived: endpoint({
    method: 'PATCH',
    path: '/exams/:id',
    summary: 'Archive or restore an exam',
    access: 'exam.manage',
    body: archiving,
    response: exam,
  }),
  results: endpoint({
    method: 'GET',
    path: '/exams/:id/results',
    summary: 'Who passed, failed or has not sat',
    access: 'exam.manage',
    query: pageQuery.extend({ standing: z.enum(STANDINGS).optional() }),
    response: pageOf(result),
  }),
  allowRetake: endpoint({
    method: 'POST',
    path: '/exams/:id/retakes',
    summary: 'Let one person sit an exam once more',
    access: 'exam.manage',
    body: z.object({ userId: id }),
    response: outcome,
  }),
};

export const sittingApi = {
  assigned: endpoint({
    method: 'GET',
    path: '/me/exams',
    summary: 'My exams, those that wait on me first',
    access: 'member',
    response: z.object({ items: z.array(assignedExam) }),
  }),
  start: endpoint({
    method: 'POST',
    path: '/exams/:id/attempts',
    summary: 'Draw my paper and start the clock, or return the attempt under way',
    access: 'member',
    body: nothing,
    response: attempt,
  }),
  get: endpoint({
    method: 'GET',
    path: '/exam-attempts/:id',
    summary: 'One of my attempts',
    access: 'member',
    response: attempt,
  }),
  answer: endpoint({
    method: 'POST',
    path: '/exam-attempts/:id/answers',
    summary: 'Save answers as they are given',
    access: 'member',
    body: z.object({ answers: givenAnswers }),
    response: nothing,
    unaudited: 'The attempt keeps its answers, and its submission is the event',
  }),
  submit: endpoint({
    method: 'POST',
    path: '/exam-attempts/:id/submit',
    summary: 'Hand in and be marked. Answers sent with it count only if time is not up',
    access: 'member',
    body: z.object({ answers: givenAnswers.default([]) }),
    response: attempt,
  }),
};
