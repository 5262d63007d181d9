import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { readIfThere, syncFolder, unlessAbsent } from '../durable';
import { type FileStore, type IncomingFile, isFileName, subfolderOf } from './store';

const HEAD_BYTES = 4096;

/** Removes whatever in a folder was last written before that time. */
export async function removeOlder(folder: string, before: number): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const found = await unlessAbsent(stat(path));
    if (found && found.mtimeMs < before) await rm(path, { recursive: true, force: true });
  }
}

/**
 * A store in a folder, which processes may share. Files go in subfolders named by their hash's
 * first two digits.
 */
export async function openFolderStore(root: string): Promise<FileStore> {
  const [incoming, uploads] = [join(root, 'incoming'), join(root, 'uploads')];
  for (const folder of [incoming, uploads]) await mkdir(folder, { recursive: true, mode: 0o700 });
  const subfolders = new Set<string>();
  const pathOf = (sha256: string): string => join(root, subfolderOf(sha256), sha256);

  async function moveIntoStore({
    path,
    sha256,
  }: Pick<IncomingFile, 'path' | 'sha256'>): Promise<void> {
    const subfolder = dirname(pathOf(sha256));
    if (!subfolders.has(subfolder)) {
      await mkdir(subfolder, { recursive: true });
      await syncFolder(root);
      subfolders.add(subfolder);
    }
    await rename(path, pathOf(sha256));
    await syncFolder(subfolder);
  }

  function writingTo(place: (file: IncomingFile) => Promise<void>): FileStore['put'] {
    return async (content, vet) => {
      const path = join(incoming, randomUUID());
      const hash = createHash('sha256');
      let head: Buffer = Buffer.alloc(0);
      let bytes = 0;
      async function* measured(): AsyncGenerator<Buffer> {
        for await (const chunk of content) {
          if (bytes < HEAD_BYTES)
            head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES - bytes)]);
          bytes += chunk.length;
          hash.update(chunk);
          yield chunk;
        }
      }
      try {
        await writeFile(path, measured(), { flush: true });
        const file = { sha256: hash.digest('hex'), bytes, head, path };
        const verdict = await vet(file);
        await place(file);
        return verdict;
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
    };
  }

  return {
    incoming,
    put: writingTo(moveIntoStore),
    // The folder is not flushed: an upload that a power cut loses is asked for again.
    putUpload: writingTo(({ path, sha256 }) => rename(path, join(uploads, sha256))),
    async keep(sha256) {
      const moved = await unlessAbsent(moveIntoStore({ path: join(uploads, sha256), sha256 }));
      return moved !== null || (await unlessAbsent(stat(pathOf(sha256)))) !== null;
    },
    clearUploads: (before) => removeOlder(uploads, before),
    localPath: async (sha256) => pathOf(sha256),
    read: (sha256) => readIfThere(pathOf(sha256)),
    async *list() {
      for (const subfolder of (await readdir(root)).filter((name) => /^[\da-f]{2}$/.test(name))) {
        yield* (await readdir(join(root, subfolder))).filter(isFileName);
      }
    },
  };
}
