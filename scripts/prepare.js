// npm runs this after an install, before packing, and when installing from a git URL.
import { BUILD_LATER, isInstalled } from './lib/dependencies.js';
import { fail } from './lib/run.js';
import { setUp } from './lib/set-up.js';

// npm hands --global down to the install that should fetch the build tools, which then fetches none.
if (process.env.npm_config_global === 'true' && !isInstalled()) {
  fail(
    new Error('npm cannot build this with --global. Run "npm pack" on it, and install that file.'),
  );
} else if (!process.env[BUILD_LATER]) {
  await setUp({ programs: [] }).catch(fail);
}
