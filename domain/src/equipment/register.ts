import { type Actor, oversees } from '../accounts/access';
import { foldForSearch, searchWords } from '../audit/matching';
import type { Day } from '../common/time';
import { withinDepartment } from '../organisations/department-tree';
import { departmentName, type Directory, memberName } from '../organisations/directory';
import type { Equipment, EquipmentFilter } from './api';
import { dueDateOf } from './dates';
import { comparable, compareCodes, type EquipmentItem, equipmentName } from './model';

export function departmentOf(
  directory: Directory,
  { areaId }: Pick<EquipmentItem, 'areaId'>,
): string | null {
  return directory.areas.get(areaId)?.departmentId ?? null;
}

export function equipmentNameIn(directory: Directory, id: string | null): string | null {
  const item = id && directory.equipment.get(id);
  return item ? equipmentName(item) : null;
}

/** Its area, then its position there. */
export function placeOf(directory: Directory, { areaId, place }: EquipmentItem): string {
  return [directory.areas.get(areaId)?.name, place].filter(Boolean).join(' ');
}

export function canService(directory: Directory, actor: Actor, item: EquipmentItem): boolean {
  return item.keeperId === actor.userId || oversees(actor, departmentOf(directory, item));
}

export function equipmentView(
  directory: Directory,
  actor: Actor,
  item: EquipmentItem,
  today: Day,
): Equipment {
  const departmentId = departmentOf(directory, item);
  return {
    ...item,
    area: directory.areas.get(item.areaId)?.name ?? '',
    departmentId,
    departmentName: departmentName(directory, departmentId),
    keeperName: memberName(directory, item.keeperId),
    due: dueDateOf(item, today),
    canService: canService(directory, actor, item),
  };
}

/** By code. */
export function filteredEquipment(
  directory: Directory,
  actor: Actor,
  filter: EquipmentFilter,
  today: Day,
): EquipmentItem[] {
  const inDepartment = withinDepartment(directory, filter.departmentId);
  const words = searchWords(filter.q);
  const type = comparable(filter.type ?? '');
  function mentionsAll(item: EquipmentItem): boolean {
    const keeper = memberName(directory, item.keeperId);
    const parts = [item.code, item.type, item.model, placeOf(directory, item), keeper];
    const said = foldForSearch(parts.join('\n'));
    return words.every((word) => said.includes(word));
  }
  return [...directory.equipment.values()].filter((item) => {
    const departmentId = departmentOf(directory, item);
    return (
      (departmentId === actor.departmentId || canService(directory, actor, item)) &&
      inDepartment({ departmentId }) &&
      (['areaId', 'keeperId', 'status'] as const).every(
        (key) => !filter[key] || item[key] === filter[key],
      ) &&
      (!type || comparable(item.type) === type) &&
      (!filter.due || dueDateOf(item, today) !== null) &&
      (words.length === 0 || mentionsAll(item))
    );
  });
}

/** Each type once, however it was spelt. */
export function equipmentTypes(directory: Directory): string[] {
  const kept = [...directory.equipment.values()].filter(({ status }) => status !== 'scrapped');
  return [...new Map(kept.map(({ type }) => [comparable(type), type])).values()].sort(compareCodes);
}
