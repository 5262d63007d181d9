import type { Notifier } from '@safety/domain/alerts/notifier';
import { MINUTE, SECOND } from '@safety/domain/common/time';

import { update } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import { leaseDue } from '../platform/jobs/lease';
import type { Platform } from '../platform/services';

/** Sends nothing: the alert's own row is the record. */
const localNotifier: Notifier = {
  registerToken: () => Promise.resolve(null),
  send: () => Promise.resolve('recorded'),
};

async function deliver({ db, commit }: Platform, notifier: Notifier, now: number): Promise<void> {
  for (;;) {
    const due = await leaseDue(db, 'alerts', { now, forMs: MINUTE, limit: 100 });
    if (due.length === 0) return;
    await Promise.all(
      due.map(async ({ id, userId, channel, title, body }) => {
        const state = await notifier.send(userId, channel, title, body);
        await commit([update('alerts', { id }, { state, runAt: null })]);
      }),
    );
  }
}

export function alertsFeature(platform: Platform): Feature {
  return {
    routes: [],
    workers: [
      {
        name: 'alerts',
        everyMs: 5 * SECOND,
        wakeOn: ['alerts'],
        run: (now) => deliver(platform, localNotifier, now),
      },
    ],
  };
}
