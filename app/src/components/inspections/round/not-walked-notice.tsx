import type { Task } from '@safety/domain/inspections/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';

/** Why a round that nobody walked cannot be walked now. */
export function NotWalkedNotice({ task: { waiver, state, opensAt } }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  if (waiver) {
    const title = t('inspections:waive.by', { name: waiver.byName, time: dateTime(waiver.at) });
    return <Banner testID="waived" tone="neutral" title={title} message={waiver.reason} />;
  }
  return state === 'pending' ? (
    <Banner
      testID="not-open"
      message={t('inspections:round.notOpen', { time: dateTime(opensAt) })}
    />
  ) : (
    <Banner tone="warning" message={t('inspections:round.missed')} />
  );
}
