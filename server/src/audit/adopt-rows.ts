import { sql } from 'kysely';

import { isPostgres } from '../platform/db/dialect';
import { insertRows } from '../platform/db/inserts';
import {
  ChangeSet,
  COVERAGE_VERSION,
  currentCoverage,
  journalEntry,
  macOf,
} from '../platform/db/journal';
import {
  COVERAGE,
  type Coverage,
  type Facts,
  JOURNALLED,
  type Journalled,
  JOURNALLED_TABLES,
} from '../platform/db/journalled';
import { fromJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { inBatches } from '../platform/jobs/each-row';
import type { Keyring } from '../platform/keyring';
import type { Platform } from '../platform/services';

const SUBJECTS_AT_ONCE = 500;

/** Each organisation's coverages, oldest first. A forged one is left for verification to name. */
async function coveragesOf(db: Database, keys: Keyring): Promise<Map<string, Coverage[]>> {
  const rows = await db
    .selectFrom('journal')
    .selectAll()
    .where('orgId', 'in', db.selectFrom('organisations').select('id'))
    .where('subjectId', '=', COVERAGE)
    .execute();
  const coverages = new Map<string, Coverage[]>();
  for (const row of rows.sort((a, b) => a.id - b.id)) {
    if (row.mac !== macOf(keys, row)) continue;
    const { coverage } = fromJson(row.content);
    if (coverage) coverages.set(row.orgId, [...(coverages.get(row.orgId) ?? []), coverage]);
  }
  return coverages;
}

async function* rowsOf(db: Database, table: Journalled, orgId: string): AsyncGenerator<Facts[]> {
  const [from, subject] = [sql.table(table), sql.ref(JOURNALLED[table].subject)];
  const { rows: subjects } = await sql<{ id: string }>`
    select distinct ${subject} as id from ${from} where "orgId" = ${orgId}`.execute(db);
  for (const batch of inBatches(subjects, SUBJECTS_AT_ONCE)) {
    const ids = batch.map(({ id }) => id);
    const page = sql<Facts>`select * from ${from} where ${subject} in (${sql.join(ids)})`;
    yield (await page.execute(db)).rows.filter((row) => row.orgId === orgId);
  }
}

async function adoptOrganisation(
  db: Database,
  keys: Keyring,
  orgId: string,
  was: Coverage['columns'],
): Promise<void> {
  const coverage = await currentCoverage(db);
  const { newest } = await db
    .selectFrom('auditEvents')
    .select((eb) => eb.fn.max('id').as('newest'))
    .executeTakeFirstOrThrow();
  for (const table of JOURNALLED_TABLES) {
    const [before, after = []] = [was[table], coverage.columns[table]];
    const added = after.filter((column) => !before?.includes(column));
    const dropped = (before ?? []).filter((column) => !after.includes(column));
    if (added.length + dropped.length === 0) continue;
    for await (const rows of rowsOf(db, table, orgId)) {
      const changes = new ChangeSet();
      for (const row of rows) {
        const set = [
          ...added.flatMap((column) => (row[column] === null ? [] : [[column, row[column]]])),
          ...dropped.map((column) => [column, null]),
        ];
        if (!before) changes.addInserted(table, row);
        else if (set.length > 0) {
          changes.add(table, row, { kind: 'update', set: Object.fromEntries(set) });
        }
      }
      const entries = changes.entries(keys, () => (before ? {} : { adoptedAtEvent: newest }));
      if (entries.length > 0) await insertRows(db, [['journal', entries]]);
    }
  }
  const last = journalEntry(keys, orgId, COVERAGE, { changes: [], coverage });
  await insertRows(db, [['journal', [last]]]);
}

/**
 * After an upgrade, adds newly covered tables and columns to the journal with their current values.
 * What was already covered is left alone, so an upgrade cannot hide a forgery.
 */
export async function adoptRows({ db, keys, log }: Platform): Promise<void> {
  const isCurrent = (coverages: Coverage[] = []): boolean =>
    coverages.some(({ version }) => version === COVERAGE_VERSION);
  // The organisations come first, so that one founded meanwhile is not seen without its coverage.
  const organisations = await db.selectFrom('organisations').select('id').execute();
  const known = await coveragesOf(db, keys);
  for (const { id } of organisations.filter(({ id }) => !isCurrent(known.get(id)))) {
    log.info({ orgId: id }, 'entering existing records in the journal');
    await db.transaction().execute(async (transaction) => {
      // Of several processes that start together, one does the work and the rest wait for it.
      if (isPostgres(db)) await sql`select pg_advisory_xact_lock(230)`.execute(transaction);
      const coverages = (await coveragesOf(transaction, keys)).get(id);
      if (isCurrent(coverages)) return;
      await adoptOrganisation(transaction, keys, id, coverages?.at(-1)?.columns ?? {});
    });
  }
}
