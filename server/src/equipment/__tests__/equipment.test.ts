import { auditApi } from '@safety/domain/audit/api';
import { DAY, HOUR } from '@safety/domain/common/time';
import { equipmentApi } from '@safety/domain/equipment/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { obligationApi } from '@safety/domain/obligations/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { addItem, editItem } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
// It is 09:00 on 10 March 2027.
beforeEach(async () => {
  server.clock.set(START);
  plant = await createPlant(server);
});

const codes = async (query, by = plant.officer) =>
  (await by.call(equipmentApi.list, { query })).items.map(({ code }) => code);

/** Who has had which text, once the clock has moved on that far. */
async function textsAfter(wait: number) {
  server.clock.advance(wait);
  await server.sweep();
  const rows = await server.db
    .selectFrom('alerts')
    .select(['userId', 'body'])
    .where((eb) => eb.and({ orgId: plant.orgId, channel: 'sms', subjectKind: 'equipment' }))
    .where('createdAt', '=', server.clock.now())
    .execute();
  const nameOf = (userId) => Object.keys(plant.people).find((key) => plant[key].id === userId);
  return rows.map(({ userId, body }) => `${nameOf(userId)}: ${body}`).sort();
}

describe('the register', () => {
  test('is listed as people count, a page at a time, and by any filter', async () => {
    await addItem(plant, { code: 'FE-10', place: 'East door', scrapDate: '2027-04-09' });
    await addItem(plant, { code: 'FE-9', scrapDate: '2027-04-10' });
    await addItem(plant, { code: 'FL-1', type: 'Forklift', keeperId: plant.bystander.id });

    const { next } = await plant.officer.call(equipmentApi.list, { query: { limit: 1 } });
    expect(await codes({ cursor: next })).toEqual(['FE-10', 'FL-1']);
    expect(await codes({ type: 'extinguisher' })).toEqual(['FE-9', 'FE-10']);
    expect(await codes({ q: 'east wen' })).toEqual(['FE-10']);
    expect(await codes({ due: true })).toEqual(['FE-10']);
    expect(await codes({ departmentId: plant.warehouse.id })).toEqual([]);
    expect(await codes({}, plant.bystander)).toEqual(['FL-1']);
    expect(await codes({}, plant.otherHead)).toEqual([]);
  });

  test('holds a code once, whatever its case or width, even in a race', async () => {
    const adding = ['fe-1', 'ＦＥ-1', 'FE -1'].map((code) => addItem(plant, { code }));
    const outcomes = await Promise.allSettled(adding);
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    await expect(editItem(plant, await addItem(plant), { code: 'FE-1' })).rejects.toMatchObject({
      status: 400,
    });
  });

  test('keeps its area from being archived until the item is scrapped', async () => {
    const item = await addItem(plant);
    const archive = () =>
      plant.admin.call(organisationApi.updateArea, {
        params: { id: plant.area.id },
        body: { archived: true },
      });
    await refused(archive(), 409, 'still_in_use');
    await editItem(plant, item, { status: 'scrapped' });
    await archive();
    await expect(editItem(plant, item, { status: 'in_use' })).rejects.toMatchObject({
      status: 400,
    });
  });

  test("a hazard that names an item goes to the item's area, and whoever scans it is told", async () => {
    const item = await addItem(plant, { code: 'FE-77' });
    const body = await plant.reportBody(plant.rectifier, { areaId: null, equipmentId: item.id });
    const hazard = await plant.rectifier.call(hazardApi.report, { body });
    expect(hazard).toMatchObject({
      departmentId: plant.workshop.id,
      equipmentName: 'FE-77 Extinguisher',
    });

    const scan = async (by) => (await by.call(equipmentApi.get, { params: item })).openHazards;
    expect(await scan(plant.bystander)).toMatchObject([{ id: hazard.id, canOpen: false }]);
    expect(await scan(plant.head)).toMatchObject([{ id: hazard.id, canOpen: true }]);
    const { items } = await plant.leader.call(auditApi.search, { query: { q: 'FE-77' } });
    expect(items.map(({ entity }) => entity)).toEqual(['hazard', 'equipment']);
    const unknown = { ...body, equipmentId: 'elsewhere' };
    await expect(plant.rectifier.call(hazardApi.report, { body: unknown })).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe('reminders', () => {
  test('reach the keeper 30 days before a date, and the head too once it has passed', async () => {
    const item = await addItem(plant, { code: 'FE-1', nextInspectionDate: '2027-04-10' });
    const about = 'FE-1 Extinguisher, next inspection 2027-04-10';
    expect(await textsAfter(23 * HOUR)).toEqual([]);
    expect(await textsAfter(HOUR)).toEqual([`worker: Equipment due soon: ${about}`]);
    await editItem(plant, item, { place: 'East door' });
    expect((await plant.worker.call(obligationApi.mine)).items).toMatchObject([{ id: item.id }]);
    expect(await textsAfter(30 * DAY)).toEqual([]);
    expect(await textsAfter(DAY)).toEqual([
      `head: Equipment past its date: ${about}`,
      `worker: Equipment past its date: ${about}`,
    ]);
    expect(await textsAfter(DAY)).toEqual([]);
  });

  test('start again from the date that the keeper records', async () => {
    const { id } = await addItem(plant, { nextInspectionDate: '2027-03-20' });
    expect(await textsAfter(HOUR)).toHaveLength(1);
    const body = { nextInspectionDate: '2027-04-20', note: 'Report 55' };
    await plant.worker.call(equipmentApi.service, { params: { id }, body });
    expect((await plant.worker.call(obligationApi.mine)).items).toEqual([]);
    expect(await textsAfter(10 * DAY)).toEqual([]);
    expect(await textsAfter(DAY)).toHaveLength(1);
  });

  test('are one text for thirty items, and go to the head where there is no keeper', async () => {
    const scrapDate = '2027-04-10';
    for (let n = 10; n < 40; n++) await addItem(plant, { code: `FE-${n}`, scrapDate });
    await addItem(plant, { code: 'FL-1', scrapDate, keeperId: null });
    await addItem(plant, { scrapDate, status: 'out_of_service' });
    expect(await textsAfter(DAY)).toEqual([
      'head: Equipment due soon: FL-1 Extinguisher, scrap date 2027-04-10',
      'worker: Equipment due soon: FE-10 Extinguisher, scrap date 2027-04-10, and 29 more',
    ]);
    expect(await textsAfter(HOUR)).toEqual([]);
    expect(await textsAfter(31 * DAY)).toHaveLength(3);
  });

  test("pass to the keeper's successor with the item", async () => {
    const item = await addItem(plant, { scrapDate: '2027-03-20' });
    await textsAfter(HOUR);
    const leave = (body) =>
      plant.admin.call(handoverApi.deactivate, { params: { id: plant.worker.id }, body });
    await expect(leave({})).rejects.toMatchObject({ code: expect.stringContaining('successor') });
    await leave({ successorId: plant.bystander.id });

    expect(await codes({ keeperId: plant.bystander.id })).toEqual([item.code]);
    expect(await textsAfter(HOUR)).toEqual([expect.stringContaining('bystander: Equipment due')]);
  });
});
