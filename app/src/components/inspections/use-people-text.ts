import { ASSIGNMENT_NAMES } from '@safety/domain/inspections/schedule-names';
import type { Task } from '@safety/domain/inspections/views';
import { useTranslation } from 'react-i18next';

import { factLine } from '@/components/people/describe';
import { useLanguage } from '@/lib/i18n';

/** Who walked a round or holds it, and who missed it if that was someone else. */
export function usePeopleText(task: Task, readerId?: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { run, missedById, missedByName, assigneeId, crewId } = task;
  const holderName = task.assigneeName ?? task.crewName ?? ASSIGNMENT_NAMES.duty[language];
  const [id, name] = run ? [run.byId, run.byName] : [assigneeId ?? crewId, holderName];
  if (!missedById || missedById === id) return id === readerId ? '' : name;
  return factLine(
    t('inspections:people.missed', { name: missedByName }),
    t(run ? 'inspections:people.walked' : 'inspections:people.holds', { name }),
  );
}
