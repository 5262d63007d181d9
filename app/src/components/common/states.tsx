import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canRetry, isOffline, messageOf } from '@/api/errors';
import type { Action } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon, Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  testID = 'empty-state',
}: EmptyStateProps): ReactNode {
  return (
    <View
      testID={testID}
      className="w-full max-w-dialog grow items-center justify-center gap-2 self-center px-4 py-12"
    >
      <Icon as={icon} size={80} strokeWidth={1} color="muted" />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? <Text className="text-center text-muted">{message}</Text> : null}
      {action ? <Button {...action} className="mt-4 px-6" /> : null}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="loading-state" className="grow items-center justify-center gap-3 py-12">
      <Spinner size="large" />
      <Text variant="secondary">{t('common:loading')}</Text>
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const offline = isOffline(error);
  const retry = { label: t('common:retry'), onPress: onRetry, testID: 'retry' };
  return (
    <EmptyState
      testID="error-state"
      icon={offline ? WifiOff : CircleAlert}
      title={t(offline ? 'common:needsConnection' : 'common:couldNotLoad')}
      message={messageOf(error)}
      action={canRetry(error) ? retry : undefined}
    />
  );
}
