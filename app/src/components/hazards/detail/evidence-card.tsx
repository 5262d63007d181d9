import { MINUTE, SECOND } from '@safety/domain/common/time';
import type { gridApi } from '@safety/domain/grid/api';
import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockWarning } from '@/components/evidence/clock-warning';
import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { Card } from '@/components/ui/card';
import { useApi } from '@/hooks/use-api';

import type { DetailCardProps } from './card-props';

interface EvidenceCardProps extends DetailCardProps {
  /** The route that the hazard was read from. */
  source?: typeof hazardApi.get | typeof gridApi.hazard;
}

/** Asks for the hazard again until each of its videos has its watermarked copy. */
function useUntilWatermarked({ hazard, source = hazardApi.get }: EvidenceCardProps): void {
  const { id, media, rectifications } = hazard;
  const waiting = [...media, ...rectifications.flatMap((attempt) => attempt.media)].filter(
    ({ watermarked }) => !watermarked,
  );
  useApi(source, {
    params: { id },
    enabled: waiting.length > 0,
    refetchInterval: waiting.every(({ copyFailed }) => copyFailed) ? MINUTE : 3 * SECOND,
  });
}

export function EvidenceCard(props: EvidenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { media, rectifications } = props.hazard;
  useUntilWatermarked(props);
  // From the first attempt on, these pictures are shown as its "before".
  if (rectifications.length > 0) return <ClockWarning media={media} />;
  return media.length > 0 ? (
    <Card title={t('hazards:detail.evidence')}>
      <EvidenceGrid testID="evidence" items={media} columns={media.length > 4 ? 3 : 2} />
      <ClockWarning media={media} />
    </Card>
  ) : null;
}
