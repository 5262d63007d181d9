import { expect, test } from 'vitest';

import { conclude, slowestFiles, tallyPlaywright } from '../lib/tally.js';

const green = { passed: 3, failed: 0, skipped: 0, succeeded: true };

test.each([
  ['every runner passes', {}, false, '6 passed, 0 failed', true],
  ['tests fail', { failed: 2, succeeded: false }, true, '6 passed, 2 failed', false],
  ['a runner dies', { passed: 0, succeeded: false }, true, '3 passed, 1 failed', false],
  ['a test is skipped', { skipped: 1 }, true, '6 passed, 0 failed, 1 skipped', true],
  ['a test is skipped in CI', { skipped: 1 }, false, '6 passed, 0 failed, 1 skipped', false],
])('the closing line when %s', (_name, change, allowSkips, line, ok) => {
  expect(conclude([green, { ...green, ...change }], { allowSkips })).toEqual({ line, ok });
});

test("a file's time is that of all its tests, in groups too", () => {
  const spec = (duration) => ({ tests: [{ results: [{ duration }] }] });
  const suites = [
    { file: 'a', specs: [spec(5)] },
    { file: 'b', specs: [spec(3)], suites: [{ file: 'b', specs: [spec(4)] }] },
    { file: 'c', specs: [spec(1)] },
  ];
  expect(slowestFiles(tallyPlaywright({ stats: {}, suites }).timings, 2)).toEqual([
    { file: 'b', ms: 7 },
    { file: 'a', ms: 5 },
  ]);
});
