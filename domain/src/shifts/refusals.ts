import { Refusal } from '../common/refusal';

export const stillInUse = (name: string, user: string): Refusal =>
  new Refusal(409, 'still_in_use', {
    zh: `“${user}”还在使用“${name}”，请先修改它。`,
    en: `“${user}” still uses “${name}”. Change that first.`,
  });

export const crewNameTaken = (): Refusal =>
  new Refusal(
    409,
    'name_taken',
    { zh: '该部门已有同名班组', en: 'That department already has a crew of this name' },
    'name',
  );

export const leaderNotInCrew = (): Refusal =>
  new Refusal(
    400,
    'leader_not_in_crew',
    { zh: '班组长须是本班组成员', en: 'The leader must be one of the members' },
    'leaderId',
  );

export const swapIsOver = (): Refusal =>
  new Refusal(
    400,
    'swap_is_over',
    { zh: '这一天的班次已经结束', en: "That day's shifts are over" },
    'day',
  );

export const swapChangesNothing = (): Refusal =>
  new Refusal(
    400,
    'swap_changes_nothing',
    { zh: '双方当天的班次相同，无需换班', en: 'Both have the same shifts that day' },
    'secondId',
  );

export const holidaysUnknown = (year: number): Refusal =>
  new Refusal(
    400,
    'holidays_unknown',
    {
      zh: `本版本还没有 ${year} 年的放假安排，请按国务院通知手动添加。`,
      en: `This version does not know the holidays of ${year}. Add them from the State Council's notice.`,
    },
    'year',
  );
