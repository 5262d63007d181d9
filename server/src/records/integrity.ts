import { randomUUID } from 'node:crypto';

import { recordsApi, type Verification } from '@safety/domain/audit/records-api';
import { foreignCheckpoint, verificationRunning } from '@safety/domain/audit/refusals';
import { found } from '@safety/domain/common/refusal';
import { MINUTE, SECOND, toIso } from '@safety/domain/common/time';

import { checkpointOf } from '../audit/chain';
import { latestSeal, sealer, sealPending, signingKey } from '../audit/seals';
import { fingerprintOf } from '../audit/signing';
import { ignoreLostRace } from '../platform/db/committer';
import { fromJson, toJson } from '../platform/db/json';
import type { Row } from '../platform/db/tables';
import { insert, remove, update } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Feature } from '../platform/feature';
import { decide, respond } from '../platform/http/routes';
import { leaseDue } from '../platform/jobs/lease';
import type { Platform } from '../platform/services';
import { verifyRecord } from './verify/record';

declare module '../platform/events' {
  interface Events {
    'verification.request': { id: string };
  }
}

const LEASE = MINUTE;
const PROGRESS_EVERY = SECOND;

type Job = Row<'verifications'>;

function verificationView({ askerName, progress, report, ...job }: Job): Verification {
  const times = { startedAt: toIso(job.startedAt), finishedAt: toIso(job.finishedAt) };
  // A report made by 0.1.0 checked none of these.
  const unchecked = { rounds: 0, alarms: 0, alerts: 0 };
  return {
    askerName,
    progress,
    ...times,
    report: report ? { ...unchecked, ...fromJson(report) } : null,
  };
}

async function runVerification(platform: Platform, job: Job, signal: AbortSignal): Promise<void> {
  const { clock, commit } = platform;
  const { id, orgId } = job;
  const unfinished = { id, finishedAt: null };
  let toldAt = clock();
  await sealPending(platform, orgId);
  const report = await verifyRecord(platform, orgId, {
    checkpoint: fromJson(job.checkpoint) ?? undefined,
    async onProgress(progress) {
      signal.throwIfAborted();
      if (clock() - toldAt < PROGRESS_EVERY) return;
      toldAt = clock();
      await commit([update('verifications', unfinished, { progress, runAt: toldAt + LEASE })]);
    },
  });
  const now = clock();
  const result = { progress: 1, runAt: null, finishedAt: now, report: toJson(report) };
  await commit([
    update('verifications', unfinished, result),
    emit('record.verify', {
      author: { orgId, now, userId: job.askerId, name: job.askerName },
      entityId: orgId,
      subject: '',
      detail: { intact: !report.finding, sealedEvents: report.events, finding: report.finding },
    }),
  ]);
}

/** Sealing, checkpoints, and checks that leaders ask for. A check is a job, as it can take long. */
export function integrityFeature(platform: Platform): Feature {
  const { db } = platform;
  const stopping = new AbortController();
  const latestJob = (orgId: string): Promise<Job | undefined> =>
    db.selectFrom('verifications').selectAll().where('orgId', '=', orgId).executeTakeFirst();

  async function runJobs(): Promise<void> {
    while (!stopping.signal.aborted) {
      const lease = { now: platform.clock(), forMs: LEASE, limit: 1 };
      const [job] = await leaseDue(db, 'verifications', lease);
      if (!job) return;
      // One that is cut short starts again when its lease ends.
      await ignoreLostRace(runVerification(platform, job, stopping.signal)).catch((error) => {
        if (!stopping.signal.aborted) throw error;
      });
    }
  }

  return {
    routes: [
      respond(recordsApi.integrity, async ({ caller: { orgId } }) => {
        const [seal, job] = [await latestSeal(db, orgId), await latestJob(orgId)];
        return {
          fingerprint: fingerprintOf((await signingKey(platform)).publicKey),
          sealed: seal ? { events: seal.events, sealedAt: toIso(seal.sealedAt) } : null,
          verification: job ? verificationView(job) : null,
        };
      }),
      decide(recordsApi.verify, async ({ caller, body: { checkpoint }, now }) => {
        const { orgId } = caller;
        if (checkpoint && checkpoint.orgId !== orgId) throw foreignCheckpoint();
        const earlier = await latestJob(orgId);
        if (earlier?.finishedAt === null) throw verificationRunning(earlier.askerName);
        const job: Job = {
          id: randomUUID(),
          orgId,
          askerId: caller.userId,
          askerName: caller.name,
          checkpoint: checkpoint ? toJson(checkpoint) : null,
          startedAt: now,
          runAt: now,
          progress: 0,
          finishedAt: null,
          report: null,
        };
        const replacing = earlier ? [remove('verifications', { id: earlier.id })] : [];
        return {
          writes: [
            ...replacing,
            insert('verifications', job),
            emit('verification.request', { id: job.id }),
          ],
          answer: verificationView(job),
        };
      }),
      decide(recordsApi.saveCheckpoint, async ({ caller }) => {
        const { orgId } = caller;
        await sealPending(platform, orgId);
        const seal = found(await latestSeal(db, orgId));
        const event = emit('record.save_checkpoint', {
          author: caller,
          entityId: orgId,
          subject: String(seal.number),
          detail: { sealedEvents: seal.events, hash: seal.hash },
        });
        const { publicKey } = await signingKey(platform);
        return { writes: [event], answer: checkpointOf(seal, publicKey) };
      }),
      respond(recordsApi.checkpointFile, async ({ caller, params, reply }) => {
        const seal = await db
          .selectFrom('auditSeals')
          .selectAll()
          .where('orgId', '=', caller.orgId)
          .where('hash', '=', params.hash)
          .orderBy('number', 'desc')
          .limit(1)
          .executeTakeFirst();
        const { publicKey } = await signingKey(platform);
        const text = JSON.stringify(checkpointOf(found(seal), publicKey), null, 2);
        reply.type('application/json');
        return Buffer.from(text);
      }),
    ],
    workers: [
      sealer(platform),
      { name: 'verifier', everyMs: LEASE, wakeOn: ['verification.request'], run: runJobs },
    ],
    stop: () => stopping.abort(),
  };
}
