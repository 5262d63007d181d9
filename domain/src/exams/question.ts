import { z } from 'zod';

import { id, requiredText } from '../common/fields';
import type { Bilingual, Language } from '../common/language';
import { withMessage } from '../common/validation';

export const QUESTION_TYPES = ['single', 'multi', 'truefalse'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const QUESTION_TYPE_NAMES: Record<QuestionType, Bilingual> = {
  single: { zh: '单选题', en: 'Single choice' },
  multi: { zh: '多选题', en: 'Multiple choice' },
  truefalse: { zh: '判断题', en: 'True or false' },
};

export const MOST_OPTIONS = 10;
const TRUE_FALSE: Record<Language, string[]> = { zh: ['正确', '错误'], en: ['True', 'False'] };

/** Positions in a question's options, from 0. They are kept in order, each once. */
export const choices = z
  .array(z.number().int().min(0))
  .max(MOST_OPTIONS)
  .overwrite((picked) => [...new Set(picked)].sort((a, b) => a - b));

export interface AskedQuestion {
  type: QuestionType;
  options: string[];
}

export function optionsOf({ type, options }: AskedQuestion, language: Language): string[] {
  return type === 'truefalse' ? TRUE_FALSE[language] : options;
}

export function optionLetter(position: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + position);
}

/** Whether these choices could be an answer to the question, right or wrong. */
export function isPossibleAnswer(question: AskedQuestion, picked: readonly number[]): boolean {
  const offered = optionsOf(question, 'en').length;
  return picked.every((at) => at < offered) && (question.type === 'multi' || picked.length <= 1);
}

export const questionParts = z.object({
  type: z.enum(QUESTION_TYPES),
  text: requiredText(1000),
  /** Empty for true/false, where answer 0 is true and 1 is false. */
  options: z.array(requiredText(300)).max(MOST_OPTIONS),
  answer: choices,
  jobTypeIds: z
    .array(id)
    .max(100)
    .overwrite((ids) => [...new Set(ids)]),
});

export const questionFields = questionParts
  .refine(
    ({ type, options }) => type === 'truefalse' || options.length >= 2,
    withMessage({ zh: '至少需要两个选项', en: 'Give at least two options' }, ['options']),
  )
  .refine(
    ({ type, options }) => type !== 'truefalse' || options.length === 0,
    withMessage({ zh: '判断题不设选项', en: 'A true/false question takes no options' }, [
      'options',
    ]),
  )
  .refine(
    ({ options }) => new Set(options).size === options.length,
    withMessage({ zh: '选项不能重复', en: 'Two options are the same' }, ['options']),
  )
  .refine(
    ({ answer }) => answer.length > 0,
    withMessage({ zh: '请标出正确答案', en: 'Mark the right answer' }, ['answer']),
  )
  .refine(
    (question) => isPossibleAnswer(question, question.answer),
    withMessage(
      {
        zh: '答案须在选项之内，且只有多选题可以有多个',
        en: 'The answer must be among the options, and only multiple choice takes several',
      },
      ['answer'],
    ),
  );
export type QuestionFields = z.output<typeof questionFields>;

/** Equal for two questions that ask the same thing, whatever their key, tags or spacing. */
export function questionIdentity({
  type,
  text,
  options,
}: AskedQuestion & { text: string }): string {
  const plain = (words: string): string => words.normalize('NFKC').replace(/\s+/g, '');
  return JSON.stringify([type, plain(text), options.map(plain).sort()]);
}
