import { inviteAfresh, loginTaken, onlyOperatorResets } from '@safety/domain/accounts/refusals';
import type { ActionOn } from '@safety/domain/audit/catalogue';
import { found, notFound } from '@safety/domain/common/refusal';
import { checkVersion } from '@safety/domain/common/version';
import { holdersOf, type Member, statusOf } from '@safety/domain/organisations/directory';
import { peopleApi, type PersonDetail } from '@safety/domain/organisations/people-api';
import { lastAdmin } from '@safety/domain/organisations/refusals';

import { type IssuedCode, replacementCode } from '../accounts/codes';
import {
  accountById,
  accountsWith,
  type Contacts,
  newLogin,
  readContacts,
} from '../accounts/logins';
import { membershipsOf, ownEvents } from '../accounts/memberships';
import { reauthenticate } from '../accounts/reauthenticate';
import { endSessions } from '../accounts/sessions';
import { changesBetween } from '../audit/changes';
import { toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { lock, type Outcome, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import { type Call, decide, respond, type Route } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { guardDirectory } from './directories';
import type { WaitingWork } from './directory-change';
import {
  checkContactsFree,
  checkPersonFields,
  existingAccountId,
  invite,
  personDetail,
  personVersion,
  personView,
} from './invitations';
import { listPeople } from './people-list';

export function personEvent(
  author: Author,
  { userId, name, departmentId }: Pick<Member, 'userId' | 'name' | 'departmentId'>,
  action: ActionOn<'user'>,
  detail?: Record<string, unknown>,
): Write {
  return emit(`user.${action}`, {
    author,
    entityId: userId,
    subject: name,
    departmentId,
    detail,
    seenBy: [`user:${userId}`],
  });
}

async function personWithSignIn(
  db: Database,
  { directory, now }: Caller,
  member: Member,
): Promise<PersonDetail> {
  // Until they join, nothing about their account is this organisation's to know.
  const differs =
    member.joinedAt !== null && newLogin(member, await accountById(db, member.userId));
  return { ...personView(directory, member, now), signInDiffers: Boolean(differs) };
}

async function checkLoginFree(db: Database, userId: string, contacts: Contacts): Promise<void> {
  const rival = (await accountsWith(db, contacts)).find(({ id }) => id !== userId);
  if (rival) throw loginTaken(rival.phone && rival.phone === contacts.phone ? 'phone' : 'email');
}

/** A corrected phone also corrects the sign-in, unless others rely on that account too. */
async function loginCorrection(
  db: Database,
  caller: Caller,
  userId: string,
  contacts: Contacts,
): Promise<Write[]> {
  const account = await accountById(db, userId);
  const shared = account.operator !== null || (await membershipsOf(db, userId)).length > 1;
  if (shared && userId !== caller.userId) {
    const stillTheirs = (await accountsWith(db, contacts)).some(({ id }) => id === userId);
    // A mistyped number invited a stranger's account, which the code would go on leading to.
    if (!stillTheirs && !caller.directory.members.get(userId)?.joinedAt) throw inviteAfresh();
    return [];
  }
  await checkLoginFree(db, userId, contacts);
  return [update('users', { id: userId }, contacts)];
}

/**
 * Lets a person make this organisation's phone or e-mail their sign-in. No admin may do that for a
 * shared account.
 */
async function adoptContacts(
  platform: Platform,
  call: Call<typeof peopleApi.adoptContacts>,
): Promise<Write[]> {
  const { directory, userId } = call.caller;
  const { writes, answer: account } = await reauthenticate(platform, call);
  const { phone, email } = found(directory.members.get(userId));
  const contacts = { phone: phone ?? account.phone, email: email ?? account.email };
  await checkLoginFree(platform.db, userId, contacts);
  return [
    ...writes,
    update('users', { id: userId }, contacts),
    ...(await ownEvents(platform.db, userId, 'change_login', call.now)),
  ];
}

/** Refuses to take away the last admin who can sign in. */
export function checkAdminRemains({ directory, now }: Caller, leaving: Member): void {
  const admins = holdersOf(directory, 'admin', now).filter(
    (admin) => statusOf(admin, now) === 'active',
  );
  if (admins.every(({ userId }) => userId === leaving.userId)) throw lastAdmin();
}

async function editPerson(
  db: Database,
  work: WaitingWork,
  { caller, params, body }: Call<typeof peopleApi.update>,
): Promise<Outcome<PersonDetail>> {
  const { directory, orgId } = caller;
  const was = found(directory.members.get(params.id));
  const { userId } = was;
  checkVersion(body.version, personVersion(was));
  checkPersonFields(directory, body, was);
  const contacts = readContacts({ ...was, ...body }, was);
  const roles = [...new Set(body.roles ?? was.roles)];
  const jobTypeIds = [...new Set(body.jobTypeIds ?? was.jobTypeIds)];
  const is = { ...was, ...body, ...contacts, roles, jobTypeIds };
  if (!roles.includes('admin')) checkAdminRemains(caller, was);
  const answer = await personWithSignIn(db, caller, is);
  const changes = changesBetween(
    { ...personDetail(directory, was), departmentId: was.departmentId },
    { ...personDetail(directory, is), departmentId: is.departmentId },
  );
  if (!changes) return { writes: [], answer };

  const newContacts = contacts.phone !== was.phone || contacts.email !== was.email;
  if (newContacts) checkContactsFree(directory, contacts, userId);
  const correction = newContacts ? await loginCorrection(db, caller, userId, contacts) : [];
  const after = { ...directory, members: new Map(directory.members).set(userId, is) };
  const following = await work.followChange({ author: caller, before: directory, after });
  const row = {
    ...contacts,
    name: is.name,
    departmentId: is.departmentId,
    roles: toJson(roles),
    jobTypeIds: toJson(jobTypeIds),
  };
  return {
    writes: [
      guardDirectory(directory),
      update('memberships', { orgId, userId }, row),
      ...correction,
      personEvent(caller, is, 'update', changes),
      ...following,
    ],
    answer: correction.length > 0 ? { ...answer, signInDiffers: false } : answer,
  };
}

/** An invite code for someone who has not joined, else a password reset code. */
export async function issueCode(
  { db, keys }: Platform,
  author: Author & { isOperator: boolean },
  member: Member,
): Promise<Outcome<IssuedCode>> {
  const { orgId, now } = author;
  const { userId } = member;
  const status = statusOf(member, now);
  const { operator, authenticatorKey } = await accountById(db, userId);
  // The operator's own code comes from the command line, where no user is the author.
  const fromCommandLine = author.userId === null;
  if (status === 'deactivated') throw notFound();
  const isReset = status !== 'invited';
  const memberships = isReset ? await membershipsOf(db, userId) : [];
  if (isReset) {
    const joined = memberships.filter(({ joinedAt }) => joinedAt !== null);
    const adminMay = joined.length === 1 && authenticatorKey === null;
    const allowed = operator ? fromCommandLine : adminMay || author.isOperator;
    if (!allowed) throw onlyOperatorResets();
  }
  const code = replacementCode(keys, { orgId, userId }, now, isReset ? 'reset' : 'join');
  const event = personEvent(author, member, isReset ? 'issue_reset' : 'reinvite');
  // Fails if they join meanwhile, since joining voids only the codes that are already stored.
  const stillNotJoined = memberships
    .filter(({ joinedAt }) => joinedAt === null)
    .map((other) => lock('memberships', { orgId: other.orgId, userId, joinedAt: null }));
  const stillSoGuarded = lock('users', { id: userId, authenticatorKey });
  const writes = [stillSoGuarded, ...stillNotJoined, ...code.writes, event];
  return { writes, answer: code.answer };
}

export function peopleRoutes(platform: Platform, work: WaitingWork): Route[] {
  const { db, keys } = platform;
  return [
    respond(peopleApi.list, ({ caller, query, language }) => listPeople(caller, query, language)),
    respond(peopleApi.get, ({ caller, params }) =>
      personWithSignIn(db, caller, found(caller.directory.members.get(params.id))),
    ),
    decide(peopleApi.adoptContacts, async (call) => ({
      writes: await adoptContacts(platform, call),
      answer: {},
    })),
    decide(peopleApi.invite, async ({ caller, body }) => {
      const contacts = readContacts(body);
      checkPersonFields(caller.directory, body);
      checkContactsFree(caller.directory, contacts);
      const accountId = await existingAccountId(db, contacts);
      return invite(keys, caller, caller.directory, { ...body, ...contacts, accountId });
    }),
    decide(peopleApi.update, (call) => editPerson(db, work, call)),
    decide(peopleApi.signOut, ({ caller, params, now }) => {
      const member = found(caller.directory.members.get(params.id));
      // Any admin can invite any phone number, so an invitation must give no control over that
      // account.
      if (statusOf(member, now) !== 'active') throw notFound();
      const ending = endSessions({ userId: member.userId }, now);
      return { writes: [...ending, personEvent(caller, member, 'force_sign_out')], answer: {} };
    }),
    decide(peopleApi.issueCode, ({ caller, params }) =>
      issueCode(platform, caller, found(caller.directory.members.get(params.id))),
    ),
  ];
}
