import { auditApi } from '@safety/domain/audit/api';
import { checklistApi } from '@safety/domain/checklists/api';
import { checksOf } from '@safety/domain/checklists/checks';
import { starterChecklist } from '@safety/domain/checklists/starters';
import { DAY, HOUR, toIso } from '@safety/domain/common/time';
import { itemChecksApi } from '@safety/domain/equipment/checks';
import { taskApi } from '@safety/domain/inspections/api';
import { bulkTemplateApi } from '@safety/domain/inspections/bulk';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { addItem, editItem } from '../../equipment/__tests__/support';
import { createTemplate, roundsOf, walk } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START);
  plant = await createPlant(server);
});

const overExtinguishers = (more = {}) =>
  createTemplate(plant, { equipmentType: 'Extinguisher', ...more });
const newest = async (template) => (await roundsOf(plant, template)).at(-1);
const codesOf = ({ items }) => items.map(({ code }) => code);
const marksFor = (round, at = server.clock.now()) =>
  checksOf(round).map(({ point, item }) => ({
    pointId: point.id,
    itemId: item?.id,
    result: 'ok',
    markedAt: toIso(at),
  }));
const submit = (round, marks = marksFor(round), at = server.clock.now()) =>
  walk(plant.worker, round, at, { marks });

test("thirty extinguishers get six checks each, and an item's code finds all of its results", async () => {
  const items = [];
  for (let n = 101; n <= 130; n++) items.push(await addItem(plant, { code: `FE-${n}` }));
  const template = await overExtinguishers({ checkPoints: [...'ABCDEF'] });
  const first = await newest(template);
  const item = items[6];
  const body = await plant.reportBody(plant.worker, { equipmentId: item.id });
  const hazard = await plant.worker.call(taskApi.report, { params: { id: first.id }, body });
  const marks = marksFor(first);
  Object.assign(marks[6 * 6 + 1], { result: 'hazard', hazardId: hazard.id });
  await expect(submit(first, marks.slice(1))).rejects.toMatchObject({ status: 400 });
  expect((await submit(first, marks)).results).toHaveLength(180);

  server.clock.advance(DAY);
  await server.sweep();
  const second = await submit(await newest(template));

  const history = (query) => plant.bystander.call(itemChecksApi.list, { params: item, query });
  const page = await history({ limit: 1 });
  expect(page.items).toMatchObject([{ taskId: second.id, result: 'ok', byName: 'Wen Worker' }]);
  const [earlier] = (await history({ cursor: page.next })).items;
  expect(earlier.result).toBe('hazard');
  expect(earlier.results.map(({ hazardNumber }) => hazardNumber)).toEqual([
    null,
    hazard.number,
    null,
    null,
    null,
    null,
  ]);
  const query = { q: 'fe-107', entity: 'task' };
  const found = await plant.leader.call(auditApi.search, { query });
  expect(found.items.map(({ entityId }) => entityId)).toEqual([second.id, first.id]);
});

test('a round follows the register until it is walked, and then stays as it was', async () => {
  const body = { name: 'Loft', departmentId: plant.workshop.id };
  const loft = await plant.admin.call(organisationApi.createArea, { body });
  const inArea = await overExtinguishers();
  const inDepartment = await overExtinguishers({ areaId: null, area: 'Everywhere' });
  const item = await addItem(plant, { code: 'FE-1', type: 'extinguisher' });
  await addItem(plant, { code: 'FE-2', areaId: loft.id });
  await addItem(plant, { code: 'FE-3', status: 'out_of_service' });
  await addItem(plant, { code: 'FL-1', type: 'Forklift' });

  expect(codesOf(await newest(inDepartment))).toEqual(['FE-1', 'FE-2']);
  const { templates } = await plant.worker.call(taskApi.agenda);
  expect(codesOf(templates.find(({ id }) => id === inArea.id))).toEqual(['FE-1']);
  await submit(await newest(inArea));
  await editItem(plant, item, { code: 'FE-100', status: 'scrapped' });
  expect(codesOf(await newest(inArea))).toEqual(['FE-1']);
  expect(codesOf(await newest(inDepartment))).toEqual(['FE-2']);
});

test('a run from an older list keeps what it checked, and shows what it missed', async () => {
  const scrapped = await addItem(plant, { code: 'FE-1' });
  const onPhone = await newest(await overExtinguishers({ checkPoints: ['Sealed'] }));
  await editItem(plant, scrapped, { status: 'scrapped' });
  await addItem(plant, { code: 'FE-2' });
  server.clock.advance(2 * HOUR);
  await addItem(plant, { code: 'FE-3' });

  const foreign = marksFor({ ...onPhone, items: [{ id: 'elsewhere' }] });
  await expect(submit(onPhone, foreign)).rejects.toMatchObject({ status: 400 });
  const { results } = await submit(onPhone, marksFor(onPhone, START + HOUR), START + HOUR);
  expect(results.map(({ item, result }) => [item.code, result])).toEqual([
    ['FE-1', 'ok'],
    ['FE-2', 'unchecked'],
  ]);
});

test('a template with more checks than one run holds is refused', async () => {
  for (let n = 0; n < 7; n++) await addItem(plant);
  const checkPoints = Array.from({ length: 500 }, (_, at) => `Point ${at}`);
  await refused(overExtinguishers({ checkPoints }), 400, 'invalid_input');
});

test('templates that are set up together can go over equipment', async () => {
  await addItem(plant, { code: 'FE-1' });
  const starter = { body: starterChecklist('extinguishers', 'en') };
  const { id: checklistId } = await plant.officer.call(checklistApi.create, starter);
  const pairs = [{ checklistId, areaId: plant.area.id }];
  const body = { pairs, recurrence: 'monthly', equipmentType: 'Extinguisher' };
  await plant.officer.call(bulkTemplateApi.create, { body });
  expect((await plant.head.call(taskApi.agenda)).items.map(codesOf)).toEqual([['FE-1']]);
});
