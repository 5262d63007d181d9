import type { Checkpoint } from '@safety/domain/audit/integrity';
import { toIso } from '@safety/domain/common/time';

import { fromJson, toJson } from '../platform/db/json';
import type { Row } from '../platform/db/tables';
import { isSignedBy, sha256, type SigningKey } from './signing';
import { EVENT_COLUMNS, type StoredEvent } from './stored-event';
import type { Entry } from './tables';

/** The arithmetic of the chain. docs/audit.md specifies it, so it can never change. */

export type Seal = Row<'auditSeals'>;

export const BEFORE_FIRST_SEAL = { number: 0, events: 0, hash: '0'.repeat(64) };

export function digestOf(event: StoredEvent): string {
  return sha256(JSON.stringify(EVENT_COLUMNS.map((column) => event[column])));
}

export function digestOfJournalEntry(entry: Omit<Row<'journal'>, 'content'>): string {
  return sha256(JSON.stringify([entry.id, entry.orgId, entry.subjectId, entry.mac]));
}

export function linkHash(previous: string, digests: readonly string[]): string {
  return sha256(previous + digests.join(''));
}

export function entriesOf(seal: Pick<Seal, 'entries'>): Entry[] {
  return fromJson(seal.entries);
}

export function journalEntriesOf(seal: Pick<Seal, 'journalEntries'>): Entry[] {
  return fromJson(seal.journalEntries);
}

export function digestsIn(...lists: Entry[][]): string[] {
  return lists.flat().map(([, digest]) => digest);
}

function statementOf(facts: Omit<Checkpoint, 'signature' | 'publicKey'>): string {
  return JSON.stringify([facts.orgId, facts.number, facts.events, facts.sealedAt, facts.hash]);
}

/** Every seal is signed, so any of them can be handed out as a checkpoint. */
export function checkpointOf(seal: Seal, publicKey: string): Checkpoint {
  const { orgId, number, events, hash, signature } = seal;
  return { orgId, number, events, sealedAt: toIso(seal.sealedAt), hash, signature, publicKey };
}

/** Whether it was signed by the key that it names. The caller decides whether to trust that key. */
export function isAuthentic(checkpoint: Checkpoint): Promise<boolean> {
  const { publicKey, signature } = checkpoint;
  return isSignedBy(publicKey, 'checkpoint', statementOf(checkpoint), signature);
}

export function nextSeal(
  key: SigningKey,
  previous: Pick<Seal, 'number' | 'events' | 'hash'>,
  { orgId, sealedAt }: Pick<Seal, 'orgId' | 'sealedAt'>,
  entries: Entry[],
  journalEntries: Entry[],
): Seal {
  const facts = {
    orgId,
    number: previous.number + 1,
    events: previous.events + entries.length,
    hash: linkHash(previous.hash, digestsIn(entries, journalEntries)),
  };
  return {
    ...facts,
    sealedAt,
    entries: toJson(entries),
    journalEntries: toJson(journalEntries),
    lastEventId: Math.max(0, ...entries.map(([id]) => id)),
    signature: key.sign('checkpoint', statementOf({ ...facts, sealedAt: toIso(sealedAt) })),
  };
}

/** Shows that one event was sealed. Of its neighbours in the seal, it gives only their digests. */
export interface EventProof {
  event: StoredEvent;
  previousHash: string;
  digests: string[];
  checkpoint: Checkpoint;
}

/** Needs no database. The caller compares the key with one that they trust. */
export async function proofHolds(proof: EventProof, publicKey: string): Promise<boolean> {
  const { event, previousHash, digests, checkpoint } = proof;
  return (
    checkpoint.publicKey === publicKey &&
    digests.includes(digestOf(event)) &&
    linkHash(previousHash, digests) === checkpoint.hash &&
    (await isAuthentic(checkpoint))
  );
}
