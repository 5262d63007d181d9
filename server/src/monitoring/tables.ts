import type { ProblemKind } from '@safety/domain/monitoring/problems';

declare module '../platform/db/tables' {
  interface Tables {
    /** When the operator was last told of each, so that several processes tell them once. */
    serverProblems: { id: ProblemKind; seenAt: number; alertedAt: number };
  }
}
