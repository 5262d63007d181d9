import { parseInput } from '@safety/domain/common/validation';
import { newOrganisation } from '@safety/domain/organisations/api';
import { statusOf } from '@safety/domain/organisations/directory';

import { membershipOfLogin } from '../accounts/memberships';
import { system } from '../audit/author';
import { memberOf } from '../organisations/directories';
import { foundOrganisation } from '../organisations/founding';
import { passOperatorRole } from '../organisations/operator-role';
import { issueCode } from '../organisations/people';
import { SetupError } from '../platform/settings';
import { withServices } from './task';

export async function createOrganisation(options: unknown): Promise<void> {
  const fields = parseInput(newOrganisation, options);
  const { orgId, inviteCode } = await withServices(async (services) => {
    const founder = { userId: null, name: null, now: services.clock() };
    return services.commit(await foundOrganisation(services, fields, founder));
  });
  console.log(JSON.stringify({ orgId, inviteCode }));
}

export async function resetPassword(login: string): Promise<void> {
  const code = await withServices(async (services) => {
    const { db, clock, commit } = services;
    const membership = await membershipOfLogin(db, login, clock());
    if (!membership) throw new SetupError(`No current member signs in as ${login}.`);
    const author = { ...system(membership.orgId, clock()), isOperator: true };
    return commit(await issueCode(services, author, memberOf(membership)));
  });
  console.log(JSON.stringify(code));
}

export async function setOperator(login: string): Promise<void> {
  const name = await withServices(async ({ db, clock, commit }) => {
    const member = await membershipOfLogin(db, login, clock());
    if (!member || statusOf(member, clock()) !== 'active') {
      throw new SetupError(`No active member signs in as ${login}.`);
    }
    await commit(passOperatorRole(system(member.orgId, clock()), member));
    return member.name;
  });
  console.log(`${name} is now the operator.`);
}
