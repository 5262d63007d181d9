import { accountApi } from '@safety/domain/accounts/api';
import { authenticatorApi } from '@safety/domain/accounts/security-api';
import { channelApi } from '@safety/domain/alerts/channels-api';
import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { videoApi } from '@safety/domain/devices/video/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { programOrSkip } from '../../../testing/programs';
import { serveOnLoopback } from '../alerts/__tests__/support/loopback';
import { apiClient } from '../client/api-client';
import { allowLoopback } from '../devices/video/__tests__/support';
import { command } from './support/command';
import { refused } from './support/expectations';
import { createOrganisation, PASSWORD } from './support/plant';
import { createInstallation, startServer } from './support/server';

const UNSTORABLE_PHONE = '13957204816';
// A fault that quotes a phone number: PostgreSQL beside its message, and SQLite in it.
const BREAK_DATABASE = process.env.TEST_POSTGRES_URL
  ? `alter table users add check (phone <> '+86${UNSTORABLE_PHONE}')`
  : `create trigger broken before insert on users when new.phone = '+86${UNSTORABLE_PHONE}'
     begin select raise(abort, 'cannot store +86${UNSTORABLE_PHONE}'); end`;

test('the fullest log holds no secret and no whole phone number, even when things fail', async (context) => {
  programOrSkip('ffmpeg', context);
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const setUp = await startServer({ installation });
  const { phone, orgId } = await createOrganisation(setUp);
  await allowLoopback(setUp, { orgId });
  await sql.raw(BREAK_DATABASE).execute(setUp.db);
  await setUp.close();

  // It stands for a gateway and a camera, and fails by quoting what it was sent.
  const outside = await serveOnLoopback(({ url }) => ({ status: 500, body: url }));
  onTestFinished(outside.close);
  const serving = command(['serve'], {
    ...installation.env,
    LOG_LEVEL: 'debug',
    SMS_KANNEL_URL: outside.url,
    SMS_KANNEL_USER: 'plant',
    SMS_KANNEL_PASSWORD: 'gateway-secret',
  });
  onTestFinished(async () => void (await serving.stop()));
  const url = await serving.printed(/running at (\S+)\n/);

  const admin = apiClient(url);
  const signIn = (password) => admin.call(accountApi.signIn, { body: { login: phone, password } });
  const invite = (phone) =>
    admin.call(peopleApi.invite, { body: { name: 'Wen', phone, roles: ['worker'] } });
  await refused(signIn('mistyped-secret'), 401, 'wrong_credentials');
  admin.tokens = await signIn(PASSWORD);
  await admin.call(peopleApi.list, { query: { q: phone } });
  const authenticator = await admin.call(authenticatorApi.newKey);
  const { inviteCode } = await invite('13700000001');
  await fetch(`${url}/join?code=${inviteCode}`);
  await refused(invite(UNSTORABLE_PHONE), 500, 'server_error');
  await admin.call(channelApi.sendTest, { body: { channel: 'sms' } });
  const cameraUrl = outside.url.replace('//', '//admin:camera-secret@');
  await admin.send(videoApi.test, { body: { cameraUrl } });
  const device = await admin.call(deviceApi.register, { body: { name: 'Gas', area: 'Gate' } });
  await apiClient(url, { token: device.key, refreshToken: '' }).call(feedApi.heartbeat);

  const { stdout, stderr } = await serving.stop();
  for (const line of ['/auth/login', 'request failed', 'alert was not sent', 'gave no video']) {
    expect(stderr).toContain(line);
  }
  for (const secret of [
    ...[phone, '13700000001', UNSTORABLE_PHONE, PASSWORD, '-secret', inviteCode],
    ...[...Object.values(admin.tokens), authenticator.key, device.key],
  ]) {
    expect(stdout + stderr).not.toContain(secret);
  }
});
