import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack, Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { host } from '@/lib/outbox/host';
import { isRefused } from '@/lib/outbox/item';
import { useOutbox } from '@/stores/outbox';

import { ItemCard } from './item-card';

/** Confirms that an item is saved on the device, and opens its own screen once it has been sent. */
export function SavedOfflineScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, then } = useLocalSearchParams<{ id: string; then?: string }>();
  const item = useOutbox(({ items }) => items.find((one) => one.id === id));
  const [last, setLast] = useState(item);
  if (item && item !== last) setLast(item);
  const gone = useIsFocused() && (!item || item.recordSent === true);

  useEffect(() => {
    if (!gone) return;
    // A refused item that has gone was discarded or corrected, so there is nothing to show.
    if (last?.showAt && (last.recordSent || !isRefused(last)) && then !== 'back')
      router.replace(last.showAt);
    else goBack();
  }, [gone, last, then]);

  return (
    <Screen
      testID="saved-offline-screen"
      title={t('outbox:title')}
      width="form"
      footer={<Button testID="saved-offline-done" label={t('common:done')} onPress={goBack} />}
    >
      {item && !isRefused(item) ? (
        <View className="items-center gap-2 px-4 py-6">
          <Icon as={Smartphone} size={64} strokeWidth={1} color="muted" />
          <Text role="heading" variant="title" className="text-center">
            {t('outbox:savedOffline.title')}
          </Text>
          <Text className="text-center text-body">
            {t(host.insideAnotherApp ? 'outbox:keepOpen' : 'outbox:savedOffline.message')}
          </Text>
        </View>
      ) : null}
      {item ? <ItemCard item={item} /> : null}
    </Screen>
  );
}
