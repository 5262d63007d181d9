import { auditApi } from '@safety/domain/audit/api';
import { DAY } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { equipmentApi } from '@safety/domain/equipment/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import { ALARM_LIST } from '@safety/domain/lists/alarms';
import { EQUIPMENT_LIST } from '@safety/domain/lists/equipment';
import { EVENT_LIST } from '@safety/domain/lists/events';
import { HAZARD_LIST } from '@safety/domain/lists/hazards';
import { PEOPLE_LIST } from '@safety/domain/lists/people';
import { ROUND_LIST } from '@safety/domain/lists/rounds';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addDevice } from '../../devices/__tests__/support';
import { addItem } from '../../equipment/__tests__/support';
import { createTemplate, roundsOf, walk } from '../../inspections/__tests__/support';
import { exportedSheet } from './sheet-support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  const [zhao, an] = [await plant.add('赵六', ['worker']), await plant.add('安七', ['worker'])];
  const fire = await createTemplate(plant);
  await createTemplate(plant, {
    title: 'Boiler round',
    recurrence: 'weekly',
    dueWeekday: 5,
    assigneeId: an.id,
  });
  await walk(plant.worker, (await roundsOf(plant, fire))[0], server.clock.now());
  for (const [title, assignee] of [
    ['b', zhao],
    ['=1+1', an],
  ]) {
    const { id } = await plant.hazard('reported', { title, category: 'electrical' });
    await plant.head.call(hazardApi.assign, { params: { id }, body: { assigneeId: assignee.id } });
  }
  const [north, east] = [
    await addDevice(server, plant, { name: 'North' }),
    await addDevice(server, plant, { name: 'East' }),
  ];
  await north.alarm({ type: 'smoke', value: 1, severity: 'critical' });
  await east.alarm({ type: 'gas', value: 20, severity: 'warning' });
  await north.alarm({ type: 'gas', value: 30, severity: 'warning' });
  server.clock.advance(2 * DAY);
  await server.sweep();
  await plant.hazard('closed', { title: 'd' });
  await plant.hazard('reported', { title: 'c', level: 'major' });
  await plant.bystander.call(hazardApi.report, {
    body: await plant.reportBody(plant.bystander, { title: 'a', areaId: null, area: 'Dock' }),
  });
  await addItem(plant, { code: 'E-10', scrapDate: '2030-01-01' });
  await addItem(plant, { code: 'E-9', keeperId: zhao.id });
  await addItem(plant, { code: 'E-11', scrapDate: '2029-01-01', keeperId: an.id });
});
afterAll(() => server.close());

