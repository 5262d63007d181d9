import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Finding, IntegrityReport } from '@safety/domain/audit/integrity';
import type { Directory } from '@safety/domain/organisations/directory';

import { signingKey } from '../../audit/seals';
import { withDirectories } from '../../organisations/directories';
import type { Platform } from '../../platform/services';

/** One run over one organisation's record. */
export interface Inspection extends Pick<Platform, 'db' | 'files' | 'keys'> {
  orgId: string;
  publicKey: string;
  sound: Omit<IntegrityReport, 'finding' | 'checkpoint'>;
  /** For the names and times in a finding. Tampering may have left none that can be read. */
  directory(): Promise<Directory | undefined>;
  /** Awaited between pieces of work, so that requests are served meanwhile. */
  pause(): Promise<void>;
}

export async function startInspection(
  platform: Platform,
  orgId: string,
  onPause?: (sound: Inspection['sound']) => Promise<void> | undefined,
): Promise<Inspection> {
  const { db, files, keys } = platform;
  const sound = { events: 0, seals: 0, files: 0, hazards: 0, rounds: 0, alarms: 0, alerts: 0 };
  return {
    db,
    files,
    keys,
    orgId,
    sound,
    publicKey: (await signingKey(platform)).publicKey,
    directory: () =>
      withDirectories(platform)
        .directoryOf(orgId)
        .catch(() => undefined),
    async pause() {
      await onPause?.(sound);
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
