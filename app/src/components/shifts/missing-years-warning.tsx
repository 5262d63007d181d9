import { calendarApi } from '@safety/domain/shifts/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

/** For wherever a schedule goes by working days. */
export function MissingYearsWarning(): ReactNode {
  const { t } = useTranslation();
  const years = useApi(calendarApi.get).data?.missingYears ?? [];
  const mayEdit = useCan('organisation.manage');
  const open = { label: t('shifts:calendar.open'), onPress: () => router.push('/admin/calendar') };
  if (years.length === 0) return null;
  return (
    <Banner
      testID="missing-years"
      tone="warning"
      message={t('shifts:calendar.missing', { year: years.join(t('common:listSeparator')) })}
      action={mayEdit ? open : undefined}
    />
  );
}
