import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { isRefused } from '@/lib/outbox/item';
import { useOutbox } from '@/stores/outbox';

/** Shows a point's hazard as `children`, unless the server has refused its report. */
export function UnlessRefused(props: { hazardId: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const refused = useOutbox(({ items }) =>
    items.find((item) => item.id === props.hazardId && isRefused(item) && !item.recordSent),
  );
  if (!refused) return props.children;
  return (
    <Banner
      testID="hazard-refused"
      tone="error"
      title={t('checklists:walk.reportRefused', { title: refused.title })}
      message={refused.failure?.message ?? ''}
      action={{
        label: t('checklists:walk.correctReport'),
        onPress: () => router.push(refused.correctAt ?? `/outbox/${refused.id}`),
      }}
    />
  );
}
