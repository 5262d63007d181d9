import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addItem } from '../../equipment/__tests__/support';
import { verifyRecord } from '../../records/verify/record';
import { detail, move, toldOf, waitingOfKind } from './support';

const reason = 'Looked again';
let server, plant;

beforeEach(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterEach(() => server.close());

/** Sessions lapse after a month without use. */
async function wait(days) {
  for (let left = days; left > 0; left -= 20) {
    server.clock.advance(Math.min(left, 20) * DAY);
    await Promise.all(Object.values(plant.people).map((person) => person.call(hazardApi.counts)));
  }
  await server.sweep();
}

test('three of a category in one area within 90 days are repeats, while all three stand', async () => {
  async function repeats() {
    const { items } = await plant.officer.call(hazardApi.list, { query: { repeat: true } });
    return items.map(({ id, repeat }) => repeat && id).reverse();
  }
  await plant.hazard('closed');
  await wait(50);
  const second = await plant.hazard('closed');
  await wait(41);
  const third = await plant.hazard();
  const other = await plant.hazard('reported', { category: 'plant' });
  expect(await repeats()).toEqual([]);

  await move(plant.officer, 'correct', other, { category: 'fire', reason });
  expect(await repeats()).toEqual([second.id, third.id, other.id]);
  const { related } = await detail(plant.head, third);
  expect(related.repeats.map(({ id }) => id)).toEqual([other.id, second.id]);
  await move(plant.officer, 'dismiss', other, { reason });
  expect(await repeats()).toEqual([]);
});

test('three of a category on one item are repeats, wherever the item stood', async () => {
  const [pump, other] = [await addItem(plant), await addItem(plant)];
  const report = async ({ id: equipmentId }, name) => {
    const body = { name, departmentId: plant.workshop.id };
    const area = await plant.admin.call(organisationApi.createArea, { body });
    return plant.hazard('reported', { equipmentId, areaId: area.id });
  };
  const repeats = async () =>
    (await plant.officer.call(hazardApi.list, { query: { repeat: true } })).items.map(
      ({ id }) => id,
    );
  const [first, second] = [await report(pump, 'North'), await report(pump, 'South')];
  await report(other, 'East');
  expect(await repeats()).toEqual([]);

  const third = await report(pump, 'West');
  expect(await repeats()).toEqual([third.id, second.id, first.id]);
  const { related } = await detail(plant.head, third);
  expect(related.repeats.map(({ id }) => id)).toEqual([second.id, first.id]);
});

describe('a closed major hazard', () => {
  const waiting = (person) => waitingOfKind(person, 'recheck');
  const confirm = async (by, hazard) =>
    move(by, 'recheck', hazard, { note: 'Still clear', media: [await by.photo()] });

  test('comes back as a check after 30 days, for a manager who did none of the work', async () => {
    await plant.hazard('closed');
    const hazard = await plant.hazard('closed', { level: 'major' });
    await wait(29);
    expect(await waiting(plant.head)).toEqual([]);
    await expect(confirm(plant.head, hazard)).rejects.toMatchObject({ code: 'no_recheck_due' });
    await wait(1);
    expect([await waiting(plant.head), await waiting(plant.worker)]).toEqual([[hazard.id], []]);
    await expect(confirm(plant.rectifier, hazard)).rejects.toMatchObject({ code: 'own_work' });
    await move(plant.worker, 'comment', hazard, { text: 'Looks fine' });
    await wait(8);
    await wait(3);
    expect(await toldOf(server, plant, hazard, 'recheck_due')).toEqual(['officer']);
    expect(await toldOf(server, plant, hazard, 'recheck_overdue')).toEqual(['officer']);

    await confirm(plant.head, hazard);
    expect(await waiting(plant.officer)).toEqual([]);
    expect(await detail(plant.worker, hazard)).toMatchObject({
      state: 'closed',
      closedAt: hazard.closedAt,
      escalationLevel: 0,
      media: [{}],
      recheck: { opensOn: '2027-04-09', result: 'held', byName: 'Hugh Head', media: [{}] },
    });
    await server.sweep();
    expect((await verifyRecord(server.services, plant.orgId)).finding).toBeNull();
  });

  test('fails its check by a new report, and a second report is kept too', async () => {
    const hazard = await plant.hazard('closed', { level: 'major' });
    await wait(30);
    const report = async (by) =>
      move(by, 'reportRecurrence', hazard, await plant.reportBody(by, { level: 'major' }));
    const [found, again] = [await report(plant.officer), await report(plant.head)];
    expect([found.source, again.source]).toEqual(['recheck', 'report']);
    expect(await detail(plant.head, hazard)).toMatchObject({
      recheck: { result: 'failed' },
      related: { recurrence: { id: found.id } },
    });
    expect((await detail(plant.head, found)).related.recurrenceOf.id).toBe(hazard.id);
    expect(await toldOf(server, plant, found, 'major_hazard_reported')).toContain('head');
  });
});
