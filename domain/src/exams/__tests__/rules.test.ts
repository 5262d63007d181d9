import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRight, scoreOf, standingOf } from '../marking';
import { draw, poolFor } from '../matching';
import { questionFields, questionIdentity } from '../question';
import { describeShortfalls } from '../refusals';

const bank = [['weld'], ['weld', 'wire'], ['wire'], ['lift'], []].map((jobTypeIds, id) => ({
  id,
  jobTypeIds,
}));

test.each([
  ['person', ['me'], ['weld'], [0, 1]],
  ['person', ['me'], ['paint', 'lift'], [3]],
  ['person', ['me'], ['paint'], [0, 1, 2, 3, 4]],
  ['person', ['me'], [], [0, 1, 2, 3, 4]],
  ['jobType', ['weld', 'wire'], ['weld', 'lift'], [0, 1]],
  ['jobType', ['weld', 'wire'], ['weld', 'wire'], [0, 1, 2]],
  ['jobType', ['paint'], ['paint'], []],
] as const)(
  'in %s mode for %j, a holder of %j draws from %j',
  (mode, targetIds, jobTypeIds, ids) => {
    expect(poolFor({ mode, targetIds }, { jobTypeIds }, bank).map(({ id }) => id)).toEqual(ids);
  },
);

test('a draw has the count asked for, and no question twice', () => {
  const sizes = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(sizes, fc.nat(30), fc.infiniteStream(fc.nat()), (count, spare, dice) => {
      const pool = Array.from({ length: count + spare }, (_, at) => at);
      const paper = draw(pool, count, (below) => dice.next().value % below);
      expect(paper).toHaveLength(count);
      expect(new Set(paper).size).toBe(count);
    }),
  );
});

test('multiple choice counts only when it matches exactly', () => {
  const given = [[2, 0], [0], [0, 1, 2], [0, 1], []];
  expect(given.map((each) => isRight([0, 2], each))).toEqual([true, false, false, false, false]);
});

test('the score is the share of right answers, and passes exactly when that share does', () => {
  const counts = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(counts, fc.nat(), fc.integer({ min: 1, max: 100 }), (count, seed, passMark) => {
      const correct = seed % (count + 1);
      const keys = Array.from({ length: count }, () => [0]);
      const score = scoreOf(keys, keys.slice(0, correct));
      expect(Math.abs(score - (correct / count) * 100)).toBeLessThan(1);
      expect(standingOf({ score, passMark }) === 'passed').toBe(correct * 100 >= passMark * count);
    }),
    { seed: 20270106 },
  );
});

const question = {
  type: 'single' as const,
  text: 'Which (one)?',
  options: ['Red', 'Blue'],
  answer: [0],
  jobTypeIds: [],
};

test.each([
  [{ text: ' ' }, 'text'],
  [{ options: ['Red'] }, 'options'],
  [{ options: ['Red', 'Red'] }, 'options'],
  [{ options: ['Red', ''] }, 'options'],
  [{ type: 'truefalse' }, 'options'],
  [{ answer: [] }, 'answer'],
  [{ answer: [2] }, 'answer'],
  [{ answer: [0, 1] }, 'answer'],
  [{ type: 'truefalse', options: [], answer: [2] }, 'answer'],
])('a question with %j is refused at %s', (fault, field) => {
  expect(questionFields.safeParse({ ...question, ...fault }).error.issues[0].path[0]).toBe(field);
});

test('spacing, character width and the order of options do not make a new question', () => {
  const retyped = { ...question, text: 'Which （one）？', options: ['Blue', 'Red'] };
  expect(questionIdentity(retyped)).toBe(questionIdentity(question));
  expect(questionIdentity({ ...question, options: ['Red', 'Green'] })).not.toBe(
    questionIdentity(question),
  );
});

test('a long list of shortfalls is cut, and says how many more there are', () => {
  const many = Array.from({ length: 25 }, (_, at) => ({ name: `P${at}`, missing: 2 }));
  expect(describeShortfalls(10, many).en).toContain('P19 has 8, 2 missing; and 5 more');
});
