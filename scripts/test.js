import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { WEB } from './lib/build.js';
import { findProgram, PROGRAMS } from './lib/programs.js';
import { CACHE, fail, ROOT, run, say, step } from './lib/run.js';
import { setUp } from './lib/set-up.js';
import { conclude, tallyJest, tallyPlaywright } from './lib/tally.js';

const REPORT = join(CACHE, 'test-report.json');
const NO_TESTS = { passed: 0, failed: 0, skipped: 0 };
const VITEST = ['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile=${REPORT}`];

const SUITES = [
  {
    title: 'Rules, tooling, and the server on SQLite',
    command: [...VITEST, '--project=!postgres'],
    tally: tallyJest,
  },
  {
    title: 'The server on PostgreSQL',
    needs: 'postgres',
    command: [...VITEST, '--project=postgres'],
    tally: tallyJest,
  },
  {
    title: 'The app under its iOS and Android presets',
    command: ['jest', '--ci', '--json', `--outputFile=${REPORT}`],
    cwd: join(ROOT, 'app'),
    tally: tallyJest,
  },
  {
    title: 'The app and the server in Chromium',
    needs: 'chromium',
    command: ['playwright', 'test', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT, E2E_WEB_DIR: WEB },
    tally: tallyPlaywright,
  },
];

/**
 * @param {(typeof SUITES)[number]} suite
 * @returns {Promise<import('./lib/tally.js').Tally & { succeeded: boolean }>}
 */
async function runSuite({ title, needs, command, cwd, env, tally }) {
  if (needs && !findProgram(needs)) return { ...NO_TESTS, skipped: 1, succeeded: true };
  await rm(REPORT, { force: true });
  const succeeded = await step(title, () => run(command, { cwd, env })).then(
    () => true,
    ({ message }) => (say(message), false),
  );
  const counts = existsSync(REPORT) ? tally(JSON.parse(await readFile(REPORT, 'utf8'))) : NO_TESTS;
  return { ...counts, succeeded };
}

/** @returns {Promise<void>} */
async function main() {
  const missing = await setUp({ programs: PROGRAMS });
  await mkdir(CACHE, { recursive: true });
  const runs = [];
  for (const suite of SUITES) runs.push(await runSuite(suite));

  const allowSkips = process.env.CI !== 'true';
  const { line, ok } = conclude(runs, { allowSkips });
  for (const { neededFor } of missing)
    say(`! A program is missing, so this left out ${neededFor}.`);
  if (!allowSkips && runs.some(({ skipped }) => skipped))
    say('! Under CI=true a skip is a failure.');
  console.log(line);
  if (!ok) process.exitCode = 1;
}

await main().catch(fail);
