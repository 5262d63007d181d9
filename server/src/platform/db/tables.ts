import type { Generated, Insertable, Kysely, Selectable } from 'kysely';

import type { EntryContent } from './journalled';
import type { Json } from './json';

/**
 * Each feature adds its own tables to this interface in its `tables.ts`.
 * Instants are epoch milliseconds, money is fen, and lists and objects are `Json`.
 */
export interface Tables {
  counters: { name: string; value: number; expiresAt: number | null };
  /** Every change to a row of a hazard, round or alarm. */
  journal: {
    id: Generated<number>;
    orgId: string;
    subjectId: string;
    content: Json<EntryContent>;
    mac: string;
  };
  storedAnswers: {
    owner: string;
    key: string;
    /** The id that the client gave to what it made, which also identifies a repeat. */
    madeId: string | null;
    fingerprint: string;
    answer: string;
    at: number;
  };
}

export type TableName = keyof Tables;
export type Row<T extends TableName> = Selectable<Tables[T]>;
export type NewRow<T extends TableName> = Insertable<Tables[T]>;
export type Database = Kysely<Tables>;
