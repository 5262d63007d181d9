import { randomUUID } from 'node:crypto';

import { DAY, toIso } from '@safety/domain/common/time';
import type { CaptureFacts, Files, MissingFile } from '@safety/domain/evidence/api';
import { evidenceReused } from '@safety/domain/evidence/refusals';

import type { Database, Row } from '../platform/db/tables';
import { insert, type Write } from '../platform/db/writes';
import type { Platform } from '../platform/services';
import { attachMedia, type AttachTarget, checkMediaMix, queueWatermarks } from './attach';
import { claimsOf } from './intake';
import type { UploadedFile, Uploader } from './media-keys';

/** After this a file is no longer said to be on its way. It is still taken if it comes. */
const EXPECTED_WITHIN = 3 * DAY;

export type PromisedFile = Row<'promisedFiles'>;

/** The files of a report or an attempt, whether they are here or will follow. */
export interface Enclosed {
  captures: { takenAt: number }[];
  /** The first of them, if it is here. */
  firstId: string | null;
  writes: Write[];
  /** For the audit event, which is what puts these files under its seal. */
  detail: { evidence: string[] } | { promised: string[]; filesToFollow: number };
}

/** Needs no file store, so that a report gets through while that is down or full. */
async function promise(
  db: Database,
  captures: readonly CaptureFacts[],
  { receivedAt: promisedAt, ...target }: AttachTarget,
): Promise<Enclosed> {
  checkMediaMix(captures);
  const promised = captures.map(({ sha256 }) => sha256);
  const used = await db
    .selectFrom('evidence')
    .select('id')
    .where('sha256', 'in', promised)
    .where('orgId', '=', target.orgId)
    .executeTakeFirst();
  if (used) throw evidenceReused();
  const rows = captures.map((capture, position) => ({
    id: randomUUID(),
    position,
    promisedAt,
    ...claimsOf(capture),
    ...target,
  }));
  return {
    captures: rows,
    firstId: null,
    writes: rows.map((row) => insert('promisedFiles', row, evidenceReused)),
    detail: { promised, filesToFollow: rows.length },
  };
}

export async function attachOrPromise(
  platform: Platform,
  uploader: Uploader,
  { media = [], evidence }: Files,
  target: AttachTarget,
): Promise<Enclosed> {
  if (evidence) return promise(platform.db, evidence, target);
  const { rows, writes, hashes } = await attachMedia(platform, uploader, media, target);
  return { captures: rows, firstId: rows[0]?.id ?? null, writes, detail: { evidence: hashes } };
}

/** Enters a file in the record under its promise's id, and with the facts that were promised. */
export function fulfil(
  { promisedAt: _promisedAt, ...promised }: PromisedFile,
  { mediaType, bytes }: UploadedFile,
  receivedAt: number,
): Write[] {
  const row = { ...promised, mediaType, bytes, receivedAt, originalId: null };
  return [insert('evidence', row), ...queueWatermarks([row])];
}

/** What was promised to an owner and has not arrived. */
export function missingFilesOf(
  db: Database,
  orgId: string,
  ownerId: string,
): Promise<PromisedFile[]> {
  return db
    .selectFrom('promisedFiles')
    .leftJoin('evidence', 'evidence.id', 'promisedFiles.id')
    .selectAll('promisedFiles')
    .where('promisedFiles.ownerId', '=', ownerId)
    .where('promisedFiles.orgId', '=', orgId)
    .where('evidence.id', 'is', null)
    .orderBy('promisedFiles.position')
    .execute();
}

export function missingFileView(row: PromisedFile, now: number): MissingFile {
  return {
    id: row.id,
    attemptId: row.attemptId,
    kind: row.kind,
    sha256: row.sha256,
    takenAt: toIso(row.takenAt),
    watermarkText: row.watermarkText,
    overdue: now - row.promisedAt >= EXPECTED_WITHIN,
  };
}
