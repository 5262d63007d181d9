import type { AuditFilter } from '@safety/domain/audit/api';
import type { ReactNode } from 'react';

export function ExportEvents(_props: { filter: AuditFilter }): ReactNode {
  return null;
}
