import { accountApi } from '@safety/domain/accounts/api';
import { deviceApi } from '@safety/domain/devices/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant, nextPhone, PASSWORD } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

const BY_THE_OPERATOR =
  'Audited in each organisation where the operator is active, which may be none';

/** Any other route that writes without an event is refused by the server itself. */
const EXEMPT = {
  'DELETE /me/wechat': 'Audited in each organisation where the person is active, which may be none',
  'PATCH /me': 'A personal preference',
  'POST /audit/verifications': 'The check writes its own event when it ends, with the result.',
  'POST /auth/login': 'An account with no membership has no record to write to',
  'POST /auth/logout': 'An account with no membership has no record to write to',
  'POST /auth/refresh': 'Continues a sign-in that is already recorded',
  'POST /cameras/test': 'Nothing is stored.',
  'DELETE /channel-settings/sms': BY_THE_OPERATOR,
  'DELETE /channel-settings/wechat': BY_THE_OPERATOR,
  'POST /channel-settings/sms/tests': BY_THE_OPERATOR,
  'POST /channel-settings/wechat/templates': 'Nothing is stored.',
  'POST /channel-settings/wechat/tests': BY_THE_OPERATOR,
  'PUT /channel-settings/sms': BY_THE_OPERATOR,
  'PUT /channel-settings/wechat': BY_THE_OPERATOR,
  'POST /downloads': 'It stores nothing, and gives only what its caller can already fetch.',
  'POST /channels/wechat/callback':
    'Bindings and receipts are audited; other events change nothing',
  'POST /checklists/pasted': 'It only reads the text that it is given',
  'POST /devices/:id/watch': 'Watching changes no record.',
  'POST /exam-attempts/:id/answers':
    'The attempt keeps its answers, and its submission is the event',
  'POST /inbox/delivered': 'The alert itself keeps the time',
  'POST /inbox/opened': 'The alert itself keeps the time',
  'POST /inbox/read': 'The alert itself keeps the time',
  'POST /ingest/alarms': 'Only an alarm that begins, worsens or ends is an event',
  'POST /ingest/heartbeat': 'Only an alarm that begins, worsens or ends is an event',
  'POST /ingest/readings': 'Only an alarm that begins, worsens or ends is an event',
  'POST /me/authenticator/key': 'Nothing is stored.',
  'POST /me/authenticator/off': 'An account with no membership has no record to write to',
  'POST /me/authenticator/on': 'An account with no membership has no record to write to',
  'POST /me/sign-ins/end': 'An account with no membership has no record to write to',
  'POST /me/password': 'An account with no membership has no record to write to',
  'POST /me/wechat/code': 'Nothing changes until the code is scanned, which is audited',
  'POST /hazards/:id/evidence': 'The handler streams the file, and then commits its event itself',
  'POST /media': 'A file enters the record with the report or attempt that uses it',
  'POST /streams/renew': 'Watching changes no record.',
};

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

test('a route may leave no event only for a reason that is listed here', () => {
  const exempt = server.endpoints
    .filter(({ unaudited }) => unaudited)
    .map(({ method, path, unaudited }) => [`${method} ${path}`, unaudited]);
  expect(Object.fromEntries(exempt)).toEqual(EXEMPT);
});

test('whatever makes or takes a secret is recorded, and the secret never is', async () => {
  const plant = await createPlant(server);
  const { admin, worker } = plant;
  const { anonymous } = server;
  const person = { name: 'Nia New', phone: nextPhone(), roles: ['worker' as const] };
  const { id, inviteCode } = await admin.call(peopleApi.invite, { body: person });
  const redeem = (code, password) =>
    anonymous.call(accountApi.redeemInvite, { body: { code, password } });
  const joined = await redeem(inviteCode, 'first secret');
  const reset = await admin.call(peopleApi.issueCode, { params: { id } });
  await redeem(reset.inviteCode, 'second secret');
  const login = { login: person.phone, password: 'second secret' };
  const signedIn = await anonymous.call(accountApi.signIn, { body: login });
  const report = await plant.reportBody();
  await worker.call(hazardApi.report, { body: report });
  await worker.call(accountApi.changePassword, {
    body: { currentPassword: PASSWORD, password: 'third secret' },
  });
  const device = await admin.call(deviceApi.register, { body: { name: 'Gate', area: 'Yard' } });
  const params = { id: device.id };
  const { key } = await admin.call(deviceApi.replaceKey, { params, body: {} });

  const events = await server.db.selectFrom('auditEvents').selectAll().execute();
  const actions = 'invite join issue_reset reset_password sign_in change_password replace_key';
  expect(events.map(({ action }) => action)).toEqual(expect.arrayContaining(actions.split(' ')));
  const record = JSON.stringify(events).toLowerCase();
  const codes = [inviteCode, reset.inviteCode].flatMap((code) => [code, code.replaceAll('-', '')]);
  const tokens = [joined, signedIn].flatMap(({ token, refreshToken }) => [token, refreshToken]);
  const secrets = [PASSWORD, 'secret', '$argon2', ...codes, ...tokens, ...report.media];
  for (const secret of [...secrets, device.key, key]) {
    expect(record).not.toContain(secret.toLowerCase());
  }
});
