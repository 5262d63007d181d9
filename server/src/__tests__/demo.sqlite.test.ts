import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@safety/domain/accounts/api';
import { deviceApi } from '@safety/domain/devices/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../client/api-client';
import { command } from './support/command';
import { createInstallation } from './support/server';

test('the demo keeps to its own folder, and each sign-in that it prints works', async () => {
  const { env, destroy } = await createInstallation();
  const DATA_DIR = join(env.DATA_DIR, 'real');
  const demo = command(['demo'], { ...env, DATA_DIR });
  onTestFinished(() => demo.stop().then(destroy));
  const password = await demo.printed(/password: (\S+)/);
  const url = await demo.printed(/running at (\S+)/);
  const logins = (await demo.printed(/([^]*)password:/)).match(/\b1\d{10}\b/g);

  const people = [];
  for (const login of logins) {
    people.push(
      apiClient(url, await apiClient(url).call(accountApi.signIn, { body: { login, password } })),
    );
  }
  const { items } = await people[0].call(hazardApi.list);
  expect(items.map(({ state }) => state)).toEqual(
    expect.arrayContaining(['reported', 'rectifying', 'awaiting_acceptance', 'closed']),
  );
  const devices = async () => (await people[0].call(deviceApi.list)).items;
  await expect
    .poll(devices, { timeout: 60_000 })
    .toMatchObject([
      { status: 'online', camera: {}, latestAlarm: { type: 'gas', waiting: true } },
      { status: 'online' },
      { status: 'online' },
    ]);
  expect(existsSync(DATA_DIR)).toBe(false);
}, 240_000);
