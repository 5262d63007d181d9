import type { AnswerOf, BodyOf, Endpoint, ParamsOf, QueryOf } from '@safety/domain/common/endpoint';
import type { Language } from '@safety/domain/common/language';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Decision } from '../db/writes';
import type { CallerFor } from './caller';

/** A request that has passed its access check and its schemas. */
export interface Call<E extends Endpoint = Endpoint> {
  caller: CallerFor<E['access']>;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  now: number;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface DecidingCall<E extends Endpoint = Endpoint> extends Call<E> {
  /** The whole of a small upload, such as a table to import. */
  file: E['upload'] extends object ? { name: string; content: Buffer } : undefined;
}

/** Any route may send the reply itself. One with no `response` schema gives bytes or a stream. */
type Sent<E extends Endpoint> = E['response'] extends object ? AnswerOf<E> | FastifyReply : unknown;
type Awaitable<T> = T | Promise<T>;

export type Route =
  | { endpoint: Endpoint; respond(call: Call): unknown }
  | { endpoint: Endpoint; decide(call: DecidingCall): Awaitable<Decision<unknown>> };

/** A route that answers directly: a read, or a write that is safe to repeat by its nature. */
export function respond<E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Awaitable<Sent<E>>,
): Route {
  if (endpoint.method !== 'GET' && !endpoint.unaudited) {
    throw new Error(`${endpoint.path} must decide(), or say why it is unaudited`);
  }
  return { endpoint, respond: handler } as Route;
}

/**
 * A route that changes something. The handler only reads and decides; its writes are then
 * committed with the idempotency record. After a lost race it is called again on fresh data.
 */
export function decide<E extends Endpoint>(
  endpoint: E,
  handler: (call: DecidingCall<E>) => Awaitable<Decision<AnswerOf<E>>>,
): Route {
  return { endpoint, decide: handler } as Route;
}
