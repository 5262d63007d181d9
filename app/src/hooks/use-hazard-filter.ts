import { type HazardFilter, hazardFilter } from '@safety/domain/hazards/api';
import { router, useLocalSearchParams } from 'expo-router';

const KEYS = hazardFilter.keyof().options;

/** The filter lives in the address, so other screens can link to it and a reload keeps it. */
export function useHazardFilter(): [HazardFilter, (filter: HazardFilter) => void] {
  const params = useLocalSearchParams();
  // One mistyped part of a link leaves the rest working.
  const parts = KEYS.map((key) => [key, hazardFilter.shape[key].safeParse(params[key]).data]);
  return [
    Object.fromEntries(parts.filter(([, value]) => value)),
    (next) =>
      router.setParams(
        Object.fromEntries(KEYS.map((key) => [key, next[key] ? String(next[key]) : undefined])),
      ),
  ];
}
