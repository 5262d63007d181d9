import type { Endpoint } from '@safety/domain/common/endpoint';
import { languageOf } from '@safety/domain/common/language';
import { notFound } from '@safety/domain/common/refusal';
import { parseInput } from '@safety/domain/common/validation';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { mapDecision, type Write } from '../db/writes';
import { AUDITED_EVENTS, eventsIn } from '../events';
import type { Platform } from '../services';
import type { Gate } from './caller';
import { repeatable } from './idempotency';
import { requestLimiter } from './request-limits';
import { retryLostRaces } from './retry';
import type { Call, DecidingCall, Route } from './routes';
import { readUpload } from './upload';

function requireAuditEvent(endpoint: Endpoint, writes: Write[]): void {
  if (endpoint.unaudited || writes.length === 0) return;
  if (eventsIn(writes, AUDITED_EVENTS).length > 0) return;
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
    const identity = repeatable(platform, endpoint, { ...first, file } as DecidingCall);
    return retryLostRaces(identity, async (isRetry) => {
      const call = isRetry ? await admit(endpoint, first.request, first.reply) : first;
      const decision = await decide({ ...call, file } as DecidingCall);
      return platform.commit(
        mapDecision(decision, ({ writes, answer }) => {
          requireAuditEvent(endpoint, writes);
          return { writes: identity ? [identity.remember(answer), ...writes] : writes, answer };
        }),
      );
    });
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
