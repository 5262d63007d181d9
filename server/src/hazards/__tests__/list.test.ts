import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  await plant.hazard('closed', { title: 'closed' });
  await plant.hazard('assigned', { title: 'late', description: '配电箱 100% ＯＰＥＮ' });
  server.clock.advance(8 * DAY);
  await plant.hazard('awaiting_acceptance', { title: 'awaiting' });
  await plant.hazard('reported', { title: 'major', level: 'major' });
  const fields = { title: 'warehouse', areaId: null, area: 'Dock' };
  await plant.bystander.call(hazardApi.report, {
    body: await plant.reportBody(plant.bystander, fields),
  });
});
afterAll(() => server.close());

const titles = async (name, query) =>
  (await plant[name].call(hazardApi.list, { query })).items.map(({ title }) => title).join(' ');

test.each([
  ['leader', {}, 'warehouse major awaiting late closed'],
  ['head', {}, 'major awaiting late closed'],
  ['otherHead', {}, 'warehouse'],
  ['rectifier', {}, 'warehouse awaiting late closed'],
  ['author', {}, ''],
  ['leader', { state: 'open' }, 'warehouse major awaiting late'],
  ['leader', { state: 'closed' }, 'closed'],
  ['leader', { level: 'major' }, 'major'],
  ['leader', { overdue: true }, 'late'],
  ['leader', { to: '2027-03-10' }, 'late closed'],
  ['leader', { from: '2027-03-11', level: 'general' }, 'warehouse awaiting'],
  ['leader', { q: '电箱 open' }, 'late'],
  ['leader', { q: '%' }, 'late'],
  ['leader', { q: '0004' }, 'major'],
  ['leader', { mine: true }, ''],
  ['rectifier', { mine: true }, 'awaiting late closed'],
  ['rectifier', { waiting: true }, 'late'],
  ['head', { waiting: true }, 'major awaiting'],
  ['worker', { waiting: true }, ''],
])('%s with %j sees: %s', async (name, query, expected) => {
  expect(await titles(name, query)).toBe(expected);
});

test('it filters by department', async () => {
  expect(await titles('leader', { departmentId: plant.warehouse.id })).toBe('warehouse');
});

test('counts agree with the lists', async () => {
  expect(await plant.head.call(hazardApi.counts)).toEqual({
    reported: 1,
    assigned: 1,
    rectifying: 0,
    awaiting_acceptance: 1,
    open: 3,
    major: 1,
    overdue: 1,
    waiting: 2,
  });
});

test('pages follow one another to the end', async () => {
  const first = await plant.leader.call(hazardApi.list, { query: { limit: 3 } });
  const rest = await plant.leader.call(hazardApi.list, { query: { limit: 3, cursor: first.next } });
  expect([first.items.length, rest.items.length, rest.next]).toEqual([3, 2, null]);
  await refused(titles('leader', { cursor: 'x' }), 400, 'invalid_input');
});

test('someone who was alerted still sees the hazard after losing their role', async () => {
  const visitor = await plant.add('Vi Visitor', ['safety_officer']);
  const { id } = await plant.hazard();
  await plant.admin.call(peopleApi.update, {
    params: { id: visitor.id },
    body: { roles: ['worker'] },
  });
  expect((await visitor.call(hazardApi.list)).items.map((hazard) => hazard.id)).toEqual([id]);
});
