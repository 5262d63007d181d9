import { gridApi } from '@safety/domain/grid/api';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { alertsAbout, detail, move } from '../../hazards/__tests__/support';
import { addCell, createDistrict, place, raise } from './support';

test("a grid officer neither reads nor hears of the enterprise's comments", async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const plant = await createPlant(server);
  const { admin, gail } = await createDistrict(server);
  await place(plant.admin, plant, await addCell(admin, [gail]));
  const hazard = await raise(gail, plant, { areaId: plant.area.id });
  const alertsToGail = async () =>
    (await alertsAbout(server, hazard)).filter(({ userId }) => userId === gail.id).length;
  const alertsBefore = await alertsToGail();
  const text = 'Between ourselves';
  await move(plant.head, 'comment', hazard, { text });

  expect(JSON.stringify(await detail(plant.officer, hazard))).toContain(text);
  const seen = await gail.call(gridApi.hazard, { params: { id: hazard.id } });
  expect(seen.timeline.map(({ action }) => action)).toContain('report');
  expect(JSON.stringify(seen)).not.toContain(text);
  expect(await alertsToGail()).toBe(alertsBefore);
});
