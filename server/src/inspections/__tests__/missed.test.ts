import { auditApi } from '@safety/domain/audit/api';
import { DAY, HOUR } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { taskApi } from '@safety/domain/inspections/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { up } from '../../platform/db/migrations/250-figures';
import { createTemplate, roundsOf, walk } from './support';

let server, plant, template, round;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START);
  plant = await createPlant(server);
  template = await createTemplate(plant);
  [round] = await roundsOf(plant, template);
});

const giveTo = ({ id }) =>
  plant.officer.call(taskApi.reassign, { params: { id: round.id }, body: { assigneeId: id } });
const blamed = async () => {
  const { departments } = await plant.leader.call(dashboardApi.get);
  return departments.flatMap(({ overdueBy }) => overdueBy.map(({ name, count }) => [name, count]));
};
const listedUnder = async ({ id }, state?) =>
  (await plant.leader.call(taskApi.list, { query: { assigneeId: id, state } })).items.length;

test('a miss stays with whoever held the round, however often it is passed on', async () => {
  await giveTo(plant.bystander);
  server.clock.advance(11 * HOUR);
  await giveTo(plant.rectifier);
  expect(await giveTo(plant.head)).toMatchObject({
    assigneeName: 'Hugh Head',
    missedByName: 'Bo Bystander',
  });
  await server.sweep();

  expect(await blamed()).toEqual([['Bo Bystander', 1]]);
  expect(await listedUnder(plant.bystander, 'overdue')).toBe(1);
  expect(await listedUnder(plant.head)).toBe(0);
  expect((await plant.bystander.call(taskApi.list)).items).toMatchObject([{ id: round.id }]);
  expect((await plant.head.call(taskApi.agenda)).items).toMatchObject([{ id: round.id }]);
  const { items } = await plant.leader.call(auditApi.search, { query: { entityId: round.id } });
  expect(items[0]).toMatchObject({ action: 'overdue', detail: { assignee: 'Bo Bystander' } });

  expect(await walk(plant.head, round, server.clock.now())).toMatchObject({
    late: true,
    missedByName: 'Bo Bystander',
    run: { byName: 'Hugh Head' },
  });
  const people = [plant.bystander, plant.head, plant.rectifier, plant.worker];
  expect(await Promise.all(people.map((person) => listedUnder(person)))).toEqual([1, 1, 0, 0]);
});

test('nobody missed a round that was walked in time and arrived after it was passed on', async () => {
  server.clock.advance(11 * HOUR);
  await giveTo(plant.rectifier);
  expect(await walk(plant.worker, round, START)).toMatchObject({ late: false, missedById: null });
  expect([await listedUnder(plant.worker), await listedUnder(plant.rectifier)]).toEqual([1, 0]);
});

test('a leaver keeps their misses, even those that no sweep had seen', async () => {
  server.clock.advance(2 * DAY);
  const people = { from: plant.worker.id, to: plant.rectifier.id };
  await plant.admin.call(handoverApi.deactivate, {
    params: { id: people.from },
    body: { successorId: people.to },
  });
  server.clock.advance(11 * HOUR);
  await server.sweep();
  expect(await blamed()).toEqual([
    ['Wen Worker', 2],
    ['Ray Rectifier', 1],
  ]);
});

test('the upgrade finds who missed a round that was already passed on', async () => {
  await giveTo(plant.bystander);
  server.clock.advance(11 * HOUR);
  await giveTo(plant.rectifier);
  await giveTo(plant.head);
  const { db } = server;
  const stored = () => db.selectFrom('tasks').select(['id', 'missedById']).orderBy('id').execute();
  const before = await stored();
  expect(before).toContainEqual({ id: round.id, missedById: plant.bystander.id });

  const added = ['tasks_missed', 'tasks_notDoneInTime', 'hazards_ended', 'rectifications_byDate'];
  for (const index of added) await db.schema.dropIndex(index).execute();
  await sql`alter table tasks drop column "missedById"`.execute(db);
  await db.schema.createIndex('tasks_notDoneInTime').on('tasks').column('orgId').execute();
  await up(db);
  expect(await stored()).toEqual(before);
});
