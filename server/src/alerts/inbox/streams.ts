import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';

import { notAMember } from '@safety/domain/accounts/refusals';
import { statusOf } from '@safety/domain/organisations/directory';
import type { FastifyReply } from 'fastify';

import type { Services } from '../../organisations/directories';
import type { Database } from '../../platform/db/tables';
import type { Account } from '../../platform/http/caller';
import { activeOrganisations, pendingNotices } from './queries';
import type { Signal } from './signals';

const MOST_PER_PERSON = 10;
const MOST_UNSENT_BYTES = 256 * 1024;
const SESSIONS_A_QUERY = 1000;
// Each app that hears of a change asks for its screen again, so a crowd hears of it in turn.
const SPREAD_PER_APP = 50;
const LEAST_SPREAD = 400;

interface Stream extends Account {
  orgIds: string[];
  response: ServerResponse;
  /** The pending notices that it has been sent. */
  sent: Set<string>;
  /** A `changed` on its way, by organisation. */
  timers: Map<string, NodeJS.Timeout>;
}

interface Streams {
  open(account: Account, reply: FastifyReply): Promise<void>;
  hear(signals: Signal[]): void;
  /** Ends the streams whose access has lapsed, and tells the rest that the line is alive. */
  beat(): Promise<void>;
  stop(): Promise<void>;
}

/** The organisations that each of these sessions, if it has not ended, may now act in. */
async function accessOf(
  db: Database,
  sessionIds: string[],
  now: number,
): Promise<Map<string, string[]>> {
  const rows = await db
    .selectFrom('sessions as s')
    .innerJoin('memberships as m', 'm.userId', 's.userId')
    .select(['s.id', 'm.orgId', 'm.joinedAt', 'm.deactivatedAt', 'm.endsAt'])
    .where('s.id', 'in', sessionIds)
    .where('s.endedAt', 'is', null)
    .execute();
  const access = new Map<string, string[]>();
  for (const { id, orgId } of rows.filter((row) => statusOf(row, now) === 'active')) {
    access.set(id, [...(access.get(id) ?? []), orgId]);
  }
  return access;
}

/** This process's open event streams. */
export function createStreams(services: Services): Streams {
  const { db, clock, log } = services;
  const all = new Set<Stream>();
  /** By the signal that concerns them. */
  const audiences = new Map<Signal, Set<Stream>>();
  const owed = new Set<Signal>();
  let working: Promise<void> | null = null;
  let stopped = false;

  function signalsFor({ userId, orgIds }: Stream): Signal[] {
    return [`notice:${userId}`, ...orgIds.map((orgId) => `changed:${orgId}` as const)];
  }

  function end(stream: Stream): void {
    if (!all.delete(stream)) return;
    for (const signal of signalsFor(stream)) {
      const audience = audiences.get(signal);
      audience?.delete(stream);
      if (audience?.size === 0) audiences.delete(signal);
    }
    stream.timers.forEach(clearTimeout);
    // A peer that has stopped reading would never let a polite end finish.
    if (stream.response.writableLength > 0) stream.response.destroy();
    else stream.response.end();
  }

  function write(stream: Stream, text: string): void {
    if (stream.response.writableLength > MOST_UNSENT_BYTES) end(stream);
    if (all.has(stream)) stream.response.write(text);
  }

  function announceChange(orgId: string, audience: Set<Stream>): void {
    const spread = Math.max(LEAST_SPREAD, audience.size * SPREAD_PER_APP);
    for (const stream of audience) {
      if (stream.timers.has(orgId)) continue;
      const send = (): void => {
        stream.timers.delete(orgId);
        write(stream, `event: changed\ndata: ${orgId}\n\n`);
      };
      stream.timers.set(orgId, setTimeout(send, (spread * (1 + 2 * Math.random())) / 3));
    }
  }

  async function sendNotices(audience: Set<Stream> | undefined): Promise<void> {
    const [first] = audience ?? [];
    if (!audience || !first) return;
    const pending = await pendingNotices(services, first.userId, clock());
    for (const stream of audience) {
      const fresh = pending.filter(({ id }) => !stream.sent.has(id));
      stream.sent = new Set(pending.map(({ id }) => id));
      if (fresh.length > 0) write(stream, `event: notices\ndata: ${JSON.stringify(fresh)}\n\n`);
    }
  }

  /** Joining an organisation ends a stream too: the app's next one then covers it. */
  async function checkAccess(): Promise<void> {
    const unchecked = [...all];
    while (unchecked.length > 0) {
      const streams = unchecked.splice(0, SESSIONS_A_QUERY);
      const access = await accessOf(
        db,
        streams.map(({ sessionId }) => sessionId),
        clock(),
      );
      for (const stream of streams) {
        const orgIds = access.get(stream.sessionId) ?? [];
        if (String(orgIds.toSorted()) !== String(stream.orgIds)) end(stream);
      }
    }
  }

  // One query at a time, so that a burst of alerts cannot take the database from people's requests.
  async function work(): Promise<void> {
    for (const signal of owed) {
      try {
        if (owed.delete('access')) await checkAccess();
        if (owed.delete(signal)) await sendNotices(audiences.get(signal));
      } catch (error) {
        log.warn({ err: error }, 'event streams were ended, for their apps to catch up');
        all.forEach(end);
      }
    }
  }

  function startWork(): void {
    if (working || owed.size === 0) return;
    working = work().finally(() => {
      working = null;
      startWork();
    });
  }

  function hear(signals: Signal[]): void {
    if (all.size === 0) return;
    const heard = signals.includes('missed') ? ['access' as const, ...audiences.keys()] : signals;
    for (const signal of heard) {
      const audience = audiences.get(signal);
      const [kind, id = ''] = signal.split(':');
      if (kind === 'changed' && audience) announceChange(id, audience);
      else if (kind === 'access' || audience) owed.add(signal);
    }
    startWork();
  }

  return {
    hear,
    async open(account, reply) {
      const orgIds = (await activeOrganisations(db, account.userId, clock())).sort();
      if (orgIds.length === 0) throw notAMember();
      const { raw: response } = reply.hijack();
      response.writeHead(200, {
        ...(reply.getHeaders() as OutgoingHttpHeaders),
        'content-type': 'text/event-stream; charset=utf-8',
        'cache-control': 'no-store, no-transform',
        // Stops nginx from holding events back in its buffer.
        'x-accel-buffering': 'no',
        connection: 'close',
      });
      if (stopped || response.destroyed || reply.request.method === 'HEAD')
        return void response.end();

      // The oldest gives way: it is most likely a phone that lost its signal without a goodbye.
      const own = [...(audiences.get(`notice:${account.userId}`) ?? [])];
      own.slice(0, 1 - MOST_PER_PERSON).forEach(end);
      const stream: Stream = { ...account, orgIds, response, sent: new Set(), timers: new Map() };
      all.add(stream);
      for (const signal of signalsFor(stream)) {
        audiences.set(signal, (audiences.get(signal) ?? new Set()).add(stream));
      }
      response.on('close', () => end(stream));
      write(stream, ':\n\n');
      hear([`notice:${account.userId}`]);
    },
    async beat() {
      for (const stream of all) write(stream, ':\n\n');
      await checkAccess();
    },
    async stop() {
      stopped = true;
      all.forEach(end);
      await working;
    },
  };
}
