import type { DetailFields, EventWording } from '../audit/wording';
import { weekdayNames } from '../common/weekdays';

export const shiftCatalogue = {
  roster: {
    set_shifts: { zh: '修改了班次', en: 'edited the shifts', alone: true },
    set_calendar: { zh: '修改了工作日历', en: 'edited the calendar', alone: true },
    swap: { zh: '登记了换班', en: 'recorded the swap' },
    cancel_swap: { zh: '取消了换班', en: 'cancelled the swap' },
  },
  crew: {
    create: { zh: '新建了班组', en: 'created the crew' },
    update: { zh: '修改了班组', en: 'edited the crew' },
    archive: { zh: '归档了班组', en: 'archived the crew' },
  },
} satisfies Record<string, EventWording>;

export const shiftFields: DetailFields = {
  shifts: { zh: '班次', en: 'Shifts' },
  crew: { zh: '班组', en: 'Crew' },
  crewMembers: { zh: '成员', en: 'Members' },
  crewLeader: { zh: '班组长', en: 'Crew leader' },
  rota: { zh: '轮班规律', en: 'Rota' },
  rotaStart: { zh: '轮班起始日', en: 'First day of the rota' },
  restWeekdays: { zh: '每周休息日', en: 'Weekly rest days', show: weekdayNames },
  holidays: { zh: '节假日', en: 'Holidays' },
  workdays: { zh: '调休上班', en: 'Make-up working days' },
  shutdowns: { zh: '停产', en: 'Shutdowns' },
};
