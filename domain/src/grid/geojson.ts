import { z } from 'zod';

const NAME_KEYS = ['name', '名称', '网格名称'];

const feature = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const document = z.union([
  z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) }),
  z.looseObject({ type: z.enum(['Feature', 'Polygon', 'MultiPolygon']) }),
]);

/** What a file says of one cell, not yet checked. */
export interface Outline {
  name: string;
  geometry: unknown;
}

function outlineOf(item: unknown): Outline {
  const { data } = feature.safeParse(item);
  if (!data) return { name: '', geometry: item };
  const [name = ''] = Object.entries(data.properties ?? {})
    .filter(([key]) => NAME_KEYS.includes(key.trim().toLowerCase()))
    .flatMap(([, value]) =>
      typeof value === 'string' || typeof value === 'number' ? String(value).trim() || [] : [],
    );
  return { name, geometry: data.geometry };
}

/** The features of a GeoJSON text, or null if it is not one. */
export function readOutlines(text: string): Outline[] | null {
  try {
    const content = document.parse(JSON.parse(text));
    return (content.type === 'FeatureCollection' ? content.features : [content]).map(outlineOf);
  } catch {
    return null;
  }
}
