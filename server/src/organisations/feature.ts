import { verbsOf } from '@safety/domain/accounts/access';
import { accountApi, type Me, type Membership } from '@safety/domain/accounts/api';
import { found } from '@safety/domain/common/refusal';
import { checkVersion } from '@safety/domain/common/version';
import { organisationApi } from '@safety/domain/organisations/api';
import { type Organisation, statusOf } from '@safety/domain/organisations/directory';

import { accountById, type Contacts, newLogin } from '../accounts/logins';
import { membershipsOf } from '../accounts/memberships';
import { changesBetween } from '../audit/changes';
import { contentVersion, withVersion } from '../platform/content-version';
import { toJson } from '../platform/db/json';
import { type Outcome, update } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Feature } from '../platform/feature';
import type { Account, Caller } from '../platform/http/caller';
import { type Call, decide, respond } from '../platform/http/routes';
import { agencyRoutes } from './agencies';
import { codeSheetRoutes } from './code-sheet';
import { guardDirectory, type Services } from './directories';
import type { WaitingWork } from './directory-change';
import { needsSetup, setUp } from './founding';
import { callerIn } from './gate';
import { peopleRoutes } from './people';
import { structureRoutes } from './structure';

function membershipView(caller: Caller, account: Contacts): Membership {
  const { id, name, type, timeZone } = caller.directory.organisation;
  return {
    orgId: id,
    orgName: name,
    orgType: type,
    timeZone,
    name: caller.name,
    roles: [...caller.roles],
    departmentId: caller.departmentId,
    headOf: [...caller.headOf],
    verbs: verbsOf(caller),
    newLogin: newLogin(found(caller.directory.members.get(caller.userId)), account),
  };
}

async function describeAccount(services: Services, account: Account, now: number): Promise<Me> {
  const { id, phone, email } = await accountById(services.db, account.userId);
  // What an organisation typed about them counts only once they have joined it.
  const joined = (await membershipsOf(services.db, id)).filter(({ joinedAt }) => joinedAt !== null);
  const active = joined.filter((membership) => statusOf(membership, now) === 'active');
  const directories = await Promise.all(active.map(({ orgId }) => services.directoryOf(orgId)));
  const { name = '', language = 'zh' } = active[0] ?? joined[0] ?? {};
  const memberships = directories.map((each) =>
    membershipView(callerIn(each, account, now), { phone, email }),
  );
  return { id, name, phone, email, language, isOperator: account.isOperator, memberships };
}

async function editOrganisation(
  work: WaitingWork,
  { caller, body: { version, ...body } }: Call<typeof organisationApi.update>,
): Promise<Outcome<Organisation & { version: number }>> {
  const before = caller.directory;
  const was = before.organisation;
  checkVersion(version, contentVersion(was));
  const is = { ...was, ...body, categories: [...new Set(body.categories ?? was.categories)] };
  const detail = changesBetween({ ...was }, is);
  if (!detail) return { writes: [], answer: withVersion(is) };
  const { id, name, timeZone } = is;
  const categories = toJson(is.categories);
  return {
    writes: [
      guardDirectory(caller.directory),
      update('organisations', { id }, { name, timeZone, categories }),
      emit('organisation.update', { author: caller, entityId: id, subject: name, detail }),
      ...(await work.followChange({
        author: caller,
        before,
        after: { ...before, organisation: is },
      })),
    ],
    answer: withVersion(is),
  };
}

export function organisationsFeature(services: Services, work: WaitingWork): Feature {
  return {
    routes: [
      respond(organisationApi.setupStatus, async () => ({ needed: await needsSetup(services.db) })),
      decide(organisationApi.setUp, (call) => setUp(services, call)),
      respond(accountApi.me, ({ caller, now }) => describeAccount(services, caller, now)),
      decide(organisationApi.update, (call) => editOrganisation(work, call)),
      ...structureRoutes(work),
      ...peopleRoutes(services, work),
      ...agencyRoutes(services),
      ...codeSheetRoutes(services),
    ],
  };
}
