import type { Equipment } from '@safety/domain/equipment/api';
import { EQUIPMENT_STATUS_NAMES } from '@safety/domain/equipment/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useLanguage } from '@/lib/i18n';

export function toneOf({ status, due }: Equipment): 'error' | 'warning' | 'success' | 'neutral' {
  if (due) return due.overdue ? 'error' : 'warning';
  return status === 'in_use' ? 'success' : 'neutral';
}

export function ItemBadge({ item }: { item: Equipment }): ReactNode {
  const { t } = useTranslation();
  const status = EQUIPMENT_STATUS_NAMES[item.status][useLanguage()];
  const due = item.due && t(item.due.overdue ? 'equipment:overdue' : 'equipment:dueSoon');
  return <Badge solid testID="item-state" tone={toneOf(item)} label={due ?? status} />;
}
