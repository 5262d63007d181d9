type Fields = Record<string, unknown>;

interface Edits<Values> {
  /** What the form was opened with. */
  read: Values;
  typed: Values;
  /** What someone else has saved since. */
  stored: Values;
}

function same(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

export function changedFields(fields: string[], before: Fields, after: Fields): string[] {
  return fields.filter((field) => !same(before[field], after[field]));
}

/** The stored ticks, with those that were typed added and those that were cleared taken out. */
function mergeTicks({ read, typed, stored }: Edits<unknown[]>): unknown[] {
  const kept = stored.filter((tick) => typed.includes(tick) || !read.includes(tick));
  return [...new Set([...kept, ...typed.filter((tick) => !read.includes(tick))])];
}

/**
 * Lays what was typed over what is stored. `sets` are lists of ticks, which merge tick by tick.
 * Where both changed any other field, what was typed stays and the field is among the `clashes`.
 */
export function mergeEdits<Values extends Fields>(
  { read, typed, stored }: Edits<Values>,
  sets: readonly string[],
): { merged: Values; clashes: string[] } {
  const merged: Fields = { ...stored };
  const clashes: string[] = [];
  for (const field of changedFields(Object.keys(typed), read, typed)) {
    const edits = { read: read[field], typed: typed[field], stored: stored[field] };
    if (sets.includes(field)) {
      merged[field] = mergeTicks(edits as Edits<unknown[]>);
      continue;
    }
    merged[field] = edits.typed;
    if (!same(edits.stored, edits.read) && !same(edits.stored, edits.typed)) clashes.push(field);
  }
  return { merged: merged as Values, clashes };
}
