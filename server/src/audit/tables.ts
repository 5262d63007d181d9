import type { Generated } from 'kysely';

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
      at: number;
      detail: string;
      searchText: string;
    };
  }
}
