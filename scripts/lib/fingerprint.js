import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(node_modules|__tests__|\..*(?<!\.env)|.*\.tsbuildinfo|expo-env\.d\.ts)$/;
const APP_OUTPUT = /^app[\\/](dist|android|ios|coverage)$/;

/**
 * @param {string} root
 * @param {string} path
 * @returns {string[]}
 */
function sourceFiles(root, path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !NOT_SOURCE.test(name) && !APP_OUTPUT.test(join(path, name)))
    .sort()
    .flatMap((name) => sourceFiles(root, join(path, name)));
}

/**
 * Goes by content, so a checkout that only touches files causes no build.
 * @param {string} root
 * @param {string[]} paths Files and folders under `root`.
 * @returns {string}
 */
export function fingerprint(root, paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap((path) => sourceFiles(root, path))) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}
