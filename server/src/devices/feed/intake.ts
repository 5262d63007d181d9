import type { MessageKind } from '@safety/domain/devices/feed-api';
import { MAX_MESSAGE_BYTES, MAX_MESSAGES_A_MINUTE } from '@safety/domain/devices/model';
import { messageTooLarge, tooManyMessages } from '@safety/domain/devices/refusals';

import type { Services } from '../../organisations/directories';
import type { Repeatable } from '../../platform/http/idempotency';
import { retryLostRaces } from '../../platform/http/retry';
import { rateLimiter } from '../../platform/rate-limiter';
import { deviceWithKey } from '../keys';
import { decideMessage } from './messages';
import { createWriteBatcher } from './write-batcher';

export interface Message {
  key: string;
  kind: MessageKind;
  body: unknown;
  bytes: number;
  /** Given when the sender asked for a repeat to be recognised. */
  identity?: Repeatable | null;
}

/** The one way in for HTTP and MQTT alike. */
export interface Intake {
  /** Resolves once the message is stored. */
  take(message: Message): Promise<void>;
  idle(): Promise<unknown>;
}

export function createIntake(services: Services): Intake {
  const { db, clock, commit } = services;
  const batcher = createWriteBatcher(services);
  const allows = rateLimiter();
  const queues = new Map<string, Promise<unknown>>();

  async function store({ key, kind, body, identity }: Message): Promise<void> {
    const first = await deviceWithKey(db, key);
    if (!allows(`${kind} ${first.id}`, MAX_MESSAGES_A_MINUTE, clock())) throw tooManyMessages();
    await retryLostRaces(identity, async (isRetry) => {
      const device = isRetry ? await deviceWithKey(db, key) : first;
      const now = clock();
      const writes = await decideMessage({ services, device, now }, kind, body);
      if (kind === 'heartbeat' && writes.length === 0) return batcher.beat(device.id, now);
      if (identity) writes.push(identity.remember({}));
      // An alarm waits for no batch.
      await (kind === 'alarms' ? commit(writes) : batcher.commit(writes));
    });
  }

  return {
    async take(message) {
      if (message.bytes > MAX_MESSAGE_BYTES) throw messageTooLarge();
      // One device's messages are taken in turn, so a burst keeps its order and races with nothing.
      const { key } = message;
      const stored = (queues.get(key) ?? Promise.resolve()).then(() => store(message));
      const settled = stored.catch(() => undefined);
      queues.set(key, settled);
      await settled;
      if (queues.get(key) === settled) queues.delete(key);
      return stored;
    },
    idle: () => Promise.all(queues.values()),
  };
}
