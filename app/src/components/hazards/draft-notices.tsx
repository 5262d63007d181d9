import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

export function DraftNotices(draft: { restored: boolean; notKept: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {draft.restored ? (
        <Banner testID="draft-restored" message={t('hazards:report.restored')} />
      ) : null}
      {draft.notKept ? (
        <Banner testID="draft-not-kept" tone="warning" message={t('hazards:report.notKept')} />
      ) : null}
    </>
  );
}
