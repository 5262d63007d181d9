import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Checkpoint, IntegrityReport } from '@safety/domain/audit/integrity';

import { latestSeal, signingKey } from '../../audit/seals';
import type { Platform } from '../../platform/services';
import { checkAgainst, checkChain, checkNoStrays } from './chain';
import { checkHazards } from './hazards';
import { Discrepancy, type Inspection } from './inspection';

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
  const { db, files } = platform;
  const head = await latestSeal(db, orgId);
  const { hazards } = await db
    .selectFrom('hazards')
    .select((eb) => eb.fn.countAll<number>().as('hazards'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  const sound = { events: 0, seals: 0, files: 0, hazards: 0 };
  const inspection: Inspection = {
    db,
    files,
    orgId,
    sound,
    publicKey: (await signingKey(platform)).publicKey,
    async pause() {
      const total = (head?.events ?? 0) + hazards;
      await onProgress?.(Math.min((sound.events + sound.hazards) / (total || 1), 1));
      await nextTurn();
    },
  };
  const compared = { checkpoint: checkpoint?.number ?? null };
  try {
    const sealedIds = await checkChain(inspection, head?.number ?? 0);
    if (checkpoint) await checkAgainst(inspection, checkpoint);
    await checkNoStrays(inspection, sealedIds);
    await checkHazards(inspection);
    return { finding: null, ...sound, ...compared };
  } catch (error) {
    if (!(error instanceof Discrepancy)) throw error;
    return { finding: error.finding, ...sound, ...compared };
  }
}
