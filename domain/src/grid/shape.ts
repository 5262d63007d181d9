import { z } from 'zod';

import { latitude, longitude } from '../common/fields';
import type { Bilingual } from '../common/language';
import { withMessage } from '../common/validation';

const MOST_POINTS = 10_000;

/** The coordinate systems that a boundary may arrive in. Cells are stored in WGS-84. */
export const DATUMS = ['wgs84', 'gcj02'] as const;
export type Datum = (typeof DATUMS)[number];

export const DATUM_NAMES: Record<Datum, Bilingual> = {
  wgs84: { zh: 'WGS-84（GPS、天地图）', en: 'WGS-84 (GPS, Tianditu)' },
  gcj02: { zh: 'GCJ-02（高德、腾讯）', en: 'GCJ-02 (Amap, Tencent)' },
};

// Longitude, latitude and perhaps a height.
const rings = z.array(z.array(z.array(z.number()).min(2).max(4)).min(1)).min(1);

export const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) }),
]);
export type Shape = z.output<typeof geometry>;

/** Each polygon's first ring is its outline, and any others are holes. */
export function polygonsOf(shape: Shape): number[][][][] {
  return shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
}

export const NOT_AN_AREA: Bilingual = {
  zh: '边界必须是一个 GeoJSON Polygon 或 MultiPolygon，坐标须为数字',
  en: 'The shape must be one GeoJSON Polygon or MultiPolygon, with numbers as coordinates',
};

function isOnEarth([lng, lat]: number[]): boolean {
  return longitude.safeParse(lng).success && latitude.safeParse(lat).success;
}

function isClosed(ring: number[][]): boolean {
  return ring.length >= 4 && [0, 1].every((axis) => ring[0]?.[axis] === ring.at(-1)?.[axis]);
}

export const cellShape = geometry
  .refine((shape) => polygonsOf(shape).flat(2).length <= MOST_POINTS, {
    ...withMessage({
      zh: `边界超过 ${MOST_POINTS} 个点，请先简化`,
      en: `The shape has over ${MOST_POINTS} points. Simplify it first`,
    }),
    abort: true,
  })
  .refine(
    (shape) => polygonsOf(shape).flat(2).every(isOnEarth),
    withMessage({
      zh: '坐标必须以度为单位，经度在前、纬度在后',
      en: 'Positions must be in degrees, longitude first and then latitude',
    }),
  )
  .refine(
    (shape) => polygonsOf(shape).flat().every(isClosed),
    withMessage({
      zh: '每个环至少需要 4 个点，且首尾相同',
      en: 'Each ring needs at least 4 points, and must end where it starts',
    }),
  );

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function boundsOf(positions: readonly number[][]): Bounds {
  return positions.reduce(
    ({ west, south, east, north }, [lng = 0, lat = 0]) => ({
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    }),
    { west: 180, south: 90, east: -180, north: -90 },
  );
}
