import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { ROOT, run } from '../../scripts/lib/run.js';

/** An empty folder with no checkout above it, deleted after the test. */
export function folderOutside() {
  const folder = mkdtempSync(join(tmpdir(), 'safety-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

// This checkout's own tools must not stand in for one that an install lacks.
const PATH = process.env.PATH.replaceAll(/[^:]*node_modules[^:]*:/g, '');

export const npm = (args: string[], cwd: string) =>
  run(['npm', ...args], { cwd, env: { PATH }, capture: true });

/** The path of what `npm pack` makes of this checkout. */
export async function pack() {
  const folder = folderOutside();
  await npm(['pack', '--pack-destination', folder], ROOT);
  return join(folder, readdirSync(folder)[0]);
}
