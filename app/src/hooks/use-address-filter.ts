import { router, useLocalSearchParams } from 'expo-router';
import type { z } from 'zod';

/** A list's filter lives in the address, so other screens can link to it and a reload keeps it. */
export function useAddressFilter<Filter extends Record<string, unknown>>(
  schema: z.ZodType<Filter> & { shape: Record<string, z.ZodType> },
): [Filter, (filter: Filter) => void] {
  const params = useLocalSearchParams();
  const fields = Object.entries(schema.shape);
  // One mistyped part of a link leaves the rest working.
  const parts = fields.map(([key, field]) => [key, field.safeParse(params[key]).data]);
  return [
    Object.fromEntries(parts.filter(([, value]) => value)),
    (next) =>
      router.setParams(
        Object.fromEntries(fields.map(([key]) => [key, next[key] ? String(next[key]) : undefined])),
      ),
  ];
}
