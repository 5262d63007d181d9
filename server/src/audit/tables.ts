import type { ColumnType, Generated } from 'kysely';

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
      detail: string;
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
      /** A JSON list of `[event id, digest]`. */
      entries: string;
      /** The same for entries of the journal. */
      journalEntries: string;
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
      checkpoint: string | null;
      startedAt: number;
      runAt: number | null;
      progress: number;
      finishedAt: number | null;
      report: string | null;
    };
  }
}
