import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { openFolderStore } from '../platform/files/folder';
import type { Platform } from '../platform/services';
import { SetupError } from '../platform/settings';
import { checkKeys, isStoreMarked, markStore } from './installation';
import { SEVERAL_AT_ONCE } from './manifest';

/**
 * Copies the data folder's evidence to the bucket, and returns where the folder was put aside.
 * The bucket is marked last, so a move that was cut short can be run again and cannot be served.
 */
export async function moveFilesToBucket(platform: Platform): Promise<string> {
  const root = join(platform.settings.DATA_DIR, 'evidence');
  if (!existsSync(root)) throw new SetupError(`There is no ${root}. Check DATA_DIR.`);
  await checkKeys(platform);
  await isStoreMarked(platform);
  const copied = new Set<string>();
  async function copyFrom(path: string): Promise<void> {
    const folder = await openFolderStore(path);
    await Readable.from(folder.list()).forEach(async (sha256: string) => {
      const content = copied.has(sha256) ? null : await folder.read(sha256);
      if (content) await platform.files.put(content, () => copied.add(sha256));
    }, SEVERAL_AT_ONCE);
  }
  await copyFrom(root);
  await markStore(platform);
  // Left in place, it would be served as current by a start that forgot S3_BUCKET_URL.
  const aside = `${root}.moved`;
  await rename(root, aside);
  // A server that was left running may have taken more meanwhile.
  await copyFrom(aside);
  return aside;
}
