import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, run, step } from './run.js';

/** Tells `prepare` that the script which began the install builds afterwards, with progress. */
export const BUILD_LATER = 'SAFETY_BUILD_LATER';

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean, extraneous?: boolean }>}
 */
function packagesOf(file) {
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

/**
 * Whether all that `npm ci` would install is there. npm lists it once an install is complete.
 * @param {string} [root]
 * @returns {boolean}
 */
export function isInstalled(root = ROOT) {
  const installed = packagesOf(join(root, 'node_modules/.package-lock.json'));
  return Object.entries(packagesOf(join(root, 'package-lock.json')))
    .filter(([path]) => path.includes('node_modules/'))
    .filter(([, { optional, extraneous }]) => !optional && !extraneous)
    .every(([path, { version }]) => path in installed && installed[path]?.version === version);
}

/** @returns {Promise<void>} */
export async function installDependencies() {
  if (isInstalled()) return;
  await step('Installing npm packages (a few minutes)', () =>
    // `npm run -s` would otherwise hand down its silence, and hide why an install failed.
    run(['npm', 'ci', '--include=dev', '--no-audit', '--loglevel=error'], {
      env: { [BUILD_LATER]: '1' },
    }),
  );
}
