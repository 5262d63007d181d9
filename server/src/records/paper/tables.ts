import type { Language } from '@safety/domain/common/language';

declare module '../../platform/db/tables' {
  interface Tables {
    exports: {
      id: string;
      orgId: string;
      askerId: string;
      /** An `ExportRequest` as JSON. */
      request: string;
      language: Language;
      name: string;
      runAt: number | null;
      /** Only the latest try may report progress or finish. */
      tries: number;
      progress: number | null;
      failure: string | null;
      /** Set when it ends, well or badly. */
      expiresAt: number | null;
    };
  }
}
