import { isDeepStrictEqual } from 'node:util';

import { type Expression, expressionBuilder, type Kysely, sql, type SqlBool } from 'kysely';

import type { Keyring } from '../keyring';
import { isDuplicateRow, isPostgres, SAME_PLAN } from './dialect';
import { DuplicateIn, insertRows } from './inserts';
import { changesCoveredColumns, ChangeSet, journalInserts, withStorableText } from './journal';
import { isJournalled, type Journalled } from './journalled';
import type { Database } from './tables';
import { type Amendment, IDS_A_STATEMENT, type Insert, LostRace, type Write } from './writes';

type AnyTables = Record<string, Record<string, unknown>>;

/**
 * Tables whose rows make up an organisation's cached directory. Writing to one raises the
 * organisation's revision, so no process can go on granting access from a stale copy.
 */
const DIRECTORY_TABLES = new Set([
  'memberships',
  'departments',
  'areas',
  'jobTypes',
  'escalationSteps',
]);

function revisedOrganisation(write: Write): string[] {
  const values = write.kind === 'insert' ? write.row : write.where;
  if (write.table === ('organisations' as string)) return [values.id as string];
  if (!DIRECTORY_TABLES.has(write.table) || 'keepsRevision' in write) return [];
  if (typeof values.orgId !== 'string') throw new Error(`A write to ${write.table} needs an orgId`);
  return [values.orgId];
}

function matching(where: Amendment['where']): Expression<SqlBool> {
  const eb = expressionBuilder<AnyTables, string>();
  return eb.and(
    Object.entries(where).map(([column, value]) => {
      if (!Array.isArray(value)) return eb(sql.ref(column), value === null ? 'is' : '=', value);
      return value.length > 0 ? eb(sql.ref(column), 'in', value) : sql<SqlBool>`1 = 0`;
    }),
  );
}

async function amend(db: Kysely<AnyTables>, write: Amendment): Promise<void> {
  const where = matching(write.where);
  if (!write.set) {
    await db.deleteFrom(write.table).where(where).execute();
    return;
  }
  const result = await db.updateTable(write.table).set(write.set).where(where).executeTakeFirst();
  if (write.mustMatch && result.numUpdatedRows === 0n) throw new LostRace(write.table);
}

/** Locks and reads the rows first, then changes just those, so that the journal misses none. */
async function amendJournalled(
  db: Kysely<AnyTables>,
  write: Amendment,
  changes: ChangeSet,
): Promise<void> {
  const query = db.selectFrom(write.table).selectAll().where(matching(write.where));
  const rows = await (isPostgres(db) ? query.forNoKeyUpdate() : query).execute();
  if (write.mustMatch && rows.length === 0) throw new LostRace(write.table);
  for (const row of rows) changes.addAmended(write.table as Journalled, row, write);
  const ids = rows.map(({ id }) => id);
  while (ids.length > 0)
    await amend(db, { ...write, where: { id: ids.splice(0, IDS_A_STATEMENT) } });
}

async function insertAll(db: Database, inserts: Insert[]): Promise<void> {
  const tables = new Map<string, Insert['row'][]>();
  for (const { table, row } of inserts) {
    if (tables.has(table)) tables.get(table)?.push(row);
    else tables.set(table, [row]);
  }
  try {
    await insertRows(db, [...tables]);
  } catch (error) {
    if (!(error instanceof DuplicateIn)) throw error;
    const culprit = inserts.find(({ table }) => table === error.table);
    throw culprit?.ifDuplicate?.() ?? new LostRace(error.message);
  }
}

function covers({ table, where }: Amendment, { table: into, row }: Insert): boolean {
  return (
    table === into &&
    Object.entries(where).every(([column, value]) =>
      Array.isArray(value) ? value.includes(row[column]) : value === (row[column] ?? null),
    )
  );
}

/** A decision that only changes rows by id, and does not mind if they have gone. */
function plainUpdate([write, ...more]: readonly Write[] = []): Amendment | null {
  const isPlain = write?.kind === 'update' && !write.mustMatch && write.where.id && !more.length;
  return isPlain ? write : null;
}

/** Makes one of neighbouring decisions that differ only in their row, as a sweep's often do. */
function joined(decisions: (readonly Write[])[]): (readonly Write[])[] {
  const withIds = (write: Amendment, id: unknown[]): Write => ({
    ...write,
    where: { ...write.where, id },
  });
  const fewer: (readonly Write[])[] = [];
  for (const writes of decisions) {
    const [last, next] = [plainUpdate(fewer.at(-1)), plainUpdate(writes)];
    if (last && next && isDeepStrictEqual(withIds(last, []), withIds(next, []))) {
      fewer[fewer.length - 1] = [withIds(last, [last.where.id, next.where.id].flat())];
    } else fewer.push(writes);
  }
  return fewer;
}

/**
 * Runs each decision's writes as if one decision followed another, in as few statements as it can:
 * inserts wait for each other, unless a later decision would change one of their rows. Foreign
 * keys are checked at commit. Changes to journalled tables are entered in the journal.
 */
export async function applyWrites(
  transaction: Database,
  keys: Keyring,
  ...decisions: (readonly Write[])[]
): Promise<void> {
  const db = transaction as unknown as Kysely<AnyTables>;
  let waiting: Insert[] = [];
  const changes = new ChangeSet();
  // Inserts are noted as they are stored, so that the journal has each row's changes in order.
  const noteWaiting = (): void => {
    for (const { table, row } of waiting) if (isJournalled(table)) changes.addInserted(table, row);
  };
  for (const decision of joined(decisions)) {
    const writes = decision.map(withStorableText);
    for (const write of writes) {
      if (write.kind === 'insert') continue;
      if (waiting.some((insert) => covers(write, insert))) {
        noteWaiting();
        await insertAll(transaction, waiting);
        waiting = [];
      }
      const amending = changesCoveredColumns(write)
        ? amendJournalled(db, write, changes)
        : amend(db, write);
      await amending.catch((error: unknown) => {
        throw isDuplicateRow(error) ? new LostRace(write.table) : error;
      });
    }
    for (const write of writes) if (write.kind === 'insert') waiting.push(write);
  }
  noteWaiting();
  const all = decisions.flat();
  await insertAll(transaction, [
    ...waiting,
    ...(await journalInserts(transaction, keys, changes, all)),
  ]);
  const revised = [...new Set(all.flatMap(revisedOrganisation))];
  if (revised.length === 0) return;
  await db
    .updateTable('organisations')
    .set({ revision: sql`revision + 1` })
    .where('id', 'in', revised)
    .execute();
}

/** Takes `count` values from a counter and returns the first. */
export async function drawNumbers(
  db: Database,
  counter: { name: string; expiresAt?: number },
  count: number,
): Promise<number> {
  const { value } = await db
    .insertInto('counters')
    .values({ name: counter.name, value: count, expiresAt: counter.expiresAt ?? null })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb('counters.value', '+', count) })),
    )
    .returning('value')
    .modifyEnd(sql.raw(SAME_PLAN))
    .executeTakeFirstOrThrow();
  return value - count + 1;
}
