import { dashboardApi } from '@safety/domain/dashboard/api';

import { type AccessCase, HEADS, OVERSEERS } from '../../__tests__/support/access';

export const cases: AccessCase[] = [
  { endpoint: dashboardApi.get, allowed: [...OVERSEERS, ...HEADS] },
  { endpoint: dashboardApi.trends, allowed: [...OVERSEERS, ...HEADS] },
];
