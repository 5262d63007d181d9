import { dayOf, shiftDay } from '@safety/domain/common/time';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useMembership } from '@/hooks/use-membership';
import { useToday } from '@/hooks/use-today';

const NEARBY = { yesterday: -1, today: 0, tomorrow: 1 } as const;

/** "Due today 17:00", and the whole date for anything further off. */
export function useDueText(dueAt: string): string {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const today = useToday();
  const day = dayOf(Date.parse(dueAt), useMembership().timeZone);
  const names = Object.keys(NEARBY) as (keyof typeof NEARBY)[];
  const near = names.find((name) => shiftDay(today, NEARBY[name]) === day);
  return t(`inspections:due.${near ?? 'on'}`, { day, time: dateTime(dueAt, 'HH:mm') });
}
