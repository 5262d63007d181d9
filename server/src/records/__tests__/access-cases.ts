import { auditApi } from '@safety/domain/audit/api';

import { type AccessCase, HEADS, OVERSEERS } from '../../__tests__/support/access';

export const cases: AccessCase[] = [
  { endpoint: auditApi.search, allowed: [...OVERSEERS, ...HEADS] },
];
