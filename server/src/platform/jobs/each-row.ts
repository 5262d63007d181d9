import { setImmediate } from 'node:timers/promises';

import { LostRace } from '../db/writes';

const ROWS_AT_A_TIME = 100;
const IDS_NAMED = 20;

/** The rows that a sweep could not handle. It did all the others. */
class RowsFailed extends Error {
  constructor(readonly errors: Map<string, unknown>) {
    const ids = [...errors.keys()].slice(0, IDS_NAMED).join(', ');
    super(`${errors.size} rows failed: ${ids}`, { cause: [...errors.values()][0] });
  }
}

export function inBatches<T>(items: readonly T[], size = ROWS_AT_A_TIME): T[][] {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, at) => items.slice(at * size, (at + 1) * size));
}

function idOf(row: unknown): string {
  return String((Object(row) as { id?: unknown }).id ?? row);
}

/**
 * Does `work` for every row, so that one that throws stops no other, and only then throws
 * `RowsFailed`. A row that someone else changed first is left for the next run. Calls can nest.
 */
export async function eachRow<Row>(
  rows: readonly Row[],
  work: (row: Row) => Promise<unknown>,
  atOnce = ROWS_AT_A_TIME,
): Promise<void> {
  const errors = new Map<string, unknown>();
  async function attempt(row: Row): Promise<void> {
    try {
      await work(row);
    } catch (error) {
      if (error instanceof RowsFailed) error.errors.forEach((each, id) => errors.set(id, each));
      else if (!(error instanceof LostRace)) errors.set(idOf(row), error);
    }
  }
  for (const batch of inBatches(rows, atOnce)) {
    await Promise.all(batch.map(attempt));
    // SQLite never yields by itself, and requests are waiting.
    await setImmediate();
  }
  if (errors.size > 0) throw new RowsFailed(errors);
}

/** `eachRow` over whatever `load` finds, until it finds only rows that have failed. */
export async function drainRows<Row extends { id: string }>(
  load: (limit: number) => Promise<Row[]>,
  work: (row: Row) => Promise<unknown>,
): Promise<void> {
  const errors = new Map<string, unknown>();
  for (;;) {
    const rows = (await load(ROWS_AT_A_TIME + errors.size)).filter(({ id }) => !errors.has(id));
    if (rows.length === 0) break;
    await eachRow(rows, work).catch((failed: RowsFailed) =>
      failed.errors.forEach((error, id) => errors.set(id, error)),
    );
  }
  if (errors.size > 0) throw new RowsFailed(errors);
}

/** For what many rows of a sweep share, such as their organisation's directory. */
export function oncePerKey<T>(load: (key: string) => Promise<T>): (key: string) => Promise<T> {
  const loaded = new Map<string, Promise<T>>();
  return (key) => {
    const value = loaded.get(key) ?? load(key);
    loaded.set(key, value);
    return value;
  };
}
