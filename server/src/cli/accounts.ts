import { parseInput } from '@safety/domain/common/validation';
import { newOrganisation } from '@safety/domain/organisations/api';

import { membershipOfLogin } from '../accounts/memberships';
import { system } from '../audit/events';
import { memberOf } from '../organisations/directories';
import { foundOrganisation } from '../organisations/founding';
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
