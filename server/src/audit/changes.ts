import { isDeepStrictEqual } from 'node:util';

type Detail = Record<string, unknown>;

/** The detail of an edit: only the values that differ. Null when none do. */
export function changesBetween(was: Detail, is: Detail): { before: Detail; after: Detail } | null {
  const keys = Object.keys(is).filter(
    (key) => !isDeepStrictEqual(was[key] ?? null, is[key] ?? null),
  );
  if (keys.length === 0) return null;
  const pick = (values: Detail): Detail =>
    Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
  return { before: pick(was), after: pick(is) };
}
