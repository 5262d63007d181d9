import { type Role, ROLE_NAMES } from '@safety/domain/accounts/roles';
import type { Language } from '@safety/domain/common/language';

/** Joins the facts that are known on one line. */
export function factLine(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function roleLine(roles: readonly Role[], language: Language): string {
  return factLine(...roles.map((role) => ROLE_NAMES[role][language]));
}

/** A mainland number as people there write it. The server reads it either way. */
export function localPhone(phone: string | null): string {
  return phone?.replace(/^\+86(?=1\d{10}$)/, '') ?? '';
}
