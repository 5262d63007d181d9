import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Route } from './http/routes';
import type { Worker } from './jobs/workers';

/** What one folder adds to the server. */
export interface Feature {
  routes: Route[];
  /** Adds what must be served outside `/api`. */
  mount?(http: FastifyInstance): void;
  workers?: Worker[];
  /** Runs when the clock has gone back. Resets the stored times that would now hold work up. */
  resetFutureTimes?(now: number): Promise<unknown>;
  /** Hears of every request once it has been answered. */
  onResponse?(reply: FastifyReply): void;
  /** Runs once the server is listening. */
  start?(): Promise<void>;
  /** Ends whatever would outlive the server: streams, sockets, child processes. */
  stop?(): void | Promise<void>;
}
