import type { Checkpoint } from '@safety/domain/audit/integrity';
import { toIso } from '@safety/domain/common/time';

import {
  BEFORE_FIRST_SEAL,
  checkpointOf,
  digestOf,
  digestsIn,
  entriesOf,
  isAuthentic,
  journalEntriesOf,
  linkHash,
  type Seal,
} from '../../audit/chain';
import { eventsById, journalDigests, sealHolding, sealNumbered } from '../../audit/seals';
import type { StoredEvent } from '../../audit/stored-event';
import type { Entry } from '../../audit/tables';
import { inBatches } from '../../platform/jobs/each-row';
import { aboutEvent, aboutMissingEvent } from './findings';
import { checkReferences } from './references';
import { discrepancy, type VerifyRun } from './run';

const SEALS_AT_ONCE = 100;
const EVENTS_AT_ONCE = 500;
const IDS_AT_ONCE = 5000;

type Head = Pick<Seal, 'number' | 'events' | 'hash'>;

/** The seal's entries, if it follows from the one before and its own figures add up. */
function entriesFollowing(previous: Head, seal: Seal): Entry[] | null {
  try {
    const entries = entriesOf(seal);
    const digests = digestsIn(entries, journalEntriesOf(seal));
    const addsUp =
      seal.events === previous.events + entries.length &&
      seal.lastEventId === Math.max(0, ...entries.map(([id]) => id)) &&
      Boolean(toIso(seal.sealedAt));
    return addsUp && seal.hash === linkHash(previous.hash, digests) ? entries : null;
  } catch {
    return null;
  }
}

async function checkEvents(run: VerifyRun, entries: Entry[]): Promise<void> {
  const stored = await eventsById(
    run.db,
    entries.map(([id]) => id),
  );
  const verified: StoredEvent[] = [];
  for (const [id, digest] of entries) {
    const event = stored.get(id);
    if (event && digestOf(event) === digest) {
      verified.push(event);
      continue;
    }
    await checkReferences(run, verified);
    const moved = [...stored.values()].find((other) => digestOf({ ...other, id }) === digest);
    if (moved) throw await aboutEvent(run, 'event_moved', { ...moved, id });
    if (event) throw await aboutEvent(run, 'event_changed', event);
    throw await aboutMissingEvent(run, id);
  }
  await checkReferences(run, verified);
  run.verified.events += verified.length;
}

/** What the entries say is checked with their rows. */
async function checkJournalKept({ db }: VerifyRun, entries: Entry[]): Promise<void> {
  const stored = await journalDigests(
    db,
    entries.map(([id]) => id),
  );
  for (const [id, digest] of entries) {
    if (stored.get(id) === digest) continue;
    throw discrepancy(stored.has(id) ? 'event_changed' : 'journal_missing', 'journal', id);
  }
}

/** Walks the chain up to a seal, and returns the ids of the events in it. */
export async function checkChain(run: VerifyRun, lastSeal: number): Promise<number[]> {
  const { db, orgId, publicKey } = run;
  const sealedIds: number[] = [];
  const unchecked: Entry[] = [];
  const uncheckedJournal: Entry[] = [];
  let head: Head = BEFORE_FIRST_SEAL;

  async function catchUp(leaving: number): Promise<void> {
    while (unchecked.length > leaving) {
      await checkEvents(run, unchecked.splice(0, EVENTS_AT_ONCE));
      await run.pause();
    }
    while (uncheckedJournal.length > leaving) {
      await checkJournalKept(run, uncheckedJournal.splice(0, EVENTS_AT_ONCE));
      await run.pause();
    }
  }

  while (head.number < lastSeal) {
    const seals = await db
      .selectFrom('auditSeals')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('number', '>', head.number)
      .orderBy('number')
      .limit(SEALS_AT_ONCE)
      .execute();
    if (seals.length === 0) throw discrepancy('seal_missing', 'seal', head.number + 1);
    // Each signature counts: the server would sign new seals on top of a forged stretch.
    const signed = await Promise.allSettled(
      seals.map(async (seal) => isAuthentic(checkpointOf(seal, publicKey))),
    );
    for (const [index, seal] of seals.entries()) {
      const [expected, verdict] = [head.number + 1, signed[index]];
      const entries = seal.number === expected && entriesFollowing(head, seal);
      if (!entries || verdict?.status !== 'fulfilled' || !verdict.value) {
        await catchUp(0);
        const problem = entries ? 'seal_unsigned' : 'seal_broken';
        throw discrepancy(seal.number === expected ? problem : 'seal_missing', 'seal', expected);
      }
      unchecked.push(...entries);
      uncheckedJournal.push(...journalEntriesOf(seal));
      sealedIds.push(...entries.map(([id]) => id));
      await catchUp(EVENTS_AT_ONCE - 1);
      head = seal;
      run.verified.seals++;
    }
  }
  await catchUp(0);
  return sealedIds;
}

/** An unsealed event must be queued for the next seal, and its files must be intact. */
export async function checkUnsealed(run: VerifyRun, sealedIds: number[]): Promise<void> {
  const { db, orgId } = run;
  const sealed = Float64Array.from(sealedIds).sort();
  let place = 0;
  for (let after: number | undefined = -Number.MAX_SAFE_INTEGER; after !== undefined;) {
    const page: { id: number; queued: number | null }[] = await db
      .selectFrom('auditEvents as event')
      .select((eb) => [
        'id',
        eb
          .selectFrom('unsealedEvents')
          .select('eventId')
          .whereRef('eventId', '=', 'event.id')
          .where('orgId', '=', orgId)
          .as('queued'),
      ])
      .where('orgId', '=', orgId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(IDS_AT_ONCE)
      .execute();
    const waiting: number[] = [];
    for (const { id, queued } of page) {
      while ((sealed[place] ?? Infinity) < id) place++;
      if (sealed[place] === id) continue;
      waiting.push(id);
      if (queued !== null) continue;
      // It may have been sealed since the chain was walked.
      const seal = await sealHolding(db, orgId, id);
      if (seal && seal.number > run.verified.seals) continue;
      for (const event of (await eventsById(db, [id])).values()) {
        throw await aboutEvent(run, 'event_unsealed', event);
      }
    }
    for (const ids of inBatches(waiting, EVENTS_AT_ONCE)) {
      const events = await eventsById(db, ids);
      await checkReferences(run, [...events.values()]);
    }
    after = page[IDS_AT_ONCE - 1]?.id;
    await run.pause();
  }
}

/** A seal's hash covers all before it, so one that matches vouches for the chain up to there. */
export async function checkAgainst(run: VerifyRun, saved: Checkpoint): Promise<void> {
  const fail = (problem: Parameters<typeof discrepancy>[0]): never => {
    throw discrepancy(problem, 'checkpoint', saved.number, saved.sealedAt);
  };
  if (!(await isAuthentic(saved))) fail('checkpoint_invalid');
  const seal = await sealNumbered(run.db, run.orgId, saved.number);
  if (!seal) fail('checkpoint_ahead');
  if (seal?.hash !== saved.hash) fail('checkpoint_differs');
  if (saved.publicKey !== run.publicKey) fail('checkpoint_other_key');
}
