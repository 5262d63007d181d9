import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@safety/domain/common/time';
import { sql } from 'kysely';
import type { Client } from 'pg';

import type { Write } from '../../platform/db/writes';
import type { Platform } from '../../platform/services';

/** What a commit means for open streams. `missed` says that some signals may have been lost. */
export type Signal = `changed:${string}` | `notice:${string}` | 'access' | 'missed';

const CHANNEL = 'safety_signals';
// PostgreSQL takes a payload of under 8,000 bytes.
const SIGNALS_A_MESSAGE = 150;
const GATHER_FOR = 50;
const RECONNECT_AFTER = SECOND;

function signalsOf(write: Write): Signal[] {
  const { table } = write;
  if (write.kind === 'insert') {
    const { orgId, userId, channel } = write.row;
    if (table === 'alerts' && channel === 'push') return [`notice:${userId}`, `changed:${orgId}`];
    return table === 'auditEvents' ? [`changed:${orgId}`] : [];
  }
  if (write.kind === 'lock' || write.kind === 'revision') return [];
  const { where, set = {} } = write;
  if (table === 'alerts' && where.orgId) return [`changed:${where.orgId}`];
  const standing = ['endedAt', 'joinedAt', 'deactivatedAt', 'endsAt'].some((key) => key in set);
  return standing && (table === 'sessions' || table === 'memberships') ? ['access'] : [];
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
    const signals = [...new Set(writes.flatMap(signalsOf))];
    if (signals.length === 0) return;
    hear(signals);
    others?.send(signals);
  });
  return async () => {
    stopWatching();
    await others?.stop();
  };
}
