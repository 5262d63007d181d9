import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Logger } from 'pino';

import { replaceFile, unlessAbsent } from '../durable';
import { MEGABYTE, type Settings } from '../settings';
import type { Bucket } from './bucket';
import { bucketStore, namedInBucket } from './bucket-store';
import { openFolderStore } from './folder';
import { openLocalCopies } from './local-copies';
import type { FileStore, NamedFiles } from './store';

export interface Stores {
  files: FileStore;
  namedFiles: NamedFiles;
}

function namedInFolder(root: string): NamedFiles {
  return {
    write: (name, content, signal) => replaceFile(join(root, name), content, signal),
    async read(name) {
      const file = await unlessAbsent(open(join(root, name)));
      return file && { bytes: (await file.stat()).size, content: file.createReadStream() };
    },
    removeFolder: (name) => rm(join(root, name), { recursive: true, force: true }),
  };
}

export async function bucketOf(settings: Settings, log: Logger): Promise<Bucket | null> {
  const { S3_BUCKET_URL: url, S3_REGION: region } = settings;
  if (!url) return null;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return (await import('./bucket')).openBucket({ url, region, accessKeyId, secretAccessKey }, log);
}

/** The bucket if one is set, else the data folder. */
export async function openStores(settings: Settings, log: Logger): Promise<Stores> {
  const { DATA_DIR, S3_CACHE_MB } = settings;
  const bucket = await bucketOf(settings, log);
  if (!bucket) {
    const files = await openFolderStore(join(DATA_DIR, 'evidence'));
    return { files, namedFiles: namedInFolder(DATA_DIR) };
  }
  const copies = await openLocalCopies(DATA_DIR, S3_CACHE_MB * MEGABYTE, log);
  return { files: bucketStore(bucket, copies), namedFiles: namedInBucket(bucket, copies.incoming) };
}
