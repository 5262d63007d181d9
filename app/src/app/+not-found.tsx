import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';

export default function NotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="not-found">
      <EmptyState
        icon={Signpost}
        title={t('navigation:notFound.title')}
        message={t('navigation:notFound.message')}
        action={{ label: t('navigation:home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
