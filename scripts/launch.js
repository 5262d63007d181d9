// Behind `npm start`, `npm run demo` and `npm run cli`: sets up, then becomes the built command.
// Like everything under scripts/, it imports no package, since none may be installed yet.
import { pathToFileURL } from 'node:url';

import { CLI } from './lib/build.js';
import { PROGRAMS } from './lib/programs.js';
import { fail } from './lib/run.js';
import { setUp } from './lib/set-up.js';

const serves = ['serve', 'demo'].includes(process.argv[2] ?? '');
const programs = serves ? PROGRAMS.filter(({ product }) => product) : [];

await setUp({ programs, web: serves }).then(() => {
  process.argv[1] = CLI;
  return import(pathToFileURL(CLI).href);
}, fail);
