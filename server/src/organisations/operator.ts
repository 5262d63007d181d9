import type { Page } from '@safety/domain/common/fields';
import { found } from '@safety/domain/common/refusal';
import { holdersOf, statusOf } from '@safety/domain/organisations/directory';
import {
  type AddressedCode,
  type ListedOrganisation,
  operatorApi,
} from '@safety/domain/organisations/operator-api';
import {
  noSuchAccount,
  ownResetCode,
  unfitOperator,
} from '@safety/domain/organisations/people-refusals';

import { membershipOfLogin, membershipsOf } from '../accounts/memberships';
import { reauthenticate } from '../accounts/reauthenticate';
import { contains } from '../platform/db/dialect';
import { toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { type Outcome, update } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import type { Account, Author } from '../platform/http/caller';
import { badCursor, pageFrom } from '../platform/http/paging';
import { type Call, decide, respond } from '../platform/http/routes';
import type { Services } from './directories';
import { foundOrganisation } from './founding';
import { passOperatorRole } from './operator-role';
import { issueCode } from './people';

/**
 * The operator acts in organisations that they are not a member of, under the name in their oldest
 * membership.
 */
async function actingAs(
  db: Database,
  { userId }: Account,
  now: number,
): Promise<Omit<Author, 'orgId'>> {
  const [first] = await membershipsOf(db, userId);
  return { userId, name: first?.name ?? null, now };
}

async function listOrganisations(
  db: Database,
  { query: { cursor, limit }, now }: Call<typeof operatorApi.list>,
): Promise<Page<ListedOrganisation>> {
  const all = db.selectFrom('organisations').select(['id', 'name', 'type', 'createdAt']);
  const last = cursor ? await all.where('id', '=', cursor).executeTakeFirst() : null;
  if (last === undefined) throw badCursor();
  const rest = last
    ? all.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(last.createdAt, last.id)))
    : all;
  const rows = await rest
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  if (rows.length === 0) return { items: [], next: null };
  const orgIds = rows.map(({ id }) => id);
  const admins = await db
    .selectFrom('memberships')
    .selectAll()
    .where('orgId', 'in', orgIds)
    .where(contains('roles', toJson('admin')))
    .where('deactivatedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
  const view = ({ id, name, type }: (typeof rows)[number]): ListedOrganisation => ({
    id,
    name,
    type,
    admins: admins
      .filter(({ orgId }) => orgId === id)
      .map((admin) => {
        const { userId, phone, email } = admin;
        return { id: userId, name: admin.name, phone, email, status: statusOf(admin, now) };
      }),
  });
  return pageFrom(rows, limit, ({ id }) => id, view);
}

async function codeFor(
  services: Services,
  operator: Account,
  { orgId, userId }: { orgId: string; userId: string },
  now: number,
): Promise<Outcome<AddressedCode>> {
  const { members, organisation } = await services.directoryOf(orgId);
  const member = found(members.get(userId));
  if (userId === operator.userId && member.joinedAt !== null) throw ownResetCode();
  const author = { ...(await actingAs(services.db, operator, now)), orgId, isOperator: true };
  const { writes, answer } = await issueCode(services, author, member);
  return { writes, answer: { ...answer, name: member.name, orgId, orgName: organisation.name } };
}

async function handOver(
  services: Services,
  call: Call<typeof operatorApi.handOver>,
): Promise<Outcome<{ name: string }>> {
  const { caller, body, now } = call;
  const successor = await membershipOfLogin(services.db, body.login, now);
  if (!successor || statusOf(successor, now) !== 'active' || successor.userId === caller.userId) {
    throw unfitOperator();
  }
  const { writes } = await reauthenticate(services, call);
  const author = { ...(await actingAs(services.db, caller, now)), orgId: successor.orgId };
  const stillTheirs = update('users', { id: caller.userId, operator: 1 }, { operator: null });
  return {
    writes: [...writes, stillTheirs, ...passOperatorRole(author, successor)],
    answer: { name: successor.name },
  };
}

export function operatorFeature(services: Services): Feature {
  const { db } = services;
  return {
    routes: [
      respond(operatorApi.list, (call) => listOrganisations(db, call)),
      decide(operatorApi.create, async ({ caller, body, now }) => {
        const founder = await actingAs(db, caller, now);
        const { writes, answer } = await foundOrganisation(services, body, founder);
        return { writes, answer: { ...answer, name: body.adminName, orgName: body.name } };
      }),
      decide(operatorApi.adminCode, async ({ caller, params: { id, userId }, now }) => {
        const admins = holdersOf(await services.directoryOf(id), 'admin', now);
        found(admins.find((admin) => admin.userId === userId));
        return codeFor(services, caller, { orgId: id, userId }, now);
      }),
      decide(operatorApi.handOver, (call) => handOver(services, call)),
      decide(operatorApi.resetCode, async ({ caller, body, now }) => {
        const membership = await membershipOfLogin(db, body.login, now);
        if (!membership) throw noSuchAccount();
        return codeFor(services, caller, membership, now);
      }),
    ],
  };
}
