import { expect, test } from 'vitest';

import { splitByMatches } from '../matching';

test.each([
  ['配电箱未上锁', '电 上锁', '配[电]箱未[上锁]'],
  ['Fire at the campfire', 'FIR', '[Fir]e at the campfire'],
  ['H-2027-0042 ＯＰＥＮ', '42 open', 'H-2027-00[42] [ＯＰＥＮ]'],
  ['12㎡ of 𠮷 oil', '𠮷 oil m2', '12[㎡] of [𠮷] [oil]'],
  ['100% a_b (c', '% _ (', '100[%] a[_]b [(]c'],
  ['电电电', '电电', '[电电电]'],
  ['Nothing', undefined, 'Nothing'],
])('%s searched for %s', (text, query, expected) => {
  const shown = splitByMatches(text, query).map((part) =>
    part.matches ? `[${part.text}]` : part.text,
  );
  expect(shown.join('')).toBe(expected);
});
