import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR, MINUTE } from '@safety/domain/common/time';

import { system } from '../audit/author';
import type { Database, Row } from '../platform/db/tables';
import { insert, update, updateAll } from '../platform/db/writes';
import { type Audited, AUDITED_EVENTS, type AuditedName, emit } from '../platform/events';
import type { IncomingFile } from '../platform/files/store';
import { leaseDue } from '../platform/jobs/lease';
import type { Worker } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';
import type { EvidenceRow } from './attach';
import { thumbnailPath } from './previews';
import { burnCopy, COPY_TYPE, LONGEST_BURN } from './video';

type Job = Row<'videoBurns'>;
/** Whatever takes videos lists a `watermark` action among its events. */
type Owner = Omit<Audited, 'author'> & { name: Extract<AuditedName, `${string}.watermark`> };

const LEASE = LONGEST_BURN + 2 * MINUTE;
const LONGEST_PAUSE = 6 * HOUR;

async function storeCopy(
  platform: Platform,
  { sha256, watermarkText }: EvidenceRow,
  signal: AbortSignal,
): Promise<IncomingFile> {
  const { env, files } = platform;
  const original = { path: await files.localPath(sha256), sha256, text: watermarkText ?? '' };
  const folder = await mkdtemp(join(files.incoming, 'burn-'));
  try {
    const path = await burnCopy(env, original, folder, signal);
    return await files.put(createReadStream(path), (file) => file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** What a video belongs to, as its first event names it. */
async function ownerOf(db: Database, { orgId, ownerId }: EvidenceRow): Promise<Owner> {
  const events = await db
    .selectFrom('auditEvents')
    .select(['id', 'orgId', 'entity', 'entityId', 'subject', 'departmentId', 'areaId'])
    .where('entityId', '=', ownerId)
    .execute();
  const [first] = events.filter((event) => event.orgId === orgId).sort((a, b) => a.id - b.id);
  if (!first) throw new Error(`No event names ${ownerId}, which a video belongs to`);
  const { entity, entityId, subject, departmentId, areaId } = first;
  const name = AUDITED_EVENTS.find((each) => each === `${entity}.watermark`);
  if (!name) throw new Error(`The audit catalogue lists no ${entity}.watermark`);
  return { name: name as Owner['name'], entityId, subject, departmentId, areaId };
}

/** The copy is evidence of its own, so it is as unchangeable and as verifiable as the original. */
async function burn(platform: Platform, job: Job, signal: AbortSignal): Promise<void> {
  const { db, clock } = platform;
  const video = await db
    .selectFrom('evidence')
    .selectAll()
    .where('id', '=', job.id)
    .executeTakeFirstOrThrow();
  const { name, ...owner } = await ownerOf(db, video);
  const { sha256, bytes } = await storeCopy(platform, video, signal);
  await thumbnailPath(platform, { ...video, copySha256: sha256 });
  const now = clock();
  const copy = { id: randomUUID(), originalId: video.id, authorId: null };
  await platform.commit([
    update('videoBurns', { id: job.id, runAt: job.runAt }, { runAt: null, failures: 0 }),
    insert('evidence', { ...video, ...copy, sha256, bytes, mediaType: COPY_TYPE, receivedAt: now }),
    emit(name, {
      author: system(video.orgId, now),
      ...owner,
      detail: { evidence: [sha256], original: video.sha256, rectificationId: video.attemptId },
      seenBy: [`involved:${video.ownerId}`],
    }),
  ]);
}

/** After a shutdown it is due at once. After a failure it waits longer each time, without end. */
function putBack({ clock, commit }: Platform, job: Job, failed: boolean): Promise<void> {
  const pause = failed ? Math.min(MINUTE * 2 ** job.failures, LONGEST_PAUSE) : 0;
  const next = { runAt: clock() + pause, failures: job.failures + Number(failed) };
  return commit([updateAll('videoBurns', { id: job.id, runAt: job.runAt }, next)]);
}

/** Makes the watermarked copies of videos, one at a time. */
export function videoBurner(platform: Platform, stopping: AbortSignal): Worker {
  const { db, clock, disk, log } = platform;
  return {
    name: 'video watermarks',
    everyMs: MINUTE,
    wakeOn: ['video.attach'],
    async run() {
      while (!stopping.aborted && (await disk.hasRoom('large'))) {
        const [job] = await leaseDue(db, 'videoBurns', { now: clock(), forMs: LEASE, limit: 1 });
        if (!job) return;
        try {
          await burn(platform, job, stopping);
        } catch (error) {
          const failed = !stopping.aborted;
          if (failed) log.error({ err: error, evidenceId: job.id }, 'a video was not watermarked');
          await putBack(platform, job, failed);
        }
      }
    },
  };
}
