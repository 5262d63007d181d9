import { HOUR } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { completionPercent, monthOf } from '@safety/domain/dashboard/figures';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate, roundsOf, walk } from '../../inspections/__tests__/support';

const SEED = 7;
const STATES = ['reported', 'assigned', 'awaiting_acceptance', 'closed'];

let server, plant, rounds, hazards;

/** Two weeks across the end of a month, in which people walk some rounds and report some hazards. */
beforeAll(async () => {
  server = await startServer({ now: Date.parse('2027-03-24T01:00:00Z') });
  plant = await createPlant(server);
  const inWarehouse = { departmentId: plant.warehouse.id, areaId: null, area: 'Dock' };
  const templates = [
    await createTemplate(plant),
    await createTemplate(plant, { assigneeId: plant.head.id, dueTime: '00:30' }),
    await createTemplate(plant, { ...inWarehouse, assigneeId: plant.bystander.id }),
    await createTemplate(plant, { ...inWarehouse, recurrence: 'weekly' }),
  ];
  const event = fc.record({
    hours: fc.integer({ min: 1, max: 18 }),
    template: fc.constantFrom(...templates),
    state: fc.constantFrom(...STATES),
    level: fc.constantFrom('general', 'major'),
    elsewhere: fc.boolean(),
  });
  for (const { hours, template, state, level, elsewhere } of fc.sample(event, {
    seed: SEED,
    numRuns: 36,
  })) {
    server.clock.advance(hours * HOUR);
    await server.sweep();
    const round = (await roundsOf(plant, template)).at(-1);
    if (round && round.state !== 'done') await walk(plant.officer, round, server.clock.now());
    const body = () => plant.reportBody(plant.officer, { ...inWarehouse, level });
    if (elsewhere) await plant.officer.call(hazardApi.report, { body: await body() });
    else await plant.hazard(state, { level });
  }
  await createTemplate(plant, { recurrence: 'monthly' });
  rounds = (await plant.leader.call(taskApi.list, { query: { limit: 200 } })).items;
  hazards = (await plant.leader.call(hazardApi.list, { query: { limit: 200 } })).items;
});
afterAll(() => server.close());

const inShanghai = (instant) => new Date(Date.parse(instant) + 8 * HOUR).toISOString().slice(0, 10);

function recount(departments, from, to) {
  const within = (instant) => from <= inShanghai(instant) && inShanghai(instant) <= to;
  const own = ({ departmentId }) => departments.some(({ id }) => id === departmentId);
  const due = (state) =>
    rounds.filter((round) => own(round) && within(round.dueAt) && round.state === state);
  const open = hazards.filter((hazard) => own(hazard) && hazard.state !== 'closed');
  const reported = hazards.filter((hazard) => own(hazard) && within(hazard.createdAt));
  const earlier = hazards.filter((hazard) => own(hazard) && inShanghai(hazard.createdAt) < from);
  // Each hazard here went as far as it goes on the day that it was reported.
  const closed = (some) => some.filter(({ state }) => state === 'closed').length;
  const carriedIn = earlier.length - closed(earlier);
  return {
    done: due('done').length,
    late: due('done').filter(({ late }) => late).length,
    pending: due('pending').length,
    overdue: due('overdue').length,
    open: open.length,
    openMajor: open.filter(({ level }) => level === 'major').length,
    openOverdue: open.filter(({ overdue }) => overdue).length,
    carriedIn,
    reported: reported.length,
    fixed: closed(reported),
    fixedOnTime: closed(reported),
    carriedOut: carriedIn + reported.length - closed(reported),
    dismissed: 0,
    costYuan: reported.reduce((sum, { costYuan }) => sum + costYuan, 0),
  };
}

