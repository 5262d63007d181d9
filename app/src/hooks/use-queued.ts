import type { Endpoint } from '@safety/domain/common/endpoint';
import { useMemo } from 'react';

import type { OutboxItem } from '@/lib/outbox/item';
import type { QueuedBody } from '@/services/outbox.service';
import { useOutbox } from '@/stores/outbox';

/** The signed-in person's writes to one endpoint that have yet to arrive, oldest first. */
export function useQueued<E extends Endpoint>({ method, path }: E): OutboxItem<QueuedBody<E>>[] {
  const items = useOutbox((outbox) => outbox.items);
  return useMemo(
    () => items.filter(({ payload }) => payload.method === method && payload.path === path),
    [items, method, path],
  ) as OutboxItem<QueuedBody<E>>[];
}

/** How much of an item's files has gone up, from 0 to 1, or null while it is not being sent. */
export function useProgress(id: string): number | null {
  return useOutbox(({ sending }) => (sending?.id === id ? sending.progress : null));
}
