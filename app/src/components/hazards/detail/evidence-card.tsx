import { MINUTE, SECOND } from '@safety/domain/common/time';
import type { gridApi } from '@safety/domain/grid/api';
import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockWarning } from '@/components/evidence/clock-warning';
import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { ItemCard } from '@/components/outbox/item-card';
import { Card } from '@/components/ui/card';
import { useApi } from '@/hooks/use-api';
import { useOutbox } from '@/stores/outbox';

import type { DetailCardProps } from './card-props';
import { MissingFiles } from './missing-files';

interface EvidenceCardProps extends DetailCardProps {
  /** The route that the hazard was read from. */
  source?: typeof hazardApi.get | typeof gridApi.hazard;
}

/** Asks for the hazard again until its promised files and its videos' watermarks are there. */
function useUntilComplete({ hazard, source = hazardApi.get }: EvidenceCardProps): void {
  const { id, media, rectifications, missingFiles } = hazard;
  const waiting = [...media, ...rectifications.flatMap((attempt) => attempt.media)].filter(
    ({ watermarked }) => !watermarked,
  );
  const isExpected =
    waiting.some(({ copyFailed }) => !copyFailed) || missingFiles.some(({ overdue }) => !overdue);
  useApi(source, {
    params: { id },
    enabled: isExpected || waiting.length > 0,
    refetchInterval: isExpected ? 3 * SECOND : MINUTE,
  });
}

/** On the reporter's own device, why the files are not getting through. */
function OwnUpload({ id }: { id: string }): ReactNode {
  const item = useOutbox(({ items }) => items.find(({ promisedTo }) => promisedTo === id));
  return item?.recordSent && item.failure ? <ItemCard item={item} /> : null;
}

export function EvidenceCard(props: EvidenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { hazard } = props;
  const { media, rectifications, evidencePending } = hazard;
  useUntilComplete(props);
  // From the first attempt on, these pictures are shown as its "before".
  const hasOwnCard = rectifications.length === 0 && media.length + evidencePending > 0;
  return (
    <>
      {hasOwnCard ? (
        <Card title={t('hazards:detail.evidence')}>
          <MissingFiles hazard={hazard} />
          <EvidenceGrid
            testID="evidence"
            items={media}
            columns={media.length + evidencePending > 4 ? 3 : 2}
          />
          <ClockWarning media={media} />
        </Card>
      ) : (
        <ClockWarning media={media} />
      )}
      <OwnUpload id={hazard.id} />
    </>
  );
}
