import {
  type Bounds,
  boundsOf,
  type Datum,
  polygonsOf,
  type Shape,
} from '@safety/domain/grid/shape';

import { fromJson, type Json, toJson } from '../platform/db/json';

/** A shape as its row holds it: in WGS-84, without heights, and with the box around it. */
export async function storedShape(
  given: Shape,
  datum: Datum,
): Promise<Bounds & { shape: Json<Shape> }> {
  const { default: gcoord } = await import('gcoord');
  const convert = (ring: number[][]): number[][] =>
    ring.map(([lng = 0, lat = 0]) =>
      datum === 'gcj02' ? gcoord.transform([lng, lat], gcoord.GCJ02, gcoord.WGS84) : [lng, lat],
    );
  const polygons = polygonsOf(given).map((rings) => rings.map(convert));
  const shape: Shape =
    given.type === 'Polygon'
      ? { type: 'Polygon', coordinates: polygons.flat() }
      : { type: 'MultiPolygon', coordinates: polygons };
  return { ...boundsOf(polygons.flat(2)), shape: toJson(shape) };
}

export async function cellsHolding<Cell extends { shape: Json<Shape> }>(
  cells: Cell[],
  { lat, lng }: { lat: number; lng: number },
): Promise<Cell[]> {
  const { booleanPointInPolygon } = await import('@turf/boolean-point-in-polygon');
  return cells.filter(({ shape }) => booleanPointInPolygon([lng, lat], fromJson(shape)));
}
