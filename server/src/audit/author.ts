import type { Author } from '../platform/http/caller';

/** The author of what the server does by itself. */
export function system(orgId: string, now: number): Author {
  return { orgId, now, userId: null, name: null };
}
