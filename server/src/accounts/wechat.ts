import { statusOf } from '@safety/domain/organisations/directory';

import type { Database } from '../platform/db/tables';
import { raiseRevision, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { membershipsOf } from './memberships';

/** Binds the account to a WeChat, or with null to none. */
export async function setWechat(
  db: Database,
  userId: string,
  wechatOpenid: string | null,
  now: number,
): Promise<Write[]> {
  const writes = [update('users', { id: userId }, { wechatOpenid })];
  const action = wechatOpenid ? 'bind_wechat' : 'unbind_wechat';
  for (const membership of await membershipsOf(db, userId)) {
    const { orgId, name, departmentId } = membership;
    // The directory holds the openid.
    writes.push(raiseRevision(orgId));
    if (statusOf(membership, now) !== 'active') continue;
    const author = { ...membership, now };
    writes.push(emit(`alert.${action}`, { author, entityId: userId, subject: name, departmentId }));
  }
  return writes;
}
