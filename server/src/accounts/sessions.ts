import { randomUUID } from 'node:crypto';

import type { Tokens } from '@safety/domain/accounts/api';
import { notSignedIn, refreshRefused } from '@safety/domain/accounts/refusals';
import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import type { FastifyRequest } from 'fastify';

import type { Database, Row } from '../platform/db/tables';
import { insert, lock, type Outcome, update, updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Account } from '../platform/http/caller';
import type { Worker } from '../platform/jobs/workers';
import type { Keyring } from '../platform/keyring';
import type { Platform } from '../platform/services';
import { deviceName } from './device-name';

declare module '../platform/events' {
  interface Events {
    'session.end': { id?: string; userId?: string };
  }
}

const TOKEN_LIFETIME = 15 * MINUTE;
const IDLE_LIFETIME = 90 * DAY;
const WHOLE_LIFETIME = 365 * DAY;

type AccessClaims = [sessionId: string, expiresAt: number];
type RefreshClaims = [sessionId: string, generation: number];

export function accessToken(keys: Keyring, sessionId: string, until: number): string {
  return keys.sign('access', [sessionId, until] satisfies AccessClaims);
}

function tokensFor(
  keys: Keyring,
  { id, generation, expiresAt }: Pick<Row<'sessions'>, 'id' | 'generation' | 'expiresAt'>,
  now: number,
): Tokens {
  const until = Math.min(now + TOKEN_LIFETIME, expiresAt);
  return {
    token: accessToken(keys, id, until),
    refreshToken: keys.sign('refresh', [id, generation] satisfies RefreshClaims),
  };
}

export function openSession(
  keys: Keyring,
  userId: string,
  { request, now }: { request: FastifyRequest; now: number },
): Outcome<Tokens> {
  const id = randomUUID();
  const times = { startedAt: now, renewedAt: now, expiresAt: now + IDLE_LIFETIME, endedAt: null };
  const session = { id, userId, generation: 0, device: deviceName(request), ...times };
  return { writes: [insert('sessions', session)], answer: tokensFor(keys, session, now) };
}

export function endSessions(
  which: { id: string } | { userId: string; id?: string },
  now: number,
): Write[] {
  return [
    updateAll('sessions', { ...which, endedAt: null }, { endedAt: now }),
    emit('session.end', which),
  ];
}

/** Makes a decision lose its race if the session has ended since the request was let in. */
export function stillSignedIn(id: string): Write {
  return lock('sessions', { id, endedAt: null });
}

/** Ends them by account and not by id, to include a session that is being opened right now. */
export function endOtherSessions({ userId, sessionId }: Account, now: number): Write[] {
  return [
    stillSignedIn(sessionId),
    ...endSessions({ userId }, now),
    update('sessions', { id: sessionId }, { endedAt: null }),
  ];
}

/** The session that an unexpired access token names. Whether it has ended is for the caller. */
export function sessionIdOf(keys: Keyring, token: string, now: number): string {
  const [sessionId, expiresAt = 0] = keys.verify<AccessClaims>('access', token) ?? [];
  if (!sessionId || expiresAt <= now) throw notSignedIn();
  return sessionId;
}

function isLive(session: Row<'sessions'> | undefined, now: number): session is Row<'sessions'> {
  return session?.endedAt === null && session.expiresAt > now;
}

/**
 * Each refresh token yields the next. The previous one works until its successor is used, so a lost
 * answer signs nobody out. An older one must be a stolen copy, and ends the session.
 */
export async function rotateSession(
  { db, keys, commit }: Platform,
  refreshToken: string,
  now: number,
): Promise<Tokens> {
  const [id = '', generation = 0] = keys.verify<RefreshClaims>('refresh', refreshToken) ?? [];
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!isLive(session, now)) throw refreshRefused();
  if (generation < session.generation - 1) {
    await commit(endSessions({ id }, now));
    throw refreshRefused();
  }
  const expiresAt = Math.min(now + IDLE_LIFETIME, session.startedAt + WHOLE_LIFETIME);
  const next = { generation: generation + 1, renewedAt: now, expiresAt };
  await commit([updateAll('sessions', { id, generation: session.generation }, next)]);
  return tokensFor(keys, { id, ...next }, now);
}

/** Streams and live-view links ask only whether a session is there, so this ends theirs too. */
export function sessionCleaner(db: Database): Worker {
  return {
    name: 'sessions',
    everyMs: HOUR,
    async run(now) {
      await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    },
  };
}
