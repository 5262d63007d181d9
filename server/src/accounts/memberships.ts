import type { ActionOn } from '@safety/domain/audit/catalogue';
import { statusOf } from '@safety/domain/organisations/directory';

import type { Database, Row } from '../platform/db/tables';
import type { Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { accountsWith, contactsOfLogin } from './logins';

export type MembershipRow = Omit<Row<'memberships'>, 'lastEntrusted'>;

/** Oldest first, whatever their status. */
export function membershipsOf(db: Database, userId: string): Promise<MembershipRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('orgId')
    .execute();
}

/** The membership that a code for this sign-in is issued through: one in force, else one waiting. */
export async function membershipOfLogin(
  db: Database,
  login: string,
  now: number,
): Promise<MembershipRow | undefined> {
  const [account] = await accountsWith(db, contactsOfLogin(login));
  const memberships = account ? await membershipsOf(db, account.id) : [];
  return ['active', 'invited'].flatMap((status) =>
    memberships.filter((each) => statusOf(each, now) === status),
  )[0];
}

/** Records something that a person did to their own account. */
export function ownEvent(membership: MembershipRow, action: ActionOn<'user'>, now: number): Write {
  const { userId, name, departmentId } = membership;
  const author = { ...membership, now };
  return emit(`user.${action}`, { author, entityId: userId, subject: name, departmentId });
}

/** The same, in each organisation where they are active. */
export async function ownEvents(
  db: Database,
  userId: string,
  action: ActionOn<'user'>,
  now: number,
): Promise<Write[]> {
  return (await membershipsOf(db, userId))
    .filter((membership) => statusOf(membership, now) === 'active')
    .map((membership) => ownEvent(membership, action, now));
}
