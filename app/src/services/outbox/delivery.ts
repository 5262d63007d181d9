import { Refusal } from '@safety/domain/common/refusal';

import { ApiError, hasCode, messageOf, NOT_NOW } from '@/api/errors';
import type { Capture } from '@/lib/evidence/capture';
import {
  type Failure,
  filesMustWait,
  isMajor,
  isStuck,
  isUnsentAlert,
  type OutboxItem,
  sendable,
} from '@/lib/outbox/item';
import type { OutboxStorage } from '@/lib/outbox/storage';
import { log } from '@/lib/runtime/logging';

/** Sends requests as the owner of the Outbox. */
export interface Link {
  /** Aborted once the owner has signed out or left the organisation. */
  signal: AbortSignal;
  /** Answers with the server's name for the file, or with null if it gave way to a new report. */
  upload: (
    capture: Capture,
    onProgress: (fraction: number) => void,
    promisedTo?: string,
  ) => Promise<string | null>;
  send: (item: OutboxItem, body: object) => Promise<unknown>;
  onProgress: (item: OutboxItem, fraction: number) => void;
  onAnswer: (item: OutboxItem, answer: unknown) => void;
  /** Called once the item has left the Outbox, so that its files can be removed. */
  onArrived: (item: OutboxItem) => void;
}

function failureOf(error: unknown): Failure {
  const known = error instanceof ApiError || error instanceof Refusal ? error : null;
  const { status = 0, code = 'unexpected', field } = known ?? {};
  const refused =
    status >= 400 && status < 500 && !NOT_NOW.includes(status) && code !== 'not_a_member';
  return { refused, status, code, field, message: messageOf(error) };
}

/** The file to upload now, if the item's next step is one. */
function nextFile(item: OutboxItem): Capture | undefined {
  if (isUnsentAlert(item)) return undefined;
  return item.media.find(({ id }) => !item.keys[id] && !item.refusedFiles?.[id]);
}

/**
 * Records go in order, and then files, a major hazard's first. Only a report overtakes, and only
 * a record that is still waiting for its own files.
 */
function nextItem(items: readonly OutboxItem[]): OutboxItem | undefined {
  const record = items.find(({ recordSent }) => !recordSent);
  if (record && !nextFile(record)) return record;
  const following = items.filter(({ recordSent }) => recordSent);
  return items.find(isUnsentAlert) ?? following.find(isMajor) ?? record ?? following[0];
}

/** The Outbox as one pass sees it, with any progress that a full device could not store. */
interface Progress {
  items: () => OutboxItem[];
  /** Throws when storage is full. An item that was discarded meanwhile stays discarded. */
  store: (id: string, change: Partial<OutboxItem>) => void;
  /** A full device must go on sending, since that frees space. A lost note costs only a repeat. */
  note: (id: string, change: Partial<OutboxItem>) => void;
  remove: (id: string) => void;
}

function progressIn(outbox: OutboxStorage): Progress {
  const unstored = new Map<string, Partial<OutboxItem>>();
  const store: Progress['store'] = (id, change) => {
    const item = outbox.get(id);
    if (item) outbox.put({ ...item, ...unstored.get(id), ...change });
    unstored.delete(id);
  };
  return {
    items: () => outbox.all().map((item) => ({ ...item, ...unstored.get(item.id) })),
    store,
    note(id, change) {
      try {
        store(id, change);
      } catch {
        unstored.set(id, { ...unstored.get(id), ...change });
        log.warn('No room to note what has arrived');
      }
    },
    remove: outbox.remove,
  };
}

async function sendFile(
  item: OutboxItem,
  file: Capture,
  progress: Progress,
  link: Link,
): Promise<void> {
  const { id, media, keys, refusedFiles, promisedTo } = item;
  const bytesOf = (files: Capture[]): number => files.reduce((sum, { bytes }) => sum + bytes, 0);
  const done = bytesOf(media.filter((each) => keys[each.id]));
  const advance = (part: number): void =>
    link.onProgress(item, (done + part * file.bytes) / bytesOf(media));
  advance(0);
  try {
    const key = await link.upload(file, advance, promisedTo);
    if (key) progress.note(id, { keys: { ...keys, [file.id]: key }, failure: null });
  } catch (error) {
    const failure = failureOf(error);
    // The hazard is on record already, so one bad file must not keep the others from it.
    if (!promisedTo || !failure.refused) throw error;
    progress.note(id, { refusedFiles: { ...refusedFiles, [file.id]: failure } });
  }
}

function finish(item: OutboxItem, progress: Progress, link: Link): void {
  const [failure] = Object.values(item.refusedFiles ?? {});
  if (failure) return progress.store(item.id, { failure });
  progress.remove(item.id);
  link.onArrived(item);
}

async function sendRecord(item: OutboxItem, progress: Progress, link: Link): Promise<void> {
  const { id, media, keys, promisedTo, payload } = item;
  const named = media.length > 0 && !promisedTo ? { media: media.map(({ id }) => keys[id]) } : null;
  link.onProgress(item, promisedTo ? 0 : 1);
  link.onAnswer(item, await link.send(item, { ...payload.body, ...named }));
  if (promisedTo) progress.note(id, { recordSent: true, attempts: 0, failure: null });
  else finish(item, progress, link);
}

async function step(item: OutboxItem, progress: Progress, link: Link): Promise<void> {
  const file = nextFile(item);
  if (file) return sendFile(item, file, progress, link);
  return item.recordSent ? finish(item, progress, link) : sendRecord(item, progress, link);
}

/**
 * Sends one request at a time, including items queued meanwhile, until none is left or the
 * connection fails. Rejects if a failure cannot be stored.
 */
export async function deliverAll(outbox: OutboxStorage, link: Link): Promise<void> {
  const progress = progressIn(outbox);
  const passedOver = new Set<string>();
  const uploadedAgain = new Set<string>();
  // A request is sent as whoever is signed in, so stop if that is no longer the owner.
  while (!link.signal.aborted) {
    const item = nextItem(sendable(progress.items()).filter(({ id }) => !passedOver.has(id)));
    if (!item) return;
    try {
      await step(item, progress, link);
    } catch (error) {
      if (link.signal.aborted) return;
      if (hasCode(error, 'unknown_media') && !uploadedAgain.has(item.id)) {
        uploadedAgain.add(item.id);
        progress.store(item.id, { keys: {} });
        continue;
      }
      const outcome = { attempts: item.attempts + 1, failure: failureOf(error) };
      progress.store(item.id, outcome);
      if (outcome.failure.refused) continue;
      const failed = { ...item, ...outcome };
      if (!isStuck(failed) && !filesMustWait(failed)) return;
      passedOver.add(item.id);
    }
  }
}
