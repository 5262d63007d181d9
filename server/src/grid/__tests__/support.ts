import { gridApi } from '@safety/domain/grid/api';
import { cellApi, placementApi } from '@safety/domain/grid/cells-api';

import { unique } from '../../__tests__/support/access';
import { addPerson, createOrganisation } from '../../__tests__/support/plant';

export const ring = (west, south, size) => [
  [west, south],
  [west + size, south],
  [west + size, south + size],
  [west, south + size],
  [west, south],
];
export const square = (west = 116, south = 39, size = 1) => ({
  type: 'Polygon' as const,
  coordinates: [ring(west, south, size)],
});

export const addCell = (by, officers, more = {}) =>
  by.call(cellApi.create, {
    body: {
      name: unique('Cell'),
      shape: square(),
      officerIds: officers.map(({ id }) => id),
      ...more,
    },
  });

export const place = (operator, { orgId }, cell, position = { lat: 39.2, lng: 116.2 }) =>
  operator.call(placementApi.place, {
    params: { orgId },
    body: { ...position, cellId: cell?.id ?? null },
  });

export const reportBy = async (by, more = {}) => ({
  title: 'Leaking solvent tank',
  level: 'major' as const,
  category: 'fire',
  area: 'Tank farm',
  media: [await by.photo()],
  ...more,
});

export const raise = async (officer, { orgId }, more = {}) =>
  officer.call(gridApi.raise, { params: { id: orgId }, body: await reportBy(officer, more) });

export async function createDistrict(server) {
  const admin = await createOrganisation(server, { name: 'District', type: 'government' });
  const [gail, gus, nina] = await Promise.all(
    ['Gail Grid', 'Gus Grid', 'Nina Next'].map((name) =>
      addPerson(server, admin, name, ['grid_officer']),
    ),
  );
  return { admin, gail, gus, nina };
}
