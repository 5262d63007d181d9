import { cpSync, existsSync, mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { accountApi } from '@safety/domain/accounts/api';

import {
  createInstallation,
  START,
  startServer,
  type TestServer,
} from '../../server/src/__tests__/support/server';
import { apiClient } from '../../server/src/client/api-client';
import { demoPassword } from '../../server/src/demo/plant';
import { seedDemo } from '../../server/src/demo/seed';
import { test as base } from './fixtures';

/** The first worker to ask seeds it, and the others wait. Each run starts with an empty `runFolder`. */
async function seededDemo(runFolder: string) {
  const [draft, seeded] = [join(runFolder, 'demo-draft'), join(runFolder, 'demo')];
  if (mkdirSync(join(runFolder, 'demo-claimed'), { recursive: true })) {
    const server = await startServer({
      installation: {
        env: { DATA_DIR: draft, PORT: '0', LOG_LEVEL: 'error' },
        destroy: async () => {},
      },
    });
    await seedDemo(server, { now: START, set: server.clock.set }).finally(server.close);
    renameSync(draft, seeded);
  }
  await expect.poll(() => existsSync(seeded), { timeout: 280_000 }).toBe(true);
  return seeded;
}

/** Gives each test a server on its own copy of the demo. */
export const test = base.extend({
  serverOptions: async ({}, provide, { project }) => {
    const installation = await createInstallation();
    cpSync(await seededDemo(project.outputDir), installation.env.DATA_DIR!, { recursive: true });
    await provide({ installation });
    await installation.destroy();
  },
});

/** One of the demo's cast, with a signed-in API client. */
export async function signInToDemo(server: TestServer, { phone }: { phone: string }) {
  const password = demoPassword(server);
  const body = { login: phone, password };
  const client = apiClient(server.url, await server.anonymous.call(accountApi.signIn, { body }));
  const firstId = async (list, query = {}): Promise<string> =>
    (await (await client.send(list, { query })).json()).items[0].id;
  return { ...client, ...(await client.call(accountApi.me)), phone, password, firstId };
}

export type DemoPerson = Awaited<ReturnType<typeof signInToDemo>>;
