import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { signingKey } from '../audit/seals';
import { needsSetup } from '../organisations/founding';
import type { Database, Row } from '../platform/db/tables';
import { type FileStore, StoreUnavailable } from '../platform/files/store';
import type { Platform } from '../platform/services';
import { SetupError } from '../platform/settings';
import { compareProgress, resetProgress } from './progress';

/** Beside the evidence, so that it goes wherever that is copied. */
export const MARK_FILE = 'evidence/installation';

const IF_LOST = 'If they are lost for good, run "workplace-safety adopt".';

type Part = Row<'installation'>['id'];

/** A digest that identifies both keys and reveals neither. */
export async function markOf(platform: Platform): Promise<string> {
  return platform.keys.digest('installation', (await signingKey(platform)).publicKey);
}

async function recorded(db: Database, id: Part): Promise<string | undefined> {
  const query = db.selectFrom('installation').select('mark').where('id', '=', id);
  return (await query.executeTakeFirst())?.mark;
}

/** Of several processes that start together, the first decides. */
async function record(db: Database, id: Part, mark: string): Promise<string | undefined> {
  await db
    .insertInto('installation')
    .values({ id, mark })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return recorded(db, id);
}

function storeName({ settings }: Platform): string {
  return settings.S3_BUCKET_URL ?? join(settings.DATA_DIR, 'evidence');
}

/** Throws if the store is another installation's. */
export async function isStoreMarked(platform: Platform): Promise<boolean> {
  const file = await platform.namedFiles.read(MARK_FILE);
  if (file && (await text(file.content)) !== (await markOf(platform))) {
    throw new SetupError(
      `${storeName(platform)} holds the files of an installation with other keys. Each needs its own.`,
    );
  }
  return file !== null;
}

export async function markStore(platform: Platform): Promise<void> {
  const mark = await markOf(platform);
  await platform.namedFiles.write(MARK_FILE, [Buffer.from(mark)]);
  await record(platform.db, 'store', mark);
}

export async function checkKeys(platform: Platform): Promise<void> {
  const { db, settings } = platform;
  const mark = await markOf(platform);
  if (((await recorded(db, 'keys')) ?? (await record(db, 'keys', mark))) === mark) return;
  throw new SetupError(
    `The keys in ${join(settings.DATA_DIR, 'keys')} are not those that this database was ` +
      `written with. Check DATA_DIR, or copy the installation's keys there. ${IF_LOST}`,
  );
}

export async function requireMarkedStore(platform: Platform): Promise<void> {
  if (await isStoreMarked(platform)) return;
  throw new SetupError(
    `This installation's files are not in ${storeName(platform)}. Check DATA_DIR and ` +
      `S3_BUCKET_URL; "workplace-safety move-to-s3" moves them to a new bucket. ${IF_LOST}`,
  );
}

/** Refuses a new, empty database beside a file store that an installation has already marked. */
async function requireUsedDatabase(platform: Platform): Promise<void> {
  const { db, settings } = platform;
  if ((await recorded(db, 'keys')) || !(await needsSetup(db))) return;
  throw new SetupError(
    `${storeName(platform)} belongs to an installation whose database is missing: ` +
      (settings.DATABASE_URL
        ? 'the one at DATABASE_URL is empty. '
        : 'safety.db was deleted, or DATABASE_URL is not set. ') +
      'Put the database back, or restore a backup. To start again with no records, run "workplace-safety adopt".',
  );
}

/**
 * Refuses a database, keys and files that do not belong together. Such a process would sign people
 * out at random, write seals that do not verify, and keep evidence where no other can find it.
 */
export async function checkInstallation(platform: Platform): Promise<void> {
  // Read before the store, since another process marks the store before it records that.
  if (await recorded(platform.db, 'store')) {
    await checkKeys(platform);
    return requireMarkedStore(platform);
  }
  if (await isStoreMarked(platform)) await requireUsedDatabase(platform);
  await checkKeys(platform);
  await markStore(platform);
}

/**
 * The same for a server, which must raise alarms and send alerts even while its store is down.
 * Such a store is checked before any evidence is added to it or cleared from it.
 */
export async function checkedForServing(platform: Platform): Promise<Platform> {
  const { db, files } = platform;
  let isChecked = false;
  async function check(): Promise<void> {
    if (isChecked) return;
    await checkInstallation(platform);
    await compareProgress(platform);
    isChecked = true;
  }
  try {
    return await check().then(() => platform);
  } catch (error) {
    const isDown = error instanceof StoreUnavailable && !error.isRefusing;
    if (!isDown || !(await recorded(db, 'store'))) {
      await db.destroy();
      throw error;
    }
  }
  const checked: Pick<FileStore, 'put' | 'putUpload' | 'clearUploads'> = {
    put: (content, vet) => check().then(() => files.put(content, vet)),
    putUpload: (content, vet) => check().then(() => files.putUpload(content, vet)),
    clearUploads: (before, signal) => check().then(() => files.clearUploads(before, signal)),
  };
  return { ...platform, files: { ...files, ...checked } };
}

/** Accepts the configured database, keys and files as one installation. */
export async function adoptAsFound(platform: Platform): Promise<void> {
  await resetProgress(platform);
  await platform.db.deleteFrom('installation').execute();
  await checkKeys(platform);
  await markStore(platform);
}
