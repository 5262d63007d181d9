import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Text } from '@/components/ui/text';
import { sendOutbox } from '@/services/outbox/sender';
import { useOutbox } from '@/stores/outbox';

import { ItemCard } from './item-card';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useOutbox((outbox) => outbox.items);
  return (
    <Screen
      testID="outbox-screen"
      title={t('outbox:title')}
      width="form"
      onRefresh={async () => void sendOutbox()}
    >
      {items.length > 0 ? (
        <Text variant="secondary">{t('outbox:explained')}</Text>
      ) : (
        <EmptyState
          icon={CloudCheck}
          title={t('outbox:empty')}
          message={t('outbox:emptyHint')}
          action={{ label: t('common:done'), onPress: goBack }}
        />
      )}
      {items.map((item) => (
        <ItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
