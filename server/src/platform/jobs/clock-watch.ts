import { CLOCK_TOLERANCE, isInFuture, SECOND, toIso } from '@safety/domain/common/time';

import type { Database } from '../db/tables';
import type { Feature } from '../feature';
import type { Platform } from '../services';
import { releaseQueues } from './lease';
import type { Worker } from './workers';

/** The time is kept in a counter, so that a later start or another machine sees it go back. */
const COUNTER = 'clock';

async function storedTime(db: Database): Promise<number> {
  const counter = db.selectFrom('counters').select('value').where('name', '=', COUNTER);
  return (await counter.executeTakeFirst())?.value ?? 0;
}

async function storeTime(db: Database, value: number): Promise<void> {
  await db
    .insertInto('counters')
    .values({ name: COUNTER, value, expiresAt: null })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/**
 * Adds a worker that notices the clock going back, and has the features reset the times that this
 * leaves in the future. The other workers wait for it, so that none acts on half-reset times.
 */
export function withClockWatch(
  platform: Platform,
  features: readonly Feature[],
  workers: readonly Worker[],
): Worker[] {
  const { db, clock, log } = platform;
  let highest = 0;
  let checked: Promise<unknown> = Promise.resolve();

  async function check(): Promise<void> {
    const stored = await storedTime(db);
    highest = Math.max(highest, platform.takeHighestTime());
    const reached = Math.max(highest, stored);
    const now = clock();
    const wentBack = isInFuture(reached, now);
    if (wentBack) {
      log.warn({ from: toIso(reached), to: toIso(now) }, 'the clock went back');
      await releaseQueues(db, now);
      for (const feature of features) await feature.resetFutureTimes?.(now);
    }
    if (wentBack || now - stored >= CLOCK_TOLERANCE) await storeTime(db, now);
    highest = 0;
  }

  const watch: Worker = {
    name: 'clock-watch',
    everyMs: SECOND,
    run() {
      const checking = check();
      checked = Promise.allSettled([checking]);
      return checking;
    },
  };
  const afterCheck = (worker: Worker): Worker => ({
    ...worker,
    run: (now) => checked.then(() => worker.run(now)),
  });
  return [watch, ...workers.map(afterCheck)];
}
