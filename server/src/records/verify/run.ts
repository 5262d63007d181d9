import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Finding, IntegrityReport } from '@safety/domain/audit/integrity';
import type { Directory } from '@safety/domain/organisations/directory';

import { signingKey } from '../../audit/seals';
import { withDirectories } from '../../organisations/directories';
import type { Platform } from '../../platform/services';

/** One run over one organisation's record. */
export interface VerifyRun extends Pick<Platform, 'db' | 'files' | 'keys'> {
  orgId: string;
  publicKey: string;
  verified: Omit<IntegrityReport, 'finding' | 'checkpoint'>;
  /** For the names and times in a finding. Tampering may have left none that can be read. */
  directory(): Promise<Directory | undefined>;
  /** Awaited between pieces of work, so that requests are served meanwhile. */
  pause(): Promise<void>;
}

export async function startVerifyRun(
  platform: Platform,
  orgId: string,
  onPause?: (verified: VerifyRun['verified']) => Promise<void> | undefined,
): Promise<VerifyRun> {
  const { db, files, keys } = platform;
  const verified = { events: 0, seals: 0, files: 0, hazards: 0, rounds: 0, alarms: 0, alerts: 0 };
  return {
    db,
    files,
    keys,
    orgId,
    verified,
    publicKey: (await signingKey(platform)).publicKey,
    directory: () =>
      withDirectories(platform)
        .directoryOf(orgId)
        .catch(() => undefined),
    async pause() {
      await onPause?.(verified);
      await nextTurn();
    },
  };
}

/** Ends the run at the first thing that is wrong. */
export class Discrepancy extends Error {
  constructor(readonly finding: Finding) {
    super(finding.problem);
  }
}

export function discrepancy(
  problem: Finding['problem'],
  thing: Finding['thing'],
  which: string | number,
  clue?: string,
): Discrepancy {
  return new Discrepancy({ problem, thing, which: String(which), clue });
}
