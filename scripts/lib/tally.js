/** @typedef {{ passed: number, failed: number, skipped: number }} Tally */

/**
 * Reads jest's JSON report, whose form vitest shares.
 * @param {Record<'numTotalTests' | 'numPassedTests' | 'numFailedTests', number>} report
 * @returns {Tally}
 */
export function tallyJest({ numTotalTests, numPassedTests: passed, numFailedTests: failed }) {
  return { passed, failed, skipped: numTotalTests - passed - failed };
}

/**
 * @param {{ stats: Record<'expected' | 'unexpected' | 'skipped', number> }} report
 * @returns {Tally}
 */
export function tallyPlaywright({ stats }) {
  return { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped };
}

/**
 * A runner that fails with no failed test, as when a file does not load, counts as one failure.
 * @param {(Tally & { succeeded: boolean })[]} runs
 * @param {{ allowSkips: boolean }} options
 * @returns {{ line: string, ok: boolean }}
 */
export function conclude(runs, { allowSkips }) {
  let [passed, failed, skipped] = [0, 0, 0];
  for (const run of runs) {
    passed += run.passed;
    failed += Math.max(run.failed, run.succeeded ? 0 : 1);
    skipped += run.skipped;
  }
  return {
    line: `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`,
    ok: passed > 0 && failed === 0 && (allowSkips || skipped === 0),
  };
}
