import { log } from '@/lib/runtime/logging';
import { readJson, storage, writeJson } from '@/lib/storage';

import { ITEM_FORMAT, type OutboxItem } from './item';

export const OUTBOX_PREFIX = 'outbox|';

/** One person's items in one organisation, read from storage each time. */
export interface OutboxStorage {
  /** In the order of sending. */
  all: () => OutboxItem[];
  get: (id: string) => OutboxItem | undefined;
  /** Throws when storage is full. */
  put: (item: OutboxItem) => void;
  remove: (id: string) => void;
}

/** An item that this release cannot read stays in storage, for a release that can. */
function readItem(key: string): OutboxItem | undefined {
  try {
    const item = readJson<OutboxItem>(key);
    return item && item.format <= ITEM_FORMAT ? item : undefined;
  } catch {
    log.warn('An Outbox item could not be read');
    return undefined;
  }
}

/** Each item has a key of its own, so two browser tabs never overwrite each other's. */
export function outboxStorageOf(scope: string, onChange?: () => void): OutboxStorage {
  const prefix = `${OUTBOX_PREFIX}${scope}|`;
  return {
    all: () =>
      storage
        .getAllKeys()
        .flatMap((key) => (key.startsWith(prefix) ? (readItem(key) ?? []) : []))
        .sort((a, b) => a.place - b.place || a.queuedAt - b.queuedAt),
    get: (id) => readItem(prefix + id),
    put(item) {
      writeJson(prefix + item.id, item);
      onChange?.();
    },
    remove(id) {
      storage.remove(prefix + id);
      onChange?.();
    },
  };
}
