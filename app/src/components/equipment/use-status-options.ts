import { EQUIPMENT_STATUS_NAMES, EQUIPMENT_STATUSES } from '@safety/domain/equipment/model';

import type { Option } from '@/components/ui/option';
import { useLanguage } from '@/lib/i18n';

export function useStatusOptions(): Option[] {
  const language = useLanguage();
  return EQUIPMENT_STATUSES.map((value) => ({
    value,
    label: EQUIPMENT_STATUS_NAMES[value][language],
  }));
}
