import { unknownMedia } from '@safety/domain/evidence/refusals';

import type { Row } from '../platform/db/tables';
import type { Keyring } from '../platform/keyring';
import type { Platform } from '../platform/services';

/**
 * A media key is a signed receipt for a stored file, so an upload writes no row.
 * It holds no time of issue: the same upload again gives the same key.
 */
export type Receipt = Pick<
  Row<'evidence'>,
  'kind' | 'mediaType' | 'sha256' | 'bytes' | 'takenAt' | 'deviceTime' | 'watermarkText'
>;

export interface Uploader {
  orgId: string;
  userId: string;
}

export function issueReceipt(keys: Keyring, { orgId, userId }: Uploader, receipt: Receipt): string {
  return keys.sign('media', [orgId, userId, receipt]);
}

export function readReceipts(
  { keys, files }: Platform,
  uploader: Uploader,
  mediaKeys: readonly string[],
): Promise<Receipt[]> {
  return Promise.all(
    mediaKeys.map(async (key) => {
      const [orgId, userId, receipt] = keys.verify<[string, string, Receipt]>('media', key) ?? [];
      const isOwn = orgId === uploader.orgId && userId === uploader.userId;
      if (!receipt || !isOwn || !(await files.keep(receipt.sha256))) throw unknownMedia();
      return receipt;
    }),
  );
}
