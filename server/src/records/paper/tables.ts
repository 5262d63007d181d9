import type { ExportRequest } from '@safety/domain/audit/paper-api';
import type { Language } from '@safety/domain/common/language';

import type { Json } from '../../platform/db/json';

declare module '../../platform/db/tables' {
  interface Tables {
    exports: {
      id: string;
      orgId: string;
      askerId: string;
      request: Json<ExportRequest>;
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
