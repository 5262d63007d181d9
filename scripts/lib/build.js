import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { fingerprint } from './fingerprint.js';
import { CACHE, ROOT, run, step } from './run.js';

export const CLI = join(ROOT, 'dist/cli.js');
export const WEB = join(ROOT, 'dist/web');

const SHARED_SOURCES = ['domain', 'package.json', 'package-lock.json', 'scripts/lib/build.js'];
const COMPRESSIBLE = /\.(css|html|js|json|svg|wasm)$/;

/**
 * @param {{ name: string, sources: string[], output: string }} part
 * @param {() => Promise<unknown>} make
 * @returns {Promise<void>}
 */
async function buildIfChanged({ name, sources, output }, make) {
  const stamp = join(CACHE, `${name.replace(' ', '-')}.built`);
  const wanted = fingerprint(ROOT, [...SHARED_SOURCES, ...sources]);
  if ([output, stamp].every(existsSync) && (await readFile(stamp, 'utf8')) === wanted) return;
  // An interrupted build must not pass for the one before it.
  await rm(stamp, { force: true });
  await step(`Building the ${name}`, make);
  await mkdir(CACHE, { recursive: true });
  await writeFile(stamp, wanted);
}

/**
 * @param {string} file
 * @returns {Promise<void>}
 */
async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** @returns {Promise<void>} */
export function buildServer() {
  const sources = ['server', 'tsconfig.base.json', 'tsdown.config.js'];
  return buildIfChanged({ name: 'server', sources, output: CLI }, () =>
    run(['tsdown'], { capture: true }),
  );
}

/** @returns {Promise<void>} */
export function buildWeb() {
  const output = join(WEB, 'index.html');
  return buildIfChanged(
    { name: 'web app', sources: ['app', 'scripts/support-old-browsers.js'], output },
    async () => {
      await run(['npm', 'run', '--workspace=app', 'export:web'], { capture: true });
      await rm(WEB, { recursive: true, force: true });
      await cp(join(ROOT, 'app/dist'), WEB, { recursive: true });
      const files = (await readdir(WEB, { recursive: true })).filter((file) =>
        COMPRESSIBLE.test(file),
      );
      await Promise.all(files.map((file) => precompress(join(WEB, file))));
    },
  );
}
