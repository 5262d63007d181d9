import { changedMeanwhile } from '@safety/domain/common/refusal';
import { MINUTE } from '@safety/domain/common/time';
import type { MessageKind } from '@safety/domain/devices/feed-api';
import { MAX_MESSAGE_BYTES, MAX_MESSAGES_A_MINUTE } from '@safety/domain/devices/model';
import { messageTooLarge, tooManyMessages } from '@safety/domain/devices/refusals';

import type { Services } from '../../organisations/directories';
import { LostRace } from '../../platform/db/writes';
import type { Repeatable } from '../../platform/http/idempotency';
import { deviceWithKey } from '../keys';
import { decideMessage } from './messages';
import { createWriteBatcher } from './write-batcher';

const MOST_DECISIONS = 25;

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

function rateLimiter(): (sender: string, now: number) => void {
  const counts = new Map<string, number>();
  let minute = 0;
  return (sender, now) => {
    if (Math.floor(now / MINUTE) !== minute) counts.clear();
    minute = Math.floor(now / MINUTE);
    const count = (counts.get(sender) ?? 0) + 1;
    if (count > MAX_MESSAGES_A_MINUTE) throw tooManyMessages();
    counts.set(sender, count);
  };
}

export function createIntake(services: Services): Intake {
  const { db, clock, commit } = services;
  const batcher = createWriteBatcher(services);
  const admit = rateLimiter();
  const queues = new Map<string, Promise<unknown>>();

  async function store(message: Message, attempt = 0): Promise<void> {
    const { key, kind, body, identity } = message;
    const device = await deviceWithKey(db, key);
    const now = clock();
    if (attempt === 0) admit(`${kind} ${device.id}`, now);
    const writes = await decideMessage({ services, device, now }, kind, body);
    if (kind === 'heartbeat' && writes.length === 0) return batcher.beat(device.id, now);
    if (identity) writes.push(identity.remember({}));
    try {
      // An alarm waits for no round.
      await (kind === 'alarms' ? commit(writes) : batcher.commit(writes));
    } catch (error) {
      if (!(error instanceof LostRace)) throw error;
      if (await identity?.recall()) return;
      if (attempt === MOST_DECISIONS) throw changedMeanwhile();
      return store(message, attempt + 1);
    }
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
