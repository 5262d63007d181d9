import { text } from 'node:stream/consumers';

import { formatInZone } from '@safety/domain/common/time';
import { z } from 'zod';

import type { Database } from '../platform/db/tables';
import type { Platform } from '../platform/services';

/** How far the record had got. It is kept beside the evidence, so it outlasts the database. */
const PROGRESS_FILE = 'evidence/progress';

const progress = z.object({ eventId: z.coerce.number(), at: z.coerce.number() });
type Progress = z.output<typeof progress>;

async function progressOf(db: Database): Promise<Progress> {
  const last = await db
    .selectFrom('auditEvents')
    .select(['id', 'at'])
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { eventId: last?.id ?? 0, at: last?.at ?? 0 };
}

function write({ namedFiles }: Platform, { eventId, at }: Progress): Promise<void> {
  return namedFiles.write(PROGRESS_FILE, [Buffer.from(`${eventId} ${at}`)]);
}

/** The time of the last event that the database is known to lack, until `adopt` accepts that. */
export async function lostUpTo(db: Database): Promise<string | null> {
  const query = db.selectFrom('installation').select('mark').where('id', '=', 'lostUpTo');
  const row = await query.executeTakeFirst();
  if (!row) return null;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return formatInZone(Number(row.mark), timeZone, "yyyy-MM-dd HH:mm 'UTC'xxx");
}

/** Detects a database that is older than its evidence, and returns whichever progress is later. */
export async function compareProgress({ db, namedFiles }: Platform): Promise<Progress> {
  // The file is read first, since another process may move it on at any moment.
  const file = await namedFiles.read(PROGRESS_FILE);
  const [eventId, at] = file ? (await text(file.content)).split(' ') : [];
  const noted = progress.safeParse({ eventId, at }).data;
  const actual = await progressOf(db);
  if (!noted || noted.eventId <= actual.eventId) return actual;
  // Stored, because new events would soon hide the gap.
  await db
    .insertInto('installation')
    .values({ id: 'lostUpTo', mark: String(noted.at) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return noted;
}

export async function noteProgress(platform: Platform): Promise<void> {
  await write(platform, await compareProgress(platform));
}

export async function resetProgress(platform: Platform): Promise<void> {
  await write(platform, await progressOf(platform.db));
}
