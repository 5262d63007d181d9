import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { unreadablePicture } from '@safety/domain/evidence/refusals';

import { replaceFile } from '../platform/durable';
import { StoreUnavailable } from '../platform/files/store';
import type { Platform } from '../platform/services';
import type { EvidenceFile } from './attach';
import { thumbnailOf } from './images';
import { firstFrame } from './video';

type Shown = Pick<EvidenceFile, 'kind' | 'sha256' | 'copySha256'>;

const underWay = new Map<string, Promise<void>>();

/** Made on first view, once however many ask, in a folder that is safe to empty. */
async function cached(
  { settings, log }: Platform,
  folder: string,
  sha256: string,
  make: () => Promise<Buffer>,
): Promise<string> {
  const path = join(settings.DATA_DIR, 'cache', folder, sha256.slice(0, 2), sha256);
  if (existsSync(path)) return path;
  const refuse = (error: unknown): never => {
    if (error instanceof StoreUnavailable) throw error;
    log.warn({ err: error, sha256 }, 'a file of evidence cannot be shown');
    throw unreadablePicture();
  };
  const making =
    underWay.get(path) ??
    make()
      .then((picture) => replaceFile(path, [picture]), refuse)
      .finally(() => underWay.delete(path));
  underWay.set(path, making);
  await making;
  return path;
}

/** A picture's own file, or a video's poster, which has the watermark once the copy does. */
export async function stillPath(platform: Platform, file: Shown): Promise<string> {
  const sha256 = file.copySha256 ?? file.sha256;
  const { env, files } = platform;
  if (file.kind !== 'video') return files.localPath(sha256);
  return cached(platform, 'posters', sha256, async () =>
    firstFrame(env, await files.localPath(sha256)),
  );
}

export function thumbnailPath(platform: Platform, file: Shown): Promise<string> {
  return cached(platform, 'thumbnails', file.copySha256 ?? file.sha256, async () =>
    thumbnailOf(await stillPath(platform, file)),
  );
}
