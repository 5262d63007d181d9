import type { TableName } from '../db/tables';
import type { Platform } from '../services';

/** Background work. `run` is idempotent, so any number of processes may call it at any time. */
export interface Worker {
  name: string;
  everyMs: number;
  /** Also runs as soon as this process adds a row to one of these tables. */
  wakeOn?: TableName[];
  run(now: number): Promise<void>;
}

export interface Workforce {
  /** Runs each worker now and then at its interval. */
  startTimers(): void;
  /** Runs each worker once, and waits for that and for any work that it wakes. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function employ(workers: Worker[], { clock, log, onCommit }: Platform): Workforce {
  const running = new Map<Worker, Promise<void>>();
  const wanted = new Set<Worker>();
  let timers: NodeJS.Timeout[] = [];
  let stopped = false;

  async function work(worker: Worker): Promise<void> {
    // A wake-up during a run asks for one more, since that run may have read too early.
    while (wanted.delete(worker) && !stopped) {
      await worker
        .run(clock())
        .catch((error: unknown) => log.error({ err: error, worker: worker.name }, 'worker failed'));
    }
    running.delete(worker);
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
    const added = new Set(writes.map(({ kind, table }) => kind === 'insert' && table));
    workers.filter(({ wakeOn }) => wakeOn?.some((table) => added.has(table))).forEach(wake);
  });

  return {
    startTimers() {
      workers.forEach(wake);
      timers = workers.map((worker) => setInterval(wake, worker.everyMs, worker));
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
