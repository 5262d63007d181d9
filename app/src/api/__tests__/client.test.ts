/** @jest-environment node */
import type { ServerResponse } from 'node:http';

import { notAMember, notSignedIn, refreshRefused } from '@safety/domain/accounts/refusals';
import { organisationApi } from '@safety/domain/organisations/api';
import { nameTaken } from '@safety/domain/organisations/refusals';

import { serverNow } from '@/lib/time/clock';
import { persistQueries, queryClient } from '@/stores/query-cache';
import {
  beginSession,
  chooseOrganisation,
  restoreSession,
  selectScope,
  setServer,
  signOut,
  useSession,
} from '@/stores/session';

import { call, download } from '../client';
import { keepSignIn, readSignIn } from '../sign-in';
import { answer, Loopback, person, refuse } from './loopback';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => require('node:crypto').randomFillSync(bytes),
}));

let server: Loopback;

async function signInAs(name: string, ...orgIds: string[]) {
  server.routes['/me'] = (_, response) => answer(response, person(name, ...orgIds));
  await beginSession({ token: `${name}-1`, refreshToken: `${name}-refresh-1` });
}

const create = () => call(organisationApi.createJobType, { body: { name: 'Welder' } });

function expireFirstToken() {
  server.routes['/job-types'] = ({ headers }, response) =>
    headers.authorization === 'Bearer li-1'
      ? refuse(response, notSignedIn())
      : answer(response, {});
}

const nextRequest = (path: string) =>
  new Promise<ServerResponse>((arrived) => {
    server.routes[path] = (_, response) => arrived(response);
  });

beforeEach(async () => {
  server = new Loopback();
  useSession.setState({ status: 'signed-out' });
  setServer(await server.start());
  await signInAs('li', 'plant');
});

afterEach(() => {
  jest.useRealTimers();
  server.stop();
});

describe('retries', () => {
  test('a dropped connection and a 5xx are retried under one idempotency key', async () => {
    server.routes['/job-types'] = (_, response) => {
      const tries = server.heard('/job-types').length;
      if (tries === 1) response.destroy();
      else answer(response, { id: 'welder' }, tries === 2 ? 503 : 201);
    };
    await expect(create()).resolves.toEqual({ id: 'welder' });
    const [first, ...later] = server.heard('/job-types').map(({ headers }) => headers);
    expect(first).toMatchObject({
      authorization: 'Bearer li-1',
      'x-org-id': 'plant',
      'idempotency-key': expect.stringMatching(/^[0-9a-f]{32}$/),
    });
    expect(later).toEqual([first, first]);
  });

  test('a refusal is not retried, and keeps its code, message and field', async () => {
    server.routes['/job-types'] = (_, response) => refuse(response, nameTaken('Welder'));
    await expect(create()).rejects.toMatchObject({
      status: 409,
      code: 'name_taken',
      field: 'name',
      message: '“Welder” already exists.',
    });
    expect(server.heard('/job-types')).toHaveLength(1);
  });

  test('a Wi-Fi sign-in page is not taken for success', async () => {
    server.routes['/job-types'] = (_, response) => response.end('<html>Accept our terms</html>');
    await expect(create()).rejects.toMatchObject({ code: 'offline' });
  });

  test('a retry never goes out as the next person', async () => {
    const arriving = nextRequest('/job-types');
    const outcome = create().catch((error) => error);
    const response = await arriving;
    await signOut();
    await signInAs('wang', 'plant');
    response.destroy();
    expect(await outcome).toMatchObject({ code: 'sign_in_changed' });
    expect(server.heard('/job-types')).toHaveLength(1);
    expect(useSession.getState().me?.id).toBe('wang');
  });

  test('a retry stays in the organisation where it began', async () => {
    server.routes['/job-types'] = (_, response) => {
      chooseOrganisation('depot');
      answer(response, {}, server.heard('/job-types').length === 1 ? 503 : 201);
    };
    await create();
    const sentTo = server.heard('/job-types').map(({ headers }) => headers['x-org-id']);
    expect(sentTo).toEqual(['plant', 'plant']);
  });
});

