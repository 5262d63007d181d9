import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { isInstalled } from '../lib/dependencies.js';
import { fingerprint } from '../lib/fingerprint.js';
import { installPrograms } from '../lib/install-programs.js';
import { ROOT } from '../lib/run.js';

function scratch() {
  const root = mkdtempSync(join(tmpdir(), 'safety-set-up-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  function write(path: string, content: unknown) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), JSON.stringify(content));
  }
  return { root, write };
}

test('a change to source causes a build, and a change to tests or output does not', () => {
  const { root, write } = scratch();
  write('app/src/screen.tsx', 'one');
  const built = fingerprint(root, ['app']);
  for (const path of ['src/__tests__/a.ts', 'dist/a.js', 'node_modules/a.js', '.expo/a']) {
    write(`app/${path}`, 'anything');
  }
  expect(fingerprint(root, ['app'])).toBe(built);
  write('app/src/screen.tsx', 'two');
  expect(fingerprint(root, ['app'])).not.toBe(built);
});

test('packages are installed again only when one is absent or at another version', () => {
  const { root, write } = scratch();
  const lock = (version: string) => ({ 'node_modules/a': { version } });
  const leftOut = { 'node_modules/b': { optional: true }, 'node_modules/c': { extraneous: true } };
  write('package-lock.json', { packages: { ...lock('2'), ...leftOut } });
  expect(isInstalled(root)).toBe(false);
  write('node_modules/.package-lock.json', { packages: lock('1') });
  expect(isInstalled(root)).toBe(false);
  write('node_modules/.package-lock.json', { packages: lock('2') });
  expect(isInstalled(root)).toBe(true);
});

test('a program that cannot be installed is named with the line to run', async () => {
  vi.stubEnv('PATH', scratch().root);
  const stderr = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    stderr.mockRestore();
  });
  const absent = { provides: ['absent'], neededFor: 'the absent tests', debian: ['absent-bin'] };

  expect(await installPrograms([absent])).toEqual([absent]);
  expect(stderr.mock.calls.join('')).toMatch(/the absent tests.*sudo apt-get install absent-bin/s);
});

test('the lockfile names no registry, so it installs through any mirror', () => {
  expect(readFileSync(join(ROOT, 'package-lock.json'), 'utf8')).not.toMatch(/"resolved": "\w+:/);
});
