import type { Bilingual } from '@safety/domain/common/language';
import type { Refusal } from '@safety/domain/common/refusal';
import type { AgendaContext, PastNotice, PlannedAlert } from '@safety/domain/obligations/agenda';
import type { Obligation } from '@safety/domain/obligations/model';
import type { Directory, Member } from '@safety/domain/organisations/directory';

import type { DirectoryChange } from '../organisations/directory-change';
import type { TableName, Tables } from '../platform/db/tables';
import type { Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';

/** A `reviewAt` that has the next sweep look at a row and work out its real one. */
export const REVIEW_SOON = 0;

/** A table that escalates also has `escalationLevel` and `escalatedAt`. */
export interface ScheduledRow {
  id: string;
  orgId: string;
  /** When the sweep next has to look at it. Null when time alone will call for nothing. */
  reviewAt: number | null;
}

type ScheduledTable = {
  [T in TableName]: Tables[T] extends ScheduledRow ? T : never;
}[TableName];

type Columns<Row> = { [C in keyof Row]?: Row[C] | readonly Row[C][] };

/** What the passing of time does to a kind. */
export interface Schedule<Row> {
  table: ScheduledTable;
  /** The rows to time afresh when the chain, the time zone or the clock changes. */
  open: Columns<Row>;
  /** Runs before each sweep, for work that time itself creates or ends. */
  prepare?(now: number): Promise<void>;
  load(ids: string[], now: number): Promise<(Row & ScheduledRow)[]>;
  /** What a review rests on. It loses its race to anyone who changes one of these. */
  asRead(row: Row): Columns<Row>;
  /** While this holds nobody is told, and the row stays due. */
  isPaused?(row: Row, now: number): boolean;
  /** Alerts beside the chain's. Each is sent once. */
  reminders?(row: Row, context: AgendaContext): PlannedAlert[];
  /** Defaults to the alerts whose subject is the row. */
  pastNotices?(ids: string[]): Promise<(PastNotice & { subjectId: string })[]>;
  /** The events and alerts for something that has fallen due. `row` is at its new level. */
  announce(row: Row, due: PlannedAlert, context: AgendaContext): Write[] | Promise<Write[]>;
}

export interface Handover extends DirectoryChange {
  leaver: Member;
  successor: Member;
}

export interface HandoverPlan {
  writes: Write[];
  /** Why it should not happen. The writes hold even so, for a departure that nobody can refuse. */
  objections: Refusal[];
}

/** Things of one sort that a person holds, and that pass to a successor. */
export interface Holding<Row = unknown> {
  name: string;
  label: Bilingual;
  heldBy(orgId: string, userId: string): Promise<Row[]>;
  /** False for one that passes on with the rest, but needs no successor by itself. */
  isCounted?(row: Row): boolean;
  passOn(row: Row, handover: Handover): HandoverPlan | Promise<HandoverPlan>;
}

/** One thing, and what it cannot do without. */
export interface Dependent {
  name: string;
  /** Someone who must remain fit to be given work. */
  assigneeId?: string | null;
  /** Departments, areas and job types that must not be archived. */
  uses?: (string | null)[];
}

export interface Dependency {
  label: Bilingual;
  list(directory: Directory, now: number): Promise<Dependent[]>;
}

/** All that a feature says about one kind of waiting work. */
export interface ObligationKind<Row = unknown> {
  name: string;
  describe(row: Row, directory: Directory, now: number): Obligation;
  /** The rows that the caller may see and can act on now. */
  waitingOn(caller: Caller): Promise<Row[]>;
  schedule?: Schedule<Row>;
  holdings?: Holding[];
  dependencies?: Dependency[];
  /** Any other reason why the work could not be finished after a change. */
  objections?(change: DirectoryChange & { leaver?: Member }): Promise<Refusal[]>;
}
