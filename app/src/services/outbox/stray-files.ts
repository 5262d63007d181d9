import { DAY } from '@safety/domain/common/time';

import { fileStore } from '@/lib/evidence/file-store';
import { isMentionedUnder, readJson, writeJson } from '@/lib/storage';
import { isQueuedFile } from '@/stores/outbox';
import { REPORT_DRAFT_PREFIX } from '@/stores/report-drafts';
import { ROUND_DRAFT_PREFIX } from '@/stores/round-drafts';

const KEY = 'stray-files';
const DRAFTS = [REPORT_DRAFT_PREFIX, ROUND_DRAFT_PREFIX];
// A form that is open, here or in another browser tab, holds files that storage does not name.
const GRACE = 7 * DAY;

/** Removes what a killed app left behind: files that no item or draft has held for a week. */
export async function sweepStrayFiles(): Promise<void> {
  const files = await fileStore.list();
  const now = Date.now();
  const firstSeen = readJson<Record<string, number>>(KEY) ?? {};
  const strays: Record<string, number> = {};
  for (const file of files) {
    if (isQueuedFile(file.id) || DRAFTS.some((drafts) => isMentionedUnder(drafts, file.id)))
      continue;
    const since = firstSeen[file.id] ?? now;
    if (now - since >= GRACE) await fileStore.remove(file);
    else strays[file.id] = since;
  }
  writeJson(KEY, strays);
}
