import type { Bilingual } from '../common/language';
import { weekdayNames } from '../common/weekdays';
import { type Assignment, MONTHS_IN, type Recurrence, type Schedule } from './schedule-fields';

export const RECURRENCE_NAMES: Record<Recurrence, Bilingual> = {
  hourly: { zh: '每隔几小时', en: 'Every few hours' },
  shift: { zh: '每班', en: 'Each shift' },
  daily: { zh: '每天', en: 'Daily' },
  weekdays: { zh: '每周指定几天', en: 'Chosen weekdays' },
  weekly: { zh: '每周', en: 'Weekly' },
  monthly: { zh: '每月', en: 'Monthly' },
  quarterly: { zh: '每季度', en: 'Quarterly' },
  half_yearly: { zh: '每半年', en: 'Half-yearly' },
  yearly: { zh: '每年', en: 'Yearly' },
  once: { zh: '仅一次', en: 'Once' },
};

export const ASSIGNMENT_NAMES: Record<Assignment, Bilingual> = {
  person: { zh: '指定人员', en: 'A person' },
  crew: { zh: '指定班组', en: 'A crew' },
  duty: { zh: '当班人员', en: 'Whoever is on duty' },
};

function describeMonths(schedule: Schedule, months: number): Bilingual {
  const { recurrence, dueTime: time, dueDayOfMonth: date } = schedule;
  const { zh, en } = RECURRENCE_NAMES[recurrence];
  const month = Math.min(schedule.dueMonth, months);
  const day =
    date === 31 ? { zh: '最后一天', en: 'last day' } : { zh: ` ${date} 日`, en: `day ${date}` };
  if (months === 1) return { zh: `${zh}${day.zh} ${time} 前`, en: `${en}, ${day.en} by ${time}` };
  const place = months === 12 ? ` ${month} 月` : `第 ${month} 个月`;
  return {
    zh: `${zh}${place}${day.zh} ${time} 前`,
    en: `${en}, ${day.en} of month ${month} by ${time}`,
  };
}

function describeRecurrence(schedule: Schedule): Bilingual {
  const { recurrence, dueTime: time, everyHours, fromTime, untilTime, dueDate } = schedule;
  const months = MONTHS_IN[recurrence];
  if (months) return describeMonths(schedule, months);
  if (recurrence === 'shift') return RECURRENCE_NAMES.shift;
  if (recurrence === 'daily') return { zh: `每天 ${time} 前`, en: `Daily by ${time}` };
  if (recurrence === 'once') {
    return { zh: `仅一次，${dueDate} ${time} 前`, en: `Once, by ${dueDate} ${time}` };
  }
  if (recurrence === 'hourly') {
    const hours = fromTime === untilTime ? '' : ` ${fromTime}–${untilTime}`;
    const every = everyHours === 1 ? 'Every hour' : `Every ${everyHours} hours`;
    return { zh: `每 ${everyHours} 小时${hours}`, en: every + hours };
  }
  const days = recurrence === 'weekly' ? schedule.dueWeekday : schedule.weekdays;
  return {
    zh: `每${weekdayNames(days, 'zh')} ${time} 前`,
    en: `Every ${weekdayNames(days, 'en')} by ${time}`,
  };
}

export function describeSchedule(schedule: Schedule): Bilingual {
  const { zh, en } = describeRecurrence(schedule);
  return schedule.workingDaysOnly && schedule.recurrence !== 'once'
    ? { zh: `${zh}（工作日）`, en: `${en} (working days)` }
    : { zh, en };
}

export function describeMinutes(minutes: number): Bilingual {
  const [size, zh, en] =
    minutes % 1440 === 0
      ? [1440, '天', 'day']
      : minutes % 60 === 0
        ? [60, '小时', 'hour']
        : [1, '分钟', 'minute'];
  const count = minutes / size;
  return { zh: `${count} ${zh}`, en: `${count} ${en}${count === 1 ? '' : 's'}` };
}
