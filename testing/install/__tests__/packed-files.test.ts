import { mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { test } from 'vitest';

import { ROOT, run } from '../../../scripts/lib/run.js';
import { folderOutside, pack } from '../package';
import { expectWorking } from '../working';

test('the packed files work outside the checkout, with only their declared packages', async () => {
  const folder = folderOutside();
  await run(['tar', '-xzf', await pack(), '-C', folder, '--strip-components=1']);
  const { bin, dependencies } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules', name), link);
  }
  await expectWorking(join(folder, bin['workplace-safety']));
}, 600_000);
