import type { Finding } from '@safety/domain/audit/integrity';

import { type Facts, type Journalled, JOURNALLED_TABLES } from '../../platform/db/journalled';

/** The rows of one hazard, round or alarm, by table and id. */
export class RowSet {
  readonly #tables: Partial<Record<Journalled, Map<unknown, Facts>>> = {};

  get(table: Journalled, id: unknown): Facts | undefined {
    return this.#tables[table]?.get(id);
  }

  set(table: Journalled, row: Facts): void {
    (this.#tables[table] ??= new Map()).set(row.id, row);
  }

  delete(table: Journalled, id: unknown): void {
    this.#tables[table]?.delete(id);
  }

  of(table: Journalled): Facts[] {
    return [...(this.#tables[table]?.values() ?? [])];
  }

  *[Symbol.iterator](): Iterator<[Journalled, Facts]> {
    for (const table of JOURNALLED_TABLES) for (const row of this.of(table)) yield [table, row];
  }
}

/** Something wrong with a subject's rows, before it is put into words. */
export interface Mismatch {
  problem: Finding['problem'];
  table?: Journalled;
  row?: Facts;
  difference?: { column: string; sealed: unknown; found: unknown };
}

/** One subject's rows as rebuilt from its journal, up to the first mismatch. */
export interface Replay {
  rows: RowSet;
  /** The rows as an upgrade first found them, and the newest event at that time. */
  adopted: { rows: RowSet; atEvent: number };
  events: number;
  mismatch?: Mismatch;
}
