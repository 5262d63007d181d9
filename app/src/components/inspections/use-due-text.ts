import { dayOf, shiftDay } from '@safety/domain/common/time';
import { WITHIN_A_DAY } from '@safety/domain/inspections/schedule-fields';
import type { Task } from '@safety/domain/inspections/views';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useMembership } from '@/hooks/use-membership';
import { useToday } from '@/hooks/use-today';

const NEARBY = { yesterday: -1, today: 0, tomorrow: 1 } as const;

/** "Due today 17:00", or "Today 02:00–04:00", and the whole date for anything further off. */
export function useDueText({ recurrence, opensAt, dueAt }: Task): string {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const today = useToday();
  const isBrief = WITHIN_A_DAY.includes(recurrence);
  const day = dayOf(Date.parse(isBrief ? opensAt : dueAt), useMembership().timeZone);
  const names = Object.keys(NEARBY) as (keyof typeof NEARBY)[];
  const near = names.find((name) => shiftDay(today, NEARBY[name]) === day) ?? 'on';
  const time = (isBrief ? [opensAt, dueAt] : [dueAt]).map((at) => dateTime(at, 'HH:mm')).join('–');
  return t(`inspections:${isBrief ? 'hours' : 'due'}.${near}`, { day, time });
}
