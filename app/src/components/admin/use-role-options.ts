import { type Role, ROLE_NAMES } from '@safety/domain/accounts/roles';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import { useLanguage } from '@/lib/i18n';

export function useRoleOptions(roles: readonly Role[]): Option<Role>[] {
  const { t } = useTranslation();
  const language = useLanguage();
  return roles.map((value) => ({
    value,
    label: ROLE_NAMES[value][language],
    detail: t(`admin:roles.${value}`),
  }));
}
