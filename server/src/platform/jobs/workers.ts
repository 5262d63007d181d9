import { SECOND } from '@safety/domain/common/time';

import { type EventName, eventsIn } from '../events';
import type { Platform } from '../services';

/** A daily worker that has failed does not wait another day. */
const RETRY_AFTER = 30 * SECOND;

/** Background work. `run` is idempotent, so any number of processes may call it at any time. */
export interface Worker {
  name: string;
  everyMs: number;
  /** Also runs as soon as this process commits one of these events. */
  wakeOn?: EventName[];
  run(now: number): Promise<void>;
}

/** How each worker has fared in this process, by name. */
export type WorkerRuns = Map<string, { succeededAt: number | null; failingSince: number | null }>;

export interface Scheduler {
  /** Runs each worker now and then at its interval. */
  startTimers(): void;
  /** Runs each worker once, and waits for that and for any work that it wakes. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function createScheduler(
  workers: Worker[],
  { clock, log, onCommit }: Platform,
  runs: WorkerRuns,
): Scheduler {
  const running = new Map<Worker, Promise<void>>();
  const wanted = new Set<Worker>();
  let timers: NodeJS.Timeout[] = [];
  let stopped = false;

  async function runOnce(worker: Worker): Promise<void> {
    const { name } = worker;
    try {
      await worker.run(clock());
      runs.set(name, { succeededAt: clock(), failingSince: null });
    } catch (error) {
      log.error({ err: error, worker: name }, 'worker failed');
      const { succeededAt = null, failingSince } = runs.get(name) ?? {};
      runs.set(name, { succeededAt, failingSince: failingSince ?? clock() });
    }
  }

  async function work(worker: Worker): Promise<void> {
    // A wake-up during a run asks for one more, since that run may have read too early.
    while (wanted.delete(worker) && !stopped) await runOnce(worker);
    running.delete(worker);
  }

  function retryFailed(): void {
    workers.filter(({ name }) => runs.get(name)?.failingSince).forEach(wake);
  }

  function wake(worker: Worker): void {
    if (stopped) return;
    wanted.add(worker);
    if (!running.has(worker)) running.set(worker, work(worker));
  }

  async function idle(): Promise<void> {
    while (running.size > 0) await Promise.all(running.values());
  }

  onCommit((writes) => {
    workers.filter(({ wakeOn }) => wakeOn && eventsIn(writes, wakeOn).length > 0).forEach(wake);
  });

  return {
    startTimers() {
      workers.forEach(wake);
      timers = workers.map((worker) => setInterval(wake, worker.everyMs, worker));
      timers.push(setInterval(retryFailed, RETRY_AFTER));
    },
    runAll() {
      workers.forEach(wake);
      return idle();
    },
    stop() {
      stopped = true;
      timers.forEach(clearInterval);
      return idle();
    },
  };
}
