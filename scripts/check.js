// The static checks, side by side. With --bundles, the iOS and Android exports too.
import { availableParallelism } from 'node:os';

import { installDependencies } from './lib/dependencies.js';
import { fail, run, step } from './lib/run.js';

/** @typedef {{ title: string, command: string[] }} Check */

/** @type {Check} */
const BUNDLES = {
  title: 'iOS and Android bundles',
  command: ['npm', 'run', '--workspace=app', 'export:native'],
};

/** @type {Check[]} Slowest first. */
const queue = [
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

/** @returns {Promise<void>} */
async function work() {
  for (let check = queue.shift(); check; check = queue.shift()) {
    const { title, command } = check;
    await step(title, () => run(command, { capture: true })).catch(fail);
  }
}

await installDependencies().then(
  () => Promise.all(Array.from({ length: availableParallelism() }, work)),
  fail,
);
