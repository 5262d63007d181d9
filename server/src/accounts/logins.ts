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

export function canonicalEmail(typed: string): string | null {
  return z.email().safeParse(typed.normalize('NFKC').trim().toLowerCase()).data ?? null;
}

export function readContacts(typed: { phone?: string | null; email?: string | null }): Contacts {
  const phone = typed.phone ? canonicalPhone(typed.phone) : null;
  const email = typed.email ? canonicalEmail(typed.email) : null;
  if (typed.phone && !phone) throw badPhone();
  if (typed.email && !email) throw badEmail();
  if (!phone && !email) throw contactNeeded();
  return { phone, email };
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
