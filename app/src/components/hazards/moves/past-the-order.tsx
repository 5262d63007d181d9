import type { HazardDetail } from '@safety/domain/hazards/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

interface PastTheOrderProps {
  hazard: HazardDetail;
  deadline: string | null | undefined;
}

/** Only whoever gave an order can move its deadline, so a later one of our own still misses it. */
export function PastTheOrder({ hazard, deadline }: PastTheOrderProps): ReactNode {
  const { t } = useTranslation();
  const day = hazard.orderedDeadline;
  return day && deadline && deadline > day ? (
    <Banner tone="warning" message={t('hazards:outside.pastTheOrder', { day })} />
  ) : null;
}
