import { log } from '@/lib/runtime/logging';
import { readJson, storage, writeJson } from '@/lib/storage';

export const REPORT_DRAFT_PREFIX = 'report-draft|';

/** The half-written report or rectification of one person, organisation and origin. */
export interface DraftSlot<Values> {
  read: () => Values | undefined;
  /** Throws when storage is full. */
  write: (values: Values) => void;
  clear: () => void;
}

export function draftSlot<Values>(scope: string, origin: string): DraftSlot<Values> {
  const key = `${REPORT_DRAFT_PREFIX}${scope}|${origin}`;
  return {
    read: () => readJson<Values>(key),
    write: (values) => writeJson(key, values),
    clear: () => storage.remove(key),
  };
}

const areasKey = (scope: string): string => `recent-areas|${scope}`;
const REMEMBERED_AREAS = 4;

/** Where this person last reported, latest first. */
export function recentAreas(scope: string): string[] {
  return readJson<string[]>(areasKey(scope)) ?? [];
}

export function rememberArea(scope: string, areaId: string): void {
  const areas = [...new Set([areaId, ...recentAreas(scope)])].slice(0, REMEMBERED_AREAS);
  try {
    writeJson(areasKey(scope), areas);
  } catch {
    log.warn('No room to remember the area');
  }
}
