import type { Bilingual, Language } from '../common/language';
import { CATALOGUE } from './catalogue';
import type { EventWording } from './wording';

/** The kinds of thing that a search can be narrowed to, in the order that they are offered. */
export const KIND_NAMES: Record<string, Bilingual> = {
  hazard: { zh: '隐患', en: 'Hazards' },
  task: { zh: '巡检', en: 'Rounds' },
  alarm: { zh: '报警', en: 'Alarms' },
  user: { zh: '人员', en: 'People' },
  device: { zh: '设备', en: 'Devices' },
  equipment: { zh: '器材设备', en: 'Equipment' },
  alert: { zh: '通知', en: 'Alerts' },
  task_template: { zh: '巡检模板', en: 'Inspection templates' },
  checklist: { zh: '检查表', en: 'Checklists' },
  crew: { zh: '班组', en: 'Crews' },
  roster: { zh: '班次、换班与日历', en: 'Shifts, swaps and calendar' },
  routing: { zh: '通知规则', en: 'Alert routing' },
  group_chat: { zh: '群通知', en: 'Group chat' },
  chain: { zh: '逐级上报链', en: 'Escalation chain' },
  team_inspection: { zh: '联合检查', en: 'Team inspections' },
  stand_in: { zh: '代班', en: 'Stand-ins' },
  exam: { zh: '考试', en: 'Exams' },
  question: { zh: '试题', en: 'Questions' },
  emergency: { zh: '应急联系人与预案', en: 'Emergency page' },
  grid_cell: { zh: '网格', en: 'Grid cells' },
  department: { zh: '部门', en: 'Departments' },
  area: { zh: '区域', en: 'Areas' },
  job_type: { zh: '工种', en: 'Job types' },
  organisation: { zh: '单位设置', en: 'Organisation settings' },
  record: { zh: '记录校验', en: 'Checks of the record' },
  export: { zh: '导出', en: 'Exports' },
};

/** What can happen to one kind of thing, by action, worded to stand in a list. */
export function actionNames(entity: string, language: Language): Record<string, string> {
  const wordings: Record<string, EventWording> = CATALOGUE;
  return Object.fromEntries(
    Object.entries(wordings[entity] ?? {}).map(([action, phrase]) => {
      const words = phrase[language].replace(/：$/, '') + (phrase.alone ? '' : '…');
      return [action, words.charAt(0).toUpperCase() + words.slice(1)];
    }),
  );
}
