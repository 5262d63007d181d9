import { randomUUID } from 'node:crypto';

import { can } from '@safety/domain/accounts/access';
import { actorOf, invitationExpired } from '@safety/domain/organisations/directory';
import { assigneeNeverJoined } from '@safety/domain/organisations/people-refusals';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import type { Database } from '../platform/db/tables';
import { lock, update, type Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { chosenMember } from './choices';

/** Refuses anyone who cannot be given a hazard, a template or a round. */
export function checkAssignable({ directory, now }: Caller, userId: string, field: string): void {
  const assignee = chosenMember(directory, userId, field, now);
  if (!can(actorOf(directory, assignee), 'hazard.report')) throw unknownChoice(field);
  if (invitationExpired(assignee)) throw assigneeNeverJoined(assignee.name);
}

/** Checks an assignee, and returns the write that must go with giving them the work. */
export function guardAssignee(caller: Caller, userId: string, field = 'assigneeId'): Write {
  checkAssignable(caller, userId, field);
  return guardActiveMember({ orgId: caller.orgId, userId });
}

/** If this write and the person's departure race, the second fails and is decided again. */
export function guardActiveMember({ orgId, userId }: { orgId: string; userId: string }): Write {
  return update(
    'memberships',
    { orgId, userId, deactivatedAt: null },
    { lastEntrusted: randomUUID() },
  );
}

/**
 * A write that fails if the person is given work after this call. Call it before reading their
 * work.
 */
export async function guardNoNewWork(db: Database, orgId: string, userId: string): Promise<Write> {
  const { lastEntrusted } = await db
    .selectFrom('memberships')
    .select('lastEntrusted')
    .where((eb) => eb.and({ orgId, userId }))
    .executeTakeFirstOrThrow();
  return lock('memberships', { orgId, userId, lastEntrusted });
}
