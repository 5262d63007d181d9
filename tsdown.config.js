import { dirname } from 'node:path';

import { defineConfig } from 'tsdown';

import FONTS from './server/src/platform/print/font-files.json' with { type: 'json' };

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
  // Their packages hold every weight, which would add 200 MB to an install.
  copy: FONTS.flatMap((font) => [font, `${font.split('/')[0]}/LICENSE_FONT`]).map((file) => ({
    from: `node_modules/@expo-google-fonts/${file}`,
    to: `dist/fonts/${dirname(file)}`,
  })),
  // A package that is not among the root's dependencies fails the build, instead of an install.
  deps: { onlyBundle: SLOW_TO_LOAD, alwaysBundle: SLOW_TO_LOAD },
});
