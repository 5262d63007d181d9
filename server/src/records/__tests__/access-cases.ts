import { auditApi } from '@safety/domain/audit/api';
import { recordsApi } from '@safety/domain/audit/records-api';

import { type AccessCase, HEADS, OVERSEERS } from '../../__tests__/support/access';

const READERS = [...OVERSEERS, ...HEADS];
const LEADERS = ['admin', 'leader'];
const onDay = () => ({ query: { day: '2027-03-10' } });

export const cases: AccessCase[] = [
  { endpoint: auditApi.search, allowed: READERS },
  { endpoint: recordsApi.openHazards, allowed: READERS, request: onDay },
  { endpoint: recordsApi.overdueRounds, allowed: READERS, request: onDay },
  { endpoint: recordsApi.dayTotals, allowed: READERS, request: onDay },
  { endpoint: recordsApi.integrity, allowed: LEADERS },
  { endpoint: recordsApi.saveCheckpoint, allowed: LEADERS, request: () => ({ body: {} }) },
  {
    endpoint: recordsApi.checkpointFile,
    allowed: LEADERS,
    request: async ({ plant }) => ({
      params: { hash: (await plant.leader.call(recordsApi.saveCheckpoint, { body: {} })).hash },
    }),
  },
  {
    endpoint: recordsApi.verify,
    allowed: LEADERS,
    request: () => ({ body: {} }),
    triedElsewhere: 'It starts a job, which verify.test.ts follows to its end.',
  },
];
