import { found } from '@safety/domain/common/refusal';
import { holdersOf, statusOf } from '@safety/domain/organisations/directory';
import { needsSuccessor } from '@safety/domain/organisations/handover-api';

import { system } from '../audit/author';
import type { HandoverPlan } from '../obligations/kind';
import { guardNoNewWork } from '../organisations/assignee-guards';
import { update, type Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import { eachRow } from '../platform/jobs/each-row';
import { type Departure, planDeparture } from './departure';
import { type HandoverServices, holdingsOf } from './holdings';

/** This end cannot be refused, so the admin with the fewest objections takes over. */
async function handToAnAdmin(
  services: HandoverServices,
  ending: Omit<Departure, 'successor'>,
): Promise<Write[]> {
  const { author, directory, leaver } = ending;
  const asRead = await guardNoNewWork(services.db, author.orgId, leaver.userId);
  const holds = needsSuccessor(await holdingsOf(services, directory, leaver.userId));
  const admins = holdersOf(directory, 'admin', author.now).filter(
    ({ joinedAt }) => joinedAt !== null,
  );
  let best: HandoverPlan | undefined;
  for (const successor of holds ? admins : [undefined]) {
    const plan = await planDeparture(services, { ...ending, successor });
    if (!best || plan.objections.length < best.objections.length) best = plan;
    if (best.objections.length === 0) break;
  }
  return [...found(best).writes, asRead];
}

async function endExpired(
  services: HandoverServices,
  author: Author,
  userId: string,
): Promise<void> {
  const directory = await services.directoryOf(author.orgId);
  const leaver = found(directory.members.get(userId));
  // It was extended, or another process has dealt with it.
  if (leaver.deactivatedAt !== null || statusOf(leaver, author.now) !== 'deactivated') return;
  const ending = { author, directory, leaver, action: 'invitation_end' } as const;
  await services.commit(await handToAnAdmin(services, ending));
}

export async function endInvitations(services: HandoverServices, now: number): Promise<void> {
  const ended = await services.db
    .selectFrom('memberships')
    .select(['orgId', 'userId as id'])
    .where('endsAt', '<=', now)
    .where('deactivatedAt', 'is', null)
    .execute();
  await eachRow(ended, ({ orgId, id }) => endExpired(services, system(orgId, now), id), 1);
}

/** Ends every invitation that someone holds on behalf of the agency that they are leaving. */
export async function endClientInvitations(
  services: HandoverServices,
  { orgId: agencyId, now }: Author,
  userId: string,
): Promise<Write[]> {
  const { db, directoryOf } = services;
  const invitations = await db
    .selectFrom('memberships')
    .select('orgId')
    .where((eb) => eb.and({ userId, agencyId, deactivatedAt: null }))
    .where('endsAt', '>', now)
    .execute();
  const writes: Write[] = [];
  for (const { orgId } of invitations) {
    const directory = await directoryOf(orgId);
    const leaver = found(directory.members.get(userId));
    const ending = {
      author: system(orgId, now),
      directory,
      leaver,
      action: 'leave_agency',
    } as const;
    writes.push(
      ...(await handToAnAdmin(services, ending)),
      update('memberships', { orgId, userId }, { endsAt: now }),
    );
  }
  return writes;
}
