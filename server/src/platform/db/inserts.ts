import { CompiledQuery } from 'kysely';

import { isDuplicateRow, isPostgres, SAME_PLAN } from './dialect';
import type { Database } from './tables';

/** The bulk-insert part of the dialect. The number of statements is what a write costs. */

type Rows = readonly Record<string, unknown>[];

export class DuplicateIn extends Error {
  constructor(readonly table: string | undefined) {
    super(`A row repeats a unique value in ${table}`);
  }
}

function columnsOf(rows: Rows): string[] {
  const columns = new Set<string>();
  for (const row of rows) for (const name in row) if (row[name] !== undefined) columns.add(name);
  return [...columns];
}

const quoted = (names: string[]): string => names.map((name) => `"${name}"`).join(', ');

async function run(db: Database, text: string, values: unknown[], table?: string): Promise<void> {
  try {
    await db.executeQuery(CompiledQuery.raw(text, values));
  } catch (error) {
    if (!isDuplicateRow(error)) throw error;
    throw new DuplicateIn(table ?? (error as { table?: string }).table);
  }
}

/** One round trip for every table, each table's rows travelling as one JSON parameter. */
function intoPostgres(db: Database, tables: [string, Rows][]): Promise<void> {
  const parts = tables.map(([table, rows], index) => {
    const columns = quoted(columnsOf(rows));
    return `t${index} as (insert into "${table}" (${columns})
      select ${columns} from json_populate_recordset(null::"${table}", $${index + 1}))`;
  });
  const values = tables.map(([, rows]) => asParameter(rows));
  return run(db, `with ${parts.join(', ')} select 1 ${SAME_PLAN}`, values);
}

/** Half of an emoji comes out as an escape that PostgreSQL refuses. */
function asParameter(rows: Rows): string {
  return JSON.stringify(rows, (_, value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

/** SQLite has no round trips, and runs one cached statement for each row fastest. */
async function intoSqlite(db: Database, tables: [string, Rows][]): Promise<void> {
  for (const [table, rows] of tables) {
    const columns = columnsOf(rows);
    const text = `insert into "${table}" (${quoted(columns)}) values (${columns.map(() => '?').join()})`;
    for (const row of rows)
      await run(
        db,
        text,
        columns.map((name) => row[name] ?? null),
        table,
      );
  }
}

/** Table and column names come from the code's own types, never from input. */
export async function insertRows(
  db: Database,
  tables: [table: string, rows: Rows][],
): Promise<void> {
  if (tables.length > 0) await (isPostgres(db) ? intoPostgres : intoSqlite)(db, tables);
}
