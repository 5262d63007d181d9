import { setImmediate as nextTurn } from 'node:timers/promises';

import { exportFailed } from '@safety/domain/audit/paper-api';
import { Refusal } from '@safety/domain/common/refusal';
import { HOUR, MINUTE, SECOND } from '@safety/domain/common/time';

import type { Services } from '../../organisations/directories';
import { callerIn } from '../../organisations/gate';
import { ignoreLostRace } from '../../platform/db/committer';
import { fromJson } from '../../platform/db/json';
import type { Row } from '../../platform/db/tables';
import { LostRace, remove, update } from '../../platform/db/writes';
import { eventsOf } from '../../platform/events';
import { eachRow } from '../../platform/jobs/each-row';
import { leaseDue } from '../../platform/jobs/lease';
import type { Worker } from '../../platform/jobs/workers';

const LEASE = MINUTE;
const KEPT_FOR = HOUR;
const PROGRESS_EVERY = SECOND / 2;
const MOST_TRIES = 3;
/** So that one long ledger does not keep a dossier waiting. */
const AT_ONCE = 2;

export type Job = Row<'exports'>;

const folderOf = ({ id }: Pick<Job, 'id'>): string => `cache/exports/${id}`;

/** Each try has a file of its own, in case a process that lost its lease is still writing. */
export const fileOf = (job: Job): string => `${folderOf(job)}/${job.tries}`;

async function write(services: Services, job: Job, signal: AbortSignal): Promise<void> {
  const { clock, commit } = services;
  const { id, tries, language } = job;
  if (tries > MOST_TRIES) throw exportFailed();
  await services.disk.requireRoom('large');
  const account = { userId: job.askerId, sessionId: '', isOperator: false };
  const caller = callerIn(await services.directoryOf(job.orgId), account, clock());
  let toldAt = clock();
  async function pause(progress: number | null): Promise<void> {
    await nextTurn();
    signal.throwIfAborted();
    if (clock() - toldAt < PROGRESS_EVERY) return;
    toldAt = clock();
    await commit([update('exports', { id, tries }, { progress, runAt: toldAt + LEASE })]);
  }
  const { makeExport } = await import('./make-export');
  const content = await makeExport(
    { platform: services, caller, language, pause },
    fromJson(job.request),
  );
  await services.namedFiles.write(fileOf(job), content, signal);
}

async function run(services: Services, leased: Job, signal: AbortSignal): Promise<void> {
  const { clock, commit, log } = services;
  const { id } = leased;
  const tries = leased.tries + 1;
  await commit([update('exports', { id, tries: leased.tries }, { tries })]);
  let failure = null;
  try {
    await write(services, { ...leased, tries }, signal);
  } catch (error) {
    // One that is cut short starts again when its lease ends.
    if (signal.aborted || error instanceof LostRace) return;
    if (!(error instanceof Refusal)) log.error({ err: error, id }, 'an export failed');
    failure = (error instanceof Refusal ? error : exportFailed()).text[leased.language];
  }
  const ending = { runAt: null, progress: 1, failure, expiresAt: clock() + KEPT_FOR };
  await commit([update('exports', { id, tries }, ending)]);
}

export function exportWorkers(services: Services, signal: AbortSignal): Worker[] {
  const { db, clock, commit } = services;
  async function drain(): Promise<void> {
    while (!signal.aborted) {
      const [job] = await leaseDue(db, 'exports', { now: clock(), forMs: LEASE, limit: 1 });
      if (!job) return;
      await ignoreLostRace(run(services, job, signal));
    }
  }
  async function clear(now: number): Promise<void> {
    const expired = await db
      .selectFrom('exports')
      .select('id')
      .where('expiresAt', '<=', now)
      .execute();
    await eachRow(expired, async (job) => {
      await services.namedFiles.removeFolder(folderOf(job));
      await commit([remove('exports', { id: job.id })]);
    });
  }
  const exporters = Array.from({ length: AT_ONCE }, (_, lane): Worker => ({
    name: `exporter-${lane + 1}`,
    everyMs: LEASE,
    wakeOn: eventsOf('export'),
    run: drain,
  }));
  return [...exporters, { name: 'export-clearer', everyMs: MINUTE, run: clear }];
}
