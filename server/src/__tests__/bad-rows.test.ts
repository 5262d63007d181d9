import { DAY, HOUR } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { addDevice } from '../devices/__tests__/support';
import { createTemplate, roundsOf } from '../inspections/__tests__/support';
import { createPlant } from './support/plant';
import { startServer } from './support/server';

async function twoPlants() {
  const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => server.close());
  return { server, broken: await createPlant(server), healthy: await createPlant(server) };
}

test('a template that cannot be read stops no other round, and leaves none unmarked', async () => {
  const { server, broken, healthy } = await twoPlants();
  const [bad, good] = [await createTemplate(broken), await createTemplate(healthy)];
  await server.db
    .updateTable('taskTemplates')
    .set({ definition: '{' })
    .where('id', '=', bad.id)
    .execute();
  server.clock.advance(DAY);
  await server.sweep();
  expect((await roundsOf(healthy, good)).map(({ state }) => state)).toEqual(['overdue', 'pending']);
});

test("an organisation that cannot be read stops no other's alarms", async () => {
  const { server, broken, healthy } = await twoPlants();
  const [bad, good] = [await addDevice(server, broken), await addDevice(server, healthy)];
  await Promise.all([bad.beat(), good.beat()]);
  await server.db
    .updateTable('organisations')
    .set((eb) => ({ categories: '{', revision: eb('revision', '+', 1) }))
    .where('id', '=', broken.orgId)
    .execute();
  server.clock.advance(HOUR);
  await server.sweep();
  expect(await good.alarms()).toMatchObject([{ type: 'offline' }]);
});
