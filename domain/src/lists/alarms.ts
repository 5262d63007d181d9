import type { Bilingual } from '../common/language';
import { type AlarmListView, alarmListView } from '../devices/alarm-api';
import { alarmTitle } from '../devices/alarm-words';
import { OUTCOME_NAMES, SEVERITY_NAMES, TYPE_NAMES } from '../devices/model';
import type { Alarm } from '../devices/views';
import { AREA, choice, DEPARTMENT, FROM, type List, SEARCH, timeCell, TO } from './model';

const SEVERITY = { zh: '级别', en: 'Severity' };
const DEVICE = { zh: '设备', en: 'Device' };
const OUTCOME = { zh: '处理结果', en: 'Outcome' };
const ACKNOWLEDGER = { zh: '确认人', en: 'Acknowledged by' };
const WAITING = { zh: '待确认', en: 'To acknowledge' };
const ACTIVE = { zh: '报警中', en: 'Active' };

function stateOf({ quietAt, clearedAt }: Alarm): Bilingual {
  if (quietAt) return { zh: '状态不明', en: 'Unknown' };
  return clearedAt ? { zh: '已解除', en: 'Cleared' } : ACTIVE;
}

export const ALARM_LIST: List<Alarm, AlarmListView> = {
  schema: alarmListView,
  defaultSort: '-time',
  filters: {
    severity: choice(SEVERITY, SEVERITY_NAMES),
    type: choice({ zh: '报警类型', en: 'Type' }, Object.fromEntries(TYPE_NAMES)),
    active: { kind: 'flag', name: ACTIVE },
    waiting: { kind: 'flag', name: WAITING },
    departmentId: DEPARTMENT,
    areaId: AREA,
    deviceId: { kind: 'subject', name: DEVICE, nameIn: (row) => row.deviceName, byLink: true },
    outcome: choice(OUTCOME, OUTCOME_NAMES),
    acknowledgedBy: { kind: 'person', name: ACKNOWLEDGER },
    from: FROM,
    to: TO,
    q: SEARCH,
  },
  columns: [
    {
      key: 'time',
      name: { zh: '时间', en: 'Time' },
      width: 144,
      sortable: true,
      filters: ['from', 'to'],
      value: ({ at }, reader) => timeCell(at, reader),
    },
    {
      key: 'severity',
      name: SEVERITY,
      width: 100,
      sortable: true,
      filters: ['severity'],
      value: ({ severity }, { language }) => SEVERITY_NAMES[severity][language],
    },
    {
      key: 'type',
      name: { zh: '报警', en: 'Alarm' },
      width: 200,
      grows: true,
      sortable: true,
      filters: ['type'],
      value: (alarm, { language }) => alarmTitle(alarm)[language],
    },
    {
      key: 'device',
      name: DEVICE,
      width: 184,
      grows: true,
      sortable: true,
      filters: ['q'],
      value: ({ deviceName }) => deviceName,
    },
    {
      key: 'area',
      name: AREA.name,
      width: 128,
      sortable: true,
      filters: ['areaId', 'departmentId'],
      value: ({ area }) => area,
    },
    {
      key: 'state',
      name: { zh: '状态', en: 'State' },
      width: 104,
      sortable: true,
      filters: ['active'],
      value: (alarm, { language }) => stateOf(alarm)[language],
    },
    {
      key: 'outcome',
      name: OUTCOME,
      width: 160,
      sortable: true,
      filters: ['waiting', 'outcome'],
      value: ({ waiting, outcome }, { language }) =>
        waiting ? WAITING[language] : outcome && OUTCOME_NAMES[outcome][language],
    },
    {
      key: 'acknowledger',
      name: ACKNOWLEDGER,
      width: 148,
      sortable: true,
      filters: ['acknowledgedBy'],
      value: ({ acknowledgedByName }) => acknowledgedByName,
    },
  ],
};
