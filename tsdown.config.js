import { defineConfig } from 'tsdown';

/** Hundreds of small modules, which Node would otherwise find and read one by one at each start. */
const SLOW_TO_LOAD = [/^(kysely|zod|date-fns)($|\/)/];

export default defineConfig({
  entry: 'server/src/cli.ts',
  tsconfig: 'server/tsconfig.json',
  platform: 'node',
  fixedExtension: false,
  dts: false,
  // The web app in dist/web is built apart.
  clean: ['dist/*.js'],
  // A package that is not among the root's dependencies fails the build, instead of an install.
  deps: { onlyBundle: SLOW_TO_LOAD, alwaysBundle: SLOW_TO_LOAD },
});
