import type { Endpoint } from '@safety/domain/common/endpoint';
import type { Bilingual } from '@safety/domain/common/language';

import type { Capture } from '@/lib/evidence/capture';

/** Items wait for months. A release that changes their shape raises this and reads the old one too. */
export const ITEM_FORMAT = 2;

// A request that the server fails on this often must not keep the others waiting for ever.
const ATTEMPTS_BEFORE_STUCK = 5;

export interface Failure {
  /** The server refused it, so resending would not help. Other failures are retried. */
  refused: boolean;
  status: number;
  code: string;
  message: string;
  field?: string;
}

/** Plain data that holds its whole request, so any later release can send and show it. */
export interface OutboxItem<Body = Record<string, unknown>> {
  /** Format 1 is format 2 without `promisedTo`. */
  format: 1 | typeof ITEM_FORMAT;
  /** Made on the device. It is also the request's Idempotency-Key. */
  id: string;
  kind: string;
  kindName: Bilingual;
  title: string;
  payload: Pick<Endpoint, 'method' | 'path'> & { params: Record<string, string>; body: Body };
  /** They go first and their keys become the body's `media`, unless they are promised. */
  media: Capture[];
  /** The hazard that the body makes. The body names its files, which then follow to it. */
  promisedTo?: string;
  /** The request has arrived, and only promised files are left. */
  recordSent?: boolean;
  /** Promised files that the server would not take, by capture id. */
  refusedFiles?: Record<string, Failure>;
  /** Items that must arrive first. Ids that are not in the Outbox are ignored. */
  refersTo: string[];
  /** The screen where its author corrects it, by queueing the same id again. */
  correctAt?: string;
  /** The screen that shows it once it has arrived. */
  showAt?: string;
  /** Its place in the queue, which no change of the clock can disturb. */
  place: number;
  queuedAt: number;
  /** Of the files that have arrived, by capture id. */
  keys: Record<string, string>;
  attempts: number;
  failure: Failure | null;
}

export const REPORT_KIND = 'report';

export const isUnsentReport = ({ kind, recordSent }: OutboxItem): boolean =>
  kind === REPORT_KIND && !recordSent;

/** A report that can go, and alert people, ahead of its files. */
export const isUnsentAlert = ({ promisedTo, recordSent }: OutboxItem): boolean =>
  promisedTo !== undefined && !recordSent;

export const isMajor = ({ payload }: OutboxItem): boolean => payload.body.level === 'major';

export const isRefused = ({ failure }: OutboxItem<unknown>): boolean => failure?.refused === true;

export function isStuck({ failure, attempts }: OutboxItem): boolean {
  return failure?.status === 500 && attempts >= ATTEMPTS_BEFORE_STUCK;
}

/** The server cannot store its files now, and may yet take an item behind it. */
export function filesMustWait({ failure }: OutboxItem): boolean {
  return ['storage_full', 'upload_quota', 'file_store_unavailable'].includes(failure?.code ?? '');
}

/** The item that this one has to wait for, if any. */
export function heldBy(item: OutboxItem, items: readonly OutboxItem[]): OutboxItem | undefined {
  return items.find(({ id, recordSent }) => !recordSent && item.refersTo.includes(id));
}

export function sendable(items: readonly OutboxItem[]): OutboxItem[] {
  return items.filter((item) => !isRefused(item) && !heldBy(item, items));
}

/**
 * The server has stored other content under this id, so neither a retry nor a correction can
 * succeed.
 */
export const arrivedBefore = ({ failure }: OutboxItem): boolean => failure?.code === 'id_reused';

/** That, or a colleague finished the same round first. All that is left is to discard it. */
export function canNeverArrive(item: OutboxItem): boolean {
  return arrivedBefore(item) || item.failure?.code === 'already_done';
}
