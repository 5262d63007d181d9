import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { emergencyApi } from '@safety/domain/emergency/api';
import { gridSubjectId } from '@safety/domain/grid/alerts';
import { gridApi } from '@safety/domain/grid/api';
import { cellApi } from '@safety/domain/grid/cells-api';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addCell, createDistrict, place, raise, reportBy } from './support';

let server, plant, neighbour, admin, gail, gus, nina, cell, nextCell;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  neighbour = await createOrganisation(server, { name: 'Neighbour' });
  ({ admin, gail, gus, nina } = await createDistrict(server));
  [cell, nextCell] = [await addCell(admin, [gail, gus]), await addCell(admin, [nina])];
  await place(plant.admin, plant, cell);
  await place(plant.admin, neighbour, nextCell);
});
afterAll(() => server.close());

const major = { level: 'major' };
const reason = 'Measured again';
const act = (by, endpoint, { id }, body = {}) =>
  by.call(endpoint, { params: { id }, body: { reason, ...body } });
const detail = (by, { id }) => by.call(gridApi.hazard, { params: { id } });
const hidden = (call) => refused(call, 404, 'not_found');
const raiseAtPlant = (more = {}) => raise(gail, plant, { areaId: plant.area.id, ...more });

async function toldOf(person, { number }, channel = 'sms') {
  const alerts = await server.db
    .selectFrom('alerts')
    .selectAll()
    .where((eb) => eb.and({ userId: person.id, orgId: person.orgId, channel }))
    .orderBy('event')
    .execute();
  return alerts
    .filter(({ title }) => title.includes(number))
    .map(({ event, path }) => [event, path]);
}

test('an officer sees open major hazards of their own cells, with evidence, and no others', async () => {
  const seen = await plant.hazard('awaiting_acceptance', major);
  const general = await plant.hazard('reported');
  const closed = await plant.hazard('closed', major);
  const elsewhere = await neighbour.call(hazardApi.report, { body: await reportBy(neighbour) });

  expect((await gail.call(gridApi.overview)).cells).toMatchObject([
    { id: cell.id, enterprises: [{ id: plant.orgId, hazards: [{ id: seen.id }] }] },
  ]);
  const { media, rectifications, thumbnailUrl, moves } = await detail(gail, seen);
  expect(moves).toEqual([]);
  for (const url of [thumbnailUrl, media[0].url, rectifications[0].media[0].url]) {
    const headers = { authorization: `Bearer ${gail.tokens.token}` };
    const response = await fetch(`${server.url}/api${url}`, { headers });
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    await response.arrayBuffer();
  }
  for (const hazard of [general, closed, elsewhere]) await hidden(detail(gail, hazard));
  const [photo] = (await plant.worker.call(hazardApi.get, { params: general })).media;
  for (const { id } of [general, seen])
    await hidden(gail.call(gridApi.file, { params: { id, evidenceId: photo.id } }));
  await hidden(gail.call(hazardApi.get, { params: seen }));
  await hidden(gail.call(gridApi.enterprise, { params: { id: neighbour.orgId } }));
  await hidden(raise(gail, neighbour));
});

test("an enterprise's emergency contacts show to its officers, and its plan does not", async () => {
  const contacts = [{ name: 'Gatehouse', phone: '0510 8888 0000' }];
  await plant.admin.call(emergencyApi.set, {
    body: { contacts, plan: 'Muster at gate two', version: 0 },
  });
  const enterprise = await gail.call(gridApi.enterprise, { params: { id: plant.orgId } });
  expect(enterprise.contacts).toEqual(contacts);
  expect(JSON.stringify(enterprise)).not.toContain('Muster');
});

test('officers hear of a major hazard coming and going, in their own organisation', async () => {
  const enterprise = `/grid/enterprises/${plant.orgId}`;
  const first = await plant.hazard('reported', major);
  await act(plant.leader, hazardApi.dismiss, first);
  expect(await toldOf(gail, first)).toEqual([
    ['grid_dismissed', enterprise],
    ['grid_major_hazard', `/grid/hazards/${first.id}`],
  ]);

  const second = await plant.hazard('assigned');
  expect(await toldOf(gus, second)).toEqual([]);
  await act(plant.officer, hazardApi.regrade, second, major);
  await act(plant.leader, hazardApi.regrade, second, { level: 'general' });
  await act(plant.officer, hazardApi.dismiss, second);
  expect(await toldOf(gus, second)).toEqual([
    ['grid_downgraded', enterprise],
    ['grid_upgraded', `/grid/hazards/${second.id}`],
  ]);
  expect(await toldOf(nina, second)).toEqual([]);
  await hidden(detail(gus, second));
});

