import { randomUUID } from 'node:crypto';

import type { Tokens } from '@safety/domain/accounts/api';
import { loginTaken } from '@safety/domain/accounts/refusals';
import { DEFAULT_CRITICAL_MINUTES } from '@safety/domain/obligations/escalation';
import type { NewOrganisation, organisationApi } from '@safety/domain/organisations/api';
import { DEFAULT_CATEGORIES } from '@safety/domain/organisations/categories';
import type { Directory } from '@safety/domain/organisations/directory';
import { setupClosed } from '@safety/domain/organisations/refusals';
import { EMPTY_ROSTER } from '@safety/domain/shifts/roster';

import type { IssuedCode } from '../accounts/codes';
import { refuseGuessable } from '../accounts/guessable';
import { readContacts } from '../accounts/logins';
import { hashPassword } from '../accounts/passwords';
import { openSession } from '../accounts/sessions';
import { toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, insertedInto, type Outcome, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import type { Call } from '../platform/http/routes';
import { type Keyring, sameSecret } from '../platform/keyring';
import type { Platform } from '../platform/services';
import { existingAccountId, invite, type Invitee } from './invitations';

type Founder = Pick<Author, 'userId' | 'name' | 'now'>;

async function firstAdmin(db: Database, fields: NewOrganisation): Promise<Invitee> {
  const contacts = readContacts({ phone: fields.adminPhone, email: fields.adminEmail });
  const accountId = await existingAccountId(db, contacts);
  return { ...contacts, name: fields.adminName, roles: ['admin'], accountId };
}

function establish(
  { name, type, timeZone }: NewOrganisation,
  founder: Founder,
): { author: Author; directory: Directory; writes: Write[] } {
  const organisation = {
    id: randomUUID(),
    name,
    type,
    timeZone,
    categories: [...DEFAULT_CATEGORIES],
  };
  const author = { ...founder, orgId: organisation.id };
  const categories = toJson(organisation.categories);
  const criticalMinutes = DEFAULT_CRITICAL_MINUTES;
  const none = new Map<string, never>();
  return {
    author,
    directory: {
      organisation,
      members: none,
      departments: none,
      areas: none,
      jobTypes: none,
      equipment: new Map(),
      chain: [],
      departmentChains: {},
      routing: {},
      areaOwners: {},
      criticalMinutes,
      roster: EMPTY_ROSTER,
      groupChats: [],
    },
    writes: [
      insert('organisations', {
        ...organisation,
        categories,
        criticalMinutes,
        revision: 0,
        createdAt: founder.now,
      }),
      emit('organisation.create', {
        author,
        entityId: organisation.id,
        subject: name,
        detail: { type, timeZone },
      }),
    ],
  };
}

/** A new organisation, holding only an admin who has yet to redeem their code. */
export async function foundOrganisation(
  { db, keys }: Platform,
  fields: NewOrganisation,
  founder: Founder,
): Promise<Outcome<{ orgId: string } & IssuedCode>> {
  const { author, directory, writes } = establish(fields, founder);
  const admin = invite(keys, author, directory, await firstAdmin(db, fields));
  const { inviteCode, expiresAt } = admin.answer;
  const answer = { orgId: author.orgId, inviteCode, expiresAt };
  return { writes: [...writes, ...admin.writes], answer };
}

export function setupToken(keys: Keyring): string {
  return keys.digest('setup', '').slice(0, 24);
}

export async function needsSetup(db: Database): Promise<boolean> {
  return !(await db.selectFrom('users').select('id').where('operator', '=', 1).executeTakeFirst());
}

/** The first organisation. Its admin is the operator, and needs no code. */
export async function setUp(
  platform: Platform,
  { body, language, request, now }: Call<typeof organisationApi.setUp>,
): Promise<Outcome<Tokens>> {
  const { db, keys } = platform;
  if (!sameSecret(body.token, setupToken(keys)) || !(await needsSetup(db))) throw setupClosed();
  const admin = await firstAdmin(db, body);
  if (admin.accountId) throw loginTaken('phone');
  await refuseGuessable(body.password, admin);
  const userId = randomUUID();
  const { author, directory, writes } = establish(body, { userId, name: admin.name, now });
  const invitation = invite(keys, author, directory, { ...admin, accountId: userId });
  const passwordHash = await hashPassword(platform, body.password);
  const { phone, email } = admin;
  const session = openSession(keys, userId, { request, now });
  return {
    writes: [
      ...writes,
      insert('users', { id: userId, phone, email, passwordHash, operator: 1, createdAt: now }),
      ...insertedInto('memberships', invitation.writes).map((membership) =>
        insert('memberships', { ...membership, joinedAt: now, language }),
      ),
      ...session.writes,
    ],
    answer: session.answer,
  };
}
