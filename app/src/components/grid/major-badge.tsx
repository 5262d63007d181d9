import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

export function MajorBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 ? (
    <Badge tone="error" label={t('grid:majorCount', { n: count })} />
  ) : (
    <Badge tone="success" label={t('grid:noMajor')} />
  );
}
