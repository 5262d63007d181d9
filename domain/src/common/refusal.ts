import type { Bilingual } from './language';

/** A rule saying no. `code` is stable for programs; `text` is for people. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Bilingual,
    /** The input to show the message beside, as a dotted path. */
    readonly field?: string,
  ) {
    super(text.en);
  }
}

export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', {
    zh: '内容不存在，或您无权查看。',
    en: 'This does not exist, or you may not see it.',
  });

export const forbidden = (): Refusal =>
  new Refusal(403, 'forbidden', {
    zh: '您的角色不能执行此操作。',
    en: 'Your role does not allow this.',
  });

export const invalidInput = (text: Bilingual, field?: string): Refusal =>
  new Refusal(400, 'invalid_input', text, field);

export const changedMeanwhile = (): Refusal =>
  new Refusal(409, 'conflict', {
    zh: '其他人刚刚修改了这项内容，请查看最新状态后再试。',
    en: 'Someone else has just changed this. Check it and try again.',
  });

export const idReused = (): Refusal =>
  new Refusal(409, 'id_reused', {
    zh: '此编号已用于另一份不同的内容。',
    en: 'This id or idempotency key was already used for something different.',
  });

/** Throws 404 for a missing value, so that a missing thing and a hidden one look the same. */
export function found<T>(thing: T | null | undefined): T {
  if (thing === null || thing === undefined) throw notFound();
  return thing;
}
