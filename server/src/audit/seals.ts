import { ignoreLostRace } from '../platform/db/committer';
import { contains } from '../platform/db/dialect';
import type { Database } from '../platform/db/tables';
import { insert, remove } from '../platform/db/writes';
import { eachRow } from '../platform/jobs/each-row';
import type { Worker } from '../platform/jobs/workers';
import type { Platform } from '../platform/services';
import {
  BEFORE_FIRST_SEAL,
  checkpointOf,
  digestOf,
  digestOfJournalEntry,
  digestsIn,
  entriesOf,
  type EventProof,
  journalEntriesOf,
  nextSeal,
  type Seal,
} from './chain';
import { loadSigningKey, sha256, type SigningKey } from './signing';
import { EVENT_COLUMNS, type StoredEvent } from './stored-event';
import type { Entry } from './tables';

const SEAL_EVERY_MS = 500;
const EVENTS_PER_SEAL = 500;
/** For an event that vanished before it was sealed, so that the gap itself is on record. */
const DIGEST_OF_NOTHING = sha256('');

const keys = new WeakMap<Platform['settings'], Promise<SigningKey>>();

export function signingKey({ settings }: Platform): Promise<SigningKey> {
  const key = keys.get(settings) ?? loadSigningKey(settings.DATA_DIR);
  keys.set(settings, key);
  key.catch(() => keys.delete(settings));
  return key;
}

export function latestSeal(db: Database, orgId: string): Promise<Seal | undefined> {
  return db
    .selectFrom('auditSeals')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function sealNumbered(
  db: Database,
  orgId: string,
  number: number,
): Promise<Seal | undefined> {
  return db
    .selectFrom('auditSeals')
    .selectAll()
    .where((eb) => eb.and({ orgId, number }))
    .executeTakeFirst();
}

export function sealHolding(
  db: Database,
  orgId: string,
  eventId: number,
): Promise<Seal | undefined> {
  return db
    .selectFrom('auditSeals')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('lastEventId', '>=', eventId)
    .where(contains('entries', `[${eventId},`))
    .orderBy('lastEventId')
    .limit(1)
    .executeTakeFirst();
}

export async function eventsById(
  db: Database,
  ids: readonly number[],
): Promise<Map<number, StoredEvent>> {
  if (ids.length === 0) return new Map();
  const events = await db
    .selectFrom('auditEvents')
    .select(EVENT_COLUMNS)
    .where('id', 'in', ids)
    .execute();
  return new Map(events.map((event) => [event.id, event]));
}

export async function journalDigests(
  db: Database,
  ids: readonly number[],
): Promise<Map<number, string>> {
  if (ids.length === 0) return new Map();
  const entries = await db
    .selectFrom('journal')
    .select(['id', 'orgId', 'subjectId', 'mac'])
    .where('id', 'in', ids)
    .execute();
  return new Map(entries.map((entry) => [entry.id, digestOfJournalEntry(entry)]));
}

async function queuedJournalEntries(db: Database, orgId: string): Promise<Entry[]> {
  const queued = await db
    .selectFrom('unsealedJournal')
    .select('entryId')
    .where('orgId', '=', orgId)
    .orderBy('entryId')
    .limit(EVENTS_PER_SEAL)
    .execute();
  const ids = queued.map(({ entryId }) => entryId);
  const digests = await journalDigests(db, ids);
  return ids.map((id) => [id, digests.get(id) ?? DIGEST_OF_NOTHING]);
}

/** Adds one seal, and says whether another should be tried at once. */
async function sealOnce(platform: Platform, orgId: string): Promise<boolean> {
  const { db, clock, commit } = platform;
  // The head is read before the queue. If another process then seals the same events, it takes
  // the next number first, and this seal is refused.
  const head = (await latestSeal(db, orgId)) ?? BEFORE_FIRST_SEAL;
  const queued = await db
    .selectFrom('unsealedEvents')
    .select('eventId')
    .where('orgId', '=', orgId)
    .orderBy('eventId')
    .limit(EVENTS_PER_SEAL)
    .execute();
  const journalEntries = await queuedJournalEntries(db, orgId);
  if (queued.length + journalEntries.length === 0) return false;
  const ids = queued.map(({ eventId }) => eventId);
  const events = await eventsById(db, ids);
  const entries = ids.map((id): Entry => {
    const event = events.get(id);
    return [id, event ? digestOf(event) : DIGEST_OF_NOTHING];
  });
  const seal = nextSeal(
    await signingKey(platform),
    head,
    { orgId, sealedAt: clock() },
    entries,
    journalEntries,
  );
  let stored = false;
  const writes = [
    remove('unsealedEvents', { orgId, eventId: ids }),
    remove('unsealedJournal', { orgId, entryId: journalEntries.map(([id]) => id) }),
    insert('auditSeals', seal),
  ];
  await ignoreLostRace(commit(writes).then(() => (stored = true)));
  return !stored || Math.max(ids.length, journalEntries.length) === EVENTS_PER_SEAL;
}

/** Resolves once all that was committed before the call is in a seal. */
export async function sealPending(platform: Platform, orgId: string): Promise<void> {
  while (await sealOnce(platform, orgId));
}

export async function sealAll(platform: Platform): Promise<void> {
  const { db } = platform;
  const waiting = await db
    .selectFrom('unsealedEvents')
    .select('orgId')
    .union(db.selectFrom('unsealedJournal').select('orgId'))
    .execute();
  await eachRow(
    waiting.map(({ orgId }) => orgId),
    (orgId) => sealPending(platform, orgId),
  );
}

/** Runs on a timer, not on each commit, so that a busy half second costs one seal. */
export function sealer(platform: Platform): Worker {
  return { name: 'sealer', everyMs: SEAL_EVERY_MS, run: () => sealAll(platform) };
}

/** Proofs for events, in their order. One that is in no seal has none, and is left out. */
export async function proveEvents(
  platform: Platform,
  orgId: string,
  ids: readonly number[],
): Promise<EventProof[]> {
  const { db } = platform;
  await sealPending(platform, orgId);
  const { publicKey } = await signingKey(platform);
  const proofs = [];
  for (const id of ids) {
    const event = (await eventsById(db, [id])).get(id);
    const seal = await sealHolding(db, orgId, id);
    if (!event || !seal) continue;
    const previous = (await sealNumbered(db, orgId, seal.number - 1)) ?? BEFORE_FIRST_SEAL;
    proofs.push({
      event,
      previousHash: previous.hash,
      digests: digestsIn(entriesOf(seal), journalEntriesOf(seal)),
      checkpoint: checkpointOf(seal, publicKey),
    });
  }
  return proofs;
}
