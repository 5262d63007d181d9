import type { Bilingual, Language } from './language';

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAY_NAMES: Record<number, Bilingual> = {
  1: { zh: '周一', en: 'Monday' },
  2: { zh: '周二', en: 'Tuesday' },
  3: { zh: '周三', en: 'Wednesday' },
  4: { zh: '周四', en: 'Thursday' },
  5: { zh: '周五', en: 'Friday' },
  6: { zh: '周六', en: 'Saturday' },
  7: { zh: '周日', en: 'Sunday' },
};

/** One weekday or a list of them, in words and in order. */
export function weekdayNames(weekdays: unknown, language: Language): string {
  return [weekdays]
    .flat()
    .sort()
    .map((weekday) => WEEKDAY_NAMES[Number(weekday)]?.[language])
    .join(language === 'zh' ? '、' : ', ');
}
