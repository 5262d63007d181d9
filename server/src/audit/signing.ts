import {
  createHash,
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  sign,
  verify,
} from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { loadKey } from '../platform/keyring';

/** The installation's Ed25519 key. Public keys are base64 SPKI, and signatures are base64. */
export interface SigningKey {
  publicKey: string;
  /** The purpose is signed too, so that one kind of statement cannot pass for another. */
  sign(purpose: string, text: string): string;
}

export function sha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export function fingerprintOf(publicKey: string): string {
  return sha256(Buffer.from(publicKey, 'base64'));
}

function message(purpose: string, text: string): Buffer {
  return Buffer.from(`workplace-safety ${purpose}\n${text}`);
}

function newKey(): string {
  const { privateKey } = generateKeyPairSync('ed25519');
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export async function loadSigningKey(dataDir: string): Promise<SigningKey> {
  const key = createPrivateKey(await loadKey(dataDir, 'record-signing.pem', newKey));
  return {
    publicKey: createPublicKey(key).export({ type: 'spki', format: 'der' }).toString('base64'),
    sign: (purpose, text) => sign(null, message(purpose, text), key).toString('base64'),
  };
}

const publicKeys = new LRUCache<string, ReturnType<typeof createPublicKey>>({
  max: 4,
  memoMethod: (text) =>
    createPublicKey({ key: Buffer.from(text, 'base64'), type: 'spki', format: 'der' }),
});

/** False, too, for a key or signature that is not even well formed. Runs off the main thread. */
export function isSignedBy(
  publicKey: string,
  purpose: string,
  text: string,
  signature: string,
): Promise<boolean> {
  return new Promise<boolean>((resolve) => {
    const [key, bytes] = [publicKeys.memo(publicKey), Buffer.from(signature, 'base64')];
    verify(null, message(purpose, text), key, bytes, (error, good) => resolve(!error && good));
  }).catch(() => false);
}
