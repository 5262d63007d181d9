import type { Directory } from '@safety/domain/organisations/directory';

import { chosen } from '../organisations/choices';
import { foldForSearch } from '../platform/search-text';
import type { DeviceRow } from './tables';

type Place = Pick<DeviceRow, 'areaId' | 'area'>;

/** The area that an input picks or names, or else its words as they are. */
export function placeFrom(
  directory: Directory,
  areaId: string | null | undefined,
  words: string,
): Place {
  const area = areaId
    ? chosen(directory.areas, areaId, 'areaId')
    : [...directory.areas.values()].find(
        ({ name, archived }) => !archived && foldForSearch(name) === foldForSearch(words),
      );
  return { areaId: area?.id ?? null, area: area?.name ?? words };
}

/** Where a device is today: its area may have been renamed, or moved to another department. */
export function placeOf(
  directory: Directory,
  { areaId, area }: Place,
): Place & { departmentId: string | null } {
  const current = areaId ? directory.areas.get(areaId) : undefined;
  return { areaId, area: current?.name ?? area, departmentId: current?.departmentId ?? null };
}
