import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createOnce } from './durable';

/** Signing and sealing under one secret. Each `purpose` gets a key of its own. */
export interface Keyring {
  digest(purpose: string, text: string): string;
  /** Readable by anyone, and safe in a URL. */
  sign(purpose: string, claims: unknown): string;
  verify<Claims>(purpose: string, token: string): Claims | null;
  seal(purpose: string, text: string): string;
  unseal(purpose: string, sealed: string): string;
}

const IV_BYTES = 12;
const TAG_BYTES = 16;

export function sameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** Reads a key kept outside the database, making it on first use. */
export async function loadKey(dataDir: string, name: string, make: () => string): Promise<string> {
  const path = join(dataDir, 'keys', name);
  await createOnce(path, make);
  return readFile(path, 'utf8');
}

export async function openKeyring(dataDir: string): Promise<Keyring> {
  const secret = await loadKey(dataDir, 'secret.key', () => randomBytes(32).toString('hex'));
  const keys = new Map<string, Buffer>();

  function keyFor(purpose: string): Buffer {
    let key = keys.get(purpose);
    if (!key) keys.set(purpose, (key = createHmac('sha256', secret).update(purpose).digest()));
    return key;
  }

  const digest: Keyring['digest'] = (purpose, text) =>
    createHmac('sha256', keyFor(purpose)).update(text).digest('base64url');

  return {
    digest,
    sign(purpose, claims) {
      const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
      return `${payload}.${digest(purpose, payload)}`;
    },
    verify(purpose, token) {
      const dot = token.lastIndexOf('.');
      const payload = token.slice(0, dot);
      if (!sameSecret(token.slice(dot + 1), digest(purpose, payload))) return null;
      return JSON.parse(Buffer.from(payload, 'base64url').toString());
    },
    seal(purpose, text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', keyFor(purpose), iv);
      const body = Buffer.concat([cipher.update(text), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64url');
    },
    unseal(purpose, sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const cipher = createDecipheriv('aes-256-gcm', keyFor(purpose), bytes.subarray(0, IV_BYTES));
      cipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      const body = bytes.subarray(IV_BYTES + TAG_BYTES);
      return Buffer.concat([cipher.update(body), cipher.final()]).toString();
    },
  };
}
