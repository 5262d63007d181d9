import type { Json } from '../../platform/db/json';

interface TeamSignature {
  byId: string;
  byName: string;
  at: string;
  signatureId: string;
}

declare module '../../platform/db/tables' {
  interface Tables {
    teamInspections: {
      id: string;
      orgId: string;
      title: string;
      leaderId: string;
      /** With the leader. The conclusion adds whoever else walked a part. */
      memberIds: Json<string[]>;
      taskIds: Json<string[]>;
      startDate: string;
      dueDate: string;
      createdAt: number;
      conclusion: string | null;
      /** The findings as of the conclusion, so that none is added to what was signed. */
      hazardIds: Json<string[]> | null;
      signatures: Json<TeamSignature[]>;
      cancelReason: string | null;
      reviewAt: number | null;
      version: number;
    };
  }
}
