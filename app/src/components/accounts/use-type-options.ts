import {
  ORGANISATION_TYPE_NAMES,
  ORGANISATION_TYPES,
  type OrganisationType,
} from '@safety/domain/accounts/roles';

import type { Option } from '@/components/ui/option';
import { useLanguage } from '@/lib/i18n';

export function useTypeOptions(): Option<OrganisationType>[] {
  const language = useLanguage();
  return ORGANISATION_TYPES.map((value) => ({
    value,
    label: ORGANISATION_TYPE_NAMES[value][language],
  }));
}
