import type { AnswerOf, BodyInput, Endpoint, ParamsOf } from '@safety/domain/common/endpoint';
import { SECOND } from '@safety/domain/common/time';
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { i18n } from '@/lib/i18n';
import { host } from '@/lib/outbox/host';
import { heldBy, ITEM_FORMAT, type OutboxItem } from '@/lib/outbox/item';
import { isMentionedUnder } from '@/lib/storage';
import { serverNow } from '@/lib/time/clock';
import { currentOutbox, useOutbox } from '@/stores/outbox';
import { forgetHazard, ROUND_DRAFT_PREFIX } from '@/stores/round-drafts';

import { discardCaptures } from './capture.service';
import { answerListeners, sendOutbox } from './outbox/sender';

// How long a form waits for the server before it says that its work is queued.
const PATIENCE = 3 * SECOND;

// The item that last went back to its form. Its files need not go up again.
let handedBack: OutboxItem | undefined;

export type QueuedBody<E extends Endpoint> = Omit<BodyInput<E>, 'media'>;

/** What a feature says of its write. The Outbox needs to know nothing else of the feature. */
export type Entry<E extends Endpoint> = Pick<
  OutboxItem,
  'id' | 'kind' | 'kindName' | 'title' | 'correctAt' | 'showAt' | 'promisedTo'
> &
  Partial<Pick<OutboxItem, 'media' | 'refersTo'>> & { params: ParamsOf<E>; body: QueuedBody<E> };

/**
 * Stores a write and starts sending it, or throws if it cannot be stored. The id of a refused
 * item corrects that item, in its place. The id of one that is still on its way changes nothing.
 */
export function enqueue<E extends Endpoint>({ method, path }: E, entry: Entry<E>): void {
  const { params, body, media = [], refersTo = [], ...description } = entry;
  const outbox = currentOutbox();
  const earlier = outbox.get(entry.id);
  if (earlier && (earlier.recordSent || !earlier.failure?.refused)) return;
  const uploaded = (earlier ?? (handedBack?.id === entry.id ? handedBack : null))?.keys ?? {};
  try {
    outbox.put({
      ...description,
      format: ITEM_FORMAT,
      payload: { method, path, params, body },
      media,
      refersTo,
      place: earlier?.place ?? (outbox.all().at(-1)?.place ?? 0) + 1,
      queuedAt: earlier?.queuedAt ?? serverNow(),
      keys: entry.promisedTo ? {} : uploaded,
      attempts: 0,
      failure: null,
    });
  } catch {
    throw new ApiError(0, 'not_stored', i18n.t('outbox:notStored'));
  }
  discardCaptures(earlier?.media.filter((old) => !media.some(({ id }) => id === old.id)) ?? []);
  handedBack = undefined;
  host.keepStorage();
  void sendOutbox();
}

/** Resolves once the item has gone, has failed or is plainly going to take a while. */
function settled(id: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, PATIENCE);
    const stopWatching = useOutbox.subscribe(check);
    function finish(): void {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
    function check(): void {
      const { items } = useOutbox.getState();
      const item = items.find((one) => one.id === id);
      if (
        !item ||
        item.recordSent ||
        item.failure ||
        heldBy(item, items)?.failure ||
        !onlineManager.isOnline()
      )
        finish();
    }
    check();
  });
}

/** Keeps a form's work in one place at a time: its draft, or the Outbox. */
export interface DraftHandover {
  /** The Outbox holds the work now. */
  handOver: () => void;
  /** The server refused it at once, so it is a draft again. */
  takeBack: () => void;
}

interface Submitted<Answer> {
  /** False once the request has arrived, though promised files may still be following. */
  queued: boolean;
  /** Missing while it is queued, and when another browser tab sent it. */
  answer?: Answer;
}

/**
 * Queues a form's write and waits a moment for the server. A prompt refusal is thrown, and the
 * write is the form's again, files and all. A refused correction stays in the Outbox as well.
 */
export async function submit<E extends Endpoint>(
  endpoint: E,
  entry: Entry<E>,
  draft?: DraftHandover,
): Promise<Submitted<AnswerOf<E>>> {
  const outbox = currentOutbox();
  const correcting = outbox.get(entry.id) !== undefined;
  let answer: AnswerOf<E> | undefined;
  enqueue(endpoint, entry);
  draft?.handOver();
  answerListeners.set(entry.id, (given) => (answer = given as AnswerOf<E>));
  await settled(entry.id);
  answerListeners.delete(entry.id);

  const left = outbox.get(entry.id);
  if (!left || left.recordSent) return { queued: false, answer };
  if (!left.failure?.refused) return { queued: true };
  if (!correcting) outbox.remove(entry.id);
  draft?.takeBack();
  handedBack = left;
  const { status, code, message, field } = left.failure;
  throw new ApiError(status, code, message, field);
}

/** Sends an item again as it is, even one that was refused. */
export function retry(id: string): void {
  const outbox = currentOutbox();
  const item = outbox.get(id);
  if (item?.failure?.refused) {
    // A server that was restored from a backup may no longer have the hazard that the files are for.
    const afresh = item.recordSent && item.failure.code === 'not_found';
    const restart = afresh ? { recordSent: false, keys: {} } : null;
    outbox.put({ ...item, ...restart, refusedFiles: {}, failure: null });
  }
  void sendOutbox();
}

/** Removes an item with its files. Those that it held back then go. */
export function discard(id: string): void {
  const outbox = currentOutbox();
  const media = outbox.get(id)?.media ?? [];
  outbox.remove(id);
  // A round's draft outlives its queued run, and can be submitted again.
  discardCaptures(media.filter((file) => !isMentionedUnder(ROUND_DRAFT_PREFIX, file.id)));
  forgetHazard(id);
  void sendOutbox();
}
