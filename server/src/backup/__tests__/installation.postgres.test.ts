import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@safety/domain/accounts/api';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { createOrganisation } from '../../__tests__/support/plant';
import { createInstallation, onAnotherMachine, startServer } from '../../__tests__/support/server';

async function emptyInstallation() {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  return installation;
}

const tryStarting = (options) =>
  startServer(options).then(
    (server) => server.close().then(() => 'started'),
    ({ message }) => message,
  );

test('processes that start together on an empty database migrate it once between them', async () => {
  const installation = await emptyInstallation();
  const outcomes = await Promise.all([1, 2, 3].map(() => tryStarting({ installation })));
  expect(outcomes).toEqual(['started', 'started', 'started']);
});

test('of processes that start together with keys of their own, one serves', async () => {
  const installation = await emptyInstallation();
  const outcomes = await Promise.all(
    [...'abc'].map((name) =>
      tryStarting({ installation, env: { DATA_DIR: join(installation.env.DATA_DIR, name) } }),
    ),
  );
  const refusal = expect.stringContaining('are not those that this database was written with');
  expect(outcomes.sort()).toEqual([refusal, refusal, 'started']);
});

test('without either key or the evidence nothing runs, until the loss is accepted', async () => {
  const installation = await emptyInstallation();
  const first = await startServer({ installation });
  const { phone: login, password } = await createOrganisation(first);
  await first.close();

  expect(await tryStarting({ installation: onAnotherMachine(installation) })).toContain(
    "This installation's files are not in",
  );
  let bereft;
  for (const key of ['secret.key', 'record-signing.pem']) {
    bereft = onAnotherMachine(installation);
    rmSync(join(bereft.env.DATA_DIR, 'keys', key));
    expect(await tryStarting({ installation: bereft })).toContain('The keys in');
  }
  expect(await command(['reset-password', login], bereft.env).finished).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The keys in .*adopt"\.\n$/),
  });

  expect(await command(['adopt'], bereft.env).finished).toMatchObject({ status: 0 });
  expect(await tryStarting({ installation })).toContain('The keys in');
  const server = await startServer({ installation: bereft });
  onTestFinished(() => server.close());
  await server.anonymous.call(accountApi.signIn, { body: { login, password } });
});
