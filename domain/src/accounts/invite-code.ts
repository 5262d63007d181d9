import { DAY } from '../common/time';

// Crockford's alphabet: no I, L, O or U to misread.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME = 7 * DAY;

export function spellInviteCode(randomBytes: Uint8Array): string {
  const letters = Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  return `${letters.slice(0, 4)}-${letters.slice(4)}`;
}

/** Forgives case, spaces, dashes, full-width forms and look-alike letters. */
export function canonicalInviteCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/[^0-9A-Z]/g, '');
}

export function joinLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join?code=${code}`;
}
