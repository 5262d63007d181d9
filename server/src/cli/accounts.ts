import { parseInput } from '@safety/domain/common/validation';
import { newOrganisation } from '@safety/domain/organisations/api';
import { statusOf } from '@safety/domain/organisations/directory';

import { accountsWith, contactsOfLogin } from '../accounts/logins';
import { membershipsOf } from '../accounts/memberships';
import { system } from '../audit/events';
import { memberOf } from '../organisations/directories';
import { foundOrganisation } from '../organisations/founding';
import { issueCode } from '../organisations/people';
import { SetupError } from '../platform/settings';
import { withServices } from './task';

export async function createOrganisation(options: unknown): Promise<void> {
  const fields = parseInput(newOrganisation, options);
  const created = await withServices(async (services) => {
    const founder = { userId: null, name: null, now: services.clock() };
    return services.commit(await foundOrganisation(services, fields, founder));
  });
  console.log(JSON.stringify(created));
}

export async function resetPassword(login: string): Promise<void> {
  const code = await withServices(async (services) => {
    const { db, clock, commit } = services;
    const [account] = await accountsWith(db, contactsOfLogin(login));
    const memberships = account ? await membershipsOf(db, account.id) : [];
    const [membership] = (['active', 'invited'] as const).flatMap((status) =>
      memberships.filter((each) => statusOf(each, clock()) === status),
    );
    if (!membership) throw new SetupError(`No current member signs in as ${login}.`);
    const author = { ...system(membership.orgId, clock()), isOperator: true };
    return commit(await issueCode(services, author, memberOf(membership)));
  });
  console.log(JSON.stringify(code));
}
