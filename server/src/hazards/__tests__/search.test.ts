import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addItem } from '../../equipment/__tests__/support';

let server, plant, sun, area;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  sun = await plant.add('孙维修', ['worker']);
  area = await plant.admin.call(organisationApi.createArea, {
    body: { name: '反应釜区', departmentId: plant.workshop.id },
  });
  const leak = await plant.hazard('reported', { title: 'leak', areaId: area.id });
  await plant.head.call(hazardApi.assign, {
    params: { id: leak.id },
    body: { assigneeId: sun.id, deadline: '2027-03-18' },
  });
  await plant.hazard('reported', { title: 'rail', description: '18 米平台', level: 'major' });
  await plant.hazard('closed', { title: 'cable', category: 'electrical' });
});
afterAll(() => server.close());

const found = async (q, reader = plant.leader) =>
  (await reader.call(hazardApi.list, { query: { q } })).items.map(({ title }) => title).join(' ');

test.each([
  ['反应釜区 孙维修', 'leak'],
  ['待指派', 'rail'],
  ['18', 'rail'],
  ['h-2027-0003', 'cable'],
  ['重大 平台', 'rail'],
  ['用电 ray', 'cable'],
  ['workshop closed', 'cable'],
  ['孙维修 待指派', ''],
  ["' or 1=1", ''],
])('a search for "%s" finds: %s', async (q, expected) => {
  expect(await found(q)).toBe(expected);
});

test('a search stays within what the caller may see', async () => {
  expect(await found('rail', plant.otherHead)).toBe('');
});

test('a renamed area is found by its new name, and by the name that the hazard shows', async () => {
  await plant.admin.call(organisationApi.updateArea, {
    params: { id: area.id },
    body: { name: '合成区' },
  });
  expect([await found('合成区'), await found('反应釜')]).toEqual(['leak', 'leak']);
});

test('a hazard is no longer found by whoever held it before', async () => {
  const [{ id }] = (await sun.call(hazardApi.list)).items;
  await plant.head.call(hazardApi.reassign, {
    params: { id },
    body: { assigneeId: plant.rectifier.id, reason: 'On leave' },
  });
  expect([await found('孙维修'), await found('rectifier')]).toEqual(['', 'cable leak']);
});

test('a hazard is found by its item, and by a category that is no longer listed', async () => {
  const { id: equipmentId } = await addItem(plant, { code: 'XHS-7', type: '消火栓' });
  await plant.hazard('reported', { title: 'valve', equipmentId, category: '防汛' });
  expect([await found('xhs-7'), await found('消火栓 防汛')]).toEqual(['valve', 'valve']);
});

test('"overdue" finds what is open past its deadline', async () => {
  expect(await found('逾期')).toBe('');
  server.clock.advance(8 * DAY);
  expect([await found('已逾期'), await found('overdue 重大')]).toEqual(['valve rail', 'rail']);
});
