import { DATE_KINDS, DATE_NAMES } from '@safety/domain/equipment/dates';
import { comparable, EQUIPMENT_STATUS_NAMES, equipmentName } from '@safety/domain/equipment/model';
import { codeTaken } from '@safety/domain/equipment/refusals';
import { placeOf } from '@safety/domain/equipment/register';
import type { ImportResult } from '@safety/domain/imports/api';
import { EQUIPMENT_LAYOUT, equipmentReader } from '@safety/domain/imports/equipment';
import { skip } from '@safety/domain/imports/refusals';
import { tableIn } from '@safety/domain/imports/table';
import { memberName } from '@safety/domain/organisations/directory';

import { addEquipment } from '../equipment/register';
import type { Outcome } from '../platform/db/writes';
import { type ImportCall, importRows } from './rows';
import { readSheets } from './sheets';

export async function importEquipment(call: ImportCall): Promise<Outcome<ImportResult>> {
  const { caller, language } = call;
  const { directory } = caller;
  const table = tableIn(
    await readSheets(call.file.content, { holdsDates: true }),
    EQUIPMENT_LAYOUT,
  );
  const read = equipmentReader(directory, table.rows, caller.now);
  const registered = new Set([...directory.equipment.values()].map(({ code }) => comparable(code)));
  const earlier = new Map<string, number>();

  return importRows(call, table, ({ row, cells }) => {
    const fields = read(cells);
    const key = comparable(fields.code);
    const twin = earlier.get(key);
    if (registered.has(key)) throw codeTaken(fields.code);
    if (twin) throw skip(`编号与第 ${twin} 行重复。`, `Repeats the code of row ${twin}.`);
    const { writes, answer: item } = addEquipment(caller, fields);
    earlier.set(key, row);
    const detail = [
      item.model,
      placeOf(directory, item),
      memberName(directory, item.keeperId),
      ...DATE_KINDS.map((kind) => item[kind] && `${DATE_NAMES[kind][language]} ${item[kind]}`),
      EQUIPMENT_STATUS_NAMES[item.status][language],
    ];
    return { writes, answer: { title: equipmentName(item), detail } };
  });
}
