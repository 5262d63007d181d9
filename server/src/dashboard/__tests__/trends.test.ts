import { DAY, toIso } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { drawSignature } from '../../demo/scenes';
import { up } from '../../platform/db/migrations/520-closure';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };

let server, plant, lastMinute, late;
const listed = async (by, query) => (await by.call(hazardApi.list, { query })).items;

async function accept({ id }) {
  const takenAt = toIso(server.clock.now());
  const signatureKey = await plant.officer.upload('signature', await drawSignature(), { takenAt });
  await plant.officer.call(hazardApi.accept, { params: { id }, body: { signatureKey } });
}

/** Four found in the workshop on 25 March, due on 1 April, and one in the warehouse in April. */
beforeAll(async () => {
  server = await startServer({ now: Date.parse('2027-03-25T01:00:00Z') });
  plant = await createPlant(server);
  await plant.hazard('closed', { category: 'electrical' });
  lastMinute = await plant.hazard('awaiting_acceptance', { category: 'fire' });
  late = await plant.hazard('awaiting_acceptance', { category: 'fire' });
  const redone = await plant.hazard('awaiting_acceptance', { category: 'fire' });
  server.clock.set(Date.parse('2027-04-01T15:59:00Z'));
  await accept(lastMinute);
  server.clock.set(Date.parse('2027-04-01T16:00:00Z'));
  await accept(late);
  server.clock.advance(DAY);
  const params = { id: redone.id };
  await plant.officer.call(hazardApi.reject, { params, body: { reason: 'Still blocked' } });
  const { media } = await plant.reportBody(plant.rectifier);
  await plant.rectifier.call(hazardApi.rectify, { params, body: { media, costYuan: 30 } });
  const elsewhere = { departmentId: plant.warehouse.id, areaId: null, area: 'Dock' };
  const body = await plant.reportBody(plant.otherHead, { ...elsewhere, category: 'premises' });
  await plant.otherHead.call(hazardApi.report, { body });
});
afterAll(() => server.close());

test('a hazard is on time until its deadline’s day ends at the plant', async () => {
  const { total } = await plant.leader.call(dashboardApi.get, { query: APRIL });
  expect(total).toMatchObject({ fixed: 2, fixedOnTime: 1 });
  const closed = (closure) => listed(plant.leader, { ...APRIL, figure: 'fixed', closure });
  expect(await closed('onTime')).toMatchObject([{ id: lastMinute.id }]);
  expect(await closed('late')).toMatchObject([{ id: late.id }]);
});

test('the amounts in the list behind a period’s money add up to it', async () => {
  const { total } = await plant.leader.call(dashboardApi.get, { query: APRIL });
  expect(total.costYuan).toBe(30);
  expect(await listed(plant.leader, { ...APRIL, figure: 'cost' })).toMatchObject([
    { spentYuan: 30, costYuan: 150.5 },
  ]);
});

test('twelve months agree with each month’s own dashboard, in any scope', async () => {
  for (const by of [plant.leader, plant.head, plant.otherHead]) {
    const { months } = await by.call(dashboardApi.trends);
    expect([months.length, months[0].from, months[11].to]).toEqual([12, '2026-05-01', APRIL.to]);
    for (const { from, to, ...figures } of months.slice(-3)) {
      expect((await by.call(dashboardApi.get, { query: { from, to } })).total).toMatchObject(
        figures,
      );
    }
  }
  const query = { departmentId: plant.workshop.id };
  expect((await plant.leader.call(dashboardApi.trends, { query })).months.slice(-2)).toEqual([
    { ...MARCH, reported: 4, fixed: 1 },
    { ...APRIL, reported: 0, fixed: 2 },
  ]);
});

test('each top category, area and repeat counts the rows that it opens', async () => {
  const trends = await plant.leader.call(dashboardApi.trends, { query: MARCH });
  expect(trends).toMatchObject({
    categories: [
      { category: 'fire', count: 3 },
      { category: 'electrical', count: 1 },
    ],
    areas: [{ areaId: late.areaId, areaName: late.area, count: 4 }],
    repeats: [{ areaId: late.areaId, category: 'fire', count: 3 }],
  });
  const repeats = trends.repeats.map((each) => ({ ...each, repeat: true }));
  for (const { count, areaName: _, ...filter } of [
    ...trends.categories,
    ...trends.areas,
    ...repeats,
  ]) {
    expect(await listed(plant.leader, { ...MARCH, ...filter })).toHaveLength(count);
  }
  const hidden = { ...MARCH, departmentId: plant.workshop.id };
  expect((await plant.otherHead.call(dashboardApi.trends, { query: hidden })).categories).toEqual(
    [],
  );
});

test('the upgrade tells on time from late as acceptance does', async () => {
  const { db } = server.services;
  const closures = () => db.selectFrom('hazards').select('closure').orderBy('ordinal').execute();
  const stored = await closures();
  await sql`alter table hazards drop column closure`.execute(db);
  await up(db);
  expect(await closures()).toEqual(stored);
});
