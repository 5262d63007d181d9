import { changedMeanwhile, found } from '@safety/domain/common/refusal';
import { MINUTE } from '@safety/domain/common/time';
import type { Member } from '@safety/domain/organisations/directory';
import { handoverApi, needsSuccessor } from '@safety/domain/organisations/handover-api';
import type { Person } from '@safety/domain/organisations/people-api';
import * as refuse from '@safety/domain/organisations/people-refusals';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { accountById } from '../accounts/logins';
import type { Obligations } from '../obligations/feature';
import { guardNoNewWork } from '../organisations/assignee-guards';
import { chosenMember } from '../organisations/choices';
import { guardDirectory, type Services } from '../organisations/directories';
import { personView } from '../organisations/invitations';
import { holdsOperatorRole } from '../organisations/operator-role';
import { checkAdminRemains, personEvent } from '../organisations/people';
import { lock, type Outcome, update } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { type Call, decide, respond } from '../platform/http/routes';
import { planDeparture } from './departure';
import { type HandoverServices, holdingsOf } from './holdings';
import { endClientInvitations, endInvitations } from './invitations';

function chosenSuccessor({ directory, now }: Caller, leaver: Member, id: string): Member {
  const successor = chosenMember(directory, id, 'successorId', now);
  if (successor === leaver || !personView(directory, successor, now).assignable) {
    throw unknownChoice('successorId');
  }
  return successor;
}

async function deactivate(
  services: HandoverServices,
  { caller, params, body: { successorId }, now }: Call<typeof handoverApi.deactivate>,
): Promise<Outcome<Person>> {
  const { db } = services;
  const { directory } = caller;
  const leaver = found(directory.members.get(params.id));
  if (leaver.deactivatedAt !== null) throw changedMeanwhile();
  checkAdminRemains(caller, leaver);
  const account = await accountById(db, leaver.userId);
  if (await holdsOperatorRole(db, caller, account)) throw refuse.stillTheOperator(leaver.name);
  const { id, operator } = account;
  const notMadeOperator = lock('users', { id, operator });
  const successor = successorId ? chosenSuccessor(caller, leaver, successorId) : undefined;
  const asRead = await guardNoNewWork(db, caller.orgId, leaver.userId);
  if (!successor && needsSuccessor(await holdingsOf(services, directory, leaver.userId))) {
    throw refuse.successorNeeded(leaver.name);
  }
  const plan = await planDeparture(services, {
    author: caller,
    directory,
    leaver,
    successor,
    action: 'deactivate',
  });
  const [objection] = plan.objections;
  if (objection) throw objection;
  const answer = personView(directory, { ...leaver, deactivatedAt: now }, now);
  const atClients = await endClientInvitations(services, caller, leaver.userId);
  return { writes: [...plan.writes, asRead, notMadeOperator, ...atClients], answer };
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
      guardDirectory(directory),
      update('memberships', { orgId, userId: was.userId }, set),
      personEvent(caller, was, 'reactivate'),
    ],
    answer: personView(directory, { ...was, ...set }, now),
  };
}

export function handoverFeature(shared: Services, obligations: Obligations): Feature {
  const services = { ...shared, obligations };
  const { db } = services;
  return {
    routes: [
      respond(handoverApi.holdings, async ({ caller, params }) => {
        const { userId } = found(caller.directory.members.get(params.id));
        const operator = await holdsOperatorRole(db, caller, await accountById(db, userId));
        return {
          ...(await holdingsOf(services, caller.directory, userId)),
          operator: operator || undefined,
        };
      }),
      decide(handoverApi.deactivate, (call) => deactivate(services, call)),
      decide(handoverApi.reactivate, reactivate),
    ],
    workers: [
      { name: 'invitations', everyMs: MINUTE, run: (now) => endInvitations(services, now) },
    ],
  };
}
