import type { Task } from '@safety/domain/inspections/views';
import { useTranslation } from 'react-i18next';

import { factLine } from '@/components/people/describe';

/** Who walked a round or holds it, and who missed it if that was someone else. */
export function usePeopleText(task: Task, readerId?: string): string {
  const { t } = useTranslation();
  const { run, missedById, missedByName } = task;
  const [id, name] = run ? [run.byId, run.byName] : [task.assigneeId, task.assigneeName];
  if (!missedById || missedById === id) return id === readerId ? '' : (name ?? '');
  return factLine(
    t('inspections:people.missed', { name: missedByName }),
    t(run ? 'inspections:people.walked' : 'inspections:people.holds', { name }),
  );
}
