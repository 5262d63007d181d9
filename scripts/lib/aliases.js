// The app's `@/` for dependency-cruiser, which takes aliases only in webpack's form.
import { join } from 'node:path';

import { ROOT } from './run.js';

export default { resolve: { alias: { '@': join(ROOT, 'app/src') } } };
