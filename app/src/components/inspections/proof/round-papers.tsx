import { sheetDay } from '@safety/domain/inspections/month';
import type { Task } from '@safety/domain/inspections/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaperRow } from '@/components/paper/paper-row';
import { Section } from '@/components/ui/section';
import { useCan, useMembership } from '@/hooks/use-membership';

export function RoundPapers({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { id: taskId, templateId, recurrence } = task;
  const month = sheetDay(task, useMembership().timeZone).slice(0, 7);
  return useCan('records.read') ? (
    <Section title={t('paper:papers')}>
      <PaperRow request={{ kind: 'round', taskId }} about={t('proof:papers.round')} />
      {recurrence === 'once' ? null : (
        <PaperRow
          request={{ kind: 'month', templateId, month }}
          about={t('proof:papers.month', { month })}
        />
      )}
    </Section>
  ) : null;
}
