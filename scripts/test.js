// Every suite, side by side where there are cores. With --changed [REV], only what a change touches.
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { WEB } from './lib/build.js';
import { findProgram, PROGRAMS } from './lib/programs.js';
import { CACHE, fail, ROOT, run, say, sideBySide, step } from './lib/run.js';
import { setUp } from './lib/set-up.js';
import { conclude, slowestFiles, tallyJest, tallyPlaywright } from './lib/tally.js';

const { values, positionals } = parseArgs({
  options: { changed: { type: 'boolean' } },
  allowPositionals: true,
});
const SINCE = values.changed && (positionals[0] ?? 'HEAD');
const CORES = availableParallelism();
const LANES = CORES >= 4 ? 2 : 1;
// Tests spend part of their time waiting, so the lanes together ask for more than every core.
const WORKERS = Math.max(2, Math.ceil((CORES * 1.25) / LANES));
const NO_TESTS = { passed: 0, failed: 0, skipped: 0, timings: [] };

/** @type {(project: string) => (report: string) => string[]} */
const vitest = (project) => (report) => [
  ...['vitest', 'run', `--project=${project}`, `--maxWorkers=${WORKERS}`],
  ...['--reporter=default', '--reporter=json', `--outputFile=${report}`],
  ...(SINCE ? [`--changed=${SINCE}`, '--passWithNoTests'] : []),
];

/** Slowest first. */
const SUITES = [
  {
    title: 'The app and the server in Chromium',
    needs: 'chromium',
    // A browser test reaches every part, so no import says which of them a change touches.
    leftOut: SINCE,
    command: () => ['playwright', 'test', '--reporter=list,json', `--workers=${WORKERS}`],
    tally: tallyPlaywright,
  },
  {
    title: 'Rules, tooling, and the server on SQLite',
    command: vitest('!postgres'),
    tally: tallyJest,
  },
  {
    title: 'The server on PostgreSQL',
    needs: 'postgres',
    leftOut: SINCE,
    command: vitest('postgres'),
    tally: tallyJest,
  },
  {
    title: 'The app under its iOS and Android presets',
    command: (report) => [
      ...['jest', '--ci', '--json', `--outputFile=${report}`, `--maxWorkers=${WORKERS}`],
      ...(SINCE ? [`--changedSince=${SINCE}`, '--passWithNoTests'] : []),
    ],
    cwd: join(ROOT, 'app'),
    tally: tallyJest,
  },
].filter(({ leftOut }) => !leftOut);

/**
 * @param {(typeof SUITES)[number]} suite
 * @returns {Promise<ReturnType<typeof tallyJest> & { title: string, ms: number, succeeded: boolean }>}
 */
async function runSuite(suite) {
  const { title, needs, command, cwd, tally } = suite;
  if (needs && !findProgram(needs))
    return { ...NO_TESTS, title, ms: 0, skipped: 1, succeeded: true };
  const report = join(CACHE, `test-report-${SUITES.indexOf(suite)}.json`);
  await rm(report, { force: true });
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: report, E2E_WEB_DIR: WEB };
  const began = Date.now();
  // Suites that run together would garble each other's output.
  const succeeded = await step(title, () =>
    run(command(report), { cwd, env, capture: LANES > 1 }),
  ).then(
    (output) => (say(output), true),
    ({ message }) => (say(message), false),
  );
  const counts = existsSync(report) ? tally(JSON.parse(await readFile(report, 'utf8'))) : NO_TESTS;
  return { ...counts, title, ms: Date.now() - began, succeeded };
}

/**
 * @param {Awaited<ReturnType<typeof runSuite>>} run
 * @returns {void}
 */
function sayTimes({ title, ms, passed, timings }) {
  const seconds = (time) => `${Math.round(time / 1000)} s`.padStart(7);
  say(`${seconds(ms)}  ${title}: ${passed} passed`);
  for (const { file, ms } of slowestFiles(timings, 5))
    say(`  ${seconds(ms)}  ${file.replace(ROOT, '')}`);
}

/** @returns {Promise<void>} */
async function main() {
  const missing = await setUp({ programs: PROGRAMS, web: !SINCE });
  await mkdir(CACHE, { recursive: true });
  const runs = await sideBySide(SUITES, LANES, runSuite);
  runs.forEach(sayTimes);

  const allowSkips = process.env.CI !== 'true';
  const { line, ok } = conclude(runs, { allowSkips });
  for (const { neededFor } of missing)
    say(`! A program is missing, so this left out ${neededFor}.`);
  if (!allowSkips && runs.some(({ skipped }) => skipped))
    say('! Under CI=true a skip is a failure.');
  console.log(line);
  if (SINCE ? runs.some(({ succeeded }) => !succeeded) : !ok) process.exitCode = 1;
}

await main().catch(fail);
