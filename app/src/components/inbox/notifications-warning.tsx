import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { notifier } from '@/lib/notifications/notifier';
import { selectScope, useSession } from '@/stores/session';

export function NotificationsWarning(): ReactNode {
  const { t } = useTranslation();
  // As a query, it is read again when the person comes back from the device's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: [useSession(selectScope), 'notification-permission'],
    queryFn: notifier.permission,
    meta: { stored: false },
  });
  if (permission !== 'denied' && permission !== 'unasked') return null;

  const { openSettings } = notifier;
  const ask = (): void => void notifier.requestPermission().finally(refetch);
  return (
    <Column className="pt-3">
      {permission === 'unasked' ? (
        <Banner
          testID="notifications-offer"
          icon={BellRing}
          message={t('inbox:permission.offer')}
          action={{ label: t('inbox:permission.turnOn'), onPress: ask }}
        />
      ) : (
        <Banner
          testID="notifications-warning"
          tone="warning"
          icon={BellOff}
          title={t('inbox:permission.denied')}
          message={t(openSettings ? 'inbox:permission.onPhone' : 'inbox:permission.inBrowser')}
          action={
            openSettings
              ? { label: t('inbox:permission.settings'), onPress: openSettings }
              : undefined
          }
        />
      )}
    </Column>
  );
}
