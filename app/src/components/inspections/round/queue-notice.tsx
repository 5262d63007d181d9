import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { discard } from '@/services/outbox.service';

import type { QueuedRun } from '../queued-runs';

interface QueueNoticeProps {
  queued: QueuedRun | undefined;
  /** A colleague has finished the round, so there is nothing left to correct. */
  hopeless?: boolean;
}

export function QueueNotice({ queued, hopeless }: QueueNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!queued) return null;
  const giveUp = { label: t('inspections:queue.discard'), onPress: () => discard(queued.id) };
  return queued.refusal ? (
    <Banner
      testID="run-refused"
      tone="error"
      title={t('inspections:queue.refused')}
      message={queued.refusal}
      action={hopeless ? giveUp : undefined}
    />
  ) : (
    <Banner testID="run-queued" message={t('inspections:queue.kept')} />
  );
}
