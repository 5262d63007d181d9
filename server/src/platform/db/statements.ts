import { isDeepStrictEqual } from 'node:util';

import { type Expression, expressionBuilder, type Kysely, sql, type SqlBool } from 'kysely';

import type { Keyring } from '../keyring';
import { isDuplicateRow, lockingRows, SAME_PLAN } from './dialect';
import { DuplicateIn, insertRows } from './inserts';
import { changesCoveredColumns, ChangeSet, journalInserts, withStorableText } from './journal';
import { isJournalled, type Journalled } from './journalled';
import type { Database } from './tables';
import {
  type Amendment,
  IDS_A_STATEMENT,
  type Insert,
  type Lock,
  LostRace,
  type RowWrite,
} from './writes';

type AnyTables = Record<string, Record<string, unknown>>;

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
  const result = await db
    .updateTable(write.table)
    .set(write.set)
    .where(where)
    .executeTakeFirst()
    .catch((error: unknown) => {
      throw isDuplicateRow(error) ? new LostRace(write.table) : error;
    });
  if (write.mustMatch && result.numUpdatedRows === 0n) throw new LostRace(write.table);
}

/** Locks and reads the rows first, then changes just those, so that the journal misses none. */
async function amendJournalled(
  db: Kysely<AnyTables>,
  write: Amendment,
  changes: ChangeSet,
): Promise<void> {
  const query = db.selectFrom(write.table).selectAll().where(matching(write.where));
  const rows = await lockingRows(db, query).execute();
  if (write.mustMatch && rows.length === 0) throw new LostRace(write.table);
  for (const row of rows) changes.addAmended(write.table as Journalled, row, write);
  const ids = rows.map(({ id }) => id);
  while (ids.length > 0)
    await amend(db, { ...write, where: { id: ids.splice(0, IDS_A_STATEMENT) } });
}

async function lockRows(db: Kysely<AnyTables>, { table, where }: Lock): Promise<void> {
  const query = db
    .selectFrom(table)
    .select(sql`1`.as('found'))
    .where(matching(where));
  const rows = await lockingRows(db, query).execute();
  if (rows.length === 0) throw new LostRace(table);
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

/** A decision that only changes rows by id, and does not mind if they have gone. */
function plainUpdate([write, ...more]: readonly RowWrite[] = []): Amendment | null {
  const isPlain = write?.kind === 'update' && !write.mustMatch && write.where.id && !more.length;
  return isPlain ? write : null;
}

/** Makes one of neighbouring decisions that differ only in their row, as a sweep's often do. */
function joined(decisions: (readonly RowWrite[])[]): (readonly RowWrite[])[] {
  const withIds = (write: Amendment, id: unknown[]): RowWrite => ({
    ...write,
    where: { ...write.where, id },
  });
  const fewer: (readonly RowWrite[])[] = [];
  for (const writes of decisions) {
    const [last, next] = [plainUpdate(fewer.at(-1)), plainUpdate(writes)];
    if (last && next && isDeepStrictEqual(withIds(last, []), withIds(next, []))) {
      fewer[fewer.length - 1] = [withIds(last, [last.where.id, next.where.id].flat())];
    } else fewer.push(writes);
  }
  return fewer;
}

/**
 * Applies the writes in the order given, and enters changes to journalled tables in the journal.
 * Inserts are held back to share a statement, but never past another write to their table.
 * Foreign keys are checked at commit.
 */
export async function applyWrites(
  transaction: Database,
  keys: Keyring,
  ...decisions: (readonly RowWrite[])[]
): Promise<void> {
  const db = transaction as unknown as Kysely<AnyTables>;
  const all = joined(decisions).flat().map(withStorableText);
  const changes = new ChangeSet();
  const held: Insert[] = [];
  const heldTables = new Set<string>();
  for (const write of all) {
    if (write.kind === 'revision') continue;
    if (write.kind === 'insert') {
      held.push(write);
      heldTables.add(write.table);
      if (isJournalled(write.table)) changes.addInserted(write.table, write.row);
      continue;
    }
    if (heldTables.has(write.table)) {
      await insertAll(transaction, held.splice(0));
      heldTables.clear();
    }
    if (write.kind === 'lock') await lockRows(db, write);
    else if (changesCoveredColumns(write)) await amendJournalled(db, write, changes);
    else await amend(db, write);
  }
  const entries = await journalInserts(transaction, keys, changes, all);
  await insertAll(transaction, [...held, ...entries]);
  const revised = [
    ...new Set(all.flatMap((write) => (write.kind === 'revision' ? write.orgId : []))),
  ];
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
