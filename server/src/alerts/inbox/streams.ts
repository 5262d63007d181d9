import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';

import { notAMember } from '@safety/domain/accounts/refusals';
import type { Topic } from '@safety/domain/alerts/topics';
import { statusOf } from '@safety/domain/organisations/directory';
import type { FastifyReply } from 'fastify';

import type { Services } from '../../organisations/directories';
import type { Database } from '../../platform/db/tables';
import type { Audience } from '../../platform/events';
import type { Account } from '../../platform/http/caller';
import { topicsFor } from './audiences';
import { activeOrganisations, pendingNotices } from './queries';
import type { Signal } from './signals';

const MOST_PER_PERSON = 10;
const MOST_UNSENT_BYTES = 256 * 1024;
const SESSIONS_A_QUERY = 1000;
// Each app refetches when told of a change, so the signals to many apps are spread over time.
const SPREAD_PER_APP = 50;
const LEAST_SPREAD = 400;

interface Stream extends Account {
  orgIds: string[];
  response: ServerResponse;
  /** The pending notices that it has been sent. */
  sent: Set<string>;
  /** A `changed` on its way, with the topics gathered for it, by organisation. */
  unsent: Map<string, { topics: Set<string>; timer: NodeJS.Timeout }>;
}

interface Streams {
  open(account: Account, reply: FastifyReply): Promise<void>;
  hear(signals: Signal[]): void;
  /** Ends the streams whose access has lapsed, and sends a heartbeat to the rest. */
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
  /** By the id of their person, and of each of their organisations. */
  const byId = new Map<string, Set<Stream>>();
  let isAccessInDoubt = false;
  const peopleWithNotices = new Set<string>();
  /** By organisation. */
  const changes = new Map<string, Set<Signal>>();
  let working: Promise<void> | null = null;
  let stopped = false;

  function end(stream: Stream): void {
    if (!all.delete(stream)) return;
    for (const id of [stream.userId, ...stream.orgIds]) {
      byId.get(id)?.delete(stream);
      if (byId.get(id)?.size === 0) byId.delete(id);
    }
    stream.unsent.forEach(({ timer }) => clearTimeout(timer));
    // A peer that has stopped reading would never let a polite end finish.
    if (stream.response.writableLength > 0) stream.response.destroy();
    else stream.response.end();
  }

  function write(stream: Stream, text: string): void {
    if (stream.response.writableLength > MOST_UNSENT_BYTES) end(stream);
    if (all.has(stream)) stream.response.write(text);
  }

  function sendChangeSoon(stream: Stream, orgId: string, topics: Set<string>, crowd: number): void {
    const gathering = stream.unsent.get(orgId);
    if (gathering) return topics.forEach((topic) => gathering.topics.add(topic));
    const send = (): void => {
      stream.unsent.delete(orgId);
      const what = `event: topics\ndata: ${[...topics].join(' ')}\n\n`;
      write(stream, `${what}event: changed\ndata: ${orgId}\n\n`);
    };
    const spread = Math.max(LEAST_SPREAD, crowd * SPREAD_PER_APP);
    const timer = setTimeout(send, (spread * (1 + 2 * Math.random())) / 3);
    stream.unsent.set(orgId, { topics, timer });
  }

  async function announceChanges(orgId: string, signals: Set<Signal>): Promise<void> {
    const parsed = [...signals].map((signal) => signal.split('/').slice(2) as [Topic, Audience]);
    const topicsByPerson = await topicsFor(services, orgId, parsed);
    const reached = [...(byId.get(orgId) ?? [])].filter(({ userId }) => topicsByPerson.has(userId));
    for (const stream of reached) {
      sendChangeSoon(stream, orgId, new Set(topicsByPerson.get(stream.userId)), reached.length);
    }
  }

  async function sendNotices(userId: string): Promise<void> {
    if (!byId.has(userId)) return;
    const pending = await pendingNotices(services, userId, clock());
    for (const stream of byId.get(userId) ?? []) {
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

  async function checkAccessIfInDoubt(): Promise<void> {
    if (!isAccessInDoubt) return;
    isAccessInDoubt = false;
    await checkAccess();
  }

  // One query at a time, so that a burst of alerts cannot take the database from people's requests.
  async function work(): Promise<void> {
    for (const userId of [...peopleWithNotices]) {
      await checkAccessIfInDoubt();
      peopleWithNotices.delete(userId);
      await sendNotices(userId);
    }
    await checkAccessIfInDoubt();
    for (const [orgId, signals] of [...changes]) {
      changes.delete(orgId);
      await announceChanges(orgId, signals);
    }
  }

  function startWork(): void {
    if (working || !(isAccessInDoubt || peopleWithNotices.size > 0 || changes.size > 0)) return;
    working = work()
      .catch((error: unknown) => {
        log.warn({ err: error }, 'event streams were ended, for their apps to catch up');
        all.forEach(end);
      })
      .finally(() => {
        working = null;
        startWork();
      });
  }

  function everySignal(): Signal[] {
    const ofStreams = [...all].flatMap(({ userId, orgIds }): Signal[] => [
      `notice/${userId}`,
      ...orgIds.map((orgId) => `changed/${orgId}/everything/can:member` as const),
    ]);
    return ['access', ...ofStreams];
  }

  function hear(signals: Signal[]): void {
    if (all.size === 0) return;
    for (const signal of signals.includes('missed') ? everySignal() : signals) {
      const [kind, id = ''] = signal.split('/');
      if (kind === 'access') isAccessInDoubt = true;
      if (!byId.has(id)) continue;
      if (kind === 'notice') peopleWithNotices.add(id);
      else changes.set(id, (changes.get(id) ?? new Set()).add(signal));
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

      // Closes the oldest stream, which is most likely a phone that lost its connection.
      const own = [...(byId.get(account.userId) ?? [])];
      own.slice(0, 1 - MOST_PER_PERSON).forEach(end);
      const stream: Stream = { ...account, orgIds, response, sent: new Set(), unsent: new Map() };
      all.add(stream);
      for (const id of [account.userId, ...orgIds]) {
        byId.set(id, (byId.get(id) ?? new Set()).add(stream));
      }
      response.on('close', () => end(stream));
      write(stream, ':\n\n');
      hear([`notice/${account.userId}`]);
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
