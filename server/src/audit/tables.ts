import type { Checkpoint, IntegrityReport } from '@safety/domain/audit/integrity';
import type { ColumnType, Generated } from 'kysely';

import type { Json } from '../platform/db/json';

/** What a seal holds of one event, or of one entry of the journal. */
export type Entry = [id: number, digest: string];

declare module '../platform/db/tables' {
  interface Tables {
    auditEvents: {
      id: Generated<number>;
      orgId: string;
      entity: string;
      entityId: string;
      action: string;
      actorId: string | null;
      actorName: string | null;
      subject: string;
      departmentId: string | null;
      areaId: string | null;
      at: number;
      detail: Json<Record<string, unknown>>;
      searchText: string;
      /** Written for the index, and never read back. */
      terms: ColumnType<unknown, string, never>;
    };
    /** Filled by a trigger on `auditEvents`. */
    unsealedEvents: { orgId: string; eventId: number };
    /** Filled by a trigger on `journal`. */
    unsealedJournal: { orgId: string; entryId: number };
    auditSeals: {
      orgId: string;
      /** From 1, with no gaps. */
      number: number;
      /** How many events this seal and those before it hold. */
      events: number;
      sealedAt: number;
      entries: Json<Entry[]>;
      journalEntries: Json<Entry[]>;
      /** 0 in a seal that holds no event. */
      lastEventId: number;
      hash: string;
      signature: string;
    };
    /** An organisation's latest check that was asked for in the app. */
    verifications: {
      id: string;
      orgId: string;
      askerId: string;
      askerName: string;
      checkpoint: Json<Checkpoint> | null;
      startedAt: number;
      runAt: number | null;
      progress: number;
      finishedAt: number | null;
      report: Json<IntegrityReport> | null;
    };
  }
}
