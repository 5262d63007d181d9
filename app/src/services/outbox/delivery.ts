import { Refusal } from '@safety/domain/common/refusal';

import { ApiError, hasCode, messageOf, NOT_NOW } from '@/api/errors';
import type { Capture } from '@/lib/evidence/capture';
import {
  type Failure,
  isRefused,
  isStuck,
  lacksRoom,
  type OutboxItem,
  sendable,
} from '@/lib/outbox/item';
import type { OutboxStorage } from '@/lib/outbox/storage';
import { log } from '@/lib/runtime/logging';

/** Sends requests as the owner of the Outbox. */
export interface Link {
  /** Aborted once the owner has signed out or left the organisation. */
  signal: AbortSignal;
  upload: (capture: Capture, onProgress: (fraction: number) => void) => Promise<string>;
  send: (item: OutboxItem, body: object) => Promise<unknown>;
  onProgress: (item: OutboxItem, fraction: number) => void;
  /** Called once the item has left the Outbox, so that its files can be removed. */
  onArrived: (item: OutboxItem, answer: unknown) => void;
}

function failureOf(error: unknown): Failure {
  const known = error instanceof ApiError || error instanceof Refusal ? error : null;
  const { status = 0, code = 'unexpected', field } = known ?? {};
  const refused =
    status >= 400 && status < 500 && !NOT_NOW.includes(status) && code !== 'not_a_member';
  return { refused, status, code, field, message: messageOf(error) };
}

/** An item that was discarded meanwhile stays discarded. */
function amend(outbox: OutboxStorage, id: string, change: Partial<OutboxItem>): void {
  const item = outbox.get(id);
  if (item) outbox.put({ ...item, ...change });
}

/**
 * A full device must go on sending, since that frees space. Failing to note the keys costs only a
 * second upload.
 */
function noteKeys(outbox: OutboxStorage, id: string, keys: OutboxItem['keys']): void {
  try {
    amend(outbox, id, { keys });
  } catch {
    log.warn('No room to note which files have arrived');
  }
}

/** A request is sent as whoever is signed in, so stop if that is no longer the owner. */
function ensureOwner({ signal }: Link): void {
  if (signal.aborted) throw new Error('The owner of this Outbox has left');
}

async function transmit(item: OutboxItem, outbox: OutboxStorage, link: Link): Promise<unknown> {
  const keys = { ...item.keys };
  const total = item.media.reduce((sum, { bytes }) => sum + bytes, 0);
  let done = 0;
  for (const capture of item.media) {
    const advance = (part: number): void =>
      link.onProgress(item, (done + part * capture.bytes) / total);
    if (!keys[capture.id]) {
      ensureOwner(link);
      advance(0);
      keys[capture.id] = await link.upload(capture, advance);
      noteKeys(outbox, item.id, { ...keys });
    }
    done += capture.bytes;
  }
  ensureOwner(link);
  link.onProgress(item, 1);
  const media = item.media.length > 0 ? { media: item.media.map(({ id }) => keys[id]) } : null;
  return link.send(item, { ...item.payload.body, ...media });
}

async function deliver(item: OutboxItem, outbox: OutboxStorage, link: Link): Promise<void> {
  try {
    const answer = await transmit(item, outbox, link).catch((error: unknown) => {
      if (!hasCode(error, 'unknown_media')) throw error;
      amend(outbox, item.id, { keys: {} });
      return transmit({ ...item, keys: {} }, outbox, link);
    });
    outbox.remove(item.id);
    link.onArrived(item, answer);
  } catch (error) {
    if (link.signal.aborted) return;
    amend(outbox, item.id, { attempts: item.attempts + 1, failure: failureOf(error) });
  }
}

/**
 * Sends in order, including items queued meanwhile, until none is left or the connection fails.
 * Rejects if an outcome cannot be stored.
 */
export async function deliverAll(outbox: OutboxStorage, link: Link): Promise<void> {
  const passedOver = new Set<string>();
  while (!link.signal.aborted) {
    const next = sendable(outbox.all()).find(({ id }) => !passedOver.has(id));
    if (!next) return;
    await deliver(next, outbox, link);
    const left = outbox.get(next.id);
    if (!left?.failure || isRefused(left)) continue;
    if (!isStuck(left) && !lacksRoom(left)) return;
    passedOver.add(left.id);
  }
}
