import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { useApi } from '@/hooks/use-api';

export function Bell(): ReactNode {
  const { t } = useTranslation();
  const unread = useApi(inboxApi.counts).data?.unread;
  return (
    <IconButton
      testID="bell"
      icon={BellIcon}
      label={unread ? t('inbox:bell', { unread }) : t('inbox:title')}
      onPress={() => router.push('/inbox')}
    >
      <CountBadge testID="bell-count" count={unread} className="absolute right-0.5 top-1" />
    </IconButton>
  );
}
