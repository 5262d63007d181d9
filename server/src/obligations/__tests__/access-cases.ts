import { obligationApi } from '@safety/domain/obligations/api';

import { type AccessCase, MEMBERS } from '../../__tests__/support/access';

export const cases: AccessCase[] = [{ endpoint: obligationApi.mine, allowed: MEMBERS }];
