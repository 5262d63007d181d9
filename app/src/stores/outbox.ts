import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { OutboxItem } from '@/lib/outbox/item';
import { OUTBOX_PREFIX, type OutboxStorage, outboxStorageOf } from '@/lib/outbox/storage';
import { isMentionedUnder } from '@/lib/storage';

import { selectScope, useSession } from './session';

interface Outbox {
  /** Those of whoever is signed in, in the chosen organisation. Storage holds the truth. */
  items: OutboxItem[];
  sending: { id: string; progress: number } | null;
  /** The last try at sending stopped because its outcome could not be stored. */
  storageFull: boolean;
}

export const currentScope = (): string => selectScope(useSession.getState());

export const useOutbox = create<Outbox>(() => ({
  items: outboxStorageOf(currentScope()).all(),
  sending: null,
  storageFull: false,
}));

export function reloadOutbox(): void {
  useOutbox.setState(({ items }) => ({
    items: replaceEqualDeep(items, outboxStorageOf(currentScope()).all()),
  }));
}

export function currentOutbox(): OutboxStorage {
  return outboxStorageOf(currentScope(), reloadOutbox);
}

/** Whether an item of anyone who uses this device holds the file. */
export function isQueuedFile(captureId: string): boolean {
  return isMentionedUnder(OUTBOX_PREFIX, captureId);
}

/** How many items the signed-in person has waiting, in all their organisations. */
export function countOwnItems(): number {
  const session = useSession.getState();
  return (session.me?.memberships ?? []).flatMap(({ orgId }) =>
    outboxStorageOf(selectScope({ ...session, orgId })).all(),
  ).length;
}

useSession.subscribe((now, before) => {
  if (selectScope(now) !== selectScope(before)) reloadOutbox();
});
