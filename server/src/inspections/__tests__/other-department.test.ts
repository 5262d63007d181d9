import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate, roundsOf } from './support';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

test("a hazard found at a place in words goes to the round's department, not the walker's", async () => {
  const plant = await createPlant(server);
  const place = { areaId: null, area: 'Roof' };
  const template = await createTemplate(plant, { ...place, assigneeId: plant.otherHead.id });
  const [round] = await roundsOf(plant, template);
  const body = await plant.reportBody(plant.otherHead, place);
  const { id } = await plant.otherHead.call(taskApi.report, { params: { id: round.id }, body });

  expect(await plant.head.call(hazardApi.get, { params: { id } })).toMatchObject({
    area: 'Roof',
    departmentId: plant.workshop.id,
  });
});

test("an inspector from another department is told of the area's open hazards, and no more", async () => {
  const plant = await createPlant(server);
  const { id, number } = await plant.hazard('reported');
  await plant.hazard('closed');
  const params = { id: (await createTemplate(plant, { assigneeId: plant.otherHead.id })).id };

  const { items } = await plant.otherHead.call(templateApi.openHazards, { params });
  expect(items).toMatchObject([{ id, number, canOpen: false }]);
  await refused(plant.otherHead.call(hazardApi.get, { params: { id } }), 404, 'not_found');
  await refused(plant.bystander.call(templateApi.openHazards, { params }), 404, 'not_found');
});
