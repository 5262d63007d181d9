import { optionLetter } from '../exams/question';
import { skip } from './refusals';

const LABEL = /^[(（]?([A-ZＡ-Ｚa-z])(?:\s*([.．、:：)）])|(?![A-Za-z]))\s*/;
const BEFORE_LABEL = /(?<![A-Za-z(（])(?=[A-J][.．、:：)）])/;
const SEPARATORS = [/\*\*/, /\n/, /[|｜]/, BEFORE_LABEL, /[;；]/];

interface Labelled {
  text: string;
  /** Its letter is the one that its position gives it. */
  inPlace: boolean;
  /** Punctuation shows that the letter is a label, where "A类火灾" begins with a mere letter. */
  punctuated: boolean;
}

function labelled(option: string, position: number): Labelled {
  const [, letter = '', punctuation] = LABEL.exec(option) ?? [];
  return {
    text: option.replace(LABEL, ''),
    inPlace: letter.normalize('NFKC').toUpperCase() === optionLetter(position),
    punctuated: punctuation !== undefined,
  };
}

function withoutLabels(options: string[]): string[] {
  const read = options.map(labelled);
  const isLettered = read.every((each) => each.inPlace) && read.some((each) => each.punctuated);
  return isLettered ? read.map(({ text }) => text) : options;
}

/** All of a question's options, from one cell. */
export function packedOptions(cell: string): string[] {
  const splits = SEPARATORS.map((separator) =>
    cell
      .split(separator)
      .map((part) => part.trim().replace(/[;；,，]$/, ''))
      .filter(Boolean),
  );
  const options = splits.find((parts) => parts.length > 1) ?? splits[0] ?? [];
  const read = options.map(labelled);
  const isLettered = read.filter(({ punctuated }) => punctuated).length > 1;
  // The last test catches a cell with two separators, which would glue options together.
  const glued = (text: string, at: number): boolean =>
    new RegExp(`\\s${optionLetter(Math.min(at + 1, 25))}[.．:：]`).test(text);
  if (isLettered && read.some(({ inPlace, text }, at) => !inPlace || glued(text, at))) {
    throw skip(
      '选项须按 A、B、C 的顺序排列，并用同一种方式分隔。',
      'Options must run A, B, C in order, all separated in the same way.',
    );
  }
  return withoutLabels(options);
}

/** A question's options, from a column each. */
export function columnOptions(cells: string[]): string[] {
  const options = cells.filter(Boolean);
  const gap = cells.slice(0, options.length).indexOf('');
  if (gap >= 0) {
    throw skip(`选项 ${optionLetter(gap)} 为空。`, `Option ${optionLetter(gap)} is empty.`);
  }
  return withoutLabels(options);
}
