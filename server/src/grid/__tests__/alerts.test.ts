import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { standInApi } from '@safety/domain/alerts/stand-in-api';
import { DAY } from '@safety/domain/common/time';
import { gridApi } from '@safety/domain/grid/api';
import { cellApi } from '@safety/domain/grid/cells-api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { addPerson, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { accept, move, rectify } from '../../hazards/__tests__/support';
import { addCell, createDistrict, place, raise } from './support';

let server, plant, district;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  district = await createDistrict(server);
});
afterAll(() => server.close());

const reason = 'Because';
const wait = (ms) => (server.clock.advance(ms), server.sweep());
const raiseBy = (officer, level = 'major') =>
  raise(officer, plant, { level, areaId: plant.area.id });
const open = (person, { id }) => person.call(gridApi.hazard, { params: { id } });
const deactivate = ({ id }, successor?) =>
  district.admin.call(handoverApi.deactivate, {
    params: { id },
    body: { successorId: successor?.id },
  });

/** The only officer of a new cell, which the plant is moved into. */
async function soleOfficer() {
  const officer = await addPerson(server, district.admin, 'Sol Sole', ['grid_officer']);
  const cell = await addCell(district.admin, [officer]);
  await place(plant.admin, plant, cell);
  return { officer, cell };
}

/** Oldest first. */
async function heardBy(person, { number }) {
  const { items } = await person.call(inboxApi.list, { query: {} });
  return items.flatMap(({ title, event }) => (title.includes(number) ? event : [])).reverse();
}

test('the admins watch a cell whose only officer has left, until it has another', async () => {
  const { admin, gail } = district;
  const { officer, cell } = await soleOfficer();
  await deactivate(officer);
  const hazard = await plant.hazard('reported', { level: 'major' });
  expect(await heardBy(admin, hazard)).toEqual(['grid_major_hazard']);
  expect(await open(admin, hazard)).toMatchObject({ id: hazard.id });
  expect(await open(admin, await raiseBy(admin))).toMatchObject({ moves: ['regrade', 'dismiss'] });

  await admin.call(cellApi.update, { params: { id: cell.id }, body: { officerIds: [gail.id] } });
  const later = await plant.hazard('reported', { level: 'major' });
  expect(await heardBy(admin, later)).toEqual([]);
  await expect(open(admin, later)).rejects.toMatchObject({ status: 404 });
});

test("a successor takes over an officer's cells, and hears of what they raised", async () => {
  const { admin, gus } = district;
  const { officer } = await soleOfficer();
  const raised = await raiseBy(officer);
  const params = { id: officer.id };
  expect(await admin.call(handoverApi.holdings, { params })).toMatchObject({ cells: 1 });
  await deactivate(officer, gus);
  const hazard = await plant.hazard('reported', { level: 'major' });
  expect([await heardBy(gus, hazard), await heardBy(admin, hazard)]).toEqual([
    ['grid_major_hazard'],
    [],
  ]);
  await wait(4 * DAY);
  expect(await heardBy(gus, raised)).toEqual(['grid_overdue']);
});

test("an officer's stand-in can open what they are alerted about", async () => {
  const { officer } = await soleOfficer();
  const clerk = await addPerson(server, district.admin, 'Cal Clerk', ['worker']);
  const raised = await raiseBy(officer, 'general');
  await expect(open(clerk, raised)).rejects.toMatchObject({ status: 404 });
  await officer.call(standInApi.set, {
    body: { userId: clerk.id, from: '2027-03-10', to: '2027-04-01' },
  });
  const hazard = await plant.hazard('reported', { level: 'major' });
  expect(await heardBy(clerk, hazard)).toEqual(['grid_major_hazard']);
  for (const each of [hazard, raised]) expect(await open(clerk, each)).toMatchObject({ moves: [] });
});

test('an officer hears once of each missed deadline, extension and closure of what they raised', async () => {
  const { officer } = await soleOfficer();
  const hazard = await raiseBy(officer, 'general');
  await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id });
  for (const days of [8, 1]) await wait(days * DAY);
  await move(plant.leader, 'extend', hazard, { deadline: '2027-03-25', reason });
  for (const days of [3, 1]) await wait(days * DAY);
  await move(plant.rectifier, 'start', hazard);
  await rectify(plant.rectifier, hazard);
  await accept(plant.officer, hazard);
  expect((await heardBy(officer, hazard)).sort()).toEqual([
    'grid_closed',
    'grid_extended',
    'grid_overdue',
    'grid_overdue',
  ]);
  expect(await open(officer, hazard)).toMatchObject({ state: 'closed' });
});
