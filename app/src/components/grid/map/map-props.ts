import type { WatchedCell } from '@safety/domain/grid/api';
import { type Bounds, boundsOf, polygonsOf } from '@safety/domain/grid/shape';

/** What both maps are given. Each fills its parent. */
export interface MapProps {
  cells: WatchedCell[];
  onEnterprise: (id: string) => void;
}

/** Takes in the enterprises too, since one may be placed in a cell that it lies outside. */
export function extentOf(cells: WatchedCell[]): Bounds {
  return boundsOf(
    cells.flatMap(({ shape, enterprises }) => [
      ...polygonsOf(shape).flat(2),
      ...enterprises.map(({ lng, lat }) => [lng, lat]),
    ]),
  );
}
