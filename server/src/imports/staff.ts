import { alreadyAMember, loginTaken } from '@safety/domain/accounts/refusals';
import { ROLE_NAMES } from '@safety/domain/accounts/roles';
import type { ImportResult } from '@safety/domain/imports/api';
import { repeatOf, skip } from '@safety/domain/imports/refusals';
import { phoneIn, STAFF_LAYOUT, staffIn } from '@safety/domain/imports/staff';
import { tableIn } from '@safety/domain/imports/table';
import { statusOf } from '@safety/domain/organisations/directory';

import {
  canonicalEmail,
  canonicalPhone,
  type Contacts,
  isMistyped,
  readContacts,
} from '../accounts/logins';
import { checkPersonFields, invite } from '../organisations/invitations';
import type { Database } from '../platform/db/tables';
import type { Outcome } from '../platform/db/writes';
import type { Platform } from '../platform/services';
import { type ImportCall, importRows } from './rows';
import { readSheets } from './sheets';

const LOOKED_UP_AT_ONCE = 1000;

const loginsOf = ({ phone, email }: Contacts): string[] =>
  [phone, email].filter((login) => login !== null);

/** The id of the account that signs in with each of these, where there is one. */
async function accountsByLogin(db: Database, logins: string[]): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (let from = 0; from < logins.length; from += LOOKED_UP_AT_ONCE) {
    const batch = logins.slice(from, from + LOOKED_UP_AT_ONCE);
    const accounts = await db
      .selectFrom('users')
      .select(['id', 'phone', 'email'])
      .where((eb) => eb.or([eb('phone', 'in', batch), eb('email', 'in', batch)]))
      .execute();
    for (const account of accounts) loginsOf(account).forEach((key) => ids.set(key, account.id));
  }
  return ids;
}

export async function importStaff(
  { db, keys }: Platform,
  call: ImportCall,
): Promise<Outcome<ImportResult>> {
  const { caller, language } = call;
  const table = tableIn(await readSheets(call.file.content, { holdsPhones: true }), STAFF_LAYOUT);
  const accounts = await accountsByLogin(
    db,
    table.rows.flatMap(({ cells }) =>
      loginsOf({ phone: canonicalPhone(phoneIn(cells.phone)), email: canonicalEmail(cells.email) }),
    ),
  );
  // Both are keyed by login and by account id, since either shows that a person is the same.
  const members = new Map(
    [...caller.directory.members.values()].flatMap((member) =>
      [...loginsOf(member), member.userId].map((key) => [key, member.name] as const),
    ),
  );
  const mistyped = new Set(
    [...caller.directory.members.values()]
      .filter((member) => statusOf(member, caller.now) !== 'deactivated')
      .filter(({ phone }) => phone && isMistyped(phone))
      .map(({ name }) => name.replace(/\s/g, '')),
  );
  const earlier = new Map<string, { row: number; name: string }>();

  return importRows(call, table, ({ row, cells }, structure) => {
    const { name, roles, department, jobTypes, ...typed } = staffIn(cells);
    const contacts = readContacts(typed);
    const logins = loginsOf(contacts);
    const accountIds = [...new Set(logins.flatMap((login) => accounts.get(login) ?? []))];
    const identities = [...logins, ...accountIds];
    for (const identity of identities) {
      const [member, twin] = [members.get(identity), earlier.get(identity)];
      if (member) throw alreadyAMember(member);
      if (!twin) continue;
      if (twin.name === name) throw repeatOf(twin.row);
      throw skip(
        `手机号或邮箱与第 ${twin.row} 行重复。`,
        `Repeats the phone number or e-mail address of row ${twin.row}.`,
      );
    }
    if (mistyped.has(name.replace(/\s/g, ''))) {
      throw skip(
        `${name} 已在名单中，但手机号位数不对。请在其人员页面更正。`,
        `${name} is already listed, with a number of the wrong length. Correct it on their screen.`,
      );
    }
    if (accountIds.length > 1) throw loginTaken('email');
    checkPersonFields(caller.directory, { roles });

    const { writes } = invite(keys, caller, structure.directory, {
      ...{ name, roles, ...contacts },
      departmentId: structure.departmentId(department),
      jobTypeIds: structure.jobTypeIds(jobTypes),
      accountId: accountIds[0] ?? null,
    });
    for (const identity of identities) earlier.set(identity, { row, name });
    const roleNames = roles.map((role) => ROLE_NAMES[role][language]);
    const detail = [...logins, department, jobTypes.join(', '), roleNames.join(', ')];
    return { writes, answer: { title: name, detail } };
  });
}
