import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@safety/domain/accounts/api';
import { ROLES } from '@safety/domain/accounts/roles';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { deviceApi } from '@safety/domain/devices/api';
import { questionApi } from '@safety/domain/exams/api';
import { gridApi } from '@safety/domain/grid/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../client/api-client';
import { PLANT_NAME } from '../demo/cast';
import { command } from './support/command';
import { createInstallation } from './support/server';

const listed = (endpoint) => async (person) => (await person.call(endpoint)).items;
const SEEN_BY = {
  worker: listed(hazardApi.list),
  safety_officer: listed(hazardApi.list),
  leader: async (person) => (await person.call(dashboardApi.get)).departments,
  admin: listed(peopleApi.list),
  question_author: listed(questionApi.list),
  grid_officer: async (person) =>
    (await person.call(gridApi.overview)).cells.flatMap(({ enterprises }) =>
      enterprises.flatMap(({ hazards }) => hazards),
    ),
};

test('the demo keeps to its own folder, and prints a sign-in with something to see for every role', async () => {
  const { env, destroy } = await createInstallation();
  const DATA_DIR = join(env.DATA_DIR, 'real');
  const demo = command(['demo'], { ...env, DATA_DIR });
  onTestFinished(() => demo.stop().then(destroy));
  const password = await demo.printed(/password: (\S+)/);
  const url = await demo.printed(/running at (\S+)/);
  const logins = (await demo.printed(/([^]*)password:/)).match(/\b1\d{10}\b/g);

  const people = [];
  const shown = new Set();
  for (const login of logins) {
    const tokens = await apiClient(url).call(accountApi.signIn, { body: { login, password } });
    const person = apiClient(url, tokens);
    const { memberships } = await person.call(accountApi.me);
    const { orgId, roles } =
      memberships.find((each) => each.orgName === PLANT_NAME) ?? memberships[0];
    person.orgId = orgId;
    for (const role of roles) {
      expect(await SEEN_BY[role](person), `${login} as ${role}`).not.toEqual([]);
      shown.add(memberships.length > 1 ? `agency ${role}` : role);
    }
    people.push(person);
  }
  const ownRoles = ROLES.filter((role) => role !== 'question_author');
  expect(shown).toEqual(new Set([...ownRoles, 'agency safety_officer', 'agency question_author']));
  const { items } = await people[0].call(hazardApi.list);
  expect(items.map(({ state }) => state)).toEqual(
    expect.arrayContaining(['reported', 'rectifying', 'awaiting_acceptance', 'closed']),
  );
  const devices = async () => (await people[0].call(deviceApi.list)).items;
  await expect
    .poll(devices)
    .toMatchObject([
      { status: 'online', camera: {}, latestAlarm: { type: 'gas', waiting: true } },
      { status: 'online' },
      { status: 'online' },
    ]);
  const { total } = await people[0].call(dashboardApi.get, { query: { from: '2020-01-01' } });
  expect(total.reported).toBeGreaterThan(280);
  const verified = await command(['verify'], { ...env, DATA_DIR: `${DATA_DIR}-demo` }).finished;
  expect(verified).toMatchObject({ status: 0, stdout: expect.stringContaining('intact') });
  expect(existsSync(DATA_DIR)).toBe(false);
});