test('totals equal a plain recount, for any period and scope', async () => {
  const scopes = {
    leader: [plant.warehouse, plant.workshop],
    head: [plant.workshop],
    otherHead: [plant.warehouse],
  };
  const {
    carriedIn: _,
    dismissed: __,
    late: ___,
    ...whole
  } = recount(scopes.leader, '2027', '2028');
  expect(Object.values(whole)).not.toContain(0);
  const day = fc
    .integer({ min: 20, max: 42 })
    .map((n) => inShanghai(new Date(Date.UTC(2027, 2, n)).toISOString()));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(scopes)), day, day, async (name, ...days) => {
      const [from, to] = days.sort();
      const { total, departments } = await plant[name].call(dashboardApi.get, {
        query: { from, to },
      });
      expect(total).toEqual(recount(scopes[name], from, to));
      expect(departments).toMatchObject(
        scopes[name].map((each) => ({ id: each.id, ...recount([each], from, to) })),
      );
      for (const { overdue, overdueBy } of departments) {
        expect(overdueBy.reduce((sum, { count }) => sum + count, 0)).toBe(overdue);
      }
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test('a head’s total and the row of no department each have a list of just what they count', async () => {
  const own = await createPlant(server);
  const inWarehouse = { departmentId: own.warehouse.id, areaId: null, area: 'Dock' };
  await createTemplate(own, { recurrence: 'monthly' });
  await createTemplate(own, { ...inWarehouse, recurrence: 'monthly', assigneeId: own.head.id });
  const { id, areaId } = await own.hazard('reported');
  await own.otherHead.call(hazardApi.report, {
    body: await own.reportBody(own.otherHead, { areaId }),
  });
  // As for a hazard reported before the organisation had any department.
  await server.services.db
    .updateTable('hazards')
    .set({ departmentId: null })
    .where('id', '=', id)
    .execute();
  const count = async (by, list, group) => (await by.call(list, { query: { group } })).items.length;

  const { total } = await own.head.call(dashboardApi.get);
  expect([total.pending, await count(own.head, taskApi.list, 'overseen')]).toEqual([1, 1]);
  expect(await count(own.head, taskApi.list)).toBe(2);
  expect([total.open, await count(own.head, hazardApi.list, 'overseen')]).toEqual([1, 1]);
  expect(await count(own.otherHead, hazardApi.list)).toBe(1);
  expect(await count(own.otherHead, hazardApi.list, 'overseen')).toBe(0);
  expect(await count(own.worker, hazardApi.list, 'overseen')).toBe(0);

  const { departments } = await own.leader.call(dashboardApi.get);
  expect(departments.at(-1)).toMatchObject({ id: null, open: 1 });
  expect(await count(own.leader, hazardApi.list, 'none')).toBe(1);
});

test('it defaults to this month, and shows the nearest deadlines first', async () => {
  const { from, to, departments } = await plant.head.call(dashboardApi.get);
  expect([from, to]).toEqual(['2027-04-01', '2027-04-30']);
  const open = hazards.filter(
    ({ departmentId, state }) => departmentId === plant.workshop.id && state !== 'closed',
  );
  const deadlines = (items) => items.map(({ deadline }) => deadline);
  expect(deadlines(departments[0].pressing)).toEqual(deadlines(open).sort().slice(0, 3));
  await refused(
    plant.head.call(dashboardApi.get, { query: { from: to, to: from } }),
    400,
    'invalid_input',
  );
});

test('completion is a dash with no rounds, and 100 only when all are done', () => {
  const percent = (done, pending, overdue) => completionPercent({ done, pending, overdue });
  expect([percent(0, 0, 0), percent(3, 0, 1), percent(999, 1, 0)]).toEqual([null, 75, 99]);
  expect(monthOf('2028-02-29')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a missed round that is walked the next month stays on show in its own', async () => {
  const own = await createPlant(server);
  const template = await createTemplate(own, { recurrence: 'monthly' });
  const [round] = await roundsOf(own, template);
  const query = monthOf(inShanghai(round.dueAt));
  const total = async () => (await own.leader.call(dashboardApi.get, { query })).total;
  server.clock.set(Date.parse(round.overdueAt) + 72 * HOUR);
  expect(await total()).toMatchObject({ overdue: 1, done: 0, late: 0 });
  await walk(own.officer, round, server.clock.now());
  expect(await total()).toMatchObject({ overdue: 0, done: 1, late: 1 });
  const { items } = await own.leader.call(taskApi.list, { query: { late: true } });
  expect(items).toMatchObject([{ id: round.id, late: true }]);
});
