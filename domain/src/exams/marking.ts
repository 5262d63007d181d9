import type { Bilingual } from '../common/language';

export const STANDINGS = ['passed', 'failed', 'not_sat', 'sitting'] as const;
export type Standing = (typeof STANDINGS)[number];

export const STANDING_NAMES: Record<Standing, Bilingual> = {
  not_sat: { zh: '未参加', en: 'Not sat' },
  sitting: { zh: '考试中', en: 'In progress' },
  passed: { zh: '合格', en: 'Passed' },
  failed: { zh: '不合格', en: 'Failed' },
};

/** Only an exact match counts: no part marks for multiple choice. */
export function isRight(key: readonly number[], given: readonly number[] = []): boolean {
  return key.length === given.length && key.every((choice) => given.includes(choice));
}

/** Rounded down, so that rounding never lifts anyone over the pass mark. */
export function scoreOf(keys: readonly number[][], answers: readonly number[][]): number {
  const correct = keys.filter((key, at) => isRight(key, answers[at])).length;
  return Math.floor((correct * 100) / keys.length);
}

/** Where someone stands, by their latest attempt. */
export function standingOf(latest?: { score: number | null; passMark: number }): Standing {
  if (!latest) return 'not_sat';
  if (latest.score === null) return 'sitting';
  return latest.score >= latest.passMark ? 'passed' : 'failed';
}

export function isWaiting(exam: { standing: Standing; retakeAllowed: boolean }): boolean {
  return exam.retakeAllowed || exam.standing === 'not_sat' || exam.standing === 'sitting';
}
