import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { defineConfig } from 'tsdown';

const workers = readdirSync('server/src', { recursive: true }).filter((file) =>
  file.endsWith('.worker.ts'),
);

export default defineConfig({
  // Flat, so that any module finds the workers and `web` beside itself.
  entry: Object.fromEntries(
    ['cli.ts', ...workers].map((file) => [basename(file, '.ts'), `server/src/${file}`]),
  ),
  tsconfig: 'server/tsconfig.json',
  platform: 'node',
  fixedExtension: false,
  dts: false,
  // The web app in dist/web is built apart.
  clean: ['dist/*.js'],
  // A package that is not among the root's dependencies fails the build, instead of an install.
  deps: { onlyBundle: [] },
});
