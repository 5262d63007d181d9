import { accountApi } from '@safety/domain/accounts/api';
import { auditApi } from '@safety/domain/audit/api';
import { organisationApi as api } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import {
  addPerson,
  createOrganisation,
  createPlant,
  nextPhone,
  PASSWORD,
} from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const create = (endpoint, body) => plant.admin.call(endpoint, { body });
const edit = (endpoint, { id }, body, by = plant.admin) =>
  by.call(endpoint, { params: { id }, body });
const areasOf = async ({ id }) =>
  (await plant.admin.call(api.areas)).items.filter(({ departmentId }) => departmentId === id);

test('the set-up link works once, and leaves only the admin', async () => {
  const fresh = await startServer();
  onTestFinished(() => fresh.close());
  const token = new URL(await fresh.setupLink()).searchParams.get('token');
  const setUp = (more) =>
    fresh.anonymous.call(api.setUp, {
      body: {
        token,
        name: 'Plant',
        adminName: 'Ada',
        adminPhone: nextPhone(),
        password: PASSWORD,
        ...more,
      },
    });
  await refused(setUp({ token: 'guess' }), 403, 'setup_closed');
  await refused(setUp({ adminPhone: '12345' }), 400, 'bad_phone');
  const [won, ...others] = (await Promise.allSettled([setUp(), setUp()])).flatMap(
    ({ value }) => value ?? [],
  );
  expect(others).toEqual([]);

  const admin = apiClient(fresh.url, won);
  expect(await admin.call(accountApi.me)).toMatchObject({
    isOperator: true,
    memberships: [{ roles: ['admin'] }],
  });
  expect((await admin.call(peopleApi.list)).items).toHaveLength(1);
  expect(await admin.call(api.structure)).toMatchObject({
    timeZone: 'Asia/Shanghai',
    departments: [],
  });
  expect(await fresh.setupLink()).toBeNull();
});

describe('departments', () => {
  test('get an area of their own name, which follows them', async () => {
    const department = await create(api.createDepartment, { name: 'Paint' });
    await edit(api.updateDepartment, department, { name: 'Coating' });
    expect(await areasOf(department)).toMatchObject([{ name: 'Coating', archived: false }]);
    await edit(api.updateDepartment, department, { archived: true });
    expect(await areasOf(department)).toMatchObject([{ archived: true }]);
    await edit(api.updateDepartment, department, { archived: false });
    expect(await areasOf(department)).toMatchObject([{ archived: false }]);
  });

  test('cannot share a name, be archived in use, or take a head from elsewhere', async () => {
    await refused(create(api.createDepartment, { name: ' Workshop ' }), 409, 'name_taken');
    await refused(
      edit(api.updateDepartment, plant.workshop, { archived: true }),
      409,
      'department_in_use',
    );
    const { id: headUserId } = await createOrganisation(server);
    await refused(
      edit(api.updateDepartment, plant.workshop, { headUserId }),
      400,
      'unknown_choice',
    );
  });

  test('never form a loop, even when two moves arrive together', async () => {
    const [a, b] = [
      await create(api.createDepartment, { name: 'A' }),
      await create(api.createDepartment, { name: 'B' }),
    ];
    const results = await Promise.allSettled([
      edit(api.updateDepartment, a, { parentId: b.id }),
      edit(api.updateDepartment, b, { parentId: a.id }),
    ]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['department_loop']);
  });
});

describe('people', () => {
  test('a change is recorded with its values before and after', async () => {
    const person = await plant.add('Pat', ['worker']);
    await edit(peopleApi.update, person, { roles: ['leader'], departmentId: plant.workshop.id });
    const { items } = await plant.admin.call(auditApi.search, { query: { entityId: person.id } });
    expect(items[0]).toMatchObject({
      action: 'update',
      actorName: 'Ada Admin',
      detail: {
        before: { roles: ['worker'], department: null },
        after: { roles: ['leader'], department: 'Workshop' },
      },
    });
  });

  test('a corrected phone becomes the sign-in', async () => {
    const person = await plant.add('Typo', ['worker']);
    await refused(
      edit(peopleApi.update, person, { phone: plant.worker.phone }),
      409,
      'already_a_member',
    );
    const login = nextPhone();
    await edit(peopleApi.update, person, { phone: login });
    await server.anonymous.call(accountApi.signIn, { body: { login, password: PASSWORD } });
  });

  test('an enterprise has no grid officers, and nobody is added twice', async () => {
    await refused(plant.add('Gail', ['grid_officer']), 400, 'role_not_offered');
    const body = { name: 'Twin', phone: nextPhone(), roles: ['worker'] };
    const results = await Promise.allSettled([1, 2, 3].map(() => create(peopleApi.invite, body)));
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'already_a_member',
      'already_a_member',
    ]);
  });

  test('two admins cannot demote each other at once', async () => {
    const first = await createOrganisation(server);
    const second = await addPerson(server, first, 'Second', ['admin']);
    const demote = (by, whom) => edit(peopleApi.update, whom, { roles: ['worker'] }, by);
    const results = await Promise.allSettled([demote(first, second), demote(second, first)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    const remaining = results[0].status === 'fulfilled' ? first : second;
    await refused(demote(remaining, remaining), 409, 'last_admin');
  });

  test('are searched and paged by name', async () => {
    const list = (query) => plant.head.call(peopleApi.list, { query });
    expect((await list({ q: 'RAY rect' })).items).toMatchObject([{ name: 'Ray Rectifier' }]);
    const { items } = await list({});
    const first = await list({ limit: 4 });
    expect([...first.items, ...(await list({ cursor: first.next })).items]).toEqual(items);
  });

  test('a role taken away in one process is gone at once in another', async () => {
    const installation = await createInstallation();
    const [one, two] = [await startServer({ installation }), await startServer({ installation })];
    onTestFinished(() => Promise.all([one.close(), two.close()]).then(installation.destroy));
    const admin = await createOrganisation(one);
    const leader = await addPerson(one, admin, 'Lee', ['leader']);
    const elsewhere = apiClient(two.url, leader.tokens);
    await elsewhere.call(auditApi.search);
    await edit(peopleApi.update, leader, { roles: ['worker'] }, admin);
    await refused(elsewhere.call(auditApi.search), 403, 'forbidden');
  });
});
