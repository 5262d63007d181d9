import { evidenceApi } from '@safety/domain/evidence/api';

import { type AccessCase, STAFF } from '../../__tests__/support/access';
import { photoBytes, uploadForm } from '../../__tests__/support/media';

export const cases: AccessCase[] = [
  {
    endpoint: evidenceApi.upload,
    allowed: STAFF,
    request: async () => uploadForm(await photoBytes()),
  },
];
