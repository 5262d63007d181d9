import { badEmail, badPhone, contactNeeded } from '@safety/domain/accounts/refusals';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import type { Database, Row } from '../platform/db/tables';

export interface Contacts {
  phone: string | null;
  email: string | null;
}

/** E.164, reading a number with no country code as Chinese. Null when it is not one. */
export function canonicalPhone(typed: string): string | null {
  // A number copied from a phone's contacts comes wrapped in invisible direction marks.
  const text = typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phone = parsePhoneNumberFromString(text.trim(), { defaultCountry: 'CN', extract: false });
  return phone?.isValid() ? phone.number : null;
}

/** The library also passes a mainland mobile with a digit too few or too many, as some landline. */
export function isMistyped(phone: string, typed = phone): boolean {
  if (!phone.startsWith('+86') || /^\+861[3-9]\d{9}$/.test(phone)) return false;
  const withAreaCode = /^\D*[0+]/.test(typed.normalize('NFKC'));
  return /^\+861[1-9]/.test(phone) || !withAreaCode;
}

export function canonicalEmail(typed: string): string | null {
  return z.email().safeParse(typed.normalize('NFKC').trim().toLowerCase()).data ?? null;
}

/** A number that is `stored` already is not questioned, so that its owner can still be edited. */
export function readContacts(
  typed: { phone?: string | null; email?: string | null },
  stored?: Contacts,
): Contacts {
  const phone = typed.phone ? canonicalPhone(typed.phone) : null;
  const email = typed.email ? canonicalEmail(typed.email) : null;
  if (typed.phone && !phone) throw badPhone();
  if (typed.phone && phone && phone !== stored?.phone && isMistyped(phone, typed.phone))
    throw badPhone();
  if (typed.email && !email) throw badEmail();
  if (!phone && !email) throw contactNeeded();
  return { phone, email };
}

/** The phone, or else the address, that an organisation has for them but that cannot sign in. */
export function newLogin(member: Contacts, account: Contacts): string | null {
  const fields = ['phone', 'email'] as const;
  const field = fields.find((each) => member[each] && member[each] !== account[each]);
  return field ? member[field] : null;
}

/** What someone typed into the one sign-in field. */
export function contactsOfLogin(login: string): Contacts {
  return { phone: canonicalPhone(login), email: canonicalEmail(login) };
}

export function accountsWith(db: Database, { phone, email }: Contacts): Promise<Row<'users'>[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.or({ phone: phone ?? '', email: email ?? '' }))
    .execute();
}

export function accountById(db: Database, id: string): Promise<Row<'users'>> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}
