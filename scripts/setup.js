import { PROGRAMS } from './lib/programs.js';
import { fail } from './lib/run.js';
import { setUp } from './lib/set-up.js';

await setUp({ programs: PROGRAMS }).catch(fail);
