// npm runs this after an install, before packing, and when installing from a git URL.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { buildServer, buildWeb } from './lib/build.js';
import { BUILD_LATER } from './lib/dependencies.js';
import { fail, ROOT } from './lib/run.js';

// npm hands --global down to the install that should fetch the build tools, which then fetches none.
const NO_TOOLS =
  'The build tools are not installed. In a checkout, run "npm ci" first. ' +
  'To install a git URL globally, run "npm pack URL" and install that file.';

if (!existsSync(join(ROOT, 'node_modules/.bin/tsdown'))) fail(new Error(NO_TOOLS));
else if (!process.env[BUILD_LATER]) await buildServer().then(buildWeb).catch(fail);
