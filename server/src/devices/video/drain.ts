import { setTimeout as sleep } from 'node:timers/promises';

import type { Platform } from '../../platform/services';

const MOST_STILLS_AT_ONCE = 8;

/** Works through a queue side by side, so that one dead camera holds up no other. */
export async function drain<Job>(
  lease: (limit: number) => Promise<Job[]>,
  work: (job: Job) => Promise<void>,
  { log }: Platform,
  stopping: AbortSignal,
): Promise<void> {
  const underWay = new Set<Promise<unknown>>();
  while (!stopping.aborted) {
    for (const job of await lease(MOST_STILLS_AT_ONCE - underWay.size)) {
      const done: Promise<unknown> = work(job)
        .catch((error: unknown) => stopping.aborted || log.error({ err: error }, 'still failed'))
        .finally(() => underWay.delete(done));
      underWay.add(done);
    }
    if (underWay.size === 0) return;
    // Looks again each second, for jobs that fell due meanwhile.
    await Promise.race([...underWay, sleep(1000, null, { ref: false })]);
  }
  await Promise.all(underWay);
}
