import { MINUTE } from '@safety/domain/common/time';
import {
  formatSpace,
  type Problem,
  PROBLEM_KINDS,
  type ProblemKind,
} from '@safety/domain/monitoring/problems';

import { requireMarkedStore } from '../backup/installation';
import { lostUpTo, noteProgress } from '../backup/progress';
import type { BackupSchedule } from '../backup/schedule';
import { drawNumbers } from '../platform/db/statements';
import type { WorkerRuns } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';

/** A job that fails for less than this has met a restart or a dropped connection. */
const FAILING_AFTER = 2 * MINUTE;

export interface Checks {
  /** Writes to the database and to the file store, to learn whether they can be written. */
  probe(): Promise<void>;
  /** Worst first. It waits for nothing but the size of the disk. */
  problems(now: number): Promise<Problem[]>;
}

export async function probeFiles(platform: Platform): Promise<void> {
  await requireMarkedStore(platform);
  await noteProgress(platform);
}

export function failingWorkers(runs: WorkerRuns, now: number): string[] {
  return [...runs]
    .filter(
      ([, { failingSince }]) =>
        failingSince !== null && Math.abs(now - failingSince) >= FAILING_AFTER,
    )
    .map(([name]) => name);
}

export function createChecks(
  platform: Platform,
  runs: WorkerRuns,
  backups: BackupSchedule,
): Checks {
  const { db, disk, log } = platform;
  let unwritable: ProblemKind | null = null;
  let lost: string | null = null;

  return {
    async probe() {
      let suspect: ProblemKind = 'database_unwritable';
      try {
        await db.transaction().execute((each) => drawNumbers(each, { name: 'write probe' }, 1));
        lost = await lostUpTo(db);
        suspect = 'files_unwritable';
        await probeFiles(platform);
        unwritable = null;
      } catch (error) {
        log.error({ err: error, problem: suspect }, 'storage cannot be written');
        unwritable = suspect;
      }
    },
    async problems(now) {
      const found = new Map<ProblemKind, string>();
      const space = await disk.measure().catch(() => null);
      const failing = failingWorkers(runs, now);
      if (unwritable) found.set(unwritable, '');
      if (!space) found.set('files_unwritable', '');
      else if (space.level !== 'ample')
        found.set(`disk_${space.level}`, formatSpace(space.freeBytes));
      // Without the database every job fails, and that is one problem.
      if (failing.length > 0 && unwritable !== 'database_unwritable')
        found.set('worker_failing', failing.join(', '));
      if (lost) found.set('database_behind', lost);
      if (backups.failure()) found.set('backup_failed', '');
      return PROBLEM_KINDS.flatMap((kind) => {
        const detail = found.get(kind);
        return detail === undefined ? [] : [{ kind, detail }];
      });
    },
  };
}
