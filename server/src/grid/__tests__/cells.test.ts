import { cellApi, placementApi } from '@safety/domain/grid/cells-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addCell, createDistrict, place, ring, square } from './support';

let server, operator, admin, gail, gus;
beforeAll(async () => {
  server = await startServer();
  operator = await createOrganisation(server);
  ({ admin, gail, gus } = await createDistrict(server));
});
afterAll(() => server.close());

const edit = ({ id }, body) => gail.call(cellApi.update, { params: { id }, body });
const feature = (properties, geometry) => ({ type: 'Feature', properties, geometry });
const collection = (features) => JSON.stringify({ type: 'FeatureCollection', features });
const send = (file, query = {}) =>
  admin.call(cellApi.import, { query, form: { file: Buffer.from(file) } });
const suggested = async (lng, lat) =>
  (await operator.call(placementApi.suggest, { query: { lat, lng } })).items.map(
    ({ name }) => name,
  );
const eventsOf = async ({ orgId }, { id }) =>
  (
    await server.db
      .selectFrom('auditEvents')
      .selectAll()
      .where('entityId', '=', id)
      .orderBy('id')
      .execute()
  )
    .filter((event) => event.orgId === orgId)
    .map(({ action }) => action);

test('a cell is edited, archived once it is empty, and restored, all on record', async () => {
  const cell = await addCell(admin, [gail], { shape: square(100, 20) });
  expect(
    await edit(cell, { name: 'Harbour', officerIds: [gus.id], shape: square(102, 20) }),
  ).toMatchObject({
    name: 'Harbour',
    officers: [{ name: 'Gus Grid' }],
  });
  expect([await suggested(100.5, 20.5), await suggested(102.5, 20.5)]).toEqual([[], ['Harbour']]);

  await place(operator, operator, cell);
  await refused(edit(cell, { archived: true }), 409, 'cell_in_use');
  await place(operator, operator, null);
  expect(await edit(cell, { archived: true })).toMatchObject({
    archived: true,
    officers: [{ id: gus.id }],
  });
  expect(await suggested(102.5, 20.5)).toEqual([]);
  await expect(place(operator, operator, cell)).rejects.toMatchObject({ field: 'cellId' });
  expect((await edit(cell, { archived: false })).archived).toBe(false);

  expect((await eventsOf(admin, cell)).join(' ')).toBe('create update place remove update update');
  expect(await eventsOf(operator, cell)).toEqual(['place', 'remove']);
});

test('cells belong to one government, have their own names, and take only grid officers', async () => {
  const cell = await addCell(admin, []);
  const other = await createOrganisation(server, { type: 'government' });
  await refused(
    other.call(cellApi.update, { params: cell, body: { name: 'Mine' } }),
    404,
    'not_found',
  );
  expect((await other.call(cellApi.list)).items).toEqual([]);
  await refused(addCell(operator, []), 403, 'government_only');
  await refused(addCell(admin, [], { name: cell.name }), 409, 'name_taken');
  await expect(addCell(admin, [admin])).rejects.toMatchObject({ field: 'officerIds' });
  await refused(place(operator, other, cell), 404, 'not_found');
});

test('an import keeps holes and exclaves, previews first, and adds nothing twice', async () => {
  const island = ring(110.4, 25.4, 0.2);
  const file = `\uFEFF${collection([
    feature(
      { 名称: ' 湖区 ' },
      { type: 'Polygon', coordinates: [ring(110, 25, 1).reverse(), island] },
    ),
    feature(
      { NAME: 'Islands' },
      {
        type: 'MultiPolygon',
        coordinates: [[ring(112, 25, 1)], [island.map((at) => [...at, 12])]],
      },
    ),
  ])}`;
  const expected = { imported: 2, names: ['湖区', 'Islands'], skipped: [] };
  expect(await send(file, { dryRun: true })).toEqual(expected);
  expect(await suggested(110.1, 25.1)).toEqual([]);
  expect(await send(file)).toEqual(expected);
  expect([await suggested(110.1, 25.1), await suggested(110.5, 25.5)]).toEqual([
    ['湖区'],
    ['Islands'],
  ]);
  expect(await send(file)).toMatchObject({ imported: 0, skipped: [{ row: 1 }, { row: 2 }] });

  const first = await admin.call(cellApi.list, { query: { limit: 1 } });
  const rest = await admin.call(cellApi.list, { query: { cursor: first.next } });
  expect([...first.items, ...rest.items]).toEqual((await admin.call(cellApi.list)).items);
});

test('an import says why each feature is skipped, and refuses what is not GeoJSON', async () => {
  const polygon = (outline) => ({ type: 'Polygon', coordinates: [outline] });
  const { names, skipped } = await send(
    collection([
      feature({ name: 7 }, square()),
      feature({ name: '7' }, square()),
      feature(null, square()),
      feature({ name: 'Gate' }, { type: 'Point', coordinates: [116, 39] }),
      feature({ name: 'Swapped' }, square(39, 116)),
      feature({ name: 'Open' }, polygon(ring(116, 39, 1).slice(0, 4))),
      feature({ name: 'Fine' }, polygon(Array(10_001).fill([116, 39]))),
    ]),
    { dryRun: true },
  );
  expect(names).toEqual(['7']);
  expect(skipped).toEqual(
    [
      /this name already/,
      /no name/,
      /Polygon/,
      /longitude first/,
      /end where it starts/,
      /Simplify/,
    ].map((reason, index) => ({ row: index + 2, reason: expect.stringMatching(reason) })),
  );
  const latin1 = Buffer.from(collection([feature({ name: 'Café' }, square())]), 'latin1');
  for (const file of ['', 'name,lng,lat', '[]', latin1])
    await refused(send(file), 400, 'not_geojson');
  await refused(send(collection(Array(1001).fill(null))), 400, 'too_many_features');
});

test('a GCJ-02 boundary is stored in WGS-84, and is not shifted again by an edit', async () => {
  await send(collection([feature({ name: 'Shifted' }, square(116.404, 39.915, 0.01))]), {
    datum: 'gcj02',
  });
  const cell = (await admin.call(cellApi.list)).items.find(({ name }) => name === 'Shifted');
  await edit(cell, { officerIds: [gail.id], datum: 'gcj02' });
  const { shape } = await admin.call(cellApi.get, { params: cell });
  // In central Beijing the offset is about 530 m east and 160 m north.
  expect(shape.coordinates[0][0]).toEqual([
    expect.closeTo(116.39776, 4),
    expect.closeTo(39.9136, 4),
  ]);
  expect(shape.coordinates[0].at(-1)).toEqual(shape.coordinates[0][0]);
});
