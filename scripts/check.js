// The static checks, side by side. With --bundles, the iOS and Android exports too.
import { availableParallelism } from 'node:os';

import { installDependencies } from './lib/dependencies.js';
import { fail, run, sideBySide, step } from './lib/run.js';

/** @typedef {{ title: string, command: string[] }} Check */

/** @type {Check} */
const BUNDLES = {
  title: 'iOS and Android bundles',
  command: ['npm', 'run', '--workspace=app', 'export:native'],
};

/** @type {Check[]} Slowest first. */
const CHECKS = [
  ...(process.argv.includes('--bundles') ? [BUNDLES] : []),
  { title: 'ESLint', command: ['eslint', '--max-warnings=0', '.'] },
  ...['app', 'server', 'domain'].map((name) => ({
    title: `Types of ${name}`,
    command: ['tsc', '--project', name, '--noEmit'],
  })),
  { title: 'Unused code', command: ['knip', '--no-progress'] },
  { title: 'Import direction', command: ['depcruise', 'domain/src', 'server/src', 'app/src'] },
  { title: 'Prettier', command: ['prettier', '--check', '.'] },
];

/**
 * @param {Check} check
 * @returns {Promise<unknown>}
 */
function runCheck({ title, command }) {
  return step(title, () => run(command, { capture: true })).catch(fail);
}

await installDependencies().then(() => sideBySide(CHECKS, availableParallelism(), runCheck), fail);