describe('the 15 s limit', () => {
  const io = () => new Promise((done) => setImmediate(done));
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

  test('cuts a silent request, which is then tried again', async () => {
    const arriving = nextRequest('/job-types');
    const outcome = create();
    await arriving;
    server.routes['/job-types'] = (_, response) => answer(response, { id: 'welder' });
    while (server.heard('/job-types').length < 2) {
      await jest.advanceTimersByTimeAsync(100);
      await io();
    }
    await expect(outcome).resolves.toEqual({ id: 'welder' });
  });

  test('spares a transfer that keeps moving', async () => {
    const arriving = nextRequest('/file');
    const outcome = download('/file');
    const response = await arriving;
    for (let piece = 0; piece < 12; piece += 1) {
      await new Promise((written) => response.write('x', written));
      await io();
      await io();
      await jest.advanceTimersByTimeAsync(4000);
    }
    response.end();
    expect((await outcome).bytes.byteLength).toBe(12);
    expect(server.heard('/file')).toHaveLength(1);
  });
});

describe('an expired token', () => {
  beforeEach(expireFirstToken);

  test('is refreshed once for all the requests that met it', async () => {
    server.routes['/auth/refresh'] = (_, response) =>
      answer(response, { token: 'li-2', refreshToken: 'li-refresh-2' });
    await Promise.all([create(), create(), create()]);
    expect(server.heard('/auth/refresh')).toHaveLength(1);
    expect(await readSignIn()).toMatchObject({ refreshToken: 'li-refresh-2' });
  });

  test('is not refreshed when another tab already has', async () => {
    const arriving = nextRequest('/job-types');
    const outcome = create();
    const response = await arriving;
    await keepSignIn({ ...(await readSignIn())!, token: 'li-2', refreshToken: 'li-refresh-2' });
    expireFirstToken();
    refuse(response, notSignedIn());
    await outcome;
    expect(server.heard('/auth/refresh')).toHaveLength(0);
  });

  test('signs out when the refresh is refused', async () => {
    server.routes['/auth/refresh'] = (_, response) => refuse(response, refreshRefused());
    await expect(create()).rejects.toMatchObject({ code: 'refresh_refused' });
    expect(useSession.getState()).toMatchObject({ status: 'signed-out', expired: true, me: null });
    expect(await readSignIn()).toBeNull();
  });

  test('does not sign out when the refresh meets a network fault', async () => {
    server.routes['/auth/refresh'] = (_, response) => response.destroy();
    await expect(create()).rejects.toMatchObject({ code: 'offline' });
    expect(useSession.getState().status).toBe('signed-in');
  });
});

describe('the session', () => {
  test('survives a cold start with no network', async () => {
    server.stop();
    useSession.setState(useSession.getInitialState());
    await restoreSession();
    expect(useSession.getState()).toMatchObject({ status: 'signed-in', orgId: 'plant' });
  });

  test('goes back to choosing when the membership is lost', async () => {
    server.routes['/job-types'] = (_, response) => refuse(response, notAMember());
    await expect(create()).rejects.toMatchObject({ code: 'not_a_member' });
    expect(useSession.getState()).toMatchObject({ status: 'signed-in', orgId: null });
  });

  test('leaves nothing in the cache after sign-out', async () => {
    const stop = persistQueries();
    queryClient.setQueryData([selectScope(useSession.getState()), '/hazards'], { items: [] });
    await signOut();
    stop();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});

test("the clock follows the server's", async () => {
  const at = Date.parse('2031-05-01T12:00:00Z');
  server.routes['/job-types'] = (_, response) =>
    answer(response.setHeader('x-server-time', at), {});
  await create();
  expect(new Date(serverNow()).toISOString()).toMatch(/^2031-05-01/);
});
