import { expect, test } from 'vitest';

import { questionIn } from '../questions';

const read = (cells) =>
  questionIn({
    ...{ type: '单选题', text: '应选用（）', packed: 'A.干粉|B.清水|C.沙土' },
    ...{ answer: 'A', jobTypes: '', ...cells },
  }).fields;

test.each([
  '**A、干粉**B：清水**C沙土',
  'A. 干粉\nB. 清水\nC. 沙土',
  'A.干粉 B.清水 C.沙土',
  'A．干粉；B．清水；C．沙土',
  '（A）干粉|（B）清水|（C）沙土',
  '干粉；清水；沙土',
])('options are unpacked from %j', (packed) => {
  expect(read({ packed }).options).toEqual(['干粉', '清水', '沙土']);
});

test.each(['Acid|Base|Coal', 'A类火灾|B类火灾'])('the letters of %s are not labels', (packed) => {
  expect(read({ packed }).options).toEqual(packed.split('|'));
});

test.each([
  [{ type: '多选', answer: 'ｃ， a' }, { answer: [0, 2] }],
  [{ text: '12、应选用（）' }, { text: '应选用（）' }],
  [{ text: '1.5米以上应（）' }, { text: '1.5米以上应（）' }],
  [
    { text: '应选用（ B ）', answer: '' },
    { text: '应选用（）', answer: [1] },
  ],
  [{ text: '应选用(A)' }, { text: '应选用()' }],
  [{ text: '噪声限值是多少dB(A)' }, { text: '噪声限值是多少dB(A)' }],
  [{ text: '电流（A）应为（）', answer: 'B' }, { text: '电流（A）应为（）' }],
  [
    { type: '判断', packed: 'A.错误|B.正确' },
    { answer: [1], options: [] },
  ],
  [
    { type: '判断', text: '可以吸烟（×）', packed: '', answer: '' },
    { text: '可以吸烟（）', answer: [1] },
  ],
])('%j is read as %j', (cells, fields) => {
  expect(read(cells)).toMatchObject(fields);
});

test.each([
  [{ type: '简答题' }, 'The type must be'],
  [{ answer: 'D' }, 'no option D'],
  [{ answer: 'AB' }, 'only multiple choice'],
  [{ answer: '1' }, 'as letters'],
  [{ answer: '' }, 'missing'],
  [{ text: '应选用（B）' }, 'disagree'],
  [{ packed: 'A.干粉|C.沙土' }, 'in order'],
  [{ packed: 'A.干粉 B.清水\nC.沙土 D.泡沫' }, 'in order'],
  [{ packed: '', optionA: '干粉', optionC: '沙土' }, 'Option B is empty'],
  [{ type: '判断', packed: '' }, '“true” or “false”'],
])('%j is skipped, not guessed', (cells, reason) => {
  expect(() => read(cells)).toThrow(reason);
});
