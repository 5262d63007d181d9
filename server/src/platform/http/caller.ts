import type { Actor } from '@safety/domain/accounts/access';
import type { Access } from '@safety/domain/common/endpoint';
import type { Directory } from '@safety/domain/organisations/directory';
import type { FastifyRequest } from 'fastify';

/** Someone signed in, before any organisation is considered. */
export interface Account {
  userId: string;
  sessionId: string;
  isOperator: boolean;
}

/** Who is acting, where and when: what an audit event is stamped with. */
export interface Author {
  orgId: string;
  now: number;
  /** Null for the server's own jobs and for devices. */
  userId: string | null;
  name: string | null;
  agencyName?: string | null;
}

/** A member, acting in one organisation. */
export interface Caller extends Account, Actor, Author {
  userId: string;
  name: string;
  directory: Directory;
}

export type CallerFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'account' | 'operator'
    ? Account
    : Caller;

/** Finds who is calling, and refuses them unless they have the access. */
export type Gate = (
  access: Access,
  request: FastifyRequest,
  now: number,
) => Promise<Account | Caller | null>;

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