test("an officer's look at a hazard is not taken for the enterprise's", async () => {
  const { id } = await plant.hazard('reported', major);
  expect(await gail.call(inboxApi.opened, { body: { subjectId: gridSubjectId(id) } })).toEqual({
    opened: 1,
  });
  const own = await server.db
    .selectFrom('alerts')
    .selectAll()
    .where('subjectId', '=', id)
    .execute();
  expect(new Set(own.map(({ orgId, openedAt }) => `${orgId} ${openedAt}`))).toEqual(
    new Set([`${plant.orgId} null`]),
  );
});

test('a general report asks the database nothing about the grid', async () => {
  const reads = vi.spyOn(server.services.db, 'selectFrom');
  await plant.hazard('assigned');
  expect(reads).not.toHaveBeenCalledWith('placements');
  await plant.hazard('reported', major);
  expect(reads).toHaveBeenCalledWith('placements');
  reads.mockRestore();
});

test("a raised hazard enters the enterprise's flow, and is listed apart for its raiser", async () => {
  const general = await raiseAtPlant({ level: 'general' });
  server.clock.advance(1000);
  const urgent = await raiseAtPlant();
  expect(await toldOf(plant.head, general)).toEqual([
    ['hazard_reported', `/hazards/${general.id}`],
  ]);
  expect([(await toldOf(gail, urgent)).length, (await toldOf(gus, urgent)).length]).toEqual([0, 1]);
  await plant.head.call(hazardApi.assign, {
    params: general,
    body: { assigneeId: plant.rectifier.id },
  });
  expect(await detail(gail, general)).toMatchObject({
    state: 'assigned',
    moves: ['dismiss'],
    timeline: [{ actorName: 'Gail Grid', detail: { agency: 'District' } }, { action: 'assign' }],
  });

  const { hazards } = await gail.call(gridApi.enterprise, { params: { id: plant.orgId } });
  expect(hazards.map(({ id }) => id)).not.toContain(general.id);
  const first = await gail.call(gridApi.raised, { query: { limit: 1 } });
  const rest = await gail.call(gridApi.raised, { query: { cursor: first.next } });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([urgent.id, general.id]);
  expect((await gus.call(gridApi.raised)).items).toEqual([]);
  await hidden(detail(gus, general));
});

test("only the cell's officers lower what the grid raised, and they lower nothing else", async () => {
  const raised = await raiseAtPlant();
  await refused(act(plant.leader, hazardApi.dismiss, raised), 403, 'raised_by_grid');
  await refused(
    act(plant.leader, hazardApi.regrade, raised, { level: 'general' }),
    403,
    'raised_by_grid',
  );
  await hidden(act(nina, gridApi.dismiss, raised));
  await refused(act(gus, gridApi.regrade, raised, { reason: ' ' }), 400, 'invalid_input');

  expect(await act(gus, gridApi.regrade, raised)).toMatchObject({ level: 'general' });
  expect((await toldOf(gail, raised))[0][0]).toBe('grid_downgraded');
  await expect(act(gail, gridApi.regrade, raised)).rejects.toMatchObject({ status: 409 });
  await expect(act(gail, gridApi.dismiss, raised, { version: 1 })).rejects.toMatchObject({
    status: 409,
  });
  expect(await act(gail, gridApi.dismiss, raised)).toMatchObject({ state: 'dismissed' });
  const { timeline } = await plant.head.call(hazardApi.get, { params: raised });
  expect(timeline.slice(1)).toMatchObject([
    { action: 'regrade', actorName: 'Gus Grid', detail: { reason, agency: 'District' } },
    { action: 'dismiss', actorName: 'Gail Grid', detail: { reason } },
  ]);

  await refused(
    act(gail, gridApi.dismiss, await plant.hazard('reported', major)),
    403,
    'not_raised_in_cell',
  );
});

test('sight and alerts follow the cell, when its officers or its enterprises change', async () => {
  const raised = await raiseAtPlant();
  await admin.call(cellApi.update, { params: cell, body: { officerIds: [gail.id] } });
  await hidden(detail(gus, raised));
  expect(await toldOf(gus, await plant.hazard('reported', major))).toEqual([]);

  await place(plant.admin, plant, nextCell);
  expect((await gail.call(gridApi.overview)).cells[0].enterprises).toEqual([]);
  expect((await detail(gail, raised)).moves).toEqual([]);
  expect((await detail(nina, raised)).moves).toEqual(['regrade', 'dismiss']);
});
