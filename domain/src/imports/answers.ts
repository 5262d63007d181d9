import type { Refusal } from '../common/refusal';
import { type AskedQuestion, MOST_OPTIONS, optionLetter } from '../exams/question';
import { skip } from './refusals';

const TRUTHS = [
  /^(对|正确|是|√|✓|✔|true|t|yes|y|right|correct)$/i,
  /^(错|错误|不正确|不对|否|×|✗|✘|✕|x|false|f|no|n|wrong|incorrect)$/i,
];
const BLANK = /[(（]\s*[)）]|__/;
/** Brackets that follow a Latin letter belong to a unit, as in dB(A). */
const BRACKETED = /(?<![A-Za-z])([(（])([^()（）]{1,30})([)）])/g;

function compact(written: string): string {
  return written.normalize('NFKC').replace(/[\s,、;/|.。]|\p{Variation_Selector}/gu, '');
}

function positionsIn(written: string): number[] | null {
  const letters = compact(written).toUpperCase();
  const positions = [...new Set(letters)].map((letter) => letter.charCodeAt(0) - 65);
  const allLetters = positions.every((position) => position >= 0 && position < MOST_OPTIONS);
  return letters && allLetters ? positions.sort((a, b) => a - b) : null;
}

function truthIn(written: string): number[] | null {
  const truth = TRUTHS.findIndex((words) => words.test(compact(written)));
  return truth < 0 ? null : [truth];
}

/** Null when this is not an answer that the question could have. */
function answerIn(written: string, { type, options }: AskedQuestion): number[] | null {
  const positions = positionsIn(written);
  const picked = positions?.every((position) => position < options.length) ? positions : null;
  if (type !== 'truefalse') return picked;
  const [only, another] = picked ?? [];
  if (only === undefined || another !== undefined) return truthIn(written);
  return truthIn(options[only] ?? '');
}

function unclear(written: string, { type, options }: AskedQuestion): Refusal {
  if (type === 'truefalse') {
    return skip('判断题的答案请写“对”或“错”。', 'Write the answer as “true” or “false”.');
  }
  const absent = positionsIn(written)?.find((position) => position >= options.length);
  if (absent === undefined) {
    return skip('答案请写选项的字母，如 A 或 ABD。', 'Write the answer as letters: A, or ABD.');
  }
  const letter = optionLetter(absent);
  return skip(`没有选项 ${letter}。`, `There is no option ${letter}.`);
}

/** Takes the answer from its column or from brackets in the stem, which are then left blank. */
export function extractAnswer(
  stem: string,
  written: string,
  asked: AskedQuestion,
): { text: string; answer: number[] } {
  const stated = written ? answerIn(written, asked) : undefined;
  if (stated === null) throw unclear(written, asked);
  const marks = [...stem.matchAll(BRACKETED)].flatMap(([whole, open, inner = '', close]) => {
    const answer = answerIn(inner, asked);
    return answer ? { whole, answer, blank: `${open}${close}` } : [];
  });
  // A stem with a blank of its own uses its other brackets for something else.
  const [mark, another] = BLANK.test(stem) ? [] : marks;
  if (!mark) {
    if (!stated) throw skip('缺少答案。', 'The answer is missing.');
    return { text: stem, answer: stated };
  }
  if (another || (stated && String(stated) !== String(mark.answer))) {
    throw skip(
      '题干括号中的答案不止一个，或与答案列不一致。',
      'The brackets in the question give several answers, or disagree with the answer column.',
    );
  }
  const text = stem.replace(BRACKETED, (whole) => (whole === mark.whole ? mark.blank : whole));
  return { text, answer: mark.answer };
}
