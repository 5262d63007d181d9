import { accountApi as api } from '@safety/domain/accounts/api';
import { authenticatorApi, signInsApi } from '@safety/domain/accounts/security-api';

import { type AccessCase, SIGNED_IN } from '../../__tests__/support/access';

const triedElsewhere =
  'It would end or change the standing sign-ins; see the tests beside this file';

export const cases: AccessCase[] = [
  { endpoint: api.signIn, open: 'A password, throttled' },
  { endpoint: api.redeemInvite, open: 'A single-use code, throttled' },
  { endpoint: api.refresh, open: 'A signed refresh token' },
  { endpoint: api.me, allowed: SIGNED_IN },
  { endpoint: api.setLanguage, allowed: SIGNED_IN, request: () => ({ body: { language: 'en' } }) },
  { endpoint: api.signOut, allowed: SIGNED_IN, triedElsewhere },
  { endpoint: api.changePassword, allowed: SIGNED_IN, triedElsewhere },
  { endpoint: api.join, allowed: SIGNED_IN, triedElsewhere },
  { endpoint: signInsApi.list, allowed: SIGNED_IN },
  { endpoint: signInsApi.end, allowed: SIGNED_IN, triedElsewhere },
  { endpoint: authenticatorApi.status, allowed: SIGNED_IN },
  { endpoint: authenticatorApi.newKey, allowed: SIGNED_IN },
  { endpoint: authenticatorApi.turnOn, allowed: SIGNED_IN, triedElsewhere },
  { endpoint: authenticatorApi.turnOff, allowed: SIGNED_IN, triedElsewhere },
];
