import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface IncomingFile {
  sha256: string;
  bytes: number;
  /** Its first bytes, which tell its type. */
  head: Buffer;
  /** Where it can be read while it is vetted. */
  path: string;
}

/** Which files a clean-up may take. */
export interface Unused {
  /** The files on one shelf that the record names. */
  namedOn(shelf: string): Promise<Set<string>>;
  isStale(touchedAt: number): boolean;
  signal: AbortSignal;
}

/** Files named by their SHA-256, so none can be replaced unnoticed. */
export interface FileStore {
  /** Hashes while writing. The file is kept, and made durable, only if `vet` does not throw. */
  put<Verdict>(
    content: AsyncIterable<Buffer> | Iterable<Buffer>,
    vet: (file: IncomingFile) => Verdict | Promise<Verdict>,
  ): Promise<Verdict>;
  /** False when the file is gone. After true, no clean-up loses it if a row soon names it. */
  hold(sha256: string): Promise<boolean>;
  /** Where to read the file on this machine, for now. It may be a copy. */
  localPath(sha256: string): Promise<string>;
  /** The store's own bytes, never a copy's. Null when there is no such file. */
  read(sha256: string): Promise<Readable | null>;
  list(): AsyncIterable<string>;
  clear(unused: Unused): Promise<void>;
  /** A local folder for files still being written. Whatever a crash leaves there is cleared. */
  incoming: string;
}

export const shelfOf = (sha256: string): string => sha256.slice(0, 2);

export const isFileName = (name: string): boolean => /^[\da-f]{64}$/.test(name);

/** The hash of what the store holds under a name. Null when there is no such file. */
export async function storedHash(files: FileStore, sha256: string): Promise<string | null> {
  const content = await files.read(sha256);
  if (!content) return null;
  const hash = createHash('sha256');
  await pipeline(content, hash);
  return hash.digest('hex');
}
