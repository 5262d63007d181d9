import { buildServer, buildWeb } from './build.js';
import { installDependencies } from './dependencies.js';
import { installPrograms } from './install-programs.js';

/** @typedef {import('./programs.js').Program} Program */

/**
 * Installs and builds whatever is missing or stale.
 * @param {{ programs: Program[], web?: boolean }} wanted
 * @returns {Promise<Program[]>} The programs that could not be installed.
 */
export async function setUp({ programs, web = true }) {
  const missing = await installPrograms(programs);
  await installDependencies();
  await buildServer();
  if (web) await buildWeb();
  return missing;
}
