import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Topic } from '@safety/domain/alerts/topics';
import { SECOND } from '@safety/domain/common/time';
import { sql } from 'kysely';
import type { Client } from 'pg';

import { MEMBER_CHANGES } from '../../organisations/listeners';
import type { Write } from '../../platform/db/writes';
import { type Audience, eventsIn } from '../../platform/events';
import type { Platform } from '../../platform/services';

/**
 * What a commit means for open streams: `changed` has an organisation, a topic and an audience, and
 * `notice` a person. `missed` says that some signals may have been lost.
 */
export type Signal =
  `changed/${string}/${Topic}/${Audience}` | `notice/${string}` | 'access' | 'missed';

const CHANNEL = 'safety_signals';
// PostgreSQL takes a payload of under 8,000 bytes.
const SIGNALS_A_MESSAGE = 40;
const GATHER_FOR = 50;
const RECONNECT_AFTER = SECOND;

function signalsOf(writes: readonly Write[]): Signal[] {
  const changes = eventsIn(writes, ['apps.refresh']).flatMap(({ payload }) =>
    payload.audiences.map((to): Signal => `changed/${payload.orgId}/${payload.topic}/${to}`),
  );
  const notices = eventsIn(writes, ['alerts.queue'])
    .flatMap(({ payload }) => payload.alerts.filter(({ channel }) => channel === 'push'))
    .map(({ userId }): Signal => `notice/${userId}`);
  const mayEndAccess = eventsIn(writes, ['session.end', ...MEMBER_CHANGES]).length > 0;
  return [
    ...new Set<Signal>([...(mayEndAccess ? ['access' as const] : []), ...notices, ...changes]),
  ];
}

/** Hears what other processes send, over a connection of its own that it keeps remaking. */
async function listen(
  { settings, log }: Platform,
  hear: (payload: string) => void,
  connected: () => void,
  stopped: AbortSignal,
): Promise<void> {
  const { default: pg } = await import('pg');
  while (!stopped.aborted) {
    const client: Client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: CHANNEL,
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30 * SECOND,
    });
    let hangUp = (): void => undefined;
    const ended = new Promise<void>((resolve) => (hangUp = resolve));
    stopped.addEventListener('abort', hangUp);
    client.on('error', hangUp).on('end', hangUp);
    client.on('notification', ({ payload = '' }) => hear(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      connected();
      await ended;
    } catch (error) {
      log.warn({ err: error }, 'cannot listen for changes made by other processes');
    }
    stopped.removeEventListener('abort', hangUp);
    await client.end();
    await sleep(RECONNECT_AFTER, undefined, { signal: stopped }).catch(() => undefined);
  }
}

/** Carries signals between the processes that share a PostgreSQL database. */
function relay(
  platform: Platform,
  hear: (signals: Signal[]) => void,
): { send(signals: Signal[]): void; stop(): Promise<void> } {
  const { db, log } = platform;
  const self = randomUUID();
  const stopping = new AbortController();
  const unsent = new Set<Signal>();
  let sending: Promise<void> | null = null;

  // Apart from the commit, since NOTIFY in a transaction makes every commit queue for one lock.
  async function flush(): Promise<void> {
    while (unsent.size > 0) {
      await sleep(GATHER_FOR);
      const signals = [...unsent];
      unsent.clear();
      while (signals.length > 0) {
        const payload = [self, ...signals.splice(0, SIGNALS_A_MESSAGE)].join(' ');
        await sql`select pg_notify(${CHANNEL}, ${payload})`
          .execute(db)
          .catch((error: unknown) => log.warn({ err: error }, 'other processes were not told'));
      }
    }
    sending = null;
  }

  function receive(payload: string): void {
    const [sender, ...signals] = payload.split(' ');
    if (sender !== self) hear(signals as Signal[]);
  }

  const listening = listen(platform, receive, () => hear(['missed']), stopping.signal);
  return {
    send(signals) {
      for (const signal of signals) unsent.add(signal);
      sending ??= flush();
    },
    async stop() {
      stopping.abort();
      await Promise.all([listening, sending]);
    },
  };
}

/** Reports each commit's signals, whichever process made it. Returns a function that stops. */
export function watchSignals(
  platform: Platform,
  hear: (signals: Signal[]) => void,
): () => Promise<void> {
  const others = platform.settings.DATABASE_URL ? relay(platform, hear) : null;
  const stopWatching = platform.onCommit((writes) => {
    const signals = signalsOf(writes);
    if (signals.length === 0) return;
    hear(signals);
    others?.send(signals);
  });
  return async () => {
    stopWatching();
    await others?.stop();
  };
}
