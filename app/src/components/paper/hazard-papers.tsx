import { papersOf } from '@safety/domain/audit/paper-api';
import type { HazardDetail } from '@safety/domain/hazards/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useCan } from '@/hooks/use-membership';

import { PaperRow } from './paper-row';

export function HazardPapers({ hazard }: { hazard: HazardDetail }): ReactNode {
  const { t } = useTranslation();
  const seesAll = useCan('scope.all');
  const papers = papersOf(hazard).filter((kind) => kind !== 'reply' || seesAll);
  return useCan('records.read') ? (
    <Section title={t('paper:papers')}>
      {papers.map((kind) => (
        <PaperRow
          key={kind}
          request={{ kind, hazardId: hazard.id }}
          about={t(`paper:about.${kind}`)}
        />
      ))}
    </Section>
  ) : null;
}
