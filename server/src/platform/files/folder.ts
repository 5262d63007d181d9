import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { syncFolder } from '../durable';
import { shelvedPath, shelvesIn } from './shelves';
import type { FileStore, IncomingFile } from './store';

const HEAD_BYTES = 4096;
const WRITE_BYTES = 512 * 1024;

/** Few large writes cost much less than one for each chunk from the network. */
async function* inLargePieces(
  content: AsyncIterable<Buffer> | Iterable<Buffer>,
): AsyncGenerator<Buffer> {
  const held: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of content) {
    held.push(chunk);
    if ((bytes += chunk.length) < WRITE_BYTES) continue;
    bytes = 0;
    yield Buffer.concat(held.splice(0));
  }
  yield Buffer.concat(held);
}

/** A store in a folder, which processes may share. */
export async function openFolderStore(root: string): Promise<FileStore> {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  const shelves = new Set<string>();
  const pathOf = (sha256: string): string => shelvedPath(root, sha256);

  async function shelve({ path, sha256 }: IncomingFile): Promise<void> {
    const shelf = dirname(pathOf(sha256));
    if (!shelves.has(shelf)) {
      await mkdir(shelf, { recursive: true });
      await syncFolder(root);
      shelves.add(shelf);
    }
    await rename(path, pathOf(sha256));
    await syncFolder(shelf);
  }

  return {
    ...shelvesIn(root, incoming),
    async put(content, vet) {
      const path = join(incoming, randomUUID());
      const hash = createHash('sha256');
      let head: Buffer = Buffer.alloc(0);
      let bytes = 0;
      async function* measured(): AsyncGenerator<Buffer> {
        for await (const chunk of inLargePieces(content)) {
          if (bytes === 0) head = chunk.subarray(0, HEAD_BYTES);
          bytes += chunk.length;
          hash.update(chunk);
          yield chunk;
        }
      }
      try {
        await writeFile(path, measured(), { flush: true });
        const file = { sha256: hash.digest('hex'), bytes, head, path };
        const verdict = await vet(file);
        await shelve(file);
        return verdict;
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
    },
    async hold(sha256) {
      try {
        await utimes(pathOf(sha256), new Date(), new Date());
        return true;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
        throw error;
      }
    },
  };
}
