// npm runs this after an install, before packing, and when installing from a git URL.
import { buildServer, buildWeb } from './lib/build.js';
import { BUILD_LATER } from './lib/dependencies.js';
import { fail } from './lib/run.js';

if (!process.env[BUILD_LATER]) await buildServer().then(buildWeb).catch(fail);
