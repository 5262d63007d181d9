import { type DetailField, type EventWording, namedBy } from '../audit/wording';
import { weekdayNames } from '../common/weekdays';
import { FLAG_NAMES, PROOF_NAMES } from './proof';
import { ASSIGNMENT_NAMES, RECURRENCE_NAMES } from './schedule-names';

export const inspectionCatalogue = {
  task_template: {
    create: { zh: '新建了巡检模板', en: 'created the inspection template' },
    update: { zh: '修改了巡检模板', en: 'edited the inspection template' },
    pause: { zh: '暂停了巡检模板', en: 'paused the inspection template' },
    resume: { zh: '恢复了巡检模板', en: 'resumed the inspection template' },
    archive: { zh: '归档了巡检模板', en: 'archived the inspection template' },
  },
  task: {
    complete: { zh: '完成了巡检', en: 'finished the round' },
    overdue: { zh: '标记巡检逾期：', en: 'marked as overdue the round' },
    reassign: { zh: '改派了巡检', en: 'reassigned the round' },
    countersign: { zh: '复核了巡检', en: 'countersigned the round' },
    waive: { zh: '批准免检', en: 'waived the round' },
  },
} satisfies Record<string, EventWording>;

export const inspectionFields: Record<string, DetailField> = {
  checkPoints: { zh: '检查项', en: 'Check points' },
  recurrence: { zh: '周期', en: 'Repeats', show: namedBy(RECURRENCE_NAMES) },
  dueTime: { zh: '截止时刻', en: 'Due time' },
  dueWeekday: { zh: '截止星期', en: 'Due weekday', show: weekdayNames },
  everyHours: { zh: '间隔（小时）', en: 'Every (hours)' },
  dailyHours: { zh: '每天的时段', en: 'Hours of the day' },
  weekdays: { zh: '星期', en: 'Weekdays', show: weekdayNames },
  dueMonth: { zh: '截止月', en: 'Due month' },
  startDate: { zh: '开始日', en: 'Opens on' },
  dueDate: { zh: '截止日期', en: 'Due on' },
  workingDaysOnly: { zh: '仅工作日', en: 'Working days only' },
  windowMinutes: { zh: '最早可巡检（截止前分钟数）', en: 'Opens (minutes before it is due)' },
  remindMinutes: { zh: '提醒（截止前分钟数）', en: 'Reminds (minutes before it is due)' },
  assignTo: { zh: '由谁巡检', en: 'Goes to', show: namedBy(ASSIGNMENT_NAMES) },
  dueDayOfMonth: { zh: '截止日', en: 'Due day of the month' },
  graceHours: { zh: '宽限（小时）', en: 'Grace (hours)' },
  active: { zh: '启用', en: 'Active' },
  due: { zh: '应完成于', en: 'Due' },
  finished: { zh: '完成于', en: 'Finished' },
  missedBy: { zh: '未按时巡检人', en: 'Missed by' },
  late: { zh: '逾期完成', en: 'Late' },
  requires: { zh: '巡检要求', en: 'Proof required', show: namedBy(PROOF_NAMES) },
  flags: { zh: '疑点', en: 'Flags', show: namedBy(FLAG_NAMES) },
  scanned: { zh: '现场扫码', en: 'Label scanned' },
  findings: { zh: '发现的隐患', en: 'Hazards found' },
};
