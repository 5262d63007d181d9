import { checklistApi } from '@safety/domain/checklists/api';
import { starterChecklist } from '@safety/domain/checklists/starters';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { bulkTemplateApi, pairsOf } from '@safety/domain/inspections/bulk';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

test("each pair gets one template, for its area's head, and a bad pair stores none", async () => {
  const { officer, otherHead } = await createPlant(server);
  const add = (name) => officer.call(checklistApi.create, { body: starterChecklist(name, 'en') });
  const checklists = [await add('forklift'), await add('chemicalStore')];
  const pairs = pairsOf(checklists, (await officer.call(organisationApi.structure)).areas, false);
  const create = (some) =>
    officer.call(bulkTemplateApi.create, { body: { pairs: some, recurrence: 'monthly' } });

  await refused(create([...pairs, { ...pairs[0], areaId: 'nowhere' }]), 400, 'unknown_choice');
  expect(await create(pairs.slice(0, 1))).toEqual({ created: 1, existing: 0 });
  expect(await create(pairs)).toEqual({ created: 3, existing: 1 });
  expect(await create(pairs)).toEqual({ created: 0, existing: 4 });
  expect((await officer.call(templateApi.list)).items).toHaveLength(4);
  const { items } = await otherHead.call(taskApi.agenda);
  expect(items.map(({ title, area }) => [title, area]).sort()).toEqual(
    checklists.map(({ title }) => [title, 'Warehouse']).sort(),
  );
});

test('pairing by name takes the longest name that a title holds', () => {
  const areas = ['Line 1', 'Line 12', 'Yard'].map((name) => ({ id: name, name }));
  const checklists = ['Line 12 and Yard', 'Line 1', 'Roof'].map((title) => ({ id: title, title }));
  expect(pairsOf(checklists, areas, true).map(({ areaId }) => areaId)).toEqual([
    'Line 12',
    'Yard',
    'Line 1',
  ]);
});
