import type { Bilingual } from '../common/language';
import { Refusal } from '../common/refusal';
import type { Shortfall } from './matching';

const MOST_NAMED = 20;

export function describeShortfalls(count: number, shortfalls: readonly Shortfall[]): Bilingual {
  const named = shortfalls.slice(0, MOST_NAMED);
  const others = shortfalls.length - named.length;
  const zh = named.map(
    ({ name, missing }) => `${name} 只有 ${count - missing} 道，还差 ${missing} 道`,
  );
  const en = named.map(({ name, missing }) => `${name} has ${count - missing}, ${missing} missing`);
  if (others > 0) {
    zh.push(`另有 ${others} 个也不足`);
    en.push(`and ${others} more`);
  }
  return {
    zh: `题目不足 ${count} 道：${zh.join('；')}。请补充题目或减少题数。`,
    en: `Too few questions to draw ${count}: ${en.join('; ')}. Add questions or lower the count.`,
  };
}

export const tooFewQuestions = (count: number, shortfalls: readonly Shortfall[]): Refusal =>
  new Refusal(400, 'too_few_questions', describeShortfalls(count, shortfalls), 'count');

export const paperUnavailable = (): Refusal =>
  new Refusal(409, 'paper_unavailable', {
    zh: '题库中适合您的题目已不足，请联系管理员补充。',
    en: 'The bank no longer has enough questions for you. Ask your admin to add some.',
  });

export const duplicateQuestion = (): Refusal =>
  new Refusal(
    409,
    'duplicate_question',
    {
      zh: '题库中已有这道题（也可能已归档）',
      en: 'The bank already has this question, in use or archived',
    },
    'text',
  );

export const alreadySat = (): Refusal =>
  new Refusal(409, 'already_sat', {
    zh: '您已参加过本场考试。如需补考，请联系管理员。',
    en: 'You have already sat this exam. Your admin can allow a retake.',
  });

export const attemptOver = (): Refusal =>
  new Refusal(409, 'attempt_over', {
    zh: '考试已结束，答案不能再修改。',
    en: 'The exam is over, so its answers can no longer change.',
  });

export const answerMisfits = (): Refusal =>
  new Refusal(
    400,
    'answer_misfits',
    { zh: '答案与题目不符', en: 'This is not a possible answer to that question' },
    'answers',
  );

export const nothingToRetake = (): Refusal =>
  new Refusal(409, 'nothing_to_retake', {
    zh: '此人尚未交卷，无需补考。',
    en: 'This person has not finished the exam, so there is nothing to retake.',
  });

export const bankClosed = (): Refusal =>
  new Refusal(409, 'sitting_exam', {
    zh: '您正在考试，交卷后才能打开题库。',
    en: 'You are sitting an exam. The question bank opens again once you submit it.',
  });
