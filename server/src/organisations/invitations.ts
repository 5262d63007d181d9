import { randomUUID } from 'node:crypto';

import { can } from '@safety/domain/accounts/access';
import { alreadyAMember, loginTaken } from '@safety/domain/accounts/refusals';
import { AGENCY_ROLES, type Role, rolesOfferedBy } from '@safety/domain/accounts/roles';
import { dayOf } from '@safety/domain/common/time';
import {
  actorOf,
  departmentName,
  type Directory,
  invitationExpired,
  type Member,
  statusOf,
} from '@safety/domain/organisations/directory';
import type { Person, PersonFields } from '@safety/domain/organisations/people-api';
import { agencyRolesOnly } from '@safety/domain/organisations/people-refusals';
import { roleNotOffered } from '@safety/domain/organisations/refusals';

import { firstCode, type IssuedCode } from '../accounts/codes';
import { accountsWith, type Contacts } from '../accounts/logins';
import { contentVersion } from '../platform/content-version';
import { toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Outcome } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import type { Keyring } from '../platform/keyring';
import { chosen } from './choices';
import { memberOf } from './directories';

export function personVersion(member: Member): number {
  const { name, phone, email, roles, departmentId, jobTypeIds, endsAt, deactivatedAt } = member;
  const access = { roles, endsAt, deactivatedAt };
  return contentVersion({ name, phone, email, departmentId, jobTypeIds, ...access });
}

export function personView(directory: Directory, member: Member, now: number): Person {
  const { userId, name, phone, email, roles, departmentId, jobTypeIds, agencyName } = member;
  return {
    id: userId,
    name,
    phone,
    email,
    roles,
    departmentId,
    departmentName: departmentName(directory, departmentId),
    jobTypeIds,
    status: statusOf(member, now),
    agencyName,
    lastDay:
      member.endsAt === null ? null : dayOf(member.endsAt - 1, directory.organisation.timeZone),
    invitationExpired: invitationExpired(member),
    assignable: !invitationExpired(member) && can(actorOf(directory, member), 'hazard.report'),
    version: personVersion(member),
  };
}

/** A person as the audit record describes them. */
export function personDetail(directory: Directory, member: Member): Record<string, unknown> {
  const { name, phone, email, roles } = member;
  const department = departmentName(directory, member.departmentId);
  const jobTypes = member.jobTypeIds.map((id) => directory.jobTypes.get(id)?.name);
  return { name, phone, email, roles, department, jobTypes };
}

/** Checks what is new in a person's fields. What they had may since have been archived. */
export function checkPersonFields(
  directory: Directory,
  fields: Partial<PersonFields>,
  was?: Member,
): void {
  const offered = rolesOfferedBy(directory.organisation.type);
  if (fields.roles?.some((role) => !offered.includes(role))) throw roleNotOffered();
  const agencyRoles: readonly Role[] = AGENCY_ROLES;
  if (was?.agencyName && fields.roles?.some((role) => !agencyRoles.includes(role))) {
    throw agencyRolesOnly();
  }
  if (fields.departmentId && fields.departmentId !== was?.departmentId) {
    chosen(directory.departments, fields.departmentId, 'departmentId');
  }
  for (const id of fields.jobTypeIds ?? []) {
    if (!was?.jobTypeIds.includes(id)) chosen(directory.jobTypes, id, 'jobTypeIds');
  }
}

export function checkContactsFree(directory: Directory, contacts: Contacts, ownId?: string): void {
  for (const { userId, name, phone, email } of directory.members.values()) {
    const same = (phone && phone === contacts.phone) || (email && email === contacts.email);
    if (same && userId !== ownId) throw alreadyAMember(name);
  }
}

/** The account that already signs in with these contacts, if there is one. */
export async function existingAccountId(db: Database, contacts: Contacts): Promise<string | null> {
  const [account, another] = await accountsWith(db, contacts);
  if (another) throw loginTaken('email');
  return account?.id ?? null;
}

export interface Invitee extends Omit<PersonFields, keyof Contacts>, Contacts {
  /** Null makes a new account. An existing one gains no login from another's invitation. */
  accountId: string | null;
  agency?: { id: string; name: string; endsAt: number };
}

/** A membership that waits for its code. The invitee's fields have been checked. */
export function invite(
  keys: Keyring,
  author: Author,
  directory: Directory,
  invitee: Invitee,
): Outcome<Person & IssuedCode> {
  const { orgId, now } = author;
  const { name, phone, email, accountId, agency } = invitee;
  const userId = accountId ?? randomUUID();
  const known = directory.members.get(userId);
  if (known) throw alreadyAMember(known.name);
  const account = { id: userId, phone, email, passwordHash: null, operator: null, createdAt: now };
  const membership = {
    orgId,
    userId,
    name,
    phone,
    email,
    language: 'zh' as const,
    roles: toJson([...new Set(invitee.roles)]),
    departmentId: invitee.departmentId ?? null,
    jobTypeIds: toJson([...new Set(invitee.jobTypeIds)]),
    agencyId: agency?.id ?? null,
    agencyName: agency?.name ?? null,
    createdAt: now,
    joinedAt: null,
    deactivatedAt: null,
    invitationExpiredAt: null,
    endsAt: agency?.endsAt ?? null,
    standIn: null,
    quietHours: null,
  };
  const member = memberOf(membership);
  const code = firstCode(keys, membership, now);
  const person = personView(directory, member, now);
  const term = agency && { agency: agency.name, lastDay: person.lastDay };
  return {
    writes: [
      ...(accountId ? [] : [insert('users', account)]),
      insert('memberships', membership),
      ...code.writes,
      emit('user.invite', {
        author,
        entityId: userId,
        subject: name,
        departmentId: member.departmentId,
        detail: { ...personDetail(directory, member), name: undefined, ...term },
      }),
    ],
    answer: { ...person, ...code.answer },
  };
}
