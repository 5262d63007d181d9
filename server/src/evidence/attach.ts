import { randomUUID } from 'node:crypto';

import { toIso } from '@safety/domain/common/time';
import type { Evidence } from '@safety/domain/evidence/api';
import { evidenceReused, notASignature, wrongMediaMix } from '@safety/domain/evidence/refusals';
import { isClockSuspect } from '@safety/domain/evidence/watermark';

import type { Database, Row } from '../platform/db/tables';
import { insert, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Platform } from '../platform/services';
import { readMediaKeys, type UploadedFile, type Uploader } from './media-keys';

declare module '../platform/events' {
  interface Events {
    'video.attach': { id: string };
  }
}

export type EvidenceRow = Row<'evidence'>;

/** A row with what is known of its watermarked copy, which only a video has. */
export type EvidenceFile = EvidenceRow & { copySha256: string | null; copyFailures: number | null };

/** What files become evidence of. */
export type AttachTarget = Pick<
  EvidenceRow,
  'orgId' | 'ownerId' | 'attemptId' | 'authorId' | 'receivedAt'
>;

export interface Attached {
  rows: EvidenceRow[];
  writes: Write[];
  /** For the audit event, which is what puts these files under its seal. */
  hashes: string[];
}

export function queueWatermarks(rows: readonly EvidenceRow[]): Write[] {
  return rows
    .filter(({ kind }) => kind === 'video')
    .flatMap(({ id, receivedAt }) => [
      insert('videoBurns', { id, runAt: receivedAt, failures: 0 }),
      emit('video.attach', { id }),
    ]);
}

/** Enters stored files in the record. A file can be entered only once in an organisation. */
export function attach(uploads: readonly UploadedFile[], target: AttachTarget): Attached {
  const rows = uploads.map((uploaded, position) => ({
    id: randomUUID(),
    position,
    originalId: null,
    ...uploaded,
    ...target,
  }));
  return {
    rows,
    writes: [
      ...rows.map((row) => insert('evidence', row, evidenceReused)),
      ...queueWatermarks(rows),
    ],
    hashes: rows.map(({ sha256 }) => sha256),
  };
}

/** Photos, or one video. */
export function checkMediaMix(files: readonly Pick<EvidenceRow, 'kind'>[]): void {
  const allowed = files.length === 1 ? ['photo', 'video'] : ['photo'];
  if (files.some(({ kind }) => !allowed.includes(kind))) throw wrongMediaMix();
}

export async function attachMedia(
  platform: Platform,
  uploader: Uploader,
  mediaKeys: readonly string[],
  target: AttachTarget,
): Promise<Attached> {
  const uploads = await readMediaKeys(platform, uploader, mediaKeys);
  checkMediaMix(uploads);
  return attach(uploads, target);
}

export async function attachSignature(
  platform: Platform,
  uploader: Uploader,
  mediaKey: string,
  target: AttachTarget,
): Promise<Attached> {
  const uploads = await readMediaKeys(platform, uploader, [mediaKey]);
  if (uploads.some(({ kind }) => kind !== 'signature')) throw notASignature();
  return attach(uploads, target);
}

export function evidenceOf(db: Database, orgId: string, ownerId: string): Promise<EvidenceFile[]> {
  return db
    .selectFrom('evidence')
    .leftJoin('evidence as copy', (join) =>
      join
        .onRef('copy.ownerId', '=', 'evidence.ownerId')
        .onRef('copy.originalId', '=', 'evidence.id'),
    )
    .leftJoin('videoBurns', 'videoBurns.id', 'evidence.id')
    .selectAll('evidence')
    .select(['copy.sha256 as copySha256', 'videoBurns.failures as copyFailures'])
    .where('evidence.ownerId', '=', ownerId)
    .where('evidence.orgId', '=', orgId)
    .where('evidence.originalId', 'is', null)
    .orderBy('evidence.position')
    .execute();
}

/** `url` is the owner's route for this file, since the owner decides who may see it. */
export function evidenceView(row: EvidenceFile, url: string): Evidence {
  return {
    id: row.id,
    kind: row.kind,
    url,
    sha256: row.sha256,
    bytes: row.bytes,
    takenAt: toIso(row.takenAt),
    receivedAt: toIso(row.receivedAt),
    deviceTime: toIso(row.deviceTime),
    clockFlagged: isClockSuspect(row),
    watermarkText: row.watermarkText,
    watermarked: row.kind === 'photo' || row.copySha256 !== null,
    copySha256: row.copySha256,
    copyFailed: Boolean(row.copyFailures),
  };
}
