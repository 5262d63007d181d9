import type { ExamAttempt } from '@safety/domain/exams/api';
import type { Audience } from '@safety/domain/exams/matching';
import type { QuestionType } from '@safety/domain/exams/question';

import type { Json } from '../platform/db/json';

export interface Archivable {
  id: string;
  orgId: string;
  createdAt: number;
  archivedAt: number | null;
  version: number;
}

declare module '../platform/db/tables' {
  interface Tables {
    questions: Archivable & {
      type: QuestionType;
      text: string;
      options: Json<string[]>;
      answer: Json<number[]>;
      jobTypeIds: Json<string[]>;
      searchText: string;
      /** The hash of its `questionIdentity`, so that no paper asks one thing twice. */
      fingerprint: string;
    };
    exams: Archivable & {
      title: string;
      mode: Audience['mode'];
      targetIds: Json<string[]>;
      count: number;
      passMark: number;
      minutes: number;
    };
    /** Holds its own copy of the exam's terms and of its questions, which later edits leave alone. */
    examAttempts: {
      id: string;
      orgId: string;
      examId: string;
      userId: string;
      /** 1 for a person's first attempt at the exam. */
      number: number;
      title: string;
      passMark: number;
      /** As the examinee sees them. The right answers are apart, in `key`. */
      questions: Json<ExamAttempt['questions']>;
      key: Json<number[][]>;
      answers: Json<number[][]>;
      score: number | null;
      startedAt: number;
      expiresAt: number;
      submittedAt: number | null;
      retakeAllowedAt: number | null;
    };
  }
}
