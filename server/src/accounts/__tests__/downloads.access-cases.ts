import { downloadApi } from '@safety/domain/common/download-api';
import { importTemplateApi } from '@safety/domain/imports/api';
import { peopleApi } from '@safety/domain/organisations/people-api';

import type { AccessCase } from '../../__tests__/support/access';

export const cases: AccessCase[] = [
  {
    endpoint: peopleApi.codeSheetFile,
    allowed: ['admin'],
    request: () => ({ params: { key: 'unknown' } }),
    triedElsewhere: 'It needs a sheet, which downloads.test.ts makes.',
  },
  {
    endpoint: downloadApi.link,
    allowed: ['admin'],
    request: () => ({ body: { route: importTemplateApi.staff.path, name: 'staff.xlsx' } }),
  },
  {
    endpoint: downloadApi.file,
    open: 'Its address is signed, and names a session that is checked',
  },
];
