import { once } from 'node:events';
import { request } from 'node:http';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { freePort } from '../../../testing/ports';
import { command } from './support/command';
import { expectAllKept, startReporting } from './support/load';
import { createPlant } from './support/plant';
import { createInstallation, startServer } from './support/server';

let installation, plant, env, url;
const inProcess = () => startServer({ installation, now: Date.now(), ticking: true });

beforeAll(async () => {
  installation = await createInstallation();
  const server = await inProcess();
  plant = await createPlant(server);
  await server.close();
  env = { ...installation.env, PORT: String(await freePort()) };
  url = `http://127.0.0.1:${env.PORT}`;
});
afterAll(() => installation.destroy());

async function serve() {
  const serving = command(['serve'], env);
  await serving.printed(/(running)/);
  return serving;
}

test('twenty kills under load lose no acknowledged report, file, event or alert', async () => {
  let serving = await serve();
  const load = startReporting(url, plant);
  let acknowledged;
  try {
    for (let round = 0; round < 20; round++) {
      await load.more(1 + (round % 7));
      await serving.stop('SIGKILL');
      serving = await serve();
    }
    acknowledged = await load.stop();
  } finally {
    await serving.stop();
  }
  const server = await inProcess();
  await expectAllKept(server, plant, acknowledged).finally(server.close);
}, 400_000);

test('a stop signal lets a request that is under way finish', async () => {
  const serving = await serve();
  const headers = {
    authorization: `Bearer ${plant.admin.tokens.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const sending = request(`${url}/api/departments`, { method: 'POST', headers });
  sending.flushHeaders();
  await once(sending, 'continue');
  const stopped = serving.stop();
  await expect
    .poll(() =>
      fetch(`${url}/api/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  const [response] = await once(sending.end('{"name":"Late"}'), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect((await stopped).status).toBe(0);
});
