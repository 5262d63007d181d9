import type { Finding, IntegrityReport } from '@safety/domain/audit/integrity';

import type { StoredEvent } from '../../audit/stored-event';
import type { Database } from '../../platform/db/tables';
import type { FileStore } from '../../platform/files/store';

/** One run over one organisation's record. */
export interface Inspection {
  db: Database;
  files: FileStore;
  orgId: string;
  publicKey: string;
  sound: Pick<IntegrityReport, 'events' | 'seals' | 'files' | 'hazards'>;
  /** Awaited between pieces of work, so that requests are served meanwhile. */
  pause(): Promise<void>;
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

export function aboutEvent(
  problem: Finding['problem'],
  event: StoredEvent,
  clue = event.subject,
): Discrepancy {
  return discrepancy(problem, 'event', event.id, clue);
}
