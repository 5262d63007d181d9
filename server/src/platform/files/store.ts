import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { Refusal } from '@safety/domain/common/refusal';

export interface IncomingFile {
  sha256: string;
  bytes: number;
  /** Its first bytes, which tell its type. */
  head: Buffer;
  /** Where it can be read while it is vetted. */
  path: string;
}

/** Files named by their SHA-256, so none can be replaced unnoticed. Only uploads can be removed. */
export interface FileStore {
  /** Hashes while writing. The file is kept, and made durable, only if `vet` does not throw. */
  put<Verdict>(
    content: AsyncIterable<Buffer> | Iterable<Buffer>,
    vet: (file: IncomingFile) => Verdict | Promise<Verdict>,
  ): Promise<Verdict>;
  /** The same, for a file that waits apart from the evidence until `keep` asks for it. */
  putUpload: FileStore['put'];
  /** Makes an upload permanent, which comes before any row names it. False when it is gone. */
  keep(sha256: string): Promise<boolean>;
  /** Removes the uploads that arrived before that time and were never kept. */
  clearUploads(before: number, signal: AbortSignal): Promise<void>;
  /** Where to read the file on this machine, for now. It may be a copy. */
  localPath(sha256: string): Promise<string>;
  /** The store's own bytes, never a copy's. Null when there is no such file. */
  read(sha256: string): Promise<Readable | null>;
  list(): AsyncIterable<string>;
  /** A local folder for files still being written. Whatever a crash leaves there is cleared. */
  incoming: string;
}

export interface OpenFile {
  content: Readable;
  bytes: number;
}

/** What one process makes for any other to serve, and is no evidence: stills and exports. */
export interface NamedFiles {
  /** A reader gets the file that was there or this one, never a part. */
  write(
    name: string,
    content: AsyncIterable<Buffer> | Iterable<Buffer>,
    signal?: AbortSignal,
  ): Promise<void>;
  read(name: string): Promise<OpenFile | null>;
  removeFolder(name: string): Promise<void>;
}

/** People are told to try again. The reason is in `message`, for the operator. */
export class StoreUnavailable extends Refusal {
  constructor(
    reason: string,
    /** The store refused our request, so retrying will not help. */
    readonly isRefusing = false,
  ) {
    super(503, 'file_store_unavailable', {
      zh: '文件存储暂时不可用，请稍后再试。',
      en: 'The file store is not available. Try again shortly.',
    });
    this.message = `The store at S3_BUCKET_URL cannot be used: ${reason}`;
  }
}

export const subfolderOf = (sha256: string): string => sha256.slice(0, 2);

/** Where a file is in a data folder, a bucket and a backup alike. */
export const evidenceName = (sha256: string): string => `evidence/${subfolderOf(sha256)}/${sha256}`;

export const isFileName = (name: string): boolean => /^[\da-f]{64}$/.test(name);

/** The hash of what the store holds under a name. Null when there is no such file. */
export async function storedHash(files: FileStore, sha256: string): Promise<string | null> {
  const content = await files.read(sha256);
  if (!content) return null;
  const hash = createHash('sha256');
  await pipeline(content, hash);
  return hash.digest('hex');
}
