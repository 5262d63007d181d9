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
  const folder = await openFolderStore(root);
  await Readable.from(folder.list()).forEach(async (sha256: string) => {
    const content = await folder.read(sha256);
    if (content) await platform.files.put(content, () => undefined);
  }, SEVERAL_AT_ONCE);
  await markStore(platform);
  // Left in place, it would be served as current by a start that forgot S3_BUCKET_URL.
  await rename(root, `${root}.moved`);
  return `${root}.moved`;
}
