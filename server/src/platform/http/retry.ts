import { changedMeanwhile, Refusal } from '@safety/domain/common/refusal';

import { LostRace } from '../db/writes';
import type { Repeatable } from './idempotency';

const MOST_TRIES = 25;

/**
 * Runs `decideAndCommit` again for as long as it loses races. On a retry it must read afresh. A
 * repeated request always fails, and only then is its earlier answer looked up.
 */
export async function retryLostRaces(
  identity: Repeatable | null | undefined,
  decideAndCommit: (isRetry: boolean) => Promise<unknown>,
): Promise<unknown> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    try {
      return await decideAndCommit(tries > 0);
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof LostRace)) throw error;
      const earlier = await identity?.recall();
      if (earlier) return earlier.answer;
      if (error instanceof Refusal) throw error;
    }
  }
  throw changedMeanwhile();
}
