import type { Checkable, Item } from '../checklists/checks';
import { MAX_CHECKS, type PointResult } from '../checklists/marks';
import { comparable, type EquipmentItem } from '../equipment/model';
import { departmentOf, placeOf } from '../equipment/register';
import { withinDepartment } from '../organisations/department-tree';
import type { Directory } from '../organisations/directory';

/** What a template or round says about the equipment that it goes over. */
export interface Coverage {
  equipmentType?: string | null;
  areaId: string | null;
  departmentId: string;
}

const byType = new WeakMap<Directory, Map<string, EquipmentItem[]>>();

/** Cached, since every round in a list asks. */
function inUse(directory: Directory, type: string): EquipmentItem[] {
  let groups = byType.get(directory);
  if (!groups) {
    groups = new Map();
    for (const item of directory.equipment.values()) {
      if (item.status !== 'in_use') continue;
      const key = comparable(item.type);
      if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    }
    byType.set(directory, groups);
  }
  return groups.get(comparable(type)) ?? [];
}

export function asItem(directory: Directory, item: EquipmentItem): Item {
  return { id: item.id, code: item.code, name: item.type, place: placeOf(directory, item) };
}

/** The items of that type in the area, or with no area, in the department and those beneath it. */
export function coveredItems(directory: Directory, coverage: Coverage): Item[] {
  const { equipmentType, areaId, departmentId } = coverage;
  if (!equipmentType) return [];
  const inDepartment = withinDepartment(directory, areaId ? null : departmentId);
  return inUse(directory, equipmentType)
    .filter((item) =>
      areaId
        ? item.areaId === areaId
        : inDepartment({ departmentId: departmentOf(directory, item) }),
    )
    .map((item) => asItem(directory, item));
}

export function mostItems({ checkPoints }: Pick<Checkable, 'checkPoints'>): number {
  return Math.floor(MAX_CHECKS / checkPoints.length);
}

/** Follows the register. Should it outgrow one run, the rest are recorded as not checked. */
export function itemsToWalk(
  directory: Directory,
  coverage: Coverage & Pick<Checkable, 'checkPoints'>,
): Item[] | undefined {
  if (!coverage.equipmentType) return undefined;
  return coveredItems(directory, coverage).slice(0, mostItems(coverage));
}

/** As they were when they were checked. */
export function itemsIn(results: readonly PointResult[]): Item[] | undefined {
  const items = new Map(results.flatMap(({ item }) => (item ? [[item.id, item] as const] : [])));
  return items.size > 0 ? [...items.values()] : undefined;
}
