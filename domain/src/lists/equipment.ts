import { type Equipment, type EquipmentListView, equipmentListView } from '../equipment/api';
import { DATE_NAMES } from '../equipment/dates';
import { EQUIPMENT_STATUS_NAMES } from '../equipment/model';
import { AREA, choice, DEPARTMENT, type List, SEARCH } from './model';

const TYPE = { zh: '类型', en: 'Type' };
const KEEPER = { zh: '保管人', en: 'Keeper' };
const STATUS = { zh: '状态', en: 'Status' };

export const EQUIPMENT_LIST: List<Equipment, EquipmentListView> = {
  schema: equipmentListView,
  defaultSort: 'code',
  filters: {
    type: { kind: 'text', name: TYPE },
    status: choice(STATUS, EQUIPMENT_STATUS_NAMES),
    departmentId: DEPARTMENT,
    areaId: AREA,
    keeperId: { kind: 'person', name: KEEPER, nameIn: ({ keeperName }) => keeperName },
    due: { kind: 'flag', name: { zh: '已到期或 30 天内到期', en: 'Due within 30 days' } },
    q: SEARCH,
  },
  columns: [
    {
      key: 'code',
      name: { zh: '编号', en: 'Code' },
      width: 108,
      sortable: true,
      filters: ['q'],
      value: ({ code }) => code,
    },
    {
      key: 'type',
      name: TYPE,
      width: 116,
      sortable: true,
      filters: ['type'],
      value: ({ type }) => type,
    },
    {
      key: 'status',
      name: STATUS,
      width: 124,
      sortable: true,
      filters: ['status', 'due'],
      value: ({ status }, { language }) => EQUIPMENT_STATUS_NAMES[status][language],
    },
    {
      key: 'model',
      name: { zh: '型号', en: 'Model' },
      width: 104,
      sortable: true,
      filters: ['q'],
      value: ({ model }) => model,
    },
    {
      key: 'area',
      name: AREA.name,
      width: 108,
      sortable: true,
      filters: ['areaId'],
      value: ({ area }) => area,
    },
    {
      key: 'place',
      name: { zh: '位置', en: 'Place' },
      width: 128,
      grows: true,
      sortable: true,
      filters: ['q'],
      value: ({ place }) => place,
    },
    {
      key: 'department',
      name: DEPARTMENT.name,
      width: 116,
      sortable: true,
      filters: ['departmentId'],
      value: ({ departmentName }) => departmentName,
    },
    {
      key: 'keeper',
      name: KEEPER,
      width: 100,
      sortable: true,
      filters: ['keeperId'],
      value: ({ keeperName }) => keeperName,
    },
    {
      key: 'inspection',
      name: DATE_NAMES.nextInspectionDate,
      width: 140,
      sortable: true,
      filters: ['due'],
      value: ({ nextInspectionDate }) => nextInspectionDate,
    },
    {
      key: 'scrap',
      name: DATE_NAMES.scrapDate,
      width: 116,
      sortable: true,
      filters: ['due'],
      value: ({ scrapDate }) => scrapDate,
    },
  ],
};
