import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';

export function useOfflineText(): (lastSeen: string | null) => string {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  return (lastSeen) =>
    lastSeen ? t('live:offline', { time: dateTime(lastSeen) }) : t('live:neverSeen');
}
