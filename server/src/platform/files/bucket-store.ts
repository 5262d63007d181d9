import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Bucket } from './bucket';
import type { LocalCopies } from './local-copies';
import {
  evidenceName,
  type FileStore,
  isFileName,
  type NamedFiles,
  type OpenFile,
  shelfOf,
} from './store';

const SHELVED = 'evidence/';
const SET_ASIDE = 'set-aside/';

const hashIn = (key: string): string => posix.parse(key).name;

/** A bucket must be told a file's size first, so each is written to `incoming` on its way. */
export function namedInBucket(bucket: Bucket, incoming: string): NamedFiles {
  return {
    read: bucket.read,
    async removeFolder(name) {
      for await (const { key } of bucket.list(`${name}/`)) await bucket.remove(key);
    },
    async write(name, content, signal) {
      const draft = join(incoming, randomUUID());
      try {
        await pipeline(content, createWriteStream(draft), { signal });
        await bucket.upload(name, draft);
      } finally {
        await rm(draft, { force: true });
      }
    },
  };
}

/**
 * A bucket cannot delete a file only if nobody has just asked for it. So an unused file is first
 * set aside, where it can still be read, and is put back if the record turns out to name it.
 */
export function bucketStore(bucket: Bucket, copies: LocalCopies): FileStore {
  const named = namedInBucket(bucket, copies.incoming);

  async function open(sha256: string): Promise<OpenFile | null> {
    const shelved = await bucket.read(evidenceName(sha256));
    if (shelved) return shelved;
    for await (const { key } of bucket.list(SET_ASIDE + sha256)) return bucket.read(key);
    return null;
  }

  async function move(from: string, to: string): Promise<void> {
    const file = await bucket.read(from);
    if (!file) return;
    await named.write(to, file.content);
    await bucket.remove(from);
  }

  return {
    incoming: copies.incoming,
    async put(content, vet) {
      const { sha256, verdict } = await copies.put(content, async (file) => ({
        sha256: file.sha256,
        verdict: await vet(file),
      }));
      await bucket.upload(evidenceName(sha256), await copies.pathOf(sha256, open), sha256);
      return verdict;
    },
    hold: (sha256) => bucket.has(evidenceName(sha256)),
    localPath: (sha256) => copies.pathOf(sha256, open),
    read: async (sha256) => (await open(sha256))?.content ?? null,
    async *list() {
      for await (const { key } of bucket.list(SHELVED)) yield* [hashIn(key)].filter(isFileName);
    },
    async clear({ namedOn, isStale, signal }) {
      // Keys are listed in order, so each shelf's names are read once.
      let known = { shelf: '', names: new Set<string>() };
      async function isNamed(sha256: string): Promise<boolean> {
        const shelf = shelfOf(sha256);
        if (known.shelf !== shelf) known = { shelf, names: await namedOn(shelf) };
        return known.names.has(sha256);
      }

      for await (const { key, writtenAt } of bucket.list(SET_ASIDE)) {
        if (signal.aborted) return;
        const shelved = evidenceName(hashIn(key));
        if (await isNamed(hashIn(key))) {
          // While it is in both places, another process may be about to take it off its shelf.
          if (isStale(writtenAt) || !(await bucket.has(shelved))) await move(key, shelved);
        } else if (isStale(writtenAt)) await bucket.remove(key);
      }
      for await (const { key, writtenAt } of bucket.list(SHELVED)) {
        if (signal.aborted) return;
        const sha256 = hashIn(key);
        if (!isFileName(sha256) || !isStale(writtenAt) || (await isNamed(sha256))) continue;
        // Under a name of its own, so that no other process takes it for one set aside long ago.
        await move(key, `${SET_ASIDE}${sha256}.${randomUUID()}`);
      }
    },
  };
}
