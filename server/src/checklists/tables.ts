import type { Point } from '@safety/domain/checklists/point';

import type { Json } from '../platform/db/json';

declare module '../platform/db/tables' {
  interface Tables {
    checklists: {
      id: string;
      orgId: string;
      /** These three are its newest version's. */
      title: string;
      pointCount: number;
      version: number;
      createdAt: number;
      updatedAt: number;
      archivedAt: number | null;
      /** Changes whenever a template takes it up, so that an edit at that moment starts again. */
      lastUse: string | null;
    };
    /** Append-only. */
    checklistVersions: {
      checklistId: string;
      version: number;
      title: string;
      points: Json<Point[]>;
      savedAt: number;
      savedByName: string;
    };
  }
}
