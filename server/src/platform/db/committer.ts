import type { Logger } from 'pino';

import { applyListeners, type Listener } from '../events';
import type { Keyring } from '../keyring';
import { isBrokenConstraint, isDeadlock } from './dialect';
import { applyWrites, drawNumbers } from './statements';
import type { Database } from './tables';
import {
  type Decision,
  LostRace,
  mapDecision,
  type Outcome,
  withoutEvents,
  type Write,
} from './writes';

const MOST_PER_TRANSACTION = 100;

export interface Committer {
  /** Stores the writes and what their events cause, all or none, and resolves once they are durable. */
  commit(writes: Write[]): Promise<void>;
  commit<Answer>(decision: Decision<Answer>): Promise<Answer>;
  /** Hears what this process has just stored, with its events. Returns a function that stops. */
  onCommit(observer: (writes: readonly Write[]) => void): () => void;
}

interface Waiting {
  decision: Decision<unknown>;
  resolve(answer: unknown): void;
  reject(error: unknown): void;
}

async function outcomesOf(db: Database, batch: Waiting[]): Promise<Outcome<unknown>[]> {
  const counters = batch.flatMap(({ decision }) => ('counter' in decision ? decision.counter : []));
  const next = new Map<string, number>();
  // In name order, so that two processes cannot each hold a counter that the other wants.
  for (const counter of counters.toSorted((a, b) => (a.name < b.name ? -1 : 1))) {
    if (next.has(counter.name)) continue;
    const count = counters.filter(({ name }) => name === counter.name).length;
    next.set(counter.name, await drawNumbers(db, counter, count));
  }
  return batch.map(({ decision }) => {
    if (!('counter' in decision)) return decision;
    const value = next.get(decision.counter.name) ?? 0;
    next.set(decision.counter.name, value + 1);
    return decision.withNumber(value);
  });
}

/**
 * The one path to the database for changes. Decisions that arrive while a transaction runs share
 * the next one, which turns many flushes and statements into a few.
 */
export function createCommitter(
  db: Database,
  keys: Keyring,
  log: Logger,
  listeners: readonly Listener[],
): Committer {
  const queue: Waiting[] = [];
  const observers = new Set<(writes: readonly Write[]) => void>();
  let draining = false;

  function announce(writes: Write[]): void {
    for (const observer of observers) {
      try {
        observer(writes);
      } catch (error) {
        log.error({ err: error }, 'a commit observer failed');
      }
    }
  }

  async function store(batch: Waiting[]): Promise<void> {
    let applied = false;
    try {
      const outcomes = await db.transaction().execute(async (transaction) => {
        const decided = await outcomesOf(transaction, batch);
        await applyWrites(transaction, keys, ...decided.map(({ writes }) => withoutEvents(writes)));
        applied = true;
        return decided;
      });
      batch.forEach((waiting, index) => waiting.resolve(outcomes[index]?.answer));
      announce(outcomes.flatMap(({ writes }) => writes));
    } catch (error) {
      const rolledBack = !applied || isBrokenConstraint(error);
      if (batch.length > 1 && rolledBack) {
        // One write's failure must not fail its neighbours.
        for (const waiting of batch) await store([waiting]);
      } else {
        for (const { reject } of batch) reject(isDeadlock(error) ? new LostRace() : error);
      }
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) await store(queue.splice(0, MOST_PER_TRANSACTION));
    draining = false;
  }

  function withConsequences({ writes, answer }: Outcome<unknown>): Outcome<unknown> {
    return { writes: applyListeners(listeners, writes), answer };
  }

  function commit(given: Write[] | Decision<unknown>): Promise<unknown> {
    const decision = Array.isArray(given) ? { writes: given, answer: undefined } : given;
    if ('writes' in decision && decision.writes.length === 0) {
      return Promise.resolve(decision.answer);
    }
    return new Promise((resolve, reject) => {
      queue.push({ decision: mapDecision(decision, withConsequences), resolve, reject });
      if (draining) return;
      draining = true;
      setImmediate(() => void drain());
    });
  }

  return {
    commit: commit as Committer['commit'],
    onCommit(observer) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
  };
}

/** For sweeps: a row that someone else changed first is left for the next run. */
export async function ignoreLostRace(committing: Promise<unknown>): Promise<void> {
  try {
    await committing;
  } catch (error) {
    if (!(error instanceof LostRace)) throw error;
  }
}
