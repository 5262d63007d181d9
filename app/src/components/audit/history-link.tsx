import type { AuditFilter } from '@safety/domain/audit/api';
import type { HazardDetail } from '@safety/domain/hazards/views';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useCan } from '@/hooks/use-membership';

type Whose = Pick<AuditFilter, 'entityId' | 'personId'>;

export function openHistory(params: Whose): void {
  router.push({ pathname: '/audit', params });
}

/** Leads to one thing's or one person's events, for those who may read the log. */
export function HistoryLink(whose: Whose): ReactNode {
  const { t } = useTranslation();
  return useCan('records.read') ? (
    <Button
      testID="history-link"
      variant="outline"
      icon={ScrollText}
      label={t('audit:history.open')}
      onPress={() => openHistory(whose)}
    />
  ) : null;
}

export function HazardHistoryLink({ hazard }: { hazard: HazardDetail }): ReactNode {
  return <HistoryLink entityId={hazard.id} />;
}
