import { unknownMedia } from '@safety/domain/evidence/refusals';

import type { Row } from '../platform/db/tables';
import type { Keyring } from '../platform/keyring';
import type { Platform } from '../platform/services';

/**
 * What a media key holds. The key is signed, so an upload needs no row. It has no time of issue:
 * the same upload gives the same key.
 */
export type UploadedFile = Pick<
  Row<'evidence'>,
  'kind' | 'mediaType' | 'sha256' | 'bytes' | 'takenAt' | 'deviceTime' | 'watermarkText'
>;

export interface Uploader {
  orgId: string;
  userId: string;
}

export function signMediaKey(
  keys: Keyring,
  { orgId, userId }: Uploader,
  uploaded: UploadedFile,
): string {
  return keys.sign('media', [orgId, userId, uploaded]);
}

export function readMediaKeys(
  { keys, files }: Platform,
  uploader: Uploader,
  mediaKeys: readonly string[],
): Promise<UploadedFile[]> {
  return Promise.all(
    mediaKeys.map(async (key) => {
      const [orgId, userId, uploaded] =
        keys.verify<[string, string, UploadedFile]>('media', key) ?? [];
      const isOwn = orgId === uploader.orgId && userId === uploader.userId;
      if (!uploaded || !isOwn || !(await files.keep(uploaded.sha256))) throw unknownMedia();
      return uploaded;
    }),
  );
}
