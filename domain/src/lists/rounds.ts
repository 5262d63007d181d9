import { type TaskListView, taskListView } from '../inspections/api';
import { TASK_STATE_NAMES } from '../inspections/model';
import { ASSIGNMENT_NAMES, RECURRENCE_NAMES } from '../inspections/schedule-names';
import type { Task } from '../inspections/views';
import { DEPARTMENT_GROUP_NAMES } from '../organisations/department-groups';
import { AREA, choice, DEPARTMENT, FROM, type List, SEARCH, timeCell, TO } from './model';

const STATE = { zh: '状态', en: 'State' };
const TITLE = { zh: '巡检', en: 'Round' };
const INSPECTOR = { zh: '巡检人', en: 'Inspector' };
const RECURRENCE = { zh: '周期', en: 'Repeats' };
const FLAGGED = { zh: '有疑点', en: 'Flagged' };
const TO_COUNTERSIGN = { zh: '待复核', en: 'To countersign' };
const LATE = { zh: '逾期完成', en: 'Done late' };

/** The name that a round gives to a person or crew who walked, missed or holds it. */
function nameOn(task: Task, id: string): string | null {
  if (task.run?.byId === id) return task.run.byName;
  if (task.missedById === id) return task.missedByName;
  return task.crewId === id ? task.crewName : task.assigneeName;
}

export const ROUND_LIST: List<Task, TaskListView> = {
  schema: taskListView,
  defaultSort: '-due',
  filters: {
    state: choice(STATE, TASK_STATE_NAMES),
    late: { kind: 'flag', name: LATE },
    from: FROM,
    to: TO,
    completedFrom: { kind: 'day', name: { zh: '完成不早于', en: 'Completed from' } },
    completedTo: {
      kind: 'day',
      name: { zh: '完成不晚于', en: 'Completed up to' },
      notBefore: 'completedFrom',
    },
    departmentId: DEPARTMENT,
    group: { ...choice(DEPARTMENT.name, DEPARTMENT_GROUP_NAMES), byLink: true },
    areaId: AREA,
    templateId: { kind: 'subject', name: TITLE, nameIn: ({ title }) => title, byLink: true },
    assigneeId: { kind: 'person', name: INSPECTOR, nameIn: nameOn },
    recurrence: choice(RECURRENCE, RECURRENCE_NAMES),
    flagged: { kind: 'flag', name: FLAGGED },
    toCountersign: { kind: 'flag', name: TO_COUNTERSIGN },
    q: SEARCH,
  },
  columns: [
    {
      key: 'due',
      name: { zh: '截止时间', en: 'Due' },
      width: 136,
      sortable: true,
      filters: ['from', 'to'],
      value: ({ dueAt }, reader) => timeCell(dueAt, reader),
    },
    {
      key: 'title',
      name: TITLE,
      width: 160,
      grows: true,
      sortable: true,
      filters: ['q'],
      value: ({ title }) => title,
    },
    {
      key: 'state',
      name: STATE,
      width: 104,
      sortable: true,
      filters: ['state', 'late'],
      value: ({ state, late }, { language }) => (late ? LATE : TASK_STATE_NAMES[state])[language],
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
      width: 120,
      sortable: true,
      filters: ['departmentId'],
      value: ({ departmentName }) => departmentName,
    },
    {
      key: 'inspector',
      name: INSPECTOR,
      width: 104,
      sortable: true,
      filters: ['assigneeId'],
      value: ({ run, assigneeName, crewName }, { language }) =>
        run?.byName ?? assigneeName ?? crewName ?? ASSIGNMENT_NAMES.duty[language],
    },
    {
      key: 'missed',
      name: { zh: '漏检人', en: 'Missed by' },
      width: 112,
      sortable: true,
      filters: ['assigneeId'],
      value: ({ missedByName }) => missedByName,
    },
    {
      key: 'completed',
      name: { zh: '完成时间', en: 'Completed' },
      width: 136,
      sortable: true,
      filters: ['completedFrom', 'completedTo'],
      value: ({ completedAt }, reader) => timeCell(completedAt, reader),
    },
    {
      key: 'proof',
      name: { zh: '复核', en: 'Review' },
      width: 112,
      filters: ['flagged', 'toCountersign'],
      value: ({ run, countersignDueAt }, { language }) =>
        [run?.flags && FLAGGED, countersignDueAt && TO_COUNTERSIGN]
          .flatMap((name) => (name ? name[language] : []))
          .join('\n'),
    },
    {
      key: 'recurrence',
      name: RECURRENCE,
      width: 104,
      sortable: true,
      filters: ['recurrence'],
      value: ({ recurrence }, { language }) => RECURRENCE_NAMES[recurrence][language],
    },
  ],
};
