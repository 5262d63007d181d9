import type { Bilingual } from '../common/language';
import { type Day, instantOn, shiftDay } from '../common/time';
import type { EquipmentItem } from './model';

const NOTICE_DAYS = 30;
const REMINDER_TIME = '09:00';

export const DATE_KINDS = ['nextInspectionDate', 'scrapDate'] as const;
type DateKind = (typeof DATE_KINDS)[number];

export const DATE_NAMES: Record<DateKind, Bilingual> = {
  nextInspectionDate: { zh: '下次检验日期', en: 'Next inspection' },
  scrapDate: { zh: '报废日期', en: 'Scrap date' },
};

type Dated = Pick<EquipmentItem, DateKind | 'status'>;

interface ItemDate {
  kind: DateKind;
  day: Day;
}

/** Soonest first. Nothing is due of an item that is not in use. */
export function datesOf(item: Dated): ItemDate[] {
  if (item.status !== 'in_use') return [];
  return DATE_KINDS.flatMap((kind) => {
    const day = item[kind];
    return day ? { kind, day } : [];
  }).sort((a, b) => a.day.localeCompare(b.day));
}

/** The first date that is near or past. The day itself is still in time. */
export function dueDateOf(item: Dated, today: Day): (ItemDate & { overdue: boolean }) | null {
  const [first] = datesOf(item);
  if (!first || first.day > shiftDay(today, NOTICE_DAYS)) return null;
  return { ...first, overdue: first.day < today };
}

export interface DateReminder extends ItemDate {
  /** What is stored once it has been sent. */
  key: string;
  at: number;
  overdue: boolean;
}

/** Two for each date: one ahead of it, and one on the morning after it. */
export function remindersOf(item: Dated, timeZone: string): DateReminder[] {
  return datesOf(item).flatMap((date) =>
    [-NOTICE_DAYS, 1].map((days) => {
      const overdue = days > 0;
      const at = instantOn(shiftDay(date.day, days), timeZone, REMINDER_TIME);
      return {
        ...date,
        key: [date.kind, date.day, overdue ? 'past' : 'near'].join(' '),
        at,
        overdue,
      };
    }),
  );
}