async function everyRow(route, query, limit = 2, reader = plant.admin) {
  const rows = [];
  let cursor;
  do {
    const page = await reader.call(route, { query: { ...query, limit, cursor } });
    rows.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return rows;
}
const ids = (rows) => rows.map(({ id }) => id);

describe.each([
  ['hazards', HAZARD_LIST, hazardApi.list, {}],
  ['rounds', ROUND_LIST, taskApi.list, {}],
  ['alarms', ALARM_LIST, alarmApi.list, {}],
  ['equipment', EQUIPMENT_LIST, equipmentApi.list, {}],
  ['people', PEOPLE_LIST, peopleApi.list, { q: 'r' }],
  ['events', EVENT_LIST, auditApi.search, { entity: 'hazard', action: 'report' }],
])('the list of %s', (kind, list, route, filter) => {
  const sorts = list.columns.flatMap(({ key, sortable }) => (sortable ? [key, `-${key}`] : []));

  test('pages through the same rows in the order of any column', async () => {
    const usual = ids(await everyRow(route, filter, 200));
    expect(usual.length).toBeGreaterThan(2);
    expect(ids(await everyRow(route, { ...filter, sort: list.defaultSort }))).toEqual(usual);
    for (const sort of sorts) {
      const paged = ids(await everyRow(route, { ...filter, sort }));
      expect(paged, sort).toEqual(ids(await everyRow(route, { ...filter, sort }, 200)));
      expect(paged.toSorted(), sort).toEqual(usual.toSorted());
    }
  });

  test('is exported with its columns, in the order shown', async () => {
    const view = { ...filter, sort: sorts[0] };
    const { rows } = await exportedSheet(server, plant.admin, {
      kind,
      filter: view,
      language: 'en',
    });
    const [first] = list.columns;
    const reader = { language: 'en', timeZone: 'Asia/Shanghai' };
    expect(rows.map((row) => row[first.name.en])).toEqual(
      (await everyRow(route, view, 200)).map((row) => first.value(row, reader)),
    );
  });
});

const titles = async (query, reader?) =>
  (await everyRow(hazardApi.list, query, 2, reader)).map(({ title }) => title).join(' ');

test.each([
  [{ sort: 'title' }, '=1+1 a b c d'],
  [{ sort: '-level' }, 'c a d =1+1 b'],
  [{ sort: 'state' }, 'a c =1+1 b d'],
  [{ sort: 'deadline' }, 'c b =1+1 d a'],
  // 安 is an and 赵 is zhao, and those with nobody come last either way.
  [{ sort: 'assignee' }, '=1+1 b d a c'],
  [{ sort: '-assignee' }, 'd b =1+1 a c'],
  [{ category: 'electrical' }, '=1+1 b'],
  [{ deadlineFrom: '2027-03-16', deadlineTo: '2027-03-17' }, '=1+1 b'],
  [{ source: 'inspection' }, ''],
  [{ number: '0002' }, '=1+1'],
  [{ number: 'h-2027-0001' }, 'b'],
])('hazards with %j are: %s', async (query, expected) => {
  expect(await titles(query)).toBe(expected);
});

test('hazards are filtered by their people, and sorted only within what the caller sees', async () => {
  expect(await titles({ assigneeId: plant.rectifier.id })).toBe('d');
  expect(await titles({ reporterId: plant.bystander.id })).toBe('a');
  expect(await titles({ sort: 'area' }, plant.otherHead)).toBe('a');
});

test('the other lists are narrowed and ordered by their own columns', async () => {
  const shown = async (route, query, key) => (await everyRow(route, query)).map((row) => row[key]);
  expect(await shown(alarmApi.list, { type: 'gas', sort: 'device' }, 'deviceName')).toEqual([
    'East',
    'North',
  ]);
  expect(
    await shown(alarmApi.list, { q: 'NORTH', severity: 'critical', to: '2027-03-10' }, 'type'),
  ).toEqual(['smoke']);
  expect(await shown(taskApi.list, { q: 'boiler', recurrence: 'weekly' }, 'assigneeName')).toEqual([
    '安七',
  ]);
  expect(await shown(equipmentApi.list, { sort: 'scrap' }, 'code')).toEqual([
    'E-11',
    'E-10',
    'E-9',
  ]);
  expect(await shown(peopleApi.list, { role: 'leader', status: 'active' }, 'id')).toEqual([
    plant.leader.id,
  ]);
  const newest = await shown(auditApi.search, { q: 'ray' }, 'id');
  expect(await shown(auditApi.search, { q: 'ray', sort: 'time' }, 'id')).toEqual(
    newest.toReversed(),
  );
});

test('rounds are narrowed by the day they were completed, and ordered by who missed them', async () => {
  const rounds = (query) => everyRow(taskApi.list, query);
  expect(await rounds({ completedFrom: '2027-03-10', completedTo: '2027-03-10' })).toMatchObject([
    { state: 'done' },
  ]);
  expect(await rounds({ completedFrom: '2027-03-11' })).toEqual([]);
  expect(await rounds({ completedTo: '2027-03-09' })).toEqual([]);
  await refused(
    rounds({ completedFrom: '2027-03-11', completedTo: '2027-03-10' }),
    400,
    'invalid_input',
  );

  server.clock.advance(3 * DAY);
  await server.sweep();
  const missers = async (sort) =>
    (await rounds({ sort }))
      .map(({ missedByName }) => missedByName)
      .filter((name, index, names) => name !== names[index - 1]);
  expect(await missers('missed')).toEqual(['安七', 'Wen Worker', null]);
  expect(await missers('-missed')).toEqual(['Wen Worker', '安七', null]);
});

test('an export names its filter, and keeps typed text as text', async () => {
  const filter = { category: 'electrical', reporterId: plant.worker.id, deadlineTo: '2027-03-17' };
  const { subtitle, rows } = await exportedSheet(server, plant.head, {
    kind: 'hazards',
    filter,
    language: 'en',
  });
  expect(subtitle).toContain(
    'Category: Electrical · Reporter: Wen Worker · Due by 2027-03-17 · Only what the exporter may see',
  );
  expect(rows).toMatchObject([{ Title: '=1+1', Assignee: '安七' }, { Title: 'b' }]);
});

test('a cursor is refused under another order, or when it is damaged', async () => {
  const page = (query) => plant.admin.call(hazardApi.list, { query: { limit: 1, ...query } });
  const { next } = await page({ sort: 'title' });
  await refused(page({ sort: 'cost', cursor: next }), 400, 'invalid_input');
  for (const cursor of ['7', '["cost","set",["x",1]]', '["cost","set",[1]]', '["cost","no",[]]']) {
    await refused(page({ sort: 'cost', cursor }), 400, 'invalid_input');
  }
  await refused(
    page({ deadlineFrom: '2027-03-02', deadlineTo: '2027-03-01' }),
    400,
    'invalid_input',
  );
});
