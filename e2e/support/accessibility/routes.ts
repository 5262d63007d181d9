import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../../../scripts/lib/run.js';

/** The address of every route file, such as `/hazards/[id]`. */
export function everyRoute() {
  return readdirSync(join(ROOT, 'app/src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!_layout)\.[jt]sx?$/.test(file))
    .map((file) => `/${file}`.replace(/\/\([^)]+\)|(\/index)?\.[jt]sx?$/g, '') || '/')
    .sort();
}
