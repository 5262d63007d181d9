import type { Endpoint } from '@safety/domain/common/endpoint';
import { languageOf } from '@safety/domain/common/language';
import { changedMeanwhile, notFound, Refusal } from '@safety/domain/common/refusal';
import { parseInput } from '@safety/domain/common/validation';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { LostRace, mapDecision, type Write } from '../db/writes';
import type { Platform } from '../services';
import type { Gate } from './caller';
import { repeatable } from './idempotency';
import { requestLimiter } from './request-limits';
import type { Call, DecidingCall, Route } from './routes';
import { readUpload } from './upload';

const MOST_DECISIONS = 25;

function requireAuditEvent(endpoint: Endpoint, writes: Write[]): void {
  if (endpoint.unaudited || writes.length === 0) return;
  if (writes.some(({ table }) => table === ('auditEvents' as string))) return;
  throw new Error(`${endpoint.method} ${endpoint.path} changed something without an audit event`);
}

export function mountRoutes(
  http: FastifyInstance,
  routes: Route[],
  platform: Platform,
  gate: Gate,
): void {
  const limit = requestLimiter(platform.settings);

  async function admit(
    endpoint: Endpoint,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<Call> {
    const now = platform.clock();
    const caller = await gate(endpoint.access, request, now);
    const params = request.params as Record<string, string>;
    if (Object.values(params).some((value) => value.includes('\0'))) throw notFound();
    return {
      caller,
      params,
      query: endpoint.query && parseInput(endpoint.query, request.query),
      body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
      now,
      language: languageOf(request.headers['accept-language']),
      request,
      reply,
    } as Call;
  }

  async function decideAndCommit(
    { endpoint, decide }: Extract<Route, { decide: unknown }>,
    first: Call,
  ): Promise<unknown> {
    const file = endpoint.upload && (await readUpload(first.request));
    let call = { ...first, file } as DecidingCall;
    const identity = repeatable(platform, endpoint, call);
    for (let attempt = 0; attempt < MOST_DECISIONS; attempt++) {
      try {
        return await platform.commit(
          mapDecision(await decide(call), ({ writes, answer }) => {
            requireAuditEvent(endpoint, writes);
            return { writes: identity ? [identity.remember(answer), ...writes] : writes, answer };
          }),
        );
      } catch (error) {
        if (!(error instanceof Refusal || error instanceof LostRace)) throw error;
        // A repeat always ends up here, so a first try pays for no look-up.
        const earlier = await identity?.recall();
        if (earlier) return earlier.answer;
        if (error instanceof Refusal) throw error;
        call = { ...(await admit(endpoint, first.request, first.reply)), file } as DecidingCall;
      }
    }
    throw changedMeanwhile();
  }

  for (const route of routes) {
    const { endpoint } = route;
    http.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      async handler(request, reply) {
        const call = await admit(endpoint, request, reply);
        limit(call);
        if (endpoint.creates) reply.code(201);
        return 'decide' in route ? decideAndCommit(route, call) : route.respond(call);
      },
    });
  }
}
