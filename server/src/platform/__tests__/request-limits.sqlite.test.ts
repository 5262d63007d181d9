import { accountApi } from '@safety/domain/accounts/api';
import { MINUTE } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, PASSWORD } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

test('requests are limited by account and sign-ins by address, each for a minute', async () => {
  const server = await startServer({ env: { REQUESTS_A_MINUTE: '3', SIGN_INS_A_MINUTE: '2' } });
  onTestFinished(() => server.close());
  const [eager, neighbour] = [await createOrganisation(server), await createOrganisation(server)];
  const signIn = () =>
    server.anonymous.call(accountApi.signIn, { body: { login: eager.phone, password: PASSWORD } });
  await refused(signIn(), 429, 'too_many_requests');
  await Promise.all([eager.call(accountApi.me), eager.call(accountApi.me)]);
  const response = await eager.send(accountApi.me);
  expect([response.status, response.headers.get('retry-after')]).toEqual([429, '60']);
  await neighbour.call(accountApi.me);

  server.clock.advance(MINUTE);
  await Promise.all([eager.call(accountApi.me), signIn()]);
});
