const LINES = 4;

/** Round values for a chart's axis that span all of these. */
export function ticksAround(values: number[]): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = (high - low || Math.abs(high) || 1) / LINES;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((each) => each * power >= rough) ?? 10) * power;
  const first = Math.floor(low / step);
  const count = Math.floor(high / step) + 2 - first;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}
