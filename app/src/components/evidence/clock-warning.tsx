import type { Evidence } from '@safety/domain/evidence/api';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';

/** Gives every time that is known for each flagged capture. Draws nothing when none is. */
export function ClockWarning({ media }: { media: readonly Evidence[] }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const lines = media.flatMap((item, index) =>
    item.clockFlagged
      ? t('evidence:clock.times', {
          item:
            item.kind === 'video'
              ? t('evidence:video.name')
              : t('evidence:photo', { number: index + 1 }),
          device: dateTime(item.deviceTime ?? item.takenAt),
          taken: dateTime(item.takenAt),
          received: dateTime(item.receivedAt),
        })
      : [],
  );
  return lines.length > 0 ? (
    <Banner
      testID="clock-warning"
      tone="warning"
      icon={ClockAlert}
      title={t('evidence:clock.title')}
      message={lines.join('\n')}
    />
  ) : null;
}
