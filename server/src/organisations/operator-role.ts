import { statusOf } from '@safety/domain/organisations/directory';

import { type MembershipRow, membershipsOf } from '../accounts/memberships';
import type { Database } from '../platform/db/tables';
import { lock, remove, update, updateAll, type Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import { personEvent } from './people';

/** The operator holds the role through their oldest membership that has no end date. */
export async function holdsOperatorRole(
  db: Database,
  { orgId, now }: Author,
  { id, operator }: { id: string; operator: 1 | null },
): Promise<boolean> {
  if (!operator) return false;
  const memberships = await membershipsOf(db, id);
  const home = memberships.find((each) => each.endsAt === null && statusOf(each, now) === 'active');
  return home?.orgId === orgId;
}

/** The author acts in the organisation of the successor, who is an active member of it. */
export function passOperatorRole(author: Author, successor: MembershipRow): Write[] {
  const { orgId, userId } = successor;
  return [
    lock('memberships', { orgId, userId, deactivatedAt: null }),
    updateAll('users', { operator: 1 }, { operator: null }),
    update('users', { id: userId }, { operator: 1 }),
    // Neither the last operator nor the successor's admin may keep a way into any account.
    remove('inviteCodes', { purpose: 'reset' }),
    personEvent(author, successor, 'make_operator'),
  ];
}
