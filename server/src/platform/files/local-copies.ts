import { readdir, rm, stat, utimes } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { MINUTE } from '@safety/domain/common/time';
import type { Logger } from 'pino';

import { unlessAbsent } from '../durable';
import { openFolderStore } from './folder';
import { type FileStore, isFileName, type OpenFile } from './store';

/** A path that has just been handed out may not be open yet. */
const SPARED_FOR = MINUTE;
const SHARE_BETWEEN_TRIMS = 0.1;

/** This machine's copies of files that are kept elsewhere. */
export interface LocalCopies extends Pick<FileStore, 'put' | 'incoming'> {
  /** Fetches the file unless it is here, once however many ask. */
  pathOf(sha256: string, fetch: (sha256: string) => Promise<OpenFile | null>): Promise<string>;
}

async function dropLeastUsed(folders: string[], bytesToKeep: number): Promise<void> {
  const files = [];
  for (const folder of folders) {
    for (const name of (await unlessAbsent(readdir(folder, { recursive: true }))) ?? []) {
      const path = join(folder, name);
      const found = isFileName(basename(name)) && (await unlessAbsent(stat(path)));
      if (found) files.push({ path, bytes: found.size, usedAt: found.atimeMs });
    }
  }
  let total = 0;
  for (const { path, bytes, usedAt } of files.sort((a, b) => b.usedAt - a.usedAt)) {
    total += bytes;
    if (total > bytesToKeep && usedAt < Date.now() - SPARED_FOR) await rm(path, { force: true });
  }
}

/** `mostBytes` covers the copies and the thumbnails that are made from them. */
export async function openLocalCopies(
  dataDir: string,
  mostBytes: number,
  log: Logger,
): Promise<LocalCopies> {
  const root = join(dataDir, 'copies');
  const folder = await openFolderStore(root);
  const fetching = new Map<string, Promise<void>>();
  const slack = mostBytes * SHARE_BETWEEN_TRIMS;
  let addedSinceTrim = Infinity;
  let trimming = Promise.resolve();

  const put: FileStore['put'] = async (content, vet) => {
    const verdict = await folder.put(content, (file) => {
      addedSinceTrim += file.bytes;
      return vet(file);
    });
    if (addedSinceTrim > slack) {
      addedSinceTrim = 0;
      trimming = trimming
        .then(() => dropLeastUsed([root, join(dataDir, 'cache')], mostBytes - slack))
        .catch((error: unknown) => log.error({ err: error }, 'local copies were not trimmed'));
    }
    return verdict;
  };

  async function copy(sha256: string, file: OpenFile | null): Promise<void> {
    if (!file) return;
    await put(file.content, (copied) => {
      if (copied.sha256 !== sha256) throw new Error(`The stored file ${sha256} has been changed`);
    });
  }

  return {
    put,
    incoming: folder.incoming,
    async pathOf(sha256, fetch) {
      const path = await folder.localPath(sha256);
      // Every copy has the same modified time, so a player can ask any process for the next range.
      const markUsed = (): Promise<unknown> => unlessAbsent(utimes(path, new Date(), 0));
      if ((await markUsed()) !== null) return path;
      const copying =
        fetching.get(sha256) ??
        fetch(sha256)
          .then((file) => copy(sha256, file))
          .finally(() => fetching.delete(sha256));
      fetching.set(sha256, copying);
      await copying.then(markUsed);
      return path;
    },
  };
}
