import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: 'server/src/cli.ts',
  tsconfig: 'server/tsconfig.json',
  platform: 'node',
  fixedExtension: false,
  dts: false,
  // The web app in dist/web is built apart.
  clean: ['dist/*.js'],
  // A package that is not among the root's dependencies fails the build, instead of an install.
  deps: { onlyBundle: [] },
});
