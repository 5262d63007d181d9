import { paperApi } from '@safety/domain/audit/paper-api';

import { type AccessCase, OVERSEERS } from '../../__tests__/support/access';

async function officersExport({ plant, server }) {
  const { id } = await plant.officer.call(paperApi.start, { body: { kind: 'ledger' } });
  await server.sweep();
  return { params: { id } };
}

export const cases: AccessCase[] = [
  {
    endpoint: paperApi.start,
    allowed: [...OVERSEERS, 'head'],
    request: async ({ plant }) => ({
      body: { kind: 'dossier', hazardId: (await plant.hazard()).id },
    }),
    triedElsewhere: 'It starts a job, which paper.test.ts follows to its end.',
  },
  { endpoint: paperApi.get, allowed: ['officer'], request: officersExport },
  { endpoint: paperApi.file, allowed: ['officer'], request: officersExport },
];
