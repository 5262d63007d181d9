import { isInFuture, MINUTE } from '../common/time';

interface Typed {
  type: string;
}

/** An old reading says nothing about the present, whatever else its device still sends. */
export function isStale(at: number, staleAfterMinutes: number, now: number): boolean {
  return now - at >= staleAfterMinutes * MINUTE || isInFuture(at, now);
}

export function hasThreshold(thresholds: readonly Typed[], { type }: Typed): boolean {
  return thresholds.some((threshold) => threshold.type === type);
}

/** The threshold types for which no reading has arrived, so they cannot trip. */
export function unmatchedTypes(device: {
  thresholds: readonly Typed[];
  readings: readonly Typed[];
}): string[] {
  const sent = new Set(device.readings.map(({ type }) => type));
  return [...new Set(device.thresholds.map(({ type }) => type))].filter((type) => !sent.has(type));
}
