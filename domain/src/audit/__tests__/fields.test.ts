import { expect, test } from 'vitest';

import { detailLines } from '../details';
import { mergeFields } from '../wording';

test("a plan's time limit and an exam's each keep their own label", () => {
  const labelOn = (entity) => detailLines({ entity, detail: { timeLimit: 30 } }, 'zh')[0].label;
  expect(labelOn('hazard')).toBe('时限和要求');
  expect(labelOn('exam')).toBe('限时（分钟）');
});

test('two features cannot define one field', () => {
  const groups = [{ limit: { zh: '时限', en: 'Limit' } }, { limit: { zh: '上限', en: 'Most' } }];
  expect(() => mergeFields(groups)).toThrow('"limit" is defined twice');
});
