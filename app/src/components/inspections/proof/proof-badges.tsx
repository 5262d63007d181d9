import { FLAG_NAMES } from '@safety/domain/inspections/proof';
import type { Task } from '@safety/domain/inspections/views';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useLanguage } from '@/lib/i18n';

/** What keeps a finished round from being plainly done. */
export function ProofBadges({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const kinds = [...new Set(task.run?.flags?.map(({ kind }) => kind))];
  return (
    <>
      {kinds.map((kind) => (
        <Badge
          key={kind}
          testID={`flag-${kind}`}
          tone="warning"
          icon={Flag}
          label={FLAG_NAMES[kind][language]}
        />
      ))}
      {task.countersignDueAt ? <Badge tone="info" label={t('proof:awaiting')} /> : null}
    </>
  );
}
