import { FIGURE_NAMES } from '../dashboard/figures';
import { type HazardListView, hazardListView } from '../hazards/filter';
import { CLOSURE_NAMES, LEVEL_NAMES, SOURCE_NAMES, STATE_NAMES } from '../hazards/model';
import type { Hazard } from '../hazards/views';
import { categoryName } from '../organisations/categories';
import { DEPARTMENT_GROUP_NAMES } from '../organisations/department-groups';
import { AREA, choice, DEPARTMENT, FROM, type List, SEARCH, timeCell, TO } from './model';

const NUMBER = { zh: '编号', en: 'Number' };
const STATE = { zh: '状态', en: 'State' };
const LEVEL = { zh: '等级', en: 'Level' };
const CATEGORY = { zh: '类别', en: 'Category' };
const SOURCE = { zh: '来源', en: 'Source' };
const ASSIGNEE = { zh: '整改人', en: 'Assignee' };
const REPORTER = { zh: '上报人', en: 'Reporter' };

export const HAZARD_LIST: List<Hazard, HazardListView> = {
  schema: hazardListView,
  defaultSort: '-number',
  filters: {
    state: choice(STATE, { open: { zh: '未闭环', en: 'Open' }, ...STATE_NAMES }),
    level: choice(LEVEL, LEVEL_NAMES),
    departmentId: DEPARTMENT,
    group: { ...choice(DEPARTMENT.name, DEPARTMENT_GROUP_NAMES), byLink: true },
    areaId: AREA,
    equipmentId: {
      kind: 'subject',
      name: { zh: '器材', en: 'Equipment' },
      nameIn: ({ equipmentName }) => equipmentName,
      byLink: true,
    },
    mine: {
      kind: 'flag',
      name: { zh: '与我相关', en: 'Mine' },
      hint: { zh: '我上报的或指派给我的', en: 'Reported by me or assigned to me' },
      onPaper: { zh: '导出人上报或负责整改的', en: 'Reported by or assigned to the exporter' },
    },
    category: { kind: 'category', name: CATEGORY },
    source: choice(SOURCE, SOURCE_NAMES),
    assigneeId: { kind: 'person', name: ASSIGNEE, nameIn: ({ assigneeName }) => assigneeName },
    reporterId: { kind: 'person', name: REPORTER, nameIn: ({ reporterName }) => reporterName },
    from: FROM,
    to: TO,
    deadlineFrom: { kind: 'day', name: { zh: '期限不早于', en: 'Due from' } },
    deadlineTo: {
      kind: 'day',
      name: { zh: '期限不晚于', en: 'Due by' },
      notBefore: 'deadlineFrom',
    },
    overdue: {
      kind: 'flag',
      name: { zh: '已逾期', en: 'Overdue' },
      onPaper: { zh: '整改逾期的', en: 'Past their deadline' },
    },
    closure: choice({ zh: '是否按期', en: 'Closure' }, CLOSURE_NAMES),
    repeat: { kind: 'flag', name: { zh: '重复出现', en: 'Repeats' } },
    withCost: { kind: 'flag', name: { zh: '有整改费用', en: 'With a cost' } },
    waiting: {
      kind: 'flag',
      name: { zh: '待我处理', en: 'Waiting on me' },
      onPaper: { zh: '等待导出人处理的', en: 'Waiting on the exporter' },
      byLink: true,
    },
    figure: { ...choice({ zh: '统计项', en: 'Figure' }, FIGURE_NAMES), byLink: true },
    number: { kind: 'text', name: NUMBER },
    q: SEARCH,
  },
  columns: [
    {
      key: 'number',
      name: NUMBER,
      width: 112,
      sortable: true,
      filters: ['number'],
      value: ({ number }) => number,
    },
    {
      key: 'level',
      name: LEVEL,
      width: 76,
      sortable: true,
      filters: ['level'],
      value: ({ level }, { language }) => LEVEL_NAMES[level][language],
    },
    {
      key: 'title',
      name: { zh: '标题', en: 'Title' },
      width: 224,
      grows: true,
      sortable: true,
      filters: ['q'],
      value: ({ title }) => title,
    },
    {
      key: 'state',
      name: STATE,
      width: 108,
      sortable: true,
      filters: ['state'],
      value: ({ state }, { language }) => STATE_NAMES[state][language],
    },
    {
      key: 'area',
      name: AREA.name,
      width: 104,
      sortable: true,
      filters: ['areaId'],
      value: ({ area }) => area,
    },
    {
      key: 'department',
      name: DEPARTMENT.name,
      width: 124,
      sortable: true,
      filters: ['departmentId'],
      value: ({ departmentName }) => departmentName,
    },
    {
      key: 'assignee',
      name: ASSIGNEE,
      width: 108,
      sortable: true,
      filters: ['assigneeId'],
      value: ({ assigneeName }) => assigneeName,
    },
    {
      key: 'deadline',
      name: { zh: '期限', en: 'Deadline' },
      width: 116,
      sortable: true,
      filters: ['deadlineFrom', 'deadlineTo', 'overdue', 'closure'],
      value: ({ deadline }) => deadline,
    },
    {
      key: 'reported',
      name: { zh: '上报日期', en: 'Reported' },
      width: 100,
      sortable: true,
      filters: ['from', 'to'],
      value: ({ createdAt }, reader) => timeCell(createdAt, reader, 'yyyy-MM-dd'),
    },
    {
      key: 'category',
      name: CATEGORY,
      width: 104,
      sortable: true,
      filters: ['category', 'repeat'],
      value: ({ category }, { language }) => categoryName(category)[language],
    },
    {
      key: 'source',
      name: SOURCE,
      width: 104,
      sortable: true,
      filters: ['source'],
      value: ({ source }, { language }) => SOURCE_NAMES[source][language],
    },
    {
      key: 'reporter',
      name: REPORTER,
      width: 104,
      sortable: true,
      filters: ['reporterId'],
      value: ({ reporterName }) => reporterName,
    },
    {
      key: 'cost',
      name: { zh: '整改费用', en: 'Cost' },
      width: 112,
      numeric: true,
      sortable: true,
      filters: ['withCost'],
      value: ({ costYuan }) => (costYuan > 0 ? { yuan: costYuan } : null),
    },
  ],
};

/** The list behind a period's money, which has each hazard's part of it next to its number. */
export const SPENDING_LIST: List<Hazard, HazardListView> = {
  ...HAZARD_LIST,
  columns: [
    ...HAZARD_LIST.columns.slice(0, 1),
    {
      key: 'spent',
      name: { zh: '本期费用', en: 'In the period' },
      width: 112,
      numeric: true,
      value: ({ spentYuan = 0 }) => ({ yuan: spentYuan }),
    },
    ...HAZARD_LIST.columns.slice(1),
  ],
};
