import type { Refusal } from '@safety/domain/common/refusal';

import type { NewRow, Row, TableName } from './tables';

type Values = Record<string, unknown>;

/** Well below the most parameters that either database takes. */
export const IDS_A_STATEMENT = 5000;

export interface Insert {
  kind: 'insert';
  table: TableName;
  row: Values;
  ifDuplicate?: () => Refusal;
}

export interface Amendment {
  kind: 'update' | 'delete';
  table: TableName;
  where: Values;
  set?: Values;
  mustMatch: boolean;
}

export interface Lock {
  kind: 'lock';
  table: TableName;
  where: Values;
}

interface Revision {
  kind: 'revision';
  table: 'organisations';
  orgId: string;
}

/** A change to the database as plain data, for the committer to store. */
export type RowWrite = Insert | Amendment | Lock | Revision;

/** Made by `emit`, which knows the names and their payloads. */
export interface AnyEvent {
  kind: 'event';
  name: string;
  payload: unknown;
}

/** What a decision returns: changes, and the events from which listeners derive more. */
export type Write = RowWrite | AnyEvent;

/** Columns that must hold a value, be null, or hold one of several values. */
type Match<T extends TableName> = { [C in keyof Row<T>]?: Row<T>[C] | readonly Row<T>[C][] };

/** Someone else changed what a decision was based on, so it has to be decided again. */
export class LostRace extends Error {}

/** Breaking a unique index gives `ifDuplicate`, or else a lost race. */
export function insert<T extends TableName>(
  table: T,
  row: NewRow<T>,
  ifDuplicate?: () => Refusal,
): Write {
  return { kind: 'insert', table, row, ifDuplicate };
}

/** Changes one row. Name the version that was read in `where`: no match is a lost race. */
export function update<T extends TableName>(
  table: T,
  where: Match<T>,
  set: Partial<Row<T>>,
): Write {
  return { kind: 'update', table, where, set, mustMatch: true };
}

/** Changes whichever rows match, if any do. */
export function updateAll<T extends TableName>(
  table: T,
  where: Match<T>,
  set: Partial<Row<T>>,
): Write {
  return { kind: 'update', table, where, set, mustMatch: false };
}

/** Changes rows that a query found, however many, where they still match `where`. */
export function updateEach<T extends TableName>(
  table: T,
  rows: readonly { id: string }[],
  set: Partial<Row<T>>,
  where: Match<T> = {},
): Write[] {
  const ids = rows.map(({ id }) => id);
  const writes = [];
  while (ids.length > 0) {
    writes.push(updateAll(table, { ...where, id: ids.splice(0, IDS_A_STATEMENT) }, set));
  }
  return writes;
}

export function remove<T extends TableName>(table: T, where: Match<T>): Write {
  return { kind: 'delete', table, where, mustMatch: false };
}

/**
 * For a row that a decision relies on and does not change. Nobody else can change it until the
 * commit. Name the values that were read in `where`: no match is a lost race.
 */
export function lock<T extends TableName>(table: T, where: Match<T>): Write {
  return { kind: 'lock', table, where };
}

/** Makes every process read a directory again. An audited change to one does this by its event. */
export function raiseRevision(orgId: string): Write {
  return { kind: 'revision', table: 'organisations', orgId };
}

export function withoutEvents(writes: readonly Write[]): RowWrite[] {
  return writes.filter((write) => write.kind !== 'event');
}

/** The rows that these writes add to one table. */
export function insertedInto<T extends TableName>(table: T, writes: readonly Write[]): NewRow<T>[] {
  return writes.flatMap((write) =>
    write.kind === 'insert' && write.table === table ? [write.row as NewRow<T>] : [],
  );
}

export interface Outcome<Answer = void> {
  /** They take effect in this order. */
  writes: Write[];
  answer: Answer;
}

/** An outcome that needs the next value of a counter. A failed write leaves no gap. */
export interface NumberedOutcome<Answer> {
  counter: { name: string; expiresAt?: number };
  withNumber(value: number): Outcome<Answer>;
}

export type Decision<Answer = void> = Outcome<Answer> | NumberedOutcome<Answer>;

/** Builds on a decision, whether or not it is still waiting for its number. */
export function mapDecision<A, B>(
  decision: Decision<A>,
  change: (outcome: Outcome<A>) => Outcome<B>,
): Decision<B> {
  if (!('counter' in decision)) return change(decision);
  return { counter: decision.counter, withNumber: (value) => change(decision.withNumber(value)) };
}
