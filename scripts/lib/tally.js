/** @typedef {{ passed: number, failed: number, skipped: number }} Tally */
/** @typedef {{ file: string, ms: number }} Timing */

/**
 * Reads jest's JSON report, whose form vitest shares.
 * @param {Record<'numTotalTests' | 'numPassedTests' | 'numFailedTests', number> &
 *   { testResults: { name: string, startTime: number, endTime: number }[] }} report
 * @returns {Tally & { timings: Timing[] }}
 */
export function tallyJest(report) {
  const { numTotalTests, numPassedTests: passed, numFailedTests: failed, testResults } = report;
  const timings = testResults.map(({ name, startTime, endTime }) => ({
    file: name,
    ms: endTime - startTime,
  }));
  return { passed, failed, skipped: numTotalTests - passed - failed, timings };
}

/**
 * @typedef {{ file: string, suites?: Group[], specs: { tests: { results: { duration: number }[] }[] }[] }} Group
 * @param {Group} group
 * @returns {Timing[]}
 */
function timingsIn({ file, specs, suites = [] }) {
  const results = specs.flatMap(({ tests }) => tests.flatMap((test) => test.results));
  return [...results.map(({ duration }) => ({ file, ms: duration })), ...suites.flatMap(timingsIn)];
}

/**
 * @param {{ stats: Record<'expected' | 'unexpected' | 'skipped', number>, suites: Group[] }} report
 * @returns {Tally & { timings: Timing[] }}
 */
export function tallyPlaywright({ stats, suites }) {
  const timings = suites.flatMap(timingsIn);
  return { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped, timings };
}

/**
 * @param {Timing[]} timings
 * @param {number} count
 * @returns {Timing[]} The files that took longest, all of their runs together.
 */
export function slowestFiles(timings, count) {
  const totals = new Map();
  for (const { file, ms } of timings) totals.set(file, (totals.get(file) ?? 0) + ms);
  return [...totals]
    .map(([file, ms]) => ({ file, ms }))
    .sort((a, b) => b.ms - a.ms)
    .slice(0, count);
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
