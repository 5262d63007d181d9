import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import { type FileStore, isFileName, shelfOf } from './store';

export const shelvedPath = (root: string, sha256: string): string =>
  join(root, shelfOf(sha256), sha256);

/** A file that has just gone counts as new, and is left alone. */
export function touchedAt(path: string): Promise<number> {
  return stat(path).then(({ mtimeMs }) => mtimeMs, Date.now);
}

/** Null when there is no such file. */
export async function readIfThere(path: string): Promise<Readable | null> {
  try {
    return (await open(path)).createReadStream();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Reading and clearing a folder of files, each on the shelf named by its first two digits. */
export function shelvesIn(root: string, incoming: string): Omit<FileStore, 'put' | 'hold'> {
  const shelves = async (): Promise<string[]> =>
    (await readdir(root)).filter((name) => /^[\da-f]{2}$/.test(name));
  const filesOn = async (shelf: string): Promise<string[]> =>
    (await readdir(join(root, shelf))).filter(isFileName);

  return {
    incoming,
    localPath: async (sha256) => shelvedPath(root, sha256),
    read: (sha256) => readIfThere(shelvedPath(root, sha256)),
    async *list() {
      for (const shelf of await shelves()) yield* await filesOn(shelf);
    },
    async clear({ namedOn, isStale, signal }) {
      for (const shelf of await shelves()) {
        if (signal.aborted) return;
        const stored = await filesOn(shelf);
        const named = await namedOn(shelf);
        for (const sha256 of stored.filter((name) => !named.has(name))) {
          const [path, aside] = [shelvedPath(root, sha256), join(incoming, sha256)];
          if (!isStale(await touchedAt(path))) continue;
          // Moved first: a report that held it a moment ago then shows, and a later one is refused.
          await rename(path, aside);
          if (isStale(await touchedAt(aside))) await rm(aside);
          else await rename(aside, path);
        }
      }
    },
  };
}
