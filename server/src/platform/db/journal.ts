import { createHash, randomUUID } from 'node:crypto';

import type { Keyring } from '../keyring';
import { MIGRATION_NAMES } from './database';
import {
  COVERAGE,
  type Coverage,
  digestOfRow,
  type EntryContent,
  type Facts,
  factsIn,
  isCovered,
  isJournalled,
  JOURNALLED,
  type Journalled,
  type RowChange,
  subjectIdOf,
} from './journalled';
import { toJson } from './json';
import type { Database, NewRow } from './tables';
import { type Amendment, type Insert, insertedInto, type RowWrite } from './writes';

type Entry = NewRow<'journal'>;

/** From the code alone, so that nothing written to the database can pass for an upgrade. */
export const COVERAGE_VERSION = createHash('sha256')
  .update(JSON.stringify([MIGRATION_NAMES, JOURNALLED]))
  .digest('hex');

export async function currentCoverage(db: Database): Promise<Coverage> {
  const columns: Coverage['columns'] = {};
  for (const { name: table, columns: all } of await db.introspection.getTables()) {
    if (!isJournalled(table)) continue;
    columns[table] = all.map(({ name }) => name).filter((name) => isCovered(table, name));
  }
  return { version: COVERAGE_VERSION, columns };
}

/** The key is outside the database, so whoever can only write there cannot make an entry. */
export function macOf(keys: Keyring, { orgId, subjectId, content }: Omit<Entry, 'mac'>): string {
  return keys.digest('journal', `${JSON.stringify([orgId, subjectId])}${content}`);
}

export function journalEntry(
  keys: Keyring,
  orgId: string,
  subjectId: string,
  content: EntryContent,
): Entry {
  // The nonce makes each entry unique, so that a copy of an old one shows.
  const entry = { orgId, subjectId, content: toJson({ ...content, nonce: randomUUID() }) };
  return { ...entry, mac: macOf(keys, entry) };
}

/** Collects changes to rows, and groups them into one entry for each subject. */
export class ChangeSet {
  readonly #subjects = new Map<string, { orgId: string; id: string; changes: RowChange[] }>();

  add(table: Journalled, row: Facts, change: Omit<RowChange, 'table' | 'id'>): void {
    const [orgId, id] = [row.orgId as string, subjectIdOf(table, row)];
    const subject = this.#subjects.get(orgId + id) ?? { orgId, id, changes: [] };
    subject.changes.push({ table, id: row.id as string, ...change });
    this.#subjects.set(orgId + id, subject);
  }

  addInserted(table: Journalled, row: Facts): void {
    this.add(table, row, { kind: 'insert', set: factsIn(table, row) });
  }

  /** `row` is the row before the write. Recording it keeps an earlier forgery detectable. */
  addAmended(table: Journalled, row: Facts, { kind, set = {} }: Amendment): void {
    const changed = Object.keys(set).filter(
      (column) =>
        isCovered(table, column) && set[column] !== undefined && set[column] !== row[column],
    );
    if (kind === 'update' && changed.length === 0) return;
    const pick = (values: Facts): Facts =>
      Object.fromEntries(changed.map((column) => [column, values[column]]));
    this.add(table, row, {
      kind,
      set: pick(set),
      before: pick(row),
      digest: digestOfRow(table, row),
    });
  }

  entries(
    keys: Keyring,
    more: (orgId: string, subjectId: string) => Partial<EntryContent>,
  ): Entry[] {
    return [...this.#subjects.values()].map(({ orgId, id, changes }) =>
      journalEntry(keys, orgId, id, { changes, ...more(orgId, id) }),
    );
  }
}

export function changesCoveredColumns({ table, set }: Amendment): boolean {
  return isJournalled(table) && (!set || Object.keys(set).some((name) => isCovered(table, name)));
}

function wellFormed(values: Facts): Facts {
  const mended = { ...values };
  for (const name in values) {
    const value = values[name];
    if (typeof value === 'string') mended[name] = value.toWellFormed();
  }
  return mended;
}

/** Each database mangles half of an emoji in its own way, and the row must match its entry. */
export function withStorableText(write: RowWrite): RowWrite {
  if (!isJournalled(write.table)) return write;
  if (write.kind === 'insert') return { ...write, row: wellFormed(write.row) };
  return write.kind === 'update' && write.set ? { ...write, set: wellFormed(write.set) } : write;
}

/** The entries that end a transaction. A new organisation is covered from its first moment. */
export async function journalInserts(
  db: Database,
  keys: Keyring,
  changes: ChangeSet,
  writes: readonly RowWrite[],
): Promise<Insert[]> {
  const events = new Map<string, number>();
  for (const { orgId, entityId } of insertedInto('auditEvents', writes)) {
    events.set(orgId + entityId, (events.get(orgId + entityId) ?? 0) + 1);
  }
  const entries = changes.entries(keys, (orgId, id) => ({ events: events.get(orgId + id) }));
  for (const { id } of insertedInto('organisations', writes)) {
    const coverage = await currentCoverage(db);
    entries.push(journalEntry(keys, id, COVERAGE, { changes: [], coverage }));
  }
  return entries.map((row) => ({ kind: 'insert', table: 'journal', row }));
}
