import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from 'vitest';

import { ROOT, run } from '../../../scripts/lib/run.js';
import { folderOutside, npm, pack } from '../package';
import { expectWorking } from '../working';

const TOOLCHAIN = /^(@expo$|expo|@?react|metro)/;
const commit = (await run(['git', 'rev-parse', 'HEAD'], { capture: true })).trim();
const gitUrl = `git+${pathToFileURL(ROOT)}#${commit}`;

test('the package installs with none of the app’s toolchain', async () => {
  const prefix = folderOutside();
  await npm(['install', '--global', '--prefix', prefix, await pack()], prefix);
  const packages = readdirSync(prefix, { recursive: true, encoding: 'utf8' })
    .filter((path) => basename(dirname(path)) === 'node_modules')
    .map((path) => basename(path));
  expect(packages).toContain('fastify');
  expect(packages.filter((name) => TOOLCHAIN.test(name))).toEqual([]);
  await expectWorking(join(prefix, 'bin/workplace-safety'));
});

test('a project installs the last commit by its git URL', async () => {
  const project = folderOutside();
  await npm(['init', '--yes'], project);
  await npm(['install', gitUrl], project);
  await expectWorking(join(project, 'node_modules/.bin/workplace-safety'));
});

test('a global install by git URL, which npm cannot build, says what to do instead', async () => {
  const prefix = folderOutside();
  await expect(npm(['install', '--global', '--prefix', prefix, gitUrl], prefix)).rejects.toThrow(
    'run "npm pack URL"',
  );
});
