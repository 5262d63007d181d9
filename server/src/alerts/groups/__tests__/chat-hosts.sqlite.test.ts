import { groupChatApi } from '@safety/domain/alerts/group-api';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../../__tests__/support/command';
import { createOrganisation } from '../../../__tests__/support/plant';
import { createInstallation, startServer } from '../../../__tests__/support/server';

test('the command grants and withdraws hosts while the server runs, and refuses an address', async () => {
  const installation = await createInstallation();
  const server = await startServer({ installation });
  onTestFinished(async () => {
    await server.close();
    await installation.destroy();
  });
  const admin = await createOrganisation(server);
  const run = (...args) => command(['chat-hosts', admin.orgId, ...args], installation.env).finished;
  const hosts = async () => (await admin.call(groupChatApi.list)).hosts;

  await run('--add', 'Chat.Example.com', 'chat.example.com', '127.0.0.1');
  const { stderr } = await run('--add', 'https://chat.example.com/hook');
  expect(stderr).toContain('Give a host name');
  expect((await hosts()).sort()).toEqual(['127.0.0.1', 'chat.example.com']);
  await run('--remove', 'chat.example.com');
  expect(await hosts()).toEqual(['127.0.0.1']);
});
