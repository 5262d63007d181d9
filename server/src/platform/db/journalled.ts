import { createHash } from 'node:crypto';

/** What the journal covers, and the form of its entries. */

export type Facts = Record<string, unknown>;

interface JournalledTable {
  /** The column that names the hazard, round or alarm that a row belongs to. */
  subject: string;
  /** Columns that are left out, each with why it does not matter. All others are covered. */
  ignored: Record<string, string>;
}

const SCHEDULE = 'Says only when a job next looks at the row, and is never shown.';

/** Each table needs the columns `id` and `orgId`, and an index on its subject. */
export const JOURNALLED = {
  hazards: {
    subject: 'id',
    ignored: {
      reviewAt: SCHEDULE,
      searchText: 'Repeats covered columns for searching, and is never shown.',
    },
  },
  tasks: { subject: 'id', ignored: { reviewAt: SCHEDULE } },
  teamInspections: { subject: 'id', ignored: { reviewAt: SCHEDULE } },
  alarms: {
    subject: 'id',
    ignored: {
      reviewAt: SCHEDULE,
      runAt: SCHEDULE,
      ordinal: 'Is given by the database, and only orders lists.',
    },
  },
  rectifications: { subject: 'hazardId', ignored: {} },
  formerPlaces: { subject: 'hazardId', ignored: {} },
  evidence: { subject: 'ownerId', ignored: {} },
  promisedFiles: { subject: 'ownerId', ignored: {} },
  alerts: { subject: 'subjectId', ignored: { runAt: SCHEDULE, held: SCHEDULE } },
} satisfies Record<string, JournalledTable>;

export type Journalled = keyof typeof JOURNALLED;

export const JOURNALLED_TABLES = Object.keys(JOURNALLED) as Journalled[];

export interface RowChange {
  kind: 'insert' | 'update' | 'delete';
  table: Journalled;
  id: string;
  set?: Facts;
  /** The values that `set` replaced, and a digest of the whole row, as the change found them. */
  before?: Facts;
  digest?: string;
}

/** The columns that an organisation's journal covers, as of one version of the schema. */
export interface Coverage {
  version: string;
  columns: Partial<Record<Journalled, string[]>>;
}

/** What one transaction did to one subject's rows. */
export interface EntryContent {
  changes: RowChange[];
  /** How many audit events about the subject were stored with it. */
  events?: number;
  /** Set where an upgrade took rows as it found them: the newest event at the time. */
  adoptedAtEvent?: number;
  coverage?: Coverage;
}

/** The subject of the entries that hold a coverage. */
export const COVERAGE = 'journal coverage';

export function isJournalled(table: string): table is Journalled {
  return table in JOURNALLED;
}

export function isCovered(table: Journalled, column: string): boolean {
  return !(column in JOURNALLED[table].ignored);
}

export function subjectIdOf(table: Journalled, row: Facts): string {
  return row[JOURNALLED[table].subject] as string;
}

/** Nulls are left out, so that a new, empty column changes nothing. */
export function factsIn(table: Journalled, row: Facts): Facts {
  const facts: Facts = {};
  for (const column in row) {
    const value = row[column] ?? null;
    if (value !== null && isCovered(table, column)) facts[column] = value;
  }
  return facts;
}

export function digestOfRow(table: Journalled, row: Facts): string {
  const facts = factsIn(table, row);
  const text = JSON.stringify(facts, Object.keys(facts).sort());
  return createHash('sha256').update(text).digest('base64url').slice(0, 22);
}
