import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockWarning } from '@/components/evidence/clock-warning';
import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { Card } from '@/components/ui/card';

import type { DetailCardProps } from './card-props';

export function EvidenceCard({ hazard: { media, rectifications } }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  // From the first attempt on, these pictures are shown as its "before".
  if (rectifications.length > 0) return <ClockWarning media={media} />;
  return media.length > 0 ? (
    <Card title={t('hazards:detail.evidence')}>
      <EvidenceGrid testID="evidence" items={media} columns={media.length > 4 ? 3 : 2} />
      <ClockWarning media={media} />
    </Card>
  ) : null;
}
