import { DAY } from '@safety/domain/common/time';

import { removeOlder } from '../platform/files/folder';
import type { Worker } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';

const UNUSED_UPLOAD_LIFETIME = 7 * DAY;
const LEFTOVER_LIFETIME = DAY;

/**
 * Clears uploads that never became evidence. A phone that still wants one sends it again.
 * The database is not asked, since it may be an older one that does not know all the evidence.
 */
export function uploadCleaner({ files }: Platform, stopping: AbortSignal): Worker {
  return {
    name: 'unused uploads',
    everyMs: DAY,
    async run() {
      // A file's times are the system's, so its age is measured by the system's clock too.
      await removeOlder(files.incoming, Date.now() - LEFTOVER_LIFETIME);
      await files.clearUploads(Date.now() - UNUSED_UPLOAD_LIFETIME, stopping);
    },
  };
}
