import { found, notFound } from '@safety/domain/common/refusal';
import { type Day, endOfDay } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';
import { agencyApi } from '@safety/domain/organisations/agency-api';
import { statusOf } from '@safety/domain/organisations/directory';
import type { Person } from '@safety/domain/organisations/people-api';
import * as refuse from '@safety/domain/organisations/people-refusals';

import type { IssuedCode } from '../accounts/codes';
import { accountsWith, contactsOfLogin } from '../accounts/logins';
import type { MembershipRow } from '../accounts/memberships';
import { changesBetween } from '../audit/changes';
import type { Database } from '../platform/db/tables';
import { type Outcome, update } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { type Call, decide, type Route } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { guardActiveMember } from './assignee-guards';
import { guardDirectory } from './directories';
import { checkContactsFree, invite, personVersion, personView } from './invitations';
import { personEvent } from './people';

/** Their membership of an agency, which gives the agency's name for the audit record. */
async function employmentOf(
  db: Database,
  userId: string,
  now: number,
): Promise<MembershipRow & { agency: string }> {
  const memberships = await db
    .selectFrom('memberships as m')
    .innerJoin('organisations as o', 'o.id', 'm.orgId')
    .selectAll('m')
    .select('o.name as agency')
    .where('m.userId', '=', userId)
    .where('o.type', '=', 'agency')
    .execute();
  const [employment, another] = memberships.filter((each) => statusOf(each, now) === 'active');
  if (!employment) throw refuse.notInAnAgency();
  if (another) throw refuse.inSeveralAgencies();
  return employment;
}

function endOf({ directory, now }: Caller, lastDay: Day): number {
  const endsAt = endOfDay(lastDay, directory.organisation.timeZone);
  if (endsAt <= now) throw refuse.lastDayNeeded();
  return endsAt;
}

async function inviteInspector(
  { db, keys }: Platform,
  { caller, body, now }: Call<typeof agencyApi.invite>,
): Promise<Outcome<Person & IssuedCode>> {
  const { directory } = caller;
  if (directory.organisation.type !== 'enterprise') throw refuse.onlyEnterprisesInvite();
  const endsAt = endOf(caller, body.lastDay);
  const typed = contactsOfLogin(body.login);
  const [account] = await accountsWith(db, typed);
  if (!account) throw refuse.notInAnAgency();
  const employment = await employmentOf(db, account.id, now);
  const { name, phone, orgId, agency } = employment;
  const contacts = { phone: typed.phone ?? phone, email: typed.email };
  checkContactsFree(directory, contacts);
  const { writes, answer } = invite(keys, caller, directory, {
    ...contacts,
    name,
    roles: body.roles,
    accountId: account.id,
    agency: { id: orgId, name: agency, endsAt },
  });
  return { writes: [guardActiveMember(employment), ...writes], answer };
}

async function setLastDay(
  db: Database,
  { caller, params, body: { version, ...body }, now }: Call<typeof agencyApi.setLastDay>,
): Promise<Outcome<Person>> {
  const { directory, orgId } = caller;
  const was = found(directory.members.get(params.id));
  if (was.agencyName === null) throw notFound();
  checkVersion(version, personVersion(was));
  const { userId } = was;
  const renewing = statusOf(was, now) === 'deactivated';
  const employment = renewing ? await employmentOf(db, userId, now) : null;
  const set = {
    endsAt: endOf(caller, body.lastDay),
    deactivatedAt: null,
    ...(employment && { agencyId: employment.orgId, agencyName: employment.agency }),
  };
  const answer = personView(directory, { ...was, ...set }, now);
  const changes = changesBetween({ lastDay: personView(directory, was, now).lastDay }, body);
  if (!changes && !renewing) return { writes: [], answer };
  return {
    writes: [
      guardDirectory(directory),
      ...(employment ? [guardActiveMember(employment)] : []),
      update('memberships', { orgId, userId }, set),
      personEvent(caller, was, renewing ? 'reactivate' : 'update', changes ?? body),
    ],
    answer,
  };
}

export function agencyRoutes(platform: Platform): Route[] {
  return [
    decide(agencyApi.invite, (call) => inviteInspector(platform, call)),
    decide(agencyApi.setLastDay, (call) => setLastDay(platform.db, call)),
  ];
}
