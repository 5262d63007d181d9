import { changedMeanwhile, found } from '@safety/domain/common/refusal';
import { MINUTE } from '@safety/domain/common/time';
import { holdersOf, type Member, statusOf } from '@safety/domain/organisations/directory';
import { handoverApi, needsSuccessor } from '@safety/domain/organisations/handover-api';
import type { Person } from '@safety/domain/organisations/people-api';
import * as refuse from '@safety/domain/organisations/people-refusals';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { system } from '../audit/events';
import { chosenMember } from '../organisations/choices';
import { type Services, unchanged } from '../organisations/directories';
import { givenNothingMore } from '../organisations/entrusting';
import { personView } from '../organisations/invitations';
import { checkAdminRemains, personEvent } from '../organisations/people';
import type { Database } from '../platform/db/tables';
import { type Outcome, update } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import type { Author, Caller } from '../platform/http/caller';
import { type Call, decide, respond } from '../platform/http/routes';
import { eachRow } from '../platform/jobs/each-row';
import { type DeparturePlan, planDeparture } from './departure';
import { holdingsOf } from './holdings';
import { accountById } from '../accounts/logins';
import { holdsOperatorRole } from '../organisations/operator-role';

function chosenSuccessor({ directory, now }: Caller, leaver: Member, id: string): Member {
  const successor = chosenMember(directory, id, 'successorId', now);
  if (successor === leaver || !personView(directory, successor, now).assignable) {
    throw unknownChoice('successorId');
  }
  return successor;
}

async function deactivate(
  db: Database,
  { caller, params, body: { successorId }, now }: Call<typeof handoverApi.deactivate>,
): Promise<Outcome<Person>> {
  const { directory } = caller;
  const leaver = found(directory.members.get(params.id));
  if (leaver.deactivatedAt !== null) throw changedMeanwhile();
  checkAdminRemains(caller, leaver);
  const account = await accountById(db, leaver.userId);
  if (await holdsOperatorRole(db, caller, account)) throw refuse.stillTheOperator(leaver.name);
  const { id, operator } = account;
  const notMadeOperator = update('users', { id, operator }, { operator });
  const successor = successorId ? chosenSuccessor(caller, leaver, successorId) : undefined;
  const asRead = await givenNothingMore(db, caller.orgId, leaver.userId);
  if (!successor && needsSuccessor(await holdingsOf(db, directory, leaver.userId))) {
    throw refuse.successorNeeded(leaver.name);
  }
  const plan = await planDeparture(db, { author: caller, directory, leaver, successor });
  const [stranded] = plan.stranded;
  if (stranded) throw refuse.nobodyCouldAccept(stranded.number);
  const answer = personView(directory, { ...leaver, deactivatedAt: now }, now);
  return { writes: [...plan.writes, asRead, notMadeOperator], answer };
}

function reactivate({ caller, params, now }: Call<typeof handoverApi.reactivate>): Outcome<Person> {
  const { directory, orgId } = caller;
  const was = found(directory.members.get(params.id));
  if (was.agencyName !== null) throw refuse.lastDayNeeded();
  if (was.deactivatedAt === null) throw changedMeanwhile();
  const archived = directory.departments.get(was.departmentId ?? '')?.archived;
  const set = { deactivatedAt: null, departmentId: archived ? null : was.departmentId };
  return {
    writes: [
      unchanged(directory),
      update('memberships', { orgId, userId: was.userId }, set),
      personEvent(caller, was, 'reactivate'),
    ],
    answer: personView(directory, { ...was, ...set }, now),
  };
}

/** An end date cannot be refused, so the admin who leaves the fewest hazards stranded takes over. */
async function handToAnAdmin(services: Services, author: Author, userId: string): Promise<void> {
  const { orgId, now } = author;
  const directory = await services.directoryOf(orgId);
  const leaver = found(directory.members.get(userId));
  // It was extended, or another process has dealt with it.
  if (leaver.deactivatedAt !== null || statusOf(leaver, now) !== 'deactivated') return;
  const asRead = await givenNothingMore(services.db, orgId, userId);
  const holds = needsSuccessor(await holdingsOf(services.db, directory, userId));
  const admins = holdersOf(directory, 'admin', now).filter(({ joinedAt }) => joinedAt !== null);
  let best: DeparturePlan | undefined;
  for (const successor of holds ? admins : [undefined]) {
    const plan = await planDeparture(services.db, { author, directory, leaver, successor });
    if (!best || plan.stranded.length < best.stranded.length) best = plan;
    if (best.stranded.length === 0) break;
  }
  await services.commit([...found(best).writes, asRead]);
}

async function endInvitations(services: Services, now: number): Promise<void> {
  const ended = await services.db
    .selectFrom('memberships')
    .select(['orgId', 'userId as id'])
    .where('endsAt', '<=', now)
    .where('deactivatedAt', 'is', null)
    .execute();
  await eachRow(ended, ({ orgId, id }) => handToAnAdmin(services, system(orgId, now), id), 1);
}

export function handoverFeature(services: Services): Feature {
  const { db } = services;
  return {
    routes: [
      respond(handoverApi.holdings, async ({ caller, params }) => {
        const { userId } = found(caller.directory.members.get(params.id));
        const operator = await holdsOperatorRole(db, caller, await accountById(db, userId));
        return { ...(await holdingsOf(db, caller.directory, userId)), operator: operator || undefined };
      }),
      decide(handoverApi.deactivate, (call) => deactivate(db, call)),
      decide(handoverApi.reactivate, reactivate),
    ],
    workers: [
      { name: 'invitations', everyMs: MINUTE, run: (now) => endInvitations(services, now) },
    ],
  };
}
