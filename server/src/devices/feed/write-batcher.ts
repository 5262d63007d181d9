import { setTimeout as sleep } from 'node:timers/promises';

import { updateAll, type Write } from '../../platform/db/writes';
import type { Platform } from '../../platform/services';

const BATCH_MS = 20;
const MOST_BEATS_A_BATCH = 5000;

/** Gathers devices' routine writes, so that thousands of them cost a few flushes a second. */
export interface WriteBatcher {
  /** Records a heartbeat, and resolves once it is stored. */
  beat(deviceId: string, now: number): Promise<void>;
  commit(writes: Write[]): Promise<void>;
}

interface Batch {
  ids: Set<string>;
  at: number;
  due: Promise<unknown>;
  stored: Promise<void>;
}

export function createWriteBatcher({ commit }: Pick<Platform, 'commit'>): WriteBatcher {
  let open: Batch | null = null;
  let lastAt = -Infinity;

  function current(): Batch {
    if (open && open.ids.size < MOST_BEATS_A_BATCH) return open;
    const due = sleep(Math.max(0, lastAt + BATCH_MS - performance.now()));
    const stored = due.then(async () => {
      if (open === batch) open = null;
      lastAt = performance.now();
      if (batch.ids.size === 0) return;
      await commit([updateAll('devices', { id: [...batch.ids] }, { sensorSeenAt: batch.at })]);
    });
    const batch: Batch = { ids: new Set(), at: 0, due, stored };
    return (open = batch);
  }

  return {
    beat(deviceId, now) {
      const batch = current();
      batch.ids.add(deviceId);
      batch.at = Math.max(batch.at, now);
      return batch.stored;
    },
    commit: (writes) => current().due.then(() => commit(writes)),
  };
}
