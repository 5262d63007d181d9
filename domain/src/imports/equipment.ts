import { type EquipmentFields, equipmentFields } from '../equipment/api';
import { DATE_KINDS, DATE_NAMES } from '../equipment/dates';
import { comparable, EQUIPMENT_STATUS_NAMES, type EquipmentStatus } from '../equipment/model';
import { type Directory, presentMember } from '../organisations/directory';
import { dayReader } from './dates';
import { skip } from './refusals';
import { type Layout, parseCell, unlessNone, vocabulary } from './table';

const COLUMNS = {
  code: {
    title: { zh: '编号', en: 'Code' },
    aliases:
      '设备编号|器材编号|灭火器编号|内部编号|设备编码|编码|位号|equipment code|item code|equipment no|equipment id|tag',
    fallbacks: '资产编号|资产编码|asset number|asset no|asset tag|asset id',
  },
  type: {
    title: { zh: '类型', en: 'Type' },
    aliases: '设备类型|器材类型|灭火器类型|equipment type',
    fallbacks: '类别|种类|设备类别|器材类别|设备种类|category|kind',
  },
  name: { title: { zh: '名称', en: 'Name' }, aliases: '设备名称|器材名称|equipment name|item' },
  model: {
    title: { zh: '规格型号', en: 'Model' },
    aliases: '型号|型号规格|设备型号',
    fallbacks: '规格',
  },
  area: { title: { zh: '区域', en: 'Area' }, aliases: '所在区域|所属区域|区域名称|area name' },
  department: {
    title: { zh: '部门', en: 'Department' },
    aliases: '使用部门|所属部门|所在部门|dept',
    fallbacks: '责任部门|车间|所属车间|workshop',
  },
  place: {
    title: { zh: '位置', en: 'Position' },
    aliases: '具体位置|存放位置|放置位置|设置位置|安装位置|所在位置',
    fallbacks: '地点|存放地点|放置地点|安装地点|使用地点|location|place',
  },
  keeper: {
    title: { zh: '保管人', en: 'Keeper' },
    aliases: '保管员|custodian',
    fallbacks: '责任人|负责人|管理人|owner|responsible person',
  },
  nextInspectionDate: {
    title: DATE_NAMES.nextInspectionDate,
    aliases:
      '下次检验|下次检验时间|下次检测日期|下次检定日期|下次维修日期|下次维保日期|检验有效期|检验有效期至|next inspection date|inspection due',
    fallbacks: '下次检查日期|下次检查时间|next service',
  },
  scrapDate: {
    title: DATE_NAMES.scrapDate,
    aliases: '报废时间|报废期限|应报废日期|scrap by',
    fallbacks: '有效期至|有效期|到期日期|失效日期|expiry date|expiry',
  },
  status: { title: { zh: '状态', en: 'Status' }, aliases: '使用状态|设备状态|器材状态|state' },
};
type EquipmentColumn = keyof typeof COLUMNS;
type Cells = Record<EquipmentColumn, string>;

export const EQUIPMENT_LAYOUT: Layout<EquipmentColumn> = {
  columns: COLUMNS,
  needs: [['code'], ['type', 'name'], ['area', 'department', 'place']],
};

const statusNamed = vocabulary<EquipmentStatus>([
  ['in_use', '在用|使用中|正常|完好|良好|合格|备用|in use|active|ok'],
  ['out_of_service', '停用|已停用|维修|维修中|送检|封存|闲置|out of service|under repair'],
  ['scrapped', '已报废|报废|scrapped'],
]);

function statusIn(cell: string): EquipmentStatus {
  const status = cell ? statusNamed(cell) : 'in_use';
  if (status) return status;
  const names = Object.values(EQUIPMENT_STATUS_NAMES);
  throw skip(
    `状态只能是：${names.map(({ zh }) => zh).join('、')}。`,
    `The status must be one of: ${names.map(({ en }) => en).join(', ')}.`,
  );
}

function groupByName<T extends { name: string }>(all: T[]): (name: string) => T[] {
  const groups = new Map<string, T[]>();
  for (const each of all) {
    const key = comparable(each.name);
    groups.set(key, [...(groups.get(key) ?? []), each]);
  }
  return (name) => groups.get(comparable(name)) ?? [];
}

/** Reads rows against one organisation's areas and people. It creates neither. */
export function equipmentReader(
  directory: Directory,
  rows: { cells: Cells }[],
  now: number,
): (cells: Cells) => EquipmentFields {
  const dayIn = dayReader(rows.flatMap(({ cells }) => DATE_KINDS.map((kind) => cells[kind])));
  const areasNamed = groupByName([...directory.areas.values()].filter(({ archived }) => !archived));
  const departmentsNamed = groupByName([...directory.departments.values()]);
  const peopleNamed = groupByName(
    [...directory.members.values()].filter(({ userId }) => presentMember(directory, userId, now)),
  );

  function areaIn({ area, place, department }: Cells): { id: string; departmentId: string } {
    const name = area || (areasNamed(place).length > 0 ? place : department || place);
    const namesakes = areasNamed(name);
    const owners = departmentsNamed(department).map(({ id }) => id);
    const owned = namesakes.filter(({ departmentId }) => owners.includes(departmentId));
    const [only, another] = owned.length > 0 ? owned : namesakes;
    if (only && !another) return only;
    if (!name) throw skip('请填写区域。', 'The area is missing.');
    throw only
      ? skip(
          `有多个区域叫“${name}”，请在“部门”列写明所属部门。`,
          `Several areas are called “${name}”. Name its department in a Department column.`,
        )
      : skip(
          `没有名为“${name}”的区域。请先添加该区域，或改为已有区域。`,
          `No area is called “${name}”. Add the area first, or name an existing one.`,
        );
  }

  function keeperIn(name: string, departmentId: string): string | null {
    if (!name) return null;
    const namesakes = peopleNamed(name);
    const local = namesakes.filter((member) => member.departmentId === departmentId);
    const [only, another] = local.length > 0 ? local : namesakes;
    if (only && !another) return only.userId;
    throw only
      ? skip(
          '保管人：有多人同名。请留空，导入后再选择。',
          'Keeper: several people have this name. Leave it empty, and choose after the import.',
        )
      : skip(
          '保管人：名单中没有此人。请先添加该人员，或留空。',
          'Keeper: nobody has this name. Add the person first, or leave it empty.',
        );
  }

  return (typed) => {
    const cells = Object.fromEntries(
      Object.entries(typed).map(([key, cell]) => [key, unlessNone(cell.replace(/\s+/g, ' '))]),
    ) as Cells;
    const { shape } = equipmentFields;
    const words = (key: 'code' | 'type' | 'model' | 'place', value = cells[key]): string =>
      parseCell(shape[key], value, COLUMNS[key].title);
    const code = words('code');
    const type = words('type', cells.type || cells.name);
    const area = areaIn(cells);
    const isArea = areasNamed(cells.place).some(({ id }) => id === area.id);
    return {
      code,
      type,
      model: words('model', `${cells.name === type ? '' : cells.name} ${cells.model}`),
      areaId: area.id,
      place: isArea ? '' : words('place'),
      keeperId: keeperIn(cells.keeper, area.departmentId),
      nextInspectionDate: dayIn(cells.nextInspectionDate, DATE_NAMES.nextInspectionDate),
      scrapDate: dayIn(cells.scrapDate, DATE_NAMES.scrapDate),
      status: statusIn(cells.status),
    };
  };
}
