import type { Bilingual } from '../common/language';
import type { Day } from '../common/time';
import type { Recurrence, Schedule } from './schedule';

export const TASK_STATES = ['pending', 'overdue', 'done'] as const;
export type TaskState = (typeof TASK_STATES)[number];

export const TASK_STATE_NAMES: Record<TaskState, Bilingual> = {
  pending: { zh: '待巡检', en: 'Pending' },
  overdue: { zh: '已逾期', en: 'Overdue' },
  done: { zh: '已完成', en: 'Done' },
};

export const RECURRENCE_NAMES: Record<Recurrence, Bilingual> = {
  daily: { zh: '每天', en: 'Daily' },
  weekly: { zh: '每周', en: 'Weekly' },
  monthly: { zh: '每月', en: 'Monthly' },
};

/** Keyed as `dueWeekday` is. */
export const WEEKDAY_NAMES: Record<number, Bilingual> = {
  1: { zh: '周一', en: 'Monday' },
  2: { zh: '周二', en: 'Tuesday' },
  3: { zh: '周三', en: 'Wednesday' },
  4: { zh: '周四', en: 'Thursday' },
  5: { zh: '周五', en: 'Friday' },
  6: { zh: '周六', en: 'Saturday' },
  7: { zh: '周日', en: 'Sunday' },
};

export function describeSchedule(schedule: Schedule): Bilingual {
  const { recurrence, dueTime: time, dueDayOfMonth: date } = schedule;
  const weekday = WEEKDAY_NAMES[schedule.dueWeekday];
  if (recurrence === 'daily') return { zh: `每天 ${time} 前`, en: `Daily by ${time}` };
  if (recurrence === 'weekly') {
    return { zh: `每${weekday?.zh} ${time} 前`, en: `Every ${weekday?.en} by ${time}` };
  }
  return date === 31
    ? { zh: `每月最后一天 ${time} 前`, en: `Monthly, last day by ${time}` }
    : { zh: `每月 ${date} 日 ${time} 前`, en: `Monthly, day ${date} by ${time}` };
}

/** The same on the server and on a phone that works the round out for itself, offline. */
export function taskIdOf(templateId: string, periodStart: Day): string {
  return `${templateId}_${periodStart}`;
}

export function partsOfTaskId(id: string): { templateId: string; periodStart: Day } {
  return { templateId: id.slice(0, -11), periodStart: id.slice(-10) };
}

export function stateAt(task: { done: boolean; overdueAt: number }, now: number): TaskState {
  if (task.done) return 'done';
  return now >= task.overdueAt ? 'overdue' : 'pending';
}
