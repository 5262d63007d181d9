import {
  MOST_OPTIONS,
  optionLetter,
  type QuestionFields,
  questionFields,
  type QuestionType,
} from '../exams/question';
import { extractAnswer } from './answers';
import { JOB_TYPES_COLUMN, jobTypesIn } from './job-types';
import { columnOptions, packedOptions } from './options';
import { skip } from './refusals';
import { type Column, type Layout, parseCell, vocabulary } from './table';

type OptionColumn = `option${string}`;
type QuestionColumn = 'type' | 'text' | 'packed' | 'answer' | 'jobTypes' | OptionColumn;

const OPTION_COLUMNS = Array.from({ length: MOST_OPTIONS }, (_, at): [OptionColumn, Column] => {
  const letter = optionLetter(at);
  const aliases = '#|答案项#|答案#|#选项|备选项#|choice #|answer #'.replaceAll('#', letter);
  const title = { zh: `选项${letter}`, en: `Option ${letter}` };
  return [`option${letter}`, { title, aliases: `${aliases}|选项${at + 1}|option ${at + 1}` }];
});

export const QUESTION_LAYOUT: Layout<QuestionColumn> = {
  columns: {
    type: {
      title: { zh: '题型', en: 'Type' },
      aliases: '试题类型|题目类型|类型|question type',
    },
    text: {
      title: { zh: '题目', en: 'Question' },
      aliases: '题目内容|试题内容|题干|试题题干|试题|问题|question text|text|stem',
    },
    packed: {
      title: { zh: '选项', en: 'Options' },
      aliases: '题目选项|试题选项|备选项|备选答案|choices',
    },
    ...Object.fromEntries(OPTION_COLUMNS),
    answer: {
      title: { zh: '答案', en: 'Answer' },
      aliases:
        '正确答案|题目答案|试题答案|标准答案|参考答案|answers|correct answer|right answer|correct|answer key|key',
    },
    jobTypes: JOB_TYPES_COLUMN,
  },
  needs: [['text'], ['type']],
};

const typeNamed = vocabulary<QuestionType>([
  ['single', '单选|单选题|单项选择|单项选择题|single|single choice'],
  ['multi', '多选|多选题|多项选择|多项选择题|multi|multiple|multiple choice'],
  ['truefalse', '判断|判断题|是非|是非题|对错题|true/false|true or false|tf'],
]);

/** "12." or "（3）" before a stem, but not the "1." of "1.5米". */
const NUMBERING = /^(?:[\d０-９]{1,5}\s*(?:[.．、](?![\d０-９])|[)）])|[(（]\d{1,5}[)）])\s*/;

export function questionIn(cells: Record<QuestionColumn, string>): {
  fields: QuestionFields;
  jobTypes: string[];
} {
  const type = typeNamed(cells.type);
  if (!type) {
    throw skip(
      '题型只能是单选题、多选题或判断题。',
      'The type must be single choice, multiple choice or true/false.',
    );
  }
  const inColumns = columnOptions(OPTION_COLUMNS.map(([key]) => cells[key] ?? ''));
  if (cells.packed && inColumns.length > 0) {
    throw skip('选项写在了两处，请只保留一处。', 'The options are given twice. Keep one set.');
  }
  const options = cells.packed ? packedOptions(cells.packed) : inColumns;
  const question = {
    ...extractAnswer(cells.text.replace(NUMBERING, ''), cells.answer, { type, options }),
    type,
    options: type === 'truefalse' ? [] : options,
    jobTypeIds: [],
  };
  return {
    fields: parseCell(questionFields, question, QUESTION_LAYOUT.columns.text.title),
    jobTypes: jobTypesIn(cells.jobTypes),
  };
}
