import type { Checkpoint, IntegrityReport } from '@safety/domain/audit/integrity';

import { latestSeal } from '../../audit/seals';
import type { Platform } from '../../platform/services';
import { checkAgainst, checkChain, checkUnsealed } from './chain';
import { checkRows } from './rows';
import { Discrepancy, startVerifyRun } from './run';

interface Options {
  checkpoint?: Checkpoint;
  /** Hears how far it has got, from 0 to 1. What it throws ends the run. */
  onProgress?(progress: number): Promise<void>;
}

/** Checks one organisation's record, and names the first thing that is wrong. It writes nothing. */
export async function verifyRecord(
  platform: Platform,
  orgId: string,
  { checkpoint, onProgress }: Options = {},
): Promise<IntegrityReport> {
  const { db } = platform;
  const head = await latestSeal(db, orgId);
  const { hazards } = await db
    .selectFrom('hazards')
    .select((eb) => eb.fn.countAll<number>().as('hazards'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  const total = (head?.events ?? 0) + hazards || 1;
  const run = await startVerifyRun(platform, orgId, (verified) =>
    onProgress?.(Math.min((verified.events + verified.hazards) / total, 1)),
  );
  const { verified } = run;
  const compared = { checkpoint: checkpoint?.number ?? null };
  try {
    const sealedIds = await checkChain(run, head?.number ?? 0);
    if (checkpoint) await checkAgainst(run, checkpoint);
    await checkUnsealed(run, sealedIds);
    await checkRows(run);
    return { finding: null, ...verified, ...compared };
  } catch (error) {
    if (!(error instanceof Discrepancy)) throw error;
    return { finding: error.finding, ...verified, ...compared };
  }
}
