import { isUnsentAlert, type OutboxItem, sendable } from '@/lib/outbox/item';
import { useOutbox } from '@/stores/outbox';

import { uploadCapture, uploadPromised } from '../capture.service';
import type { Link } from './delivery';

const alertsIn = ({ items }: { items: OutboxItem[] }): string[] =>
  sendable(items)
    .filter(isUnsentAlert)
    .map(({ id }) => id);

/** A video can take minutes on a weak link, so an upload stops as soon as a report is queued. */
export function uploaderUntil(signal: AbortSignal): Link['upload'] {
  return async (capture, onProgress, promisedTo) => {
    const transfer = new AbortController();
    const stop = (): void => transfer.abort();
    const passedOver = alertsIn(useOutbox.getState());
    const stopWatching = useOutbox.subscribe((now, before) => {
      if (now.items === before.items) return;
      if (alertsIn(now).some((id) => !passedOver.includes(id))) stop();
    });
    signal.addEventListener('abort', stop);
    try {
      return await (promisedTo
        ? uploadPromised(promisedTo, capture, onProgress, transfer.signal)
        : uploadCapture(capture, onProgress, transfer.signal));
    } catch (error) {
      if (transfer.signal.aborted) return null;
      throw error;
    } finally {
      stopWatching();
      signal.removeEventListener('abort', stop);
    }
  };
}
