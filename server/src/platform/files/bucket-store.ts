import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Bucket } from './bucket';
import type { LocalCopies } from './local-copies';
import { evidenceName, type FileStore, isFileName, type NamedFiles, type OpenFile } from './store';

const EVIDENCE_PREFIX = 'evidence/';
const UPLOADS = 'uploads/';
/** Where 0.1.0 put files that it meant to delete, some of which a record may name. */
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

export function bucketStore(bucket: Bucket, copies: LocalCopies): FileStore {
  const named = namedInBucket(bucket, copies.incoming);

  async function open(sha256: string): Promise<OpenFile | null> {
    const kept = await bucket.read(evidenceName(sha256));
    if (kept) return kept;
    for await (const { key } of bucket.list(SET_ASIDE + sha256)) return bucket.read(key);
    return null;
  }

  async function upload(key: string, sha256: string): Promise<void> {
    const path = await copies.pathOf(sha256, () => bucket.read(UPLOADS + sha256));
    await bucket.upload(key, path, sha256);
  }

  function writingTo(keyOf: (sha256: string) => string): FileStore['put'] {
    return async (content, vet) => {
      const { sha256, verdict } = await copies.put(content, async (file) => ({
        sha256: file.sha256,
        verdict: await vet(file),
      }));
      await upload(keyOf(sha256), sha256);
      return verdict;
    };
  }

  return {
    incoming: copies.incoming,
    put: writingTo(evidenceName),
    putUpload: writingTo((sha256) => UPLOADS + sha256),
    async keep(sha256) {
      if (!(await bucket.has(UPLOADS + sha256))) return bucket.has(evidenceName(sha256));
      await upload(evidenceName(sha256), sha256);
      await bucket.remove(UPLOADS + sha256);
      return true;
    },
    localPath: (sha256) => copies.pathOf(sha256, open),
    read: async (sha256) => (await open(sha256))?.content ?? null,
    async *list() {
      for await (const { key } of bucket.list(EVIDENCE_PREFIX))
        yield* [hashIn(key)].filter(isFileName);
    },
    async clearUploads(before, signal) {
      for await (const { key } of bucket.list(SET_ASIDE)) {
        const file = await bucket.read(key);
        if (file) await named.write(evidenceName(hashIn(key)), file.content);
        await bucket.remove(key);
      }
      for await (const { key, writtenAt } of bucket.list(UPLOADS)) {
        if (signal.aborted) return;
        if (writtenAt < before) await bucket.remove(key);
      }
    },
  };
}
