import { setTimeout as sleep } from 'node:timers/promises';

import { updateAll, type Write } from '../../platform/db/writes';
import type { Platform } from '../../platform/services';

const ROUND_MS = 20;
const MOST_BEATS_A_ROUND = 5000;

/** Gathers devices' routine writes, so that thousands of them cost a few flushes a second. */
export interface Rounds {
  /** Notes a sign of life, and resolves once it is stored. */
  beat(deviceId: string, now: number): Promise<void>;
  commit(writes: Write[]): Promise<void>;
}

interface Round {
  ids: Set<string>;
  at: number;
  due: Promise<unknown>;
  stored: Promise<void>;
}

export function createRounds({ commit }: Pick<Platform, 'commit'>): Rounds {
  let open: Round | null = null;
  let lastAt = -Infinity;

  function current(): Round {
    if (open && open.ids.size < MOST_BEATS_A_ROUND) return open;
    const due = sleep(Math.max(0, lastAt + ROUND_MS - performance.now()));
    const stored = due.then(async () => {
      if (open === round) open = null;
      lastAt = performance.now();
      if (round.ids.size === 0) return;
      await commit([updateAll('devices', { id: [...round.ids] }, { sensorSeenAt: round.at })]);
    });
    const round: Round = { ids: new Set(), at: 0, due, stored };
    return (open = round);
  }

  return {
    beat(deviceId, now) {
      const round = current();
      round.ids.add(deviceId);
      round.at = Math.max(round.at, now);
      return round.stored;
    },
    commit: (writes) => current().due.then(() => commit(writes)),
  };
}
