import { sql } from 'kysely';

import { macOf } from '../../platform/db/journal';
import {
  digestOfRow,
  type Facts,
  factsIn,
  JOURNALLED,
  type Journalled,
  JOURNALLED_TABLES,
  type RowChange,
  subjectIdOf,
} from '../../platform/db/journalled';
import { fromJson } from '../../platform/db/json';
import type { Row } from '../../platform/db/tables';
import { checkAdoptedHazards } from './adopted-hazards';
import { aboutRow } from './findings';
import { type Mismatch, type Replay, RowSet } from './row-set';
import type { VerifyRun } from './run';

const SUBJECTS_AT_ONCE = 100;

type Entries = Row<'journal'>[];

function differing(table: Journalled, sealed: Facts, found: Facts, columns: string[]): Mismatch[] {
  return columns
    .filter((column) => (sealed[column] ?? null) !== (found[column] ?? null))
    .map((column) => ({
      problem: 'row_differs',
      table,
      row: sealed,
      difference: { column, sealed: sealed[column], found: found[column] },
    }));
}

/**
 * Applies a change, unless its recorded starting values differ from what earlier changes produced.
 */
function apply(rows: RowSet, change: RowChange): Mismatch | undefined {
  const { kind, table, id, set, before = {}, digest } = change;
  const row = rows.get(table, id);
  if (kind === 'insert') {
    if (row) return { problem: 'row_missing', table, row };
    return void rows.set(table, { ...set });
  }
  if (!row) return { problem: 'row_added', table, row: { id, ...set } };
  const [overwritten] = differing(table, row, before, Object.keys(before));
  const isAltered = digest !== undefined && digest !== digestOfRow(table, row);
  if (kind === 'delete') rows.delete(table, id);
  else rows.set(table, { ...row, ...set });
  return overwritten ?? (isAltered ? { problem: 'row_was_altered', table, row } : undefined);
}

function replay({ keys }: VerifyRun, entries: Entries): Replay {
  const told: Replay = {
    rows: new RowSet(),
    adopted: { rows: new RowSet(), atEvent: 0 },
    events: 0,
  };
  const seen = new Set<string>();
  for (const entry of entries) {
    if (entry.mac !== macOf(keys, entry) || seen.has(entry.mac)) {
      return { ...told, mismatch: { problem: 'journal_forged' } };
    }
    seen.add(entry.mac);
    const { changes, events = 0, adoptedAtEvent } = fromJson(entry.content);
    told.events += events;
    for (const change of changes) {
      const mismatch = apply(told.rows, change);
      told.mismatch ??= mismatch;
      if (adoptedAtEvent === undefined) continue;
      apply(told.adopted.rows, change);
      told.adopted.atEvent = adoptedAtEvent;
    }
  }
  return told;
}

function compare(told: Replay, stored: RowSet): Mismatch | undefined {
  // A digest cannot say what differed, so name a value that still differs, if there is one.
  if (told.mismatch && told.mismatch.problem !== 'row_was_altered') return told.mismatch;
  for (const [table, sealed] of told.rows) {
    const row = stored.get(table, sealed.id);
    if (!row) return { problem: 'row_missing', table, row: sealed };
    const found = factsIn(table, row);
    const [mismatch] = differing(table, sealed, found, Object.keys({ ...sealed, ...found }));
    if (mismatch) return mismatch;
  }
  for (const [table, row] of stored) {
    if (!told.rows.get(table, row.id)) return { problem: 'row_added', table, row };
  }
  return told.mismatch;
}

async function entriesOf({ db, orgId }: VerifyRun, ids: string[]): Promise<Map<string, Entries>> {
  const rows = await db
    .selectFrom('journal')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('subjectId', 'in', ids)
    .execute();
  const entries = new Map(ids.map((id): [string, Entries] => [id, []]));
  for (const row of rows.sort((a, b) => a.id - b.id)) entries.get(row.subjectId)?.push(row);
  return entries;
}

async function storedRows(
  { db, orgId }: VerifyRun,
  replays: Map<string, Replay>,
): Promise<Map<string, RowSet>> {
  const ids = [...replays.keys()];
  const stored = new Map(ids.map((id) => [id, new RowSet()]));
  for (const table of JOURNALLED_TABLES) {
    const { subject } = JOURNALLED[table];
    const { rows } = await sql<Facts>`select * from ${sql.table(table)}
      where ${sql.ref(subject)} in (${sql.join(ids)})`.execute(db);
    for (const row of rows) {
      const id = subjectIdOf(table, row);
      // A hazard shows its attempts and files even if their `orgId` was altered, so those are
      // checked too. Its alerts may really belong to another organisation, such as a government's.
      const isShown =
        subject !== 'id' && table !== 'alerts' && replays.get(id)?.rows.get('hazards', id);
      if (row.orgId === orgId || isShown) stored.get(id)?.set(table, row);
    }
  }
  return stored;
}

/** Compares every row of these hazards, rounds or alarms with their journal. */
export async function checkSubjects(run: VerifyRun, ids: string[]): Promise<Replay[]> {
  const entries = await entriesOf(run, ids);
  const replays = new Map([...entries].map(([id, each]) => [id, replay(run, each)]));
  const stored = await storedRows(run, replays);
  const verified: Replay[] = [];
  for (const [id, told] of replays) {
    const mismatch = compare(told, stored.get(id) ?? new RowSet());
    if (!mismatch) {
      verified.push(told);
      continue;
    }
    const latest = await entriesOf(run, [id]);
    const changedMeanwhile = latest.get(id)?.length !== entries.get(id)?.length;
    if (!changedMeanwhile) throw await aboutRow(run, id, told.rows, mismatch);
    verified.push(...(await checkSubjects(run, [id])));
  }
  await checkAdoptedHazards(run, verified);
  return verified;
}

/** Subjects that have rows and no journal at all. */
async function checkNoneUnknown(run: VerifyRun, table: Journalled): Promise<void> {
  const { db, orgId } = run;
  const subject = sql.ref(`stored.${JOURNALLED[table].subject}`);
  const { rows } = await sql<{ id: string }>`
    select ${subject} as id from ${sql.table(table)} as stored where "orgId" = ${orgId}
    and not exists (select 1 from journal where "orgId" = ${orgId} and "subjectId" = ${subject})
    limit 1`.execute(db);
  for (const { id } of rows) await checkSubjects(run, [id]);
}

/** Screens and papers read rows, so each must say what the server last wrote to it. */
export async function checkRows(run: VerifyRun): Promise<void> {
  const { db, orgId, verified } = run;
  const subjects = db
    .selectFrom('journal')
    .select('subjectId')
    .distinct()
    .where('orgId', '=', orgId)
    .orderBy('subjectId')
    .limit(SUBJECTS_AT_ONCE);
  for (let page = await subjects.execute(); page.length > 0;) {
    const ids = page.map(({ subjectId }) => subjectId);
    for (const { rows } of await checkSubjects(run, ids)) {
      verified.hazards += rows.of('hazards').length;
      verified.rounds += rows.of('tasks').length;
      verified.alarms += rows.of('alarms').length;
      verified.alerts += rows.of('alerts').length;
    }
    await run.pause();
    page = await subjects.where('subjectId', '>', ids.at(-1) ?? '').execute();
  }
  for (const table of JOURNALLED_TABLES) {
    await checkNoneUnknown(run, table);
    await run.pause();
  }
}
