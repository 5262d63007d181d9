import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import type { Language } from '@safety/domain/common/language';
import { dayOf } from '@safety/domain/common/time';
import type { Equipment, equipmentApi } from '@safety/domain/equipment/api';
import { compareCodes, type EquipmentItem } from '@safety/domain/equipment/model';
import { equipmentView, filteredEquipment } from '@safety/domain/equipment/register';
import { EQUIPMENT_LIST } from '@safety/domain/lists/equipment';
import { readSort } from '@safety/domain/lists/model';

import type { Caller } from '../platform/http/caller';
import { badCursor, pageFrom } from '../platform/http/paging';
import { compareNames } from '../platform/http/sorting';

export function listEquipment(
  caller: Caller,
  { sort, cursor, limit, ...filter }: QueryOf<typeof equipmentApi.list>,
  language: Language,
): Page<Equipment> {
  const { directory, now } = caller;
  const { timeZone } = directory.organisation;
  const today = dayOf(now, timeZone);
  const view = (item: EquipmentItem): Equipment => equipmentView(directory, caller, item, today);
  const all = filteredEquipment(directory, caller, filter, today);
  if (!sort) {
    const rest = cursor ? all.filter(({ code }) => compareCodes(code, cursor) > 0) : all;
    return pageFrom(rest, limit, ({ code }) => code, view);
  }

  const { key, descending } = readSort(sort);
  const column = EQUIPMENT_LIST.columns.find((each) => each.key === key);
  const textOf = (item: Equipment): string =>
    String(column?.value(item, { language, timeZone }) ?? '');
  const compare = (one: Equipment, other: Equipment): number =>
    compareNames(textOf(one), textOf(other), descending) || compareCodes(one.code, other.code);
  const lastItem = directory.equipment.get(cursor ?? '');
  if (cursor && !lastItem) throw badCursor();
  const last = lastItem && view(lastItem);
  const rest = all.map(view).filter((item) => !last || compare(item, last) > 0);
  return pageFrom(
    rest.sort(compare),
    limit,
    ({ id }) => id,
    (item) => item,
  );
}
