import { MINUTE, SECOND } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockWarning } from '@/components/evidence/clock-warning';
import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { Card } from '@/components/ui/card';
import { useApi } from '@/hooks/use-api';

import type { DetailCardProps } from './card-props';

/** Asks for the hazard again until each of its videos has its watermarked copy. */
function useUntilWatermarked({ id, media, rectifications }: DetailCardProps['hazard']): void {
  const waiting = [...media, ...rectifications.flatMap((attempt) => attempt.media)].filter(
    ({ watermarked }) => !watermarked,
  );
  useApi(hazardApi.get, {
    params: { id },
    enabled: waiting.length > 0,
    refetchInterval: waiting.every(({ copyFailed }) => copyFailed) ? MINUTE : 3 * SECOND,
  });
}

export function EvidenceCard({ hazard }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const { media, rectifications } = hazard;
  useUntilWatermarked(hazard);
  // From the first attempt on, these pictures are shown as its "before".
  if (rectifications.length > 0) return <ClockWarning media={media} />;
  return media.length > 0 ? (
    <Card title={t('hazards:detail.evidence')}>
      <EvidenceGrid testID="evidence" items={media} columns={media.length > 4 ? 3 : 2} />
      <ClockWarning media={media} />
    </Card>
  ) : null;
}
