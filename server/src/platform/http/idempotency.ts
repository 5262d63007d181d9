import { createHash } from 'node:crypto';

import type { Endpoint } from '@safety/domain/common/endpoint';
import { idReused, invalidInput } from '@safety/domain/common/refusal';

import { fromJson, type Json, toJson } from '../db/json';
import { insert, type Write } from '../db/writes';
import type { Platform } from '../services';
import type { Account, Caller } from './caller';
import type { Call, DecidingCall } from './routes';

const LONGEST_KEY = 200;

/** One request's identity across its retries. */
export interface Repeatable {
  remember(answer: unknown): Write;
  /** The answer that this request got before. Refuses a key that was used for something else. */
  recall(): Promise<{ answer: unknown } | null>;
}

function ownerOf(platform: Platform, { caller, request }: Call): string {
  const who: (Account & Partial<Caller>) | null = caller;
  if (who) return `${who.userId}:${who.orgId ?? ''}`;
  return platform.keys.digest('idempotency', request.headers.authorization ?? '');
}

/** Null when the request carries neither an Idempotency-Key nor an id of its own making. */
export function repeatable(
  platform: Platform,
  endpoint: Endpoint,
  call: DecidingCall,
): Repeatable | null {
  const { db, keys } = platform;
  const madeId = (call.body as { id?: string } | undefined)?.id ?? null;
  const key = (call.request.headers['idempotency-key'] as string | undefined) || madeId;
  if (!key) return null;
  if (key.length > LONGEST_KEY) {
    throw invalidInput({
      zh: `Idempotency-Key 最多 ${LONGEST_KEY} 个字符`,
      en: `Idempotency-Key can be at most ${LONGEST_KEY} characters`,
    });
  }
  const owner = ownerOf(platform, call);
  const file = call.file as { content: Buffer } | undefined;
  const fileHash = file && createHash('sha256').update(file.content).digest('hex');
  // Keyed, because a body can hold a password.
  const fingerprint = keys.digest(
    'idempotency',
    JSON.stringify([endpoint.method, endpoint.path, call.params, call.query, call.body, fileHash]),
  );

  return {
    remember(result) {
      const text = toJson(result);
      const answer = endpoint.secret ? keys.seal('stored-answer', text) : text;
      return insert('storedAnswers', { owner, key, madeId, fingerprint, answer, at: call.now });
    },
    async recall() {
      const stored = await db
        .selectFrom('storedAnswers')
        .select(['fingerprint', 'answer'])
        .where('owner', '=', owner)
        .where((eb) => eb.or(madeId ? { key, madeId } : { key }))
        .executeTakeFirst();
      if (!stored) return null;
      if (stored.fingerprint !== fingerprint) throw idReused();
      const text = endpoint.secret ? keys.unseal('stored-answer', stored.answer) : stored.answer;
      return { answer: fromJson(text as Json<unknown>) };
    },
  };
}

/** The secret answer that this caller got under `key`, if it was given after `since`. */
export async function secretAnswer(
  platform: Platform,
  call: Call,
  { key, since }: { key: string; since: number },
): Promise<unknown> {
  const stored = await platform.db
    .selectFrom('storedAnswers')
    .select('answer')
    .where('owner', '=', ownerOf(platform, call))
    .where('key', '=', key)
    .where('at', '>', since)
    .executeTakeFirst();
  try {
    return (
      stored && fromJson(platform.keys.unseal('stored-answer', stored.answer) as Json<unknown>)
    );
  } catch {
    // The key was used for an answer that is not secret.
    return undefined;
  }
}
