import { accountApi } from '@safety/domain/accounts/api';
import { operatorApi } from '@safety/domain/organisations/operator-api';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../client/api-client';
import { raiseRevision, update } from '../platform/db/writes';
import { command } from './support/command';
import { refused } from './support/expectations';
import { addPerson, createOrganisation } from './support/plant';
import { createInstallation, startServer } from './support/server';

test('org create and reset-password work while serve runs, which stops cleanly', async () => {
  const { env, destroy } = await createInstallation();
  const serving = command(['serve'], { ...env, LOG_LEVEL: 'debug' });
  onTestFinished(() => serving.stop().then(destroy));
  const url = await serving.printed(/(http:\S+)\/setup\?token=/);
  const run = (line) => command(line.split(' '), env).finished;
  const create = 'org create --name 示例厂 --type enterprise --admin-name 张三 --admin-phone';

  expect(await run(`${create} 123`)).toMatchObject({
    status: 1,
    stderr: 'This is not a phone number. A mainland mobile has 11 digits.\n',
  });
  const { orgId, inviteCode } = JSON.parse((await run(`${create} 13800138000`)).stdout);
  const redeem = (code) =>
    apiClient(url).call(accountApi.redeemInvite, { body: { code, password: 'long enough' } });
  const me = await apiClient(url, await redeem(inviteCode)).call(accountApi.me);
  expect(me).toMatchObject({
    name: '张三',
    isOperator: false,
    memberships: [{ orgId, roles: ['admin'] }],
  });
  await redeem(JSON.parse((await run('reset-password 13800138000')).stdout).inviteCode);

  const { status, stdout, stderr } = await serving.stop();
  expect(status).toBe(0);
  expect(stderr).toContain('"route":"/api/auth/invite","status":200');
  expect(stdout).toContain('SMS is not connected');
  expect(stderr).not.toMatch(/13800138000|long enough/);
});

test('an operator whom an earlier release let leave has no powers, and is replaced by the command', async () => {
  const installation = await createInstallation();
  const server = await startServer({ installation, now: Date.now() });
  onTestFinished(() => server.close().then(installation.destroy));
  const run = (...args) => command(args, installation.env).finished;
  const leaver = await createOrganisation(server);
  const heir = await addPerson(server, leaver, 'Heir', ['admin']);
  const membership = { orgId: leaver.orgId, userId: leaver.id };
  await server.services.commit([
    update('memberships', membership, { deactivatedAt: Date.now() }),
    raiseRevision(leaver.orgId),
  ]);
  await refused(leaver.call(operatorApi.list), 403, 'forbidden');

  expect((await run('set-operator', heir.phone)).stdout).toBe('Heir is now the operator.\n');
  const { inviteCode: code } = JSON.parse((await run('reset-password', heir.phone)).stdout);
  const body = { code, password: 'long enough' };
  heir.tokens = await server.anonymous.call(accountApi.redeemInvite, { body });
  await heir.call(operatorApi.list);
});
