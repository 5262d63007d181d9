import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';

import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import type { BackupStatus } from '@safety/domain/monitoring/api';

import { needsSetup } from '../organisations/founding';
import type { Worker } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';
import { backupRoot, dailyBackups } from './daily';
import { readManifest } from './manifest';

export const EXIT_DAMAGED = 2;
export const EXIT_UNDER_WAY = 3;
const HOUR_OF_BACKUP = 2;

export interface BackupSchedule {
  worker: Worker;
  /** Why the last try failed, unless a backup has been taken since. */
  failure(): string | null;
  status(): Promise<BackupStatus>;
}

/** The latest 02:00 in the server's own time zone. */
function lastDue(now: number): number {
  const tonight = new Date(now).setHours(HOUR_OF_BACKUP, 0, 0, 0);
  return tonight > now ? tonight - DAY : tonight;
}

/**
 * Runs `backup` once a day, in a process of its own, since copying a database would hold up alarms
 * in this one. `command` is Node's arguments for `workplace-safety`. Without it there is no backup.
 */
export function scheduleBackups(
  platform: Platform,
  command: string[] | undefined,
  signal: AbortSignal,
): BackupSchedule {
  const { settings, db, env, log } = platform;
  const kept = command ? settings.BACKUPS_KEPT : 0;
  const folder = backupRoot(settings);
  let failure: string | null = null;
  let triedAt = -Infinity;

  /** Read from the folder itself, so that a backup that has gone is not counted on. */
  async function lastGood(): Promise<BackupStatus['last']> {
    for (const each of await dailyBackups(settings).catch(() => [])) {
      const manifest = await readManifest(each).catch(() => null);
      if (!manifest) continue;
      const { createdAt, evidence, damaged } = manifest;
      return { at: createdAt, hasEvidence: evidence !== 'bucket', damaged };
    }
    return null;
  }

  async function isOnAnotherDisk(): Promise<boolean> {
    if (!settings.BACKUP_DIR) return false;
    const [data, backups] = [await stat(settings.DATA_DIR), await stat(folder).catch(() => null)];
    return backups !== null && backups.dev !== data.dev;
  }

  async function backUp(): Promise<string | null> {
    try {
      await promisify(execFile)(process.execPath, [...(command ?? []), 'backup'], { env, signal });
      return null;
    } catch (error) {
      const { code, stderr, message } = error as { code: unknown; stderr?: string } & Error;
      if (signal.aborted || code === EXIT_DAMAGED || code === EXIT_UNDER_WAY) return null;
      log.error({ stderr }, 'the daily backup failed');
      return (stderr?.trim() || message).slice(0, 500);
    }
  }

  async function run(now: number): Promise<void> {
    if (kept === 0 || (await needsSetup(db))) return;
    const lastAt = Date.parse((await lastGood())?.at ?? '');
    // One that is dated in the future was taken while the clock was wrong.
    if (lastAt >= lastDue(now) && lastAt <= now + HOUR) return void (failure = null);
    if (Math.abs(now - triedAt) < HOUR) return;
    triedAt = now;
    failure = await backUp();
  }

  return {
    worker: { name: 'daily backup', everyMs: 10 * MINUTE, run },
    failure: () => failure,
    status: async () => ({
      kept,
      folder,
      failure,
      last: await lastGood(),
      onAnotherDisk: await isOnAnotherDisk(),
    }),
  };
}
