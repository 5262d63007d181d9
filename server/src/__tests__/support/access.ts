import type { Endpoint } from '@safety/domain/common/endpoint';

import type { Request } from '../../client/api-client';
import type { Plant, TestPerson } from './plant';
import type { TestServer } from './server';

export const OVERSEERS = ['admin', 'leader', 'officer'];
export const HEADS = ['head', 'otherHead'];
export const STAFF = [...OVERSEERS, ...HEADS, 'worker', 'rectifier', 'bystander'];
export const MEMBERS = [...STAFF, 'author'];
/** Each belongs to another organisation, and is its admin. */
export const STRANGERS = ['outsider', 'operator', 'gridOfficer'];
export const SIGNED_IN = [...MEMBERS, ...STRANGERS];

export interface Scene {
  server: TestServer;
  plant: Plant;
  people: Record<string, TestPerson>;
  /** Who is about to make the request. */
  actor: TestPerson;
}

/** A feature lists one for each of its routes, in its `__tests__/access-cases.ts`. */
export type AccessCase =
  | {
      endpoint: Endpoint;
      /** Exactly who may make the request. Everyone else must be refused. */
      allowed: string[];
      /** A request about the standing plant that succeeds for whoever is allowed. */
      request?(scene: Scene): Request | Promise<Request>;
      /** Why success is shown by another test, not here. */
      triedElsewhere?: string;
    }
  | {
      endpoint: Endpoint;
      /** What guards a route that takes no sign-in, or why nothing has to. */
      open: string;
    };

let made = 0;
export const unique = (name: string) => `${name} ${++made}`;
